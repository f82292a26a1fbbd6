import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { makeStyles, RADIUS, SPACE } from '../../context/theme';
import { Caption, Row } from '../ui';
import { MARGIN } from './plot';

/** Says, over a drawing, why its lines are missing. Children stand beside the text. */
export function DrawingMessage({ text, children }: PropsWithChildren<{ text: string }>): ReactNode {
  const styles = useStyles();
  return (
    <View style={[StyleSheet.absoluteFill, styles.cover, Boolean(children) && styles.foremost]}>
      <Row style={styles.message}>
        <Caption centred={!children}>{text}</Caption>
        {children && <View>{children}</View>}
      </Row>
    </View>
  );
}

const useStyles = makeStyles((palette) => ({
  cover: {
    zIndex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingLeft: MARGIN.left + SPACE.xs,
    paddingRight: MARGIN.right + SPACE.xs,
    pointerEvents: 'box-none',
  },
  // Where two messages meet, the one with a button must be reachable.
  foremost: { zIndex: 2 },
  message: {
    maxWidth: '100%',
    paddingHorizontal: SPACE.sm,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.md,
    borderWidth: 1,
    borderColor: palette.line,
    backgroundColor: palette.card,
  },
}));
