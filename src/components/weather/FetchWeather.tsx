import type { ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useFeedback } from '../../context/feedback';
import { useLocale } from '../../context/locale';
import { useIsOnline, useServices } from '../../context/services';
import { useAppSelector } from '../../context/store';
import { isFetchedElsewhere } from '../../modules/forms/venueForm';
import { type WeatherForm, weatherForm } from '../../modules/forms/weatherForm';
import {
  availableService,
  type Fetched,
  fetchWeather,
  hasCoordinates,
  type Place,
} from '../../modules/weather/fetchWeather';
import type { WeatherService } from '../../modules/weather/weatherSource';
import { AS_EDIT } from '../fields/useValidatedForm';
import { useLatestCallback } from '../hooks/useLatestCallback';
import { Button, Caption, Column, Notice } from '../ui';
import { FailureNotice } from './FailureNotice';
import { useRequest } from './useRequest';

interface Props {
  place: Place;
  trackName: string;
  isMainAction?: boolean;
  onFetched?: () => void;
  /** Another way to get weather, shown while offline and after a failure. */
  fallback?: ReactNode;
}

/** Fills the `weather` section of the surrounding form from the weather service. */
export function FetchWeather({
  place,
  trackName,
  isMainAction,
  onFetched,
  fallback,
}: Props): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const { notify } = useFeedback();
  const services = useServices();
  const isOnline = useIsOnline();
  const request = useRequest();
  const { control, getValues, setValue } = useFormContext<{ weather: WeatherForm }>();
  const form = useWatch({ control, name: 'weather' });
  const preferred = useAppSelector((state) =>
    availableService(services.weatherSources, state.preferences.weatherService),
  );

  const question = (): string => JSON.stringify([place, getValues('weather')]);

  const fill = useLatestCallback(({ weather, spot }: Fetched, asked: string) => {
    if (asked !== question()) return notify({ message: t('weather.lateReply') });
    setValue('weather', { ...weatherForm(weather, locale), fetchedFor: spot }, AS_EDIT);
    onFetched?.();
  });

  function fetchFrom(service: WeatherService): void {
    const asked = question();
    request.start(
      (signal) => fetchWeather(services, service, place, signal),
      (fetched) => fill(fetched, asked),
    );
  }

  const onlineLabel = request.isRunning ? t('weather.fetching') : t(`weather.fetch.${preferred}`);
  const trackLabel = trackName.trim()
    ? t('weather.forTrack', { name: trackName })
    : t('weather.forCoordinates');
  const isServiceAtFault =
    request.failure !== 'permissionDenied' && request.failure !== 'noPosition';
  return (
    <Column gap="sm">
      <Column gap="xs">
        <Button
          disabled={!isOnline}
          kind={isMainAction && isOnline ? 'primary' : 'secondary'}
          icon={isOnline ? 'access-point' : 'wifi-off'}
          isBusy={request.isRunning}
          label={isOnline ? onlineLabel : t('weather.offline')}
          onPress={() => !request.isRunning && fetchFrom(preferred)}
        />
        {isOnline && (
          <Caption centred>{hasCoordinates(place) ? trackLabel : t('weather.forHere')}</Caption>
        )}
      </Column>
      {isFetchedElsewhere(form, place) && (
        <Notice kind="caution" message={t('weather.elsewhere')} />
      )}
      <FailureNotice failure={request.failure} onRetry={() => fetchFrom(preferred)}>
        {preferred === 'station' && isServiceAtFault && (
          <Button grow label={t('weather.useModel')} onPress={() => fetchFrom('model')} />
        )}
      </FailureNotice>
      {(!isOnline || request.failure) && fallback}
    </Column>
  );
}
