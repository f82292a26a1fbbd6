import { z } from 'zod';
import type { Locale } from '../i18n/locale';
import {
  CATALOGUE_NEEDLES,
  MAX_NEEDLE_NAME_LENGTH,
  type Needle,
  type NeedleFault,
  needleFaults,
  needleFields,
} from '../jetting/needle';
import {
  type NumberSpec,
  type NumberText,
  numberTexts,
  optionalNumbers,
  requiredNumbers,
} from './numberField';
import { requiredText } from './textField';

function millimetres(schema: z.ZodNumber): NumberSpec {
  return { schema, quantity: 'millimetres' };
}

export const TAPER_SPECS = {
  shankMm: millimetres(needleFields.shankMm),
  tipMm: millimetres(needleFields.tipMm),
  taperLengthMm: millimetres(needleFields.taperLengthMm),
};

export const EXTRA_SPECS = {
  breakDiameterMm: millimetres(needleFields.breakDiameterMm.unwrap()),
  breakFromTipMm: millimetres(needleFields.breakFromTipMm.unwrap()),
  parallelTipMm: millimetres(needleFields.parallelTipMm.unwrap()),
};

export interface NeedleForm extends Record<
  keyof typeof TAPER_SPECS | keyof typeof EXTRA_SPECS,
  NumberText
> {
  name: string;
  grooves: number;
}

function fieldAtFault(fault: NeedleFault, needle: Needle): keyof NeedleForm {
  const fields: Record<NeedleFault, keyof NeedleForm> = {
    tipTooThick: 'tipMm',
    breakIncomplete: needle.breakDiameterMm === null ? 'breakDiameterMm' : 'breakFromTipMm',
    breakDiameter: 'breakDiameterMm',
    breakPosition: 'breakFromTipMm',
    parallelTipTooLong: 'parallelTipMm',
  };
  return fields[fault];
}

function plainName(name: string): string {
  return name.toUpperCase().replace(/\s/g, '');
}

export function blankNeedleForm(locale: Locale): NeedleForm {
  return { name: '', grooves: 5, ...numberTexts(null, { ...TAPER_SPECS, ...EXTRA_SPECS }, locale) };
}

export function needleFormSchema(
  ownNeedles: readonly Needle[],
  locale: Locale,
): z.ZodType<Needle, NeedleForm> {
  const { t } = locale;
  const taken = [...CATALOGUE_NEEDLES, ...ownNeedles].map(({ name }) => plainName(name));
  return z
    .object({
      name: requiredText(MAX_NEEDLE_NAME_LENGTH, locale).refine(
        (name) => !taken.includes(plainName(name)),
        t('needle.nameTaken'),
      ),
      grooves: needleFields.grooves,
      ...requiredNumbers(TAPER_SPECS, locale),
      ...optionalNumbers(EXTRA_SPECS, locale),
    })
    .superRefine((needle, context) => {
      for (const fault of needleFaults(needle)) {
        context.addIssue({
          code: 'custom',
          path: [fieldAtFault(fault, needle)],
          message: t(`needle.faults.${fault}`),
        });
      }
    });
}
