import { isEqual } from 'es-toolkit';
import { useState } from 'react';
import { useAppSelector } from '../../context/store';
import {
  corrected,
  type Corrections,
  type RunFacts,
  type RunStart,
  selectRunFacts,
} from '../../modules/pit/runFacts';

/** The part of the editor that Spillo fills in and the user corrects. The form holds the rest. */
export interface RunEdit {
  start: RunStart;
  corrections: Corrections;
  facts: RunFacts;
  correct: (change: Corrections) => void;
}

export function useRunEdit(start: RunStart): RunEdit {
  const [corrections, setCorrections] = useState<Corrections>({});
  const facts = useAppSelector((state) => selectRunFacts(state, start, corrections), isEqual);
  return {
    start,
    corrections,
    facts,
    correct: (change) => setCorrections((earlier) => corrected(earlier, change, start)),
  };
}
