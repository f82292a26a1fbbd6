import { WeatherError } from './weatherError';

const DEADLINE_MS = 10_000;

/**
 * One deadline for all the requests of a fetch. It is a timer of our own because axios on Android
 * reports its timeout as a network error.
 */
export async function withDeadline<T>(
  signal: AbortSignal,
  run: (signal: AbortSignal) => Promise<T>,
): Promise<T> {
  const controller = new AbortController();
  const abort = (): void => controller.abort();
  const timer = setTimeout(abort, DEADLINE_MS);
  signal.addEventListener('abort', abort);
  if (signal.aborted) abort();

  try {
    return await run(controller.signal);
  } catch (error) {
    throw controller.signal.aborted && !signal.aborted ? new WeatherError('timeout') : error;
  } finally {
    clearTimeout(timer);
    signal.removeEventListener('abort', abort);
    // Ends a request that is still running beside one that failed.
    abort();
  }
}
