import type { ReactNode } from 'react';
import { useLocale } from '../../context/locale';
import type { Jetting } from '../../modules/jetting/carb';
import { Row, Stat } from '../ui';

/** The four figures that identify a jetting at a glance. */
export function JettingStats({ jetting: { carb, airDensity } }: { jetting: Jetting }): ReactNode {
  const { t, format } = useLocale();
  return (
    <Row spread wrap>
      <Stat label={t('stats.main')} value={String(carb.mainJet)} />
      <Stat
        label={t('stats.needle')}
        value={`${carb.needle} / ${carb.clipPos}${carb.clipShim ? '½' : ''}`}
      />
      <Stat label={t('stats.airScrew')} value={format.number(carb.airScrewTurns)} />
      <Stat label={t('stats.air')} value={format.amount('airDensity', airDensity)} />
    </Row>
  );
}
