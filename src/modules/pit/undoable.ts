import type { Thunk } from '../../utils/thunk';
import { changeBetween } from '../logbook/change';
import { logChanged } from '../logbook/logbookSlice';
import type { PitState } from './venue';
import { airRead, forecastFetched, venueUsed } from './venueSlice';

/**
 * Runs an edit, and returns the one that takes it back. That includes a venue, air or forecast
 * which followed the edit, unless a newer one has taken its place.
 */
export function undoable<State extends PitState>(
  edit: Thunk<State, unknown>,
): Thunk<State, Thunk<State>> {
  return (dispatch, getState) => {
    const before = getState();
    dispatch(edit);
    const after = getState();

    return () => {
      dispatch(logChanged(changeBetween(after.logbook, before.logbook)));
      const followed = (name: 'venue' | 'airNow' | 'forecast'): boolean =>
        before[name] !== after[name] && getState()[name] === after[name];
      if (before.venue && followed('venue')) dispatch(venueUsed(before.venue));
      if (before.airNow && followed('airNow')) dispatch(airRead(before.airNow));
      if (before.forecast && followed('forecast')) dispatch(forecastFetched(before.forecast));
    };
  };
}
