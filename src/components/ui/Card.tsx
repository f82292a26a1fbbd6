import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { makeStyles, RADIUS, SPACE } from '../../context/theme';
import { Heading } from './Text';

interface Props extends ViewProps {
  title?: string;
  isHighlighted?: boolean;
  /** For rows that bring their own padding. */
  isFlush?: boolean;
  fill?: boolean;
}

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
  return (
    <View
      {...props}
      style={[
        styles.card,
        !isFlush && styles.padded,
        isHighlighted && styles.highlighted,
        fill && styles.fill,
        style,
      ]}
    >
      {title !== undefined && <Heading>{title}</Heading>}
      {children}
    </View>
  );
}

export function Divider(): ReactNode {
  return <View style={useStyles().divider} />;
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
  fill: { flexGrow: 1 },
  divider: { height: 1, backgroundColor: palette.line },
}));
