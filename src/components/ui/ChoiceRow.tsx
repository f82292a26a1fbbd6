import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Row } from './Flex';
import { type Segment, Segmented } from './Segmented';
import { Caption, Text } from './Text';

export interface ChoiceRowProps<T> {
  label: string;
  caption?: string;
  segments: readonly Segment<T>[];
  value: T | null;
  onChange: (value: T | null) => void;
}

/** One tap chooses, and a second takes the choice back. With large text the label stands above. */
export function ChoiceRow<T extends string | number>({
  caption,
  onChange,
  ...choice
}: ChoiceRowProps<T>): ReactNode {
  const { fontScale } = useWindowDimensions();
  return (
    <Row wrap gap="xs">
      <View style={{ flexGrow: 1, flexBasis: 96 * fontScale }}>
        <Text aria-hidden>{choice.label}</Text>
        {caption !== undefined && <Caption>{caption}</Caption>}
      </View>
      <View style={{ flexGrow: 1, flexShrink: 1, flexBasis: 196 * fontScale }}>
        <Segmented
          hideLabel
          {...choice}
          onChange={(value) => onChange(value === choice.value ? null : value)}
        />
      </View>
    </Row>
  );
}
