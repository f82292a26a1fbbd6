import type { ReactNode } from 'react';
import { View } from 'react-native';
import { makeStyles, RADIUS, SPACE } from '../../context/theme';
import { Text } from './Text';

interface Props {
  label: string;
  tone?: 'primary' | 'text' | 'rich' | 'lean' | 'caution';
}

export function Badge({ label, tone = 'primary' }: Props): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.badge, styles[tone]]}>
      <Text variant="label" tone={tone}>
        {label}
      </Text>
    </View>
  );
}

const useStyles = makeStyles((palette) => ({
  badge: {
    flexShrink: 1,
    paddingHorizontal: SPACE.sm,
    paddingVertical: 2,
    borderRadius: RADIUS.md,
  },
  primary: { backgroundColor: palette.primaryFill },
  text: { backgroundColor: palette.inset },
  rich: { backgroundColor: palette.richFill },
  lean: { backgroundColor: palette.leanFill },
  caution: { backgroundColor: palette.cautionFill },
}));
