import { dotted } from '../../utils/text';
import type { Locale } from '../i18n/locale';
import type { Band } from '../jetting/bands';
import type { Carb, Fuel, Jetting } from '../jetting/carb';
import {
  CARB_SETTINGS,
  type CarbSetting,
  changedFactors,
  changedSettings,
  type Factor,
  valueOf,
} from '../jetting/differences';
import { lengthMmOf, type Needle, NEEDLE_LENGTHS_MM } from '../jetting/needle';
import type { Part } from '../jetting/parts';

const QUARTERS = ['', '¼', '½', '¾'];
export const NO_VALUE = '–';

/** As a mechanic writes them: "1½". */
export function describeTurns(turns: number): string {
  const quarters = Math.round(turns * 4);
  return `${Math.floor(quarters / 4) || ''}${QUARTERS[quarters % 4]}` || '0';
}

/** As "K98 / 2". A shim adds half a groove. */
export function describeNeedleAndClip({ needle, clipPos, clipShim }: Carb): string {
  return `${needle} / ${clipPos}${clipShim ? '½' : ''}`;
}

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
  return factor === 'airScrewTurns' ? describeTurns(value) : format.number(value);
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

/** Up to one whole turn is singular. */
function countedTurns({ airScrewTurns }: Carb): { count: number; turns: string } {
  return { count: Math.ceil(airScrewTurns), turns: describeTurns(airScrewTurns) };
}

/** Where to set it, never how far to move it, so that it holds whatever is in the carburettor. */
export function describeSetting(setting: CarbSetting, carb: Carb, { t }: Locale): string | null {
  if (setting === 'clipPos') return t('instructions.groove', { groove: carb.clipPos });
  if (setting === 'clipShim') return t(carb.clipShim ? 'instructions.shim' : 'instructions.noShim');
  if (setting !== 'airScrewTurns') return null;
  return carb.airScrewTurns === 0
    ? t('instructions.closed')
    : t('instructions.turns', countedTurns(carb));
}

const ALWAYS_NAMED: CarbSetting[] = ['mainJet', 'clipPos', 'airScrewTurns'];
const NAMED_ALONE: CarbSetting[] = ['needle', 'atomiser', 'idleJet'];

/** As "185, groove 4, 1½ turns", with every other part that differs from `comparedWith`. */
export function describeCarb(
  carb: Carb,
  comparedWith: Carb | readonly Carb[] | null,
  locale: Locale,
): string {
  const { t } = locale;
  const differing = comparedWith
    ? [comparedWith].flat().flatMap((other) => changedSettings(other, carb))
    : NAMED_ALONE;

  function phraseFor(setting: CarbSetting): string | null {
    const groove = carb.clipPos;
    switch (setting) {
      case 'mainJet':
      case 'needle':
      case 'atomiser':
        return String(carb[setting]);
      case 'clipPos':
        if (carb.clipShim) return t('carb.grooveWithShim', { groove });
        return t(differing.includes('clipShim') ? 'carb.grooveWithoutShim' : 'carb.groove', {
          groove,
        });
      case 'clipShim':
        return null;
      case 'idleJet':
        return t('carb.idle', { size: carb.idleJet });
      case 'airScrewTurns':
        return t('carb.turns', countedTurns(carb));
      case 'idleDiffuser':
      case 'slideCutaway':
      case 'floatLevelMm':
      case 'highScrewTurns':
      case 'lowScrewTurns':
        return carb[setting] === null
          ? null
          : `${t(`factors.${setting}`).toLowerCase()} ${describeValue(setting, carb[setting], locale)}`;
    }
  }

  return CARB_SETTINGS.filter((each) => ALWAYS_NAMED.includes(each) || differing.includes(each))
    .flatMap((setting) => phraseFor(setting) ?? [])
    .join(', ');
}

export function describeFuel({ fuelDensity, oilMixPct }: Fuel, { t, format }: Locale): string {
  return dotted(
    format.measure('fuelDensity', fuelDensity),
    t('fuel.oil', { pct: format.measure('percent', oilMixPct) }),
  );
}

/** Its diameters from shank to tip, its taper, its grooves, and its length if not a K's. */
export function describeNeedle(needle: Needle, { t, format }: Locale): string {
  const diameters = [needle.shankMm, needle.breakDiameterMm, needle.tipMm].filter(
    (mm) => mm !== null,
  );
  return dotted(
    `Ø\u00a0${diameters.map((mm) => format.fixed(mm, 2)).join('–')}`,
    format.measure('millimetres', needle.taperLengthMm),
    t('needle.grooveCount', { grooves: needle.grooves }),
    lengthMmOf(needle) !== NEEDLE_LENGTHS_MM.K &&
      t('needle.long', { length: format.measure('millimetres', lengthMmOf(needle)) }),
    needle.disputed && t('needle.disputed'),
  );
}

export function describePart({ part, size }: Part, { t }: Locale): string {
  return `${t(`factors.${part}`)} ${size}`;
}

export function describeBands(bands: readonly Band[], { t }: Locale): string {
  return bands.map((band) => t(`bandPhrases.${band}`)).join(', ');
}
