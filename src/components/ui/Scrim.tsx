import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../context/theme';
import { useTap } from './useTap';

/** Dims the screen behind a sheet. It takes no focus: the sheet has a button that closes it. */
export function Scrim({ onPress }: { onPress: () => void }): ReactNode {
  return (
    <View
      aria-hidden
      onStartShouldSetResponder={() => true}
      onResponderRelease={useTap(onPress)}
      style={[StyleSheet.absoluteFill, { backgroundColor: usePalette().scrim }]}
    />
  );
}
