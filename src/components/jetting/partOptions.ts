import { BAND_PROBES_PCT } from '../../modules/jetting/bands';
import { type CarbDraft, needleOf, withNeedle } from '../../modules/jetting/carb';
import { needlesAtHand } from '../../modules/jetting/choices';
import { needleMm2 } from '../../modules/jetting/metering';
import {
  AIR_SCREW_TURNS,
  CATALOGUE,
  IDLE_DIFFUSERS,
  isInBox,
  LIST_OF,
  type Parts,
  seriesOf,
  SLIDES,
} from '../../modules/jetting/parts';
import { sortBy } from '../../utils/collections';
import { sequence } from '../../utils/numbers';

export type SteppedPart =
  | 'mainJet'
  | 'needle'
  | 'clipPos'
  | 'atomiser'
  | 'idleJet'
  | 'airScrewTurns'
  | 'idleDiffuser'
  | 'slideCutaway';

export type PartValue = string | number;

/** The option that leaves an optional part blank. */
export const NOT_RECORDED = 'not-recorded';

/** What a part's control steps through: the enabled sizes, and the one that is fitted. */
export function valuesOf(part: SteppedPart, carb: CarbDraft, parts: Parts): readonly PartValue[] {
  switch (part) {
    case 'mainJet':
    case 'idleJet':
    case 'atomiser':
      return CATALOGUE[LIST_OF[part]].filter(
        (size) => size === carb[part] || isInBox(parts, part, size),
      );
    case 'needle':
      // A needle's number says nothing of its shape, so they step from lean to rich.
      return sortBy(
        needlesAtHand(parts, carb),
        (needle) => -needleMm2(needle, seriesOf(carb.atomiser), BAND_PROBES_PCT.needle),
      ).map((needle) => needle.name);
    case 'clipPos':
      return sequence({ min: 1, max: 5 }).filter(
        (groove) => groove <= needleOf(carb).grooves || groove === carb.clipPos,
      );
    case 'airScrewTurns':
      return AIR_SCREW_TURNS;
    case 'idleDiffuser':
      return [NOT_RECORDED, ...IDLE_DIFFUSERS];
    case 'slideCutaway':
      return [NOT_RECORDED, ...SLIDES];
  }
}

export function withPart<T extends CarbDraft>(
  carb: T,
  part: SteppedPart,
  value: PartValue,
  parts: Parts,
): T {
  const needle = part === 'needle' && needlesAtHand(parts, carb).find(({ name }) => name === value);
  return needle
    ? withNeedle(carb, needle)
    : { ...carb, [part]: value === NOT_RECORDED ? null : value };
}
