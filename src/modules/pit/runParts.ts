import { createSelector } from '@reduxjs/toolkit';
import { groupBy } from 'es-toolkit';
import { dayOf } from '../../utils/time';
import type { Carb } from '../jetting/carb';
import { isSameCarb } from '../jetting/differences';
import type { LogState } from '../logbook/logbook';
import { selectRunsOfEngine } from '../logbook/runSelectors';
import { selectReferenceOf, selectSetups } from '../logbook/selectors';
import { selectCertainFitting, selectFitment, selectUnloggedFittings } from './fitted';
import { runBefore } from './runsAround';

/** Parts that a run may have had. */
export interface PartsOption {
  from: 'earlier' | 'fitted' | 'advised' | 'run' | 'reference';
  carb: Carb;
  at: string | null;
  /** When other parts went in after these. A run on these was over by then. */
  until?: string;
}

/** What the user has said of a run's parts: an option, parts set by hand, or one and then the other. */
export interface PartsAnswer {
  option?: PartsOption;
  carb?: Carb;
}

export function partsSaid({ option, carb }: PartsAnswer): Carb | undefined {
  return carb ?? option?.carb;
}

/** The parts of a run at this time, only where the user has left no doubt of them. */
export function selectCertainParts(state: LogState, engineId: string, ranAt: string): Carb | null {
  const moment = new Date(ranAt);
  const fitting = selectCertainFitting(state, engineId, moment);
  if (!fitting || ranAt < fitting.at) return null;
  const unlogged = selectUnloggedFittings(state, engineId, moment);
  return unlogged.every(({ carb }) => isSameCarb(carb, fitting.carb)) ? fitting.carb : null;
}

/** Parts that were advised again after they came out may be back in, so they are offered twice. */
function repeats(option: PartsOption, earlier: PartsOption): boolean {
  const isSince = earlier.until !== undefined && (option.at ?? '') > earlier.until;
  return isSameCarb(option.carb, earlier.carb) && !isSince;
}

/** What to offer where the parts of a run at this time are not certain. */
export function selectPartsOptions(
  state: LogState,
  engineId: string,
  ranAt: string,
): PartsOption[] {
  const { fitted, advised } = selectFitment(state, engineId);
  const unlogged = selectUnloggedFittings(state, engineId, new Date(ranAt));
  const before = runBefore(selectRunsOfEngine(state, engineId), ranAt);
  const reference = selectReferenceOf(state, engineId);

  const options = unlogged.flatMap((fitting, index): PartsOption[] => {
    const next = unlogged[index + 1];
    return next ? [{ from: 'earlier', ...fitting, until: next.at }] : [];
  });
  if (fitted) options.push({ from: 'fitted', ...fitted });
  if (advised) options.push({ from: 'advised', ...advised });
  if (before && dayOf(before.ranAt) === dayOf(ranAt)) {
    const until = unlogged.find(({ at }) => at > before.ranAt)?.at;
    options.push({ from: 'run', carb: before.carb, at: before.ranAt, until });
  }
  if (reference) options.push({ from: 'reference', carb: reference.carb, at: null });
  return options.filter(
    (option, index) => !options.slice(0, index).some((earlier) => repeats(option, earlier)),
  );
}

const selectSetupsByMainJet = createSelector([selectSetups], (setups) =>
  groupBy(setups, ({ carb }) => carb.mainJet),
);

/** The engine's setup with these parts, else its reference. */
export function selectSetupIdFor(
  state: LogState,
  engineId: string,
  carb: Carb | null,
): string | null {
  const reference = selectReferenceOf(state, engineId);
  if (!reference || !carb || isSameCarb(reference.carb, carb)) return reference?.id ?? null;
  const alike = selectSetupsByMainJet(state)[carb.mainJet] ?? [];
  return (
    alike.find((each) => each.engineId === engineId && isSameCarb(each.carb, carb)) ?? reference
  ).id;
}
