import { type ReactNode, useState } from 'react';
import { RunAirSheet } from '../../components/logbook/RunAirSheet';
import { RunSummary } from '../../components/logbook/RunSummary';
import { Button, Card, Notice, Row } from '../../components/ui';
import { useLocale } from '../../context/locale';
import { useAppDispatch, useAppSelector } from '../../context/store';
import { editRun } from '../../modules/logbook/runEdits';
import { selectRunsNeedingAir } from '../../modules/pit/judgedRuns';

/** Asks, one run at a time, for the air of lean runs that the answer cannot yet stay clear of. */
export function LeanRunsWithoutAir({ engineId }: { engineId: string }): ReactNode {
  const { t } = useLocale();
  const dispatch = useAppDispatch();
  const [run] = useAppSelector((state) => selectRunsNeedingAir(state, engineId));
  const [isOpen, setOpen] = useState(false);
  if (!run) return null;

  return (
    <Card role="group" aria-label={t('adapt.needsAir.title')}>
      <Notice isCompact kind="caution" message={t('adapt.needsAir.message')} />
      <RunSummary run={run} />
      <Row align="stretch">
        <Button
          grow
          label={t('adapt.needsAir.leaveOut')}
          onPress={() => dispatch(editRun(run.id, { isLeftOut: true }))}
        />
        <Button
          grow
          kind="primary"
          label={t('adapt.needsAir.enter')}
          onPress={() => setOpen(true)}
        />
      </Row>
      {isOpen && <RunAirSheet run={run} onClose={() => setOpen(false)} />}
    </Card>
  );
}
