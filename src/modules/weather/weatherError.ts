export type WeatherFailure =
  'timeout' | 'unreachable' | 'refused' | 'noStation' | 'malformed' | 'outOfRange';

export class WeatherError extends Error {
  readonly failure: WeatherFailure;

  constructor(failure: WeatherFailure) {
    super(`No weather: ${failure}`);
    this.failure = failure;
  }
}
