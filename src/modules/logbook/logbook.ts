import { maxBy } from 'es-toolkit';
import type { Note } from './note';
import type { OwnNeedle } from './ownNeedle';
import type { Setup, WeatherRecord } from './setup';
import type { TrackRecord } from './track';

/** Records by their id. */
export type Table<T> = Record<string, T>;

export interface Logbook {
  setups: Table<Setup>;
  weather: Table<WeatherRecord>;
  tracks: Table<TrackRecord>;
  notes: Table<Note>;
  needles: Table<OwnNeedle>;
  /** One id, so that two references cannot exist. `null` only while there is no setup. */
  referenceId: string | null;
}

export const EMPTY_LOGBOOK: Logbook = {
  setups: {},
  weather: {},
  tracks: {},
  notes: {},
  needles: {},
  referenceId: null,
};

/** A setup with the records that it owns. */
export interface SetupRecords {
  setup: Setup;
  weather: WeatherRecord | null;
  track: TrackRecord | null;
}

export function recordsOf({ weather, tracks }: Logbook, setup: Setup): SetupRecords {
  return {
    setup,
    weather: weather[setup.weatherId] ?? null,
    track: setup.trackId === null ? null : (tracks[setup.trackId] ?? null),
  };
}

/** The setup that takes over when the reference is gone: the most recently updated. */
export function successorAmong(setups: readonly Setup[]): Setup | undefined {
  return maxBy(setups, (setup) => Date.parse(setup.updatedAt));
}

/** `referenceId` if that setup exists, else its successor's. */
export function validReferenceId({
  setups,
  referenceId,
}: Pick<Logbook, 'setups' | 'referenceId'>): string | null {
  if (referenceId !== null && referenceId in setups) return referenceId;
  return successorAmong(Object.values(setups))?.id ?? null;
}
