import { useMemo } from 'react';
import { type ComposedGesture, Gesture } from 'react-native-gesture-handler';

/** Reports where a finger taps or slides sideways, or a pointer hovers. Scrolling stays free. */
export function useScrub(onScrub: (x: number) => void): ComposedGesture {
  return useMemo(() => {
    const report = ({ x }: { x: number }): void => onScrub(x);
    return Gesture.Simultaneous(
      Gesture.Pan().runOnJS(true).activeOffsetX([-6, 6]).failOffsetY([-12, 12]).onUpdate(report),
      Gesture.Tap().runOnJS(true).maxDistance(12).onEnd(report),
      Gesture.Hover().runOnJS(true).onUpdate(report),
    );
  }, [onScrub]);
}
