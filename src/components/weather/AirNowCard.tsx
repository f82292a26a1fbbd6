import { type ReactNode, useState } from 'react';
import { Keyboard } from 'react-native';
import { useLocale } from '../../context/locale';
import { useIsOnline } from '../../context/services';
import { useAppDispatch, useAppSelector } from '../../context/store';
import { useNow } from '../../context/useNow';
import { chooseVenue, recordAirNow, selectAirNow, selectTrackNow } from '../../modules/pit/venue';
import { setupWhatIf, type WhatIf } from '../../modules/pit/whatIf';
import type { Air } from '../../modules/weather/airValue';
import { atCorrectedAltitude } from '../../modules/weather/altitude';
import { UNKNOWN_PLACE } from '../../modules/weather/place';
import type { WeatherService } from '../../modules/weather/weatherSource';
import { describeLapsedAir } from '../../modules/wording/describeWeather';
import { SetupSheet } from '../logbook/SetupSheet';
import { Button, Caption, Card, IconButton, Row } from '../ui';
import { AirSummary } from './AirSummary';
import { AltitudeQuestion } from './AltitudeQuestion';
import { FetchWeather } from './FetchWeather';
import { LiveAirFields } from './LiveAirFields';
import { RefreshButton } from './RefreshButton';
import { StoredForecastButton } from './StoredForecastButton';
import type { TargetAir } from './useTargetAir';
import { useWeatherRequest } from './useWeatherRequest';
import { VenueFields } from './VenueFields';

/** The air that Adapt answers for. It stays open while there is none, or the user is at work in it. */
export function AirNowCard({ target }: { target: TargetAir }): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const now = useNow();
  const lastReading = useAppSelector((state) => state.airNow);
  const airNow = useAppSelector((state) => selectAirNow(state, now));
  const trackNow = useAppSelector((state) => selectTrackNow(state, now));
  const place = trackNow ?? UNKNOWN_PLACE;
  const { shown, track, surface, isWhatIf, setWhatIf } = target;

  const [isEditing, setEditing] = useState(false);
  const [isBorrowing, setBorrowing] = useState(false);
  const [replyCount, setReplyCount] = useState(0);

  function record(air: Air | null): void {
    dispatch(recordAirNow(air));
    setWhatIf(null);
  }

  const request = useWeatherRequest((air) => {
    record(atCorrectedAltitude(air, lastReading));
    setReplyCount(replyCount + 1);
  });

  function fetchAir(service?: WeatherService): void {
    setEditing(false);
    request.fetchFor(place, service);
  }

  function noteTyping(): void {
    setEditing(true);
    setWhatIf(null);
    request.yieldToTyping();
  }

  function fold(): void {
    Keyboard.dismiss();
    setEditing(false);
    if (request.failure) request.cancel();
  }

  function suppose(whatIf: WhatIf): void {
    request.cancel();
    setWhatIf(whatIf);
    fold();
  }

  const question = shown && track && !target.air && (
    <AltitudeQuestion key={track.id} track={track} offeredM={shown.place.altitudeM} />
  );

  if (shown && !isEditing && !request.failure) {
    return (
      <Card role="group" aria-label={t('air.title')}>
        <AirSummary air={shown} target={target}>
          {isWhatIf ? (
            <IconButton icon="close" label={t('air.leaveWhatIf')} onPress={() => setWhatIf(null)} />
          ) : (
            <RefreshButton isBusy={request.isRunning} onPress={() => fetchAir()} />
          )}
          <IconButton
            icon="pencil-outline"
            label={t('air.edit')}
            onPress={() => setEditing(true)}
          />
        </AirSummary>
        {question}
      </Card>
    );
  }

  return (
    <Card role="group" aria-label={t('air.title')}>
      <FetchWeather isMainAction={!shown} request={request} onFetch={fetchAir} />
      {lastReading && !airNow && !isEditing && (
        <Caption centred>{describeLapsedAir(lastReading, now, locale)}</Caption>
      )}
      <VenueFields
        trackId={trackNow?.id ?? null}
        surface={surface}
        onChange={(choice) => dispatch(chooseVenue(choice))}
        onOpen={() => setEditing(true)}
      />
      <LiveAirFields
        key={replyCount}
        start={airNow}
        track={place}
        onAir={record}
        onEdited={noteTyping}
      />
      {question}
      {(!isOnline || request.failure) && (
        <StoredForecastButton key={`forecast-${trackNow?.id}`} track={place} onUse={suppose} />
      )}
      <Row spread wrap gap="none">
        <Button
          kind="quiet"
          icon="history"
          label={t('air.ofSetup')}
          onPress={() => setBorrowing(true)}
        />
        {shown && <Button kind="quiet" icon="chevron-up" label={t('common.done')} onPress={fold} />}
      </Row>
      {isBorrowing && (
        <SetupSheet
          label={t('air.ofSetup')}
          onChoose={(setup) => suppose(setupWhatIf(setup))}
          onClose={() => setBorrowing(false)}
        />
      )}
    </Card>
  );
}
