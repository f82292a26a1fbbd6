import { useMemo, useState } from 'react';
import { useAppSelector } from '../../context/store';
import {
  type Adaptation,
  type AdaptOption,
  planAdaptation,
} from '../../modules/jetting/adaptation';
import type { Jetting } from '../../modules/jetting/carb';
import { selectParts } from '../../modules/preferences/partsListSlice';

export interface ChosenAdaptation {
  plan: Adaptation;
  chosen: AdaptOption;
  choose: (option: AdaptOption) => void;
}

export function useAdaptation(
  reference: Jetting,
  airDensity: number | null,
): ChosenAdaptation | null {
  const parts = useAppSelector(selectParts);
  const plan = useMemo(
    () => (airDensity === null ? null : planAdaptation({ reference, airDensity, parts })),
    [reference, airDensity, parts],
  );
  const [picked, choose] = useState<AdaptOption | null>(null);

  // A pick holds for its own plan only, so new weather always returns to the safe default.
  return (
    plan && {
      plan,
      choose,
      chosen: plan.options.find((option) => option === picked) ?? plan.selected,
    }
  );
}
