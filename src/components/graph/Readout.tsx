import { memo, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useLocale } from '../../context/locale';
import { SPACE, type Tone } from '../../context/theme';
import { Caption, Row, Text } from '../ui';
import type { GraphLine } from './plot';
import { Swatch } from './Swatch';

const MAX_IN_A_ROW = 3;

/** The screen width that each entry of a row needs to show a word such as "Riferimento" whole. */
const ROOM_PER_ENTRY = 120;

/** What is sure to be left of a name in a row on the narrowest phone. */
const LETTERS_LEFT = 5;

/** In a list, every entry is as wide as the longest needs, so that they stand in columns. */
const ENTRY_WIDTH = { figure: 74, letter: 7 };

export interface LineReading extends Omit<GraphLine, 'jetting'> {
  text: string;
  tone: Tone;
}

type EntryProps = Omit<LineReading, 'key'>;

/** A row cuts names short, so it serves only while their beginnings differ. */
function fitsInARow(readings: readonly LineReading[], room: number): boolean {
  const beginnings = new Set(readings.map(({ label }) => label.slice(0, LETTERS_LEFT)));
  return (
    readings.length <= Math.min(MAX_IN_A_ROW, room / ROOM_PER_ENTRY) &&
    beginnings.size === readings.length
  );
}

const RowEntry = memo(function RowEntry({
  label,
  color,
  stroke,
  text,
  tone,
}: EntryProps): ReactNode {
  return (
    <View style={styles.rowEntry}>
      <Row gap="xs">
        <Swatch color={color} stroke={stroke} />
        <Caption numberOfLines={1}>{label}</Caption>
      </Row>
      <Text variant="heading" tone={tone}>
        {text}
      </Text>
    </View>
  );
});

const ListEntry = memo(function ListEntry({
  label,
  color,
  stroke,
  text,
  tone,
  width,
}: EntryProps & { width: number }): ReactNode {
  return (
    <View style={[styles.listEntry, { width }]}>
      <Swatch color={color} stroke={stroke} />
      <Text variant="label" tone={tone} style={styles.value}>
        {text}
      </Text>
      <Caption>{label}</Caption>
    </View>
  );
});

interface Props {
  throttlePct: number;
  readings: readonly LineReading[];
}

/** Every line's value at one throttle opening. It is also the graph's key. */
export function Readout({ throttlePct, readings }: Props): ReactNode {
  const { t } = useLocale();
  const screen = useWindowDimensions();
  const isRow = fitsInARow(readings, screen.width / screen.fontScale);
  const longest = Math.max(0, ...readings.map(({ label }) => label.length));
  const width = ENTRY_WIDTH.figure + longest * ENTRY_WIDTH.letter;
  return (
    <View role="group" aria-label={t('graph.readout')} style={isRow ? styles.row : styles.list}>
      <View style={isRow ? styles.rowHead : styles.listHead}>
        <Caption>{t('graph.throttle')}</Caption>
        <Text variant={isRow ? 'heading' : 'label'}>{throttlePct} %</Text>
      </View>
      {readings.map(({ key, ...reading }) =>
        isRow ? (
          <RowEntry key={key} {...reading} />
        ) : (
          <ListEntry key={key} width={width} {...reading} />
        ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACE.sm },
  rowHead: { flexGrow: 0.5 },
  rowEntry: { flexGrow: 1, flexShrink: 1, minWidth: 64 },
  list: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 2 },
  listHead: { width: '100%', flexDirection: 'row', gap: SPACE.xs },
  listEntry: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    paddingRight: SPACE.xs,
  },
  value: { minWidth: 46, flexShrink: 0 },
});
