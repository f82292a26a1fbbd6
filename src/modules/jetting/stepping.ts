import { sortBy } from 'es-toolkit';
import { BAND_PROBES_PCT } from './bands';
import { type CarbDraft, withNeedle } from './carb';
import { needleMm2 } from './metering';
import {
  AIR_SCREW_TURNS,
  type AtomiserSeries,
  CATALOGUE,
  IDLE_DIFFUSERS,
  isInBox,
  LIST_OF,
  needlesOf,
  type Parts,
  seriesOf,
  type Size,
  SLIDES,
} from './parts';
import { sequence } from '../../utils/numbers';

export const PARTS_OF_BAND = {
  main: ['mainJet'],
  needle: ['needle', 'clipPos', 'atomiser'],
  idle: ['airScrewTurns', 'idleJet', 'idleDiffuser', 'slideCutaway'],
} as const;

export type SteppedPart = (typeof PARTS_OF_BAND)[keyof typeof PARTS_OF_BAND][number];

/** The option that leaves an optional part blank. */
export const NOT_RECORDED = 'not-recorded';

/** All that decides which sizes the controls offer. */
export interface Offer {
  parts: Parts;
  series: AtomiserSeries;
  lastGroove: number;
}

/** What a part's picker lists. */
export function sizesOf(part: SteppedPart, { parts, series, lastGroove }: Offer): readonly Size[] {
  switch (part) {
    case 'mainJet':
    case 'idleJet':
    case 'atomiser':
      return CATALOGUE[LIST_OF[part]].filter((size) => isInBox(parts, part, size));
    case 'needle':
      // A needle's number says nothing of its shape, so they step from lean to rich.
      return sortBy(needlesOf(parts), [
        (needle) => -needleMm2(needle, series, BAND_PROBES_PCT.needle),
      ]).map((needle) => needle.name);
    case 'clipPos':
      return sequence({ min: 1, max: lastGroove });
    case 'airScrewTurns':
      return AIR_SCREW_TURNS;
    case 'idleDiffuser':
      return [NOT_RECORDED, ...IDLE_DIFFUSERS];
    case 'slideCutaway':
      return [NOT_RECORDED, ...SLIDES];
  }
}

/**
 * Where + (1) or − (−1) leads, if anywhere. An atomiser steps within its series: one of the other
 * series can be richer at one opening and far leaner at the next, so it must be picked by name.
 */
export function nextSize(
  part: SteppedPart,
  size: Size,
  step: 1 | -1,
  offer: Offer,
): Size | undefined {
  const sizes = sizesOf(part, offer).filter(
    (each) => part !== 'atomiser' || seriesOf(String(each)) === seriesOf(String(size)),
  );
  const index = sizes.indexOf(size);
  return index < 0 ? undefined : sizes[index + step];
}

export function withPart<T extends CarbDraft>(
  carb: T,
  part: SteppedPart,
  size: Size,
  parts: Parts,
): T {
  const needle = part === 'needle' && needlesOf(parts).find(({ name }) => name === size);
  return needle
    ? withNeedle(carb, needle)
    : { ...carb, [part]: size === NOT_RECORDED ? null : size };
}
