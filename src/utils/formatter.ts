import { roundTo } from './numbers';
import { timeOf } from './time';
import type { Quantity, Unit, UnitsOf } from './units';

export interface Formatter {
  decimalMark: string;
  unit: (quantity: Quantity) => Unit;
  units: UnitsOf;
  /** With as few decimals as the value needs. */
  number: (value: number, maxDecimals?: number) => string;
  fixed: (value: number, decimals: number) => string;
  /** With a plus or a minus, unless it rounds to zero. */
  signed: (value: number, decimals?: number) => string;
  /** A metric value in the user's units, without the symbol. */
  amount: (quantity: Quantity, value: number, maxDecimals?: number) => string;
  /** A metric value in the user's units, with the symbol. */
  measure: (quantity: Quantity, value: number, maxDecimals?: number) => string;
  /** An air density that stands alone: "1.196 kg/m³", "RAD 97.6 %" or "DA 249 m". */
  air: (density: number) => string;
  lapTime: (seconds: number) => string;
  date: (timestamp: string) => string;
  dateTime: (timestamp: string) => string;
  /** As `08:10`, on the device's clock. */
  time: (timestamp: string) => string;
  /** A calendar day, given as `2026-06-05`. */
  weekday: (day: string) => string;
}

export function createFormatter(localeTag: string, units: UnitsOf): Formatter {
  // Making an Intl formatter costs far more than using one.
  const numberFormats = new Map<string, Intl.NumberFormat>();

  /** Thousands are not grouped, so that no figure can be read in two ways. */
  function digits(
    value: number,
    minimumFractionDigits: number,
    maximumFractionDigits: number,
  ): string {
    const key = `${minimumFractionDigits}-${maximumFractionDigits}`;
    const numberFormat =
      numberFormats.get(key) ??
      new Intl.NumberFormat(localeTag, {
        minimumFractionDigits,
        maximumFractionDigits,
        useGrouping: false,
      });
    numberFormats.set(key, numberFormat);
    return numberFormat.format(roundTo(value, maximumFractionDigits)).replace('-', '−');
  }

  function dates(options: Intl.DateTimeFormatOptions): (timestamp: string) => string {
    let dateFormat: Intl.DateTimeFormat | undefined;
    return (timestamp) =>
      (dateFormat ??= new Intl.DateTimeFormat(localeTag, options)).format(new Date(timestamp));
  }

  const unit = (quantity: Quantity): Unit => units(quantity)[0];
  const fixed = (value: number, decimals: number): string => digits(value, decimals, decimals);
  const amount: Formatter['amount'] = (quantity, value, maxDecimals = unit(quantity).decimals) =>
    digits(
      unit(quantity).fromMetric(value),
      quantity === 'airDensity' ? maxDecimals : 0,
      maxDecimals,
    );
  const measure: Formatter['measure'] = (quantity, value, maxDecimals) =>
    `${amount(quantity, value, maxDecimals)}\u00a0${unit(quantity).symbol}`.trim();
  const day = { day: 'numeric', month: 'short', year: 'numeric' } as const;

  return {
    decimalMark: fixed(0, 1).charAt(1),
    unit,
    units,
    fixed,
    amount,
    number: (value, maxDecimals = 2) => digits(value, 0, maxDecimals),
    signed: (value, decimals = 1) =>
      (roundTo(value, decimals) > 0 ? '+' : '') + fixed(value, decimals),
    measure,
    air: (density) =>
      `${unit('airDensity').prefix ?? ''}\u00a0${measure('airDensity', density)}`.trim(),
    lapTime(seconds) {
      const minutes = Math.floor(roundTo(seconds, 3) / 60);
      const rest = roundTo(seconds - minutes * 60, 3);
      const text = digits(rest, 2, 3);
      return minutes === 0 ? text : `${minutes}:${rest < 10 ? '0' : ''}${text}`;
    },
    date: dates(day),
    dateTime: dates({ ...day, hour: 'numeric', minute: '2-digit' }),
    time: timeOf,
    weekday: dates({ weekday: 'short', day: 'numeric', timeZone: 'UTC' }),
  };
}
