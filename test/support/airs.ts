import { anAir, aTrack } from './builders';

export const GARDA = aTrack({ id: 'garda' });

/** 53 km from South Garda. */
export const HILLS = aTrack({
  id: 'hills',
  name: 'Hills',
  coordinates: { lat: 45.9, lon: 10.6 },
  altitudeM: 900,
});

export const READ_AT = '2026-06-05T08:00:00.000Z';

export function kmNorth(km: number, { lat, lon } = GARDA.coordinates) {
  return { lat: lat + km / 111.195, lon };
}

/** Fetched at South Garda, with no track chosen and no GPS altitude, from a station at 600 m. */
export function aFetchedAir(fields: Parameters<typeof anAir>[0] = {}) {
  return anAir({
    pressureHpa: 945,
    source: 'station',
    readAt: READ_AT,
    fetchedAt: READ_AT,
    station: { id: 'HILL', name: 'Hilltop', distanceKm: 14, elevationM: 600 },
    place: { coordinates: GARDA.coordinates, altitudeM: 600 },
    reported: { pressureHpa: 945, atM: 600 },
    ...fields,
  });
}

/** For South Garda, with one hour for each temperature from midnight on 5 June. */
export function aForecast(tempsC: (number | null)[], fields = {}) {
  const midnightMs = Date.parse('2026-06-04T22:00Z');
  return {
    hours: tempsC
      .map((tempC, hour) => ({
        time: new Date(midnightMs + hour * 3_600_000).toISOString(),
        tempC,
        humidityPct: 50,
        pressureHpa: 1000,
      }))
      .filter(({ tempC }) => tempC !== null),
    altitudeM: 130,
    timeZone: 'Europe/Rome',
    utcOffsetS: 7200,
    fetchedAt: '2026-06-04T18:00:00.000Z',
    coordinates: GARDA.coordinates,
    trackId: null,
    ...fields,
  };
}
