import { DeviceEventEmitter, NativeModules } from 'react-native';

const state = () => ({ type: 'cellular', isConnected: network.isConnected, details: null });

/** The native half of NetInfo. The app hears of a change only when it is announced. */
export const network = {
  isConnected: true,
  announce: () => DeviceEventEmitter.emit('netInfo.networkStatusDidChange', state()),
};

NativeModules.RNCNetInfo = {
  getCurrentState: async () => state(),
  configure() {},
  addListener() {},
  removeListeners() {},
};
