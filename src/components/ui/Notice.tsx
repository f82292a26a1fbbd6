import type { PropsWithChildren, ReactNode } from 'react';
import { makeStyles, RADIUS, SPACE } from '../../context/theme';
import { Column, Row } from './Flex';
import { Icon } from './Icon';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

const LOOKS = {
  info: { icon: 'information-outline', tone: 'muted', role: 'status' },
  caution: { icon: 'alert-outline', tone: 'caution', role: 'alert' },
  lean: { icon: 'alert-octagon-outline', tone: 'lean', role: 'alert' },
} as const;

interface Props extends PropsWithChildren {
  message: string;
  kind?: keyof typeof LOOKS;
}

/** A message in the page. Its children are the buttons that answer it. */
export function Notice({ message, kind = 'info', children }: Props): ReactNode {
  const styles = useStyles();
  const { icon, tone, role } = LOOKS[kind];
  useAnnouncement(role === 'alert' ? message : undefined);
  return (
    <Column gap="sm" style={[styles.notice, styles[kind]]}>
      <Row align="flex-start">
        <Icon name={icon} tone={tone} />
        <Text role={role}>{message}</Text>
      </Row>
      {children ? <Row wrap>{children}</Row> : null}
    </Column>
  );
}

const useStyles = makeStyles((palette) => ({
  notice: { padding: SPACE.md, borderRadius: RADIUS.md, borderWidth: 1 },
  info: { backgroundColor: palette.inset, borderColor: palette.line },
  caution: { backgroundColor: palette.cautionFill, borderColor: palette.cautionLine },
  lean: { backgroundColor: palette.leanFill, borderColor: palette.lean },
}));
