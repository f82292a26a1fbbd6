import { useState } from 'react';
import type { Carb } from '../../modules/jetting/carb';
import { usePartsOnScreen, useVisit } from '../engine/usePartsOnScreen';

/**
 * Records the parts that an editor shows for an engine, from the first time that `areNew`. Until then
 * the user is only looking at a record.
 */
export function useEditedParts(engineId: string, carb: Carb | null, areNew: boolean): void {
  const [wereNew, setWereNew] = useState(areNew);
  if (areNew && !wereNew) setWereNew(true);
  usePartsOnScreen(useVisit(engineId), wereNew && carb ? carb : undefined);
}
