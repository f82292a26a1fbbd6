import type { Thunk } from '../../utils/thunk';
import { deleteTrack } from '../logbook/trackEdits';
import type { PitState } from './venue';
import { airRead, forecastFetched, venueUsed } from './venueSlice';

/** Deletes a track. Its heir also becomes the place of the venue, air now and the forecast. */
export function removeTrack(id: string, heirId: string | null): Thunk<PitState> {
  return (dispatch, getState) => {
    dispatch(deleteTrack(id, heirId));
    if (heirId === null) return;
    const { venue, airNow, forecast } = getState();
    if (venue?.trackId === id) dispatch(venueUsed({ ...venue, trackId: heirId }));
    if (airNow?.trackId === id) dispatch(airRead({ ...airNow, trackId: heirId }));
    if (forecast?.trackId === id) dispatch(forecastFetched({ ...forecast, trackId: heirId }));
  };
}
