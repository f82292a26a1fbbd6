import { type ReactNode, useState } from 'react';
import { EngineSelect } from '../../components/engine/EngineSelect';
import { Page } from '../../components/layout/Page';
import { Panes } from '../../components/layout/Panes';
import { Screen } from '../../components/layout/Screen';
import { NeedsReference } from '../../components/logbook/NeedsReference';
import { TrackField } from '../../components/track/TrackField';
import { Button } from '../../components/ui';
import { AltitudeQuestion } from '../../components/weather/AltitudeQuestion';
import { FailureNotice } from '../../components/weather/FailureNotice';
import { useRequest } from '../../components/weather/useRequest';
import { useLocale } from '../../context/locale';
import { useIsOnline, useServices } from '../../context/services';
import { useAppDispatch, useAppSelector } from '../../context/store';
import { useLayout } from '../../context/useLayout';
import { useNow } from '../../context/useNow';
import { selectReference, selectTrack } from '../../modules/logbook/selectors';
import { selectTrackNow } from '../../modules/pit/venue';
import { forecastFetched } from '../../modules/pit/venueSlice';
import { fetchForecast } from '../../modules/weather/fetchWeather';
import type { Hour } from '../../modules/weather/forecastHours';
import { UNKNOWN_PLACE } from '../../modules/weather/place';
import { describeForecast } from '../../modules/wording/describeWeather';
import type { ScreenProps } from '../routes';
import { Days } from './Days';
import { NoPlan } from './NoPlan';
import { PartsForPlan } from './PartsForPlan';
import { TrackHoursField } from './TrackHoursField';
import { usePlan } from './usePlan';

export function DayPlanScreen({ navigation }: ScreenProps<'DayPlan'>): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const services = useServices();
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const { isSplit } = useLayout();
  const now = useNow();
  const request = useRequest();

  const reference = useAppSelector(selectReference);
  const forecast = useAppSelector((state) => state.forecast);
  // Planning for the next track must not move today's runs there, so the choice is this screen's own.
  const [chosenId, setChosenId] = useState<string | null>();
  const track = useAppSelector((state) =>
    chosenId === undefined
      ? (selectTrackNow(state, now) ?? selectTrack(state, forecast?.trackId))
      : selectTrack(state, chosenId),
  );
  const trackId = track?.id ?? null;
  const { trackHours, plan } = usePlan(reference, track, now);
  if (!reference) return <NeedsReference title={t('dayPlan.title')} help="dayPlan" />;

  const refresh = (): void =>
    request.start(
      (signal) => fetchForecast(services, track ?? UNKNOWN_PLACE, signal),
      (fetched) => dispatch(forecastFetched(fetched)),
    );

  function chooseTrack(id: string | null): void {
    request.cancel();
    setChosenId(id);
  }

  function openHour({ time }: Hour): void {
    // Adapt takes the hour to the forecast's track, which may have been a neighbour of this one.
    if (forecast && forecast.trackId !== trackId)
      dispatch(forecastFetched({ ...forecast, trackId }));
    navigation.navigate('Adapt', { forecastHour: time });
  }

  const fetchLabel = plan ? 'dayPlan.refresh' : 'dayPlan.fetch';
  const days = plan ? (
    <Days plan={plan} onOpenHour={openHour} />
  ) : (
    <NoPlan hasForecast={forecast !== null} trackHours={trackHours} track={track} />
  );

  return (
    <Screen
      title={t('dayPlan.title')}
      subtitle={forecast && trackHours ? describeForecast(forecast, track, now, locale) : undefined}
      help="dayPlan"
      footer={
        <Button
          grow
          kind="primary"
          icon={isOnline ? 'refresh' : 'wifi-off'}
          label={t(isOnline ? fetchLabel : 'dayPlan.offline')}
          isBusy={request.isRunning}
          disabled={!isOnline || track?.coordinates === null}
          onPress={() => !request.isRunning && refresh()}
        />
      }
    >
      <Panes pinned={isSplit && days} isPinnedLast>
        <Page>
          <FailureNotice failure={request.failure} onRetry={refresh} />
          <TrackField trackId={trackId} noneLabel={t('dayPlan.here')} onChange={chooseTrack} />
          <EngineSelect />
          {plan && track?.altitudeM === null && (
            <AltitudeQuestion key={trackId} track={track} offeredM={forecast?.altitudeM ?? null} />
          )}
          {plan && <PartsForPlan plan={plan} />}
          {!isSplit && days}
          {trackHours && <TrackHoursField />}
        </Page>
      </Panes>
    </Screen>
  );
}
