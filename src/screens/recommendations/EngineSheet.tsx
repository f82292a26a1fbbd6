import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { RunSummary } from '../../components/logbook/RunSummary';
import { Button, Caption, Card, Column, Grid, Sheet, Stat } from '../../components/ui';
import { useLocale } from '../../context/locale';
import { useAppSelector } from '../../context/store';
import { SPACE } from '../../context/theme';
import { describeValue } from '../../modules/wording/describeJetting';
import type { Recommendation } from '../../modules/jetting/recommendations';
import { modelName } from '../../modules/logbook/engine';
import { selectBaselineOf } from '../../modules/pit/recall';
import type { Routes } from '../routes';

const FIGURES = [
  'mainJet',
  'needle',
  'clipPos',
  'atomiser',
  'airScrewTurns',
  'idleJet',
  'idleDiffuser',
  'slideCutaway',
] as const;

interface Props {
  row: Recommendation;
  onCreate: (from: Routes['Setup']) => void;
  onClose: () => void;
}

/** An engine's starting points: the user's own best run first, then the table's. */
export function EngineSheet({ row, onCreate, onClose }: Props): ReactNode {
  const locale = useLocale();
  const { t, format } = locale;
  const { engineBrand: brand, engineModel: model, source } = row;
  const baseline = useAppSelector((state) => selectBaselineOf(state, { brand, model }));

  return (
    <Sheet label={modelName({ brand, model })} onClose={onClose}>
      <Column style={styles.content}>
        {baseline && (
          <Card isHighlighted title={t('recommendations.yourBaseline')}>
            <RunSummary run={baseline} />
            <Button
              kind="primary"
              label={t('recommendations.createFromBaseline')}
              onPress={() => onCreate({ runId: baseline.id })}
            />
          </Card>
        )}
        <Card title={t(`recommendations.sources.${source}.title`)}>
          <Grid columns={3} minWidth={96}>
            {FIGURES.map((factor) => (
              <Stat
                key={factor}
                label={t(`factors.${factor}`)}
                value={describeValue(factor, row.carb[factor], locale)}
              />
            ))}
            <Stat
              label={t('stats.air', { unit: format.unit('airDensity').title })}
              value={format.amount('airDensity', row.airDensity)}
            />
          </Grid>
          <Caption>{t(`recommendations.sources.${source}.text`)}</Caption>
          <Button
            kind={baseline ? 'secondary' : 'primary'}
            label={t('recommendations.create')}
            onPress={() => onCreate({ brand, model })}
          />
        </Card>
      </Column>
    </Sheet>
  );
}

const styles = StyleSheet.create({ content: { paddingHorizontal: SPACE.sm } });
