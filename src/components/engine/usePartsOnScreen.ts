import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { shallowEqual } from 'react-redux';
import { useAppDispatch, useAppSelector } from '../../context/store';
import { useNow } from '../../context/useNow';
import type { Carb } from '../../modules/jetting/carb';
import { noteAdvised, selectFitment } from '../../modules/pit/fitted';
import { nextVisit, type Visit } from '../../modules/pit/visit';

export function useVisit(engineId: string): Visit {
  const now = useNow();
  const isFocused = useIsFocused();
  const [last, setLast] = useState<Visit | null>(null);
  const visit = useAppSelector(
    (state) => nextVisit(last, { engineId, isFocused }, selectFitment(state, engineId), now),
    shallowEqual,
  );
  if (!shallowEqual(visit, last)) setLast(visit);
  return visit;
}

/**
 * Records that these parts are in front of the user, who may fit them without saying so. It does so
 * at once, and not on leaving, in case the app is killed.
 */
export function usePartsOnScreen(
  { engineId, isFocused, fitted, ownDoubtSince }: Visit,
  carb: Carb | undefined,
): void {
  const dispatch = useAppDispatch();
  const note = useEffectEvent((shown: Carb) =>
    dispatch(noteAdvised(engineId, shown, ownDoubtSince)),
  );
  useEffect(() => {
    if (carb && isFocused) note(carb);
  }, [engineId, carb, fitted, isFocused]);
}
