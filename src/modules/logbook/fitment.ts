import { z } from 'zod';
import { idSchema, timestampSchema } from '../../utils/schema';
import { carbShapeSchema } from '../jetting/carb';

const fittingSchema = z.object({ carb: carbShapeSchema, at: timestampSchema });

/** A carburettor's parts, and when they were confirmed or advised. */
export type Fitting = z.infer<typeof fittingSchema>;

/** What is known of the parts in one engine's carburettor. It has no history. */
export const fitmentSchema = z.object({
  /** The engine's. */
  id: idSchema,
  fitted: fittingSchema.nullable(),
  /** Other parts have been on screen since, or a backup has been restored. */
  isInDoubt: z.boolean(),
  /** The fittings since the last logged run, oldest first. The next run may have had any of them. */
  unlogged: z.array(fittingSchema),
  advised: fittingSchema.nullable(),
});
export type Fitment = z.infer<typeof fitmentSchema>;
