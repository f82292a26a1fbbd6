import { z } from 'zod';
import { DEFAULT_BOX } from '../jetting/parts';

/** The jet box: the parts that pickers offer and answers use. */
export const partsListSchema = z.object({
  /** Main and idle jets share the list, since their sizes do not overlap. */
  enabledJets: z.array(z.number().int()),
  enabledNeedles: z.array(z.string()),
  enabledAtomisers: z.array(z.string()),
  /** Until the user has gone through it, it says what is sold and not what they own. */
  isEdited: z.boolean(),
});
export type PartsList = z.infer<typeof partsListSchema>;

export const DEFAULT_PARTS_LIST: PartsList = {
  enabledJets: [...DEFAULT_BOX.idleJets, ...DEFAULT_BOX.mainJets],
  enabledNeedles: [...DEFAULT_BOX.needles],
  enabledAtomisers: [...DEFAULT_BOX.atomisers],
  isEdited: false,
};
