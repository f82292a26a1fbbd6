import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { RunsBehind } from '../../components/engine/RunsBehind';
import { Chart } from '../../components/graph/Chart';
import { useRunName } from '../../components/logbook/useRunName';
import { Caption, Card, Column, Heading } from '../../components/ui';
import { useLocale } from '../../context/locale';
import { useAppSelector } from '../../context/store';
import { usePalette } from '../../context/theme';
import { useLayout } from '../../context/useLayout';
import { selectChartedRuns, selectMainJetLine } from '../../modules/history/jetByAir';
import type { Setup } from '../../modules/logbook/setup';
import { selectTarget } from '../../modules/pit/advice';
import { selectCountedRuns } from '../../modules/pit/judgedRuns';
import { describeLessons } from '../../modules/wording/describeAdvice';

interface Props {
  reference: Setup;
  densityNow: number | undefined;
}

export function JetByAir({ reference: { engineId, air }, densityNow }: Props): ReactNode {
  const locale = useLocale();
  const { t, format } = locale;
  const palette = usePalette();
  const navigation = useNavigation();
  const nameRun = useRunName();
  const { isWide, isShort } = useLayout();
  const line = useAppSelector((state) => selectMainJetLine(state, engineId, densityNow));
  const runs = useAppSelector((state) => selectChartedRuns(state, engineId));
  const counted = useAppSelector((state) => selectCountedRuns(state, engineId));
  const target = useAppSelector((state) =>
    selectTarget(state, engineId, densityNow ?? air.density),
  );
  const [thinnest, densest] = [line[0], line.at(-1)];
  if (!target || !thinnest || !densest) return null;

  const { fromMetric, title, decimals } = format.unit('airDensity');
  const agreement = t(counted.length > 0 ? 'engines.chart.agrees' : 'engines.chart.nothingLearnt');

  return (
    <Card role="group" aria-label={t('engines.chart.title')}>
      <Column gap="none">
        <Heading>{t('engines.chart.title')}</Heading>
        {runs.length > 0 && <Caption>{t('engines.chart.runs', { count: runs.length })}</Caption>}
      </Column>
      <Chart
        summary={t('engines.chart.summary', {
          least: format.fixed(thinnest.exact, 0),
          thin: format.air(thinnest.airDensity),
          most: format.fixed(densest.exact, 0),
          dense: format.air(densest.airDensity),
        })}
        height={isWide && !isShort ? 280 : 200}
        x={{
          format: (value) => format.fixed(value, Math.max(0, decimals - 1)),
          minSpan: 0,
          unit: title,
        }}
        y={{ format: String, minSpan: 12, isWhole: true }}
        lines={[
          {
            points: line.map(({ airDensity, exact }) => [fromMetric(airDensity), exact]),
            color: palette.primary,
          },
        ]}
        band={line.map(({ airDensity, min, max }) => ({
          x: fromMetric(airDensity),
          low: min,
          high: max,
        }))}
        rule={
          densityNow === undefined
            ? undefined
            : { x: fromMetric(densityNow), label: t('graph.now') }
        }
        marks={runs.map(({ run, mainJet, verdict }) => ({
          id: run.id,
          x: fromMetric(run.air.density),
          y: mainJet,
          verdict,
        }))}
        describeMark={nameRun}
        onOpen={(runId) => navigation.navigate('Run', { runId })}
      />
      <RunsBehind
        engineId={engineId}
        lessons={target.lessons}
        text={describeLessons(target.lessons, counted, locale) ?? agreement}
      />
    </Card>
  );
}
