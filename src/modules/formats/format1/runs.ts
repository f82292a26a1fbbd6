import { type DamageReport, keyOf } from '../rawData';
import { NEVER, stampedRevision } from '../revisions';
import { airOf, holdsWeather, isAirAssumed, isDensityOf } from './air';
import { engineIdOf } from './engines';
import { nameKey } from './names';
import type { Note, Tables } from './schemas';
import { coordinatesOf, type SharedTracks } from './tracks';

/** Format 1 stored the word on the button, in the language of the day. */
const SESSION_WORDS = Object.entries({
  practice: ['practice', 'libere', 'libres', 'essais'],
  qualifying: ['qualifying', 'qualifiche', 'cronos', 'chronos'],
  heat: ['heat', 'manche', 'manga'],
  final: ['final', 'finale'],
});

function sessionOf(text: string): object {
  const word = nameKey(text);
  const [kind = null] = SESSION_WORDS.find(([, words]) => words.includes(word)) ?? [];
  return { kind, number: null, label: kind ? '' : text };
}

export function runOf(
  note: Note,
  tables: Tables,
  tracks: SharedTracks,
  report: DamageReport,
): { id: string; [field: string]: unknown } {
  const { run, session, ...unchanged } = note;
  const { setupId, createdAt } = note;
  const setup = tables.setups[setupId];
  const weather = tables.weather[setupId];
  const setupTrack = tables.tracks[setupId];

  const name = run.trackName?.trim() ?? '';
  const track = setupTrack && nameKey(setupTrack.name) === nameKey(name) ? setupTrack : null;
  const trackId = name ? tracks.find(track ?? { name }, createdAt) : null;

  const isDamaged = run.conditions !== null && !isDensityOf(run.conditions, run.airDensity);
  if (isDamaged) report.partlyUsed(keyOf('notes', note.id));
  const conditions = weather && holdsWeather(note, weather) ? weather : run.conditions;

  return {
    revisions: [stampedRevision(note)],
    clashOf: null,
    engineId: engineIdOf(run),
    trackId,
    ranAt: createdAt,
    carb: run.carb,
    fuel: run.fuel,
    air: airOf(run.airDensity, isDamaged ? null : conditions, trackId, coordinatesOf(track)),
    isAirAssumed: isDamaged || !setup || setup.updatedAt === NEVER || isAirAssumed(note, setup),
    session: sessionOf(session),
    detonation: null,
    lapCount: null,
    minutes: null,
    topSpeedKmh: null,
    logged: null,
    isLeftOut: false,
    ...unchanged,
  };
}
