import { LocationError, type Locator } from '../locator';

/** The W3C call, which the browser and the native library share. */
type GetPosition = (
  onFound: (fix: {
    coords: { latitude: number; longitude: number; altitude: number | null };
  }) => void,
  onFailed: (error: { code: number }) => void,
  options: { enableHighAccuracy: boolean; timeout: number; maximumAge: number },
) => void;

const PERMISSION_DENIED = 1;

function ask(getPosition: GetPosition, enableHighAccuracy: boolean): ReturnType<Locator['locate']> {
  return new Promise((resolve, reject) => {
    getPosition(
      // A fix without a height reports exactly 0 on both phone platforms.
      ({ coords }) =>
        resolve({
          coordinates: { lat: coords.latitude, lon: coords.longitude },
          altitudeM: coords.altitude || null,
        }),
      ({ code }) =>
        reject(new LocationError(code === PERMISSION_DENIED ? 'permissionDenied' : 'noPosition')),
      { enableHighAccuracy, timeout: 8000, maximumAge: 5 * 60_000 },
    );
  });
}

/** Satellites first, for their altitude. Under an awning, the network's position will do. */
export function askForPosition(getPosition: GetPosition): ReturnType<Locator['locate']> {
  return ask(getPosition, true).catch((error: unknown) => {
    if (error instanceof LocationError && error.failure === 'permissionDenied') throw error;
    return ask(getPosition, false);
  });
}
