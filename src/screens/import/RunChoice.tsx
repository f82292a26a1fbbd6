import type { ReactNode } from 'react';
import { RadioQuestion } from '../../components/fields/RadioQuestion';
import { FigureClashes } from '../../components/logger/FigureClashes';
import { PartsChoice } from '../../components/logbook/PartsChoice';
import { RunEngineSelect } from '../../components/logbook/RunEngineSelect';
import { TrackField } from '../../components/track/TrackField';
import { Heading, RadioRow } from '../../components/ui';
import { useLocale } from '../../context/locale';
import { useAppSelector } from '../../context/store';
import { useNow } from '../../context/useNow';
import type { Import, TimedPlacement } from '../../modules/pit/import/importPlan';
import { selectTrackIdOf } from '../../modules/pit/import/importRuns';
import { describeCarb } from '../../modules/wording/describeJetting';
import { describeRun } from '../../modules/wording/describeRun';
import { dotted } from '../../utils/text';

interface Props {
  placement: TimedPlacement;
  onAnswer: (answer: Partial<Import>) => void;
}

function NewRunFields({ placement, onAnswer }: Props): ReactNode {
  const { entry, endedAt } = placement;
  const trackId = useAppSelector((state) => selectTrackIdOf(state, placement));
  return (
    <>
      <RunEngineSelect engineId={entry.engineId} onChange={(engineId) => onAnswer({ engineId })} />
      <TrackField trackId={trackId} onChange={(id) => onAnswer({ trackId: id })} />
      <PartsChoice engineId={entry.engineId} ranAt={endedAt} answer={entry} onAnswer={onAnswer} />
    </>
  );
}

/** The run that a session joins, or the engine and parts of the one that it becomes. */
export function RunChoice({ placement, onAnswer }: Props): ReactNode {
  const locale = useLocale();
  const { t, format } = locale;
  const now = useNow();
  const engines = useAppSelector((state) => state.logbook.engines);
  const { entry, nearby, kind } = placement;
  const joined = placement.kind === 'joins' ? placement.run : undefined;

  return (
    <>
      {nearby.length === 0 ? (
        <Heading>{t('logger.newRun')}</Heading>
      ) : (
        <RadioQuestion question={t('logger.whichRun')}>
          {nearby.map((run) => (
            <RadioRow
              key={run.id}
              title={describeRun(run, now, locale)}
              detail={dotted(
                engines[run.engineId]?.name,
                describeCarb(run.carb, run.carb, locale),
                run.bestLapS !== null && format.lapTime(run.bestLapS),
              )}
              isChecked={run.id === joined?.id}
              onPress={() => onAnswer({ runId: run.id })}
            />
          ))}
          <RadioRow
            title={t('logger.newRun')}
            isChecked={kind === 'new'}
            onPress={() => onAnswer({ runId: null })}
          />
        </RadioQuestion>
      )}
      {joined && (
        <FigureClashes
          held={joined}
          session={entry.session}
          replaced={entry.replaced?.[joined.id] ?? []}
          onChange={(figures) => onAnswer({ replaced: { [joined.id]: figures } })}
        />
      )}
      {kind === 'new' && <NewRunFields placement={placement} onAnswer={onAnswer} />}
    </>
  );
}
