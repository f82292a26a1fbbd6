import { z } from 'zod';
import type { Locale } from '../i18n/locale';
import { findRecommendation } from '../jetting/recommendations';
import { type EngineModel, modelKey, modelName } from '../logbook/engine';
import type { LogState } from '../logbook/logbook';
import { MAX_NAME_LENGTH } from '../logbook/record';
import { selectEnginesOfModel } from '../logbook/selectors';
import type { SetupDraft } from '../logbook/setup';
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

export function engineSection(
  state: LogState,
  { brand, model, id }: EngineModel & { id?: string } = { brand: '', model: '' },
  name = modelName({ brand, model }),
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

/** The engine follows the model, and so does the setup's name until the user types one. */
export function afterModelChange(
  section: EngineSection,
  change: Partial<EngineSection>,
  state: LogState,
  preferredId?: string | null,
): EngineSection {
  const changed = { ...section, ...change };
  if (section.name === '' || section.name === modelName(section)) changed.name = modelName(changed);
  if (modelKey(changed) === modelKey(section)) return changed;
  return { ...changed, engineId: likeliestEngineId(state, changed, preferredId), engineName: '' };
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
      engine: engineId === null ? { brand, model, name: engineName } : { id: engineId },
    }));
}
