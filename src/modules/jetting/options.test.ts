import { aJetting, CLUB_BOX } from '../../../test/support/builders';
import { aJudgedRun, densityOf, EMPTY_BOX } from '../../../test/support/jetting';
import { answer } from './answer';
import { optionsFor, otherOptionsFor } from './options';
import { CATALOGUE } from './parts';

const reference = aJetting({ mainJet: 178, clipPos: 2 }, 1.2);
const ask = (airDensity, more = {}) => answer({ reference, airDensity, parts: CLUB_BOX, ...more });
const listed = (options) =>
  options.map(({ kind, build: { carb } }) => `${kind} ${carb.mainJet}/${carb.clipPos}`);
const fitted = (carb) => ({ ...reference.carb, ...carb });

test.each([
  ['nothing known to be fitted', 1.2, null, ['answer 178/2']],
  ['yesterday’s smaller jet', 1.2, fitted({ mainJet: 172, clipPos: 1 }), ['answer 178/2']],
  ['too large a jet', 1.2, fitted({ mainJet: 180 }), ['answer 178/2']],
  ['the answer already in', 1.2, fitted({}), ['leave 178/2']],
  ['one groove rich', 1.2, fitted({ clipPos: 3 }), ['leave 178/3', 'answer 178/2']],
  ['a lean standard correction', 1.236, null, ['answer 180/3', 'standard 180/2']],
  [
    'that mended already',
    1.236,
    fitted({ mainJet: 180, clipPos: 3, airScrewTurns: 1.25 }),
    ['leave 180/3', 'standard 180/2'],
  ],
  [
    'that mended otherwise',
    1.236,
    fitted({ mainJet: 182, clipPos: 3, airScrewTurns: 1 }),
    ['leave 182/3', 'answer 180/3', 'standard 180/2'],
  ],
])('lists the options for %s', (_case, airDensity, carb, expected) => {
  expect(listed(optionsFor(ask(airDensity), carb))).toEqual(expected);
});

it('never leaves in what has just run lean', () => {
  const runs = ['good', 'good', 'good', 'good', 'good', 'lean'].map((main) =>
    aJudgedRun({ main }, reference),
  );
  const options = optionsFor(ask(1.2, { runs }), reference.carb);
  expect(listed(options)).toEqual(['answer 180/2', 'standard 178/2']);
  expect(options[1].build.isLean).toBe(true);
});

describe('other options', () => {
  it('are a closer match and a cautious first run, on a trip to altitude', () => {
    const trip = ask(densityOf(25, 20, 835.2), {
      reference: aJetting({ mainJet: 175 }, densityOf(25, 20, 971.9)),
    });
    const [best, cautious] = otherOptionsFor(trip, CLUB_BOX);
    expect(best).toMatchObject({ kind: 'bestMatch', build: { isLean: false } });
    expect(best.build.worstErrorPct).toBeLessThan(trip.worstErrorPct);
    expect(cautious).toMatchObject({
      kind: 'cautious',
      build: { carb: { ...trip.carb, mainJet: 168 } },
    });
  });

  it('are none when the answer is on target, or the box has nothing else', () => {
    expect(otherOptionsFor(ask(1.2 / 1.045), CLUB_BOX)).toEqual([]);
    const onFirstGroove = { reference: aJetting({ clipPos: 1 }, 1.2), parts: EMPTY_BOX };
    expect(otherOptionsFor(ask(1.1, onFirstGroove), EMPTY_BOX)).toEqual([]);
  });

  it('include a safe build for a lean answer, if the box has one', () => {
    const parts = { ...CLUB_BOX, mainJets: [] };
    const result = ask(1.236, { parts });
    expect(result).toMatchObject({ isLean: true, rich: [] });
    expect(otherOptionsFor(result, parts)).toMatchObject([
      { kind: 'bestMatch', build: { isLean: false } },
    ]);
  });

  it('include a cautious first run only for air more than 5 % thinner', () => {
    const isOffered = (ratio) =>
      otherOptionsFor(ask(1.2 * ratio, { parts: CATALOGUE }), CATALOGUE).some(
        ({ kind }) => kind === 'cautious',
      );
    expect([0.951, 0.949].map(isOffered)).toEqual([false, true]);
  });

  it('keep to what the runs have taught', () => {
    const runs = [
      aJudgedRun(
        { main: 'lean' },
        { ...aJetting({ mainJet: 185, clipPos: 2 }, 1.2), detonated: true },
      ),
    ];
    const result = ask(1.16, { runs });
    expect(listed(otherOptionsFor(result, CLUB_BOX))).toEqual([
      `bestMatch ${result.carb.mainJet}/1`,
    ]);
  });
});
