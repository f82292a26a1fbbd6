import type { Locale } from '../i18n/locale';
import { MAX_FILE_BYTES } from '../logger/readSession';
import type { LoggerFormat, LoggerLap, LoggerSession } from '../logger/session';
import type { FileFailure } from '../pit/import/readPickedFile';

export const FORMAT_NAMES: Record<LoggerFormat, string> = {
  alfanoArchive: 'Alfano',
  alfanoSummary: 'Alfano',
  alfanoExcel: 'Alfano Excel',
  alfanoDashware: 'Alfano Dashware',
  raceStudio3: 'AiM Race Studio 3',
  raceStudio2: 'AiM Race Studio 2',
};

const REMEDIES = {
  xrk: 'raceStudio',
  xrz: 'raceStudio',
  drk: 'raceStudio',
  uni: 'type',
  binary: 'either',
  workbook: 'csv',
  alfanoLap: 'alfano',
  foreignZip: 'unpack',
  severalSessions: 'unpack',
  oversizedSummary: 'alfano',
  tooLarge: 'smaller',
  empty: 'again',
  cutOff: 'again',
  damaged: 'again',
  noLaps: 'whole',
  foreign: 'either',
  unreadable: 'copy',
} as const satisfies Record<FileFailure, string>;

/** Why a file was not read, and what to do instead. */
export function describeFailure(failure: FileFailure, { t }: Locale): string {
  const cause = t(`logger.failures.${failure}`, { megabytes: MAX_FILE_BYTES / 1e6 });
  return `${cause} ${t(`logger.remedies.${REMEDIES[failure]}`)}`;
}

/** As "Channels: Exhaust (T2), Water (T1)", with the logger's own names. */
export function describeChannels({ channels }: LoggerSession, { t }: Locale): string {
  const named = (['exhaust', 'water', 'rpm', 'speed'] as const)
    .filter((role) => channels[role] !== null)
    .map((role) => `${t(`logger.channels.${role}`)}\u00a0(${channels[role]})`);
  return t('logger.channels.list', { channels: named.join(', ') || t('logger.channels.none') });
}

/** With the same number of decimals in each, so that they line up in a column. */
export function describeLapTimes(laps: readonly LoggerLap[], { format }: Locale): string[] {
  const times = laps.map(({ timeS }) => format.lapTime(timeS));
  const decimalsOf = (time: string): number => time.length - time.indexOf(format.decimalMark) - 1;
  const most = Math.max(...times.map(decimalsOf));
  return times.map((time) => time + '0'.repeat(most - decimalsOf(time)));
}
