import { minBy, sortBy, uniq } from 'es-toolkit';
import { canBeAssembled, needleOf } from '../../src/modules/jetting/carb';
import { sequence } from '../../src/utils/numbers';
import { createJudge, createWishJudge } from './judge';

const ALL_TURNS = sequence({ min: 0, max: 4 }, 0.25);

function sizesOf(part, { reference, parts }) {
  return uniq([reference.carb[part], ...parts[`${part}s`]]).sort((a, b) => (a < b ? -1 : 1));
}

function idlesOf(request) {
  const own = request.reference.carb.airScrewTurns;
  const usable = ALL_TURNS.filter(
    (turns) => turns >= Math.min(0.5, own) && turns <= Math.max(3, own),
  );
  return sizesOf('idleJet', request).flatMap((idleJet) =>
    usable.map((airScrewTurns) => ({ idleJet, airScrewTurns })),
  );
}

/** Every needle, atomiser of the reference's series and groove that go together, in rising order. */
export function middlesOf(request) {
  const series = request.reference.carb.atomiser[1];
  const atomisers = sizesOf('atomiser', request).filter((each) => each[1] === series);
  return sizesOf('needle', request)
    .flatMap((needle) =>
      atomisers.flatMap((atomiser) =>
        [1, 2, 3, 4, 5].map((clipPos) => ({ needle, atomiser, clipPos })),
      ),
    )
    .filter(canBeAssembled);
}

/**
 * What the advisor should put first, found by trying every build. It skips the idle and needle
 * settings that are lean where they work alone and, for `matchesOnly`, those off target there.
 */
export function exhaustiveSearch(request, { matchesOnly = false } = {}) {
  const { carb } = request.reference;
  const { isLean, isOnTarget, rate } = createWishJudge(request);
  const servesFrom = (from, to) => (setting) => {
    const tried = { ...carb, ...setting };
    return (!matchesOnly || isOnTarget(tried, from, to)) && !isLean(tried, from, to);
  };
  const idles = idlesOf(request).filter(servesFrom(10, 10));
  const mainJets = sizesOf('mainJet', request);

  const builds = middlesOf(request)
    .filter(servesFrom(25, 70))
    .flatMap((middle) => mainJets.map((mainJet) => ({ ...middle, mainJet })))
    .filter(servesFrom(80, 100))
    .flatMap((upper) => idles.flatMap((idle) => rate({ ...carb, ...upper, ...idle }) ?? []));

  const matches = builds.filter(({ isMatch }) => isMatch);
  const closest = minBy(builds, ({ worstErrorPct }) => worstErrorPct);
  const asClose = builds.filter(({ worstErrorPct }) => worstErrorPct <= closest.worstErrorPct + 1);
  return sortBy(matches.length > 0 || matchesOnly ? matches : asClose, [
    'work',
    'worstErrorPct',
  ])[0];
}

/** The standard correction, with the fuel and each band's shift counted as air. */
export function plainCorrection(question) {
  const { reference, airDensity, fuel = reference.fuel, shiftPct = {} } = question;
  const { carb } = reference;
  const strength = ({ fuelDensity, oilMixPct }) => fuelDensity * (100 - oilMixPct);
  const ratio = (band) =>
    (airDensity / reference.airDensity) *
    (strength(reference.fuel) / strength(fuel)) *
    (1 + (shiftPct[band] ?? 0) / 100);
  const nearest = (richestFirst, exact) =>
    minBy(richestFirst, (each) => Number(Math.abs(each - exact).toFixed(9)));

  const midPct = 100 / ratio('needle') - 100;
  const byThreshold = Math.abs(midPct) > 4 + 1e-9 ? -Math.sign(midPct) : 0;
  const grooves = shiftPct.needle ? Math.log(ratio('needle')) / Math.log(1.04) : byThreshold;
  return {
    ...carb,
    mainJet: nearest(
      sizesOf('mainJet', question).reverse(),
      carb.mainJet * Math.sqrt(ratio('main')),
    ),
    clipPos: nearest([5, 4, 3, 2, 1].slice(-needleOf(carb).grooves), carb.clipPos + grooves),
    airScrewTurns: nearest(
      ALL_TURNS,
      carb.airScrewTurns + Math.log(ratio('idle')) / Math.log(0.98) / 4,
    ),
  };
}

/** The answer found by trial, if the box has one that keeps the needle and is not lean. */
export function exhaustiveAnswer(question) {
  const { carb: own } = question.reference;
  const { isLean, isOnTarget, worstError } = createJudge(question);
  const start = plainCorrection(question);

  function withIdle(carb) {
    const isSafe = (each) => !isLean(each, 10, 20);
    const usable = idlesOf(question)
      .map((idle) => ({ ...carb, ...idle }))
      .filter(isSafe);
    const error = (each) => worstError(each, 10, 10);
    const screwMove = (each) => Math.abs(each.airScrewTurns - own.airScrewTurns);
    const idleJet = sizesOf('idleJet', question).at(-1);
    return (
      usable.find(
        (each) => each.idleJet === carb.idleJet && each.airScrewTurns === carb.airScrewTurns,
      ) ??
      sortBy(
        usable.filter((each) => isOnTarget(each, 10, 10)),
        [screwMove, error],
      )[0] ??
      minBy(usable, error) ??
      ALL_TURNS.map((airScrewTurns) => ({ ...carb, idleJet, airScrewTurns })).findLast(isSafe)
    );
  }

  const sameNeedle = middlesOf({ ...question, parts: { ...question.parts, needles: [] } });
  for (const middle of sameNeedle) {
    const isRicher =
      middle.atomiser === own.atomiser
        ? middle.clipPos >= start.clipPos
        : middle.atomiser > own.atomiser;
    const carb =
      isRicher && !isLean({ ...start, ...middle }, 25, 70) && withIdle({ ...start, ...middle });
    if (!carb) continue;
    const withEachJet = sizesOf('mainJet', question)
      .filter((size) => size >= start.mainJet)
      .map((mainJet) => ({ ...carb, mainJet }));
    const safe = withEachJet.find((each) => !isLean(each));
    // No richer needle setting may stand in for a missing main jet.
    if (safe || isLean(withEachJet.at(-1), 80, 100)) return safe;
  }
  return undefined;
}
