import { uniq } from 'es-toolkit';
import { firstIndexWhere } from '../../../utils/firstIndexWhere';
import { isWithin } from '../../../utils/numbers';
import { BAND_PROBES_PCT, BAND_SPANS } from '../bands';
import { type Carb, needleOf } from '../carb';
import { inSeries, jetMm2, ringMm2 } from '../metering';
import { AIR_SCREW_TURNS } from '../parts';
import { clipFlow, idleFlow, mainJetFlow, mainRingFlow, ringFlow } from '../richness';
import type { NeedleFit } from './needleCircuit';
import { type AdviceRequest, type Fit, ownThrottlesPct, type Target, TOLERANCE } from './target';
import { WORK } from './work';

/** One way to set the idle or the main circuit. */
interface Setting {
  change: Partial<Carb>;
  flow: number;
  work: number;
}

export interface JetFit extends Fit {
  change: Partial<Carb>;
}

/** The settings of a circuit that are worth trying beside this needle, atomiser and clip. */
export type JetCircuit = (middle: NeedleFit) => JetFit[];

/** At one opening, the share of the target is `perFlow · flow + fromNeedle`. */
interface Response {
  perFlow: number;
  fromNeedle: number;
}

/** Outside this the screw has little effect, and the idle jet should change instead. */
const USEFUL_TURNS = { min: 0.5, max: 3 };

/**
 * Every share grows with the flow, so the settings worth trying are one run of the sorted list:
 * from the first that is not lean to the first that is both too rich and past the target.
 */
function fitsAmong(
  settings: readonly Setting[],
  from: number,
  responses: Response[],
  probePerFlow: number,
): JetFit[] {
  const leastFlow = Math.max(
    ...responses.map(({ perFlow, fromNeedle }) => (1 - TOLERANCE - fromNeedle) / perFlow),
  );
  const fits: JetFit[] = [];
  let index = Math.max(
    from,
    firstIndexWhere(settings, ({ flow }) => flow >= leastFlow),
  );
  for (let setting = settings[index]; setting; setting = settings[++index]) {
    let error = 0;
    for (const { perFlow, fromNeedle } of responses) {
      error = Math.max(error, Math.abs(perFlow * setting.flow + fromNeedle - 1));
    }
    const share = probePerFlow * setting.flow;
    fits.push({ change: setting.change, work: setting.work, error, share });
    if (error > TOLERANCE && share >= 1) break;
  }
  return fits;
}

/** The needle's share of the target where it hands over to a jet. */
function needleShareAt(
  throttlePct: number,
  { clipShim }: Carb,
  target: Target,
): (middle: NeedleFit) => number {
  const perFlow = target.sharePerFlow('needle', throttlePct);
  return ({ needle, atomiser, clipPos }) =>
    perFlow * clipFlow({ clipPos, clipShim }) * ringFlow(needle, atomiser, throttlePct);
}

export function createIdleCircuit(
  { reference: { carb }, parts }: AdviceRequest,
  target: Target,
): JetCircuit {
  const screws = uniq([
    carb.airScrewTurns,
    ...AIR_SCREW_TURNS.filter((turns) => isWithin(turns, USEFUL_TURNS)),
  ]).map((airScrewTurns) => ({
    airScrewTurns,
    factor: idleFlow({ ...carb, airScrewTurns }) / idleFlow(carb),
    work: airScrewTurns === carb.airScrewTurns ? 0 : WORK.airScrew,
  }));
  const settings = parts.idleJets
    .flatMap((idleJet): Setting[] => {
      const flow = idleFlow({ ...carb, idleJet });
      const work = idleJet === carb.idleJet ? 0 : WORK.idleJet;
      return screws.map((screw) => ({
        change: { idleJet, airScrewTurns: screw.airScrewTurns },
        flow: flow * screw.factor,
        work: work + screw.work,
      }));
    })
    .sort((a, b) => a.flow - b.flow);

  // The curve is flat until the needle joins in, so the probe speaks for all of that stretch.
  const alone = { perFlow: target.sharePerFlow('idle', BAND_PROBES_PCT.idle), fromNeedle: 0 };
  const borderPerFlow = target.sharePerFlow('idle', BAND_SPANS.idle.max);
  const needleShare = needleShareAt(BAND_SPANS.idle.max, carb, target);

  return (middle) =>
    fitsAmong(
      settings,
      0,
      [alone, { perFlow: borderPerFlow, fromNeedle: needleShare(middle) }],
      alone.perFlow,
    );
}

/** A second opinion on the mixture at full throttle, from plain venturi physics. */
function venturiMixture(gapMm2: number, mainJet: number, airDensity: number): number {
  return inSeries(gapMm2, jetMm2(mainJet)) / Math.sqrt(airDensity);
}

export function createMainCircuit(
  { reference, airDensity, parts }: AdviceRequest,
  target: Target,
): JetCircuit {
  const { carb } = reference;
  const sizes = [...parts.mainJets].sort((a, b) => a - b);
  const settings = sizes.map((mainJet) => ({
    change: { mainJet },
    flow: mainJetFlow(mainJet),
    work: mainJet === carb.mainJet ? 0 : WORK.mainJet,
  }));

  const full = BAND_PROBES_PCT.main;
  const border = BAND_SPANS.main.min;
  const openings = [border, ...ownThrottlesPct('main')].map((x) => ({
    x,
    perFlow: target.sharePerFlow('main', x),
  }));
  const needleShare = needleShareAt(border, carb, target);
  const baseMixture = venturiMixture(
    ringMm2(needleOf(carb), carb.atomiser, full),
    carb.mainJet,
    reference.airDensity,
  );
  const leastMixture = (1 - TOLERANCE) * baseMixture * Math.sqrt(1 + target.wish.main / 100);

  return (middle) => {
    const { needle, atomiser } = middle;
    const gapMm2 = ringMm2(needle, atomiser, full);
    const firstSafe = firstIndexWhere(
      sizes,
      (size) => venturiMixture(gapMm2, size, airDensity) >= leastMixture,
    );
    if (firstSafe === sizes.length) return [];

    const responses = openings.map(({ x, perFlow }) => ({
      perFlow: perFlow * mainRingFlow(needle, atomiser, x),
      fromNeedle: x === border ? needleShare(middle) : 0,
    }));
    return fitsAmong(settings, firstSafe, responses, responses.at(-1)?.perFlow ?? 0);
  };
}
