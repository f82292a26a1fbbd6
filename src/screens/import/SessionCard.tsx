import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { SessionPreview } from '../../components/logger/SessionPreview';
import { SessionTitle } from '../../components/logger/SessionTitle';
import { Badge, Button, Caption, Card, Column, Divider, Notice, Row } from '../../components/ui';
import { useLocale } from '../../context/locale';
import { useLayout } from '../../context/useLayout';
import { useNow } from '../../context/useNow';
import type { Import, Placement } from '../../modules/pit/import/importPlan';
import { isWaiting } from '../../modules/pit/import/importRuns';
import { describeRun } from '../../modules/wording/describeRun';
import { RunChoice } from './RunChoice';
import { StartFields, StartQuestion } from './StartQuestion';

interface Props {
  placement: Placement;
  onAnswer: (answer: Partial<Import>) => void;
}

function statusOf(placement: Placement): 'waiting' | 'ready' | 'known' | 'repeated' {
  if (placement.kind === 'known' || placement.kind === 'repeated') return placement.kind;
  return isWaiting(placement) ? 'waiting' : 'ready';
}

function Questions({ placement, onAnswer }: Props): ReactNode {
  const { t } = useLocale();
  const { isWide } = useLayout();
  const { entry } = placement;
  const read = (
    <SessionPreview session={entry.session} onChange={(session) => onAnswer({ session })}>
      <StartFields parts="given" entry={entry} onAnswer={onAnswer} />
    </SessionPreview>
  );
  const asked = (
    <>
      <StartQuestion entry={entry} onAnswer={onAnswer} />
      {placement.kind === 'needsStart' && placement.isInFuture && (
        <Notice isCompact kind="caution" message={t('run.when.future')} />
      )}
      {'nearby' in placement && <RunChoice placement={placement} onAnswer={onAnswer} />}
    </>
  );

  return isWide ? (
    <Row align="flex-start" gap="xl">
      <Column fill>{read}</Column>
      <Column fill>{asked}</Column>
    </Row>
  ) : (
    <Column>
      <Column gap="xs">
        {read}
        <Divider />
      </Column>
      {asked}
    </Column>
  );
}

/** One file: what was read from it, and where it goes. */
export function SessionCard({ placement, onAnswer }: Props): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const navigation = useNavigation();
  const now = useNow();
  const { name, session } = placement.entry;
  const status = statusOf(placement);
  const startedAt = 'startedAt' in placement ? placement.startedAt : session.startedAt;

  return (
    <Card role="article" aria-label={name} isHighlighted={status === 'waiting'}>
      <SessionTitle name={name} session={session} startedAt={startedAt}>
        <Badge
          tone={status === 'waiting' ? 'caution' : 'text'}
          label={t(`logger.status.${status}`)}
        />
      </SessionTitle>
      {placement.kind === 'known' && (
        <Button
          icon="notebook-outline"
          label={describeRun(placement.run, now, locale)}
          onPress={() => navigation.navigate('Run', { runId: placement.run.id })}
        />
      )}
      {placement.kind === 'repeated' && <Caption>{t('logger.repeated')}</Caption>}
      {(status === 'waiting' || status === 'ready') && (
        <Questions placement={placement} onAnswer={onAnswer} />
      )}
    </Card>
  );
}
