import { pick } from 'es-toolkit';
import { STANDARD_CARB } from '../../src/modules/jetting/carb';
import { BLANK_RUN } from '../../src/modules/logbook/run';
import { FIGURES } from '../../src/modules/pit/figures';
import { corrected, selectRunFacts, selectRunStart } from '../../src/modules/pit/runFacts';
import { saveRun } from '../../src/modules/pit/saveRun';
import { createStore } from '../../src/modules/store/store';
import { addSetup, aTrack, clockAndIds } from './builders';

const NO_NOTES = {
  ...pick(BLANK_RUN, ['text', 'rating', 'feel', 'plug', 'piston', 'detonation', 'isLeftOut']),
  ...pick(BLANK_RUN, FIGURES),
  label: '',
};

export const withMain = (mainJet: number) => ({ ...STANDARD_CARB, mainJet });

/** A time on the device's clock, on Friday 5 June unless another day of June is given. */
export const at = (time: string, day = 5) =>
  new Date(`2026-06-${String(day).padStart(2, '0')}T${time}`).toISOString();

/** A store with two engines and a clock that the test moves, and the run editor without its screen. */
export function pitDay() {
  let time = at('08:00');
  const now = () => new Date(time);
  const { dispatch, getState } = createStore({ now, newId: clockAndIds().newId });
  const race = dispatch(addSetup({ track: aTrack() }));
  const spare = dispatch(
    addSetup({ name: 'Spare', engine: { brand: 'TM', model: 'KZ-R1' }, carb: { mainJet: 170 } }),
  );

  function open(ids = {}) {
    const start = selectRunStart(getState(), ids, now());
    const editor = {
      start,
      corrections: {},
      facts: () => selectRunFacts(getState(), start, editor.corrections),
      correct(...changes) {
        for (const change of changes)
          editor.corrections = corrected(editor.corrections, change, start);
        return editor;
      },
      save: (notes = {}) => dispatch(saveRun(start, editor.corrections, { ...NO_NOTES, ...notes })),
    };
    return editor;
  }

  const goTo = (moment: string) => void (time = moment);

  /** Logs a run at that time, on the standard parts unless others are given. */
  function log(moment: string, corrections = {}, notes = {}) {
    goTo(moment);
    return open()
      .correct({ carb: STANDARD_CARB, ...corrections })
      .save(notes);
  }

  return { dispatch, getState, now, goTo, open, log, race, spare };
}
