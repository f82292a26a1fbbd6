import fc from 'fast-check';
import { CLUB_BOX } from '../../../test/support/builders';
import {
  exhaustiveAnswer,
  middlesOf,
  plainCorrection,
} from '../../../test/support/exhaustiveSearch';
import {
  anyClubJetting,
  anyFuel,
  anyJetting,
  anyMove,
  anyRunsOn,
  anySparseBox,
} from '../../../test/support/jetting';
import { createJudge } from '../../../test/support/judge';
import { answer } from './answer';
import { canBeAssembled } from './carb';
import { BOXED_PARTS, DEFAULT_BOX, isInBox } from './parts';

/** Holds an answer against the plain rules, and says what kind of answer it was. */
function check(move) {
  const { carb, isLean, lean, target, toBuy } = answer(move);
  const floors = Object.fromEntries(
    target.floors.map(({ throttlePct, pct }) => [throttlePct, pct]),
  );
  const question = { ...move, shiftPct: target.shiftPct, floors };
  const judge = createJudge(question);
  const own = move.reference.carb;
  const largest = (part) => Math.max(own[part], ...move.parts[`${part}s`]);
  const lacking = (build) =>
    BOXED_PARTS.filter(
      (part) => build[part] !== own[part] && !isInBox(move.parts, part, build[part]),
    );

  expect(canBeAssembled(carb)).toBe(true);
  expect(lacking(carb)).toEqual([]);
  expect(carb.atomiser[1]).toBe(own.atomiser[1]);
  expect(isLean).toBe(judge.isLean(carb));
  expect(carb.mainJet).toBeGreaterThanOrEqual(plainCorrection(question).mainJet);

  const expected = exhaustiveAnswer(question);
  if (expected) {
    expect(carb).toEqual(expected);
    return 'same needle';
  }

  if (judge.isLean(carb, 0, 15))
    expect(carb).toMatchObject({ idleJet: largest('idleJet'), airScrewTurns: 0 });
  if (judge.isLean(carb, 80, 100)) expect(carb.mainJet).toBe(largest('mainJet'));
  if (toBuy) {
    expect(toBuy.parts.map(({ part }) => part)).toEqual(lacking(toBuy.build.carb));
    expect(toBuy.build.isLean).toBe(judge.isLean(toBuy.build.carb));
  }

  // Each needle setting in the box, between the richest jets in the box.
  const richestJets = {
    mainJet: largest('mainJet'),
    idleJet: largest('idleJet'),
    airScrewTurns: 0,
  };
  const all = middlesOf(move).map((middle) => ({ ...own, ...richestJets, ...middle }));
  const ownNeedleWillDo = all.some(
    (each) => each.needle === own.needle && !judge.isLean(each, 20, 75),
  );
  if (ownNeedleWillDo) {
    expect(carb.needle).toBe(own.needle);
    expect(lean.map(({ band }) => band)).not.toContain('needle');
  } else if (!isLean) {
    const closer = all.filter(
      (each) =>
        !judge.isLean(each) &&
        judge.worstError(each, 25, 70) < judge.worstError(carb, 25, 70) - 1e-6,
    );
    expect(closer).toEqual([]);
  } else if (judge.isLean(carb, 25, 70) && !judge.isLean(carb, 80, 100)) {
    expect(all.filter((each) => !judge.isLean(each, 20, 100))).toEqual([]);
    const leanest = (each) => Math.min(...judge.errorsOf(each, 25, 70));
    const safer = all.filter(
      (each) => !judge.isLean(each, 80, 100) && leanest(each) > leanest(carb) + 1e-6,
    );
    if (target.floors.length === 0) expect(safer).toEqual([]);
  }
  return isLean ? 'lean' : 'other needle';
}

const withFuelAndRuns = (reference) => ({
  fuel: fc.option(anyFuel, { nil: undefined, freq: 2 }),
  runs: anyRunsOn(reference),
});
const ALL = ['same needle', 'other needle', 'lean'];

test.each([
  ['the default box', anyMove(anyClubJetting, fc.constant(DEFAULT_BOX)), 100, ['same needle']],
  [
    'the default box, for any reference',
    anyMove(anyJetting, fc.constant(DEFAULT_BOX)),
    60,
    ['same needle'],
  ],
  ['a club box', anyMove(anyJetting, fc.constant(CLUB_BOX)), 200, ['same needle', 'lean']],
  [
    'a club box, with fuel and runs',
    anyMove(anyClubJetting, fc.constant(CLUB_BOX), withFuelAndRuns),
    200,
    ALL,
  ],
  ['sparse boxes', anyMove(anyClubJetting, anySparseBox), 300, ALL],
  [
    'sparse boxes, with fuel and runs',
    anyMove(anyClubJetting, anySparseBox, withFuelAndRuns),
    300,
    ALL,
  ],
])('agrees with an exhaustive search of %s', (_box, moves, numRuns, expectedKinds) => {
  const kinds = [];
  fc.assert(
    fc.property(moves, (move) => void kinds.push(check(move))),
    { numRuns },
  );
  expect(kinds).toEqual(expect.arrayContaining(expectedKinds));
});
