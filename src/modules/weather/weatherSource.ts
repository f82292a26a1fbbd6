import type { Conditions } from './air';
import type { Station } from './airValue';
import type { Forecast } from './forecast';

export const WEATHER_SERVICES = ['station', 'model'] as const;
export type WeatherService = (typeof WEATHER_SERVICES)[number];

/** What a service reports. The pressure is the one at `altitudeM`, never QNH. */
export interface Reading extends Conditions {
  altitudeM: number;
  fetchedAt: string;
  observedAt: string;
  station: Station | null;
}

/** Failures reject with a `WeatherError`. `altitudeM` is the track's, for services that take it. */
export interface WeatherSource {
  fetchNearest(lat: number, lon: number, signal: AbortSignal, altitudeM?: number): Promise<Reading>;
}

export interface ForecastSource extends WeatherSource {
  fetchForecast(
    lat: number,
    lon: number,
    signal: AbortSignal,
    altitudeM?: number,
  ): Promise<Forecast>;
}

export interface WeatherSources {
  /** Absent from a browser build that has no proxy to reach it through. */
  station?: WeatherSource;
  model: ForecastSource;
}
