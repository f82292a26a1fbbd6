import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Button, EmptyState, type IconName } from '../../components/ui';
import { useLocale } from '../../context/locale';
import type { Track } from '../../modules/logbook/track';
import type { TrackHours } from '../../modules/pit/plan';

const ICONS = {
  empty: 'weather-partly-cloudy',
  unplaced: 'map-marker-question-outline',
  elsewhere: 'map-marker-off-outline',
  expired: 'clock-alert-outline',
  outOfRange: 'thermometer-alert',
} satisfies Record<string, IconName>;

interface Props {
  hasForecast: boolean;
  trackHours: TrackHours | null;
  track: Track | undefined;
}

function reasonFor({ hasForecast, trackHours, track }: Props): keyof typeof ICONS {
  if (track?.coordinates === null) return 'unplaced';
  if (!trackHours) return hasForecast ? 'elsewhere' : 'empty';
  return trackHours.outOfRangeCount > 0 ? 'outOfRange' : 'expired';
}

/** Why there is no plan to show. */
export function NoPlan(props: Props): ReactNode {
  const { t } = useLocale();
  const navigation = useNavigation();
  const reason = reasonFor(props);
  return (
    <EmptyState
      icon={ICONS[reason]}
      title={t(`dayPlan.${reason}.title`)}
      message={t(`dayPlan.${reason}.message`)}
    >
      {reason === 'unplaced' && (
        <Button
          icon="pencil-outline"
          label={t('tracks.edit')}
          onPress={() => navigation.navigate('Track', { trackId: props.track?.id })}
        />
      )}
    </EmptyState>
  );
}
