import { uniq } from 'es-toolkit';
import { canBeAssembled } from '../../src/modules/jetting/carb';
import { sequence } from '../../src/utils/numbers';
import { byRank, createJudge } from './judge';

function* middlesOf({ reference: { carb }, parts }) {
  for (const needle of uniq([carb.needle, ...parts.needles])) {
    for (const atomiser of uniq([carb.atomiser, ...parts.atomisers])) {
      for (const clipPos of [1, 2, 3, 4, 5]) {
        const middle = { ...carb, needle, atomiser, clipPos };
        if (atomiser[1] === carb.atomiser[1] && canBeAssembled(middle)) yield middle;
      }
    }
  }
}

/**
 * The best build, found by trying every one. It skips only idle settings that are lean by
 * themselves and, for `matchesOnly`, idle settings and needles that miss where they work alone.
 */
export function exhaustiveSearch(request, { keepsIdle = () => true, matchesOnly = false } = {}) {
  const couldServe = (errorPct) => errorPct > -2.001 && (!matchesOnly || errorPct < 2.001);
  const { reference, parts } = request;
  const { carb } = reference;
  const { errorsOf, judge } = createJudge(request);
  const idles = uniq([carb.idleJet, ...parts.idleJets])
    .flatMap((idleJet) =>
      uniq([carb.airScrewTurns, ...sequence({ min: 0.5, max: 3 }, 0.25)]).map((airScrewTurns) => ({
        idleJet,
        airScrewTurns,
      })),
    )
    .filter((idle) => {
      const [errorPct] = errorsOf({ ...carb, ...idle }, 0);
      return couldServe(errorPct) && keepsIdle(idle);
    });

  let best = null;
  for (const middle of middlesOf(request)) {
    if (matchesOnly && !errorsOf(middle, 70).slice(5).every(couldServe)) continue;
    for (const idle of idles) {
      for (const mainJet of uniq([carb.mainJet, ...parts.mainJets])) {
        const build = judge({ ...middle, ...idle, mainJet });
        if (build?.isAnswer && (!best || byRank(build, best) < 0)) best = build;
      }
    }
  }
  return best;
}
