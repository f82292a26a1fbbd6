import { PermissionsAndroid, Platform } from 'react-native';
import Geolocation from 'react-native-geolocation-service';
import { LocationError, type Locator } from '../locator';
import { askForPosition, askSatellitesFirst, type GetPosition } from './position';

const FINE = 'android.permission.ACCESS_FINE_LOCATION';
const COARSE = 'android.permission.ACCESS_COARSE_LOCATION';

const getPosition: GetPosition = (onFound, onFailed, options) =>
  Geolocation.getCurrentPosition(onFound, onFailed, {
    ...options,
    // Asked for its best, iOS holds a good fix back while it waits for a better one.
    accuracy: { ios: 'hundredMeters' },
    // The library's other provider crashes with some versions of Play Services.
    forceLocationManager: true,
  });

const locateOnIos: Locator['locate'] = async () => {
  const answer = await Geolocation.requestAuthorization('whenInUse');
  if (answer === 'disabled') throw new LocationError('noPosition');
  if (answer !== 'granted') throw new LocationError('permissionDenied');
  // iOS chooses between satellites and the network by itself.
  return askForPosition(getPosition, { enableHighAccuracy: false });
};

const locateOnAndroid: Locator['locate'] = async () => {
  // Android wants both asked for together, and would ask again of a user who chose "Approximate".
  if (!(await PermissionsAndroid.check(COARSE))) {
    const answers = await PermissionsAndroid.requestMultiple([FINE, COARSE]);
    if (!Object.values(answers).includes('granted')) throw new LocationError('permissionDenied');
  }
  return (await PermissionsAndroid.check(FINE))
    ? askSatellitesFirst(getPosition)
    : askForPosition(getPosition, { enableHighAccuracy: false });
};

const locateOnPhone = Platform.OS === 'ios' ? locateOnIos : locateOnAndroid;

/** Callers share a search: iOS answers only the last of two prompts, and Android only the first. */
let search: ReturnType<Locator['locate']> | null = null;

export const nativeLocator: Locator = {
  locate: () =>
    (search ??= locateOnPhone()
      .catch((error: unknown) => {
        throw error instanceof LocationError ? error : new LocationError('noPosition');
      })
      .finally(() => {
        search = null;
      })),
};
