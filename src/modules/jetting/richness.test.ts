import fc from 'fast-check';
import { aJetting, OWN_NEEDLE } from '../../../test/support/builders';
import { anyJetting } from '../../../test/support/jetting';
import { roundTo } from '../../utils/numbers';
import { canBeAssembled, carbShapeSchema, needleOf, STANDARD_CARB, withNeedle } from './carb';
import { deltaPct, deltas, mixtureOf } from './deltas';
import { CATALOGUE_NEEDLES, hasSameShape, needleSchema } from './needle';
import { richness } from './richness';

const anyThrottle = fc.integer({ min: 0, max: 100 });
const changed = (jetting, carb) => ({ ...jetting, carb: { ...jetting.carb, ...carb } });

test.each([
  [{ clipPos: 4 }, [0, 4, 4, 2, 0]],
  [{ mainJet: 182 }, [0, 0, 0, 1.1, 2.2]],
  [{ needle: 'K21' }, [0, -7.9, -3.5, -1.2, -0.1]],
  [{ needle: 'K23' }, [0, 14.7, 7.9, 3.7, 1.4]],
  [{ needle: 'K24' }, [0, -7.8, -3.3, -1, 10.4]],
  [{ atomiser: 'DP264' }, [0, -16.3, -11, -7, -3.8]],
  [{ atomiser: 'DQ268' }, [0, -13.1, -8.4, -3, 0]],
  [{ slideCutaway: '40' }, [6.3, 0, 0, 0, 0]],
  [{ clipShim: true }, [0, 2, 2, 1, 0]],
  [{ airScrewTurns: 1.75 }, [-2, 0, 0, 0, 0]],
  [
    { idleDiffuser: 'CD1', slideCutaway: null, floatLevelMm: 9, highScrewTurns: 2 },
    [0, 0, 0, 0, 0],
  ],
])('%j moves the standard carburettor by %j %', (change, expected) => {
  expect(deltas(aJetting(change), aJetting()).map(({ pct }) => roundTo(pct, 1))).toEqual(expected);
});

it('is 1 for the standard carburettor in standard air on neat petrol', () => {
  const jetting = {
    carb: STANDARD_CARB,
    fuel: { fuelDensity: 0.74, oilMixPct: 0 },
    airDensity: 1.225,
  };
  fc.assert(fc.property(anyThrottle, (x) => expect(richness(jetting, x)).toBeCloseTo(1, 12)));
});

it('is finite and positive for any carburettor that can be assembled', () => {
  fc.assert(
    fc.property(anyJetting, anyThrottle, (jetting, x) => {
      expect(richness(jetting, x)).toBeGreaterThan(0);
      expect(richness(jetting, x)).toBeLessThan(Infinity);
    }),
    { numRuns: 500 },
  );
});

test.each([
  ['idle jet', { idleJet: 50 }, { idleJet: 51 }, 10, [25, 50, 100]],
  ['air screw', { airScrewTurns: 2 }, { airScrewTurns: 1.75 }, 10, [25, 50, 100]],
  ['idle diffuser', { idleDiffuser: 'B45' }, { idleDiffuser: 'B46' }, 10, [25, 50, 100]],
  ['slide', { slideCutaway: '55' }, { slideCutaway: '50' }, 10, [25, 50, 100]],
  ['clip', { clipPos: 1 }, { clipPos: 2 }, 50, [15, 80]],
  ['atomiser', { atomiser: 'DP270' }, { atomiser: 'DP271' }, 50, [0, 15]],
  ['main jet', { mainJet: 150 }, { mainJet: 151 }, 100, [10, 50, 70]],
])('the %s moves its own band the right way', (_part, lean, rich, own, others) => {
  fc.assert(
    fc.property(anyJetting, (jetting) => {
      const at = (x) => deltaPct(changed(jetting, rich), changed(jetting, lean), x);
      expect(at(own)).toBeGreaterThan(0);
      for (const x of others) expect(at(x)).toBe(0);
    }),
  );
});

it('is leaner in denser air and with more oil, and richer with denser fuel', () => {
  const base = aJetting();
  expect(deltaPct({ ...base, airDensity: base.airDensity * 1.25 }, base, 40)).toBeCloseTo(-20);
  expect(deltaPct({ ...base, fuel: { fuelDensity: 0.74, oilMixPct: 10 } }, base, 40)).toBeCloseTo(
    -6.25,
  );
  expect(deltaPct({ ...base, fuel: { fuelDensity: 0.777, oilMixPct: 4 } }, base, 40)).toBeCloseTo(
    5,
  );
});

test.each([
  [2.04, 'neutral'],
  [-2.04, 'neutral'],
  [2.06, 'rich'],
  [-2.06, 'lean'],
])('a delta of %d shows as %s', (pct, mixture) => expect(mixtureOf(pct)).toBe(mixture));

describe('parts', () => {
  it('lists 94 needles, each of possible dimensions', () => {
    expect(
      CATALOGUE_NEEDLES.filter((needle) => needleSchema.safeParse(needle).success),
    ).toHaveLength(94);
  });

  it('simulates a needle of the user’s own from the dimensions that the carburettor carries', () => {
    const copy = withNeedle(STANDARD_CARB, { ...needleOf({ needle: 'K23' }), name: 'Mine' });
    expect(deltaPct(aJetting(copy), aJetting({ needle: 'K23' }), 50)).toBe(0);
    expect(withNeedle(copy, needleOf(STANDARD_CARB))).toStrictEqual(STANDARD_CARB);
  });

  it('hangs a shorter needle’s tip that much higher', () => {
    const k21 = aJetting({ needle: 'K21', clipPos: 2, atomiser: 'DQ267' });
    const u16 = { ...OWN_NEEDLE, tipMm: 1.8, taperLengthMm: 32, grooves: 4 };
    const atHalfThrottle = (lengthMm) =>
      roundTo(deltaPct(aJetting(withNeedle(k21.carb, { ...u16, lengthMm })), k21, 50), 1);
    expect([68, 73.5, null, undefined].map(atHalfThrottle)).toEqual([5.3, -29.8, -29.8, -29.8]);
    expect([68, 73.5, null].map((lengthMm) => hasSameShape(u16, { ...u16, lengthMm }))).toEqual([
      false,
      true,
      true,
    ]);
  });

  it.each([
    ['a groove that the needle lacks', { needle: 'K22', clipPos: 5 }, false],
    ['an unknown needle', { needle: 'K10' }, false],
    [
      'a needle as thick as the bore',
      withNeedle(STANDARD_CARB, { ...needleOf(STANDARD_CARB), name: 'Fat', shankMm: 2.68 }),
      false,
    ],
    ['a needle thicker than the bore', { atomiser: 'DP240' }, false],
    [
      'parts that no table lists',
      { atomiser: 'AQ280', idleDiffuser: 'CD2', slideCutaway: '60' },
      true,
    ],
  ])('reads and draws %s once stored', (_case, change, goesTogether) => {
    const carb = { ...STANDARD_CARB, ...change };
    expect(canBeAssembled(carb)).toBe(goesTogether);
    const stored = aJetting(carbShapeSchema.parse(carb));
    for (const x of [0, 20, 25, 50, 100]) {
      expect(richness(stored, x)).toBeGreaterThan(0);
      expect(richness(stored, x)).toBeLessThan(Infinity);
    }
  });
});
