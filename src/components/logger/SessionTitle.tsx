import { upperFirst } from 'es-toolkit';
import type { PropsWithChildren, ReactNode } from 'react';
import { useLocale } from '../../context/locale';
import { useNow } from '../../context/useNow';
import type { LoggerSession } from '../../modules/logger/session';
import { FORMAT_NAMES } from '../../modules/wording/describeLogger';
import { describeRunTime } from '../../modules/wording/describeRun';
import { dotted } from '../../utils/text';
import { Caption, Column, Heading, Row } from '../ui';

interface Props extends PropsWithChildren {
  /** The file's. */
  name: string;
  session: LoggerSession;
  startedAt: string | null;
}

/** When and where a session began, and what it was read from. Its children stand at the end. */
export function SessionTitle({ name, session, startedAt, children }: Props): ReactNode {
  const locale = useLocale();
  const now = useNow();
  const when = startedAt && upperFirst(describeRunTime(startedAt, now, locale));
  return (
    <Column gap="none">
      <Row spread wrap gap="xs">
        <Heading>{dotted(when, session.trackName) || locale.t('note.session')}</Heading>
        {children}
      </Row>
      <Caption numberOfLines={1}>{dotted(FORMAT_NAMES[session.format], name)}</Caption>
    </Column>
  );
}
