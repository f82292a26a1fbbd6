import NetInfo from '@react-native-community/netinfo';
import type { Connectivity } from '../connectivity';

export function createNativeConnectivity(): Connectivity {
  // The reachability probe would call a host that the user never asked for.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  let isOnline = true;
  return {
    isOnline: () => isOnline,
    subscribe: (onChange) =>
      NetInfo.addEventListener(({ isConnected }) => {
        isOnline = isConnected !== false;
        onChange();
      }),
  };
}
