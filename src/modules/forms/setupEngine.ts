import { z } from 'zod';
import { freeName } from '../../utils/text';
import type { Locale } from '../i18n/locale';
import { findRecommendation } from '../jetting/recommendations';
import { type EngineModel, modelKey, modelName } from '../logbook/engine';
import type { LogState } from '../logbook/logbook';
import { MAX_NAME_LENGTH } from '../logbook/record';
import { selectEnginesOfModel, selectSetupNames } from '../logbook/selectors';
import type { SetupDraft } from '../logbook/setup';
import { isNamedAfterModel } from '../logbook/setupSaving';
import { optionalText, requiredText } from './textField';

/** The wizard's first page, without its fuel. */
export interface EngineSection extends EngineModel {
  /** The setup's. */
  name: string;
  /** Brand and model are typed, not picked. */
  isOther: boolean;
  /** With `null`, saving creates an engine. */
  engineId: string | null;
  /** For that new engine, or blank. */
  engineName: string;
  /** The user set out to add an engine, so none of the log's is preselected. */
  isNewEngine?: boolean;
}

/** Of the model's engines: the one preferred, else the current one, else the first. */
function likeliestEngineId(
  state: LogState,
  model: EngineModel,
  preferredId?: string | null,
): string | null {
  const ids = selectEnginesOfModel(state, model).map(({ id }) => id);
  return (
    [preferredId, state.logbook.currentEngineId, ...ids].find((id) => id && ids.includes(id)) ??
    null
  );
}

/** The model's name, numbered if another setup has it. */
function nameAfter(model: EngineModel, state: LogState, ownName?: string): string {
  const taken = new Set(selectSetupNames(state));
  return freeName(modelName(model), MAX_NAME_LENGTH, (name) => name !== ownName && taken.has(name));
}

export function engineSection(
  state: LogState,
  { brand, model, id }: EngineModel & { id?: string } = { brand: '', model: '' },
  name = nameAfter({ brand, model }, state),
): EngineSection {
  return {
    name,
    brand,
    model,
    isOther: brand !== '' && !findRecommendation(brand, model),
    engineId: likeliestEngineId(state, { brand, model }, id),
    engineName: '',
  };
}

/**
 * The engine follows the model, and so does the setup's name until the user types one. Going back to
 * the model that the wizard `opened` with goes back to that engine.
 */
export function afterModelChange(
  section: EngineSection,
  change: Partial<EngineSection>,
  state: LogState,
  opened: EngineSection,
): EngineSection {
  const changed = { ...section, ...change };
  if (modelName(changed) === modelName(section)) return changed;
  if (section.name === '' || isNamedAfterModel(section))
    changed.name = nameAfter(changed, state, opened.name);
  if (opened.isNewEngine && section.engineId === null) return changed;
  if (modelKey(changed) === modelKey(section)) return changed;
  return {
    ...changed,
    engineId: likeliestEngineId(state, changed, opened.engineId),
    engineName: '',
  };
}

export function engineSectionSchema(
  locale: Locale,
): z.ZodType<Pick<SetupDraft, 'name' | 'engine'>, EngineSection> {
  const text = requiredText(MAX_NAME_LENGTH, locale);
  return z
    .object({
      name: text,
      brand: text,
      model: text,
      isOther: z.boolean(),
      engineId: z.string().nullable(),
      engineName: optionalText(MAX_NAME_LENGTH, locale),
    })
    .transform(({ name, brand, model, engineId, engineName }) => ({
      name,
      engine:
        engineId === null ? { brand, model, name: engineName } : { brand, model, id: engineId },
    }));
}
