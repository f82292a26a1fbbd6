import { describeBands, describePart } from '../../modules/wording/describeJetting';
import type { Locale } from '../../modules/i18n/locale';
import { type Adaptation, type AdaptOption, isLean } from '../../modules/jetting/adaptation';

/** Where an option runs lean and, if the box holds nothing safer, which part is needed. */
export function describeLeanness(
  { leanBands }: AdaptOption,
  plan: Adaptation,
  locale: Locale,
): string {
  const { t } = locale;
  const warning = t('adapt.lean', { bands: describeBands(leanBands, locale) });
  if (!isLean(plan.selected)) return warning;
  if (plan.missingPart)
    return `${warning} ${t('advisor.missingPart', { part: describePart(plan.missingPart, locale) })}`;

  const size = Math.ceil(plan.proposal.idealMainJet);
  return [warning, ...leanBands.map((band) => t(`adapt.needs.${band}`, { size }))].join(' ');
}
