import type { Locale } from '../i18n/locale';
import type { Air } from '../weather/airValue';
import { atCorrectedAltitude } from '../weather/altitude';
import type { TrackPlace } from '../weather/place';
import { isTyped, numberText, numberTexts, readNumber } from './numberField';
import {
  airOf,
  ALTITUDE_SPEC,
  atAltitude,
  type Basis,
  BY_HAND,
  CONDITION_SPECS,
  CONDITIONS,
  type PressureKind,
  type WeatherField,
  type WeatherForm,
} from './weatherForm';

// Every way in which a weather form starts and changes.

function filledFrom(basis: Basis & { air: Air }, locale: Locale): WeatherForm {
  const { conditions, place } = basis.air;
  return {
    ...numberTexts(conditions, CONDITION_SPECS, locale),
    altitudeM: numberText(place.altitudeM, ALTITUDE_SPEC, locale),
    basis,
  };
}

/** Starts from a record's own air, or with nothing but the track's altitude. */
export function weatherForm(air: Air | null, track: TrackPlace, locale: Locale): WeatherForm {
  if (air) return filledFrom({ kind: 'saved', air, track }, locale);
  return {
    ...numberTexts(null, CONDITION_SPECS, locale),
    altitudeM: numberText(track.altitudeM, ALTITUDE_SPEC, locale),
    basis: { kind: 'typed', pressureKind: null, readAt: null },
  };
}

/** Shows the pressure that the form's air has at the form's altitude. */
function withMovedPressure(form: WeatherForm, locale: Locale): WeatherForm {
  if (form.basis.kind === 'typed') return form;
  const moved = atAltitude(form.basis.air, readNumber(form.altitudeM, ALTITUDE_SPEC, locale));
  if (!moved?.conditions) return form;
  const { pressureHpa } = numberTexts(moved.conditions, CONDITION_SPECS, locale);
  return { ...form, pressureHpa };
}

/** The track was picked or corrected. If it has no altitude, the last track's does not linger. */
export function afterTrackChange(
  form: WeatherForm,
  track: TrackPlace,
  locale: Locale,
): WeatherForm {
  if (track.altitudeM === null && isTyped(form.altitudeM)) return form;
  const ownM = form.basis.kind === 'typed' ? null : form.basis.air.place.altitudeM;
  const altitudeM = numberText(track.altitudeM ?? ownM, ALTITUDE_SPEC, locale);
  return withMovedPressure({ ...form, altitudeM }, locale);
}

export function afterFetch(
  form: WeatherForm,
  fetched: Air,
  track: TrackPlace,
  locale: Locale,
): WeatherForm {
  const air = atCorrectedAltitude(fetched, airOf(form, track, locale));
  return afterTrackChange(filledFrom({ kind: 'fetched', air }, locale), track, locale);
}

function readAtOf(basis: Basis): string | null {
  return basis.kind === 'typed' ? basis.readAt : basis.air.readAt;
}

export function withPressureKind(form: WeatherForm, pressureKind: PressureKind): WeatherForm {
  return { ...form, basis: { kind: 'typed', pressureKind, readAt: readAtOf(form.basis) } };
}

/** Correcting a figure leaves the air as old as it was. Typing all three makes a new reading. */
export function afterTyping(
  form: WeatherForm,
  field: WeatherField,
  now: Date,
  locale: Locale,
): WeatherForm {
  const { basis } = form;
  if (field === 'altitudeM') return withMovedPressure(form, locale);
  if (field !== 'pressureHpa' && basis.kind !== 'typed') return form;

  const isNewReading = CONDITIONS.every((each) => isTyped(form[each]));
  return {
    ...form,
    basis: {
      kind: 'typed',
      pressureKind: basis.kind === 'typed' ? basis.pressureKind : null,
      readAt: isNewReading ? now.toISOString() : readAtOf(basis),
    },
  };
}

/** The user says that a record's air was read at this track, and the track before was the mistake. */
export function claimedFor(form: WeatherForm, track: TrackPlace): WeatherForm {
  if (form.basis.kind !== 'saved') return form;
  const { air } = form.basis;
  const claimed = {
    ...air,
    ...(air.conditions && BY_HAND),
    place: { ...air.place, coordinates: track.coordinates },
    trackId: track.id ?? null,
  };
  return { ...form, basis: { kind: 'saved', air: claimed, track } };
}
