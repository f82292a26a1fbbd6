import { type PropsWithChildren, type ReactNode, useMemo, useState } from 'react';
import { usePartsOnScreen, useVisit } from '../../components/engine/usePartsOnScreen';
import { createRequiredContext } from '../../context/createRequiredContext';
import { useAppSelector, useAppStore } from '../../context/store';
import type { Answer } from '../../modules/jetting/answer';
import { assess, type Build } from '../../modules/jetting/build';
import type { Carb } from '../../modules/jetting/carb';
import { type Option, optionsFor } from '../../modules/jetting/options';
import type { Fitting } from '../../modules/logbook/fitment';
import { selectAnswer } from '../../modules/pit/advice';
import { type LikelyParts, selectLikelyParts } from '../../modules/pit/fitted';

export interface Advice {
  engineId: string;
  answer: Answer;
  /** Only while it is certain. */
  fitted: Fitting | null;
  /** Otherwise, what may be fitted. */
  likely: LikelyParts[];
  /** Whatever differs from any of these is named. */
  comparedWith: Carb[];
  options: Option[];
  /** The option that is selected, or that the steppers started from. */
  picked: Option;
  chosen: Build;
  pick: (option: Option) => void;
  step: (carb: Carb) => void;
}

interface Question {
  engineId: string;
  airDensity: number | undefined;
}

interface Choice {
  answer: Answer;
  option: Option;
  carb: Carb;
}

/** The engine's answer for this air, and what the user has made of it. */
function useAdviceFor({ engineId, airDensity }: Question): Advice | null {
  const answer = useAppSelector((state) =>
    airDensity === undefined ? undefined : selectAnswer(state, engineId, airDensity),
  );
  const visit = useVisit(engineId);
  const { fitted } = visit;
  const store = useAppStore();
  // Read on arrival, before this answer becomes the last advised.
  const likely = useMemo(() => selectLikelyParts(store.getState(), engineId), [store, engineId]);
  const [lastChoice, choose] = useState<Choice | null>(null);

  // A choice holds for its own answer only, so new air always returns to the safe default.
  const isValid = lastChoice?.answer === answer && (fitted || lastChoice?.option.kind !== 'leave');
  const choice = isValid ? lastChoice : null;
  const options = answer && optionsFor(answer, fitted?.carb ?? null);
  const picked = choice?.option ?? options?.[0];
  const carb = choice?.carb ?? picked?.build.carb;
  usePartsOnScreen(visit, carb);

  if (!answer || !options || !picked || !carb) return null;
  return {
    engineId,
    answer,
    fitted,
    likely,
    comparedWith: [answer.target.reference, ...(fitted ? [fitted] : likely)].map(
      (each) => each.carb,
    ),
    options,
    picked,
    chosen: assess(carb, answer.target),
    pick: (option) => choose({ answer, option, carb: option.build.carb }),
    step: (stepped) => choose({ answer, option: picked, carb: stepped }),
  };
}

const [AdviceContext, useAdvice] = createRequiredContext<Advice>('Advice');
export { useAdvice };

/** There is advice whenever there is air. A step renders what reads it, and not the screen around that. */
export function AdviceProvider({ children, ...question }: PropsWithChildren<Question>): ReactNode {
  return <AdviceContext value={useAdviceFor(question)}>{children}</AdviceContext>;
}
