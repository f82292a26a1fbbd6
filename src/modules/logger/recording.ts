import type { Channel } from './channels';
import { readNumber } from './csv/readNumber';
import { LoggerError } from './loggerError';
import type { LoggerFormat, SessionStart } from './session';

export interface RecordedLap {
  timeS: number;
  /** The highest reading of each channel, in the file's units. 0 where there was none. */
  peaks: number[];
}

/** What a reader finds in a file, before any figure is judged. */
export interface Recording {
  format: LoggerFormat;
  start: SessionStart;
  trackName?: string;
  /** Where the file holds more than its laps. */
  durationS?: number;
  channels: Channel[];
  laps: RecordedLap[];
}

/** More than a 24-hour race. */
const MAX_LAPS = 2000;

export function addLap(laps: RecordedLap[], timeS: number, channels: Channel[]): RecordedLap {
  if (!Number.isFinite(timeS) || laps.length >= MAX_LAPS) throw new LoggerError('damaged');
  const lap = { timeS, peaks: channels.map(() => 0) };
  laps.push(lap);
  return lap;
}

export function raisePeaks({ peaks }: RecordedLap, channels: Channel[], cells: string[]): void {
  for (let index = 0; index < channels.length; index++) {
    const { column, groupMarks } = channels[index] as Channel;
    const reading = readNumber(cells[column], groupMarks);
    if (reading > (peaks[index] ?? 0)) peaks[index] = reading;
  }
}
