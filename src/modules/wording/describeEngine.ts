import { dotted } from '../../utils/text';
import type { Locale } from '../i18n/locale';
import { type Engine, modelBesideName } from '../logbook/engine';
import type { Setup } from '../logbook/setup';

/** What stands under an engine's name: its model and its reference. */
export function describeEngine(
  engine: Engine,
  reference: Setup | undefined,
  { t }: Locale,
): string {
  return dotted(
    modelBesideName(engine),
    reference ? t('engines.reference', { name: reference.name }) : t('engines.noReference.title'),
  );
}

/** As "2.4 of 3 h", or "2.4 h" with no limit. */
export function describeHours(hours: number, limit: number | null, { t, format }: Locale): string {
  return limit === null
    ? format.measure('hours', hours)
    : t('engines.time.ofLimit', {
        hours: format.amount('hours', hours),
        limit: format.measure('hours', limit),
      });
}
