import { minutesApart } from '../../utils/time';
import type { Run } from '../logbook/run';
import { selectSetup, selectTrack } from '../logbook/selectors';
import { AIR_LASTS_MINUTES, airAtTrack, isAirOfTime } from '../weather/airAtTrack';
import type { Air } from '../weather/airValue';
import { hourAt } from '../weather/forecastHours';
import { UNKNOWN_PLACE } from '../weather/place';
import type { PitState } from './venue';

export type RunAir = Pick<Run, 'air' | 'isAirAssumed'>;

type Outing = Pick<Run, 'setupId' | 'trackId' | 'ranAt'>;

function atItsTrack(air: Air, state: PitState, { trackId }: Outing): Air | null {
  return airAtTrack(air, selectTrack(state, trackId) ?? UNKNOWN_PLACE);
}

/** Only a forecast that is known to be for this track: it may have been fetched far away. */
function forecastAir(state: PitState, { trackId, ranAt }: Outing): Air | undefined {
  const { forecast } = state;
  const track = selectTrack(state, trackId);
  if (!forecast || !track) return undefined;
  const isPlaced = forecast.trackId === track.id || (forecast.coordinates && track.coordinates);
  return isPlaced ? hourAt(forecast, new Date(ranAt))?.air : undefined;
}

/** Air now, else the forecast's hour, else the setup's weather: the first from the run's time and place. */
export function selectAirFor(state: PitState, outing: Outing): Air | null {
  const setup = selectSetup(state, outing.setupId);
  for (const air of [state.airNow, forecastAir(state, outing), setup?.air]) {
    const atTrack = air && isAirOfTime(air, outing.ranAt) && atItsTrack(air, state, outing);
    if (atTrack) return atTrack;
  }
  return null;
}

/** What the user typed for a run is that run's air. What was fetched may be from another time or place. */
export function selectGivenAir(state: PitState, outing: Outing, given: Air): RunAir {
  const { trackId, ranAt } = outing;
  const air = given.fetchedAt === null ? { ...given, trackId, readAt: ranAt } : given;
  const atTrack = atItsTrack(air, state, outing);
  return { air: atTrack ?? air, isAirAssumed: !atTrack || !isAirOfTime(air, ranAt) };
}

/** A saved run's air at a corrected time or track. With nothing to replace it, it stays as assumed. */
export function selectMovedAir(state: PitState, outing: Outing, run: Run): RunAir {
  const { air, isAirAssumed } = run;
  const [isSameTime, isSameTrack] = [outing.ranAt === run.ranAt, outing.trackId === run.trackId];
  if (isSameTime && isSameTrack) return { air, isAirAssumed };

  const atTrack = air && (isSameTrack ? air : atItsTrack(air, state, outing));
  const isOfTime =
    isSameTime || minutesApart(air?.readAt ?? run.ranAt, outing.ranAt) <= AIR_LASTS_MINUTES;
  if (atTrack && isOfTime) return { air: atTrack, isAirAssumed };

  const found = selectAirFor(state, outing);
  return { air: found ?? air, isAirAssumed: !found && air !== null };
}
