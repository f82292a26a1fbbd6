import { roundTo } from '../../utils/numbers';
import { type Carb, fitsAtomiser, type Fuel, type Jetting, needleOf, withNeedle } from './carb';
import { type Delta, deltas } from './deltas';
import { hasSameShape } from './needle';
import { seriesOf, UNSIMULATED_DIFFUSER } from './parts';

const RECORDED_ONLY = ['floatLevelMm', 'highScrewTurns', 'lowScrewTurns'] as const;

export const CARB_SETTINGS = [
  'mainJet',
  'needle',
  'clipPos',
  'clipShim',
  'atomiser',
  'idleJet',
  'idleDiffuser',
  'airScrewTurns',
  'slideCutaway',
  ...RECORDED_ONLY,
] as const satisfies (keyof Carb)[];
export type CarbSetting = (typeof CARB_SETTINGS)[number];

/** Anything in which two jettings can differ. */
export type Factor = 'airDensity' | keyof Fuel | CarbSetting;
export const FACTORS: readonly Factor[] = [
  'airDensity',
  'fuelDensity',
  'oilMixPct',
  ...CARB_SETTINGS,
];

export function valueOf(factor: Factor, { carb, fuel, airDensity }: Jetting): Carb[CarbSetting] {
  if (factor === 'airDensity') return roundTo(airDensity, 3);
  return factor === 'fuelDensity' || factor === 'oilMixPct' ? fuel[factor] : carb[factor];
}

export function changedSettings(from: Carb, to: Carb): CarbSetting[] {
  return CARB_SETTINGS.filter(
    (setting) =>
      from[setting] !== to[setting] ||
      (setting === 'needle' && !hasSameShape(needleOf(from), needleOf(to))),
  );
}

export function isSameCarb(a: Carb, b: Carb): boolean {
  return changedSettings(a, b).length === 0;
}

export function changedFactors(from: Jetting, to: Jetting): Factor[] {
  const settings: Factor[] = changedSettings(from.carb, to.carb);
  return FACTORS.filter(
    (factor) => settings.includes(factor) || valueOf(factor, from) !== valueOf(factor, to),
  );
}

/** `jetting` with one factor as it is in `donor`. */
function borrow(factor: Factor, jetting: Jetting, donor: Jetting): Jetting {
  const { carb, fuel } = jetting;
  if (factor === 'airDensity') return { ...jetting, airDensity: donor.airDensity };
  if (factor === 'needle') return { ...jetting, carb: withNeedle(carb, needleOf(donor.carb)) };
  const change = { [factor]: valueOf(factor, donor) };
  return factor in fuel
    ? { ...jetting, fuel: { ...fuel, ...change } }
    : { ...jetting, carb: { ...carb, ...change } };
}

/** What this one difference does by itself, or `null` where it is recorded and not simulated. */
export function effectOf(factor: Factor, from: Jetting, to: Jetting): Delta[] | null {
  if (RECORDED_ONLY.some((setting) => setting === factor)) return null;
  const alone = borrow(factor, from, to);
  // A needle may fit only the atomiser that came with it. Its effect is then measured in that one.
  return fitsAtomiser(needleOf(alone.carb), alone.carb.atomiser)
    ? deltas(alone, from)
    : deltas(to, borrow(factor, to, from));
}

export type Caveat = 'estimate' | 'unsimulatedDiffuser' | 'atomiserSeries' | 'disputedNeedle';

/** Why the effect of this difference is less sure than the others'. */
export function caveatOf(factor: Factor, from: Carb, to: Carb): Caveat | null {
  if (factor === 'atomiser' && seriesOf(from.atomiser) !== seriesOf(to.atomiser))
    return 'atomiserSeries';
  if (factor === 'needle' && needleOf(to).disputed) return 'disputedNeedle';
  if (
    factor === 'idleDiffuser' &&
    [from, to].some((carb) => carb.idleDiffuser === UNSIMULATED_DIFFUSER)
  )
    return 'unsimulatedDiffuser';
  return factor === 'idleDiffuser' || factor === 'slideCutaway' ? 'estimate' : null;
}
