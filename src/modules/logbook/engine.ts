import { z } from 'zod';
import { idSchema, timestampSchema } from '../../utils/schema';
import { shorten } from '../../utils/text';
import { fuelSchema } from '../jetting/carb';
import { MAX_NAME_LENGTH, nameSchema, versionedSchema } from './record';

export const WEARING_PARTS = ['piston', 'bottomEnd'] as const;
export type WearingPart = (typeof WEARING_PARTS)[number];

/** The range catches typing slips. Spillo ships no service interval. */
export const limitHoursSchema = z.number().min(0.1).max(500);

export const engineSchema = versionedSchema.extend({
  name: nameSchema,
  brand: nameSchema,
  model: nameSchema,
  /** What is in the tank. `null` until the user says, which means the reference's fuel. */
  fuel: fuelSchema.nullable(),
  limitHours: z.object({
    piston: limitHoursSchema.nullable(),
    bottomEnd: limitHoursSchema.nullable(),
  }),
  /** `null` only while it has no setup. Choosing one makes no new version of the engine. */
  referenceId: idSchema.nullable(),
});
export type Engine = z.infer<typeof engineSchema>;

export type EngineModel = Pick<Engine, 'brand' | 'model'>;

/** A new piston or bottom end. Running time is summed from the runs since, and never stored. */
export const renewalSchema = versionedSchema.extend({
  engineId: idSchema,
  part: z.enum(WEARING_PARTS),
  renewedAt: timestampSchema,
  /** For a part that was not new, or was in before the log began. */
  hoursOnPart: z.number().min(0).max(500),
});
export type Renewal = z.infer<typeof renewalSchema>;

/** As "TM KZ10C". A new engine and a new setup start with this name. */
export function modelName({ brand, model }: EngineModel): string {
  return shorten(`${brand} ${model}`.trim(), MAX_NAME_LENGTH);
}

/** The model, unless the engine's name already says it. */
export function modelBesideName(engine: EngineModel & Pick<Engine, 'name'>): string | null {
  return engine.name.includes(modelName(engine)) ? null : modelName(engine);
}

/** So that "TM KZ-R1" and a typed "tm kz r1" are one model. */
export function modelKey({ brand, model }: EngineModel): string {
  return `${brand}${model}`.toLowerCase().replace(/[\s-]/g, '');
}
