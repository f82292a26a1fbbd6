import { parseJson } from '../../utils/parseJson';
import type { PickedFile } from '../device/files';
import { FORMAT_VERSION, TABLE_NAMES, type TableName } from '../store/records';
import { type Air, airDensity } from '../weather/air';
import { type Backup, backupSchema, headerSchema } from './backupFile';

export const MAX_BACKUP_MB = 20;

export interface Refusal {
  cause: 'unreadable' | 'tooLarge' | 'truncated' | 'foreign' | 'newer' | 'damaged';
  /** The place of the damage, as `setups.3.carb.mainJet`. */
  path?: string;
}

function isDensityOf(air: Air, density: number): boolean {
  return Math.abs(airDensity(air) - density) < 0.0005;
}

/** The first record that is valid in itself but at odds with the others. */
function firstMisfit(backup: Backup): string | undefined {
  const setups = new Map(backup.setups.map((setup) => [setup.id, setup]));
  const repeats = TABLE_NAMES.map((table): [TableName, number] => {
    const seen = new Set<string>();
    return [table, backup[table].findIndex(({ id }, index) => seen.add(id).size <= index)];
  });
  const misfits: [TableName, number][] = [
    ...repeats,
    [
      'weather',
      backup.weather.findIndex(
        (air) =>
          !isDensityOf(air, air.airDensity) || setups.get(air.id)?.airDensity !== air.airDensity,
      ),
    ],
    ['tracks', backup.tracks.findIndex(({ id }) => setups.get(id)?.trackId !== id)],
    [
      'notes',
      backup.notes.findIndex(
        ({ setupId, run }) =>
          !setups.has(setupId) || (run.conditions && !isDensityOf(run.conditions, run.airDensity)),
      ),
    ],
  ];
  return misfits.find(([, index]) => index >= 0)?.join('.');
}

export function parseBackup(fileText: string): Backup | Refusal {
  // Trimming also drops a byte-order mark.
  const text = fileText.trim();
  const json = parseJson(text);
  if (json === undefined) return { cause: /^(\{\s*("|$)|$)/.test(text) ? 'truncated' : 'foreign' };

  const header = headerSchema.safeParse(json);
  if (!header.success) return { cause: 'foreign' };
  if (header.data.version > FORMAT_VERSION) return { cause: 'newer' };

  const backup = backupSchema.safeParse(json);
  if (!backup.success) return { cause: 'damaged', path: backup.error.issues[0]?.path.join('.') };
  const path = firstMisfit(backup.data);
  return path === undefined ? backup.data : { cause: 'damaged', path };
}

/** Checks the whole file. Nothing of a refused one is used. */
export async function readBackup(file: PickedFile): Promise<Backup | Refusal> {
  if (file.sizeBytes > MAX_BACKUP_MB * 1_000_000) return { cause: 'tooLarge' };
  return parseBackup(await file.readText());
}
