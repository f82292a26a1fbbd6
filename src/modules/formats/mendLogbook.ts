import { sortBy, uniq } from 'es-toolkit';
import { applyChange, type Change } from '../logbook/change';
import { type Logbook, recordIn, type Table } from '../logbook/logbook';
import type { Versioned } from '../logbook/record';
import type { Run } from '../logbook/run';
import { settle } from '../logbook/settle';
import type { Setup } from '../logbook/setup';
import { atAltitudeOf } from '../logbook/trackAltitude';
import { NEVER, REBUILT } from './revisions';

const UNKNOWN = '?';

function standInsFor(
  ids: readonly (string | null)[],
  table: Table<unknown>,
): (Versioned & { name: string })[] {
  return uniq(ids)
    .filter((id): id is string => id !== null && !(id in table))
    .map((id, index) => ({
      id,
      revisions: [REBUILT],
      createdAt: NEVER,
      updatedAt: NEVER,
      name: index === 0 ? UNKNOWN : `${UNKNOWN} (${index + 1})`,
    }));
}

/** Format 1 could keep a station's pressure at the station's height, whatever the track's. */
function atTrackAltitudes({ setups, runs, tracks }: Logbook): Change['put'] {
  const stale = new Set(
    Object.values(setups)
      .filter((setup) => {
        const track = recordIn(tracks, setup.trackId);
        const isElsewhere = track && setup.air.place.altitudeM !== track.altitudeM;
        return isElsewhere && atAltitudeOf(track, null, setup).air !== setup.air;
      })
      .map(({ trackId }) => trackId),
  );
  const moved = <T extends Setup | Run>(table: Table<T>): T[] =>
    Object.values(table).flatMap((record) => {
      const track = stale.has(record.trackId) && recordIn(tracks, record.trackId);
      return track ? atAltitudeOf(track, null, record) : [];
    });
  return { setups: moved(setups), runs: moved(runs) };
}

/**
 * Gives each lost engine and track a blank stand-in, so that its setups and runs stay in reach, and
 * takes fetched air to its track.
 */
export function mendLogbook(logbook: Logbook, before: Logbook = logbook): Logbook {
  const atTracks = [...Object.values(logbook.setups), ...Object.values(logbook.runs)];
  const engineIds = [...atTracks, ...Object.values(logbook.renewals)].map((each) => each.engineId);
  const trackIds = atTracks.map((each) => each.trackId);

  const engines = standInsFor(engineIds, logbook.engines).map((engine) => ({
    ...engine,
    brand: UNKNOWN,
    model: UNKNOWN,
    fuel: null,
    limitHours: { piston: null, bottomEnd: null },
    // An engine's first setup is the likeliest to have been its reference.
    referenceId:
      sortBy(Object.values(logbook.setups), ['createdAt']).find(
        ({ engineId }) => engineId === engine.id,
      )?.id ?? null,
  }));
  const tracks = standInsFor(trackIds, logbook.tracks).map((track) => ({
    ...track,
    lengthM: null,
    coordinates: null,
    altitudeM: null,
  }));
  return settle(
    applyChange(logbook, { put: { engines, tracks, ...atTrackAltitudes(logbook) } }),
    before,
  );
}
