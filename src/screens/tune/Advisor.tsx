import type { ReactNode } from 'react';
import { Column, Fold, Notice, Text } from '../../components/ui';
import { useLocale } from '../../context/locale';
import { type Wish, wishedBands } from '../../modules/jetting/advisor/wish';
import { BANDS } from '../../modules/jetting/bands';
import { canBeAssembled, type Carb } from '../../modules/jetting/carb';
import { isSameCarb } from '../../modules/jetting/differences';
import type { Suggestions } from '../../modules/pit/tuning';
import { describeSteps } from '../../modules/wording/describeSteps';
import { BuildCard } from './BuildCard';
import { WishStepper } from './WishStepper';

interface Props {
  suggestions: Suggestions | null;
  /** What a run has asked for already. The steppers then fold, to leave the fix in view. */
  firstWish: Wish;
  wish: Wish;
  onWish: (change: (wish: Wish) => Wish) => void;
  tried: Carb;
  onTry: (carb: Carb) => void;
}

export function Advisor({ suggestions, firstWish, wish, onWish, tried, onTry }: Props): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const steppers = (
    <Column gap="sm">
      {BANDS.map((band) => (
        <WishStepper key={band} band={band} pct={wish[band]} onWish={onWish} />
      ))}
    </Column>
  );

  return (
    <>
      {wishedBands(firstWish).length > 0 ? (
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
          {t(canBeAssembled(tried) ? 'advisor.intro' : 'carb.doesNotAssemble')}
        </Text>
      )}
      {suggestions?.builds.map((build, index) => (
        <BuildCard
          key={index}
          build={build}
          rank={index}
          base={suggestions.base}
          wish={wish}
          isTried={isSameCarb(build.carb, tried)}
          onTry={() => onTry(build.carb)}
        />
      ))}
      {suggestions?.builds.every(({ isMatch }) => !isMatch) && (
        <Notice kind="caution" reveals={false} message={t('advisor.outOfReach')} />
      )}
    </>
  );
}
