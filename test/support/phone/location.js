/* global jest */
import { NativeModules } from 'react-native';

/** The native half of the location library. */
export const location = {
  requestAuthorization: jest.fn(),
  getCurrentPosition: jest.fn(),
  addListener() {},
  removeListeners() {},
};

export const androidPermissions = {
  checkPermission: jest.fn(),
  requestMultiplePermissions: jest.fn(),
};

Object.assign(NativeModules, { RNFusedLocation: location, PermissionsAndroid: androidPermissions });
