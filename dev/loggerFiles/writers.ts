import type { LoggerFile } from '../../src/modules/logger/readSession';
import type { LoggerFormat } from '../../src/modules/logger/session';
import { raceStudio2, raceStudio3 } from './aim';
import { alfanoArchive, alfanoDashware, alfanoExcel, alfanoSummary } from './alfano';
import type { MadeUpSession } from './madeUpSession';

type Writer = (session: MadeUpSession, options?: { rateHz?: number }) => LoggerFile;

export const WRITERS: Record<LoggerFormat, Writer> = {
  alfanoArchive,
  alfanoSummary,
  alfanoExcel,
  alfanoDashware,
  raceStudio3,
  raceStudio2,
};
