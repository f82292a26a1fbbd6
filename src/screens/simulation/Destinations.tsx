import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { Button, IconButton, type IconName, type MenuItem, MenuSheet } from '../../components/ui';
import { useLocale } from '../../context/locale';
import { useLayout } from '../../context/useLayout';

type Destination = 'Logbook' | 'DayPlan' | 'Engines' | 'Tracks' | 'Recommendations' | 'Preferences';

/** The ways out of the home screen. The two of a race day have buttons of their own. */
export function Destinations(): ReactNode {
  const { t } = useLocale();
  const navigation = useNavigation();
  const { isWide } = useLayout();
  const [isMenuOpen, setMenuOpen] = useState(false);

  const item = (route: Destination, title: string, icon: IconName): MenuItem => ({
    title,
    icon,
    onPress: () => navigation.navigate(route),
  });
  const logbook = item('Logbook', t('logbook.title'), 'notebook-outline');
  const dayPlan = item('DayPlan', t('dayPlan.title'), 'weather-partly-cloudy');
  const others = [
    item('Engines', t('engines.title'), 'engine-outline'),
    item('Tracks', t('tracks.title'), 'map-marker-outline'),
    item('Recommendations', t('recommendations.title'), 'lightbulb-outline'),
    item('Preferences', t('preferences.title'), 'cog-outline'),
  ];

  return (
    <>
      {[logbook, dayPlan].map(({ title, ...button }) =>
        isWide ? (
          <Button key={title} kind="quiet" label={title} {...button} />
        ) : (
          <IconButton key={title} label={title} {...button} />
        ),
      )}
      <IconButton
        icon="dots-vertical"
        label={t('simulation.menu')}
        onPress={() => setMenuOpen(true)}
      />
      {isMenuOpen && (
        <MenuSheet
          label={t('simulation.menu')}
          items={[logbook, dayPlan, ...others]}
          onClose={() => setMenuOpen(false)}
        />
      )}
    </>
  );
}
