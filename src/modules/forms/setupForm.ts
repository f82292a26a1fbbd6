import { z } from 'zod';
import type { Locale } from '../i18n/locale';
import { type Carb, carbFields } from '../jetting/carb';
import type { SetupDraft } from '../logbook/setup';
import { type FuelForm, fuelForm, fuelFormSchema } from './fuelForm';
import { type NumberSpec, type NumberText, numberTexts, optionalNumbers } from './numberField';
import { type EngineSection, engineSectionSchema } from './setupEngine';
import type { SetupStart } from './setupStart';
import { type VenueForm, venueForm, venueFormSchema } from './venueForm';

export const STEPS = ['engine', 'carb', 'weather', 'track'] as const;
export type Step = (typeof STEPS)[number];

export function stepBeside(step: Step, by: 1 | -1): Step | undefined {
  return STEPS[STEPS.indexOf(step) + by];
}

export const RECORDED_SPECS = {
  floatLevelMm: { schema: carbFields.floatLevelMm.unwrap(), quantity: 'millimetres' },
  highScrewTurns: { schema: carbFields.highScrewTurns.unwrap(), quantity: 'count' },
  lowScrewTurns: { schema: carbFields.lowScrewTurns.unwrap(), quantity: 'count' },
} satisfies Record<string, NumberSpec>;
type Recorded = keyof typeof RECORDED_SPECS;

/** All that is typed in the wizard. The parts are kept beside it, so that a step checks no text. */
export interface SetupForm extends VenueForm {
  engine: EngineSection;
  fuel: FuelForm;
  carb: Record<Recorded, NumberText>;
}

export type SetupFields = Omit<SetupDraft, 'carb'> & { carb: Pick<Carb, Recorded> };

export function setupForm({ engine, draft }: SetupStart, locale: Locale): SetupForm {
  return {
    engine,
    fuel: fuelForm(draft.fuel, locale),
    carb: numberTexts(draft.carb, RECORDED_SPECS, locale),
    ...venueForm(draft, locale),
  };
}

export function setupFormSchema(locale: Locale): z.ZodType<SetupFields, SetupForm> {
  const firstPages = z
    .object({
      engine: engineSectionSchema(locale),
      fuel: fuelFormSchema(locale),
      carb: z.object(optionalNumbers(RECORDED_SPECS, locale)),
    })
    .transform(({ engine, ...rest }) => ({ ...engine, ...rest }));
  return z.intersection(firstPages, venueFormSchema(locale));
}

export function setupDraft(fields: SetupFields, parts: Carb): SetupDraft {
  return { ...fields, carb: { ...parts, ...fields.carb } };
}

/** The pages on which the schema finds something missing or at fault. */
export function stepsAtFault(form: SetupForm, schema: z.ZodType<SetupFields, SetupForm>): Step[] {
  const sections = schema.safeParse(form).error?.issues.map(({ path }) => path[0]) ?? [];
  return STEPS.filter(
    (step) => sections.includes(step) || (step === 'engine' && sections.includes('fuel')),
  );
}
