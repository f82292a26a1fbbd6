import { type Range, sequence } from '../../../utils/numbers';
import { BAND_PROBES_PCT } from '../bands';
import { needleOf } from '../carb';
import { needleMm2 } from '../metering';
import type { Needle } from '../needle';
import { boreMm, needlesOf, seriesOf } from '../parts';
import { clipFlow, ringFlow, standardRingMm2 } from '../richness';
import { type AdviceRequest, type Fit, ownThrottlesPct, type Target, TOLERANCE } from './target';
import { needleWork, WORK } from './work';

export interface NeedleFit extends Fit {
  needle: Needle;
  atomiser: string;
  clipPos: number;
}

/** A needle in an atomiser, with its least and greatest share of the target before the clip. */
interface Pairing extends Range {
  needle: Needle;
  atomiser: string;
}

const THROTTLES_PCT = ownThrottlesPct('needle');
const CLIPS = sequence({ min: 1, max: 5 });

function pairingsOf({ reference: { carb }, parts }: AdviceRequest, target: Target): Pairing[] {
  const series = seriesOf(carb.atomiser);
  const atomisers = parts.atomisers
    .filter((atomiser) => seriesOf(atomiser) === series)
    .map((atomiser) => ({ atomiser, bore: boreMm(atomiser) }));
  const openings = THROTTLES_PCT.map((x) => ({
    x,
    sharePerMm2: target.sharePerFlow('needle', x) / standardRingMm2(x),
  }));

  const pairings: Pairing[] = [];
  for (const needle of needlesOf(parts)) {
    const points = openings.map(({ x, sharePerMm2 }) => ({
      sharePerMm2,
      blockedMm2: needleMm2(needle, series, x),
    }));
    for (const { atomiser, bore } of atomisers) {
      if (bore <= needle.shankMm) continue;
      let min = Infinity;
      let max = 0;
      for (const point of points) {
        const share = (bore * bore - point.blockedMm2) * point.sharePerMm2;
        if (share < min) min = share;
        if (share > max) max = share;
      }
      pairings.push({ needle, atomiser, min, max });
    }
  }
  return pairings;
}

/**
 * Between 25 and 70 % only needle, atomiser and clip count, and the clip merely scales the flow.
 * The function returned lists the combinations that are nowhere lean there and whose error is
 * above `errors.min` and at most `errors.max`.
 */
export function createNeedleCircuit(
  request: AdviceRequest,
  target: Target,
): (errors: Range) => NeedleFit[] {
  const { carb } = request.reference;
  const fitted = needleOf(carb);
  const pairings = pairingsOf(request, target);
  const clips = CLIPS.map((clipPos) => ({
    clipPos,
    flow: clipFlow({ clipPos, clipShim: carb.clipShim }),
  }));
  const probeShare = target.sharePerFlow('needle', BAND_PROBES_PCT.needle);

  return (errors) => {
    const fits: NeedleFit[] = [];
    const widestSpread = (1 + errors.max) / (1 - TOLERANCE);
    for (const { needle, atomiser, min, max } of pairings) {
      if (max / min > widestSpread) continue;
      for (const { clipPos, flow } of clips) {
        if (clipPos > needle.grooves || flow * min < 1 - TOLERANCE) continue;
        const error = Math.max(flow * max - 1, 1 - flow * min);
        if (error <= errors.min || error > errors.max) continue;
        const work =
          needleWork(fitted, needle) +
          (atomiser === carb.atomiser ? 0 : WORK.atomiser) +
          (clipPos === carb.clipPos ? 0 : WORK.clip);
        const share = probeShare * flow * ringFlow(needle, atomiser, BAND_PROBES_PCT.needle);
        fits.push({ needle, atomiser, clipPos, work, error, share });
      }
    }
    return fits;
  };
}
