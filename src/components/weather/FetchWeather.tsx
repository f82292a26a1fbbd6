import type { ReactNode } from 'react';
import { useLocale } from '../../context/locale';
import { useIsOnline } from '../../context/services';
import type { WeatherService } from '../../modules/weather/weatherSource';
import { Button, Caption, Column } from '../ui';
import { FailureNotice } from './FailureNotice';
import type { WeatherRequest } from './useWeatherRequest';

interface Props {
  request: WeatherRequest;
  onFetch: (service?: WeatherService) => void;
  /** Says which place it fetches for. */
  caption?: string;
  isMainAction?: boolean;
}

/** The button that fetches the weather, and why that failed. */
export function FetchWeather({ request, onFetch, caption, isMainAction }: Props): ReactNode {
  const { t } = useLocale();
  const isOnline = useIsOnline();
  const { isRunning, failure, service } = request;
  const onlineLabel = isRunning ? t('weather.fetching') : t(`weather.fetch.${service}`);
  const isServiceAtFault = failure !== 'permissionDenied' && failure !== 'noPosition';

  return (
    <Column gap="sm">
      <Column gap="xs">
        <Button
          disabled={!isOnline}
          kind={isMainAction && isOnline ? 'primary' : 'secondary'}
          icon={isOnline ? 'access-point' : 'wifi-off'}
          isBusy={isRunning}
          label={isOnline ? onlineLabel : t('weather.offline')}
          onPress={() => onFetch()}
        />
        {isOnline && caption !== undefined && <Caption centred>{caption}</Caption>}
      </Column>
      <FailureNotice failure={failure} onRetry={() => onFetch()}>
        {service === 'station' && isServiceAtFault && (
          <Button grow label={t('weather.useModel')} onPress={() => onFetch('model')} />
        )}
      </FailureNotice>
    </Column>
  );
}
