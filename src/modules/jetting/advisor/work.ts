import { type Needle, taperCount } from '../needle';

/** What each change costs at the kart. Each is more than all the smaller ones together. */
export const WORK = {
  airScrew: 1,
  mainJet: 2,
  clip: 4,
  idleJet: 8,
  atomiser: 16,
  needle: 32,
  /** A disputed needle, or one of another shape, where the model is least sure. */
  unlikeNeedle: 64,
};

export function needleWork(fitted: Needle, next: Needle): number {
  if (next.name === fitted.name) return 0;
  const isAlike = next.tipMm === fitted.tipMm && taperCount(next) === taperCount(fitted);
  return isAlike && !next.disputed ? WORK.needle : WORK.unlikeNeedle;
}
