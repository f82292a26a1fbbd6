import { changePct, roundTo } from '../../utils/numbers';
import { type Band, BAND_PROBES_PCT, BANDS } from './bands';
import type { Carb } from './carb';
import { mixtureOf, NEUTRAL_PCT } from './deltas';
import { flowAt } from './richness';
import { secondOpinion } from './secondOpinion';
import { inTargetAir, type Opening, type Target } from './target';

/** The standard correction of a 140 for air 10 % thinner stands at −2.7 %, and must pass. */
const SECOND_OPINION_LIMIT_PCT = -3;

/** Under full throttle, one groove too rich is not worth opening the carburettor for. */
const CLOSE_ENOUGH_PCT = { fullThrottle: NEUTRAL_PCT, elsewhere: 4 };

/** How far a band is off the target at its worst, as a positive %. */
export interface Miss {
  band: Band;
  pct: number;
}

export interface LeanMiss extends Miss {
  /** What it is under. By a floor, `pct` can be less than 2. */
  under: 'target' | 'floor' | 'secondOpinion';
}

/** A carburettor, and how it stands against a target. */
export interface Build {
  carb: Carb;
  isLean: boolean;
  /** Worst first, as is `rich`. With both empty, the build is on target. */
  lean: LeanMiss[];
  rich: Miss[];
  /** Not lean, and too little rich to be worth a change. */
  isCloseEnough: boolean;
  worstErrorPct: number;
}

interface Reading {
  opening: Opening;
  errorPct: number;
  isLean: boolean;
}

export function secondOpinionMiss(carb: Carb, target: Target): LeanMiss | null {
  const pct = changePct(secondOpinion(inTargetAir(carb, target)), target.wantedSecondOpinion);
  return pct < SECOND_OPINION_LIMIT_PCT
    ? { band: 'main', pct: -pct, under: 'secondOpinion' }
    : null;
}

function aloneIn(band: Band, readings: Reading[]): Reading[] {
  return readings.filter(({ opening }) => opening.weights[band] === 1);
}

function leanMiss(band: Band, readings: Reading[]): LeanMiss | null {
  const lean = readings.filter(({ isLean }) => isLean);
  if (lean.length === 0) return null;
  const pct = Math.min(...lean.map(({ errorPct }) => errorPct));
  return { band, pct: -pct, under: mixtureOf(pct) === 'lean' ? 'target' : 'floor' };
}

function richMiss(band: Band, readings: Reading[]): Miss | null {
  const pct = Math.max(...aloneIn(band, readings).map(({ errorPct }) => errorPct));
  return mixtureOf(pct) === 'rich' ? { band, pct } : null;
}

/** Of two that read the same, the one at more throttle matters more. */
function worstFirst<T extends Miss>(misses: (T | null)[]): T[] {
  return misses
    .filter((miss) => miss !== null)
    .sort(
      (a, b) =>
        roundTo(b.pct, 1) - roundTo(a.pct, 1) || BAND_PROBES_PCT[b.band] - BAND_PROBES_PCT[a.band],
    );
}

/** The one judgement of lean and rich, for any carburettor. */
export function assess(carb: Carb, target: Target): Build {
  const readings = target.openings.map((opening): Reading => {
    const flow = flowAt(carb, opening.throttlePct);
    return {
      opening,
      errorPct: changePct(flow, opening.wantedFlow),
      isLean: flow < opening.leastFlow,
    };
  });

  const idle = leanMiss('idle', aloneIn('idle', readings));
  const main = leanMiss('main', aloneIn('main', readings));
  // Where two bands blend, the needle takes the blame unless the jet beside it is lean.
  const needle = leanMiss(
    'needle',
    readings.filter(
      ({ opening: { weights } }) => !(idle && weights.idle) && !(main && weights.main),
    ),
  );
  const lean = worstFirst([idle, needle, main ?? secondOpinionMiss(carb, target)]);
  const isLean = lean.length > 0;

  const isWorthLeaning = readings.some(
    ({ opening, errorPct }) =>
      roundTo(errorPct, 1) >
      CLOSE_ENOUGH_PCT[opening.throttlePct === BAND_PROBES_PCT.main ? 'fullThrottle' : 'elsewhere'],
  );
  return {
    carb,
    isLean,
    lean,
    rich: worstFirst(BANDS.map((band) => richMiss(band, readings))),
    isCloseEnough: !isLean && !isWorthLeaning,
    worstErrorPct: Math.max(...readings.map(({ errorPct }) => Math.abs(errorPct))),
  };
}
