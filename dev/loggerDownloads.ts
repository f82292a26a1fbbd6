import { strToU8 } from 'fflate';
import type { LoggerFile } from '../src/modules/logger/readSession';
import { MINUTE_MS } from '../src/utils/time';
import { deviceWallClock } from '../src/utils/wallClock';
import { raceStudio2, raceStudio3 } from './loggerFiles/aim';
import { alfanoArchive, alfanoDashware, alfanoExcel, alfanoLapFile } from './loggerFiles/alfano';
import { madeUpSession, type MadeUpSession } from './loggerFiles/madeUpSession';

function sessionBefore(now: Date, minutes: number): MadeUpSession {
  const { day, time } = deviceWallClock(new Date(now.getTime() - minutes * MINUTE_MS));
  return madeUpSession({ seed: minutes, startedAt: `${day}T${time}` });
}

/** Made-up files to try the import with. The first two hold one session, which has just ended. */
export const LOGGER_DOWNLOADS: Record<string, (now: Date) => LoggerFile> = {
  'Alfano zip, just now': (now) => alfanoArchive(sessionBefore(now, 15)),
  'The same, Alfano Excel': (now) => alfanoExcel(sessionBefore(now, 15)),
  'Race Studio 3, earlier': (now) => raceStudio3(sessionBefore(now, 120)),
  'Race Studio 2, yesterday': (now) => raceStudio2(sessionBefore(now, 24 * 60)),
  'Dashware, with no date': (now) => ({
    ...alfanoDashware(sessionBefore(now, 240)),
    name: 'renamed.csv',
  }),
  'One Alfano lap (refused)': (now) => alfanoLapFile(sessionBefore(now, 15)),
  'An .xrk (refused)': () => ({ name: 'session.xrk', bytes: strToU8('<h\0\0') }),
};

export function download({ name, bytes }: LoggerFile): void {
  const href = URL.createObjectURL(new Blob([Uint8Array.from(bytes)]));
  Object.assign(document.createElement('a'), { href, download: name }).click();
}
