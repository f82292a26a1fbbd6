const FROM_ALFANO = 'Share the whole session from the Alfano app as a zip.';
const FROM_EITHER = 'Share the zip from the Alfano app, or export a CSV from AiM Race Studio.';
const FROM_RACE_STUDIO = 'Open it in Race Studio and export it as CSV.';

const MESSAGES = {
  xrk: `This is AiM's binary .xrk file. ${FROM_RACE_STUDIO}`,
  xrz: `This is AiM's packed binary .xrz file. ${FROM_RACE_STUDIO}`,
  drk: `This is AiM's binary .drk file. ${FROM_RACE_STUDIO}`,
  uni: `This is Unipro's binary .uni file, and only Alfano and AiM are read. ${FROM_EITHER}`,
  binary: `This is a binary file, not a logger's export. ${FROM_EITHER}`,
  workbook: 'This is a workbook, such as Excel’s .xlsx. Save it as CSV, or use the CSV export.',
  alfanoLap: `This is a single lap file from an Alfano archive. ${FROM_ALFANO}`,
  foreignZip: `This zip holds no Alfano summary. ${FROM_ALFANO} Unpack any other export first.`,
  severalSessions: 'This zip holds several sessions. Unpack it, or export each session by itself.',
  oversizedSummary: `The summary in this zip unpacks too large to be an Alfano's. ${FROM_ALFANO}`,
  tooLarge: 'This file is too large: over 100 MB. Export one session, with fewer channels.',
  empty: 'This file is empty. Export the session again.',
  cutOff: 'This file is cut off before its end. Export or copy it again.',
  damaged: 'This file is damaged. Export the session again.',
  noLaps: 'This file holds no timed laps. Export a whole session with at least one full lap.',
  foreign: `This is not an export from an Alfano or AiM logger. ${FROM_EITHER}`,
  cancelled: 'The import was cancelled.',
};

export type LoggerFailure = keyof typeof MESSAGES;

export class LoggerError extends Error {
  readonly failure: LoggerFailure;

  constructor(failure: LoggerFailure) {
    super(MESSAGES[failure], { cause: failure });
    this.failure = failure;
  }
}
