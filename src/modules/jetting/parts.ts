import { sequence } from '../../utils/numbers';
import { CATALOGUE_NEEDLES, findNeedle, type Needle } from './needle';

export const MAIN_JET_RANGE = { min: 100, max: 200 };
export const IDLE_JET_RANGE = { min: 30, max: 80 };
export const SCREW_RANGE = { min: 0, max: 4 };
export const AIR_SCREW_STEP = 0.25;

export const MAIN_JETS: readonly number[] = sequence(MAIN_JET_RANGE);
export const IDLE_JETS: readonly number[] = sequence(IDLE_JET_RANGE);
export const AIR_SCREW_TURNS: readonly number[] = sequence(SCREW_RANGE, AIR_SCREW_STEP);

export const COMMONLY_SOLD_MAIN_JETS: readonly number[] = MAIN_JETS.filter(
  (size) => size <= 140 || [0, 2, 5, 8].includes(size % 10),
);

const ATOMISER_SERIES = ['DP', 'DQ'] as const;
export type AtomiserSeries = (typeof ATOMISER_SERIES)[number];

export const ATOMISERS: readonly string[] = ATOMISER_SERIES.flatMap((series) =>
  sequence({ min: 258, max: 276 }).map((bore) => `${series}${bore}`),
);

export function seriesOf(atomiser: string): AtomiserSeries {
  return atomiser.startsWith('DQ') ? 'DQ' : 'DP';
}

export function boreMm(atomiser: string): number {
  return Number(atomiser.slice(2)) / 100;
}

/** Recorded, not simulated: it counts as the standard diffuser. */
export const UNSIMULATED_DIFFUSER = 'CD1';

export const IDLE_DIFFUSERS: readonly string[] = [
  ...sequence({ min: 30, max: 66 }).map((size) => `B${size}`),
  UNSIMULATED_DIFFUSER,
];

export const SLIDES: readonly string[] = ['40', '45', '50', '55'];

/** What a user has in the jet box. */
export interface Parts {
  mainJets: readonly number[];
  idleJets: readonly number[];
  needles: readonly string[];
  atomisers: readonly string[];
  /** The dimensions of any of `needles` that the catalogue lacks. */
  ownNeedles?: readonly Needle[];
}

export const CATALOGUE: Parts = {
  mainJets: MAIN_JETS,
  idleJets: IDLE_JETS,
  needles: CATALOGUE_NEEDLES.map((needle) => needle.name),
  atomisers: ATOMISERS,
};

export const DEFAULT_BOX: Parts = { ...CATALOGUE, mainJets: COMMONLY_SOLD_MAIN_JETS };

/** The parts of a carburettor that come out of the jet box. */
export const BOXED_PARTS = ['mainJet', 'idleJet', 'needle', 'atomiser'] as const;
export type BoxedPart = (typeof BOXED_PARTS)[number];

export const LIST_OF = {
  mainJet: 'mainJets',
  idleJet: 'idleJets',
  needle: 'needles',
  atomiser: 'atomisers',
} as const satisfies Record<BoxedPart, keyof Parts>;

/** A jet's number, or a needle's or an atomiser's name. */
export type Size = number | string;

export interface Part {
  part: BoxedPart;
  size: Size;
}

export function isInBox(parts: Parts, part: BoxedPart, size: Size): boolean {
  const sizes: readonly Size[] = parts[LIST_OF[part]];
  return sizes.includes(size);
}

export function needlesOf({ needles, ownNeedles }: Parts): Needle[] {
  return needles.flatMap((name) => findNeedle(name, ownNeedles) ?? []);
}
