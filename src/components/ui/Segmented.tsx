import type { ReactNode } from 'react';
import { View } from 'react-native';
import { makeStyles, RADIUS, SPACE, TOUCH_SIZE } from '../../context/theme';
import { Column } from './Flex';
import { Caption, Text } from './Text';
import { Touchable } from './Touchable';

export interface Segment<T> {
  value: T;
  label: string;
  tone?: 'primary' | 'rich' | 'lean';
}

interface Props<T> {
  label: string;
  /** For a control whose segments speak for themselves. Screen readers still get the label. */
  hideLabel?: boolean;
  segments: readonly Segment<T>[];
  value: T | null;
  onChange: (value: T) => void;
}

export function Segmented<T extends string | number>({
  label,
  hideLabel,
  segments,
  value,
  onChange,
}: Props<T>): ReactNode {
  const styles = useStyles();
  return (
    <Column gap="xs">
      {!hideLabel && <Caption>{label}</Caption>}
      <View role="radiogroup" aria-label={label} style={styles.group}>
        {segments.map(({ tone = 'primary', ...segment }) => {
          const isChosen = segment.value === value;
          return (
            <Touchable
              key={segment.value}
              role="radio"
              aria-checked={isChosen}
              onPress={() => onChange(segment.value)}
              style={[styles.segment, isChosen && styles[tone]]}
            >
              <Text variant="strong" tone={isChosen ? tone : 'text'} centred>
                {segment.label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </Column>
  );
}

const useStyles = makeStyles((palette) => ({
  group: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: RADIUS.md,
    borderWidth: 1,
    borderColor: palette.line,
    backgroundColor: palette.card,
  },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    justifyContent: 'center',
    minHeight: TOUCH_SIZE,
    minWidth: TOUCH_SIZE,
    margin: -1,
    paddingHorizontal: SPACE.sm,
    borderRadius: RADIUS.md,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  primary: { backgroundColor: palette.primaryFill, borderColor: palette.primary },
  rich: { backgroundColor: palette.richFill, borderColor: palette.rich },
  lean: { backgroundColor: palette.leanFill, borderColor: palette.lean },
}));
