import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Badge, Caption, Card, Fold, RadioRow } from '../../components/ui';
import { useLocale } from '../../context/locale';
import { useAppSelector } from '../../context/store';
import { SPACE } from '../../context/theme';
import type { Answer } from '../../modules/jetting/answer';
import { isSameCarb } from '../../modules/jetting/differences';
import { type Option, type OptionKind, otherOptionsFor } from '../../modules/jetting/options';
import { selectParts } from '../../modules/preferences/partsListSlice';
import { describeStanding } from '../../modules/wording/describeAdvice';
import { describeCarb } from '../../modules/wording/describeJetting';
import type { Advice } from './Advice';

function nameOf(kind: OptionKind, answer: Answer): OptionKind | 'fromRuns' {
  if (kind !== 'answer') return kind;
  if (isSameCarb(answer.carb, answer.standard.carb)) return 'standard';
  return answer.isChangedByRuns ? 'fromRuns' : 'answer';
}

function OptionRow({ option, advice }: { option: Option; advice: Advice }): ReactNode {
  const locale = useLocale();
  const { answer, chosen, picked, comparedWith, pick } = advice;
  const { kind, build } = option;
  return (
    <RadioRow
      title={locale.t(`adapt.options.${nameOf(kind, answer)}`)}
      detail={describeCarb(build.carb, comparedWith, locale)}
      badge={<Badge {...describeStanding(build, locale)} />}
      isChecked={kind === picked.kind && isSameCarb(build.carb, chosen.carb)}
      onPress={() => pick(option)}
    />
  );
}

function OtherOptions({ advice }: { advice: Advice }): ReactNode {
  const { t } = useLocale();
  const options = otherOptionsFor(advice.answer, useAppSelector(selectParts));
  if (options.length === 0)
    return (
      <Caption centred style={styles.none}>
        {t('adapt.noOtherOption')}
      </Caption>
    );
  return options.map((option) => <OptionRow key={option.kind} option={option} advice={advice} />);
}

/** The ways to meet the air, each with how it stands. */
export function Options({ advice }: { advice: Advice }): ReactNode {
  const { t } = useLocale();
  return (
    <Card isFlush role="radiogroup" aria-label={t('adapt.choose')}>
      {advice.options.map((option) => (
        <OptionRow key={option.kind} option={option} advice={advice} />
      ))}
      <Fold label={t('adapt.otherOptions')}>
        <OtherOptions advice={advice} />
      </Fold>
    </Card>
  );
}

const styles = StyleSheet.create({
  none: { paddingHorizontal: SPACE.md, paddingBottom: SPACE.md },
});
