import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { DeltaRow } from '../../components/jetting/DeltaRow';
import { SettingChange } from '../../components/jetting/SettingChange';
import { Button, Caption, Card, Column, Heading, Notice, Row } from '../../components/ui';
import { useLocale } from '../../context/locale';
import type { Wish } from '../../modules/jetting/advisor/wish';
import type { Jetting } from '../../modules/jetting/carb';
import { deltas } from '../../modules/jetting/deltas';
import { changedSettings } from '../../modules/jetting/differences';
import type { Suggestion } from '../../modules/pit/tuning';
import { describeBands, describeCarb, describePart } from '../../modules/wording/describeJetting';
import { describeSteps } from '../../modules/wording/describeSteps';

interface Props {
  build: Suggestion;
  /** 0 for the first. */
  rank: number;
  base: Jetting;
  wish: Wish;
  isTried: boolean;
  onTry: () => void;
}

function kindOf({ build, rank }: Props): 'toBuy' | 'nearest' | 'leastWork' | 'closer' {
  if (build.needsPurchase) return 'toBuy';
  if (!build.isMatch) return 'nearest';
  return rank === 0 ? 'leastWork' : 'closer';
}

export function BuildCard(props: Props): ReactNode {
  const { build, rank, base, wish, isTried, onTry } = props;
  const { carb, stepPct, unowned, overshot } = build;
  const locale = useLocale();
  const { t } = locale;
  const lacking = unowned.map((part) => describePart(part, locale)).join(', ');

  return (
    <Card
      role="group"
      aria-label={t('advisor.option', { number: rank + 1 })}
      isHighlighted={isTried}
    >
      <Row spread>
        <Column fill gap="none">
          <Heading>{t(`advisor.${kindOf(props)}`)}</Heading>
          <Caption>{describeSteps(stepPct, wish, locale)}</Caption>
        </Column>
        <Button
          kind={isTried ? 'quiet' : 'primary'}
          icon={isTried ? 'check' : undefined}
          label={t(isTried ? 'advisor.tried' : 'advisor.try')}
          onPress={onTry}
          style={styles.try}
        />
      </Row>
      {build.isUnderFloor && <Notice isCompact kind="lean" message={t('advisor.underFloor')} />}
      {changedSettings(base.carb, carb).map((setting) => (
        <SettingChange key={setting} setting={setting} from={base.carb} to={carb} />
      ))}
      {lacking !== '' && (
        <Notice isCompact kind="caution" message={t('advisor.unowned', { parts: lacking })} />
      )}
      {overshot.length > 0 && (
        <Notice
          isCompact
          kind="caution"
          message={t('advisor.overshot', { where: describeBands(overshot, locale) })}
        />
      )}
      <DeltaRow deltas={deltas({ ...base, carb }, base)} />
      <Caption>{t('advisor.whole', { carb: describeCarb(carb, null, locale) })}</Caption>
    </Card>
  );
}

const styles = StyleSheet.create({ try: { minWidth: 96, maxWidth: '45%' } });
