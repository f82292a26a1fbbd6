import { z } from 'zod';
import type { Locale } from '../i18n/locale';
import { type Engine, limitHoursSchema, type WearingPart } from '../logbook/engine';
import { MAX_NAME_LENGTH } from '../logbook/record';
import { type NumberSpec, type NumberText, numberTexts, optionalNumbers } from './numberField';
import { requiredText } from './textField';

const LIMIT_SPEC: NumberSpec = { schema: limitHoursSchema, quantity: 'hours' };
export const LIMIT_SPECS = { piston: LIMIT_SPEC, bottomEnd: LIMIT_SPEC };

type Names = Pick<Engine, 'name' | 'brand' | 'model'>;

export interface EngineForm extends Names {
  limitHours: Record<WearingPart, NumberText>;
}

export function engineForm({ name, brand, model, limitHours }: Engine, locale: Locale): EngineForm {
  return { name, brand, model, limitHours: numberTexts(limitHours, LIMIT_SPECS, locale) };
}

export function engineFormSchema(
  takenNames: readonly string[],
  locale: Locale,
): z.ZodType<Names & Pick<Engine, 'limitHours'>, EngineForm> {
  const text = requiredText(MAX_NAME_LENGTH, locale);
  return z.object({
    name: text.refine((name) => !takenNames.includes(name), locale.t('engines.nameTaken')),
    brand: text,
    model: text,
    limitHours: z.object(optionalNumbers(LIMIT_SPECS, locale)),
  });
}
