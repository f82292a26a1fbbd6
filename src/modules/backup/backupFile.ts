import { withoutCaseOrAccents } from '../../utils/text';
import { dayOf } from '../../utils/time';
import type { TextFile } from '../device/files';
import { FORMAT_VERSION } from '../formats/readContents';
import { applyChange } from '../logbook/change';
import { EMPTY_LOGBOOK, type LogState, TABLE_NAMES } from '../logbook/logbook';
import { selectEngine, selectTrack } from '../logbook/selectors';
import type { Setup } from '../logbook/setup';
import type { UserData } from '../store/store';

export function fileName(subject: string, now: Date, extension: string): string {
  return `spillo-${subject}-${dayOf(now)}.${extension}`;
}

function fileOf(subject: string, data: LogState & Partial<UserData>, now: Date): TextFile {
  const { logbook, preferences = null, partsList = null } = data;
  const contents = {
    format: 'spillo',
    version: FORMAT_VERSION,
    exportedAt: now.toISOString(),
    currentEngineId: logbook.currentEngineId,
    preferences,
    partsList,
    ...Object.fromEntries(TABLE_NAMES.map((name) => [name, Object.values(logbook[name])])),
  };
  return {
    name: fileName(subject, now, 'json'),
    mimeType: 'application/json',
    text: JSON.stringify(contents),
  };
}

export function backupFile(data: UserData, now: Date): TextFile {
  return fileOf('backup', data, now);
}

/**
 * A log of one setup with its engine and track, and no preferences. Runs are private and stay
 * behind. A needle of the user's own travels inside the setup.
 */
export function setupFile(state: LogState, setup: Setup, now: Date): TextFile {
  const engine = selectEngine(state, setup.engineId);
  const track = selectTrack(state, setup.trackId);
  const put = {
    setups: [setup],
    engines: engine && [{ ...engine, referenceId: setup.id }],
    tracks: track && [track],
  };
  const words = withoutCaseOrAccents(setup.name).match(/[a-z0-9]+/g) ?? ['setup'];
  return fileOf(words.join('-'), { logbook: applyChange(EMPTY_LOGBOOK, { put }) }, now);
}
