import { minBy } from 'es-toolkit';
import { type AdviceRequest, advise } from './advise';
import { BOXED_PARTS, type BoxedPart, CATALOGUE, LIST_OF } from './parts';

export interface MissingPart {
  part: BoxedPart;
  size: string;
}

/** The one part that would let a box with no match reach the target, if there is such a part. */
export function missingPart(request: AdviceRequest): MissingPart | null {
  const purchases = BOXED_PARTS.flatMap((part) => {
    const list = LIST_OF[part];
    const [best] = advise({ ...request, parts: { ...request.parts, [list]: CATALOGUE[list] } });
    return best?.isMatch ? { part, best } : [];
  });
  const easiest = minBy(purchases, ({ best }) => best.work);
  return easiest ? { part: easiest.part, size: String(easiest.best.carb[easiest.part]) } : null;
}
