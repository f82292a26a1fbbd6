import { aGarage, anAir, aTrack } from '../../../test/support/builders';
import { chooseVenue, recordAirNow, selectAirNow, selectSurfaceNow, selectTrackNow } from './venue';

it('keeps air for 90 minutes', () => {
  const { dispatch, state, at } = aGarage();
  dispatch(recordAirNow(anAir({ readAt: at('10:00') })));
  expect(selectAirNow(state(), new Date(at('11:30'))).density).toBe(anAir().density);
  expect(selectAirNow(state(), new Date(at('11:31')))).toBeNull();
});

it('keeps track and surface while they were used in the last 20 hours', () => {
  const { dispatch, state, now, at, setup } = aGarage([{ track: aTrack() }]);
  const venueAt = (moment) =>
    at(moment) && [selectTrackNow(state(), now())?.name, selectSurfaceNow(state(), now())];
  dispatch(chooseVenue({ trackId: setup().trackId }));
  dispatch(chooseVenue({ surface: 'wet' }));
  dispatch(recordAirNow(anAir({ readAt: at('16:00') })));
  expect(venueAt('2026-06-07T12:00')).toEqual(['South Garda', 'wet']);
  expect(venueAt('2026-06-07T12:01')).toEqual([undefined, 'dry']);
  dispatch(chooseVenue());
  expect(venueAt('2026-06-07T12:02')).toEqual([undefined, 'dry']);
});

it('does not take one track’s air to another', () => {
  const { dispatch, state, now, at, setup } = aGarage([
    { track: aTrack() },
    { track: aTrack({ name: 'Sarno', coordinates: null }) },
  ]);
  dispatch(chooseVenue({ trackId: setup().trackId }));
  dispatch(recordAirNow(anAir({ readAt: at('10:00'), trackId: setup().trackId })));
  expect(selectAirNow(state(), now()).place.altitudeM).toBe(130);
  dispatch(chooseVenue({ trackId: setup(2).trackId }));
  expect(selectAirNow(state(), now())).toBeNull();
});
