import { debounce } from 'es-toolkit';
import type { Carb } from '../jetting/carb';
import { isSameCarb } from '../jetting/differences';
import type { Fitment } from '../logbook/fitment';
import type { LogThunk } from '../logbook/logbook';
import { logChanged } from '../logbook/logbookSlice';
import { noteAdvised, selectCertainFitting, selectFitment } from './fitted';

const PAUSE_MS = 1000;

export interface PartsWatch {
  show: (engineId: string, carb: Carb) => void;
  /** Notes at once what is still waiting for a pause. */
  flush: () => void;
}

/**
 * Follows the parts that one screen shows. Certainty ends at once, so that an app that is killed
 * cannot keep it, and returns if the screen goes back to what is fitted. Further steps are noted
 * when the taps pause.
 */
export function watchParts(): LogThunk<PartsWatch> {
  return (dispatch, getState, { now }) => {
    const noteSoon = debounce(
      (id: string, carb: Carb) => dispatch(noteAdvised(id, carb)),
      PAUSE_MS,
    );
    let whenCertain: Fitment | undefined;

    function show(id: string, carb: Carb): void {
      const fitment = selectFitment(getState(), id);
      const isFitted = fitment.fitted !== null && isSameCarb(fitment.fitted.carb, carb);
      noteSoon.cancel();
      if (selectCertainFitting(getState(), id, now())) {
        whenCertain = { ...fitment, id };
        if (!isFitted) dispatch(noteAdvised(id, carb));
      } else if (isFitted && whenCertain?.fitted === fitment.fitted) {
        dispatch(logChanged({ put: { fitments: [whenCertain] } }));
      } else {
        noteSoon(id, carb);
      }
    }

    return { show, flush: noteSoon.flush };
  };
}
