import { z } from 'zod';
import { greatCircleKm } from '../../utils/geography';
import type { Locale } from '../i18n/locale';
import type { Track } from '../logbook/track';
import { hasCoordinates, type Place } from '../weather/fetchWeather';
import type { Weather } from '../weather/weather';
import { hasTypedNumber, isBlank } from './numberField';
import { placeOf, TRACK_SPECS, type TrackForm, trackForm, trackFormSchema } from './trackForm';
import {
  hasFetchedPressure,
  WEATHER_SPECS,
  type WeatherForm,
  weatherForm,
  weatherFormSchema,
} from './weatherForm';

/** Where the kart runs, and the air there. */
export interface Venue {
  weather: Weather;
  track: Track | null;
}

export interface VenueForm {
  weather: WeatherForm;
  track: TrackForm;
}

/** Within this distance, the device's position and a track's count as one place. */
const SAME_PLACE_KM = 10;

export function venueForm(venue: Venue | undefined, locale: Locale): VenueForm {
  const { weather = null, track = null } = venue ?? {};
  const fetchedFor =
    track && hasCoordinates(track) ? { lat: track.lat, lon: track.lon, isTrack: true } : null;
  return {
    weather: { ...weatherForm(weather, locale), fetchedFor },
    track: trackForm(track, locale),
  };
}

/** Whether the place has changed since its weather was fetched. */
export function isFetchedElsewhere(weather: WeatherForm, place: Place): boolean {
  const { fetchedFor } = weather;
  if (!fetchedFor || !hasFetchedPressure(weather)) return false;
  return hasCoordinates(place)
    ? greatCircleKm(fetchedFor, place) > SAME_PLACE_KM
    : fetchedFor.isTrack;
}

/** Whether it holds anything that a tap could not bring back. */
export function hasTyping({ weather, track }: VenueForm): boolean {
  const isTrackTyped =
    hasTypedNumber(track, TRACK_SPECS) || (track.name !== '' && isBlank(track.lengthM));
  return isTrackTyped || hasTypedNumber(weather, WEATHER_SPECS) || !isBlank(weather.gaugeDensity);
}

/** Lets a form through only while its weather is that of its track. */
export function withWeatherOfItsTrack<Form extends VenueForm>(
  locale: Locale,
): z.ZodType<Form, Form> {
  return z
    .custom<Form>()
    .refine(({ weather, track }) => !isFetchedElsewhere(weather, placeOf(track, locale)), {
      path: ['weather', 'fetchedFor'],
    });
}

export function venueFormSchema(locale: Locale): z.ZodType<Venue, VenueForm> {
  return withWeatherOfItsTrack<VenueForm>(locale).pipe(
    z.object({ weather: weatherFormSchema(locale), track: trackFormSchema(locale) }),
  );
}
