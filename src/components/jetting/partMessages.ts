import { describeNeedle } from '../../modules/wording/describeJetting';
import type { Locale } from '../../modules/i18n/locale';
import { type CarbDraft, fitsAtomiser, needleOf } from '../../modules/jetting/carb';
import {
  type BoxedPart,
  isInBox,
  type Parts,
  UNSIMULATED_DIFFUSER,
} from '../../modules/jetting/parts';
import type { SteppedPart } from '../../modules/jetting/stepping';
import { dotted } from '../../utils/text';
import type { FieldMessages } from '../fields/FieldFrame';

/** What stands under a part's control. */
export function messagesOf(
  part: SteppedPart,
  carb: CarbDraft,
  box: Parts,
  locale: Locale,
): FieldMessages {
  const { t } = locale;
  const needle = needleOf(carb);

  function unlisted(boxed: BoxedPart): string | undefined {
    const size = carb[boxed];
    return size === null || isInBox(box, boxed, size) ? undefined : t('carb.notInList');
  }

  switch (part) {
    case 'mainJet':
    case 'idleJet':
      return { hint: unlisted(part) };
    case 'needle':
      return { hint: dotted(unlisted(part), describeNeedle(needle, locale)) };
    case 'atomiser':
      return fitsAtomiser(needle, carb.atomiser)
        ? { hint: unlisted(part) }
        : { error: t('carb.doesNotFit', { needle: needle.name }) };
    case 'clipPos':
      return carb.clipPos <= needle.grooves
        ? { hint: t('carb.hints.clipPos') }
        : { error: t('carb.noSuchGroove', { needle: needle.name, grooves: needle.grooves }) };
    case 'idleDiffuser':
      return {
        hint: t(
          carb.idleDiffuser === UNSIMULATED_DIFFUSER
            ? 'carb.notSimulated'
            : 'carb.hints.idleDiffuser',
        ),
      };
    case 'airScrewTurns':
    case 'slideCutaway':
      return { hint: t(`carb.hints.${part}`) };
  }
}
