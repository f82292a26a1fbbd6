import { nanoid } from '@reduxjs/toolkit';
import { browserFiles } from '../src/modules/device/live/browserFiles';
import { createBrowserLock } from '../src/modules/device/live/browserLock';
import type { Services } from '../src/modules/services';
import { createBrowserStorage } from '../src/modules/store/live/browserStorage';

/** An installed app counts as kept whatever the answer: there is no more that its user could do. */
async function keepStorage(): Promise<boolean> {
  return (await navigator.storage.persist()) || matchMedia('(display-mode: standalone)').matches;
}

/** What stays on the device. The real entry and the dev entry add the outside world to it. */
export function browserServices(
  storeName: string,
): Omit<Services, 'weatherSources' | 'locator' | 'connectivity'> {
  return {
    storage: createBrowserStorage(storeName),
    keepStorage: import.meta.env.PROD ? keepStorage : undefined,
    claimStorage: createBrowserLock(storeName),
    files: browserFiles,
    deviceLocales: () => navigator.languages,
    now: () => new Date(),
    newId: nanoid,
  };
}
