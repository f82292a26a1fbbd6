import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { nanoid } from '@reduxjs/toolkit';
import { browserFiles } from '../src/modules/device/live/browserFiles';
import { createBrowserLock } from '../src/modules/device/live/browserLock';
import type { Services } from '../src/modules/services';

/** What stays on the device. The real entry and the dev entry add the outside world to it. */
export function browserServices(
  storeName: string,
): Omit<Services, 'weatherSources' | 'locator' | 'connectivity'> {
  return {
    storage: createAsyncStorage(storeName),
    claimStorage: createBrowserLock(storeName),
    files: browserFiles,
    deviceLocales: () => navigator.languages,
    now: () => new Date(),
    newId: nanoid,
  };
}
