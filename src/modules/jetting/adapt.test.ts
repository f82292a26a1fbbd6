import { aJetting } from '../../../test/support/builders';
import { adapt } from './adapt';
import { MAIN_JETS } from './parts';

describe('the standard correction', () => {
  it('takes 140, groove 3 and 1.5 turns from 1.225 to 1.100', () => {
    const { idealMainJet, carb } = adapt(aJetting({ mainJet: 140 }, 1.225), 1.1, MAIN_JETS);
    expect(idealMainJet).toBeCloseTo(132.7, 1);
    expect(carb).toMatchObject({ mainJet: 133, clipPos: 2, airScrewTurns: 2.75 });
  });

  it('gives a tie to the richer jet, and takes no idle jet for a main jet', () => {
    expect(adapt(aJetting({ mainJet: 101 }, 1.2), 1.2, [102, 80, 100]).carb.mainJet).toBe(102);
    expect(adapt(aJetting({ mainJet: 100 }, 1.2), 0.9, [80, 150]).carb.mainJet).toBe(150);
  });

  it('keeps the fitted jet when none is enabled', () => {
    expect(adapt(aJetting(), 1.1, []).carb.mainJet).toBe(180);
  });

  it('moves the clip only beyond 4 %', () => {
    expect(adapt(aJetting({}, 1.04), 1, MAIN_JETS).carb.clipPos).toBe(3);
    expect(adapt(aJetting({}, 1.041), 1, MAIN_JETS).carb.clipPos).toBe(2);
  });

  it('reports no end stop where there is none', () => {
    expect(adapt(aJetting(), 1.15, MAIN_JETS)).toMatchObject({
      isClipAtStop: false,
      isAirScrewAtStop: false,
    });
  });

  it('stays at an end stop and says so', () => {
    expect(adapt(aJetting({ clipPos: 1, airScrewTurns: 3.75 }), 1.05, MAIN_JETS)).toMatchObject({
      carb: { clipPos: 1, airScrewTurns: 4 },
      isClipAtStop: true,
      isAirScrewAtStop: true,
    });
  });
});
