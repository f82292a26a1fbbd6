import type { Jetting } from '../../modules/jetting/carb';
import { findRecommendation } from '../../modules/jetting/recommendations';
import { selectDraftOf, selectNote, selectSetup } from '../../modules/logbook/selectors';
import { nameAfterEngine, type Setup, type SetupDraft } from '../../modules/logbook/setup';
import type { RootState } from '../../modules/store/store';
import type { Routes } from '../routes';

export interface StartingPoint {
  draft: Partial<SetupDraft>;
  /** The setup being edited. */
  original?: Setup;
  /** The table's row, or the user's own best run, that the carburettor was filled from. */
  recommendation?: Jetting;
}

export function startingPointOf(
  params: NonNullable<Routes['Setup']>,
  state: RootState,
): StartingPoint {
  const original = selectSetup(state, params.setupId);
  if (original) return { original, draft: selectDraftOf(state, original) };

  const recommendation =
    selectNote(state, params.noteId)?.run ??
    findRecommendation(params.engineBrand ?? '', params.engineModel ?? '');
  if (!recommendation) return { draft: {} };
  return { recommendation, draft: { ...recommendation, name: nameAfterEngine(recommendation) } };
}
