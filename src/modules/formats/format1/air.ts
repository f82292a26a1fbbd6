import { isEqual, pick } from 'es-toolkit';
import type { Conditions, Note, Setup, Weather } from './schemas';
import type { Coordinates } from './tracks';

const AIR_LASTS_MS = 90 * 60_000;
const MEASURED = ['tempC', 'humidityPct', 'pressureHpa'] as const;

/** By the formula that format 1 used. One changed digit makes it false. */
export function isDensityOf(
  { tempC, humidityPct, pressureHpa }: Conditions,
  density: number,
): boolean {
  const vapourPa = humidityPct * 6.1078 * 10 ** ((7.5 * tempC) / (tempC + 237.3));
  const computed = ((pressureHpa * 100 - vapourPa) / 287.05 + vapourPa / 461.5) / (tempC + 273.15);
  return Math.abs(computed - density) < 0.0005;
}

export function airOf(
  density: number,
  weather: (Conditions & Partial<Weather>) | null | undefined,
  trackId: string | null,
  coordinates: Coordinates | null,
): object {
  const { source = 'manual', fetchedAt = null, observedAt, station = null } = weather ?? {};
  return {
    density,
    conditions: weather ? pick(weather, MEASURED) : null,
    source,
    readAt: observedAt ?? fetchedAt,
    fetchedAt,
    station,
    place: { coordinates, altitudeM: weather?.altitudeM ?? null },
    trackId,
    reported:
      weather && source !== 'manual'
        ? { pressureHpa: weather.pressureHpa, atM: weather.altitudeM }
        : null,
  };
}

export function holdsWeather({ run }: Note, weather: Weather): boolean {
  return isEqual(run.conditions, pick(weather, [...MEASURED, 'altitudeM']));
}

/** A note took its setup's weather, however old, unless the user entered other. */
export function isAirAssumed(note: Note, setup: Setup): boolean {
  const sinceSaveMs = Date.parse(note.createdAt) - Date.parse(setup.updatedAt);
  const hasOwnAir = sinceSaveMs > 0 && note.run.airDensity !== setup.airDensity;
  return Math.abs(sinceSaveMs) > AIR_LASTS_MS && !hasOwnAir;
}
