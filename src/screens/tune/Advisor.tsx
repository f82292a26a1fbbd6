import type { ReactNode } from 'react';
import { Column, Fold, Notice, Text } from '../../components/ui';
import { useLocale } from '../../context/locale';
import { wishedBands } from '../../modules/jetting/advisor/wish';
import { BANDS } from '../../modules/jetting/bands';
import { canBeAssembled } from '../../modules/jetting/carb';
import { isSameCarb } from '../../modules/jetting/differences';
import { describeSteps } from '../../modules/wording/describeSteps';
import { BuildCard } from './BuildCard';
import { WishStepper } from './WishStepper';
import { useWorkbench } from './Workbench';

export function Advisor(): ReactNode {
  const { tuning, carb, suggestions, wish, setWish, tryOut } = useWorkbench();
  const locale = useLocale();
  const { t } = locale;
  const steppers = (
    <Column gap="sm">
      {BANDS.map((band) => (
        <WishStepper key={band} band={band} pct={wish[band]} onWish={setWish} />
      ))}
    </Column>
  );

  return (
    <>
      {/* Where a run has asked already, the steppers fold to leave the fix in view. */}
      {wishedBands(tuning.firstWish).length > 0 ? (
        <Fold
          label={t('advisor.asked', {
            steps: describeSteps(wish, wish, locale) || t('advisor.asItIs'),
          })}
        >
          {steppers}
        </Fold>
      ) : (
        steppers
      )}
      {!suggestions && (
        <Text tone="muted">
          {t(canBeAssembled(carb) ? 'advisor.intro' : 'carb.doesNotAssemble')}
        </Text>
      )}
      {suggestions?.builds.map((build, index) => (
        <BuildCard
          key={index}
          build={build}
          rank={index}
          base={suggestions.base}
          wish={wish}
          isTried={isSameCarb(build.carb, carb)}
          onTry={() => tryOut(build.carb)}
        />
      ))}
      {suggestions?.builds.every(({ isMatch }) => !isMatch) && (
        <Notice kind="caution" reveals={false} message={t('advisor.outOfReach')} />
      )}
    </>
  );
}
