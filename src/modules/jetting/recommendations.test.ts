import { aJetting } from '../../../test/support/builders';
import { densityOf, noted } from '../../../test/support/jetting';
import { answer } from './answer';
import { DEFAULT_BOX } from './parts';
import {
  ENGINE_BRANDS,
  findRecommendation,
  RECOMMENDATIONS,
  recommendationsOf,
} from './recommendations';

const reference = findRecommendation('TM', 'KZ10C');

it('covers the 27 engines with one starting point', () => {
  expect(ENGINE_BRANDS.map((brand) => [brand, recommendationsOf(brand).length])).toEqual([
    ['TM', 7],
    ['Modena', 4],
    ['Vortex', 7],
    ['Maxter', 5],
    ['IAME', 4],
  ]);
  for (const row of RECOMMENDATIONS) expect(row).toMatchObject(aJetting({}, 1.199));
});

it('counts the fuel', () => {
  const fuel = { fuelDensity: 0.72, oilMixPct: 5 };
  const result = answer({ reference, airDensity: reference.airDensity, parts: DEFAULT_BOX, fuel });
  expect(result.standard.lean[0]).toMatchObject({ band: 'main', pct: expect.closeTo(3.7, 1) });
  expect(noted(result.carb)).toBe('182 K98/4 DP268 60 1');
  expect(result).toMatchObject({ isLean: false, mainJetReason: 'fuel' });
});

it('takes a smaller idle jet at 1,200 m, not four turns of the screw', () => {
  const result = answer({ reference, airDensity: densityOf(35, 50, 878), parts: DEFAULT_BOX });
  expect(result.standard.carb.airScrewTurns).toBe(4);
  expect(result.carb).toMatchObject({ idleJet: 54, airScrewTurns: 1.5 });
  expect(result.remarks).toEqual([{ kind: 'implausibleAir', pct: expect.closeTo(-18.2, 1) }]);
});
