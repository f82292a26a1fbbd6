import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import type { Connectivity } from '../connectivity';

export function createNativeConnectivity(): Connectivity {
  // The reachability probe would call a host that the user never asked for.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  // A change of network is not announced to an app that is asleep.
  AppState.addEventListener('change', (state) => {
    if (state === 'active') void NetInfo.refresh();
  });

  // Followed for the app's whole life, so that a screen's first render is already right.
  let isOnline = true;
  NetInfo.addEventListener(({ isConnected }) => {
    isOnline = isConnected !== false;
  });

  return {
    isOnline: () => isOnline,
    subscribe: (onChange) => NetInfo.addEventListener(() => onChange()),
  };
}
