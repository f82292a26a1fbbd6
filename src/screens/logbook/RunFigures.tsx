import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Badge, Caption, Icon, Row, Text } from '../../components/ui';
import { useLocale } from '../../context/locale';
import { SPACE } from '../../context/theme';
import { hasKnownAir, type Run } from '../../modules/logbook/run';
import { describeNeedleAndClip, NO_VALUE } from '../../modules/wording/describeJetting';
import { describeFigure, describeMixture, runTitle } from '../../modules/wording/describeRun';
import { keysOf } from '../../utils/keysOf';
import { dotted } from '../../utils/text';

interface Props {
  run: Run;
  isFastest: boolean;
  remarks: string;
}

function BestLap({ run: { bestLapS }, isFastest }: Omit<Props, 'remarks'>): ReactNode {
  const { t, format } = useLocale();
  if (bestLapS === null) return null;
  const lap = format.lapTime(bestLapS);
  if (!isFastest) return <Text>{lap}</Text>;
  return (
    <Row accessible role="img" aria-label={t('logbook.fastest', { lap })} gap="xs">
      <Text variant="strong" tone="primary">
        {lap}
      </Text>
      <Icon name="timer-outline" size={16} tone="primary" />
    </Row>
  );
}

function Mixture({ run }: { run: Run }): ReactNode {
  const words = describeMixture(run, useLocale());
  return words && <Badge {...words} />;
}

function Rating({ run: { rating } }: { run: Run }): ReactNode {
  const { t } = useLocale();
  if (rating === null) return null;
  return (
    <Row accessible role="img" aria-label={t('note.rated', { rating })} gap="none">
      <Icon name="star" size={16} tone="primary" />
      <Text tone="primary">{rating}</Text>
    </Row>
  );
}

/** A run on a phone. */
export function RunLines({ run, isFastest, remarks }: Props): ReactNode {
  const locale = useLocale();
  const { format } = locale;
  const { carb, peakExhaustC } = run;
  const air = hasKnownAir(run) ? run.air : null;
  return (
    <>
      <Row>
        <Row fill wrap style={styles.title}>
          <Caption>{format.time(run.ranAt)}</Caption>
          <Text variant="strong">{runTitle(run.session, locale)}</Text>
          <Mixture run={run} />
        </Row>
        <BestLap run={run} isFastest={isFastest} />
      </Row>
      <Row spread>
        <Caption tone="text">
          {dotted(
            String(carb.mainJet),
            describeNeedleAndClip(carb),
            air && format.air(air.density),
            peakExhaustC !== null && describeFigure('peakExhaustC', peakExhaustC, locale),
          )}
        </Caption>
        <Rating run={run} />
      </Row>
      {remarks !== '' && <Caption numberOfLines={1}>{remarks}</Caption>}
    </>
  );
}

/** A run as a row of the table. */
export function RunCells({ run, isFastest, remarks }: Props): ReactNode {
  const locale = useLocale();
  const { format } = locale;
  const { carb, peakExhaustC } = run;
  const air = hasKnownAir(run) ? run.air : null;
  return (
    <>
      <Row gap="none">
        <Caption style={columns.time}>{format.time(run.ranAt)}</Caption>
        <Text style={columns.session}>{runTitle(run.session, locale)}</Text>
        <Text variant="strong" style={columns.main}>
          {carb.mainJet}
        </Text>
        <Text style={columns.needle}>{describeNeedleAndClip(carb)}</Text>
        <Text style={columns.air}>{air ? format.amount('airDensity', air.density) : NO_VALUE}</Text>
        <Row style={columns.lap}>
          <BestLap run={run} isFastest={isFastest} />
        </Row>
        <Text style={columns.exhaust}>
          {peakExhaustC !== null && format.amount('temperature', peakExhaustC, 0)}
        </Text>
        <Row style={columns.mixture}>
          <Mixture run={run} />
        </Row>
        <Row style={columns.rating}>
          <Rating run={run} />
        </Row>
      </Row>
      {remarks !== '' && (
        <Caption numberOfLines={1} style={styles.underSession}>
          {remarks}
        </Caption>
      )}
    </>
  );
}

export function ColumnHeadings(): ReactNode {
  const { t, format } = useLocale();
  const headings: Record<keyof typeof columns, string> = {
    time: t('logbook.time'),
    session: t('note.session'),
    main: t('stats.main'),
    needle: t('stats.needle'),
    air: format.unit('airDensity').title,
    lap: t('note.figures.bestLapS'),
    exhaust: `${t('logbook.exhaust')}, ${format.unit('temperature').symbol}`,
    mixture: t('note.mixture'),
    rating: t('logbook.rating'),
  };
  return (
    <Row aria-hidden gap="none" align="flex-end" style={styles.headings}>
      {keysOf(headings).map((column) => (
        <Caption key={column} style={columns[column]}>
          {headings[column]}
        </Caption>
      ))}
    </Row>
  );
}

const columns = StyleSheet.create({
  time: { width: '7%' },
  session: { width: '16%' },
  main: { width: '8%' },
  needle: { width: '13%' },
  air: { width: '8%' },
  lap: { width: '13%' },
  exhaust: { width: '12%' },
  mixture: { width: '17%' },
  rating: { width: '6%' },
});

const styles = StyleSheet.create({
  title: { rowGap: 0 },
  underSession: { marginLeft: '7%' },
  headings: { paddingHorizontal: SPACE.md, paddingTop: SPACE.sm },
});
