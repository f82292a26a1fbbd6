import type { z } from 'zod';
import { parseJson } from '../../utils/parseJson';
import type { Logbook, Table } from '../logbook/logbook';
import { mendLogbook } from '../logbook/mendLogbook';
import {
  envelopeSchema,
  FORMAT_VERSION,
  KEPT,
  SINGLE_SCHEMAS,
  TABLE_SCHEMAS,
  type TableName,
} from './records';
import type { RootState } from './store';

export class NewerVersionError extends Error {}

export interface Damage {
  /** The text of each record that will not parse, by its key. */
  unreadable: Map<string, string>;
  /** Those of them of which no copy is kept yet. */
  uncopied: Set<string>;
  /** These as they are on the device, before a lost setup or reference was replaced. */
  unmended: Pick<Logbook, 'setups' | 'referenceId'>;
}

export interface Decoded {
  state: Partial<RootState>;
  damage: Damage;
}

function damageOf(
  entries: Map<string, string>,
  unreadable: Map<string, string>,
): Omit<Damage, 'unmended'> {
  const copies = [...entries].filter(([key]) => key.startsWith(`${KEPT}/`));
  const hasCopy = (key: string): boolean =>
    copies.some(([copyKey, text]) => copyKey.endsWith(`/${key}`) && text === unreadable.get(key));
  return {
    unreadable,
    uncopied: new Set([...unreadable.keys()].filter((key) => !hasCopy(key))),
  };
}

/** Turns stored text into state. Throws a `NewerVersionError` for what a later Spillo wrote. */
export function decodeEntries(entries: Map<string, string>): Decoded {
  const unreadable = new Map<string, string>();

  function read<T>(
    key: string,
    schema: z.ZodType<T>,
    belongs?: (record: T) => boolean,
  ): T | undefined {
    const text = entries.get(key);
    if (text === undefined) return undefined;
    const envelope = envelopeSchema.safeParse(parseJson(text)).data;
    if (envelope && envelope.version > FORMAT_VERSION) throw new NewerVersionError();
    const record = schema.safeParse(envelope?.data).data;
    if (record !== undefined && (belongs?.(record) ?? true)) return record;
    unreadable.set(key, text);
    return undefined;
  }

  function readTable<T extends { id: string }>(name: TableName, schema: z.ZodType<T>): Table<T> {
    const table: Table<T> = {};
    const prefix = `${name}/`;
    for (const key of entries.keys()) {
      if (!key.startsWith(prefix)) continue;
      const record = read(key, schema, ({ id }) => key === prefix + id);
      if (record) table[record.id] = record;
    }
    return table;
  }

  const stored = {
    setups: readTable('setups', TABLE_SCHEMAS.setups),
    weather: readTable('weather', TABLE_SCHEMAS.weather),
    tracks: readTable('tracks', TABLE_SCHEMAS.tracks),
    notes: readTable('notes', TABLE_SCHEMAS.notes),
    needles: readTable('needles', TABLE_SCHEMAS.needles),
    referenceId: read('referenceId', SINGLE_SCHEMAS.referenceId) ?? null,
  };
  const state = {
    logbook: mendLogbook(stored),
    preferences: read('preferences', SINGLE_SCHEMAS.preferences),
    partsList: read('partsList', SINGLE_SCHEMAS.partsList),
    forecast: read('forecast', SINGLE_SCHEMAS.forecast),
    lastBackupAt: read('lastBackupAt', SINGLE_SCHEMAS.lastBackupAt),
  };
  const damage = {
    ...damageOf(entries, unreadable),
    unmended: { setups: stored.setups, referenceId: stored.referenceId },
  };
  return {
    state: { ...state, storage: { saveFailure: null, unreadableCount: damage.uncopied.size } },
    damage,
  };
}
