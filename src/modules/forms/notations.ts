import { parseDecimal } from '../../utils/parseDecimal';
import { withPlainSigns } from '../../utils/parseMeasure';
import { fuelSchema } from '../jetting/carb';
import { lapTimeSchema } from '../logbook/track';
import type { NumberSpec } from './numberField';

// Figures that the paddock writes in ways of its own.

const FL_OZ_PER_US_GALLON = 128;

/** `1:19.5`, `1'19"5`, `1m19.5s` and `47"31`; or `1.19.5`, from a pad that has only a point. */
const LAP_TIMES = [
  /^(?:(\d+) ?(?:[:']|min|m) ?)?(\d\d?)(?:[.,"s] ?(\d+))? ?["s]?$/,
  /^(\d)[.,:](\d\d)[.,:](\d+)$/,
];

function readLapTime(typed: string): number | null {
  const text = withPlainSigns(typed);
  const [, minutes = '0', whole, fraction = '0'] =
    LAP_TIMES.map((pattern) => pattern.exec(text)).find(Boolean) ?? [];
  if (whole === undefined) return null;
  const seconds = Number(`${whole}.${fraction}`);
  return minutes === '0' || seconds < 60 ? Number(minutes) * 60 + seconds : null;
}

function readOilPct(typed: string): number | null {
  const text = withPlainSigns(typed);
  const amountsIn = (pattern: RegExp): (number | null)[] =>
    (pattern.exec(text) ?? []).slice(1).map((each) => parseDecimal(each, { min: 0, max: 999 }));

  const [ounces] = amountsIn(/^([\d.,]+) ?(?:fl\.? ?)?oz\.?(?: ?(?:\/|per) ?gal(?:lon)?)?$/);
  if (ounces) return (100 * ounces) / FL_OZ_PER_US_GALLON;
  const [millilitres] = amountsIn(/^([\d.,]+) ?(?:ml|cc) ?\/ ?l$/);
  if (millilitres) return millilitres / 10;
  // 25:1 in some paddocks, 1:25 in others.
  const [a, b] = amountsIn(/^([\d.,]+) ?: ?([\d.,]+) ?%?$/);
  return a && b ? (100 * Math.min(a, b)) / Math.max(a, b) : null;
}

export const LAP_TIME_SPEC: NumberSpec = {
  schema: lapTimeSchema,
  quantity: 'seconds',
  readNotation: readLapTime,
};

export const OIL_MIX_SPEC: NumberSpec = {
  schema: fuelSchema.shape.oilMixPct,
  quantity: 'percent',
  readNotation: readOilPct,
};
