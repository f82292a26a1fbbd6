import type { Locator } from '../locator';
import { askSatellitesFirst } from './position';

export const browserLocator: Locator = {
  locate: () =>
    askSatellitesFirst((...request) => navigator.geolocation.getCurrentPosition(...request)),
};
