import type { PropsWithChildren, ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { TrackFormPicker } from '../../components/track/TrackFormPicker';
import { FetchWeather } from '../../components/weather/FetchWeather';
import { useVenueEdit, type VenueWeather } from '../../components/weather/useVenueWeather';
import { WeatherFields } from '../../components/weather/WeatherFields';
import { WeatherOrigin } from '../../components/weather/WeatherOrigin';
import { useLocale } from '../../context/locale';
import { placeOf } from '../../modules/forms/trackForm';
import { afterAltitudeTyped, afterPicking, type VenueForm } from '../../modules/forms/venueForm';
import { airOf, type WeatherField } from '../../modules/forms/weatherForm';
import { describeFetchPlace } from '../../modules/wording/describeWeather';
import { AirCard } from './AirCard';
import { TrackCorrectionNotice } from './TrackCorrectionNotice';

interface Props extends PropsWithChildren {
  weather: VenueWeather;
  /** Stands below the fields, so that it never moves one that is being typed in. */
  notice?: ReactNode;
}

export function WeatherPage({ weather: { request }, notice, children }: Props): ReactNode {
  const locale = useLocale();
  const edit = useVenueEdit();
  const [form, track] = useWatch<VenueForm, ['weather', 'track']>({ name: ['weather', 'track'] });
  const place = placeOf(track, locale);
  const air = airOf(form, place, locale);

  function follow(field: WeatherField): void {
    request.yieldToTyping();
    if (field === 'altitudeM') edit((venue) => afterAltitudeTyped(venue, locale));
  }

  return (
    <>
      <TrackFormPicker onPick={(picked) => edit((venue) => afterPicking(venue, picked, locale))} />
      <FetchWeather
        request={request}
        caption={describeFetchPlace(place, track.name, locale)}
        onFetch={(service) => request.fetchFor(place, service)}
      />
      <WeatherFields track={place} onEdited={follow} />
      {air && <WeatherOrigin air={air} hidesHeight={form.basis.kind === 'typed'} />}
      <TrackCorrectionNotice />
      {notice}
      <AirCard air={air} />
      {children}
    </>
  );
}
