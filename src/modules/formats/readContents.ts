import type { Logbook } from '../logbook/logbook';
import { upgradeFormat1 } from './format1/upgrade';
import { type Contents, soundContents } from './integrity';
import { mendLogbook } from './mendLogbook';
import type { DamageReport, Migration, RawData } from './rawData';

/** The first turns format 1 into 2. Add to the end, and never change one that has been released. */
const MIGRATIONS: readonly Migration[] = [upgradeFormat1];

/** Of stored records and of backups. */
export const FORMAT_VERSION = MIGRATIONS.length + 1;

export function keepsHistory(version: number): boolean {
  return version > 1;
}

export interface RawRecord {
  key: string;
  version: number;
  data: unknown;
}

export interface Reading {
  contents: Contents;
  /** The log before what was lost from it was replaced. */
  unmended: Logbook;
}

/** The one way in for stored records and backups: upgrade, check, mend. */
export function readContents(records: readonly RawRecord[], report: DamageReport): Reading {
  function withThoseOf(format: number, upgraded: RawData): RawData {
    for (const { key, version, data } of records) if (version === format) upgraded.set(key, data);
    return upgraded;
  }

  const current = MIGRATIONS.reduce(
    (data, migrate, index) => withThoseOf(index + 2, migrate(data, report)),
    withThoseOf(1, new Map()),
  );
  const sound = soundContents(current, report);
  return { contents: { ...sound, logbook: mendLogbook(sound.logbook) }, unmended: sound.logbook };
}
