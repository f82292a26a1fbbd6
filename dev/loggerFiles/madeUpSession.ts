import { range } from 'es-toolkit';
import type { LoggerLap } from '../../src/modules/logger/session';
import { roundTo } from '../../src/utils/numbers';
import { seededRandom } from '../seededRandom';

/** What a made-up file is written from, and so what reading it should give. */
export interface MadeUpSession {
  /** As `2026-06-20T14:05`. */
  startedAt: string;
  trackName: string;
  laps: LoggerLap[];
}

export interface Sample {
  /** Since the start of the lap. */
  clockS: number;
  rpm: number;
  speedKmh: number;
  exhaustC: number;
  waterC: number;
  /** From −1 to 1, for the channels that a run has no use for. */
  sway: number;
}

export const DRIVER = 'Ada Bianchi';

const STRAIGHTS = 5;

export function madeUpSession({
  seed = 1,
  lapCount = 10,
  startedAt = '2026-06-20T14:05',
  trackName = 'Lonato',
} = {}): MadeUpSession {
  const { between } = seededRandom(seed);
  const laps = range(lapCount).map((index) => {
    const coldness = 0.5 ** index;
    return {
      timeS: roundTo(between(47.2, 47.9) + 2 * coldness, 2),
      peakRpm: Math.round(between(14_050, 14_300) - 300 * coldness),
      topSpeedKmh: roundTo(between(131, 134) - 4 * coldness, 1),
      peakExhaustC: roundTo(between(622, 634) - 40 * coldness, 1),
      peakWaterC: roundTo(between(53, 54.5) - 9 * coldness, 1),
    };
  });
  return { startedAt, trackName, laps };
}

/** Every channel reaches its peak at half distance. A missing sensor reads 0. */
export function samplesOf(lap: LoggerLap, rateHz: number): Sample[] {
  const count = Math.ceil(roundTo(lap.timeS * rateHz, 3));
  return range(count).map((index) => {
    const sway = Math.cos((2 * Math.PI * STRAIGHTS * (index - Math.floor(count / 2))) / count);
    const below = (peak: number | null, swing: number): number =>
      (peak ?? 0) * (1 - (swing * (1 - sway)) / 2);
    return {
      clockS: index / rateHz,
      rpm: below(lap.peakRpm, 0.4),
      speedKmh: below(lap.topSpeedKmh, 0.6),
      exhaustC: below(lap.peakExhaustC, 0.35),
      waterC: below(lap.peakWaterC, 0.03),
      sway,
    };
  });
}
