import { useFeedback } from '../../context/feedback';
import { useLocale } from '../../context/locale';
import { useServices } from '../../context/services';
import { useAppSelector } from '../../context/store';
import type { Air } from '../../modules/weather/airValue';
import { availableService, fetchWeather } from '../../modules/weather/fetchWeather';
import type { TrackPlace } from '../../modules/weather/place';
import type { WeatherService } from '../../modules/weather/weatherSource';
import { useLatestCallback } from '../hooks/useLatestCallback';
import { type Request, useRequest } from './useRequest';

export interface WeatherRequest extends Omit<Request, 'start'> {
  /** The one that the user prefers. */
  service: WeatherService;
  fetchFor: (track: TrackPlace, service?: WeatherService) => void;
  /** Drops a reply that is still on its way, so that it cannot overwrite what the user types. */
  yieldToTyping: () => void;
}

export function useWeatherRequest(onAir: (air: Air) => void): WeatherRequest {
  const { t } = useLocale();
  const { notify } = useFeedback();
  const services = useServices();
  const { start, ...request } = useRequest();
  const deliver = useLatestCallback(onAir);
  const preferred = useAppSelector((state) =>
    availableService(services.weatherSources, state.preferences.weatherService),
  );

  return {
    ...request,
    service: preferred,
    fetchFor(track, service) {
      if (request.isRunning) return;
      start((signal) => fetchWeather(services, service ?? preferred, track, signal), deliver);
    },
    yieldToTyping() {
      if (request.isRunning) notify({ message: t('weather.lateReply') });
      request.cancel();
    },
  };
}
