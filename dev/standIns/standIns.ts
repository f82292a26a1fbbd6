import { LocationError } from '../../src/modules/device/locator';
import type { Services } from '../../src/modules/services';
import type { KeyValueStorage } from '../../src/modules/store/keyValueStorage';
import { createWeatherStandIns, WEATHER_POSITIONS } from './weatherStandIns';

export const SWITCH_POSITIONS = {
  network: ['online', 'offline'],
  location: ['found', 'permissionDenied', 'noPosition'],
  weather: WEATHER_POSITIONS,
  storage: ['works', 'diskFull', 'writeFails', 'readFails'],
} as const;

export type Switches = {
  [Name in keyof typeof SWITCH_POSITIONS]: (typeof SWITCH_POSITIONS)[Name][number];
};

export interface StandIns {
  services: Pick<Services, 'weatherSources' | 'locator' | 'connectivity'>;
  withFaults: (storage: KeyValueStorage) => KeyValueStorage;
  switches: () => Switches;
  flip: (change: Partial<Switches>) => void;
  subscribe: (onFlip: () => void) => () => void;
}

/** An outside world with a switch for each way that it can go wrong. */
export function createStandIns(now: () => Date, initial: Partial<Switches> = {}): StandIns {
  let switches: Switches = {
    network: 'online',
    location: 'found',
    weather: 'answers',
    storage: 'works',
    ...initial,
  };
  const listeners = new Set<() => void>();

  function subscribe(onFlip: () => void): () => void {
    listeners.add(onFlip);
    return () => listeners.delete(onFlip);
  }

  return {
    subscribe,
    switches: () => switches,
    flip(change) {
      switches = { ...switches, ...change };
      listeners.forEach((listener) => listener());
    },
    services: {
      weatherSources: createWeatherStandIns(now, () => switches.weather),
      connectivity: { isOnline: () => switches.network === 'online', subscribe },
      locator: {
        locate: () =>
          switches.location === 'found'
            ? Promise.resolve({ lat: 45.4255, lon: 10.506, altitudeM: 130 })
            : Promise.reject(new LocationError(switches.location)),
      },
    },
    withFaults: (storage) => ({
      readAll: () =>
        switches.storage === 'readFails'
          ? Promise.reject(new Error('disk I/O error'))
          : storage.readAll(),
      removeMany: (keys) => storage.removeMany(keys),
      setMany(entries) {
        if (switches.storage === 'diskFull')
          return Promise.reject(new Error('database or disk is full'));
        return switches.storage === 'writeFails'
          ? Promise.reject(new Error('disk I/O error'))
          : storage.setMany(entries);
      },
    }),
  };
}
