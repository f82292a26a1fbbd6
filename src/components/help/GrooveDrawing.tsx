import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useLocale } from '../../context/locale';
import { makeStyles, RADIUS, SPACE } from '../../context/theme';
import { dotted } from '../../utils/text';
import { Row, Text } from '../ui';

const SHANK = 26;
const CLIP = 54;

const GROOVES = [
  { number: 1, caption: 'leanest', tone: 'lean' },
  { number: 2, caption: null, tone: 'muted' },
  { number: 3, caption: 'clip', tone: 'text' },
  { number: 4, caption: null, tone: 'muted' },
  { number: 5, caption: 'richest', tone: 'rich' },
] as const;

/** The head of a five-groove needle, with its clip in groove 3. */
export function GrooveDrawing(): ReactNode {
  const styles = useStyles();
  const { t } = useLocale();
  return (
    <View accessible role="img" aria-label={t('grooveDrawing.label')} style={styles.drawing}>
      {GROOVES.map(({ number, caption, tone }) => (
        <Row key={number} gap="md">
          <View style={styles.slice}>
            <View style={[styles.shank, number === 1 && styles.head]} />
            <View style={caption === 'clip' ? styles.clip : styles.groove} />
            <View style={styles.shank} />
          </View>
          <Text variant="strong" tone={tone}>
            {dotted(String(number), caption && t(`grooveDrawing.${caption}`))}
          </Text>
        </Row>
      ))}
      <View style={styles.taper} />
    </View>
  );
}

const useStyles = makeStyles((palette) => ({
  drawing: { padding: SPACE.lg, borderRadius: RADIUS.md, backgroundColor: palette.inset },
  slice: { width: CLIP, alignItems: 'center', alignSelf: 'stretch' },
  shank: { flexGrow: 1, width: SHANK, minHeight: 10, backgroundColor: palette.brass },
  head: { borderTopLeftRadius: 5, borderTopRightRadius: 5 },
  groove: { width: SHANK - 12, height: 6, backgroundColor: palette.brass },
  clip: { width: CLIP, height: 6, borderRadius: 3, backgroundColor: palette.text },
  taper: {
    width: SHANK,
    marginLeft: (CLIP - SHANK) / 2,
    borderTopWidth: 56,
    borderLeftWidth: 8,
    borderRightWidth: 8,
    borderTopColor: palette.brass,
    borderLeftColor: 'transparent',
    borderRightColor: 'transparent',
  },
}));
