import { useMemo } from 'react';
import { useAppSelector } from '../../context/store';
import type { Carb } from '../../modules/jetting/carb';
import type { Setup } from '../../modules/logbook/setup';
import type { Track } from '../../modules/logbook/track';
import { selectAdviceBasis, selectLearning } from '../../modules/pit/advice';
import { selectCertainFitting } from '../../modules/pit/fitted';
import { planDays, type PlannedDay, type TrackHours, trackHoursOf } from '../../modules/pit/plan';
import { hasPassed } from '../../modules/weather/forecastHours';
import { UNKNOWN_PLACE } from '../../modules/weather/place';

export interface Plan extends Pick<TrackHours, 'outOfRangeCount'> {
  days: PlannedDay[];
  reference: Setup;
  /** Only where that is certain. */
  fitted: Carb | null;
}

/** The stored forecast at this track, and the jetting for it if it has any hours left. */
export function usePlan(
  reference: Setup | undefined,
  track: Track | undefined,
  now: Date,
): { trackHours: TrackHours | null; plan: Plan | null } {
  const engineId = reference?.engineId ?? '';
  const basis = useAppSelector((state) => selectAdviceBasis(state, engineId));
  const learning = useAppSelector((state) => selectLearning(state, engineId));
  const fitted = useAppSelector(
    (state) => selectCertainFitting(state, engineId, now)?.carb ?? null,
  );
  const forecast = useAppSelector((state) => state.forecast);
  const opening = useAppSelector((state) => state.preferences.trackHours);

  // The plan is worked out again when an hour passes, not with every tick of the clock.
  const since = forecast?.hours.find((hour) => !hasPassed(hour, now))?.time ?? now.toISOString();
  const trackHours = useMemo(
    () => forecast && trackHoursOf(forecast, track ?? UNKNOWN_PLACE, opening, new Date(since)),
    [forecast, track, opening, since],
  );
  const days = useMemo(
    () => (basis && learning && trackHours ? planDays(basis, learning, trackHours.hours) : []),
    [basis, learning, trackHours],
  );

  if (!reference || !trackHours || days.length === 0) return { trackHours, plan: null };
  const { outOfRangeCount } = trackHours;
  return { trackHours, plan: { days, reference, fitted, outOfRangeCount } };
}
