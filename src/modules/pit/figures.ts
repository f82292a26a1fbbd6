import type { Run } from '../logbook/run';

/** What is measured on a run, whether typed or taken from a logger. */
export const FIGURES = [
  'bestLapS',
  'lapCount',
  'peakExhaustC',
  'peakWaterC',
  'peakRpm',
  'topSpeedKmh',
  'minutes',
] as const;
export type Figure = (typeof FIGURES)[number];

export type Figures = Pick<Run, Figure>;

export const SHOWN_DECIMALS: Record<Figure, number> = {
  bestLapS: 3,
  lapCount: 0,
  peakExhaustC: 0,
  peakWaterC: 0,
  peakRpm: 0,
  topSpeedKmh: 1,
  minutes: 1,
};
