import type { PropsWithChildren, ReactNode } from 'react';
import { makeStyles, RADIUS, SPACE } from '../../context/theme';
import { Row } from './Flex';
import { Icon } from './Icon';
import { Reveal } from './Reveal';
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
  /** A short line in the kind's own colour, for inside a card. */
  isCompact?: boolean;
  /**
   * Whether it scrolls into view when it appears on an open page. Only a full caution does so
   * unasked: the others follow steppers, which must not move under the finger.
   */
  reveals?: boolean;
}

/** A message in the page. Its children are the buttons that answer it. */
export function Notice({ message, kind = 'info', isCompact, reveals, children }: Props): ReactNode {
  const styles = useStyles();
  const { icon, tone, role } = LOOKS[kind];
  useAnnouncement(role === 'alert' ? message : undefined);
  return (
    <Reveal
      onlyIfNew
      when={reveals ?? (kind === 'caution' && !isCompact)}
      gap="sm"
      style={[styles.notice, styles[kind], isCompact && styles.compact]}
    >
      <Row align="flex-start">
        <Icon name={icon} tone={tone} />
        <Text role={role} variant={isCompact ? 'strong' : 'body'} tone={isCompact ? tone : 'text'}>
          {message}
        </Text>
      </Row>
      {children ? <Row wrap>{children}</Row> : null}
    </Reveal>
  );
}

const useStyles = makeStyles((palette) => ({
  notice: { padding: SPACE.md, borderRadius: RADIUS.md, borderWidth: 1 },
  compact: { paddingHorizontal: 10, paddingVertical: SPACE.sm, borderWidth: 0 },
  info: { backgroundColor: palette.inset, borderColor: palette.line },
  caution: { backgroundColor: palette.cautionFill, borderColor: palette.cautionLine },
  lean: { backgroundColor: palette.leanFill, borderColor: palette.lean },
}));
