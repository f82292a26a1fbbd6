import { z } from 'zod';
import type { Locale } from '../i18n/locale';
import { lapTimeSchema, MAX_TRACK_NAME_LENGTH, type Track, trackSchema } from '../logbook/track';
import type { Place } from '../weather/fetchWeather';
import {
  type NumberSpec,
  type NumberText,
  numberTexts,
  optionalNumbers,
  readNumbers,
} from './numberField';
import { optionalText } from './textField';

const { shape } = trackSchema;

export const LAP_TIME_SPEC: NumberSpec = {
  schema: lapTimeSchema,
  quantity: 'seconds',
  readPair: (minutes, seconds) =>
    Number.isInteger(minutes) && seconds < 60 ? minutes * 60 + seconds : null,
};

export const TRACK_SPECS = {
  lengthM: { schema: shape.lengthM, quantity: 'length' },
  lapTimeS: LAP_TIME_SPEC,
  maxSpeedKmh: { schema: shape.maxSpeedKmh.unwrap(), quantity: 'speed' },
  altitudeM: { schema: shape.altitudeM.unwrap(), quantity: 'length' },
  lat: { schema: shape.lat.unwrap(), quantity: 'degrees' },
  lon: { schema: shape.lon.unwrap(), quantity: 'degrees' },
} satisfies Record<string, NumberSpec>;

export interface TrackForm extends Record<keyof typeof TRACK_SPECS, NumberText> {
  name: string;
}

export function trackForm(track: Track | null, locale: Locale): TrackForm {
  return { name: track?.name ?? '', ...numberTexts(track, TRACK_SPECS, locale) };
}

/** What a fetch can use of the form, even while the rest of it is incomplete. */
export function placeOf(form: TrackForm, locale: Locale): Place {
  const { lat, lon, altitudeM } = readNumbers(form, TRACK_SPECS, locale);
  return { lat, lon, altitudeM };
}

/** Gives no track for a page that holds only coordinates: those serve a fetch and are not kept. */
export function trackFormSchema(locale: Locale): z.ZodType<Track | null, TrackForm> {
  const { t } = locale;
  return z
    .object({
      name: optionalText(MAX_TRACK_NAME_LENGTH, locale),
      ...optionalNumbers(TRACK_SPECS, locale),
    })
    .transform(({ lengthM, ...track }, context) => {
      const { name, lapTimeS, maxSpeedKmh, altitudeM, lat, lon } = track;
      const refuse = (field: keyof TrackForm, message: string): void =>
        context.addIssue({ code: 'custom', path: [field], message });

      if ((lat === null) !== (lon === null))
        refuse(lat === null ? 'lat' : 'lon', t('track.needsBoth'));
      if (
        name === '' &&
        [lengthM, lapTimeS, maxSpeedKmh, altitudeM].every((value) => value === null)
      )
        return null;
      if (name === '') refuse('name', t('track.needsName'));
      if (lengthM !== null) return { ...track, lengthM };
      refuse('lengthM', t('track.needsLength'));
      return z.NEVER;
    });
}
