import { LocationError, type Locator } from '../locator';

interface Fix {
  latitude: number;
  longitude: number;
  altitude: number | null;
  altitudeAccuracy?: number | null;
}

/** The W3C call, which the browser and the native library share. */
export type GetPosition = (
  onFound: (position: { coords: Fix }) => void,
  onFailed: (error: { code: number }) => void,
  options: { enableHighAccuracy: boolean; timeout: number; maximumAge: number },
) => void;

const PERMISSION_DENIED = 1;
/** iOS searches for about 10 s before it settles for the best fix that it has. */
const TIMEOUT_MS = 15_000;
const MAX_AGE_MS = 5 * 60_000;
/** About 1 % of air density. */
const MAX_ALTITUDE_ERROR_M = 100;

/** Phones report a missing height as exactly 0, and iOS an invalid one by a negative accuracy. */
function altitudeOf({ altitude, altitudeAccuracy }: Fix): number | null {
  const errorM = altitudeAccuracy ?? 0;
  return altitude && errorM >= 0 && errorM <= MAX_ALTITUDE_ERROR_M ? altitude : null;
}

export function askForPosition(
  getPosition: GetPosition,
  { enableHighAccuracy }: { enableHighAccuracy: boolean },
): ReturnType<Locator['locate']> {
  return new Promise((resolve, reject) => {
    getPosition(
      ({ coords }) =>
        resolve({
          coordinates: { lat: coords.latitude, lon: coords.longitude },
          altitudeM: altitudeOf(coords),
        }),
      ({ code }) =>
        reject(new LocationError(code === PERMISSION_DENIED ? 'permissionDenied' : 'noPosition')),
      { enableHighAccuracy, timeout: TIMEOUT_MS, maximumAge: MAX_AGE_MS },
    );
  });
}

/** Satellites give an altitude. Under an awning, the network's position will do. */
export function askSatellitesFirst(getPosition: GetPosition): ReturnType<Locator['locate']> {
  return askForPosition(getPosition, { enableHighAccuracy: true }).catch((error: unknown) => {
    if (error instanceof LocationError && error.failure === 'permissionDenied') throw error;
    return askForPosition(getPosition, { enableHighAccuracy: false });
  });
}
