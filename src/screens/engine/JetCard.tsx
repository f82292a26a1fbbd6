import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { useHandOver } from '../../components/hooks/useHandOver';
import { Button, Caption, Card, FoldButton, Heading, Row, Text } from '../../components/ui';
import { useLocale } from '../../context/locale';
import { useAppSelector } from '../../context/store';
import { makeStyles, RADIUS, SPACE } from '../../context/theme';
import { useLayout } from '../../context/useLayout';
import { selectJetCard } from '../../modules/history/jetByAir';
import type { Span } from '../../modules/jetting/dayPlan';
import type { Engine } from '../../modules/logbook/engine';
import type { Setup } from '../../modules/logbook/setup';
import { selectLikelyCarbs } from '../../modules/pit/fitted';
import { describeStanding } from '../../modules/wording/describeAdvice';
import {
  describeAirRange,
  describeOtherParts,
  describeSharedParts,
  jetCardText,
} from '../../modules/wording/describeJetCard';
import { describeTurns } from '../../modules/wording/describeJetting';

function CardRow({ row, rows, isNow }: { row: Span; rows: Span[]; isNow: boolean }): ReactNode {
  const styles = useStyles();
  const locale = useLocale();
  const { mainJet, clipPos, clipShim, airScrewTurns } = row.carb;
  const cells = [
    describeAirRange(row, locale),
    mainJet,
    `${clipPos}${clipShim ? '½' : ''}`,
    describeTurns(airScrewTurns),
  ];
  const otherParts = describeOtherParts(row, rows, locale);

  return (
    <Row role="row" aria-selected={isNow} wrap gap="none" style={[styles.row, isNow && styles.now]}>
      {cells.map((cell, index) => (
        <Text
          key={index}
          role="cell"
          variant="strong"
          tone={isNow ? 'primary' : 'text'}
          style={index === 0 ? styles.air : styles.part}
        >
          {cell}
        </Text>
      ))}
      {otherParts !== '' && (
        <Caption role="cell" style={styles.remark}>
          {otherParts}
        </Caption>
      )}
      {row.isLean && (
        <Caption role="cell" tone="lean" style={styles.remark}>
          {describeStanding(row, locale).label}
        </Caption>
      )}
    </Row>
  );
}

interface Props {
  engine: Engine;
  reference: Setup;
  densityNow: number | undefined;
}

/** What to fit for each range of air. A phone starts with the rows around today's. */
export function JetCard({ engine, reference, densityNow }: Props): ReactNode {
  const styles = useStyles();
  const locale = useLocale();
  const { t, format } = locale;
  const handOver = useHandOver();
  const { isWide } = useLayout();
  const rows = useAppSelector((state) => selectJetCard(state, engine.id, densityNow));
  const likely = useAppSelector((state) => selectLikelyCarbs(state, engine.id));
  const [showsAll, setShowsAll] = useState(false);

  const middle = rows.findIndex(
    ({ densities }) => (densityNow ?? reference.air.density) <= densities.max,
  );
  const nearest = isWide ? rows : rows.slice(Math.max(0, middle - 1), middle + 2);
  const headings = [
    format.unit('airDensity').title,
    t('stats.main'),
    t('engines.card.groove'),
    t('stats.airScrew'),
  ];

  return (
    <Card>
      <Row spread style={styles.header}>
        <Heading>{t('engines.card.title')}</Heading>
        <Button
          kind="quiet"
          icon="share-variant-outline"
          label={t('engines.card.share')}
          onPress={() =>
            void handOver((files, now) => files.shareText(jetCardText(engine, rows, now, locale)))
          }
        />
      </Row>
      <View role="table" aria-label={t('engines.card.title')}>
        <Row role="row" gap="none" align="flex-end" style={styles.headings}>
          {headings.map((heading, index) => (
            <Caption
              key={heading}
              role="columnheader"
              style={index === 0 ? styles.air : styles.part}
            >
              {heading}
            </Caption>
          ))}
        </Row>
        {(showsAll ? rows : nearest).map((row) => (
          <CardRow
            key={row.densities.min}
            row={row}
            rows={rows}
            isNow={densityNow !== undefined && row === rows[middle]}
          />
        ))}
      </View>
      <Caption style={styles.shared}>{describeSharedParts(rows, likely, locale)}</Caption>
      {nearest.length < rows.length && (
        <View style={styles.fold}>
          <FoldButton
            label={t('engines.card.all', { total: rows.length })}
            isOpen={showsAll}
            onToggle={setShowsAll}
          />
        </View>
      )}
    </Card>
  );
}

const useStyles = makeStyles((palette) => ({
  header: { marginVertical: -SPACE.sm, marginRight: -SPACE.xs },
  headings: { paddingHorizontal: SPACE.sm, paddingBottom: SPACE.xs },
  row: { padding: SPACE.sm, borderRadius: RADIUS.sm },
  now: { backgroundColor: palette.primaryFill },
  air: { width: '40%' },
  part: { width: '20%' },
  remark: { width: '100%', paddingLeft: '40%' },
  shared: { paddingHorizontal: SPACE.sm },
  fold: { marginVertical: -SPACE.sm },
}));
