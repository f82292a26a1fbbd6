import { freeName } from '../../utils/text';
import { type Wish, WISH_STEP_PCT, wishedBands } from '../jetting/advisor/wish';
import { byBand } from '../jetting/bands';
import { isUnderFloor } from '../jetting/learning/learn';
import type { LogThunk } from '../logbook/logbook';
import { MAX_NAME_LENGTH } from '../logbook/record';
import { hasKnownAir, type Run, type RunDraft, type Verdict } from '../logbook/run';
import { selectRun } from '../logbook/runSelectors';
import { selectReferenceOf, selectSetupNames, selectTrack } from '../logbook/selectors';
import { chooseReference, saveSetup } from '../logbook/setupEdits';
import { jettingOf } from '../logbook/setup';
import { ranLean, verdictsOf } from '../logbook/verdicts';
import { type AdviceState, selectAnswer } from './advice';
import { correctRun } from './runCorrections';

/** Estimates of a sensible first step: one groove's worth richer, and half of that leaner. */
const FIX_PCT: Record<Verdict, number> = { lean: 2 * WISH_STEP_PCT, good: 0, rich: -WISH_STEP_PCT };

/** What to ask the advisor after this run. */
export function wishAfter(run: RunDraft): Wish {
  const verdicts = verdictsOf(run);
  return byBand((band) => FIX_PCT[verdicts[band] ?? 'good']);
}

export function needsFixing(run: RunDraft): boolean {
  return wishedBands(wishAfter(run)).length > 0;
}

/** Adapt follows the air with jet, clip and screw. A change in these is a find of the user's own. */
const CHARACTER = ['needle', 'atomiser', 'idleJet'] as const;

/** A good dry run in known air, on parts that neither the reference nor Adapt would give. */
function selectDeservesReference(state: AdviceState, run: Run): boolean {
  const isGood = verdictsOf(run).main === 'good' && !needsFixing(run);
  const reference = selectReferenceOf(state, run.engineId);
  if (!isGood || run.surface === 'wet' || run.isLeftOut || !hasKnownAir(run) || !reference)
    return false;

  const changed = CHARACTER.filter((part) => run.carb[part] !== reference.carb[part]);
  const answer = changed.length > 0 && selectAnswer(state, run.engineId, run.air.density);
  if (!answer || isUnderFloor(jettingOf(run), jettingOf(reference), answer.target.floors))
    return false;
  return changed.some((part) => run.carb[part] !== answer.carb[part]);
}

/** A lean or rich run can be fixed, and a good one made the reference. */
export type Offer = Verdict;

export function selectOfferAfter(state: AdviceState, run: Run): Offer | null {
  if (needsFixing(run)) return ranLean(run) ? 'lean' : 'rich';
  return selectDeservesReference(state, run) ? 'good' : null;
}

/** Saves a run's parts, fuel and air as its engine's new reference, which the run then joins. */
export function makeReference(runId: string, wishedName: string): LogThunk {
  return (dispatch, getState) => {
    const run = selectRun(getState(), runId);
    if (!run || !hasKnownAir(run)) return;
    const names = selectSetupNames(getState());
    const setup = dispatch(
      saveSetup({
        name: freeName(wishedName, MAX_NAME_LENGTH, (name) => names.includes(name)),
        engine: { id: run.engineId },
        track: selectTrack(getState(), run.trackId) ?? null,
        carb: run.carb,
        fuel: run.fuel,
        air: run.air,
        lapTimeS: run.bestLapS,
        maxSpeedKmh: run.topSpeedKmh,
      }),
    );
    dispatch(chooseReference(setup.id));
    dispatch(correctRun(runId, { setupId: setup.id }));
  };
}
