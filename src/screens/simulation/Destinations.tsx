import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { Button, IconButton, type MenuItem, MenuSheet } from '../../components/ui';
import { useLocale } from '../../context/locale';
import { useLayout } from '../../context/useLayout';

/** The ways out of the home screen: spelled out where there is room, else in a menu. */
export function Destinations(): ReactNode {
  const { t } = useLocale();
  const navigation = useNavigation();
  const { isWide } = useLayout();
  const [isMenuOpen, setMenuOpen] = useState(false);

  const dayPlan: MenuItem = {
    title: t('dayPlan.title'),
    icon: 'weather-partly-cloudy',
    onPress: () => navigation.navigate('DayPlan'),
  };
  const recommendations: MenuItem = {
    title: t('recommendations.title'),
    icon: 'engine-outline',
    onPress: () => navigation.navigate('Recommendations'),
  };
  const preferences: MenuItem = {
    title: t('preferences.title'),
    icon: 'cog-outline',
    onPress: () => navigation.navigate('Preferences'),
  };

  if (isWide) {
    return (
      <>
        {[dayPlan, recommendations].map(({ title, ...item }) => (
          <Button key={title} kind="quiet" label={title} {...item} />
        ))}
        <IconButton
          icon={preferences.icon}
          label={preferences.title}
          onPress={preferences.onPress}
        />
      </>
    );
  }
  return (
    <>
      <IconButton icon={dayPlan.icon} label={dayPlan.title} onPress={dayPlan.onPress} />
      <IconButton
        icon="dots-vertical"
        label={t('simulation.menu')}
        onPress={() => setMenuOpen(true)}
      />
      {isMenuOpen && (
        <MenuSheet
          label={t('simulation.menu')}
          items={[dayPlan, recommendations, preferences]}
          onClose={() => setMenuOpen(false)}
        />
      )}
    </>
  );
}
