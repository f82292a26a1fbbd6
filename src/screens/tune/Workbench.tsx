import { type PropsWithChildren, type ReactNode, useMemo, useState } from 'react';
import { FIRST_READ_PCT, type ThrottleReading } from '../../components/graph/RichnessGraph';
import { useEditedParts } from '../../components/jetting/useEditedParts';
import { createRequiredContext } from '../../context/createRequiredContext';
import { afterOwnEdit } from '../../modules/jetting/advisor/ownEdits';
import type { Wish } from '../../modules/jetting/advisor/wish';
import type { Carb } from '../../modules/jetting/carb';
import { isSameCarb } from '../../modules/jetting/differences';
import {
  type Suggestions,
  suggestionsFor,
  type Tuning,
  untriedSuggestion,
} from '../../modules/pit/tuning';
import { type Comparison, useComparison } from './useComparison';

export const TABS = ['parts', 'advisor', 'changes'] as const;
type Tab = (typeof TABS)[number];

interface Workbench extends ThrottleReading {
  tuning: Tuning;
  /** The parts on the graph. */
  carb: Carb;
  isDirty: boolean;
  edit: (carb: Carb) => void;
  tryOut: (carb: Carb) => void;
  reset: () => void;
  tab: Tab;
  setTab: (tab: Tab) => void;
  wish: Wish;
  setWish: (change: (wish: Wish) => Wish) => void;
  suggestions: Suggestions | null;
  /** The advisor shows other parts than the graph, so "this" would be unclear. */
  isAmbiguous: boolean;
  comparison: Comparison;
}

const [WorkbenchContext, useWorkbench] = createRequiredContext<Workbench>('Workbench');
export { useWorkbench };

/** Holds what is being tuned. A step then renders what reads it, and not the screen around that. */
export function WorkbenchProvider({
  tuning,
  children,
}: PropsWithChildren<{ tuning: Tuning }>): ReactNode {
  const { engine, run, start } = tuning;
  // `own` follows edits by hand, and not a suggestion that is being tried.
  const [{ carb, own }, setParts] = useState({ carb: start.carb, own: start.carb });
  const [tab, setTab] = useState<Tab>(run ? 'advisor' : 'parts');
  const [wish, setWish] = useState(tuning.firstWish);
  const [throttlePct, onRead] = useState(FIRST_READ_PCT);
  const comparison = useComparison(tuning);

  const suggestions = useMemo(
    () => (tab === 'advisor' ? suggestionsFor(tuning, own, wish) : null),
    [tab, tuning, own, wish],
  );
  const untried = untriedSuggestion(suggestions, carb);
  useEditedParts(engine.id, untried ?? carb, !isSameCarb(untried ?? carb, start.carb));

  const workbench: Workbench = {
    tuning,
    carb,
    isDirty: !isSameCarb(carb, start.carb),
    edit: (next) =>
      setParts((last) => ({ carb: next, own: afterOwnEdit(last.own, last.carb, next) })),
    tryOut: (next) => setParts((last) => ({ ...last, carb: next })),
    reset: () => setParts({ carb: start.carb, own: start.carb }),
    tab,
    setTab,
    wish,
    setWish,
    suggestions,
    isAmbiguous: untried !== undefined,
    comparison,
    throttlePct,
    onRead,
  };
  return <WorkbenchContext value={workbench}>{children}</WorkbenchContext>;
}
