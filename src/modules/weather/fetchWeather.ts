import type { Coordinates, Place } from '../../utils/geography';
import { roundTo } from '../../utils/numbers';
import { LocationError, type LocationFailure, type Locator } from '../device/locator';
import { airAtTrack } from './airAtTrack';
import { type Air, airOfConditions, airSchema } from './airValue';
import { gpsAltitudeAt, likeliestAltitudeM } from './altitude';
import type { PlacedForecast } from './forecast';
import { type TrackPlace, UNKNOWN_PLACE } from './place';
import { WeatherError, type WeatherFailure } from './weatherError';
import type { WeatherService, WeatherSources } from './weatherSource';

export type FetchFailure = WeatherFailure | LocationFailure;

interface WeatherServices {
  locator: Locator;
  weatherSources: WeatherSources;
}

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

/** The device fills in what the track lacks. Only a track with no coordinates depends on it. */
async function locateTrack(
  track: Place,
  locator: Locator,
): Promise<{ coordinates: Coordinates; gpsM: number | null }> {
  if (!track.coordinates) {
    const device = await locator.locate();
    return { coordinates: device.coordinates, gpsM: gpsAltitudeAt(device.coordinates, device) };
  }
  const device =
    track.altitudeM === null ? await locator.locate().catch(() => UNKNOWN_PLACE) : UNKNOWN_PLACE;
  return { coordinates: track.coordinates, gpsM: gpsAltitudeAt(track.coordinates, device) };
}

/** The air at the track now. */
export async function fetchWeather(
  { locator, weatherSources }: WeatherServices,
  service: WeatherService,
  track: TrackPlace,
  signal: AbortSignal,
): Promise<Air> {
  const source = weatherSources[service];
  if (!source) throw new WeatherError('noStation');

  const { coordinates, gpsM } = await locateTrack(track, locator);
  const { lat, lon } = coordinates;
  const reading = await source.fetchNearest(lat, lon, signal, track.altitudeM ?? undefined);
  const asReported = airOfConditions(
    { ...reading, humidityPct: roundTo(reading.humidityPct, 1) },
    {
      source: service,
      readAt: reading.observedAt,
      fetchedAt: reading.fetchedAt,
      station: reading.station,
      place: { coordinates, altitudeM: reading.altitudeM },
      trackId: track.id ?? null,
      reported: { pressureHpa: reading.pressureHpa, atM: reading.altitudeM },
    },
  );
  const altitudeM = track.altitudeM ?? likeliestAltitudeM(reading.altitudeM, gpsM);
  const air = airSchema.safeParse(airAtTrack(asReported, { coordinates, altitudeM })).data;
  if (!air) throw new WeatherError('outOfRange');
  return air;
}

export async function fetchForecast(
  { locator, weatherSources }: WeatherServices,
  track: TrackPlace,
  signal: AbortSignal,
): Promise<PlacedForecast> {
  const { coordinates, gpsM } = await locateTrack(track, locator);
  const { lat, lon } = coordinates;
  const altitudeM = track.altitudeM ?? gpsM ?? undefined;
  const forecast = await weatherSources.model.fetchForecast(lat, lon, signal, altitudeM);
  if (forecast.hours.length === 0) throw new WeatherError('malformed');
  return { ...forecast, coordinates, trackId: track.id ?? null };
}

/**
 * Stored air at the track, or where the device is if the track has no coordinates. `null` if it is
 * another place's. Rejects when there is no telling.
 */
export async function storedAirHere(
  air: Air,
  track: TrackPlace,
  locator: Locator,
): Promise<Air | null> {
  const { coordinates, gpsM } = await locateTrack(track, locator);
  return airAtTrack(air, { id: track.id, coordinates, altitudeM: track.altitudeM ?? gpsM });
}
