import type { z } from 'zod';
import type { ThunkServices } from '../../utils/thunk';
import type { Change } from './change';
import { type Logbook, type LogThunk, recordIn } from './logbook';
import { logChanged } from './logbookSlice';
import { created, type FieldsOf, revised } from './record';
import { type Run, runSchema } from './run';
import { type Setup, setupSchema } from './setup';
import { isSameTrackName, type Track, type TrackDraft, trackSchema } from './track';
import { atAltitudeOf } from './trackAltitude';

type Records = NonNullable<Change['put']>;

type Edit = <T extends Setup | Run>(record: T, schema: z.ZodType<T>) => T;

function editedAt(trackId: string, { setups, runs }: Logbook, edit: Edit): Records {
  return {
    setups: Object.values(setups)
      .filter((setup) => setup.trackId === trackId)
      .map((setup) => edit(setup, setupSchema)),
    runs: Object.values(runs)
      .filter((run) => run.trackId === trackId)
      .map((run) => edit(run, runSchema)),
  };
}

/** The track, and its setups and runs where its altitude has changed. */
export function recordsAfterSaving(
  track: Track,
  logbook: Logbook,
  services: ThunkServices,
): Records {
  const saved = recordIn(logbook.tracks, track.id);
  if (!saved || saved.altitudeM === track.altitudeM) return { tracks: [track] };

  const follow: Edit = (record, schema) => {
    const followed = atAltitudeOf(track, saved.altitudeM, record);
    // A moved pressure is no new version. Air that is now in doubt is, like its confirmation.
    return followed.air === record.air ? revised(schema, record, followed, services) : followed;
  };
  return { tracks: [track], ...editedAt(track.id, logbook, follow) };
}

/** The track that a form means. Under another name it is another track: only `saveTrack` renames. */
export function knownTrack(
  { id, name }: Pick<TrackDraft, 'id' | 'name'>,
  { tracks }: Logbook,
): Track | undefined {
  return [recordIn(tracks, id), ...Object.values(tracks)].find(
    (track) => track && isSameTrackName(track.name, name),
  );
}

/** A known track takes the draft's values as corrections, and keeps its own where those are blank. */
export function trackFor(draft: TrackDraft, logbook: Logbook, services: ThunkServices): Track {
  const known = knownTrack(draft, logbook);
  if (!known) return created(trackSchema, draft, services);
  const corrections = {
    lengthM: draft.lengthM ?? known.lengthM,
    coordinates: draft.coordinates ?? known.coordinates,
    altitudeM: draft.altitudeM ?? known.altitudeM,
  };
  return revised(trackSchema, known, corrections, services);
}

/** With an id, sets that track's fields. Without, adds the track or joins it to its namesake. */
export function saveTrack(fields: FieldsOf<Track>, id?: string): LogThunk<Track> {
  return (dispatch, getState, services) => {
    const { logbook } = getState();
    const existing = recordIn(logbook.tracks, id);
    const track = existing
      ? revised(trackSchema, existing, fields, services)
      : trackFor(fields, logbook, services);
    dispatch(logChanged({ put: recordsAfterSaving(track, logbook, services) }));
    return track;
  };
}

/** Its setups and runs go to the heir and its altitude, or to no track. */
export function deleteTrack(id: string, heirId: string | null): LogThunk {
  return (dispatch, getState, services) => {
    const { logbook } = getState();
    const heir = recordIn(logbook.tracks, heirId);
    const wasM = recordIn(logbook.tracks, id)?.altitudeM ?? null;
    const handOver: Edit = (record, schema) => {
      const air = record.air?.trackId === id ? { ...record.air, trackId: heirId } : record.air;
      const moved = { ...record, trackId: heirId, air };
      return revised(schema, record, heir ? atAltitudeOf(heir, wasM, moved) : moved, services);
    };
    dispatch(logChanged({ put: editedAt(id, logbook, handOver), remove: { tracks: [id] } }));
  };
}
