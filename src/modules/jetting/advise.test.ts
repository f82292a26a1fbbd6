import fc from 'fast-check';
import { anyBetween, anyJetting, anyParts, anyWish } from '../../../test/support/arbitraries';
import { aJetting, CLUB_BOX } from '../../../test/support/builders';
import { exhaustiveSearch } from '../../../test/support/exhaustiveSearch';
import { createJudge } from '../../../test/support/judge';
import { advise } from './advise';
import { canBeAssembled, needleOf } from './carb';
import { changedSettings } from './differences';
import { missingPart } from './missingPart';
import { BOXED_PARTS, CATALOGUE, isInBox, LIST_OF } from './parts';

const base = aJetting();
const ask = (wishPct, parts = CLUB_BOX, reference = base) =>
  advise({ reference, airDensity: reference.airDensity, parts, wishPct });
const swaps = ({ carb }) =>
  Object.fromEntries(changedSettings(base.carb, carb).map((part) => [part, carb[part]]));

function anyRequest(reference, parts) {
  return fc
    .record({ reference, parts, wishPct: anyWish, ratio: anyBetween(0.88, 1.12) })
    .map(({ ratio, ...request }) => ({
      ...request,
      airDensity: request.reference.airDensity * ratio,
    }));
}

test.each([
  [{}, {}],
  [{ idle: 4 }, { airScrewTurns: 1 }],
  [{ idle: -2 }, { airScrewTurns: 1.75 }],
  [{ needle: 4 }, { clipPos: 4 }],
  [{ needle: -2 }, { clipPos: 2 }],
  [{ main: 2 }, { mainJet: 182 }],
  [{ main: -2 }, { mainJet: 178 }],
])('answers the wish %j with %j', (wish, expected) => {
  expect(swaps(ask(wish)[0])).toEqual(expected);
});

it('goes no leaner at the top end than 2 %, whatever is asked', () => {
  expect(ask({ main: -20 })[0].carb.mainJet).toBe(178);
});

it('never answers a wish with "change nothing"', () => {
  const parts = { mainJets: [180, 185], idleJets: [], needles: [], atomisers: [] };
  expect(ask({ main: 2 }, parts).map(swaps)).toEqual([{ mainJet: 185 }]);
  expect(ask({ main: -2 }, parts)).toEqual([]);
});

it('uses a needle of the user’s own', () => {
  const own = { ...needleOf(base.carb), name: 'Mine', shankMm: 2.5, taperLengthMm: 41.5 };
  const parts = { ...CLUB_BOX, needles: ['Mine'], atomisers: [], ownNeedles: [own] };
  const [best] = ask({ needle: 4 }, parts, aJetting({ clipPos: 5 }));
  expect(best.carb).toMatchObject({ needle: 'Mine', ownNeedle: { taperLengthMm: 41.5 } });
});

it('offers no build that is lean, or needs a part or groove that the user lacks', () => {
  let offered = 0;
  fc.assert(
    fc.property(anyRequest(anyJetting, anyParts), (request) => {
      const fitted = request.reference.carb;
      const builds = advise(request);
      offered += builds.length;

      expect(
        new Set(builds.map(({ carb }) => `${carb.needle} ${carb.atomiser} ${carb.clipPos}`)).size,
      ).toBe(builds.length);
      expect(builds.length).toBeLessThanOrEqual(3);
      builds.forEach(({ carb, isMatch, work, worstErrorPct }, index) => {
        expect(createJudge(request).judge(carb)).toMatchObject({
          isMatch,
          work,
          isAnswer: true,
          worstErrorPct: expect.closeTo(worstErrorPct, 6),
        });
        expect(canBeAssembled(carb)).toBe(true);
        expect(
          BOXED_PARTS.filter(
            (part) => carb[part] !== fitted[part] && !isInBox(request.parts, part, carb[part]),
          ),
        ).toEqual([]);
        expect(
          carb.airScrewTurns === fitted.airScrewTurns ||
            (carb.airScrewTurns >= 0.5 && carb.airScrewTurns <= 3),
        ).toBe(true);
        expect([carb.atomiser[1], carb.slideCutaway, carb.idleDiffuser, carb.clipShim]).toEqual([
          fitted.atomiser[1],
          fitted.slideCutaway,
          fitted.idleDiffuser,
          fitted.clipShim,
        ]);
        if (builds[index - 1]?.isMatch)
          expect(worstErrorPct).toBeLessThan(builds[index - 1].worstErrorPct);
      });
    }),
    { numRuns: 300 },
  );
  expect(offered).toBeGreaterThan(300);
});

const anyClubJetting = fc
  .record({
    mainJet: fc.constantFrom(170, 175, 180),
    needle: fc.constantFrom('K22', 'K98', 'K24'),
    clipPos: fc.integer({ min: 1, max: 4 }),
    clipShim: fc.boolean(),
  })
  .map((carb) => aJetting(carb));

const anySmallBox = fc.record({
  mainJets: fc.subarray([162, 165, 168, 170, 172, 175, 178, 180, 182, 185, 188, 190, 195], {
    minLength: 6,
    maxLength: 9,
  }),
  idleJets: fc.subarray([55, 58, 62], { maxLength: 1 }),
  needles: fc.subarray(CLUB_BOX.needles, { maxLength: 2 }),
  atomisers: fc.subarray(['DP266', 'DP267', 'DP269', 'DP270', 'DQ270'], { maxLength: 3 }),
});

it('puts first what an exhaustive search puts first', () => {
  const outcomes = new Set();
  fc.assert(
    fc.property(anyRequest(anyClubJetting, anySmallBox), (request) => {
      const summary = (build) =>
        build && [build.isMatch, build.isMatch && build.work, build.worstErrorPct.toFixed(6)];
      const expected = exhaustiveSearch(request);
      outcomes.add(expected?.isMatch);
      expect(summary(advise(request)[0] ?? null)).toEqual(summary(expected));
    }),
    { numRuns: 40 },
  );
  expect(outcomes).toEqual(new Set([true, false, undefined]));
});

describe('the missing part', () => {
  it('is the main jet that a sparse box lacks', () => {
    const parts = { ...CLUB_BOX, mainJets: [180, 200] };
    expect(
      missingPart({ reference: base, airDensity: base.airDensity, parts, wishPct: { main: 8 } }),
    ).toEqual({ part: 'mainJet', size: '187' });
  });

  it('always gives a match once it is in the box', () => {
    fc.assert(
      fc.property(anyRequest(anyClubJetting, anySmallBox), (request) => {
        const missing = advise(request)[0]?.isMatch ? null : missingPart(request);
        fc.pre(missing !== null);
        const list = LIST_OF[missing.part];
        const bought = CATALOGUE[list].find((size) => String(size) === missing.size);
        expect(request.parts[list]).not.toContain(bought);
        expect(
          advise({
            ...request,
            parts: { ...request.parts, [list]: [...request.parts[list], bought] },
          })[0].isMatch,
        ).toBe(true);
      }),
      { numRuns: 25 },
    );
  });
});
