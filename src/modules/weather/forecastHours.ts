import { type WallClock, wallClockIn } from '../../utils/wallClock';
import type { Forecast, ForecastHour } from './forecast';
import { createWeather, type Weather, weatherSchema } from './weather';

const HOUR_MS = 3_600_000;

export interface Hour {
  /** When it begins, in UTC. */
  time: string;
  /** When it begins and ends on the track's clocks. */
  start: WallClock;
  end: WallClock;
  weather: Weather;
}

export function hasPassed({ time }: ForecastHour, now: Date): boolean {
  return Date.parse(time) + HOUR_MS <= now.getTime();
}

/** The forecast from the current hour on, less any hour that is outside the app's ranges. */
export function comingHours(forecast: Forecast, now: Date): Hour[] {
  const { altitudeM, fetchedAt } = forecast;
  const clockAt = wallClockIn(forecast.timeZone, forecast.utcOffsetS);
  return forecast.hours
    .filter((hour) => !hasPassed(hour, now))
    .map(({ time, ...air }) => ({
      time,
      start: clockAt(Date.parse(time)),
      end: clockAt(Date.parse(time) + HOUR_MS),
      weather: createWeather(
        { ...air, altitudeM },
        { source: 'forecast', fetchedAt, observedAt: time, station: null },
      ),
    }))
    .filter(({ weather }) => weatherSchema.safeParse(weather).success);
}

/** The forecast's hour that holds this moment. */
export function hourAt(forecast: Forecast, moment: Date): Hour | undefined {
  const begun = forecast.hours.filter(({ time }) => Date.parse(time) <= moment.getTime());
  return comingHours({ ...forecast, hours: begun }, moment)[0];
}
