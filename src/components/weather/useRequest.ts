import { useEffect, useRef, useState } from 'react';
import { type FetchFailure, fetchFailureOf } from '../../modules/weather/fetchWeather';

type Status = 'idle' | 'running' | FetchFailure;

export interface Request {
  isRunning: boolean;
  failure: FetchFailure | null;
  /** Takes the place of a request that is still running. */
  start: <T>(ask: (signal: AbortSignal) => Promise<T>, onReply: (reply: T) => void) => void;
  cancel: () => void;
}

/** One request for weather or a position at a time. The reply to a cancelled one is dropped. */
export function useRequest(): Request {
  const [status, setStatus] = useState<Status>('idle');
  const running = useRef<AbortController>(null);

  useEffect(() => () => running.current?.abort(), []);

  return {
    isRunning: status === 'running',
    failure: status === 'idle' || status === 'running' ? null : status,
    start(ask, onReply) {
      running.current?.abort();
      running.current = new AbortController();
      const { signal } = running.current;
      setStatus('running');
      ask(signal).then(
        (reply) => {
          if (signal.aborted) return;
          setStatus('idle');
          onReply(reply);
        },
        (error: unknown) => {
          if (!signal.aborted) setStatus(fetchFailureOf(error));
        },
      );
    },
    cancel() {
      running.current?.abort();
      setStatus('idle');
    },
  };
}
