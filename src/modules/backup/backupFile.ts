import { z } from 'zod';
import { idSchema, timestampSchema } from '../../utils/schema';
import { deviceWallClock } from '../../utils/wallClock';
import type { TextFile } from '../device/files';
import type { SetupRecords } from '../logbook/logbook';
import { FORMAT_VERSION, SINGLE_SCHEMAS, TABLE_SCHEMAS } from '../store/records';
import type { UserData } from '../store/store';

export const headerSchema = z.object({
  format: z.literal('spillo'),
  version: z.number().int().min(1),
});

/** A shared setup is a backup of one setup, with `null` for reference, preferences and parts. */
export const backupSchema = headerSchema.extend({
  exportedAt: timestampSchema,
  referenceId: idSchema.nullable(),
  preferences: SINGLE_SCHEMAS.preferences.nullable(),
  partsList: SINGLE_SCHEMAS.partsList.nullable(),
  setups: z.array(TABLE_SCHEMAS.setups),
  weather: z.array(TABLE_SCHEMAS.weather),
  tracks: z.array(TABLE_SCHEMAS.tracks),
  notes: z.array(TABLE_SCHEMAS.notes),
  needles: z.array(TABLE_SCHEMAS.needles),
});
export type Backup = z.infer<typeof backupSchema>;

type Contents = Omit<Backup, 'format' | 'version' | 'exportedAt'>;

export function fileName(subject: string, now: Date, extension: string): string {
  return `spillo-${subject}-${deviceWallClock(now).day}.${extension}`;
}

function fileOf(subject: string, contents: Contents, now: Date): TextFile {
  const backup: Backup = {
    format: 'spillo',
    version: FORMAT_VERSION,
    exportedAt: now.toISOString(),
    ...contents,
  };
  return {
    name: fileName(subject, now, 'json'),
    mimeType: 'application/json',
    text: JSON.stringify(backup),
  };
}

export function backupFile({ logbook, preferences, partsList }: UserData, now: Date): TextFile {
  const contents = {
    referenceId: logbook.referenceId,
    preferences,
    partsList,
    setups: Object.values(logbook.setups),
    weather: Object.values(logbook.weather),
    tracks: Object.values(logbook.tracks),
    notes: Object.values(logbook.notes),
    needles: Object.values(logbook.needles),
  };
  return fileOf('backup', contents, now);
}

/** Notes are private and stay behind. A needle of the user's own travels inside the setup. */
export function setupFile({ setup, weather, track }: SetupRecords, now: Date): TextFile {
  const contents = {
    referenceId: null,
    preferences: null,
    partsList: null,
    setups: [{ ...setup, visible: true }],
    weather: weather ? [weather] : [],
    tracks: track ? [track] : [],
    notes: [],
    needles: [],
  };
  return fileOf('setup', contents, now);
}
