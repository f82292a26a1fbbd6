import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { makeStyles, RADIUS, SPACE } from '../../context/theme';
import { Caption, Row } from '../ui';
import { MARGIN } from './plot';

/** Says, over a drawing, why its lines are missing. Children stand beside the text. */
export function DrawingMessage({ text, children }: PropsWithChildren<{ text: string }>): ReactNode {
  const styles = useStyles();
  return (
    <View style={[StyleSheet.absoluteFill, styles.cover]}>
      <Row style={styles.message}>
        <Caption centred={!children}>{text}</Caption>
        {children}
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
  message: {
    maxWidth: '100%',
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.md,
    borderWidth: 1,
    borderColor: palette.line,
    backgroundColor: palette.card,
  },
}));
