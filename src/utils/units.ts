export const UNIT_SYSTEMS = ['metric', 'imperial'] as const;
export type UnitSystem = (typeof UNIT_SYSTEMS)[number];

export const AIR_UNITS = ['density', 'rad', 'densityAltitude'] as const;
export type AirUnit = (typeof AIR_UNITS)[number];

export const PRESSURE_UNITS = ['hPa', 'inHg', 'mmHg'] as const;
export type PressureUnit = (typeof PRESSURE_UNITS)[number];

export interface Unit {
  symbol: string;
  /** Stands before a figure whose symbol alone would not say what it is, as in "RAD 97.6 %". */
  prefix?: string;
  /** Heads a column or an axis. */
  title: string;
  /** Every way that people type it. */
  spellings: readonly string[];
  /** The most decimals worth showing. */
  decimals: number;
  fromMetric: (value: number) => number;
  toMetric: (value: number) => number;
}

const OTHER_SPELLINGS: Record<string, string> = {
  '': 'rpm giri/min g/min tr/min lap laps turn turns giro giri vuelta vueltas tour tours',
  hPa: 'mbar mb',
  inHg: 'in " "Hg',
  mmHg: 'mm torr',
  m: 'mt metres meters metri metros',
  ft: "feet '",
  'km/h': 'kmh kph',
  L: 'lt litres liters litri litros',
  'US gal': 'gal gallon gallons',
  ml: 'cc',
  'fl oz': 'oz',
  'kg/L': 'g/ml g/cc g/cm³ kg/dm³',
  s: 'sec',
  h: 'hr hrs hours ore horas heures',
  min: "mins minutes minuti minutos '",
};

/** A unit of which one equals `size` metric units, and which reads `zero` at the metric zero. */
export function unit(symbol: string, decimals: number, size = 1, zero = 0): Unit {
  return {
    symbol,
    title: symbol,
    spellings: [symbol, ...(OTHER_SPELLINGS[symbol]?.split(' ') ?? [])],
    decimals,
    fromMetric: (value) => value / size + zero,
    toMetric: (value) => (value - zero) * size,
  };
}

function everywhere(symbol: string, decimals: number): Record<UnitSystem, Unit> {
  const only = unit(symbol, decimals);
  return { metric: only, imperial: only };
}

export const PRESSURE: Record<PressureUnit, Unit> = {
  hPa: unit('hPa', 2),
  inHg: unit('inHg', 2, 33.86389),
  mmHg: unit('mmHg', 1, 1.333224),
};

const UNITS = {
  temperature: { metric: unit('°C', 1), imperial: unit('°F', 1, 5 / 9, 32) },
  pressure: { metric: PRESSURE.hPa, imperial: PRESSURE.inHg },
  length: { metric: unit('m', 0), imperial: unit('ft', 0, 0.3048) },
  distance: { metric: unit('km', 0), imperial: unit('mi', 0, 1.609344) },
  speed: { metric: unit('km/h', 1), imperial: unit('mph', 1, 1.609344) },
  volume: { metric: unit('L', 2), imperial: unit('US gal', 2, 3.785411784) },
  smallVolume: { metric: unit('ml', 0), imperial: unit('fl oz', 1, 29.5735295625) },
  percent: everywhere('%', 2),
  airDensity: everywhere('kg/m³', 3),
  fuelDensity: everywhere('kg/L', 3),
  millimetres: everywhere('mm', 3),
  seconds: everywhere('s', 3),
  minutes: everywhere('min', 1),
  hours: everywhere('h', 1),
  degrees: everywhere('°', 4),
  count: everywhere('', 2),
} satisfies Record<string, Record<UnitSystem, Unit>>;

export type Quantity = keyof typeof UNITS;

export function unitOf(quantity: Quantity, system: UnitSystem): Unit {
  return UNITS[quantity][system];
}

/** Every unit of a quantity, the user's own first. */
export type UnitsOf = (quantity: Quantity) => readonly [Unit, ...Unit[]];
