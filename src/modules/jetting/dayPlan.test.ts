import { sumBy, uniq } from 'es-toolkit';
import fc from 'fast-check';
import { aJetting } from '../../../test/support/builders';
import {
  anyClubJetting,
  anyMove,
  anyRunsOn,
  anyShare,
  anySparseBox,
  densityOf,
} from '../../../test/support/jetting';
import { answer, targetFor } from './answer';
import { byBand } from './bands';
import { assess } from './build';
import { partsToBring, partsToBuy, spansFor, spansOfGroups } from './dayPlan';
import { DEFAULT_BOX } from './parts';

const basis = { reference: aJetting({}, 1.2), parts: DEFAULT_BOX };

it('has no spans for no air', () => {
  expect(spansFor(basis, [])).toEqual([]);
});

it('groups neighbours within 2.5 %, and gives each the answer for its densest air', () => {
  const spans = spansFor(basis, [1.21, 1.23, 1.2, 1.199, 1.17, 1.26]);
  expect(spans).toEqual([
    { ...answer({ ...basis, airDensity: 1.23 }), count: 3, densities: { min: 1.2, max: 1.23 } },
    { ...answer({ ...basis, airDensity: 1.199 }), count: 2, densities: { min: 1.17, max: 1.199 } },
    { ...answer({ ...basis, airDensity: 1.26 }), count: 1, densities: { min: 1.26, max: 1.26 } },
  ]);
});

test.each([
  [[1.28, 1.24, 1.2], 1.28],
  [[1.2, 1.24, 1.28], 1.28],
])('joins %j, which take the same parts, and is as lean as the worst', (densities, worst) => {
  const reference = aJetting({ clipPos: 5, airScrewTurns: 0 }, 1.2);
  const parts = { mainJets: [], idleJets: [], needles: [], atomisers: [] };
  expect(spansFor({ reference, parts }, densities)).toMatchObject([
    { count: 3, densities: { min: 1.2, max: 1.28 }, isLean: true, target: { airDensity: worst } },
  ]);
});

describe('where the runs ask for more fuel in thinner air', () => {
  const learning = {
    floors: [],
    lessonsIn: (airDensity) =>
      byBand((band) => ({ shiftPct: band === 'main' ? (1.2 - airDensity) * 500 : 0, runs: [] })),
  };
  const plan = (densities) => spansFor(basis, densities, learning);

  it('a span keeps its densest air’s answer while that is safe for all', () => {
    expect(plan([1.2, 1.196])).toMatchObject([{ count: 2, carb: { mainJet: 180 } }]);
  });

  it('and otherwise takes the larger shift', () => {
    expect(plan([1.2, 1.199, 1.19])).toMatchObject([
      { count: 3, carb: { mainJet: 185 }, isLean: false },
    ]);
  });

  it('as it does when every band asks for more', () => {
    const lessonsIn = (airDensity) => byBand(() => learning.lessonsIn(airDensity).main);
    expect(spansFor(basis, [1.2, 1.19], { floors: [], lessonsIn })).toMatchObject([
      { count: 2, carb: { mainJet: 185, clipPos: 4, airScrewTurns: 1 } },
    ]);
  });

  it('a joined span is lean if its thinner air is', () => {
    const spans = spansOfGroups(
      { ...basis, parts: { ...DEFAULT_BOX, mainJets: [] } },
      [[1.2], [1.19]],
      learning,
    );
    expect(spans).toMatchObject([{ count: 2, isLean: true }]);
  });
});

it('keeps to one needle through a day of 10 to 20 °C', () => {
  const reference = aJetting({ mainJet: 170, needle: 'K21', clipPos: 4 }, densityOf(30));
  const day = [10, 12, 14, 16, 18, 19, 20, 19, 17].map((tempC) => densityOf(tempC));
  const spans = spansFor({ reference, parts: DEFAULT_BOX }, day);
  expect(spans).toHaveLength(2);
  expect(uniq(spans.map(({ carb }) => carb.needle))).toEqual(['K21']);
});

it('lists what to bring, apart from what is fitted', () => {
  const spans = spansFor(basis, [1.32, 1.26, 1.2, 1.26]);
  expect(partsToBring(spans, basis.reference.carb)).toEqual([
    { part: 'mainJet', sizes: [185, 188] },
    { part: 'idleJet', sizes: [63] },
  ]);
  expect(partsToBring(spans, null).map(({ sizes }) => sizes)).toEqual([
    [180, 185, 188],
    [60, 63],
    ['K98'],
    ['DP268'],
  ]);
  expect(partsToBuy(spans)).toEqual([]);
});

it('names what to buy when the whole day needs more than the box has', () => {
  const parts = { ...DEFAULT_BOX, mainJets: [170, 175, 180] };
  expect(partsToBuy(spansFor({ ...basis, parts }, [1.27, 1.235, 1.27]))).toEqual([
    { part: 'mainJet', size: 182 },
    { part: 'mainJet', size: 185 },
  ]);
});

it('is lean in no hour without saying so', () => {
  const days = anyMove(
    anyClubJetting,
    fc.oneof(fc.constant(DEFAULT_BOX), anySparseBox),
    (reference) => ({
      runs: anyRunsOn(reference),
      ratios: fc.array(anyShare(0.98, 1.02), { minLength: 8, maxLength: 12 }),
    }),
  );
  fc.assert(
    fc.property(days, ({ airDensity, ratios, ...day }) => {
      const densities = ratios.map((ratio) => airDensity * ratio);
      const spans = spansFor(day, densities);
      expect(sumBy(spans, ({ count }) => count)).toBe(densities.length);
      spans
        .flatMap((span) => Array(span.count).fill(span))
        .forEach(({ carb, isLean }, hour) => {
          if (!isLean)
            expect(assess(carb, targetFor({ ...day, airDensity: densities[hour] })).lean).toEqual(
              [],
            );
        });
    }),
  );
});
