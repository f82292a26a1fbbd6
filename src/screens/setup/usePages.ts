import { useRef, useState } from 'react';
import type { Step } from '../../modules/forms/setupForm';

export interface Pages {
  step: Step;
  /** With a `gate` that resolves to false, it opens the weather page instead. */
  turnTo: (step: Step, gate?: () => Promise<boolean>) => Promise<void>;
}

export function usePages(): Pages {
  const [step, setStep] = useState<Step>('engine');
  const wanted = useRef(step);

  async function turnTo(next: Step, gate?: () => Promise<boolean>): Promise<void> {
    wanted.current = next;
    const isOpen = !gate || (await gate());
    // The user may have gone to another page while waiting.
    if (wanted.current === next) setStep(isOpen ? next : 'weather');
  }

  return { step, turnTo };
}
