import type { Connectivity } from './device/connectivity';
import type { Files } from './device/files';
import type { Locator } from './device/locator';
import type { StorageServices } from './store/persistence';
import type { WeatherSources } from './weather/weatherSource';

/** Everything that the app needs from outside itself. Each entry point hands in its own. */
export interface Services extends StorageServices {
  /** Where two copies of the app can run at once: resolves when this one alone has the storage. */
  claimStorage?: (onWait: () => void) => Promise<void>;
  weatherSources: WeatherSources;
  locator: Locator;
  connectivity: Connectivity;
  files: Files;
  /** The device's language tags, most wanted first. */
  deviceLocales: () => readonly string[];
}
