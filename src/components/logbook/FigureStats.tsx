import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useLocale } from '../../context/locale';
import { SPACE } from '../../context/theme';
import { FIGURES, type Figures } from '../../modules/pit/figures';
import { describeFigure } from '../../modules/wording/describeRun';
import { Row, Stat } from '../ui';

/** Those of a run's figures that are known. */
export function FigureStats({ figures }: { figures: Figures }): ReactNode {
  const locale = useLocale();
  const stats = FIGURES.flatMap((figure) => {
    const value = figures[figure];
    if (value === null) return [];
    const label = locale.t(`note.figures.${figure}`);
    return <Stat key={figure} label={label} value={describeFigure(figure, value, locale)} />;
  });
  if (stats.length === 0) return null;
  return (
    <Row wrap style={styles.stats}>
      {stats}
    </Row>
  );
}

const styles = StyleSheet.create({ stats: { columnGap: SPACE.xl, rowGap: SPACE.xs } });
