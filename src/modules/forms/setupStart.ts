import { findRecommendation } from '../jetting/recommendations';
import type { LogState } from '../logbook/logbook';
import { hasKnownAir } from '../logbook/run';
import { selectRun } from '../logbook/runSelectors';
import { selectDraftOf, selectEngine, selectFuelOf, selectSetup } from '../logbook/selectors';
import { jettingOf, type Setup, type SetupDraft } from '../logbook/setup';
import { type EngineSection, engineSection } from './setupEngine';
import { enteredParts, NO_PARTS, type PartsEntry, withRecommendation } from './setupParts';

/** What the wizard opens with. */
export interface SetupStart {
  /** The setup being edited. */
  original?: Setup;
  engine: EngineSection;
  parts: PartsEntry;
  draft: Partial<SetupDraft> & Pick<SetupDraft, 'fuel'>;
}

type Source = Partial<Record<'setupId' | 'runId' | 'engineId' | 'brand' | 'model', string>> & {
  isNewEngine?: boolean;
};

/** `null` where the setup or run that it should start from is gone. */
export function setupStart(
  { setupId, runId, engineId, isNewEngine = false, brand = '', model = '' }: Source,
  state: LogState,
): SetupStart | null {
  const original = selectSetup(state, setupId);
  if (original) {
    return {
      original,
      engine: engineSection(state, selectEngine(state, original.engineId), original.name),
      parts: enteredParts(original.carb),
      draft: selectDraftOf(state, original),
    };
  }

  const run = selectRun(state, runId);
  if (run) {
    return {
      engine: engineSection(state, selectEngine(state, run.engineId)),
      parts: hasKnownAir(run)
        ? withRecommendation(NO_PARTS, jettingOf(run), 'run')
        : enteredParts(run.carb),
      draft: { carb: run.carb, fuel: run.fuel },
    };
  }
  if (setupId !== undefined || runId !== undefined) return null;

  const row = findRecommendation(brand, model);
  const engine = engineSection(state, selectEngine(state, engineId) ?? (row && { brand, model }));
  return {
    engine: { ...engine, isNewEngine },
    parts: row ? withRecommendation(NO_PARTS, row, 'table') : NO_PARTS,
    draft: { fuel: selectFuelOf(state, engine.engineId) },
  };
}
