import { LoggerError } from '../loggerError';
import type { Pace } from '../pace';
import { listMembers, unpack, type ZipMember } from '../zip';

/** About 700 laps. A usual summary has under 2 kB. */
const MAX_SUMMARY_BYTES = 65_536;

const SUMMARY = /(^|[/\\])SN[^/\\]*\.csv$/i;
const LAP = /(^|[/\\])LAP_\d/i;
const WORKBOOK = /^(xl\/|content\.xml$)/;

/** The summary is all that a run needs, so the archive's other members stay packed. */
export async function unpackSummary(zip: Uint8Array, pace: Pace): Promise<Uint8Array> {
  const members = await listMembers(zip, pace);
  const matching = (pattern: RegExp): ZipMember[] =>
    members.filter(({ path }) => pattern.test(path) && !path.includes('__MACOSX/'));

  const [summary, another] = matching(SUMMARY);
  if (another) throw new LoggerError('severalSessions');
  if (!summary) {
    if (matching(WORKBOOK).length > 0) throw new LoggerError('workbook');
    throw new LoggerError(matching(LAP).length > 0 ? 'alfanoLap' : 'foreignZip');
  }

  const bytes = await unpack(summary, MAX_SUMMARY_BYTES, pace);
  if (!bytes) throw new LoggerError('oversizedSummary');
  return bytes;
}
