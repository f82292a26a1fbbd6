import { z } from 'zod';
import type { Locale } from '../i18n/locale';
import { type Fuel, fuelSchema } from '../jetting/carb';
import { OIL_MIX_SPEC } from './notations';
import {
  type NumberSpec,
  type NumberText,
  numberTexts,
  readNumbers,
  requiredNumbers,
} from './numberField';

export const FUEL_SPECS = {
  fuelDensity: { schema: fuelSchema.shape.fuelDensity, quantity: 'fuelDensity' },
  oilMixPct: OIL_MIX_SPEC,
} satisfies Record<keyof Fuel, NumberSpec>;

export type FuelForm = Record<keyof Fuel, NumberText>;

export function fuelForm(fuel: Fuel, locale: Locale): FuelForm {
  return numberTexts(fuel, FUEL_SPECS, locale);
}

/** `null` while either field is blank or at fault. */
export function fuelOf(form: FuelForm, locale: Locale): Fuel | null {
  const { fuelDensity, oilMixPct } = readNumbers(form, FUEL_SPECS, locale);
  return fuelDensity === null || oilMixPct === null ? null : { fuelDensity, oilMixPct };
}

export function fuelFormSchema(locale: Locale): z.ZodType<Fuel, FuelForm> {
  return z.object(requiredNumbers(FUEL_SPECS, locale));
}

export function fuelSheetSchema(locale: Locale): z.ZodType<{ fuel: Fuel }, { fuel: FuelForm }> {
  return z.object({ fuel: fuelFormSchema(locale) });
}
