import { type ReactNode, useState } from 'react';
import { DayField } from '../../components/fields/DayField';
import { TimeField } from '../../components/fields/TimeField';
import { FuelSheet } from '../../components/jetting/FuelSheet';
import { PartsSheet } from '../../components/jetting/PartsSheet';
import { RunEngineSelect } from '../../components/logbook/RunEngineSelect';
import { TrackField } from '../../components/track/TrackField';
import { Card, Column, Divider, ListRow, Notice, Segmented } from '../../components/ui';
import { useLocale } from '../../context/locale';
import { useAppSelector } from '../../context/store';
import { useNow } from '../../context/useNow';
import { SURFACES } from '../../modules/logbook/run';
import { selectReplacesFitted } from '../../modules/pit/saveRun';
import { describeCarb, describeFuel } from '../../modules/wording/describeJetting';
import { describeAir } from '../../modules/wording/describeWeather';
import { deviceWallClock, type WallClock } from '../../utils/wallClock';
import { SessionField } from './SessionField';
import type { RunEdit } from './useRunEdit';

/** A control for each thing that Spillo filled in. */
export function Details({ edit, onEditAir }: { edit: RunEdit; onEditAir: () => void }): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const now = useNow();
  const [sheet, setSheet] = useState<'parts' | 'fuel' | null>(null);
  const { start, facts, correct } = edit;
  const replacesFitted = useAppSelector((state) => selectReplacesFitted(state, start, facts));
  const clock = deviceWallClock(new Date(facts.ranAt));
  const closeSheet = (): void => setSheet(null);
  const moveTo = ({ day, time }: WallClock): void =>
    correct({ ranAt: new Date(`${day}T${time}`).toISOString() });

  return (
    <>
      <SessionField edit={edit} />
      <Card isFlush>
        {facts.carb && (
          <>
            <ListRow
              leadsOn
              icon="wrench-outline"
              title={t('run.parts.title')}
              detail={describeCarb(facts.carb, null, locale)}
              onPress={() => setSheet('parts')}
            />
            <Divider />
          </>
        )}
        <ListRow
          leadsOn
          icon="weather-partly-cloudy"
          title={t('run.air.title')}
          detail={facts.air ? describeAir(facts.air, locale) : t('run.air.none')}
          onPress={onEditAir}
        />
        <Divider />
        <ListRow
          leadsOn
          icon="gas-station-outline"
          title={t('fuel.title')}
          detail={describeFuel(facts.fuel, locale)}
          onPress={() => setSheet('fuel')}
        />
      </Card>
      {replacesFitted && <Notice message={t('run.parts.becomeFitted')} />}
      <Column gap="sm">
        {start.kind !== 'note' && (
          <RunEngineSelect
            engineId={facts.engineId}
            onChange={(engineId) => correct({ engineId })}
          />
        )}
        <TrackField trackId={facts.trackId} onChange={(trackId) => correct({ trackId })} />
        <Segmented
          hideLabel
          label={t('note.surface')}
          segments={SURFACES.map((value) => ({ value, label: t(`note.surfaces.${value}`) }))}
          value={facts.surface}
          onChange={(surface) => correct({ surface })}
        />
        <DayField value={clock.day} today={now} onChange={(day) => moveTo({ ...clock, day })} />
        <TimeField value={clock.time} onChange={(time) => moveTo({ ...clock, time })} />
      </Column>
      {sheet === 'parts' && facts.carb && (
        <PartsSheet
          label={t('run.parts.title')}
          carb={facts.carb}
          confirmLabel={t('common.done')}
          onConfirm={(carb) => correct({ carb })}
          onClose={closeSheet}
        />
      )}
      {sheet === 'fuel' && (
        <FuelSheet fuel={facts.fuel} onSave={(fuel) => correct({ fuel })} onClose={closeSheet} />
      )}
    </>
  );
}
