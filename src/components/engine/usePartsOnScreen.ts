import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useAppDispatch, useAppSelector } from '../../context/store';
import { useNow } from '../../context/useNow';
import type { Carb } from '../../modules/jetting/carb';
import type { Fitting } from '../../modules/logbook/fitment';
import { noteAdvised, selectFitment } from '../../modules/pit/fitted';
import { nextVisit, type Visit } from '../../modules/pit/visit';

/**
 * What is certainly fitted, for a screen that shows other parts. Those put the stored fitting in
 * doubt at once, in case the app is killed, but it holds here for as long as the visit lasts.
 */
export function useFittedOnScreen(engineId: string, airDensity?: number): Fitting | null {
  const now = useNow();
  const isFocused = useIsFocused();
  const fitment = useAppSelector((state) => selectFitment(state, engineId));
  const [last, setLast] = useState<Visit | null>(null);

  const visit = nextVisit(last, { engineId, isFocused, airDensity }, fitment, now);
  if (visit !== last) setLast(visit);
  return visit.fitted;
}

/** Records that these parts are in front of the user, who may fit them without saying so. */
export function usePartsOnScreen(
  engineId: string,
  carb: Carb | undefined,
  fitted: Fitting | null,
): void {
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();
  useEffect(() => {
    if (carb && isFocused) dispatch(noteAdvised(engineId, carb, { wasCertain: fitted !== null }));
  }, [dispatch, engineId, carb, fitted, isFocused]);
}
