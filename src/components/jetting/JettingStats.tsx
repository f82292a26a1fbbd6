import type { PropsWithChildren, ReactNode } from 'react';
import { useLocale } from '../../context/locale';
import type { Carb, Jetting } from '../../modules/jetting/carb';
import { describeNeedleAndClip, describeTurns } from '../../modules/wording/describeJetting';
import { Row, Stat } from '../ui';

/** The figures that identify a carburettor at a glance. Its children join the row. */
export function CarbStats({ carb, children }: PropsWithChildren<{ carb: Carb }>): ReactNode {
  const { t } = useLocale();
  return (
    <Row spread wrap>
      <Stat label={t('stats.main')} value={String(carb.mainJet)} />
      <Stat label={t('stats.needle')} value={describeNeedleAndClip(carb)} />
      <Stat label={t('stats.atomiser')} value={carb.atomiser} />
      <Stat label={t('stats.airScrew')} value={describeTurns(carb.airScrewTurns)} />
      {children}
    </Row>
  );
}

export function JettingStats({ jetting: { carb, airDensity } }: { jetting: Jetting }): ReactNode {
  const { t, format } = useLocale();
  return (
    <CarbStats carb={carb}>
      <Stat
        label={t('stats.air', { unit: format.unit('airDensity').title })}
        value={format.amount('airDensity', airDensity)}
      />
    </CarbStats>
  );
}
