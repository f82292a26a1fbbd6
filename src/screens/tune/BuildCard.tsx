import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { DeltaRow } from '../../components/jetting/DeltaRow';
import { SettingChange } from '../../components/jetting/SettingChange';
import { Button, Caption, Card, Column, Heading, Row } from '../../components/ui';
import { useLocale } from '../../context/locale';
import type { Build } from '../../modules/jetting/advise';
import type { Jetting } from '../../modules/jetting/carb';
import { deltas } from '../../modules/jetting/deltas';
import { changedSettings } from '../../modules/jetting/differences';

interface Props {
  build: Build;
  /** 0 for the first. */
  rank: number;
  base: Jetting;
  isTried: boolean;
  onTry: () => void;
}

export function BuildCard({
  build: { carb, isMatch, worstErrorPct },
  rank,
  base,
  isTried,
  onTry,
}: Props): ReactNode {
  const { t, format } = useLocale();
  const matchTitle = rank === 0 ? 'advisor.leastWork' : 'advisor.closer';
  return (
    <Card
      role="group"
      aria-label={t('advisor.build', { number: rank + 1 })}
      isHighlighted={isTried}
    >
      <Row spread>
        <Column fill gap="none">
          <Heading>{t(isMatch ? matchTitle : 'advisor.nearest')}</Heading>
          <Caption>{t('advisor.within', { pct: format.fixed(worstErrorPct, 1) })}</Caption>
        </Column>
        <Button
          kind={isTried ? 'quiet' : 'primary'}
          icon={isTried ? 'check' : undefined}
          label={t(isTried ? 'advisor.tried' : 'advisor.try')}
          onPress={onTry}
          style={styles.try}
        />
      </Row>
      {changedSettings(base.carb, carb).map((setting) => (
        <SettingChange key={setting} setting={setting} from={base.carb} to={carb} />
      ))}
      <DeltaRow deltas={deltas({ ...base, carb }, base)} />
    </Card>
  );
}

const styles = StyleSheet.create({ try: { minWidth: 96, maxWidth: '45%' } });
