import { z } from 'zod';
import type { Locale } from '../i18n/locale';
import {
  MAX_NOTE_LENGTH,
  MAX_SESSION_LENGTH,
  type Note,
  type NoteDraft,
  noteSchema,
} from '../logbook/note';
import type { Weather } from '../weather/weather';
import { type NumberSpec, type NumberText, numberTexts, optionalNumbers } from './numberField';
import { optionalText } from './textField';
import { LAP_TIME_SPEC } from './trackForm';
import { isWeatherBlank, type WeatherForm, weatherForm, weatherFormSchema } from './weatherForm';

const { shape } = noteSchema;

export const NOTE_SPECS = {
  bestLapS: LAP_TIME_SPEC,
  peakRpm: { schema: shape.peakRpm.unwrap(), quantity: 'count' },
  peakExhaustC: { schema: shape.peakExhaustC.unwrap(), quantity: 'temperature' },
  peakWaterC: { schema: shape.peakWaterC.unwrap(), quantity: 'temperature' },
} satisfies Record<string, NumberSpec>;

type Remarks = Omit<NoteDraft, 'setupId' | 'run'>;
type Figure = keyof typeof NOTE_SPECS;

export interface NoteForm extends Omit<Remarks, Figure>, Record<Figure, NumberText> {
  weather: WeatherForm;
}

export interface NoteEntry extends Remarks {
  /** Fresher than the setup's, where the user gave it. */
  weather: Weather | null;
}

export function noteForm(note: Note | undefined, locale: Locale): NoteForm {
  return {
    text: note?.text ?? '',
    session: note?.session ?? '',
    rating: note?.rating ?? null,
    feel: note?.feel ?? { idle: null, needle: null, main: null },
    plug: note?.plug ?? null,
    piston: note?.piston ?? null,
    surface: note?.surface ?? null,
    ...numberTexts(note, NOTE_SPECS, locale),
    weather: weatherForm(null, locale),
  };
}

export function noteFormSchema(locale: Locale): z.ZodType<NoteEntry, NoteForm> {
  return noteSchema
    .pick({ rating: true, feel: true, plug: true, piston: true, surface: true })
    .extend({
      text: optionalText(MAX_NOTE_LENGTH, locale),
      session: optionalText(MAX_SESSION_LENGTH, locale),
      ...optionalNumbers(NOTE_SPECS, locale),
      weather: z
        .custom<WeatherForm>()
        .transform((form) => (isWeatherBlank(form) ? null : form))
        .pipe(weatherFormSchema(locale).nullable()),
    });
}
