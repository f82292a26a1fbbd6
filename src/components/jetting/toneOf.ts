import { mixtureOf } from '../../modules/jetting/deltas';

export function toneOf(deltaPct: number): 'rich' | 'lean' | 'text' {
  const mixture = mixtureOf(deltaPct);
  return mixture === 'neutral' ? 'text' : mixture;
}
