import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { Chart } from '../../components/graph/Chart';
import type { Axis } from '../../components/graph/chartData';
import { useRunName } from '../../components/logbook/useRunName';
import { Caption, Card, Segmented, Text } from '../../components/ui';
import { useLocale } from '../../context/locale';
import { useAppSelector } from '../../context/store';
import { useLayout } from '../../context/useLayout';
import { CHARTED_FIGURES, type ChartedFigure, mixturePoints } from '../../modules/history/mixture';
import type { Run, Surface } from '../../modules/logbook/run';
import { selectTrack } from '../../modules/logbook/selectors';
import { describeFigure } from '../../modules/wording/describeRun';
import { dotted } from '../../utils/text';

/** Peak exhaust or best lap against the mixture at full throttle. */
export function MixtureChart({
  runs,
  surface,
}: {
  runs: readonly Run[];
  surface: Surface;
}): ReactNode {
  const locale = useLocale();
  const { t, format } = locale;
  const { isWide, isShort } = useLayout();
  const navigation = useNavigation();
  const nameRun = useRunName();
  const logbook = useAppSelector((state) => state.logbook);
  const [figure, setFigure] = useState<ChartedFigure>('peakExhaustC');

  const isLap = figure === 'bestLapS';
  const points = mixturePoints({ logbook }, runs, figure, surface);
  const leanFirst = [...points].sort((a, b) => a.mixturePct - b.mixturePct);
  const [leanest, richest] = [leanFirst[0], leanFirst.at(-1)];
  const { fromMetric, symbol } = format.unit(isLap ? 'seconds' : 'temperature');
  const y: Axis = isLap
    ? { format: format.lapTime, minSpan: 1 }
    : { format: String, minSpan: 40, isWhole: true };
  const caption = dotted(
    t(`logbook.chart.${figure}`, { unit: symbol }),
    isLap && selectTrack({ logbook }, leanest?.run.trackId)?.name,
    t(`logbook.chart.${surface}`, { count: points.length }),
  );

  return (
    <Card role="group" aria-label={t('logbook.views.chart')}>
      <Segmented
        hideLabel
        label={t('logbook.views.chart')}
        segments={CHARTED_FIGURES.map((value) => ({ value, label: t(`note.figures.${value}`) }))}
        value={figure}
        onChange={setFigure}
      />
      {leanest && richest ? (
        <>
          <Caption>{caption}</Caption>
          <Chart
            summary={`${caption}. ${t('logbook.chart.ends', {
              lean: describeFigure(figure, leanest.value, locale),
              rich: describeFigure(figure, richest.value, locale),
            })}`}
            height={isWide && !isShort ? 340 : 240}
            x={{
              format: (pct) => `${format.signed(pct, 0)}\u00a0%`,
              minSpan: 6,
              isWhole: true,
              showsMixture: true,
            }}
            y={y}
            marks={points.map(({ run, mixturePct, value, verdict }) => ({
              id: run.id,
              x: mixturePct,
              y: fromMetric(value),
              verdict,
            }))}
            describeMark={nameRun}
            onOpen={(runId) => navigation.navigate('Run', { runId })}
          />
        </>
      ) : (
        <Text tone="muted">{t('logbook.chart.empty')}</Text>
      )}
    </Card>
  );
}
