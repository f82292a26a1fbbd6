import type { Range } from '../../utils/numbers';

export const LOGGER_FORMATS = [
  'alfanoArchive',
  'alfanoSummary',
  'alfanoExcel',
  'alfanoDashware',
  'raceStudio3',
  'raceStudio2',
] as const;
export type LoggerFormat = (typeof LOGGER_FORMATS)[number];

/** What a kart can do. A lap outside its range is dropped, and any other figure is unknown. */
export const POSSIBLE = {
  lapS: { min: 10, max: 600 },
  durationS: { min: 10, max: 86_400 },
  rpm: { min: 1000, max: 25_000 },
  speed: { min: 10, max: 300 },
  exhaust: { min: 100, max: 1000 },
  water: { min: 0, max: 130 },
} satisfies Record<string, Range>;

export const TEMPERATURE_ROLES = ['exhaust', 'water'] as const;
export type TemperatureRole = (typeof TEMPERATURE_ROLES)[number];

/** The name of the channel taken for each role. */
export type TemperatureChoice = Record<TemperatureRole, string | null>;

export interface Peaks {
  peakRpm: number | null;
  topSpeedKmh: number | null;
  peakExhaustC: number | null;
  peakWaterC: number | null;
}

export interface LoggerLap extends Peaks {
  timeS: number;
}

export interface TemperatureChannel {
  /** Unique within the session. */
  name: string;
  peakC: number;
  /** One for each of the session's laps. */
  lapPeaksC: (number | null)[];
  /** The roles that its readings could fill. */
  possibleRoles: TemperatureRole[];
  /** Neither its name nor its readings settle what it measures, so the user should say. */
  needsAsking: boolean;
}

/** What is known of a start that cannot be read for sure. A list of one is certain. */
export interface UnsureStart {
  /** The date and time as the file gives them. Empty if it gives none. */
  text: string;
  /** As `2026-06-05`, the likelier first. */
  days: string[];
  /** As `14:05`, the likelier first. */
  times: string[];
}

export interface SessionStart {
  /** As `2026-06-05T14:05`, on the device's clock: loggers write no time zone. */
  startedAt: string | null;
  /** Set exactly when `startedAt` is not. */
  unsureStart: UnsureStart | null;
}

export interface LoggerSession extends SessionStart, Peaks {
  format: LoggerFormat;
  trackName: string | null;
  /** From start to end, with the untimed laps where the file has them. */
  durationS: number;
  /** The timed laps, of which there is at least one. */
  laps: LoggerLap[];
  channels: TemperatureChoice & { rpm: string | null; speed: string | null };
  /** Every temperature channel that has a reading. */
  temperatures: TemperatureChannel[];
}
