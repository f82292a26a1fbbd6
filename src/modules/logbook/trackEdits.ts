import type { ThunkServices } from '../../utils/thunk';
import { airAtTrack } from '../weather/airAtTrack';
import type { Air } from '../weather/airValue';
import type { Change } from './change';
import { type Logbook, type LogThunk, recordIn } from './logbook';
import { logChanged } from './logbookSlice';
import { created, type FieldsOf, revised } from './record';
import { runSchema } from './run';
import { setupSchema } from './setup';
import { isSameTrackName, type Track, type TrackDraft, trackSchema } from './track';

type Records = NonNullable<Change['put']>;

/** The setups and runs at a track, each with the fields that `edit` gives for its air. */
function revisedAt(
  trackId: string,
  edit: (air: Air | null) => { air?: Air; trackId?: string | null },
  { setups, runs }: Logbook,
  services: ThunkServices,
): Records {
  return {
    setups: Object.values(setups)
      .filter((setup) => setup.trackId === trackId)
      .map((setup) => revised(setupSchema, setup, edit(setup.air), services)),
    runs: Object.values(runs)
      .filter((run) => run.trackId === trackId)
      .map((run) => revised(runSchema, run, edit(run.air), services)),
  };
}

/**
 * A new altitude also moves the pressures that were worked out for the old one. Otherwise today's
 * air would follow the correction and the reference's would not, and the gap would be jetted for.
 */
export function recordsAfterSaving(
  track: Track,
  logbook: Logbook,
  services: ThunkServices,
): Records {
  const saved = recordIn(logbook.tracks, track.id);
  if (!saved || saved.altitudeM === track.altitudeM) return { tracks: [track] };

  const follow = (air: Air | null): { air?: Air } =>
    air?.reported ? { air: airAtTrack(air, track) ?? air } : {};
  return { tracks: [track], ...revisedAt(track.id, follow, logbook, services) };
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

/** Its setups and runs go to the heir, or to no track. They keep their air. */
export function deleteTrack(id: string, heirId: string | null): LogThunk {
  return (dispatch, getState, services) => {
    const handOver = (air: Air | null): { air?: Air; trackId: string | null } => ({
      trackId: heirId,
      ...(air?.trackId === id && { air: { ...air, trackId: heirId } }),
    });
    const put = revisedAt(id, handOver, getState().logbook, services);
    dispatch(logChanged({ put, remove: { tracks: [id] } }));
  };
}
