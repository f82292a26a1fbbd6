import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../context/theme';
import { isStrayTap } from './isStrayTap';

/** Dims the screen behind an overlay. It takes no focus: the overlay has a button that closes it. */
export function Scrim({ onPress }: { onPress: () => void }): ReactNode {
  return (
    <View
      aria-hidden
      onStartShouldSetResponder={() => true}
      onResponderRelease={(event) => !isStrayTap('scrim', event) && onPress()}
      style={[StyleSheet.absoluteFill, { backgroundColor: usePalette().scrim }]}
    />
  );
}
