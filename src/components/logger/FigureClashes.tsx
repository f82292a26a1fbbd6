import { xor } from 'es-toolkit';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLocale } from '../../context/locale';
import { SPACE } from '../../context/theme';
import type { LoggerSession } from '../../modules/logger/session';
import type { Figure } from '../../modules/pit/figures';
import { clashingFigures, type HeldFigures } from '../../modules/pit/import/loggedSession';
import { describeFigure } from '../../modules/wording/describeRun';
import { CheckRow, Text } from '../ui';

interface Props {
  held: HeldFigures;
  session: LoggerSession;
  replaced: readonly Figure[];
  onChange: (replaced: Figure[]) => void;
}

/** Offers the logger's value for each typed figure that differs from it. */
export function FigureClashes({ held, session, replaced, onChange }: Props): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const clashes = clashingFigures(held, session);
  if (clashes.length === 0) return null;

  return (
    <View>
      <Text>{t('logger.clash.title')}</Text>
      <View style={styles.rows}>
        {clashes.map(({ figure, typed, read }) => (
          <CheckRow
            key={figure}
            title={t(`note.figures.${figure}`)}
            detail={t('logger.clash.replace', {
              typed: describeFigure(figure, typed, locale),
              read: describeFigure(figure, read, locale),
            })}
            isChecked={replaced.includes(figure)}
            onPress={() => onChange(xor(replaced, [figure]))}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ rows: { marginHorizontal: -SPACE.md } });
