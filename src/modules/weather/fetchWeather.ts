import { roundTo } from '../../utils/numbers';
import { LocationError, type LocationFailure, type Position } from '../device/locator';
import type { Services } from '../services';
import { pressureAfterClimbHpa } from './air';
import type { Forecast } from './forecast';
import { type Conditions, type Coordinates, createWeather, type Weather } from './weather';
import { WeatherError, type WeatherFailure } from './weatherError';
import type { Reading, WeatherService, WeatherSources } from './weatherSource';

/** What is known of the track. Without coordinates, the device's position stands in. */
export interface Place {
  lat: number | null;
  lon: number | null;
  altitudeM: number | null;
}

export const HERE: Place = { lat: null, lon: null, altitudeM: null };

export function hasCoordinates(place: Place): place is Place & Coordinates {
  return place.lat !== null && place.lon !== null;
}

/** Where weather was asked for: at a track's coordinates, or at the device's. */
export interface Spot extends Coordinates {
  isTrack: boolean;
}

export interface Fetched {
  weather: Weather;
  spot: Spot;
}

export type FetchFailure = WeatherFailure | LocationFailure;

type WeatherServices = Pick<Services, 'locator' | 'weatherSources'>;

/** Android's GPS altitude is off by up to about 50 m, so only a larger gap is believed. */
const GPS_ALTITUDE_DOUBT_M = 100;

export function fetchFailureOf(error: unknown): FetchFailure {
  return error instanceof WeatherError || error instanceof LocationError
    ? error.failure
    : 'unreachable';
}

/** The service that the user prefers, where this build has it. */
export function availableService(
  sources: WeatherSources,
  preferred: WeatherService,
): WeatherService {
  return sources[preferred] ? preferred : 'model';
}

/** The pressure of the same air at another height, to 0.1 hPa. */
export function pressureAtHpa(conditions: Conditions, altitudeM: number): number {
  const climbM = altitudeM - conditions.altitudeM;
  return climbM === 0
    ? conditions.pressureHpa
    : roundTo(pressureAfterClimbHpa(conditions, climbM), 1);
}

async function positionOf(place: Place, { locator }: WeatherServices): Promise<Position> {
  return hasCoordinates(place) ? place : locator.locate();
}

function likeliestAltitudeM(reading: Reading, gpsM: number | null): number {
  const isElsewhere =
    reading.station && gpsM !== null && Math.abs(gpsM - reading.altitudeM) > GPS_ALTITUDE_DOUBT_M;
  return isElsewhere ? Math.round(gpsM) : reading.altitudeM;
}

/** The weather at the track. Its values may lie outside the app's ranges: the form says so. */
export async function fetchWeather(
  services: WeatherServices,
  service: WeatherService,
  place: Place,
  signal: AbortSignal,
): Promise<Fetched> {
  const source = services.weatherSources[service];
  if (!source) throw new WeatherError('noStation');

  const position = await positionOf(place, services);
  const reading = await source.fetchNearest(
    position.lat,
    position.lon,
    signal,
    place.altitudeM ?? undefined,
  );
  const altitudeM = place.altitudeM ?? likeliestAltitudeM(reading, position.altitudeM);
  const weather = createWeather(
    {
      tempC: reading.tempC,
      humidityPct: roundTo(reading.humidityPct, 1),
      pressureHpa: pressureAtHpa(reading, altitudeM),
      altitudeM,
    },
    { ...reading, source: service },
  );
  return {
    weather,
    spot: { lat: position.lat, lon: position.lon, isTrack: hasCoordinates(place) },
  };
}

export async function fetchForecast(
  services: WeatherServices,
  place: Place,
  signal: AbortSignal,
): Promise<Forecast> {
  const { lat, lon } = await positionOf(place, services);
  const forecast = await services.weatherSources.model.fetchForecast(
    lat,
    lon,
    signal,
    place.altitudeM ?? undefined,
  );
  if (forecast.hours.length === 0) throw new WeatherError('malformed');
  return forecast;
}
