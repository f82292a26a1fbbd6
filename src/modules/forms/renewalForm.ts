import { deviceWallClock, type WallClock } from '../../utils/wallClock';
import type { Locale } from '../i18n/locale';
import { type Renewal, renewalSchema } from '../logbook/engine';
import {
  numberError,
  type NumberSpec,
  type NumberText,
  numberText,
  readNumber,
} from './numberField';

export const HOURS_ON_PART_SPEC: NumberSpec = {
  schema: renewalSchema.shape.hoursOnPart,
  quantity: 'hours',
};

export interface RenewalForm extends WallClock {
  hoursOnPart: NumberText;
}

export function renewalForm(renewal: Renewal | undefined, now: Date, locale: Locale): RenewalForm {
  return {
    ...deviceWallClock(renewal ? new Date(renewal.renewedAt) : now),
    hoursOnPart: numberText(renewal?.hoursOnPart || null, HOURS_ON_PART_SPEC, locale),
  };
}

/** The renewal that the form describes, or why it is none. */
export function renewalOf(
  { day, time, hoursOnPart }: RenewalForm,
  now: Date,
  locale: Locale,
): Pick<Renewal, 'renewedAt' | 'hoursOnPart'> | { fault: string } {
  if (numberError(hoursOnPart, HOURS_ON_PART_SPEC, locale))
    return { fault: locale.t('fields.unfinished') };
  if (new Date(`${day}T${time}`) > now) return { fault: locale.t('engines.renewal.inFuture') };
  // As late in its minute as can be, so that a run logged just before stays with the old part.
  const renewedAt = new Date(Math.min(Date.parse(`${day}T${time}:59.999`), now.getTime()));
  return {
    renewedAt: renewedAt.toISOString(),
    hoursOnPart: readNumber(hoursOnPart, HOURS_ON_PART_SPEC, locale) ?? 0,
  };
}
