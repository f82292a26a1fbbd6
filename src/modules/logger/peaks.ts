import { isNotNil, median } from 'es-toolkit';
import { isWithin, type Range } from '../../utils/numbers';

/** A channel's peak on each lap, or `null` where it is unknown. */
export type LapPeaks = (number | null)[];

const SPIKE_RATIO = 1.05;

export function highest(peaks: LapPeaks): number | null {
  const known = peaks.filter(isNotNil);
  return known.length > 0 ? Math.max(...known) : null;
}

export function typical(peaks: LapPeaks): number {
  return median(peaks.filter(isNotNil));
}

export function onlyWithin(peaks: LapPeaks, range: Range): LapPeaks {
  return peaks.map((peak) => (peak !== null && isWithin(peak, range) ? peak : null));
}

/** An rpm pickup gives spikes that even the logger's own summary takes for the lap's peak. */
export function withoutSpikes(peaks: LapPeaks): LapPeaks {
  return onlyWithin(peaks, { min: 0, max: typical(peaks) * SPIKE_RATIO });
}
