import type { PropsWithChildren, ReactNode } from 'react';
import { makeStyles, RADIUS, SPACE } from '../../context/theme';
import { Row, Text } from '../ui';
import { useAnnouncement } from '../ui/useAnnouncement';

/** A message as high as its buttons, so that a small phone keeps its room. */
export function BannerLine({
  message,
  isUrgent,
  children,
}: PropsWithChildren<{ message: string; isUrgent?: boolean }>): ReactNode {
  const styles = useStyles();
  useAnnouncement(isUrgent ? message : undefined);
  return (
    <Row gap="none" style={[styles.line, isUrgent && styles.urgent]}>
      <Text role={isUrgent ? 'alert' : undefined} variant="label" style={styles.message}>
        {message}
      </Text>
      <Row gap="none">{children}</Row>
    </Row>
  );
}

const useStyles = makeStyles((palette) => ({
  line: {
    paddingLeft: SPACE.md,
    borderRadius: RADIUS.md,
    borderWidth: 1,
    borderColor: palette.line,
    backgroundColor: palette.card,
  },
  urgent: { backgroundColor: palette.cautionFill, borderColor: palette.cautionLine },
  message: { flex: 1, paddingVertical: SPACE.xs },
}));
