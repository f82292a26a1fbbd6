import { aJetting, CLUB_BOX } from '../../../test/support/builders';
import { roundTo } from '../../utils/numbers';
import { needleOf, STANDARD_CARB, withNeedle } from './carb';
import { choicesFor } from './choices';
import { changedFactors, effectOf } from './differences';

const effects = (from, to) =>
  Object.fromEntries(
    changedFactors(from, to).map((factor) => [
      factor,
      effectOf(factor, from, to)?.map(({ pct }) => roundTo(pct, 1)) ?? null,
    ]),
  );

it('gives each difference its own effect, and the float none', () => {
  const to = {
    ...aJetting({ mainJet: 155, floatLevelMm: 9 }, 1.25),
    fuel: { fuelDensity: 0.74, oilMixPct: 5 },
  };
  expect(effects(aJetting({ mainJet: 160 }, 1.2), to)).toEqual({
    airDensity: [-4, -4, -4, -4, -4],
    oilMixPct: [-1, -1, -1, -1, -1],
    mainJet: [0, 0, 0, -2.7, -6.2],
    floatLevelMm: null,
  });
});

it('measures a needle that fits only its own atomiser in that atomiser', () => {
  const fat = withNeedle(
    { ...STANDARD_CARB, atomiser: 'DP276' },
    { ...needleOf(STANDARD_CARB), name: 'Fat', shankMm: 2.7, taperLengthMm: 30 },
  );
  const { needle } = effects(aJetting({ atomiser: 'DP258' }), aJetting(fat));
  expect(Math.min(...needle)).toBeGreaterThan(-100);
  expect(needle[2]).toBeLessThan(0);
});

it('lists needles from lean to rich, each on a groove that it has', () => {
  const choices = choicesFor('needle', aJetting({ clipPos: 5 }), CLUB_BOX);
  expect(choices.map(({ carb }) => `${carb.needle}/${carb.clipPos}`)).toEqual([
    'K21/4',
    'K22/4',
    'K98/5',
    'K28/5',
    'K23/4',
  ]);
});
