import type { ReactNode } from 'react';
import { Linking, StyleSheet } from 'react-native';
import { useLocale } from '../../context/locale';
import { Caption, Touchable } from '../ui';

/** Open-Meteo's licence asks for a link beside its values. */
export function OpenMeteoCredit(): ReactNode {
  const { t } = useLocale();
  return (
    <Touchable
      role="link"
      hitSlop={12}
      onPress={() => void Linking.openURL('https://open-meteo.com/')}
      style={styles.link}
    >
      <Caption style={styles.text}>{t('weather.credit')}</Caption>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { alignSelf: 'flex-start', paddingVertical: 3 },
  text: { textDecorationLine: 'underline' },
});
