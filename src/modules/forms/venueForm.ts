import { z } from 'zod';
import { keysOf } from '../../utils/keysOf';
import type { Locale } from '../i18n/locale';
import type { SetupDraft } from '../logbook/setup';
import { isSameTrackName, speedSchema, type Track, type TrackDraft } from '../logbook/track';
import type { Air } from '../weather/airValue';
import { UNKNOWN_PLACE } from '../weather/place';
import { LAP_TIME_SPEC } from './notations';
import {
  isBlank,
  type NumberSpec,
  type NumberText,
  numberTexts,
  optionalNumbers,
  readNumber,
} from './numberField';
import { placeOf, TRACK_SPECS, trackFieldsSchema, type TrackForm, trackForm } from './trackForm';
import { afterTrackChange, weatherForm } from './weatherEdits';
import {
  airOf,
  ALTITUDE_SPEC,
  isPressureInDoubt,
  weatherFaults,
  type WeatherForm,
} from './weatherForm';

/** These stand on the track's page, but belong to the setup. */
export const PACE_SPECS = {
  lapTimeS: LAP_TIME_SPEC,
  maxSpeedKmh: { schema: speedSchema, quantity: 'speed' },
} satisfies Record<string, NumberSpec>;
type Pace = keyof typeof PACE_SPECS;

/** The wizard's last two pages. They are one form, because air has to suit its track. */
export interface VenueForm {
  weather: WeatherForm;
  track: TrackForm & Record<Pace, NumberText>;
}

type VenueFields = Pick<SetupDraft, 'air' | 'track' | Pace>;

export function venueForm(draft: Partial<VenueFields>, locale: Locale): VenueForm {
  const { air = null, lapTimeS = null, maxSpeedKmh = null } = draft;
  const track = trackForm(draft.track, locale);
  return {
    weather: weatherForm(air, placeOf(track, locale), locale),
    track: { ...track, ...numberTexts({ lapTimeS, maxSpeedKmh }, PACE_SPECS, locale) },
  };
}

/** The air that may be jetted for: none while it is incomplete, in doubt or another place's. */
export function airSoFar({ weather, track }: VenueForm, locale: Locale): Air | null {
  return isPressureInDoubt(weather, locale) ? null : airOf(weather, placeOf(track, locale), locale);
}

export function withTrack(form: VenueForm, fields: Partial<TrackForm>, locale: Locale): VenueForm {
  const track = { ...form.track, ...fields };
  return { track, weather: afterTrackChange(form.weather, placeOf(track, locale), locale) };
}

export function afterPicking(form: VenueForm, track: TrackDraft | null, locale: Locale): VenueForm {
  const { basis } = form.weather;
  // A setup that only loses its track keeps its air.
  const weather =
    !track && basis.kind === 'saved'
      ? { ...form.weather, basis: { ...basis, track: UNKNOWN_PLACE } }
      : form.weather;
  return withTrack({ ...form, weather }, trackForm(track, locale), locale);
}

/** A typed name that a track of the log has means that track, which fills in what is blank. */
export function afterNaming(form: VenueForm, tracks: readonly Track[], locale: Locale): VenueForm {
  const namesakes = tracks.filter(({ name }) => isSameTrackName(name, form.track.name));
  const [known] = namesakes;
  if (!known || namesakes.some(({ id }) => id === form.track.id)) return form;

  const filled = trackForm(known, locale);
  for (const field of keysOf(TRACK_SPECS)) {
    const isOtherTracks = form.track.id !== null && form.track[field].exact !== null;
    if (!isBlank(form.track[field]) && !isOtherTracks) filled[field] = form.track[field];
  }
  return withTrack(form, filled, locale);
}

/** A place has one altitude, so correcting it beside the weather corrects the track's too. */
export function afterAltitudeTyped(form: VenueForm, locale: Locale): VenueForm {
  const { altitudeM } = form.weather;
  if (isBlank(form.track.altitudeM) || readNumber(altitudeM, ALTITUDE_SPEC, locale) === null)
    return form;
  return { ...form, track: { ...form.track, altitudeM } };
}

/** Gives no track for a page that holds only a position, which serves a fetch. */
function trackPageSchema(locale: Locale): z.ZodType<Omit<VenueFields, 'air'>, VenueForm['track']> {
  return z
    .intersection(trackFieldsSchema(locale), z.object(optionalNumbers(PACE_SPECS, locale)))
    .refine(({ name, lengthM }) => name !== '' || lengthM === null, {
      path: ['name'],
      error: locale.t('track.needsName'),
    })
    .transform(({ lapTimeS, maxSpeedKmh, ...track }) => ({
      track: track.name === '' ? null : track,
      lapTimeS,
      maxSpeedKmh,
    }));
}

/** A doubted pressure passes as measured, so ask before saving. */
export function venueFormSchema(locale: Locale): z.ZodType<VenueFields, VenueForm> {
  const pageSchema = trackPageSchema(locale);
  return z.custom<VenueForm>().transform(({ weather, track }, context) => {
    const place = placeOf(track, locale);
    for (const [field, message] of Object.entries(weatherFaults(weather, place, locale)))
      context.addIssue({ code: 'custom', path: ['weather', field], message });

    const page = pageSchema.safeParse(track);
    for (const { path, message } of page.error?.issues ?? [])
      context.addIssue({ code: 'custom', path: ['track', ...path], message });

    const air = airOf(weather, place, locale);
    return air && page.success ? { air, ...page.data } : z.NEVER;
  });
}
