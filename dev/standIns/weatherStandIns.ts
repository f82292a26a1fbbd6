import { type Conditions, pressureAfterClimbHpa } from '../../src/modules/weather/air';
import type { ForecastHour } from '../../src/modules/weather/forecast';
import { WeatherError } from '../../src/modules/weather/weatherError';
import type { Reading, WeatherSources } from '../../src/modules/weather/weatherSource';
import { withDeadline } from '../../src/modules/weather/withDeadline';
import { roundTo, sequence } from '../../src/utils/numbers';

export const WEATHER_POSITIONS = [
  'answers',
  'slow',
  'neverAnswers',
  'timeout',
  'unreachable',
  'refused',
  'noStation',
  'malformed',
] as const;
type Position = (typeof WEATHER_POSITIONS)[number];

const HOUR_MS = 3_600_000;
const DAY_MS = 24 * HOUR_MS;
const UTC_OFFSET_MS = 2 * HOUR_MS;
const SLOW_MS = 8000;
const GROUND_M = 130;

function untilAborted(signal: AbortSignal): Promise<never> {
  return new Promise((_resolve, reject) =>
    signal.addEventListener('abort', () => reject(new Error('Aborted'))),
  );
}

/** Three made-up days, coolest before dawn, each a little warmer than the last. */
function forecastHours(now: Date): ForecastHour[] {
  const midnightMs = Math.floor((now.getTime() + UTC_OFFSET_MS) / DAY_MS) * DAY_MS - UTC_OFFSET_MS;
  return sequence({ min: 0, max: 71 }).map((hour) => {
    const warmth = Math.sin(((hour - 9) / 24) * 2 * Math.PI);
    return {
      time: new Date(midnightMs + hour * HOUR_MS).toISOString(),
      tempC: roundTo(14 + 7 * warmth + hour / 24, 1),
      humidityPct: Math.round(65 - 20 * warmth),
      pressureHpa: roundTo(1004 - hour / 24, 1),
    };
  });
}

/** Like the real model, the stand-in answers for the altitude that it is given. */
function atAltitude<T extends Conditions>(ground: T, altitudeM: number): T {
  return {
    ...ground,
    pressureHpa: roundTo(pressureAfterClimbHpa(ground, altitudeM - GROUND_M), 1),
  };
}

export function createWeatherStandIns(
  now: () => Date,
  position: () => Position,
): Required<WeatherSources> {
  async function answer<T>(signal: AbortSignal, reply: () => T, needsStation = false): Promise<T> {
    const state = position();
    if (state === 'neverAnswers') return withDeadline(signal, untilAborted);
    if (state === 'slow') await new Promise((resolve) => setTimeout(resolve, SLOW_MS));
    else if (state !== 'answers' && (state !== 'noStation' || needsStation))
      throw new WeatherError(state);
    return reply();
  }

  const stationReading = (): Reading => ({
    tempC: 7,
    humidityPct: 80,
    pressureHpa: 1006.6,
    altitudeM: 109,
    fetchedAt: now().toISOString(),
    observedAt: new Date(now().getTime() - 12.5 * 60_000).toISOString(),
    station: { id: 'LIPO', name: 'Brescia Montichiari', distanceKm: 14, elevationM: 109 },
  });

  return {
    station: { fetchNearest: (_lat, _lon, signal) => answer(signal, stationReading, true) },
    model: {
      fetchNearest: (_lat, _lon, signal, altitudeM = GROUND_M) =>
        answer(signal, () => ({
          ...stationReading(),
          ...atAltitude({ tempC: 8, humidityPct: 80, pressureHpa: 1003.8 }, altitudeM),
          altitudeM,
          station: null,
        })),
      fetchForecast: (_lat, _lon, signal, altitudeM = GROUND_M) =>
        answer(signal, () => ({
          hours: forecastHours(now()).map((hour) => atAltitude(hour, altitudeM)),
          altitudeM,
          timeZone: 'Etc/GMT-2',
          utcOffsetS: UTC_OFFSET_MS / 1000,
          fetchedAt: now().toISOString(),
        })),
    },
  };
}
