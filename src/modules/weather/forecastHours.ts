import { HOUR_MS } from '../../utils/time';
import { type WallClock, wallClockIn } from '../../utils/wallClock';
import { type Air, airOfConditions, airSchema } from './airValue';
import type { ForecastHour, PlacedForecast } from './forecast';

export interface Hour {
  /** When it begins, in UTC. */
  time: string;
  /** When it begins and ends on the track's clocks. */
  start: WallClock;
  end: WallClock;
  air: Air;
}

export function hasPassed({ time }: ForecastHour, now: Date): boolean {
  return Date.parse(time) + HOUR_MS <= now.getTime();
}

/** From 0 to 23, on the track's clocks. */
export function hourOfDay({ start }: Hour): number {
  return Number(start.time.slice(0, 2));
}

/** The forecast from the current hour on. Its weather may lie outside the app's ranges. */
export function comingHours(forecast: PlacedForecast, now: Date): Hour[] {
  const { coordinates, altitudeM, trackId, fetchedAt } = forecast;
  const clockAt = wallClockIn(forecast.timeZone, forecast.utcOffsetS);
  return forecast.hours
    .filter((hour) => !hasPassed(hour, now))
    .map(({ time, ...conditions }) => ({
      time,
      start: clockAt(Date.parse(time)),
      end: clockAt(Date.parse(time) + HOUR_MS),
      air: airOfConditions(conditions, {
        source: 'forecast',
        readAt: time,
        fetchedAt,
        place: { coordinates, altitudeM },
        trackId,
        reported: { pressureHpa: conditions.pressureHpa, atM: altitudeM },
      }),
    }));
}

/** The forecast's hour that holds this moment, unless its weather is outside the app's ranges. */
export function hourAt(forecast: PlacedForecast, moment: Date): Hour | undefined {
  const begun = forecast.hours.filter(({ time }) => Date.parse(time) <= moment.getTime());
  return comingHours({ ...forecast, hours: begun }, moment).find(
    ({ air }) => airSchema.safeParse(air).success,
  );
}
