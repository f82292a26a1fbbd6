import { aJetting, CLUB_BOX, OWN_NEEDLE } from '../../../test/support/builders';
import { aJudgedRun, densityOf, EMPTY_BOX, noted } from '../../../test/support/jetting';
import { answer, answerTo, targetFor } from './answer';
import { needleOf, withNeedle } from './carb';
import { DEFAULT_BOX } from './parts';
import { createTarget } from './target';

const FEW_JETS = { ...EMPTY_BOX, mainJets: [160, 170, 180, 195] };

const move = (carb, from, to, parts = DEFAULT_BOX) =>
  answer({ reference: aJetting(carb, from), airDensity: to, parts });
const leanOf = ({ lean }) => lean.map(({ band, pct }) => `${band} ${pct.toFixed(1)}`);

test.each([
  ['133 K98/2 DP268 60 2.75', { mainJet: 140 }, 1.225, 1.1],
  ['182 K98/4 DP268 60 1.25', {}, 1.2, 1.236],
  ['114 K98/2 DP268 56 1.5', { mainJet: 120 }, densityOf(10), densityOf(30, 50, 950)],
  ['162 K98/2 DP268 56 1.5', { mainJet: 175 }, densityOf(25, 20, 971.9), densityOf(25, 20, 835.2)],
  ['185 K98/5 DP270 60 0.75', { clipPos: 5 }, densityOf(25), densityOf(10)],
  ['188 K98/5 DP268 62 1', { airScrewTurns: 1 }, densityOf(30), densityOf(10)],
  ['180 K98/3 DP268 60 1.25', {}, densityOf(20), densityOf(17)],
])('answers %s for %j with the default box', (expected, carb, from, to) => {
  const result = move(carb, from, to);
  expect(noted(result.carb)).toBe(expected);
  expect(result).toMatchObject({ isLean: false, toBuy: null, remarks: [], isChangedByRuns: false });
});

it('counts the reference’s own parts as owned', () => {
  const carb = withNeedle(aJetting({ mainJet: 185 }).carb, OWN_NEEDLE);
  expect(move(carb, 1.2, 1.2, FEW_JETS).carb).toStrictEqual(carb);
});

it('answers for a stored reference whose parts no longer go together', () => {
  expect(move({ needle: 'K10' }, 1.2, 1.236)).toMatchObject({
    carb: { needle: 'K10', clipPos: 4 },
    isLean: false,
  });
  expect(move({ needle: 'K22', clipPos: 5 }, 1.2, 1.2)).toMatchObject({
    carb: { clipPos: 4 },
    isLean: false,
  });
});

describe('ties go richer', () => {
  it('between two main jets', () => {
    const parts = { ...DEFAULT_BOX, mainJets: [182, 184] };
    expect(move({}, 1.2, 1.2 * (183 / 180) ** 2, parts).carb.mainJet).toBe(184);
  });

  it('between two idle jets', () => {
    const halfway = (62 ** 2 + 63 ** 2) / 2 / 60 ** 2;
    expect(move({ airScrewTurns: 0.5 }, 1.1, 1.1 * halfway).carb).toMatchObject({
      idleJet: 63,
      airScrewTurns: 0.5,
    });
  });

  it('between two grooves, with a learnt shift', () => {
    const question = { reference: aJetting({}, 1.2), airDensity: 1.2 };
    const shiftPct = { idle: 0, needle: 100 / Math.sqrt(1.04) - 100, main: 0 };
    const target = { ...targetFor(question), ...createTarget({ ...question, shiftPct }) };
    expect(answerTo(target, DEFAULT_BOX).carb.clipPos).toBe(3);
  });

  it.each([0.5, 1.5, 2.5, -0.5, -1.5, -2.5])('at %d quarter turns of the screw', (quarters) => {
    expect(move({}, 1.2, 1.2 * 0.98 ** quarters).carb.airScrewTurns).toBe(
      1.5 + (quarters - 0.5) / 4,
    );
  });
});

describe('the main jet', () => {
  it('comes with its exact size, and the sizes either side', () => {
    expect(
      move({ mainJet: 175 }, densityOf(25, 20, 971.9), densityOf(25, 20, 835.2)),
    ).toMatchObject({
      exactMainJet: expect.closeTo(162.2, 1),
      neighbouringJets: [162, 165],
      mainJetReason: null,
    });
  });

  it('is larger than the standard correction’s where that is lean', () => {
    expect(move({}, 1.2, 1.27, { ...DEFAULT_BOX, mainJets: [200, 192, 180] })).toMatchObject({
      carb: { mainJet: 192 },
      standard: { carb: { mainJet: 180 }, isLean: true },
      mainJetReason: 'lean',
    });
  });

  it('is larger where only the second opinion objects', () => {
    expect(move({ mainJet: 120 }, densityOf(10), densityOf(30, 50, 950))).toMatchObject({
      standard: { carb: { mainJet: 112 }, lean: [{ band: 'main', under: 'secondOpinion' }] },
      mainJetReason: 'secondOpinion',
    });
  });

  it('is put down to the runs only where they moved it', () => {
    const reference = aJetting({}, 1.2);
    const fuel = { fuelDensity: 0.72, oilMixPct: 5 };
    const ask = (runs) => answer({ reference, airDensity: 1.2, parts: DEFAULT_BOX, fuel, runs });
    expect(ask([aJudgedRun({ idle: 'lean' })])).toMatchObject({
      mainJetReason: 'fuel',
      isChangedByRuns: true,
    });
    expect(ask([aJudgedRun({ idle: 'good', needle: 'good', main: 'lean' })])).toMatchObject({
      mainJetReason: 'runs',
      standard: { carb: reference.carb },
      exactMainJet: expect.closeTo(185.9, 1),
    });
  });
});

describe('with too small a box', () => {
  it('is lean in the mid range, closes the screw beyond the usable, and names the atomiser', () => {
    const result = move({}, densityOf(30, 50, 1000), densityOf(2, 70, 1005), FEW_JETS);
    expect(noted(result.carb)).toBe('195 K98/5 DP268 60 0.25');
    expect(leanOf(result)).toEqual(['needle 2.9']);
    expect(result.remarks).toEqual([{ kind: 'screwBeyondUsable', turns: 0.25 }]);
    expect(result.toBuy.parts).toEqual([{ part: 'atomiser', size: 'DP269' }]);
    expect(noted(result.toBuy.build.carb)).toBe('195 K98/5 DP269 60 0.25');
  });

  it('still fits the richer main jet that is owned, and says how rich it is', () => {
    const result = move({ clipPos: 5 }, densityOf(30, 50, 1000), densityOf(12, 70, 1005), FEW_JETS);
    expect(noted(result.carb)).toBe('195 K98/5 DP268 60 0.75');
    expect(leanOf(result)).toEqual(['needle 6.8']);
    expect(result.remarks).toEqual([
      {
        kind: 'farTooRich',
        band: 'main',
        pct: expect.closeTo(9.4, 1),
        jet: { part: 'mainJet', size: 185 },
      },
    ]);
  });

  it('changes nothing else to stand in for a missing main jet, and names a sold one', () => {
    const result = move({}, 1.2, 1.245, { ...DEFAULT_BOX, mainJets: [170, 175, 180] });
    expect(noted(result.carb)).toBe('180 K98/4 DP268 60 1');
    expect(leanOf(result)).toEqual(['main 3.6']);
    expect(result.toBuy).toMatchObject({
      parts: [{ part: 'mainJet', size: 182 }],
      build: { isLean: false },
    });
  });

  it('gives every circuit its safest setting', () => {
    const parts = { mainJets: [182], idleJets: [50, 61], needles: ['K21'], atomisers: ['DP269'] };
    const result = move({ clipPos: 5, airScrewTurns: 0.5 }, 1.1, 1.25, parts);
    expect(noted(result.carb)).toBe('182 K98/5 DP269 61 0');
    expect(result.toBuy.parts.map(({ part }) => part)).toEqual(['mainJet', 'idleJet', 'atomiser']);
  });

  it('names only what the lean circuit lacks', () => {
    const { lean, toBuy } = move({ airScrewTurns: 0 }, 1.2, 1.245, FEW_JETS);
    expect(lean).toMatchObject([{ band: 'idle' }]);
    expect(toBuy.parts).toEqual([{ part: 'idleJet', size: 61 }]);
    const atLargestAtomiser = move({ atomiser: 'DP276', clipPos: 5 }, 1.2, 1.245, FEW_JETS);
    expect(atLargestAtomiser.toBuy.build.isLean).toBe(false);
    expect(atLargestAtomiser.toBuy.parts[0].part).toBe('needle');
  });

  it('names an atomiser to one who owns every needle', () => {
    const parts = { ...DEFAULT_BOX, atomisers: [] };
    const { toBuy } = move({ needle: 'K29', clipPos: 4 }, 1.15, 1.25, parts);
    expect(toBuy).toMatchObject({ parts: [{ part: 'atomiser' }], build: { isLean: false } });
  });

  it('names nothing when no larger jet is sold', () => {
    expect(move({ mainJet: 200 }, 1.2, 1.245)).toMatchObject({ isLean: true, toBuy: null });
  });

  it('says when no jet is small enough', () => {
    expect(move({ airScrewTurns: 2.5 }, 1.2, 1.05, EMPTY_BOX).remarks).toEqual([
      {
        kind: 'farTooRich',
        band: 'main',
        pct: expect.closeTo(14.3, 1),
        jet: { part: 'mainJet', size: 168 },
      },
      {
        kind: 'farTooRich',
        band: 'idle',
        pct: expect.closeTo(9.8, 1),
        jet: { part: 'idleJet', size: 56 },
      },
    ]);
    expect(move({ mainJet: 100 }, 1.2, 1.05).remarks).toMatchObject([{ band: 'main', jet: null }]);
  });
});

describe('another needle', () => {
  const onLastGroove = (parts) =>
    move({ clipPos: 5 }, 1.2, 1.235, { ...CLUB_BOX, atomisers: [], ...parts });

  it('comes only when no groove or atomiser is left', () => {
    expect(onLastGroove({})).toMatchObject({ carb: { needle: 'K28' }, isLean: false });
    expect(onLastGroove({ atomisers: ['DP276', 'DQ269'] }).carb).toMatchObject({
      needle: 'K98',
      atomiser: 'DP276',
      clipPos: 1,
    });
  });

  it('is not one whose thick tip would leave the top end lean', () => {
    const stubby = {
      ...OWN_NEEDLE,
      shankMm: 2.4,
      tipMm: 2.05,
      taperLengthMm: 45,
      parallelTipMm: 24,
    };
    const parts = { needles: [stubby.name], ownNeedles: [stubby] };
    expect(needleOf(onLastGroove(parts).carb)).toEqual(stubby);
    expect(onLastGroove({ ...parts, mainJets: [182] })).toMatchObject({
      carb: { needle: 'K98' },
      lean: [{ band: 'needle' }],
    });
  });
});

it('doubts a change of air of more than 15 %', () => {
  const isDoubted = (ratio) =>
    move({ mainJet: 150 }, 1, ratio).remarks.some(({ kind }) => kind === 'implausibleAir');
  expect([0.84, 0.86, 1.14, 1.16].map(isDoubted)).toEqual([true, false, false, true]);
});
