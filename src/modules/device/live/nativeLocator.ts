import { PermissionsAndroid, Platform } from 'react-native';
import Geolocation from 'react-native-geolocation-service';
import { LocationError, type Locator } from '../locator';
import { askForPosition } from './position';

async function isPermitted(): Promise<boolean> {
  if (Platform.OS === 'ios') {
    const answer = await Geolocation.requestAuthorization('whenInUse');
    if (answer === 'disabled') throw new LocationError('noPosition');
    return answer === 'granted';
  }
  // Android wants both asked for together. Either is enough to find the weather.
  const answers = await PermissionsAndroid.requestMultiple([
    'android.permission.ACCESS_FINE_LOCATION',
    'android.permission.ACCESS_COARSE_LOCATION',
  ]);
  return Object.values(answers).includes('granted');
}

export const nativeLocator: Locator = {
  async locate() {
    if (!(await isPermitted())) throw new LocationError('permissionDenied');
    return askForPosition((onFound, onFailed, options) =>
      // The library's other provider crashes with some versions of Play Services.
      Geolocation.getCurrentPosition(onFound, onFailed, { ...options, forceLocationManager: true }),
    );
  },
};
