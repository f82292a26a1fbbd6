import { isEqual } from 'es-toolkit';
import { keysOf } from '../../utils/keysOf';
import type { Locale } from '../i18n/locale';
import { PRESSURE } from '../../utils/units';
import { stationPressureHpa } from '../weather/air';
import { airAtTrack, isFromElsewhere } from '../weather/airAtTrack';
import { type Air, airOfConditions, conditionsSchema } from '../weather/airValue';
import { mayBeSeaLevel } from '../weather/altitude';
import { altitudeSchema, type TrackPlace } from '../weather/place';
import {
  isBlank,
  isTyped,
  numberError,
  type NumberSpec,
  type NumberText,
  readNumbers,
} from './numberField';

const { shape } = conditionsSchema;

export const CONDITION_SPECS = {
  tempC: { schema: shape.tempC, quantity: 'temperature' },
  humidityPct: { schema: shape.humidityPct, quantity: 'percent' },
  pressureHpa: {
    schema: shape.pressureHpa,
    quantity: 'pressure',
    toldBySize: [PRESSURE.hPa, PRESSURE.inHg],
  },
} satisfies Record<string, NumberSpec>;

export const ALTITUDE_SPEC: NumberSpec = { schema: altitudeSchema, quantity: 'length' };

export const WEATHER_SPECS = { ...CONDITION_SPECS, altitudeM: ALTITUDE_SPEC };
export type WeatherField = keyof typeof WEATHER_SPECS;

export const CONDITIONS = keysOf(CONDITION_SPECS);

export const PRESSURE_KINDS = ['local', 'seaLevel'] as const;
export type PressureKind = (typeof PRESSURE_KINDS)[number];

/** What the form's pressure rests on. */
export type Basis =
  /** The keyboard. A `pressureKind` of `null` counts as local, but the user has not said so. */
  | { kind: 'typed'; pressureKind: PressureKind | null; readAt: string | null }
  | { kind: 'fetched'; air: Air }
  /** A record's own air, which stands unquestioned while the record stays at this track. */
  | { kind: 'saved'; air: Air; track: TrackPlace };

export interface WeatherForm extends Record<WeatherField, NumberText> {
  basis: Basis;
}

export const BY_HAND = { source: 'manual', fetchedAt: null, station: null } as const;

/** Whether the fields still say what this air filled them with. A gauge's leaves three blank. */
function isUnedited(form: WeatherForm, { conditions, place }: Air, locale: Locale): boolean {
  if (!conditions) return CONDITIONS.every((field) => isBlank(form[field]));
  const { tempC, humidityPct, altitudeM } = readNumbers(form, WEATHER_SPECS, locale);
  return (
    tempC === conditions.tempC &&
    humidityPct === conditions.humidityPct &&
    form.pressureHpa.exact !== null &&
    (!isTyped(form.altitudeM) || altitudeM === place.altitudeM)
  );
}

/** What the fields say, before it is taken to any altitude. */
function airAsEntered(form: WeatherForm, track: TrackPlace, locale: Locale): Air | null {
  const { basis } = form;
  if (basis.kind !== 'typed' && isUnedited(form, basis.air, locale)) return basis.air;

  const { tempC, humidityPct, pressureHpa, altitudeM } = readNumbers(form, WEATHER_SPECS, locale);
  if (tempC === null || humidityPct === null || pressureHpa === null) return null;
  const conditions = { tempC, humidityPct, pressureHpa };
  if (basis.kind !== 'typed') return airOfConditions(conditions, { ...basis.air, ...BY_HAND });

  const isSeaLevel = basis.pressureKind === 'seaLevel';
  if (isSeaLevel && altitudeM === null) return null;
  return airOfConditions(conditions, {
    readAt: basis.readAt,
    place: { coordinates: track.coordinates, altitudeM: null },
    trackId: track.id ?? null,
    reported: isSeaLevel ? { pressureHpa, atM: 'seaLevel' } : null,
  });
}

function staysAtItsTrack(basis: Basis, { id, coordinates }: TrackPlace): boolean {
  if (basis.kind !== 'saved' || id !== basis.track.id) return false;
  return id !== undefined || isEqual(coordinates, basis.track.coordinates);
}

export function isWeatherFromElsewhere({ basis }: WeatherForm, track: TrackPlace): boolean {
  return (
    basis.kind !== 'typed' && !staysAtItsTrack(basis, track) && isFromElsewhere(basis.air, track)
  );
}

/** The air at another altitude of its own place. `null` if that leaves the model's range. */
export function atAltitude(air: Air, altitudeM: number | null): Air | null {
  if (altitudeM === air.place.altitudeM) return air;
  return airAtTrack(air, { ...air.place, id: air.trackId ?? undefined, altitudeM });
}

/** The air as soon as the form says enough, even while its pressure is in doubt. */
export function airOf(form: WeatherForm, track: TrackPlace, locale: Locale): Air | null {
  const air = isWeatherFromElsewhere(form, track) ? null : airAsEntered(form, track, locale);
  return air && atAltitude(air, readNumbers(form, WEATHER_SPECS, locale).altitudeM);
}

/** Whether the user must be asked which kind of pressure they typed. */
export function isPressureInDoubt(form: WeatherForm, locale: Locale): boolean {
  const { basis } = form;
  const { pressureHpa, altitudeM } = readNumbers(form, WEATHER_SPECS, locale);
  if (pressureHpa === null || altitudeM === null) return false;
  return basis.kind === 'typed'
    ? basis.pressureKind === null && mayBeSeaLevel(pressureHpa, altitudeM)
    : !basis.air.reported && mayBeSeaLevel(pressureHpa, altitudeM, basis.air.place.altitudeM ?? 0);
}

type Faults = Partial<Record<keyof WeatherForm, string>>;

/** What keeps the form from being saved. A saved record's untouched air never does. */
export function weatherFaults(form: WeatherForm, track: TrackPlace, locale: Locale): Faults {
  const { t, format } = locale;
  const { basis } = form;
  if (isWeatherFromElsewhere(form, track)) return { basis: t('weather.elsewhere') };

  const isComplete = basis.kind !== 'typed' && isUnedited(form, basis.air, locale);
  const faults: Faults = {};
  for (const field of keysOf(WEATHER_SPECS)) {
    const fault =
      isBlank(form[field]) && !isComplete
        ? t('fields.required')
        : numberError(form[field], WEATHER_SPECS[field], locale);
    if (fault) faults[field] = fault;
  }
  if (Object.keys(faults).length > 0 || airOf(form, track, locale)) return faults;

  const { pressureHpa, altitudeM } = readNumbers(form, WEATHER_SPECS, locale);
  if (basis.kind !== 'typed' || pressureHpa === null || altitudeM === null)
    return { altitudeM: t('weather.movedOutOfRange') };
  const pressure = format.measure('pressure', stationPressureHpa(pressureHpa, altitudeM), 1);
  return { pressureHpa: t('weather.convertedOutOfRange', { pressure }) };
}
