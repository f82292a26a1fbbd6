import { useEffect, useRef, useState } from 'react';
import { type FetchFailure, fetchFailureOf } from '../../modules/weather/fetchWeather';

type Status = 'idle' | 'running' | FetchFailure;

export interface Request {
  isRunning: boolean;
  failure: FetchFailure | null;
  /** Takes the place of a request that is still running. */
  start: <T>(ask: (signal: AbortSignal) => Promise<T>, onReply: (reply: T) => void) => void;
  cancel: () => void;
  /** Waits for a running request, and resolves to `false` if that fails or is cancelled. */
  finish: () => Promise<boolean>;
}

/** One request for weather or a position at a time. The reply to a cancelled one is dropped. */
export function useRequest(): Request {
  const [status, setStatus] = useState<Status>('idle');
  const running = useRef<{ controller: AbortController; outcome: Promise<boolean> }>(null);

  useEffect(() => () => running.current?.controller.abort(), []);

  function end(next: Status): void {
    running.current = null;
    setStatus(next);
  }

  return {
    isRunning: status === 'running',
    failure: status === 'idle' || status === 'running' ? null : status,
    start(ask, onReply) {
      running.current?.controller.abort();
      const controller = new AbortController();
      const { signal } = controller;
      const outcome = new Promise<boolean>((resolve) => {
        signal.addEventListener('abort', () => resolve(false));
        ask(signal).then(
          (reply) => {
            if (signal.aborted) return;
            end('idle');
            onReply(reply);
            resolve(true);
          },
          (error: unknown) => {
            if (!signal.aborted) end(fetchFailureOf(error));
            resolve(false);
          },
        );
      });
      running.current = { controller, outcome };
      setStatus('running');
    },
    cancel() {
      running.current?.controller.abort();
      end('idle');
    },
    finish: () => running.current?.outcome ?? Promise.resolve(true),
  };
}
