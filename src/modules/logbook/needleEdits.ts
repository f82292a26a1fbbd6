import { createSelector } from '@reduxjs/toolkit';
import { uniqBy } from 'es-toolkit';
import { type Carb, withNeedle } from '../jetting/carb';
import { hasSameShape, type Needle } from '../jetting/needle';
import type { Fitting } from './fitment';
import { type LogState, type LogThunk, recordIn, type Table } from './logbook';
import { logChanged } from './logbookSlice';
import { ownNeedleSchema } from './ownNeedle';
import { created, revised } from './record';
import { type Run, runSchema } from './run';
import { selectOwnNeedles } from './selectors';
import { type Setup, setupSchema } from './setup';

/** Case and spaces do not tell two needles apart. */
export function needleNamed(name: string, needles: readonly Needle[]): Needle | undefined {
  const plain = (text: string): string => text.toUpperCase().replace(/\s/g, '');
  return needles.find((needle) => plain(needle.name) === plain(name));
}

function carries({ ownNeedle }: Carb, needle: Needle | undefined): boolean {
  return needle !== undefined && ownNeedle?.name === needle.name && hasSameShape(ownNeedle, needle);
}

const selectSetupTable = ({ logbook }: LogState): Table<Setup> => logbook.setups;
const selectRunTable = ({ logbook }: LogState): Table<Run> => logbook.runs;

/** The setups and runs that have this needle. */
export const selectNeedleUse = createSelector(
  [selectSetupTable, selectRunTable, (_state: LogState, needle: Needle | undefined) => needle],
  (setups, runs, needle) => ({
    setups: Object.values(setups).filter(({ carb }) => carries(carb, needle)),
    runs: Object.values(runs).filter(({ carb }) => carries(carb, needle)),
  }),
);

/** Own needles that are not in the box, but live on in a setup or run. */
export const selectStrayNeedles = createSelector(
  [selectSetupTable, selectRunTable, selectOwnNeedles],
  (setups, runs, inBox): Needle[] => {
    const carried = [...Object.values(setups), ...Object.values(runs)].flatMap(
      ({ carb }) => carb.ownNeedle ?? [],
    );
    return uniqBy(carried, ({ name }) => name).filter(({ name }) => !needleNamed(name, inBox));
  },
);

export function addNeedle(needle: Needle): LogThunk {
  return (dispatch, getState, services) => {
    if (needleNamed(needle.name, selectOwnNeedles(getState()))) return;
    dispatch(logChanged({ put: { needles: [created(ownNeedleSchema, needle, services)] } }));
  };
}

/**
 * An edit corrects what is known of one real needle, so every setup, run and fitting that has it
 * follows. Otherwise one name would mean two shapes.
 */
export function editNeedle(id: string, needle: Needle): LogThunk {
  return (dispatch, getState, services) => {
    const { logbook } = getState();
    const saved = recordIn(logbook.needles, id);
    if (!saved) return;

    const { setups, runs } = selectNeedleUse(getState(), saved);
    const corrected = <T extends Pick<Fitting, 'carb'>>(record: T): T =>
      carries(record.carb, saved) ? { ...record, carb: withNeedle(record.carb, needle) } : record;
    const put = {
      needles: [revised(ownNeedleSchema, saved, needle, services)],
      setups: setups.map((setup) => revised(setupSchema, setup, corrected(setup), services)),
      runs: runs.map((run) => revised(runSchema, run, corrected(run), services)),
      fitments: Object.values(logbook.fitments).map((fitment) => ({
        ...fitment,
        fitted: fitment.fitted && corrected(fitment.fitted),
        advised: fitment.advised && corrected(fitment.advised),
        unlogged: fitment.unlogged.map(corrected),
      })),
    };
    dispatch(logChanged({ put }));
  };
}

/** Setups and runs keep it, with its dimensions. */
export function removeNeedle(id: string): LogThunk {
  return (dispatch) => void dispatch(logChanged({ remove: { needles: [id] } }));
}
