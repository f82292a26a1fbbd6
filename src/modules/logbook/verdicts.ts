import type { Band } from '../jetting/bands';
import type { Run, Verdict } from './run';

type Signs = Pick<Run, 'feel' | 'plug' | 'piston' | 'detonation'>;

export function hasDetonated({ detonation }: Signs): boolean {
  return detonation === 'light' || detonation === 'heavy';
}

/** At the top end any lean sign wins. Otherwise the piston outranks the plug, and the plug the feel. */
export function verdictsOf(run: Signs): Record<Band, Verdict | null> {
  const { feel, plug, piston } = run;
  const isLean = hasDetonated(run) || [feel.main, plug, piston].includes('lean');
  return { ...feel, main: isLean ? 'lean' : (piston ?? plug ?? feel.main) };
}

export function ranLean(run: Signs): boolean {
  return Object.values(verdictsOf(run)).includes('lean');
}
