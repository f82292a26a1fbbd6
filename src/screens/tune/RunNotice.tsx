import type { ReactNode } from 'react';
import { Notice } from '../../components/ui';
import { useLocale } from '../../context/locale';
import { isSameCarb } from '../../modules/jetting/differences';
import type { Tuning } from '../../modules/pit/tuning';
import { describeCarb } from '../../modules/wording/describeJetting';

/** Where fixing a run differs from tuning its setup. */
export function RunNotice({ tuning: { setup, start, hasAir } }: { tuning: Tuning }): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  return (
    <>
      {setup && !isSameCarb(setup.carb, start.carb) && (
        <Notice
          message={t('tune.startsFromRun', {
            name: setup.name,
            carb: describeCarb(start.carb, setup.carb, locale),
          })}
        />
      )}
      {!hasAir && <Notice message={t('tune.noAir')} />}
    </>
  );
}
