import type { Locator } from '../locator';
import { askForPosition } from './position';

export const browserLocator: Locator = {
  locate: () =>
    askForPosition((...request) => navigator.geolocation.getCurrentPosition(...request)),
};
