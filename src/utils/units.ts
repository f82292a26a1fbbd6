export const UNIT_SYSTEMS = ['metric', 'imperial'] as const;
export type UnitSystem = (typeof UNIT_SYSTEMS)[number];

export const AIR_UNITS = ['density', 'rad', 'densityAltitude'] as const;
export const PRESSURE_UNITS = ['hPa', 'inHg', 'mmHg'] as const;

export interface Unit {
  symbol: string;
  /** The most decimals worth showing. */
  decimals: number;
  fromMetric: (value: number) => number;
  toMetric: (value: number) => number;
}

/** A unit of which one equals `size` metric units, and which reads `zero` at the metric zero. */
function unit(symbol: string, decimals: number, size = 1, zero = 0): Unit {
  return {
    symbol,
    decimals,
    fromMetric: (value) => value / size + zero,
    toMetric: (value) => (value - zero) * size,
  };
}

function everywhere(symbol: string, decimals: number): Record<UnitSystem, Unit> {
  return { metric: unit(symbol, decimals), imperial: unit(symbol, decimals) };
}

const UNITS = {
  temperature: { metric: unit('°C', 1), imperial: unit('°F', 1, 5 / 9, 32) },
  pressure: { metric: unit('hPa', 2), imperial: unit('inHg', 2, 33.86389) },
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
  degrees: everywhere('°', 4),
  count: everywhere('', 2),
} satisfies Record<string, Record<UnitSystem, Unit>>;

export type Quantity = keyof typeof UNITS;

export function unitOf(quantity: Quantity, system: UnitSystem): Unit {
  return UNITS[quantity][system];
}
