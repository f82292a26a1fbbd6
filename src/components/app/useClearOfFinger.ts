import { type RefObject, useLayoutEffect, useState } from 'react';
import type { View } from 'react-native';
import { lastTapY } from '../ui/isStrayTap';

/** How far a second tap may land from the first. */
const WOBBLE = 24;

/** The shortest move down, or up if negative, that takes a view out from under a finger. */
function shiftAway(fingerY: number, top: number, height: number): number {
  const down = fingerY + WOBBLE - top;
  const up = top + height + WOBBLE - fingerY;
  if (down <= 0 || up <= 0) return 0;
  return down <= up ? down : -up;
}

/**
 * How far to move a view that has just appeared, so that it is not under the finger which brought
 * it up. It is `null` until the view is measured.
 */
export function useClearOfFinger(view: RefObject<View | null>, isNeeded: boolean): number | null {
  const [fingerY] = useState(() => (isNeeded ? lastTapY() : undefined));
  const [shift, setShift] = useState(fingerY === undefined ? 0 : null);

  useLayoutEffect(() => {
    if (fingerY === undefined) return;
    view.current?.measureInWindow((_left, top, _width, height) => {
      setShift((known) => known ?? shiftAway(fingerY, top, height));
    });
  }, [view, fingerY]);

  return shift;
}
