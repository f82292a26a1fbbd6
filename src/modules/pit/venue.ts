import { weakMapMemoize } from '@reduxjs/toolkit';
import type { Thunk } from '../../utils/thunk';
import { minutesApart } from '../../utils/time';
import type { LogState } from '../logbook/logbook';
import type { Surface } from '../logbook/run';
import { editRun } from '../logbook/runEdits';
import { selectTrack } from '../logbook/selectors';
import type { Track } from '../logbook/track';
import { airAtTrack, isAirOfTime } from '../weather/airAtTrack';
import type { Air } from '../weather/airValue';
import { needsAltitude } from '../weather/altitude';
import type { PlacedForecast } from '../weather/forecast';
import { UNKNOWN_PLACE } from '../weather/place';
import { selectRunsBorrowingAirNow } from './borrowedAir';
import { airRead, type Venue, venueUsed } from './venueSlice';

export interface PitState extends LogState {
  venue: Venue | null;
  airNow: Air | null;
  forecast: PlacedForecast | null;
}

/** Long enough to last the night of a race weekend. */
const VENUE_LASTS_MINUTES = 20 * 60;

function selectVenue({ venue }: PitState, moment: Date): Venue | null {
  return venue && minutesApart(venue.usedAt, moment) <= VENUE_LASTS_MINUTES ? venue : null;
}

export function selectTrackNow(state: PitState, now: Date): Track | undefined {
  return selectTrack(state, selectVenue(state, now)?.trackId);
}

export function selectSurfaceNow(state: PitState, now: Date): Surface {
  return selectVenue(state, now)?.surface ?? 'dry';
}

const airAt = weakMapMemoize((air: Air, track: Track | undefined) =>
  airAtTrack(air, track ?? UNKNOWN_PLACE),
);

/** The latest reading at the chosen track, unless it is too old or another place's. */
export function selectAirNow(state: PitState, now: Date): Air | null {
  const { airNow } = state;
  return airNow && isAirOfTime(airNow, now) ? airAt(airNow, selectTrackNow(state, now)) : null;
}

/** The same, once the track has the altitude that its pressure depends on. */
export function selectAirToJetFor(state: PitState, now: Date): Air | null {
  const [air, track] = [selectAirNow(state, now), selectTrackNow(state, now)];
  return air && track && needsAltitude(air, track) ? null : air;
}

/** Chooses the track or the surface. What it does not name stays, and counts as used just now. */
export function chooseVenue(choice: Partial<Omit<Venue, 'usedAt'>> = {}): Thunk<PitState> {
  return (dispatch, getState, { now }) => {
    const moment = now();
    const { trackId = null, surface = 'dry' } = selectVenue(getState(), moment) ?? {};
    dispatch(venueUsed({ trackId, surface, ...choice, usedAt: moment.toISOString() }));
  };
}

/** Air is typed figure by figure, and what is replaced sooner than this was never a reading. */
const TYPING_MINUTES = 2;

/** For air that was fetched, typed or read off a gauge. A what-if never comes here. */
export function recordAirNow(air: Air | null): Thunk<PitState> {
  return (dispatch, getState, { now }) => {
    const { airNow: old } = getState();
    const oldSince = old?.fetchedAt ?? old?.readAt;
    if (oldSince && minutesApart(oldSince, now()) >= TYPING_MINUTES) {
      for (const { run, air: borrowed } of selectRunsBorrowingAirNow(getState()))
        dispatch(editRun(run.id, { air: borrowed, isAirAssumed: true }));
    }
    dispatch(airRead(air));
    dispatch(chooseVenue());
  };
}
