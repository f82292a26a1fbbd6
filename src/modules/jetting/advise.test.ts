import fc from 'fast-check';
import { aJetting, CLUB_BOX } from '../../../test/support/builders';
import { exhaustiveSearch } from '../../../test/support/exhaustiveSearch';
import {
  anyClubJetting,
  anyJetting,
  anyMove,
  anySparseBox,
  changesFrom,
  EMPTY_BOX,
  noted,
} from '../../../test/support/jetting';
import { createWishJudge } from '../../../test/support/judge';
import { advise, purchaseToMatch } from './advise';
import { canBeAssembled, needleOf } from './carb';
import { deltas } from './deltas';
import { BOXED_PARTS, DEFAULT_BOX, isInBox, LIST_OF, MAIN_JETS } from './parts';

const base = aJetting();
const requestOf = (wishPct, parts = CLUB_BOX, reference = base) => ({
  reference,
  airDensity: reference.airDensity,
  parts,
  wishPct,
});
const ask = (...request) => advise(requestOf(...request));
const swaps = ({ carb }) => changesFrom(base.carb, carb);

const anyWish = fc.record({
  idle: fc.constantFrom(0, 0, -4, -2, 2, 4, 8),
  needle: fc.constantFrom(0, 0, -4, -2, 2, 4, 8),
  main: fc.constantFrom(0, 0, -2, 2, 4, 8),
});
const anyBox = fc.oneof(fc.constantFrom(DEFAULT_BOX, CLUB_BOX), anySparseBox);
const anyRequest = (references, boxes) =>
  fc.oneof(
    anyMove(references, boxes, () => ({ wishPct: anyWish })),
    fc.tuple(anyWish, boxes, references).map((request) => requestOf(...request)),
  );

test.each([
  [{}, {}],
  [{ idle: 4 }, { airScrewTurns: 1 }],
  [{ idle: -2 }, { airScrewTurns: 1.75 }],
  [{ needle: 4 }, { clipPos: 4 }],
  [{ needle: -2 }, { clipPos: 2 }],
  [{ main: 2 }, { mainJet: 182 }],
  [{ main: -2 }, { mainJet: 178 }],
  [
    { needle: 4, main: -2 },
    { clipPos: 4, mainJet: 178 },
  ],
])('answers the wish %j with %j', (wish, expected) => {
  expect(swaps(ask(wish)[0])).toEqual(expected);
});

it('aims no leaner at the top end than 2 %, and gives the step that the jets really make', () => {
  expect(ask({ main: -20 }, CLUB_BOX, aJetting({ mainJet: 155 }))[0]).toMatchObject({
    carb: { mainJet: 152 },
    stepPct: { idle: 0, needle: 0, main: expect.closeTo(-3.8, 1) },
  });
});

it('never answers a wish with "change nothing"', () => {
  const parts = { ...EMPTY_BOX, mainJets: [180, 185] };
  expect(ask({ main: 2 }, parts).map(swaps)).toEqual([{ mainJet: 185 }]);
  expect(ask({ main: -2 }, parts)).toEqual([]);
});

it('uses a needle of the user’s own', () => {
  const own = { ...needleOf(base.carb), name: 'Mine', shankMm: 2.5, taperLengthMm: 41.5 };
  const parts = { ...CLUB_BOX, needles: ['Mine'], atomisers: [], ownNeedles: [own] };
  const [best] = ask({ needle: 4 }, parts, aJetting({ clipPos: 5 }));
  expect(best.carb).toMatchObject({ needle: 'Mine', ownNeedle: { taperLengthMm: 41.5 } });
});

it('richens the mid range on the last groove with the atomiser alone', () => {
  const reference = aJetting({ needle: 'K21', clipPos: 4 });
  const parts = {
    ...EMPTY_BOX,
    mainJets: MAIN_JETS.filter((size) => size % 2 === 0),
    atomisers: ['DP266', 'DP270'],
  };
  expect(changesFrom(reference.carb, ask({ needle: 4 }, parts, reference)[0].carb)).toEqual({
    atomiser: 'DP270',
  });
});

it('marks the parts of an old run that are no longer in the box', () => {
  const [build] = ask({ main: 2 }, { ...EMPTY_BOX, mainJets: [182], idleJets: [60] });
  expect(build.unowned).toEqual([
    { part: 'needle', size: 'K98' },
    { part: 'atomiser', size: 'DP268' },
  ]);
});

it('makes no opening leaner, nor the main jet smaller, for a wish that only asks for richer', () => {
  const richer = fc.constantFrom(
    { idle: 4 },
    { needle: 2 },
    { needle: 8 },
    { main: 4 },
    { idle: 2, needle: 4 },
  );
  fc.assert(
    fc.property(richer, anyBox, anyJetting, (wish, parts, reference) => {
      for (const { carb } of ask(wish, parts, reference)) {
        expect(carb.mainJet).toBeGreaterThanOrEqual(reference.carb.mainJet);
        expect(deltas({ ...reference, carb }, reference).filter(({ pct }) => pct < -1e-6)).toEqual(
          [],
        );
      }
    }),
  );
});

it('offers no build that is lean, or needs a part or groove that the user lacks', () => {
  let offered = 0;
  fc.assert(
    fc.property(anyRequest(anyJetting, anyBox), (request) => {
      const fitted = request.reference.carb;
      const builds = advise(request);
      offered += builds.length;

      expect(builds.length).toBeLessThanOrEqual(3);
      builds.forEach(({ carb, isMatch, work, worstErrorPct }, index) => {
        expect(createWishJudge(request).rate(carb)).toEqual({
          carb,
          isMatch,
          work,
          worstErrorPct: expect.closeTo(worstErrorPct, 6),
        });
        expect(canBeAssembled(carb)).toBe(true);
        expect(
          BOXED_PARTS.filter(
            (part) => carb[part] !== fitted[part] && !isInBox(request.parts, part, carb[part]),
          ),
        ).toEqual([]);
        const kept = (each) => [
          each.atomiser[1],
          each.slideCutaway,
          each.idleDiffuser,
          each.clipShim,
        ];
        expect(kept(carb)).toEqual(kept(fitted));
        expect(worstErrorPct).toBeLessThan(builds[index - 1]?.worstErrorPct ?? Infinity);
      });
    }),
    { numRuns: 150 },
  );
  expect(offered).toBeGreaterThan(120);
});

it('puts first what an exhaustive search puts first', () => {
  const outcomes = new Set();
  const summary = (build) => build && [build.isMatch, build.work, build.worstErrorPct.toFixed(6)];
  fc.assert(
    fc.property(anyRequest(anyClubJetting, anySparseBox), (request) => {
      const expected = exhaustiveSearch(request);
      outcomes.add(expected?.isMatch);
      expect(summary(advise(request)[0])).toEqual(summary(expected));
    }),
    { numRuns: 60 },
  );
  expect(outcomes).toEqual(new Set([true, false, undefined]));
});

describe('the part to buy', () => {
  it('is a main jet that is sold', () => {
    const purchase = purchaseToMatch(requestOf({ main: 8 }, { ...CLUB_BOX, mainJets: [180, 200] }));
    expect(purchase.parts).toEqual([{ part: 'mainJet', size: 188 }]);
    expect(purchase.build.unowned).toEqual(purchase.parts);
  });

  it('comes with the whole build that it belongs to', () => {
    const reference = aJetting({ needle: 'K22', clipPos: 4, atomiser: 'DP266' });
    const parts = { ...CLUB_BOX, atomisers: ['DP266', 'DP268'] };
    const purchase = purchaseToMatch(requestOf({ needle: 2 }, parts, reference));
    expect(purchase.parts).toEqual([{ part: 'atomiser', size: 'DP265' }]);
    expect(noted(purchase.build.carb)).toBe('182 K28/5 DP265 60 1.5');
  });

  it('always gives a match once it is in the box', () => {
    fc.assert(
      fc.property(anyRequest(anyClubJetting, anySparseBox), (request) => {
        const purchase = advise(request)[0]?.isMatch ? null : purchaseToMatch(request);
        fc.pre(purchase !== null);
        expect(purchase.parts).toHaveLength(1);
        const [{ part, size }] = purchase.parts;
        const parts = {
          ...request.parts,
          [LIST_OF[part]]: [...request.parts[LIST_OF[part]], size],
        };
        expect(advise({ ...request, parts })[0].isMatch).toBe(true);
      }),
      { numRuns: 25 },
    );
  });
});
