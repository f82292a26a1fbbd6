import { clamp } from 'es-toolkit';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ProgressBar as PaperProgressBar } from 'react-native-paper';
import { makeStyles, usePalette } from '../../context/theme';

const HEIGHT = 8;

interface Props {
  /** For screen readers only. */
  label: string;
  /** From 0 to 1. More shows as full. */
  progress: number;
  /** Read out in place of the percentage. */
  valueText?: string;
  tone?: 'primary' | 'caution';
}

export function ProgressBar({ label, progress, valueText, tone = 'primary' }: Props): ReactNode {
  const styles = useStyles();
  const palette = usePalette();
  const shown = clamp(progress, 0, 1);
  return (
    <View style={styles.frame}>
      <PaperProgressBar
        aria-label={label}
        aria-busy={false}
        aria-valuenow={Math.round(shown * 100)}
        aria-valuetext={valueText}
        progress={shown}
        color={tone === 'caution' ? palette.cautionLine : palette.primary}
        style={styles.track}
        fillStyle={styles.fill}
      />
    </View>
  );
}

const useStyles = makeStyles((palette) => ({
  frame: { height: HEIGHT },
  track: { height: HEIGHT, borderRadius: HEIGHT / 2, backgroundColor: palette.line },
  fill: { borderRadius: HEIGHT / 2 },
}));
