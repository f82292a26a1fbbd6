import type { z } from 'zod';
import { idSchema, timestampSchema } from '../../utils/schema';
import { needleSchema } from '../jetting/needle';

export const ownNeedleSchema = needleSchema.safeExtend({
  id: idSchema,
  updatedAt: timestampSchema,
});
export type OwnNeedle = z.infer<typeof ownNeedleSchema>;
