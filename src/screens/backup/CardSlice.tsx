import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { makeStyles, RADIUS } from '../../context/theme';

interface Props extends PropsWithChildren {
  isFirst: boolean;
  isLast: boolean;
  /** A line sets it off from the slice above. */
  isDivided: boolean;
}

/** One row of a card that is too long to be mounted whole. */
export function CardSlice({ isFirst, isLast, isDivided, children }: Props): ReactNode {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.slice,
        isDivided && styles.divided,
        isFirst && styles.first,
        isLast && styles.last,
      ]}
    >
      {children}
    </View>
  );
}

const useStyles = makeStyles((palette) => ({
  slice: {
    backgroundColor: palette.card,
    borderColor: palette.line,
    borderLeftWidth: 1,
    borderRightWidth: 1,
  },
  divided: { borderTopWidth: 1 },
  first: { borderTopWidth: 1, borderTopLeftRadius: RADIUS.lg, borderTopRightRadius: RADIUS.lg },
  last: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: RADIUS.lg,
    borderBottomRightRadius: RADIUS.lg,
  },
}));
