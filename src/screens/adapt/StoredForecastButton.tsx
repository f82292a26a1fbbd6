import type { ReactNode } from 'react';
import { Button, Caption, Column } from '../../components/ui';
import { useLocale } from '../../context/locale';
import { useAppSelector } from '../../context/store';
import { useNow } from '../../context/useNow';
import type { Venue } from '../../modules/forms/venueForm';
import { describeForecast } from '../../modules/wording/describeWeather';
import { hourAt } from '../../modules/weather/forecastHours';

/** Offers the day plan's forecast for this hour, for when no weather can be fetched. */
export function StoredForecastButton({ onUse }: { onUse: (venue: Venue) => void }): ReactNode {
  const locale = useLocale();
  const now = useNow();
  const forecast = useAppSelector((state) => state.forecast);
  const hour = forecast && hourAt(forecast, now);
  if (!forecast || !hour) return null;

  return (
    <Column gap="xs">
      <Button
        kind="primary"
        icon="weather-partly-cloudy"
        label={locale.t('adapt.useForecast', { time: hour.start.time })}
        onPress={() => onUse({ weather: hour.weather, track: forecast.track })}
      />
      <Caption centred>{describeForecast(forecast, now, locale)}</Caption>
    </Column>
  );
}
