import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { AS_EDIT } from '../../components/fields/useValidatedForm';
import { useConfirm } from '../../context/feedback';
import { useLocale } from '../../context/locale';
import { useAppSelector } from '../../context/store';
import { airOf } from '../../modules/forms/weatherForm';
import type { AdaptOption } from '../../modules/jetting/adaptation';
import { assembled, type Carb, type Jetting } from '../../modules/jetting/carb';
import { isSameCarb } from '../../modules/jetting/differences';
import { scaleRecommendation } from '../../modules/jetting/recommendations';
import { selectParts } from '../../modules/preferences/partsListSlice';
import { airDensity } from '../../modules/weather/air';
import { useSetupForm } from './useSetupForm';

interface Applied {
  row: Jetting;
  /** The row scaled to the form's weather, once there is any. */
  scaled: AdaptOption | null;
}

export interface RecommendationState {
  /** `null` once the user has touched a part: the carburettor is then their own record. */
  applied: Applied | null;
  /** Asks before it replaces parts that the user entered. Resolves to whether it did. */
  offer: (row: Jetting) => Promise<boolean>;
  undoScaling: () => void;
}

function carbOf({ row, scaled }: Applied): Carb {
  return (scaled ?? row).carb;
}

/** Fills the carburettor from the table, and keeps it scaled to the weather while it is untouched. */
export function useRecommendation(initial: Jetting | undefined): RecommendationState {
  const locale = useLocale();
  const { t } = locale;
  const confirm = useConfirm();
  const parts = useAppSelector(selectParts);
  const { getValues, setValue, subscribe } = useSetupForm();
  const [applied, setApplied] = useState<Applied | null>(
    initial ? { row: initial, scaled: null } : null,
  );
  // The form reports each change at once, our own too, before React has rendered it.
  const latest = useRef(applied);

  function remember(next: Applied | null): void {
    latest.current = next;
    setApplied(next);
  }

  function densityInForm(): number | null {
    const air = airOf(getValues('weather'), locale);
    return air && airDensity(air);
  }

  function apply(row: Jetting): void {
    const density = densityInForm();
    const next = {
      row,
      scaled: density === null ? null : scaleRecommendation(row, density, parts),
    };
    remember(next);
    setValue('carb.parts', carbOf(next), AS_EDIT);
  }

  const follow = useEffectEvent(() => {
    if (!latest.current) return;
    const carb = assembled(getValues('carb.parts'));
    const density = densityInForm();
    if (!carb || !isSameCarb(carb, carbOf(latest.current))) remember(null);
    else if (density !== null && density !== latest.current.scaled?.airDensity)
      apply(latest.current.row);
  });
  useEffect(
    () => subscribe({ formState: { values: true }, callback: () => follow() }),
    [subscribe],
  );

  async function offer(row: Jetting): Promise<boolean> {
    const isUsersOwn = !applied && getValues('carb.parts').mainJet !== null;
    if (isUsersOwn) {
      const isConfirmed = await confirm({
        title: t('recommendations.replace.title'),
        message: t('recommendations.replace.message'),
        confirmLabel: t('recommendations.replace.confirm'),
      });
      if (!isConfirmed) return false;
    }
    apply(row);
    return true;
  }

  function undoScaling(): void {
    remember(null);
    if (applied) setValue('carb.parts', applied.row.carb, AS_EDIT);
  }

  return { applied, offer, undoScaling };
}
