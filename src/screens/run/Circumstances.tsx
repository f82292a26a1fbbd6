import { isEqual } from 'es-toolkit';
import { type ReactNode, useState } from 'react';
import { PartsChoice } from '../../components/logbook/PartsChoice';
import { Button, Card, Notice } from '../../components/ui';
import { AirSheet } from '../../components/weather/AirSheet';
import { useLocale } from '../../context/locale';
import { useAppSelector } from '../../context/store';
import { useLayout } from '../../context/useLayout';
import { selectTrack } from '../../modules/logbook/selectors';
import { selectAirFor } from '../../modules/pit/runAir';
import { airCorrection, selectPartsAskedAt } from '../../modules/pit/runFacts';
import type { Air } from '../../modules/weather/airValue';
import { Details } from './Details';
import { SummaryCard } from './SummaryCard';
import type { RunEdit } from './useRunEdit';

/** When, where and on what the run was: in brief, open to correction, and with what is missing. */
export function Circumstances({ edit }: { edit: RunEdit }): ReactNode {
  const { t } = useLocale();
  const { isWide } = useLayout();
  const { start, facts, corrections, correct } = edit;
  const { air } = facts;
  const [isOpen, setOpen] = useState(isWide && facts.logged === null);
  const [isEditingAir, setEditingAir] = useState(false);
  const track = useAppSelector((state) => selectTrack(state, facts.trackId));
  const likelyAir = useAppSelector((state) => air ?? selectAirFor(state, facts), isEqual);
  const askedAt = useAppSelector((state) => selectPartsAskedAt(state, start, corrections));
  const editAir = (): void => setEditingAir(true);
  const giveAir = (given: Air): void => correct(airCorrection(facts, given));

  return (
    <>
      <SummaryCard facts={facts} isOpen={isOpen} onToggle={setOpen} onAddAir={editAir} />
      {askedAt !== null && (
        <Card isHighlighted={facts.carb === null}>
          <PartsChoice
            engineId={facts.engineId}
            ranAt={askedAt}
            answer={corrections}
            onAnswer={correct}
          />
        </Card>
      )}
      {air && facts.isAirAssumed && (
        <Notice kind="caution" reveals={false} message={t('run.air.assumedHint')}>
          <Button grow label={t('run.air.confirm')} onPress={() => giveAir(air)} />
          <Button grow label={t('run.air.change')} onPress={editAir} />
        </Notice>
      )}
      {isOpen && <Details edit={edit} onEditAir={editAir} />}
      {isEditingAir && (
        <AirSheet
          air={likelyAir}
          track={track}
          moment={facts.ranAt}
          onSave={giveAir}
          onClose={() => setEditingAir(false)}
        />
      )}
    </>
  );
}
