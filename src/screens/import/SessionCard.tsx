import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { SessionPreview } from '../../components/logger/SessionPreview';
import { SessionTitle } from '../../components/logger/SessionTitle';
import { Badge, Button, Caption, Card, Column, Divider, Row } from '../../components/ui';
import { useLocale } from '../../context/locale';
import { useLayout } from '../../context/useLayout';
import { useNow } from '../../context/useNow';
import type { Import, Placement } from '../../modules/pit/importPlan';
import { isWaiting } from '../../modules/pit/importRuns';
import { describeRun } from '../../modules/wording/describeRun';
import { RunChoice } from './RunChoice';
import { StartFields } from './StartFields';

interface Props {
  placement: Placement;
  onAnswer: (answer: Partial<Import>) => void;
}

const TONES = { waiting: 'caution', ready: 'primary', known: 'text', repeated: 'text' } as const;

function statusOf(placement: Placement): keyof typeof TONES {
  if (placement.kind === 'known' || placement.kind === 'repeated') return placement.kind;
  return isWaiting(placement) ? 'waiting' : 'ready';
}

function Questions({ placement, onAnswer }: Props): ReactNode {
  const { isWide } = useLayout();
  const read = (
    <Column fill={isWide} gap="none">
      <SessionPreview
        session={placement.entry.session}
        onChange={(session) => onAnswer({ session })}
      />
      <StartFields placement={placement} onAnswer={onAnswer} />
    </Column>
  );
  const run = 'nearby' in placement && <RunChoice placement={placement} onAnswer={onAnswer} />;

  return isWide ? (
    <Row align="flex-start" gap="xl">
      {read}
      <Column fill>{run}</Column>
    </Row>
  ) : (
    <Column>
      {read}
      {run && <Divider />}
      {run}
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
        <Badge tone={TONES[status]} label={t(`logger.status.${status}`)} />
      </SessionTitle>
      {placement.kind === 'known' && (
        <Button
          icon="notebook-outline"
          label={describeRun(placement.run, now, locale)}
          onPress={() => navigation.navigate('Run', { runId: placement.run.id })}
        />
      )}
      {placement.kind === 'repeated' && (
        <Caption>{t('logger.repeated', { name: placement.first.name })}</Caption>
      )}
      {(status === 'waiting' || status === 'ready') && (
        <Questions placement={placement} onAnswer={onAnswer} />
      )}
    </Card>
  );
}
