import { dotted } from '../../utils/text';
import type { Band } from '../jetting/bands';
import type { Carb, Jetting } from '../jetting/carb';
import {
  type CarbSetting,
  changedFactors,
  changedSettings,
  type Factor,
  valueOf,
} from '../jetting/differences';
import type { MissingPart } from '../jetting/missingPart';
import type { Needle } from '../jetting/needle';
import type { Locale } from '../i18n/locale';

const QUARTERS = ['', '¼', '½', '¾'];
export const NO_VALUE = '–';

export function describeValue(
  factor: Factor,
  value: Carb[CarbSetting],
  { t, format }: Locale,
): string {
  if (value === null) return NO_VALUE;
  if (typeof value === 'string') return value;
  if (typeof value === 'boolean') return t(value ? 'common.yes' : 'common.no');
  if (factor === 'airDensity' || factor === 'fuelDensity') return format.amount(factor, value);
  if (factor === 'oilMixPct') return format.measure('percent', value);
  if (factor === 'floatLevelMm') return format.measure('millimetres', value);
  return format.number(value);
}

function describeChange(
  factor: Factor,
  from: Carb[CarbSetting],
  to: Carb[CarbSetting],
  locale: Locale,
): string {
  return `${locale.t(`factors.${factor}`)} ${describeValue(factor, from, locale)}\u00a0→\u00a0${describeValue(factor, to, locale)}`;
}

/** As "Main jet 180 → 185", one for each difference. */
export function describeChanges(from: Jetting, to: Jetting, locale: Locale): string[] {
  return changedFactors(from, to).map((factor) =>
    describeChange(factor, valueOf(factor, from), valueOf(factor, to), locale),
  );
}

export function describeSwaps(from: Carb, to: Carb, locale: Locale): string {
  return dotted(
    ...changedSettings(from, to).map((setting) =>
      describeChange(setting, from[setting], to[setting], locale),
    ),
  );
}

/** What to do at the kart, for the changes whose direction is easy to get wrong. */
export function describeHandwork(
  setting: CarbSetting,
  from: Carb,
  to: Carb,
  { t }: Locale,
): string | null {
  if (setting === 'clipPos' && from.needle !== to.needle) return t('carb.hints.clipPos');
  if (from[setting] === to[setting]) return t('handwork.leave');
  if (setting === 'clipPos')
    return t(to.clipPos > from.clipPos ? 'handwork.clipRicher' : 'handwork.clipLeaner');
  if (setting !== 'airScrewTurns') return null;

  const turns = Math.abs(to.airScrewTurns - from.airScrewTurns);
  return t(to.airScrewTurns > from.airScrewTurns ? 'handwork.openScrew' : 'handwork.closeScrew', {
    count: Math.ceil(turns),
    turns: `${Math.floor(turns) || ''}${QUARTERS[(turns * 4) % 4]}`,
  });
}

/** As "185, groove 4, 1 turn", with the other parts too where they are not those of `fitted`. */
export function describeCarb(carb: Carb, fitted: Carb | null, { t, format }: Locale): string {
  const { mainJet, needle, clipPos, clipShim, atomiser, idleJet, airScrewTurns } = carb;
  return [
    String(mainJet),
    needle !== fitted?.needle && needle,
    t(clipShim ? 'carb.grooveWithShim' : 'carb.groove', { groove: clipPos }),
    atomiser !== fitted?.atomiser && atomiser,
    idleJet !== fitted?.idleJet && t('carb.idle', { size: idleJet }),
    t('carb.turns', { count: airScrewTurns, turns: format.number(airScrewTurns) }),
  ]
    .filter(Boolean)
    .join(', ');
}

/** Its diameters from shank to tip, the length of its taper, and its grooves. */
export function describeNeedle(needle: Needle, { t, format }: Locale): string {
  const diameters = [needle.shankMm, needle.breakDiameterMm, needle.tipMm].filter(
    (mm) => mm !== null,
  );
  return dotted(
    `Ø\u00a0${diameters.map((mm) => format.fixed(mm, 2)).join('–')}`,
    format.measure('millimetres', needle.taperLengthMm),
    t('needle.grooveCount', { grooves: needle.grooves }),
    needle.disputed && t('needle.disputed'),
  );
}

export function describePart({ part, size }: MissingPart, { t }: Locale): string {
  return `${t(`factors.${part}`)} ${size}`;
}

export function describeBands(bands: readonly Band[], { t }: Locale): string {
  return bands.map((band) => t(`bandPhrases.${band}`)).join(', ');
}
