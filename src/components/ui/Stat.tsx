import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Caption, Text } from './Text';

export function Stat({ label, value }: { label: string; value: string }): ReactNode {
  return (
    <View accessible>
      <Caption>{label}</Caption>
      <Text variant="figure">{value}</Text>
    </View>
  );
}
