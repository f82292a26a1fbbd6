import { type ReactNode, useMemo, useState } from 'react';
import { Page } from '../../components/layout/Page';
import { Screen } from '../../components/layout/Screen';
import { NeedsReference } from '../../components/logbook/NeedsReference';
import { SetupSelect } from '../../components/logbook/SetupSelect';
import { TrackSelect } from '../../components/track/TrackSelect';
import { Button, EmptyState, Grid, Notice } from '../../components/ui';
import { FailureNotice } from '../../components/weather/FailureNotice';
import { useRequest } from '../../components/weather/useRequest';
import { useLocale } from '../../context/locale';
import { useIsOnline, useServices } from '../../context/services';
import { useAppDispatch, useAppSelector } from '../../context/store';
import { useNow } from '../../context/useNow';
import { describeForecast } from '../../modules/wording/describeWeather';
import { selectKnownTracks, selectReference, selectSetup } from '../../modules/logbook/selectors';
import { fetchForecast, hasCoordinates, HERE } from '../../modules/weather/fetchWeather';
import { comingHours, hasPassed } from '../../modules/weather/forecastHours';
import { forecastFetched, storedForecastSchema } from '../../modules/weather/forecastSlice';
import type { ScreenProps } from '../routes';
import { Plan } from './Plan';

export function DayPlanScreen({ navigation }: ScreenProps<'DayPlan'>): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const services = useServices();
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const now = useNow();
  const request = useRequest();

  const forecast = useAppSelector((state) => state.forecast);
  // The plan is worked out again when an hour passes, not with every tick of the clock.
  const firstHour = forecast?.hours.find((hour) => !hasPassed(hour, now));
  const hours = useMemo(
    () => (forecast && firstHour ? comingHours(forecast, new Date(firstHour.time)) : []),
    [forecast, firstHour],
  );
  const tracks = useAppSelector(selectKnownTracks);
  const [track, setTrack] = useState(forecast?.track ?? null);
  const [baseId, setBaseId] = useState<string>();
  const base = useAppSelector((state) => selectSetup(state, baseId) ?? selectReference(state));
  if (!base) return <NeedsReference title={t('dayPlan.title')} help="dayPlan" />;

  const refresh = (): void =>
    request.start(
      async (signal) =>
        storedForecastSchema.parse({
          ...(await fetchForecast(services, track ?? HERE, signal)),
          track,
        }),
      (fetched) => dispatch(forecastFetched(fetched)),
    );

  const isForElsewhere = forecast !== null && forecast.track?.name !== track?.name;
  const fetchLabel = hours.length > 0 && !isForElsewhere ? 'dayPlan.refresh' : 'dayPlan.fetch';

  return (
    <Screen
      title={t('dayPlan.title')}
      subtitle={forecast ? describeForecast(forecast, now, locale) : undefined}
      help="dayPlan"
      footer={
        <Button
          grow
          kind="primary"
          icon={isOnline ? 'refresh' : 'wifi-off'}
          label={t(isOnline ? fetchLabel : 'dayPlan.offline')}
          isBusy={request.isRunning}
          disabled={!isOnline}
          onPress={() => !request.isRunning && refresh()}
        />
      }
    >
      <Page>
        <FailureNotice failure={request.failure} onRetry={refresh} />
        <Grid minWidth={200}>
          <SetupSelect label={t('adapt.base')} value={base} onChange={({ id }) => setBaseId(id)} />
          <TrackSelect
            tracks={tracks.filter(hasCoordinates)}
            name={track?.name ?? ''}
            noneLabel={t('dayPlan.here')}
            onChange={setTrack}
          />
        </Grid>
        {hours.length > 0 && isForElsewhere && (
          <Notice kind="caution" message={t('dayPlan.elsewhere')} />
        )}
        {hours.length > 0 ? (
          <Plan
            base={base}
            hours={hours}
            onOpenHour={(hour) =>
              navigation.navigate('Adapt', { baseId: base.id, forecastHour: hour.time })
            }
          />
        ) : (
          <EmptyState
            icon={forecast ? 'clock-alert-outline' : 'weather-partly-cloudy'}
            title={t(forecast ? 'dayPlan.expired.title' : 'dayPlan.empty.title')}
            message={t(forecast ? 'dayPlan.expired.message' : 'dayPlan.empty.message')}
          />
        )}
      </Page>
    </Screen>
  );
}
