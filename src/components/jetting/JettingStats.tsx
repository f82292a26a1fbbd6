import type { ReactNode } from 'react';
import { useLocale } from '../../context/locale';
import type { Carb, Jetting } from '../../modules/jetting/carb';
import { describeNeedleAndClip, describeTurns } from '../../modules/wording/describeJetting';
import { Row, Stat } from '../ui';

/** The four figures that identify a jetting at a glance. */
export function JettingStats({ jetting: { carb, airDensity } }: { jetting: Jetting }): ReactNode {
  const { t, format } = useLocale();
  return (
    <Row spread wrap>
      <Stat label={t('stats.main')} value={String(carb.mainJet)} />
      <Stat label={t('stats.needle')} value={describeNeedleAndClip(carb)} />
      <Stat label={t('stats.airScrew')} value={describeTurns(carb.airScrewTurns)} />
      <Stat
        label={t('stats.air', { unit: format.unit('airDensity').symbol })}
        value={format.amount('airDensity', airDensity)}
      />
    </Row>
  );
}

/** The same for a carburettor by itself. */
export function CarbStats({ carb }: { carb: Carb }): ReactNode {
  const { t } = useLocale();
  return (
    <Row spread wrap>
      <Stat label={t('stats.main')} value={String(carb.mainJet)} />
      <Stat label={t('stats.needle')} value={describeNeedleAndClip(carb)} />
      <Stat label={t('stats.atomiser')} value={carb.atomiser} />
      <Stat label={t('stats.airScrew')} value={describeTurns(carb.airScrewTurns)} />
    </Row>
  );
}
