import type { Coordinates, Place } from '../../utils/geography';

export type LocationFailure = 'permissionDenied' | 'noPosition';

export class LocationError extends Error {
  readonly failure: LocationFailure;

  constructor(failure: LocationFailure) {
    super(`No location: ${failure}`);
    this.failure = failure;
  }
}

export interface Locator {
  /** Asks for permission where needed. Rejects with a `LocationError`. */
  locate(): Promise<Place & { coordinates: Coordinates }>;
}
