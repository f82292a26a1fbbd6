import { mapValues } from 'es-toolkit';
import { z } from 'zod';
import type { Coordinates, Place } from '../../utils/geography';
import { roundTo } from '../../utils/numbers';
import { parseCoordinate, splitCoordinates } from '../../utils/parseCoordinates';
import type { Locale } from '../i18n/locale';
import {
  isSameTrackName,
  MAX_TRACK_NAME_LENGTH,
  type Track,
  type TrackDraft,
  trackSchema,
} from '../logbook/track';
import { gpsAltitudeAt } from '../weather/altitude';
import { coordinatesSchema, type TrackPlace } from '../weather/place';
import {
  hasTypedNumber,
  isBlank,
  type NumberSpec,
  type NumberText,
  numberText,
  numberTexts,
  optionalNumbers,
  readNumbers,
} from './numberField';
import { optionalText } from './textField';
import { ALTITUDE_SPEC } from './weatherForm';

function coordinateSpec(axis: keyof Coordinates): NumberSpec {
  return {
    schema: coordinatesSchema.shape[axis],
    quantity: 'degrees',
    readNotation: (text) => parseCoordinate(text, axis),
  };
}

const COORDINATE_SPECS = { lat: coordinateSpec('lat'), lon: coordinateSpec('lon') };

export const TRACK_SPECS = {
  lengthM: { schema: trackSchema.shape.lengthM.unwrap(), quantity: 'length' },
  altitudeM: ALTITUDE_SPEC,
  ...COORDINATE_SPECS,
} satisfies Record<string, NumberSpec>;

export interface TrackForm extends Record<keyof typeof TRACK_SPECS, NumberText> {
  /** Of the log's track that the form was filled from. */
  id: string | null;
  name: string;
}

export function trackForm(track: TrackDraft | null | undefined, locale: Locale): TrackForm {
  const { lat = null, lon = null } = track?.coordinates ?? {};
  return {
    id: track?.id ?? null,
    name: track?.name ?? '',
    ...numberTexts(track && { ...track, lat, lon }, TRACK_SPECS, locale),
  };
}

function placeFrom(
  id: string | null,
  { lat, lon, altitudeM }: Record<keyof typeof TRACK_SPECS, number | null>,
): TrackPlace {
  const coordinates = lat === null || lon === null ? null : { lat, lon };
  return { ...(id !== null && { id }), coordinates, altitudeM };
}

/** Where the form says that the track is, even while the rest of it is incomplete. */
export function placeOf(form: TrackForm, locale: Locale): TrackPlace {
  return placeFrom(form.id, readNumbers(form, TRACK_SPECS, locale));
}

/** Whether it holds anything that picking a track could not bring back. */
export function isTrackTyped(form: TrackForm): boolean {
  const wasPicked = form.id !== null || form.lat.exact !== null;
  return hasTypedNumber(form, TRACK_SPECS) || (form.name.trim() !== '' && !wasPicked);
}

/** Where this field holds both coordinates, puts each in its own. */
export function withCoordinatesApart(form: TrackForm, field: keyof Coordinates): TrackForm | null {
  const halves = splitCoordinates(form[field].text);
  return halves && { ...form, ...mapValues(halves, (text) => ({ text, exact: null })) };
}

/** An altitude that is already there is likely better than the device's. */
export function atDevice(
  form: TrackForm,
  device: Place & { coordinates: Coordinates },
  locale: Locale,
): TrackForm {
  const { lat, lon } = device.coordinates;
  const gpsM = gpsAltitudeAt(device.coordinates, device);
  return {
    ...form,
    ...numberTexts({ lat: roundTo(lat, 4), lon: roundTo(lon, 4) }, COORDINATE_SPECS, locale),
    altitudeM: isBlank(form.altitudeM) ? numberText(gpsM, ALTITUDE_SPEC, locale) : form.altitudeM,
  };
}

/** Its name may be blank. */
export function trackFieldsSchema(locale: Locale): z.ZodType<TrackDraft, TrackForm> {
  return z
    .object({
      id: z.string().nullable(),
      name: optionalText(MAX_TRACK_NAME_LENGTH, locale),
      ...optionalNumbers(TRACK_SPECS, locale),
    })
    .transform(({ id, name, ...numbers }, context) => {
      const { lat, lon, lengthM } = numbers;
      if ((lat === null) !== (lon === null)) {
        const path = [lat === null ? 'lat' : 'lon'];
        context.addIssue({ code: 'custom', path, message: locale.t('track.needsBoth') });
      }
      return { name, lengthM, ...placeFrom(id, numbers) };
    });
}

/** For the track's own editor, where it needs a name that no other has. */
export function trackFormSchema(
  tracks: readonly Track[],
  locale: Locale,
): z.ZodType<TrackDraft, TrackForm> {
  const { t } = locale;
  function isNameFree({ id, name }: TrackDraft): boolean {
    const namesakes = tracks.filter((track) => isSameTrackName(track.name, name));
    return namesakes.length === 0 || namesakes.some((track) => track.id === id);
  }
  return trackFieldsSchema(locale)
    .refine(({ name }) => name !== '', { path: ['name'], error: t('fields.required') })
    .refine(isNameFree, { path: ['name'], error: t('track.nameTaken') });
}
