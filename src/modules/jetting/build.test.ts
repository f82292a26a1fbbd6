import fc from 'fast-check';
import { aJetting } from '../../../test/support/builders';
import { anyFuel, anyJetting, anyShare } from '../../../test/support/jetting';
import { createJudge } from '../../../test/support/judge';
import { changePct } from '../../utils/numbers';
import { adapt } from './adapt';
import { assess } from './build';
import { MAIN_JETS } from './parts';
import { secondOpinion } from './secondOpinion';
import { createTarget } from './target';

const reference = aJetting({}, 1.2);
const standing = (carb, aim = {}) =>
  assess({ ...reference.carb, ...carb }, createTarget({ reference, airDensity: 1.2, ...aim }));
const worded = (misses) => misses.map(({ band, pct }) => `${band} ${pct.toFixed(1)}`);
const airFor = (richerPct) => ({ airDensity: 1.2 / (1 + richerPct / 100) });

it('finds yesterday’s jetting lean, worst first', () => {
  const aim = { reference: aJetting({ mainJet: 178, clipPos: 2 }, 1.2) };
  const build = standing({ mainJet: 172, clipPos: 1, airScrewTurns: 2.25 }, aim);
  expect(worded(build.lean)).toEqual(['main 6.6', 'idle 5.9', 'needle 3.8']);
  expect(build).toMatchObject({
    isLean: true,
    isCloseEnough: false,
    rich: [],
    worstErrorPct: expect.closeTo(6.6, 1),
  });
});

it('is lean where a cell turns red, and names full throttle first among equals', () => {
  expect(standing({}, airFor(-2.04)).isLean).toBe(false);
  expect(worded(standing({}, airFor(-2.06)).lean)).toEqual(['main 2.1', 'needle 2.1', 'idle 2.1']);
});

test.each([
  [{ mainJet: 160 }, ['main 21.0'], []],
  [{ idleJet: 50 }, ['idle 30.6'], []],
  [{ clipPos: 1 }, ['needle 7.5'], []],
  [{ mainJet: 200, idleJet: 62 }, [], ['main 23.5', 'idle 6.8']],
  [{ needle: 'K23' }, [], ['needle 14.7', 'main 2.4']],
])('blames %j on its own band', (carb, lean, rich) => {
  const build = standing(carb);
  expect([worded(build.lean), worded(build.rich)]).toEqual([lean, rich]);
});

it('checks the openings where two bands blend', () => {
  // With a small idle jet the needle has most of the say at 20 %, and misses the idle's shift.
  const aim = {
    reference: aJetting({ idleJet: 35 }, 1.2),
    shiftPct: { idle: 12, needle: 0, main: 0 },
  };
  expect(worded(standing({ idleJet: 37 }, aim).lean)).toEqual(['needle 2.8']);
});

it('is lean under a floor, however near the target', () => {
  const aim = (pct) => ({
    shiftPct: { idle: 0, needle: 0, main: 2 },
    floors: [{ throttlePct: 100, pct }],
  });
  expect(standing({}, aim(0.01)).lean).toEqual([
    { band: 'main', under: 'floor', pct: expect.closeTo(2, 1) },
  ]);
  expect(standing({}, aim(0)).isLean).toBe(false);
  expect(standing({ mainJet: 178 }, aim(1)).lean).toMatchObject([{ under: 'target' }]);
});

test.each([
  ['2 % rich everywhere', {}, airFor(2.04), true],
  ['2.2 % rich at full throttle', { mainJet: 182 }, {}, false],
  ['one groove rich', { clipPos: 4 }, {}, true],
  ['4.1 % rich at idle', { airScrewTurns: 1 }, {}, false],
])('a build that is %s', (_case, carb, aim, isCloseEnough) => {
  expect(standing(carb, aim).isCloseEnough).toBe(isCloseEnough);
});

describe('the second opinion', () => {
  const against = (jetting, base) => changePct(secondOpinion(jetting), secondOpinion(base));

  it('stands at −2.7 % for 140 corrected from 1.225 to 1.100', () => {
    expect(
      against(aJetting({ mainJet: 133, clipPos: 2 }, 1.1), aJetting({ mainJet: 140 }, 1.225)),
    ).toBeCloseTo(-2.7, 1);
  });

  it('counts the oil in full, and the fuel’s density by its root', () => {
    const onFuel = (fuelDensity, oilMixPct) =>
      against({ ...reference, fuel: { fuelDensity, oilMixPct } }, reference);
    expect(onFuel(0.74, 10)).toBeCloseTo(-6.25);
    expect(onFuel(0.74 * 1.0404, 4)).toBeCloseTo(2);
  });
});

it('calls a standard correction lean exactly when the plain rules do', () => {
  const causes = new Set();
  fc.assert(
    fc.property(
      anyJetting,
      anyShare(0.86, 1.06),
      fc.option(anyFuel, { nil: undefined, freq: 2 }),
      (base, ratio, fuel) => {
        const aim = { reference: base, airDensity: base.airDensity * ratio, fuel };
        const { carb } = adapt(base, aim.airDensity, MAIN_JETS);
        const { isLean, lean } = assess(carb, createTarget(aim));
        causes.add(lean[0]?.under);
        expect(isLean).toBe(createJudge(aim).isLean(carb));
      },
    ),
    { numRuns: 600 },
  );
  expect(causes).toEqual(new Set([undefined, 'target', 'secondOpinion']));
});
