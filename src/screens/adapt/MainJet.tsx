import type { ReactNode } from 'react';
import { FromTo } from '../../components/jetting/FromTo';
import { Badge, Caption, Column, Row, Text } from '../../components/ui';
import { useLocale } from '../../context/locale';
import { useAppSelector } from '../../context/store';
import { useLayout } from '../../context/useLayout';
import type { Locale } from '../../modules/i18n/locale';
import type { Answer } from '../../modules/jetting/answer';
import { isSameCarb } from '../../modules/jetting/differences';
import { describeStanding } from '../../modules/wording/describeAdvice';
import { dotted } from '../../utils/text';
import { SettingSteps } from './SettingSteps';
import type { Advice } from './Advice';

function describeSizes(answer: Answer, isBoxEdited: boolean, { t, format }: Locale): string {
  const [first, second] = answer.neighbouringJets;
  const owner = isBoxEdited ? 'owned' : 'sold';
  return dotted(
    t('adapt.exactSize', { size: format.fixed(answer.exactMainJet, 1) }),
    second === undefined
      ? t(`adapt.${owner}.nearest`, { size: first })
      : t(`adapt.${owner}.both`, { first, second }),
  );
}

/** Says so where the arrows have nothing to show. "Leave" is only ever said of certain parts. */
function headlineOf({ answer, chosen, fitted }: Advice, { t }: Locale): string | false {
  const size = chosen.carb.mainJet;
  if (fitted)
    return chosen.isCloseEnough && isSameCarb(fitted.carb, chosen.carb) && t('adapt.options.leave');
  return (
    !chosen.isLean &&
    isSameCarb(answer.target.reference.carb, chosen.carb) &&
    t('adapt.asInReference', { size })
  );
}

export function MainJet({ advice }: { advice: Advice }): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const { isNarrow } = useLayout();
  const isBoxEdited = useAppSelector((state) => state.partsList.isEdited);
  const { answer, chosen, fitted } = advice;
  const { mainJet } = chosen.carb;
  const headline = headlineOf(advice, locale);
  const reason = mainJet === answer.carb.mainJet ? answer.mainJetReason : null;

  return (
    <Column gap="none">
      <Text variant="strong">{t('factors.mainJet')}</Text>
      <Row spread wrap gap="xs">
        <FromTo
          variant="hero"
          // Or the first step would push − and + from under the finger, onto a line of their own.
          fromVariant={isNarrow ? 'title' : 'hero'}
          from={String((fitted ?? answer.target.reference).carb.mainJet)}
          to={String(mainJet)}
        />
        <SettingSteps setting="mainJet" advice={advice} />
      </Row>
      <Column gap="xs">
        {headline && (
          <Text variant="heading" tone="primary">
            {headline}
          </Text>
        )}
        <Caption>{describeSizes(answer, isBoxEdited, locale)}</Caption>
        {reason && (
          <Caption tone="text">
            {t(`adapt.notStandard.${reason}`, { size: answer.standard.carb.mainJet })}
          </Caption>
        )}
        {!chosen.isLean && chosen.rich.length > 0 && (
          <Row>
            <Badge {...describeStanding(chosen, locale)} />
          </Row>
        )}
      </Column>
    </Column>
  );
}
