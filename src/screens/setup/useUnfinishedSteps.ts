import { useEffect, useState } from 'react';
import { shallowEqual } from 'react-redux';
import { type Step, STEPS, useSetupForm } from './useSetupForm';

/** The pages that block saving. It renders only when that list changes, not with every check. */
export function useUnfinishedSteps(): readonly Step[] {
  const { subscribe, getFieldState } = useSetupForm();
  const [unfinished, setUnfinished] = useState<readonly Step[]>([]);

  useEffect(() => {
    function update(): void {
      const next = STEPS.filter((step) => getFieldState(step).invalid);
      setUnfinished((last) => (shallowEqual(last, next) ? last : next));
    }
    return subscribe({ formState: { errors: true }, callback: update });
  }, [subscribe, getFieldState]);

  return unfinished;
}
