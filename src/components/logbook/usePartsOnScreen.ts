import { useEffect, useRef, useState } from 'react';
import { useAppDispatch } from '../../context/store';
import type { Carb } from '../../modules/jetting/carb';
import { watchParts } from '../../modules/pit/partsOnScreen';

/**
 * Tells the log which parts a screen shows for an engine, from the first time that `isAdvice`. Until
 * then the user is only looking at a record.
 */
export function usePartsOnScreen(
  engineId: string | null,
  carb: Carb | null,
  isAdvice = true,
): void {
  const dispatch = useAppDispatch();
  const [watch] = useState(() => dispatch(watchParts()));
  const hasAdvised = useRef(false);

  useEffect(() => {
    if (isAdvice) hasAdvised.current = true;
    if (hasAdvised.current && engineId !== null && carb) watch.show(engineId, carb);
  }, [watch, engineId, carb, isAdvice]);

  useEffect(() => watch.flush, [watch]);
}
