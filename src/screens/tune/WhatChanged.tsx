import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { DeltaRow } from '../../components/jetting/DeltaRow';
import { Caption, Card, Column, Divider, Notice, Row, Text } from '../../components/ui';
import { useLocale } from '../../context/locale';
import { describeValue } from '../../modules/wording/describeJetting';
import { canBeAssembled, type Jetting } from '../../modules/jetting/carb';
import {
  caveatOf,
  changedFactors,
  effectOf,
  type Factor,
  FACTORS,
  valueOf,
} from '../../modules/jetting/differences';

interface Props extends PropsWithChildren {
  other: Jetting;
  otherName: string;
  jetting: Jetting;
}

/** Two setups side by side, with what each difference does by itself. */
export function WhatChanged({ other, otherName, jetting, children }: Props): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const isWhole = canBeAssembled(jetting.carb);
  const changed = changedFactors(other, jetting);
  const same = FACTORS.filter(
    (factor) => !changed.includes(factor) && valueOf(factor, jetting) !== null,
  );
  const shown = (factor: Factor, side: Jetting): string =>
    describeValue(factor, valueOf(factor, side), locale);

  return (
    <>
      {children}
      {!isWhole && <Notice isCompact kind="caution" message={t('carb.doesNotAssemble')} />}
      <Card>
        <Row align="flex-end">
          <Caption style={styles.name}>
            {changed.length === 0
              ? t('tune.noDifference')
              : t('tune.differences', { count: changed.length })}
          </Caption>
          <Caption numberOfLines={2} style={styles.value}>
            {otherName}
          </Caption>
          <Caption style={styles.value}>{t('graph.lines.thisSetup')}</Caption>
        </Row>
        {[...changed, ...same].map((factor) => {
          const isChanged = changed.includes(factor);
          const effect = isChanged && isWhole && effectOf(factor, other, jetting);
          const caveat = isChanged && caveatOf(factor, other.carb, jetting.carb);
          const look = isChanged ? ({ variant: 'strong' } as const) : ({ tone: 'muted' } as const);
          return (
            <Column key={factor} gap="sm" role="group" aria-label={t(`factors.${factor}`)}>
              <Divider />
              <Row>
                <Text {...look} style={styles.name}>
                  {t(`factors.${factor}`)}
                </Text>
                <Text tone="muted" style={styles.value}>
                  {shown(factor, other)}
                </Text>
                <Text {...look} style={styles.value}>
                  {shown(factor, jetting)}
                </Text>
              </Row>
              {effect && <DeltaRow deltas={effect} />}
              {effect === null && <Caption>{t('carb.notSimulated')}</Caption>}
              {caveat && <Caption>{t(`caveats.${caveat}`)}</Caption>}
            </Column>
          );
        })}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({ name: { flex: 1.7 }, value: { flex: 1, textAlign: 'right' } });
