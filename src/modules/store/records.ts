import { z } from 'zod';
import { keysOf } from '../../utils/keysOf';
import { idSchema, timestampSchema } from '../../utils/schema';
import type { Table } from '../logbook/logbook';
import { noteSchema } from '../logbook/note';
import { ownNeedleSchema } from '../logbook/ownNeedle';
import { setupSchema, weatherRecordSchema } from '../logbook/setup';
import { trackRecordSchema } from '../logbook/track';
import { partsListSchema } from '../preferences/partsList';
import { preferencesSchema } from '../preferences/preferences';
import { storedForecastSchema } from '../weather/forecastSlice';
import type { RootState } from './store';

/** Of stored records and of backups. docs/data.md says what raising it takes. */
export const FORMAT_VERSION = 1;

/** Stands for a deleted record, so that deletions travel in the same atomic batch as writes. */
export const TOMBSTONE = 'null';

/** Copies of unreadable records are kept under `kept/<id>/<their key>`. */
export const KEPT = 'kept';

export const envelopeSchema = z.object({ version: z.number().int().min(1), data: z.unknown() });

/** Each record of these is stored under `<table>/<id>`. */
export const TABLE_SCHEMAS = {
  setups: setupSchema,
  weather: weatherRecordSchema,
  tracks: trackRecordSchema,
  notes: noteSchema,
  needles: ownNeedleSchema,
};
export type TableName = keyof typeof TABLE_SCHEMAS;
export const TABLE_NAMES = keysOf(TABLE_SCHEMAS);

/** Each of these is one record, stored under its name. */
export const SINGLE_SCHEMAS = {
  referenceId: idSchema,
  preferences: preferencesSchema,
  partsList: partsListSchema,
  forecast: storedForecastSchema,
  lastBackupAt: timestampSchema,
};

function singlesOf(state: RootState): Record<keyof typeof SINGLE_SCHEMAS, unknown> {
  const { logbook, preferences, partsList, forecast, lastBackupAt } = state;
  return {
    referenceId: logbook.referenceId,
    preferences: preferences.updatedAt && preferences,
    partsList: partsList.updatedAt && partsList,
    forecast,
    lastBackupAt,
  };
}

function serialise(data: unknown): string {
  return data === null ? TOMBSTONE : JSON.stringify({ version: FORMAT_VERSION, data });
}

/** The text to store under each key whose record differs between two states. */
export function changedEntries(before: RootState, after: RootState): Map<string, string> {
  const changed = new Map<string, string>();

  for (const name of TABLE_NAMES) {
    const was: Table<unknown> = before.logbook[name];
    const is: Table<unknown> = after.logbook[name];
    if (was === is) continue;
    for (const id in is) if (is[id] !== was[id]) changed.set(`${name}/${id}`, serialise(is[id]));
    for (const id in was) if (!(id in is)) changed.set(`${name}/${id}`, TOMBSTONE);
  }

  const [was, is] = [singlesOf(before), singlesOf(after)];
  for (const key of keysOf(is)) if (is[key] !== was[key]) changed.set(key, serialise(is[key]));

  return changed;
}
