import { type ReactNode, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { AS_EDIT } from '../../components/fields/useValidatedForm';
import { SetupSelect } from '../../components/logbook/SetupSelect';
import { SetupSheet } from '../../components/logbook/SetupSheet';
import { KnownTrackField } from '../../components/track/KnownTrackField';
import { TrackFields } from '../../components/track/TrackFields';
import { Button, Grid, Heading, Row } from '../../components/ui';
import { FetchWeather } from '../../components/weather/FetchWeather';
import { WeatherFields } from '../../components/weather/WeatherFields';
import { useLocale } from '../../context/locale';
import { useAppSelector, useAppStore } from '../../context/store';
import { placeOf } from '../../modules/forms/trackForm';
import { type Venue, venueForm } from '../../modules/forms/venueForm';
import { weatherForm } from '../../modules/forms/weatherForm';
import { selectKnownTracks, selectWeatherOf } from '../../modules/logbook/selectors';
import type { Setup } from '../../modules/logbook/setup';
import { GaugeField } from './GaugeField';
import { StoredForecastButton } from './StoredForecastButton';
import { useTargetForm } from './useTargetForm';

interface Props {
  base: Setup;
  onChooseBase: (base: Setup) => void;
  /** The weather was filled in at one go. */
  onFilled: () => void;
  onEdited: () => void;
}

export function TargetFields({ base, onChooseBase, onFilled, onEdited }: Props): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const store = useAppStore();
  const { control, setValue, getFieldState } = useTargetForm();
  const track = useWatch({ control, name: 'track' });
  const hasTracks = useAppSelector((state) => selectKnownTracks(state).length > 0);
  const [isBorrowing, setBorrowing] = useState(false);
  const [showsTrack, setShowsTrack] = useState(() => getFieldState('track').invalid);

  function borrowWeather(setup: Setup): void {
    setValue('weather', weatherForm(selectWeatherOf(store.getState(), setup), locale), AS_EDIT);
    onFilled();
  }

  function fillWithTrack(venue: Venue): void {
    const filled = venueForm(venue, locale);
    if (venue.track) setValue('track', filled.track, AS_EDIT);
    setValue('weather', filled.weather, AS_EDIT);
    onFilled();
  }

  return (
    <>
      <Grid minWidth={200}>
        <SetupSelect label={t('adapt.base')} value={base} onChange={onChooseBase} />
        {hasTracks && <KnownTrackField />}
      </Grid>
      <FetchWeather
        isMainAction
        place={placeOf(track, locale)}
        trackName={track.name}
        onFetched={onFilled}
        fallback={<StoredForecastButton onUse={fillWithTrack} />}
      />
      <WeatherFields onEdited={onEdited}>
        <GaugeField base={base} onEdited={onEdited} />
      </WeatherFields>
      <Row wrap gap="none">
        <Button
          grow
          kind="quiet"
          icon="history"
          label={t('adapt.fromSetup')}
          onPress={() => setBorrowing(true)}
        />
        {!showsTrack && (
          <Button
            grow
            kind="quiet"
            icon="map-marker-plus-outline"
            label={t('adapt.enterTrack')}
            onPress={() => setShowsTrack(true)}
          />
        )}
      </Row>
      {showsTrack && <Heading>{t('track.title')}</Heading>}
      {showsTrack && <TrackFields />}
      {isBorrowing && (
        <SetupSheet
          label={t('adapt.fromSetup')}
          onChoose={borrowWeather}
          onClose={() => setBorrowing(false)}
        />
      )}
    </>
  );
}
