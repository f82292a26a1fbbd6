import {
  type AirUnit,
  PRESSURE,
  type PressureUnit,
  type Unit,
  unit,
  UNIT_SYSTEMS,
  unitOf,
  type UnitsOf,
  type UnitSystem,
} from '../../utils/units';
import { densityAltitudeM, densityAtAltitude, STANDARD_DENSITY } from '../weather/air';

export interface UnitChoices {
  units: UnitSystem;
  /** Until they are chosen, these two follow `units`. */
  airUnit?: AirUnit | null;
  pressureUnit?: PressureUnit | null;
}

export function airUnitOf({ units, airUnit }: UnitChoices): AirUnit {
  return airUnit ?? (units === 'metric' ? 'density' : 'rad');
}

export function pressureUnitOf({ units, pressureUnit }: UnitChoices): PressureUnit {
  return pressureUnit ?? (units === 'metric' ? 'hPa' : 'inHg');
}

function prefixed(prefix: string, base: Unit): Unit {
  return { ...base, prefix, title: `${prefix} ${base.symbol}` };
}

export const DENSITY = unitOf('airDensity', 'metric');
export const RAD = prefixed('RAD', unit('%', 1, STANDARD_DENSITY / 100));

export function airUnitsIn(system: UnitSystem): Record<AirUnit, Unit> {
  const length = unitOf('length', system);
  return {
    density: DENSITY,
    rad: RAD,
    densityAltitude: prefixed('DA', {
      ...length,
      fromMetric: (density) => length.fromMetric(densityAltitudeM(density)),
      toMetric: (height) => densityAtAltitude(length.toMetric(height)),
    }),
  };
}

const EVERY_AIR_UNIT = UNIT_SYSTEMS.flatMap((system) => Object.values(airUnitsIn(system)));

export function unitsFor(choices: UnitChoices): UnitsOf {
  const air = airUnitsIn(choices.units)[airUnitOf(choices)];
  const pressure = PRESSURE[pressureUnitOf(choices)];
  return (quantity) => {
    if (quantity === 'airDensity') return [air, ...EVERY_AIR_UNIT];
    if (quantity === 'pressure') return [pressure, ...Object.values(PRESSURE)];
    return [unitOf(quantity, choices.units), ...UNIT_SYSTEMS.map((each) => unitOf(quantity, each))];
  };
}
