import { type ReactNode, useState } from 'react';
import { useLocale } from '../../context/locale';
import { useServices } from '../../context/services';
import { useAppSelector } from '../../context/store';
import { useNow } from '../../context/useNow';
import { selectTrack } from '../../modules/logbook/selectors';
import { forecastWhatIf, type WhatIf } from '../../modules/pit/whatIf';
import { airAtTrack } from '../../modules/weather/airAtTrack';
import type { Air } from '../../modules/weather/airValue';
import { storedAirHere } from '../../modules/weather/fetchWeather';
import { hourAt } from '../../modules/weather/forecastHours';
import type { TrackPlace } from '../../modules/weather/place';
import { describeForecast } from '../../modules/wording/describeWeather';
import { Button, Caption, Column, Notice } from '../ui';
import { useRequest } from './useRequest';

interface Props {
  track: TrackPlace;
  onUse: (whatIf: WhatIf) => void;
}

/** Offers the day plan's forecast for this hour, for when no weather can be fetched. */
export function StoredForecastButton({ track, onUse }: Props): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const { locator } = useServices();
  const now = useNow();
  const request = useRequest();
  const [isRefused, setRefused] = useState(false);
  const forecast = useAppSelector((state) => state.forecast);
  const itsTrack = useAppSelector((state) => selectTrack(state, forecast?.trackId));
  const hour = forecast && hourAt(forecast, now);
  if (!forecast || !hour) return null;

  const described = describeForecast(forecast, itsTrack, now, locale);
  const take = (air: Air | null): void =>
    air
      ? onUse(forecastWhatIf({ ...hour, air: { ...air, trackId: track.id ?? air.trackId } }))
      : setRefused(true);

  if (isRefused)
    return <Notice kind="caution" message={t('air.forecastElsewhere', { forecast: described })} />;
  if (request.failure) {
    return (
      <Notice kind="caution" message={t('air.forecastUnplaced', { forecast: described })}>
        <Button
          grow
          label={t('air.forecastIsHere')}
          onPress={() => take(track.id ? airAtTrack(hour.air, track) : hour.air)}
        />
      </Notice>
    );
  }
  return (
    <Column gap="xs">
      <Button
        icon="weather-partly-cloudy"
        label={t('air.useForecast', { time: hour.start.time })}
        isBusy={request.isRunning}
        onPress={() => request.start(() => storedAirHere(hour.air, track, locator), take)}
      />
      <Caption centred>{described}</Caption>
    </Column>
  );
}
