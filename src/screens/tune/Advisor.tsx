import { type ReactNode, useMemo } from 'react';
import { EmptyBoxNotice } from '../../components/jetting/EmptyBoxNotice';
import { Column, Notice, Text } from '../../components/ui';
import { useLocale } from '../../context/locale';
import { useAppSelector } from '../../context/store';
import { describePart } from '../../modules/wording/describeJetting';
import { advise } from '../../modules/jetting/advise';
import { type Wish, wishedBands } from '../../modules/jetting/advisor/wish';
import { BANDS } from '../../modules/jetting/bands';
import type { Carb, Jetting } from '../../modules/jetting/carb';
import { isSameCarb } from '../../modules/jetting/differences';
import { missingPart } from '../../modules/jetting/missingPart';
import { selectParts } from '../../modules/preferences/partsListSlice';
import { BuildCard } from './BuildCard';
import { WishStepper } from './WishStepper';

interface Props {
  /** Wishes count from here, never from a build being tried, so that leaner steps cannot add up. */
  base: Jetting;
  wish: Wish;
  onWish: (change: (wish: Wish) => Wish) => void;
  tried: Carb;
  onTry: (carb: Carb) => void;
}

export function Advisor({ base, wish, onWish, tried, onTry }: Props): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const parts = useAppSelector(selectParts);

  const advice = useMemo(() => {
    if (wishedBands(wish).length === 0) return null;
    const request = { reference: base, airDensity: base.airDensity, parts, wishPct: wish };
    const builds = advise(request);
    const isReached = builds[0]?.isMatch ?? false;
    return { builds, isReached, missing: isReached ? null : missingPart(request) };
  }, [base, parts, wish]);

  return (
    <>
      <Column gap="sm">
        {BANDS.map((band) => (
          <WishStepper key={band} band={band} pct={wish[band]} onWish={onWish} />
        ))}
      </Column>
      {!advice && <Text tone="muted">{t('advisor.intro')}</Text>}
      {advice && !advice.isReached && (
        <Notice
          kind="caution"
          message={
            advice.missing
              ? t('advisor.missingPart', { part: describePart(advice.missing, locale) })
              : t('advisor.outOfReach')
          }
        />
      )}
      <EmptyBoxNotice />
      {advice?.builds.map((build, index) => (
        <BuildCard
          key={index}
          build={build}
          rank={index}
          base={base}
          isTried={isSameCarb(build.carb, tried)}
          onTry={() => onTry(build.carb)}
        />
      ))}
    </>
  );
}
