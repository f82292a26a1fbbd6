import { LocationError, type Locator } from '../../src/modules/device/locator';
import type { Services } from '../../src/modules/services';
import type { KeyValueStorage } from '../../src/modules/store/keyValueStorage';
import { createWeatherStandIns, WEATHER_POSITIONS } from './weatherStandIns';

export const SWITCH_POSITIONS = {
  network: ['online', 'offline'],
  location: ['found', 'noAltitude', 'inTheHills', 'permissionDenied', 'noPosition'],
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

const SOUTH_GARDA = { lat: 45.4255, lon: 10.506 };
const PLACES = {
  found: { coordinates: SOUTH_GARDA, altitudeM: 130 },
  noAltitude: { coordinates: SOUTH_GARDA, altitudeM: null },
  inTheHills: { coordinates: { lat: 45.9, lon: 10.6 }, altitudeM: 900 },
};

function locate(position: Switches['location']): ReturnType<Locator['locate']> {
  return position === 'permissionDenied' || position === 'noPosition'
    ? Promise.reject(new LocationError(position))
    : Promise.resolve(PLACES[position]);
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
      locator: { locate: () => locate(switches.location) },
    },
    withFaults: (storage) => ({
      readAll: (parse) =>
        switches.storage === 'readFails'
          ? Promise.reject(new Error('disk I/O error'))
          : storage.readAll(parse),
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
