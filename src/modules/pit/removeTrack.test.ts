import { anAir, aTrack } from '../../../test/support/builders';
import { aDevice } from '../../../test/support/devices';
import { saveTrack } from '../logbook/trackEdits';
import { removeTrack } from './removeTrack';
import { undoable } from './undoable';
import { chooseVenue, recordAirNow, selectAirNow, selectTrackNow } from './venue';
import { forecastFetched } from './venueSlice';

function atATrack() {
  const now = new Date('2026-07-01T08:00:00Z');
  const { dispatch, getState } = aDevice('a', undefined, now.toISOString());
  const [track, heir, other] = ['Lonato (2)', 'Lonato', 'Sarno'].map((name) =>
    dispatch(saveTrack(aTrack({ name }))),
  );
  dispatch(chooseVenue({ trackId: track.id }));
  dispatch(recordAirNow(anAir({ trackId: track.id, readAt: now.toISOString() })));
  dispatch(forecastFetched({ hours: [], trackId: track.id }));
  const places = () => [
    selectTrackNow(getState(), now).id,
    selectAirNow(getState(), now).trackId,
    getState().forecast.trackId,
  ];
  return { dispatch, getState, places, track, heir, other };
}

it('keeps the venue, its air and its forecast when the track is joined to another', () => {
  const { dispatch, places, track, heir, other } = atATrack();
  dispatch(removeTrack(other.id, heir.id));
  expect(places()).toEqual(Array(3).fill(track.id));
  dispatch(removeTrack(track.id, heir.id));
  expect(places()).toEqual(Array(3).fill(heir.id));
});

it('brings all three back with the track on Undo', () => {
  const { dispatch, places, track, heir } = atATrack();
  dispatch(dispatch(undoable(removeTrack(track.id, heir.id))));
  expect(places()).toEqual(Array(3).fill(track.id));
});

it('leaves a venue that was chosen before the Undo', () => {
  const { dispatch, getState, track, heir, other } = atATrack();
  const undo = dispatch(undoable(removeTrack(track.id, heir.id)));
  dispatch(chooseVenue({ trackId: other.id }));
  dispatch(undo);
  expect(getState().venue.trackId).toBe(other.id);
});
