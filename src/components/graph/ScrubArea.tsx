import { memo, type ReactNode, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

interface Props {
  onScrub: (x: number) => void;
}

/** Reports where a finger taps or slides sideways, or a pointer hovers. Scrolling stays free. */
export const ScrubArea = memo(function ScrubArea({ onScrub }: Props): ReactNode {
  const gesture = useMemo(() => {
    const report = ({ x }: { x: number }): void => onScrub(x);
    return Gesture.Simultaneous(
      Gesture.Pan().runOnJS(true).activeOffsetX([-6, 6]).failOffsetY([-12, 12]).onUpdate(report),
      Gesture.Tap().runOnJS(true).maxDistance(12).onEnd(report),
      Gesture.Hover().runOnJS(true).onUpdate(report),
    );
  }, [onScrub]);

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View style={StyleSheet.absoluteFill} />
    </GestureDetector>
  );
});
