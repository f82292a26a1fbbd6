import { useCallback, useLayoutEffect, useRef } from 'react';

/** A handler that never changes identity, for memoised children. Not to be called while rendering. */
export function useLatestCallback<Args extends unknown[]>(
  handler: (...args: Args) => unknown,
): (...args: Args) => void {
  const latest = useRef(handler);
  useLayoutEffect(() => {
    latest.current = handler;
  });
  return useCallback((...args) => void latest.current(...args), []);
}
