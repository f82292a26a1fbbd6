import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { LineStyle } from './plot';

/** A short piece of a line, as a key to it. */
export function Swatch({ color, stroke }: LineStyle): ReactNode {
  const dash = (
    <View style={[styles.dash, stroke === 'bold' && styles.bold, { backgroundColor: color }]} />
  );
  return (
    <View style={styles.swatch}>
      {dash}
      {stroke === 'dashed' && dash}
    </View>
  );
}

const styles = StyleSheet.create({
  swatch: { flexDirection: 'row', gap: 3, width: 16 },
  dash: { flex: 1, height: 3, borderRadius: 3 },
  bold: { height: 6 },
});
