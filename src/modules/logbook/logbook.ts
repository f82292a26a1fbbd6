import { mapValues } from 'es-toolkit';
import type { z } from 'zod';
import { keysOf } from '../../utils/keysOf';
import type { Thunk } from '../../utils/thunk';
import { engineSchema, renewalSchema } from './engine';
import { fitmentSchema } from './fitment';
import { ownNeedleSchema } from './ownNeedle';
import { runSchema } from './run';
import { setupSchema } from './setup';
import { trackSchema } from './track';

/** The one list of tables. State, storage and backups all follow it. */
export const TABLE_SCHEMAS = {
  engines: engineSchema,
  tracks: trackSchema,
  needles: ownNeedleSchema,
  setups: setupSchema,
  runs: runSchema,
  renewals: renewalSchema,
  fitments: fitmentSchema,
};
export type TableName = keyof typeof TABLE_SCHEMAS;
export const TABLE_NAMES = keysOf(TABLE_SCHEMAS);

export type RecordOf<Name extends TableName> = z.infer<(typeof TABLE_SCHEMAS)[Name]>;

/** Records by their id. */
export type Table<T> = Record<string, T>;

export type Tables = { [Name in TableName]: Table<RecordOf<Name>> };

export interface Logbook extends Tables {
  /** Its reference is the log's, so two references cannot exist. `null` only with no setup. */
  currentEngineId: string | null;
}

export const EMPTY_LOGBOOK: Logbook = {
  ...mapValues(TABLE_SCHEMAS, () => ({})),
  currentEngineId: null,
};

export interface LogState {
  logbook: Logbook;
}

export type LogThunk<Result = void> = Thunk<LogState, Result>;

/** An id may come from a browser's address bar, so only the table's own keys count. */
export function recordIn<T>(table: Table<T>, id: string | null | undefined): T | undefined {
  return id != null && Object.hasOwn(table, id) ? table[id] : undefined;
}

/** Whether a restore kept this record beside another version of it that is still in the log. */
export function isOtherVersion<T extends { clashOf: string | null }>(
  table: Table<T>,
  { clashOf }: T,
): boolean {
  return recordIn(table, clashOf) !== undefined;
}

export function referenceIdOf({ engines, currentEngineId }: Logbook): string | null {
  return recordIn(engines, currentEngineId)?.referenceId ?? null;
}
