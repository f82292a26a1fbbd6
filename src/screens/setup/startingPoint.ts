import { findRecommendation, type Recommendation } from '../../modules/jetting/recommendations';
import { asOnRun } from '../../modules/logbook/note';
import { selectDraftOf, selectNote, selectSetup } from '../../modules/logbook/selectors';
import { nameAfterEngine, type Setup, type SetupDraft } from '../../modules/logbook/setup';
import type { RootState } from '../../modules/store/store';
import type { Routes } from '../routes';

export interface StartingPoint {
  draft: Partial<SetupDraft>;
  /** The setup being edited. */
  original?: Setup;
  /** The row that the carburettor was filled from. */
  recommendation?: Recommendation;
}

export function startingPointOf(
  params: NonNullable<Routes['Setup']>,
  state: RootState,
): StartingPoint {
  const original = selectSetup(state, params.setupId);
  if (original) return { original, draft: selectDraftOf(state, original) };

  const note = selectNote(state, params.noteId);
  const noted = selectSetup(state, note?.setupId);
  if (note && noted)
    return {
      draft: { ...asOnRun(selectDraftOf(state, noted), note.run), name: nameAfterEngine(note.run) },
    };

  const recommendation = findRecommendation(params.engineBrand ?? '', params.engineModel ?? '');
  return recommendation
    ? { recommendation, draft: { ...recommendation, name: nameAfterEngine(recommendation) } }
    : { draft: {} };
}
