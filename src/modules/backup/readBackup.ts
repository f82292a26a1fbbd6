import { z } from 'zod';
import { parseJson } from '../../utils/parseJson';
import { idSchema, timestampSchema } from '../../utils/schema';
import type { PickedFile } from '../device/files';
import type { Contents } from '../formats/integrity';
import { keyOf } from '../formats/rawData';
import { FORMAT_VERSION, keepsHistory, readContents } from '../formats/readContents';
import { DEFAULT_PARTS_LIST } from '../preferences/partsList';
import { hasTooManyValues, MAX_BACKUP_BYTES } from './backupSize';

export interface Backup extends Pick<Contents, 'logbook' | 'preferences' | 'partsList'> {
  exportedAt: string;
  isSharedSetup: boolean;
  /** Without, only its stamp says how old a record is. */
  hasHistory: boolean;
}

export interface Refusal {
  cause: 'unreadable' | 'tooLarge' | 'truncated' | 'foreign' | 'newer' | 'damaged';
  /** Of the damaged record, where it has one. */
  name?: string;
}

const signatureSchema = z.object({ format: z.literal('spillo'), version: z.number().int().min(1) });

/** Every list in a file is a table, and every other value a single record. */
const fileSchema = z.looseObject({
  exportedAt: timestampSchema,
  preferences: z.looseObject({}).nullable(),
});

const identifiedSchema = z.object({ id: idSchema });
const namedSchema = z.object({ name: z.string().min(1).max(60) });

class DamagedFileError extends Error {
  constructor(readonly record: unknown) {
    super();
  }
}

function contentsOf(file: Record<string, unknown>, version: number): Contents {
  const records = new Map<string, unknown>();
  for (const [name, value] of Object.entries(file)) {
    if (!Array.isArray(value)) {
      if (value !== null) records.set(name, value);
      continue;
    }
    for (const record of value) {
      const id = identifiedSchema.safeParse(record).data?.id;
      if (id === undefined || records.has(keyOf(name, id))) throw new DamagedFileError(record);
      records.set(keyOf(name, id), record);
    }
  }
  return readContents(
    Array.from(records, ([key, data]) => ({ key, version, data })),
    {
      unreadable(key) {
        throw new DamagedFileError(records.get(key));
      },
      // An earlier Spillo wrote such records itself, so they are no reason to refuse its file.
      partlyUsed() {},
    },
  ).contents;
}

export function parseBackup(fileText: string): Backup | Refusal {
  // Trimming also drops a byte-order mark.
  const text = fileText.trim();
  if (!/^(\{\s*("|$)|$)/.test(text)) return { cause: 'foreign' };
  if (hasTooManyValues(text)) return { cause: 'tooLarge' };
  const json = parseJson(text);
  if (json === undefined) return { cause: 'truncated' };

  const version = signatureSchema.safeParse(json).data?.version;
  if (version === undefined) return { cause: 'foreign' };
  if (version > FORMAT_VERSION) return { cause: 'newer' };
  const file = fileSchema.safeParse(json).data;
  if (!file) return { cause: 'damaged' };

  try {
    const { logbook, preferences, partsList } = contentsOf(file, version);
    return {
      logbook,
      preferences,
      partsList: partsList ?? (preferences && DEFAULT_PARTS_LIST),
      exportedAt: file.exportedAt,
      isSharedSetup:
        !preferences &&
        Object.keys(logbook.setups).length === 1 &&
        Object.keys(logbook.runs).length === 0,
      hasHistory: keepsHistory(version),
    };
  } catch (error) {
    if (!(error instanceof DamagedFileError)) throw error;
    return { cause: 'damaged', name: namedSchema.safeParse(error.record).data?.name };
  }
}

/** Stops at the first fault. Nothing of a refused file is used. */
export async function readBackup(file: PickedFile): Promise<Backup | Refusal> {
  if (file.sizeBytes > MAX_BACKUP_BYTES) return { cause: 'tooLarge' };
  return parseBackup(await file.readText());
}
