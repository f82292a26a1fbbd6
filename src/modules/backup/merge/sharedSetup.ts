import { fingerprint } from '../../formats/fingerprint';
import { applyChange } from '../../logbook/change';
import { type Engine, modelKey } from '../../logbook/engine';
import { EMPTY_LOGBOOK, type Logbook, recordIn } from '../../logbook/logbook';
import type { Setup } from '../../logbook/setup';
import type { Track } from '../../logbook/track';
import { knownTrack } from '../../logbook/trackEdits';
import { valuesIn } from './versions';

function knownEngine(engine: Engine, { engines }: Logbook): Engine | undefined {
  return (
    engines[engine.id] ??
    Object.values(engines).find(
      (mine) => mine.name === engine.name && modelKey(mine) === modelKey(engine),
    )
  );
}

function freeId(seed: string, { setups }: Logbook): string {
  let id = `shared-${fingerprint(seed)}`;
  while (id in setups) id = `shared-${fingerprint(id)}`;
  return id;
}

/**
 * What a shared file adds to the log: each setup as a new one, unless an identical one is there,
 * and its engine and track if they are unknown. It never changes a record that is here.
 */
export function asNewSetups(file: Logbook, here: Logbook, sharedAt: string): Logbook {
  const valuesHere = new Set(
    Object.values(here.setups).map((mine) => valuesIn(mine) + mine.trackId),
  );
  const put = { setups: [] as Setup[], engines: [] as Engine[], tracks: [] as Track[] };

  for (const shared of Object.values(file.setups)) {
    const engine = file.engines[shared.engineId];
    const track = recordIn(file.tracks, shared.trackId);
    const myEngine = engine && knownEngine(engine, here);
    const myTrack = track && (here.tracks[track.id] ?? knownTrack(track, here));
    const trackId = myTrack?.id ?? shared.trackId;
    const air = shared.air.trackId === shared.trackId ? { ...shared.air, trackId } : shared.air;
    const setup = { ...shared, engineId: myEngine?.id ?? shared.engineId, trackId, air };
    const values = valuesIn(setup) + trackId;
    if (valuesHere.has(values)) continue;

    const id = freeId(values, here);
    put.setups.push({
      ...setup,
      id,
      revisions: [id],
      createdAt: sharedAt,
      clashOf: null,
      visible: true,
    });
    if (engine && !myEngine) put.engines.push(engine);
    if (track && !myTrack) put.tracks.push(track);
  }
  return applyChange(EMPTY_LOGBOOK, { put });
}
