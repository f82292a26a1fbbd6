import { z } from 'zod';
import type { Locale } from '../i18n/locale';
import { type Carb, fitsAtomiser } from '../jetting/carb';
import {
  CATALOGUE_NEEDLES,
  hasSameShape,
  lengthMmOf,
  MAX_NEEDLE_NAME_LENGTH,
  type Needle,
  type NeedleFault,
  needleFaults,
  needleFields,
} from '../jetting/needle';
import { needleNamed } from '../logbook/needleEdits';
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
  lengthMm: millimetres(needleFields.lengthMm.unwrap().unwrap()),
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

/** A new needle's length is left blank: to guess a K's would put a U a third out in the mid range. */
export function needleForm(needle: Needle | undefined, locale: Locale): NeedleForm {
  const dimensions = needle && { ...needle, lengthMm: lengthMmOf(needle) };
  return {
    name: needle?.name ?? '',
    grooves: needle?.grooves ?? 5,
    ...numberTexts(dimensions, { ...TAPER_SPECS, ...EXTRA_SPECS }, locale),
  };
}

/** What a needle must agree with. */
export interface NeedleSurroundings {
  /** The user's other needles. */
  inBox: readonly Needle[];
  /** Those that live on in setups and runs only. */
  strays: readonly Needle[];
  /** The recorded carburettors that have the needle being edited. */
  carbs: readonly Carb[];
}

export function needleFormSchema(
  { inBox, strays, carbs }: NeedleSurroundings,
  locale: Locale,
): z.ZodType<Needle, NeedleForm> {
  const { t } = locale;
  const taken = [...CATALOGUE_NEEDLES, ...inBox];
  return z
    .object({
      name: requiredText(MAX_NEEDLE_NAME_LENGTH, locale)
        .refine((name) => !needleNamed(name, taken), t('needle.nameTaken'))
        .transform((name) => needleNamed(name, strays)?.name ?? name),
      grooves: needleFields.grooves,
      ...requiredNumbers(TAPER_SPECS, locale),
      ...optionalNumbers(EXTRA_SPECS, locale),
    })
    .superRefine((needle, context) => {
      const refuse = (field: keyof NeedleForm, message: string): void =>
        context.addIssue({ code: 'custom', path: [field], message });

      for (const fault of needleFaults(needle))
        refuse(fieldAtFault(fault, needle), t(`needle.faults.${fault}`));

      const stray = needleNamed(needle.name, strays);
      if (stray && !hasSameShape(stray, needle)) refuse('name', t('needle.nameInUse'));

      const narrow = carbs.find(({ atomiser }) => !fitsAtomiser(needle, atomiser));
      if (narrow) refuse('shankMm', t('needle.faults.usedIn', { atomiser: narrow.atomiser }));
      const clipped = carbs.find(({ clipPos }) => clipPos > needle.grooves);
      if (clipped) refuse('grooves', t('needle.faults.usedOn', { groove: clipped.clipPos }));
    });
}
