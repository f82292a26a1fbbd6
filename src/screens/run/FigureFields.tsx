import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { NumberFields } from '../../components/fields/NumberFields';
import { Column, Heading, Row } from '../../components/ui';
import { useLocale } from '../../context/locale';
import { useAppSelector } from '../../context/store';
import { SPACE } from '../../context/theme';
import { FIGURE_SPECS } from '../../modules/forms/runForm';
import { selectRunsOfEngine } from '../../modules/logbook/runSelectors';
import type { Figure } from '../../modules/pit/figures';
import { runBefore } from '../../modules/pit/runsAround';
import { describeFigure } from '../../modules/wording/describeRun';
import { ImportButton } from './ImportButton';
import type { RunEdit } from './useRunEdit';

const MAIN_ROWS: Figure[][] = [
  ['bestLapS', 'lapCount'],
  ['peakExhaustC', 'peakWaterC', 'peakRpm'],
];
const FURTHER_ROWS: Figure[][] = [['topSpeedKmh', 'minutes']];

/** Each with the value of the engine's run before it beneath. */
function FigureRows({
  edit: { start, facts },
  rows,
}: {
  edit: RunEdit;
  rows: Figure[][];
}): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const edited = start.kind === 'saved' ? start.run : undefined;
  const last = useAppSelector((state) =>
    runBefore(selectRunsOfEngine(state, facts.engineId), facts.ranAt, edited),
  );

  function hintOf(figure: Figure): string | undefined {
    if (figure === 'minutes') return t('run.minutesHint');
    const value = last?.[figure] ?? null;
    return value === null
      ? undefined
      : t('run.last', { value: describeFigure(figure, value, locale) });
  }

  return (
    <NumberFields
      specs={FIGURE_SPECS}
      rows={rows}
      labelOf={(figure) => t(`note.figures.${figure}`)}
      hintOf={hintOf}
    />
  );
}

export function MainFigures({ edit }: { edit: RunEdit }): ReactNode {
  const { t } = useLocale();
  return (
    <Column gap="none">
      <Row spread wrap gap="none" style={styles.heading}>
        <Heading>{t('run.figures')}</Heading>
        <ImportButton edit={edit} />
      </Row>
      <FigureRows edit={edit} rows={MAIN_ROWS} />
    </Column>
  );
}

export function FurtherFigures({ edit }: { edit: RunEdit }): ReactNode {
  return <FigureRows edit={edit} rows={FURTHER_ROWS} />;
}

// The button's height leaves room enough above the heading.
const styles = StyleSheet.create({ heading: { marginTop: -SPACE.xs } });
