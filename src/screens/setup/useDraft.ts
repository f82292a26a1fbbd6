import { useMemo } from 'react';
import { useWatch } from 'react-hook-form';
import { useLocale } from '../../context/locale';
import { useAppSelector } from '../../context/store';
import { fuelOf } from '../../modules/forms/fuelForm';
import { setupFormSchema, type Step, STEPS, stepsAtFault } from '../../modules/forms/setupForm';
import { type PartsEntry, recommendedAnswer } from '../../modules/forms/setupParts';
import { airSoFar } from '../../modules/forms/venueForm';
import type { Answer } from '../../modules/jetting/answer';
import { assembled, type Carb, type CarbDraft, type Fuel } from '../../modules/jetting/carb';
import { type CountedRun, selectCountedRuns } from '../../modules/pit/judgedRuns';
import { selectParts } from '../../modules/preferences/partsListSlice';
import { useSetupForm } from './useSetupForm';

/** What the wizard's pages say so far. */
export interface Draft {
  engineId: string | null;
  fuel: Fuel | null;
  airDensity: number | undefined;
  hasTrack: boolean;
  /** The recommendation in this air and on this fuel, while one is being followed. */
  answer: Answer | null;
  /** The engine's runs, which that answer learns from. */
  runs: readonly CountedRun[];
  parts: CarbDraft;
  /** Those parts, once they make a carburettor. */
  carb: Carb | null;
  /** The pages that block saving. */
  unfinished: Step[];
}

export function useDraft({ own, recommendation }: PartsEntry): Draft {
  const locale = useLocale();
  const box = useAppSelector(selectParts);
  const sections = useWatch({
    control: useSetupForm().control,
    name: ['engine', 'fuel', 'carb', 'weather', 'track'],
  });
  const schema = useMemo(() => setupFormSchema(locale), [locale]);

  const { atFault, ...typed } = useMemo(() => {
    const [engine, fuel, carb, weather, track] = sections;
    return {
      engineId: engine.engineId,
      fuel: fuelOf(fuel, locale),
      airDensity: airSoFar({ weather, track }, locale)?.density,
      hasTrack: track.name.trim() !== '',
      atFault: stepsAtFault({ engine, fuel, carb, weather, track }, schema),
    };
  }, [sections, schema, locale]);

  const { airDensity, fuel, engineId } = typed;
  const runs = useAppSelector((state) => selectCountedRuns(state, engineId ?? ''));
  const answer = useMemo(
    () => recommendation && recommendedAnswer(recommendation, airDensity, fuel, box, runs),
    [recommendation, airDensity, fuel, box, runs],
  );
  const parts = answer?.carb ?? own;
  const carb = useMemo(() => assembled(parts), [parts]);
  const lacksCarb = carb === null;
  const unfinished = useMemo(
    () => STEPS.filter((step) => atFault.includes(step) || (step === 'carb' && lacksCarb)),
    [atFault, lacksCarb],
  );
  return { ...typed, answer, runs, parts, carb, unfinished };
}
