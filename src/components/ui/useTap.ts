import { useId } from 'react';
import { useLatestCallback } from '../hooks/useLatestCallback';
import { isStrayTap, type TapEvent } from './isStrayTap';

/** A control's handler. It ignores stray taps, and never changes identity. */
export function useTap(onPress: () => void, countsOnce = false): (event?: TapEvent) => void {
  const id = useId();
  return useLatestCallback((event?: TapEvent) => {
    if (!isStrayTap(id, event, countsOnce)) onPress();
  });
}
