import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card, Heading, ListRow } from '../../components/ui';
import { useLocale } from '../../context/locale';
import { useAppDispatch } from '../../context/store';
import { SPACE } from '../../context/theme';
import { correctFitted } from '../../modules/pit/fitted';
import { describeCarb } from '../../modules/wording/describeJetting';
import type { Advice } from './Advice';

/** One tap says what is in the carburettor now. The arrows then run from that. */
export function WhichIsIn({ advice: { engineId, likely } }: { advice: Advice }): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const dispatch = useAppDispatch();
  const carbs = likely.map(({ carb }) => carb);

  return (
    <Card isFlush role="group" aria-label={t('fitted.question')}>
      <Heading style={styles.heading}>{t('fitted.question')}</Heading>
      {likely.map(({ from, carb }) => (
        <ListRow
          key={from}
          icon="wrench-outline"
          title={describeCarb(carb, carbs, locale)}
          detail={t(`fitted.likely.${from}`)}
          onPress={() => dispatch(correctFitted(engineId, carb))}
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: SPACE.md, paddingTop: SPACE.md },
});
