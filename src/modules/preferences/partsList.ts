import { z } from 'zod';
import { timestampSchema } from '../../utils/schema';
import { CATALOGUE } from '../jetting/parts';

/**
 * The parts that the user owns. It is a record apart from the other preferences, so that choosing
 * a language on a new device does not make the default list newer than the one in a backup.
 */
export const partsListSchema = z.object({
  /** Main and idle jets share the list, since their sizes do not overlap. */
  enabledJets: z.array(z.number().int()),
  enabledNeedles: z.array(z.string()),
  enabledAtomisers: z.array(z.string()),
  /** `null` until the user changes it. */
  updatedAt: timestampSchema.nullable(),
});
export type PartsList = z.infer<typeof partsListSchema>;

export const DEFAULT_PARTS_LIST: PartsList = {
  enabledJets: [...CATALOGUE.idleJets, ...CATALOGUE.mainJets],
  enabledNeedles: [...CATALOGUE.needles],
  enabledAtomisers: [...CATALOGUE.atomisers],
  updatedAt: null,
};
