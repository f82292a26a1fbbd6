import { type ReactNode, useReducer, useState } from 'react';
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
import { useLatestCallback } from '../hooks/useLatestCallback';
import { SetupSheet } from '../logbook/SetupSheet';
import { Button, Caption, Card, IconButton, Row } from '../ui';
import { AirSummary, WhatIfLabel } from './AirSummary';
import { AltitudeQuestion } from './AltitudeQuestion';
import { FetchWeather } from './FetchWeather';
import { LiveAirFields } from './LiveAirFields';
import { RefreshButton } from './RefreshButton';
import { StoredForecastButton } from './StoredForecastButton';
import type { TargetAir } from './useTargetAir';
import { useWeatherRequest } from './useWeatherRequest';
import { type VenueChoice, VenueFields } from './VenueFields';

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
  const hasLapsed = lastReading !== null && airNow === null;
  const place = trackNow ?? UNKNOWN_PLACE;
  const { shown, track, surface, isWhatIf, setWhatIf } = target;

  const [work, setWork] = useState<'none' | 'choosing' | 'typing'>('none');
  const [isBorrowing, setBorrowing] = useState(false);
  const [fieldsKey, refillFields] = useReducer((key: number) => key + 1, 0);

  function record(air: Air | null): void {
    dispatch(recordAirNow(air));
    setWhatIf(null);
  }

  const request = useWeatherRequest((air) => {
    record(atCorrectedAltitude(air, lastReading));
    refillFields();
  });

  function fetchAir(service?: WeatherService): void {
    setWork('none');
    request.fetchFor(place, service);
  }

  // These two keep their identity, so that starting a fetch renders no field again.
  const noteTyping = useLatestCallback(() => {
    setWork('typing');
    setWhatIf(null);
    request.yieldToTyping();
  });

  const changeVenue = useLatestCallback((choice: VenueChoice) => {
    dispatch(chooseVenue(choice));
    if (!('trackId' in choice)) return;
    setWhatIf(null);
    // The last reading, refused at the track before, may be this one's.
    if (hasLapsed && work !== 'typing') refillFields();
  });

  function fold(): void {
    Keyboard.dismiss();
    setWork('none');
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

  if (shown && work === 'none' && !request.failure) {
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
            onPress={() => setWork('choosing')}
          />
        </AirSummary>
        {question}
      </Card>
    );
  }

  return (
    <Card role="group" aria-label={t('air.title')}>
      <WhatIfLabel whatIf={target.whatIf} />
      {/* Once the user types, the large button gives its room to the answer. */}
      {work !== 'typing' && (
        <FetchWeather isMainAction={!shown} request={request} onFetch={fetchAir} />
      )}
      <VenueFields
        trackId={trackNow?.id ?? null}
        surface={surface}
        onChange={changeVenue}
        onOpen={() => setWork((last) => (last === 'none' ? 'choosing' : last))}
      />
      <LiveAirFields
        key={fieldsKey}
        start={airNow}
        track={place}
        onAir={record}
        onEdited={noteTyping}
      />
      {hasLapsed && <Caption>{describeLapsedAir(lastReading, now, locale)}</Caption>}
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
        <Row gap="none">
          {work === 'typing' && isOnline && (
            <IconButton
              icon="access-point"
              tone="primary"
              label={t(`weather.fetch.${request.service}`)}
              onPress={() => fetchAir()}
            />
          )}
          {shown && (
            <Button kind="quiet" icon="chevron-up" label={t('common.done')} onPress={fold} />
          )}
        </Row>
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
