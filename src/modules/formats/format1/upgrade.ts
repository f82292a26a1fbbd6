import { compact, maxBy, omit } from 'es-toolkit';
import { fingerprint } from '../fingerprint';
import { type DamageReport, keyOf, parseRecords, type RawData } from '../rawData';
import { NEVER, REBUILT, stampedRevision } from '../revisions';
import { airOf } from './air';
import { engineIdOf, enginesOf } from './engines';
import { mendTables, oldestFirst } from './mend';
import { runOf } from './runs';
import { type Setup, type Singles, SINGLES, type Tables, TABLES } from './schemas';
import { coordinatesOf, createSharedTracks, type SharedTracks } from './tracks';

function setupOf(setup: Setup, tables: Tables, tracks: SharedTracks): { id: string } {
  const weather = tables.weather[setup.id];
  const track = tables.tracks[setup.id];
  const trackId = track ? tracks.join(track, setup.createdAt) : null;
  // One for each part, so that a backup's whole setup is later than one that lost its weather.
  const revisions = [
    stampedRevision(omit(setup, ['visible'])),
    ...compact([weather, track]).map(fingerprint),
  ];
  const upgraded = {
    ...setup,
    revisions: setup.updatedAt === NEVER ? [REBUILT] : revisions,
    clashOf: null,
    engineId: engineIdOf(setup),
    trackId,
    air: airOf(setup.airDensity, weather, trackId, coordinatesOf(track)),
    lapTimeS: track?.lapTimeS ?? null,
    maxSpeedKmh: track?.maxSpeedKmh ?? null,
  };
  return omit(upgraded, ['engineBrand', 'engineModel', 'airDensity']);
}

function singlesOf(
  { preferences, partsList, forecast, lastBackupAt }: Singles,
  reference: Setup | undefined,
  tracks: SharedTracks,
): Record<string, unknown> {
  return {
    currentEngineId: reference && engineIdOf(reference),
    preferences: preferences && {
      ...preferences,
      airUnit: null,
      pressureUnit: null,
      graphView: 'index',
      trackHours: { from: 8, to: 19 },
    },
    // A box that was never edited is left out, which makes it the default.
    partsList: partsList?.updatedAt && { ...omit(partsList, ['updatedAt']), isEdited: true },
    forecast: forecast && {
      ...omit(forecast, ['track']),
      coordinates: coordinatesOf(forecast.track),
      trackId: forecast.track && tracks.find(forecast.track, forecast.fetchedAt),
    },
    lastBackupAt,
  };
}

/** In format 1 a setup owned its engine, weather, track and notes. Format 2 has records for those. */
export function upgradeFormat1(data: RawData, report: DamageReport): RawData {
  const parsed = parseRecords(data, { tables: TABLES, singles: SINGLES }, report);
  const tables = mendTables(parsed.tables, report);
  const [setups, notes] = [oldestFirst(tables.setups), oldestFirst(tables.notes)];
  const reference =
    setups.find(({ id }) => id === parsed.singles.referenceId) ??
    maxBy(setups, ({ updatedAt }) => Date.parse(updatedAt));

  // Setups come first: they make the tracks that the forecast and the runs look for.
  const tracks = createSharedTracks();
  const upgradedSetups = setups.map((setup) => setupOf(setup, tables, tracks));
  const singles = singlesOf(parsed.singles, reference, tracks);
  const records = {
    setups: upgradedSetups,
    runs: notes.map((note) => runOf(note, tables, tracks, report)),
    tracks: tracks.records(),
    engines: enginesOf(setups, notes, reference),
    needles: Object.values(tables.needles).map((needle) => ({
      ...needle,
      revisions: [needle.id],
      createdAt: needle.updatedAt,
    })),
  };

  const upgraded: RawData = new Map(Object.entries(singles).filter(([, single]) => single));
  for (const [table, list] of Object.entries(records))
    for (const record of list) upgraded.set(keyOf(table, record.id), record);
  return upgraded;
}
