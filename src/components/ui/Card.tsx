import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { Divider as PaperDivider } from 'react-native-paper';
import { makeStyles, RADIUS, SPACE } from '../../context/theme';
import { Heading } from './Text';

interface Props extends ViewProps {
  title?: string;
  isHighlighted?: boolean;
  /** For rows that bring their own padding. */
  isFlush?: boolean;
  fill?: boolean;
}

/** Paper's is an animated view, whose styles are worked out again with every tap on a stepper. */
export function Card({
  title,
  isHighlighted,
  isFlush,
  fill,
  style,
  children,
  ...props
}: Props): ReactNode {
  const styles = useStyles();
  const look = [
    !isFlush && styles.padded,
    isHighlighted && styles.highlighted,
    fill && styles.fill,
  ];
  return (
    <View {...props} style={[styles.card, look, style]}>
      {title !== undefined && <Heading>{title}</Heading>}
      {children}
    </View>
  );
}

export function Divider(): ReactNode {
  return <PaperDivider bold />;
}

const useStyles = makeStyles((palette) => ({
  card: {
    borderRadius: RADIUS.lg,
    borderWidth: 1,
    borderColor: palette.line,
    backgroundColor: palette.card,
  },
  padded: { padding: SPACE.md, gap: SPACE.sm },
  highlighted: { borderColor: palette.primary },
  fill: { flexGrow: 1, flexShrink: 1 },
}));
