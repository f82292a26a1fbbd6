import { nanoid } from '@reduxjs/toolkit';
import { browserFiles } from '../src/modules/device/live/browserFiles';
import { createBrowserLock } from '../src/modules/device/live/browserLock';
import type { Services } from '../src/modules/services';
import { createBrowserStorage } from '../src/modules/store/live/browserStorage';

/** What stays on the device. The real entry and the dev entry add the outside world to it. */
export function browserServices(
  storeName: string,
): Omit<Services, 'weatherSources' | 'locator' | 'connectivity'> {
  return {
    storage: createBrowserStorage(storeName),
    claimStorage: createBrowserLock(storeName),
    files: browserFiles,
    deviceLocales: () => navigator.languages,
    now: () => new Date(),
    newId: nanoid,
  };
}
