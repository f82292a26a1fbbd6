import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Row, type Segment, Segmented, Text } from '../../components/ui';

interface Props {
  name: string;
  label: string;
  segments: readonly Segment<string>[];
}

/** One tap chooses, and a second takes the choice back. */
export function OptionalChoice({ name, label, segments }: Props): ReactNode {
  const { field } = useController<Record<string, string | null>>({ name });
  return (
    <Row wrap gap="xs">
      <Text aria-hidden style={styles.label}>
        {label}
      </Text>
      <View style={styles.control}>
        <Segmented
          hideLabel
          label={label}
          segments={segments}
          value={field.value}
          onChange={(value) => field.onChange(value === field.value ? null : value)}
        />
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  label: { flexGrow: 1, flexBasis: 96 },
  control: { flexGrow: 2, flexBasis: 196 },
});
