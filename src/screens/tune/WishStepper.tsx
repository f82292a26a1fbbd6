import { memo, type ReactNode, useMemo } from 'react';
import { Stepper } from '../../components/fields/Stepper';
import { useLocale } from '../../context/locale';
import { type Wish, WISH_RANGES_PCT, WISH_STEP_PCT } from '../../modules/jetting/advisor/wish';
import type { Band } from '../../modules/jetting/bands';
import { sequence } from '../../utils/numbers';

interface Props {
  band: Band;
  pct: number;
  onWish: (change: (wish: Wish) => Wish) => void;
}

export const WishStepper = memo(function WishStepper({ band, pct, onWish }: Props): ReactNode {
  const { t } = useLocale();
  const options = useMemo(
    () =>
      sequence(WISH_RANGES_PCT[band], WISH_STEP_PCT).map((value) => ({
        value,
        label:
          value === 0
            ? t('advisor.asItIs')
            : t(value > 0 ? 'advisor.richer' : 'advisor.leaner', { pct: Math.abs(value) }),
      })),
    [band, t],
  );
  return (
    <Stepper
      label={t(`bandNames.${band}`)}
      options={options}
      value={pct}
      onChange={(value) => onWish((wish) => ({ ...wish, [band]: value }))}
    />
  );
});
