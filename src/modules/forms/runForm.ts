import { pick } from 'es-toolkit';
import type { z } from 'zod';
import { keysOf } from '../../utils/keysOf';
import type { Locale } from '../i18n/locale';
import {
  BLANK_RUN,
  MAX_NOTE_LENGTH,
  MAX_SESSION_LENGTH,
  type Run,
  runSchema,
} from '../logbook/run';
import type { Figure } from '../pit/figures';
import type { RunNotes } from '../pit/saveRun';
import { LAP_TIME_SPEC } from './notations';
import { type NumberSpec, type NumberText, numberTexts, optionalNumbers } from './numberField';
import { optionalText } from './textField';

const { shape } = runSchema;

export const FIGURE_SPECS = {
  bestLapS: LAP_TIME_SPEC,
  lapCount: { schema: shape.lapCount.unwrap(), quantity: 'count' },
  peakExhaustC: { schema: shape.peakExhaustC.unwrap(), quantity: 'temperature' },
  peakWaterC: { schema: shape.peakWaterC.unwrap(), quantity: 'temperature' },
  peakRpm: { schema: shape.peakRpm.unwrap(), quantity: 'count' },
  topSpeedKmh: { schema: shape.topSpeedKmh.unwrap(), quantity: 'speed' },
  minutes: { schema: shape.minutes.unwrap(), quantity: 'minutes' },
} satisfies Record<Figure, NumberSpec>;

const choicesSchema = runSchema.pick({
  rating: true,
  feel: true,
  plug: true,
  piston: true,
  detonation: true,
  isLeftOut: true,
});

export type RunForm = Omit<RunNotes, Figure> & Record<Figure, NumberText>;

export function runForm(saved: Run | undefined, locale: Locale): RunForm {
  const run = saved ?? BLANK_RUN;
  return {
    ...pick(run, keysOf(choicesSchema.shape)),
    ...numberTexts(run, FIGURE_SPECS, locale),
    text: run.text,
    label: run.session.label,
  };
}

export function runFormSchema(locale: Locale): z.ZodType<RunNotes, RunForm> {
  return choicesSchema.extend({
    ...optionalNumbers(FIGURE_SPECS, locale),
    text: optionalText(MAX_NOTE_LENGTH, locale),
    label: optionalText(MAX_SESSION_LENGTH, locale),
  });
}
