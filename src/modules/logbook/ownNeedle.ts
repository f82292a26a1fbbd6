import type { z } from 'zod';
import { needleFields } from '../jetting/needle';
import { versionedSchema } from './record';

export const ownNeedleSchema = versionedSchema.extend(needleFields);
export type OwnNeedle = z.infer<typeof ownNeedleSchema>;
