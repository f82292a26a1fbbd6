import { useIsFocused } from '@react-navigation/native';
import { debounce } from 'es-toolkit';
import { useEffect, useEffectEvent, useState } from 'react';
import { shallowEqual } from 'react-redux';
import { useAppDispatch, useAppSelector } from '../../context/store';
import { useNow } from '../../context/useNow';
import type { Carb } from '../../modules/jetting/carb';
import { isSameCarb } from '../../modules/jetting/differences';
import type { LogThunk } from '../../modules/logbook/logbook';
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

/** Steps that follow each other within this time are written as one. */
const STEPPING_MS = 1000;

/**
 * Records that these parts are in front of the user, who may fit them without saying so. It does not
 * wait for the user to leave, in case the app is killed.
 */
export function usePartsOnScreen(
  { engineId, isFocused, fitted, ownDoubtSince }: Visit,
  carb: Carb | undefined,
): void {
  const dispatch = useAppDispatch();
  const [dispatchSoon] = useState(() => debounce((note: LogThunk) => dispatch(note), STEPPING_MS));
  const note = useEffectEvent((shown: Carb) =>
    dispatchSoon(noteAdvised(engineId, shown, ownDoubtSince)),
  );
  useEffect(() => {
    if (carb && isFocused) note(carb);
  }, [engineId, carb, fitted, isFocused]);

  // Whatever can raise or lift a doubt is written at once, and nothing is left waiting.
  const showsParts = carb !== undefined && isFocused;
  const showsFitted = showsParts && fitted !== null && isSameCarb(fitted.carb, carb);
  useEffect(() => {
    dispatchSoon.flush();
    return dispatchSoon.flush;
  }, [dispatchSoon, engineId, fitted, showsParts, showsFitted]);
}
