import { DENSITY, RAD } from '../i18n/chosenUnits';
import type { Locale } from '../i18n/locale';
import { type Air, airDensitySchema, airOfDensity } from '../weather/airValue';
import type { TrackPlace } from '../weather/place';
import {
  BLANK,
  isTyped,
  type NumberSpec,
  type NumberText,
  numberText,
  readNumber,
} from './numberField';
import { afterFetch, afterTrackChange, weatherForm } from './weatherEdits';
import { airOf, isPressureInDoubt, weatherFaults, type WeatherForm } from './weatherForm';

export const GAUGE_SPEC: NumberSpec = {
  schema: airDensitySchema,
  quantity: 'airDensity',
  toldBySize: [DENSITY, RAD],
};

/** Air alone, for a track that is chosen elsewhere: the weather, or else a gauge's reading. */
export interface AirForm {
  weather: WeatherForm;
  gauge: NumberText;
  /** The moment that the user's figures are for, once they have typed any. */
  typedFor: string | null;
}

export function airForm(air: Air | null, track: TrackPlace, locale: Locale): AirForm {
  return {
    weather: afterTrackChange(weatherForm(air, track, locale), track, locale),
    gauge: numberText(air?.conditions ? null : air?.density, GAUGE_SPEC, locale),
    typedFor: null,
  };
}

export function fetchedInto(form: AirForm, air: Air, track: TrackPlace, locale: Locale): AirForm {
  return { weather: afterFetch(form.weather, air, track, locale), gauge: BLANK, typedFor: null };
}

function gaugedAir(gauge: NumberText, track: TrackPlace, locale: Locale): Air | null {
  const density = readNumber(gauge, GAUGE_SPEC, locale);
  const { id: trackId = null, coordinates, altitudeM } = track;
  return density === null
    ? null
    : airOfDensity(density, { place: { coordinates, altitudeM }, trackId });
}

function weatherAir({ weather, gauge }: AirForm, track: TrackPlace, locale: Locale): Air | null {
  const isAtFault = Object.keys(weatherFaults(weather, track, locale)).length > 0;
  if (isAtFault || isPressureInDoubt(weather, locale)) return null;
  const air = airOf(weather, track, locale);
  const isGaugeCleared = !air?.conditions && gauge.exact === null;
  return isGaugeCleared ? null : air;
}

/** `null` while the form is incomplete, at fault or in doubt. */
export function airOfForm(form: AirForm, track: TrackPlace, locale: Locale): Air | null {
  const air = isTyped(form.gauge)
    ? gaugedAir(form.gauge, track, locale)
    : weatherAir(form, track, locale);
  return air && form.typedFor ? { ...air, readAt: form.typedFor } : air;
}
