import fc from 'fast-check';
import { anyConditions } from '../../../test/support/arbitraries';
import {
  airDensity,
  densityAltitudeM,
  densityAtAltitude,
  dewPointC,
  pressureAfterClimbHpa,
  relativeDensityPct,
  stationPressureHpa,
} from './air';
import { airOfConditions, airSchema } from './airValue';

// The ICAO figures are as typed in the tests of airinnova/ambiance, and the ASHRAE ones as in those
// of PsychroLib. The CIPM figure is second-hand.

test.each([
  ['ICAO standard atmosphere', { tempC: 15, humidityPct: 0, pressureHpa: 1013.25 }, 1.225],
  ['ICAO standard atmosphere', { tempC: 2.004, humidityPct: 0, pressureHpa: 795.014 }, 1.00655],
  ['CIPM-2007', { tempC: 20, humidityPct: 50, pressureHpa: 1013.25 }, 1.199314],
  ['CoolProp 7.1.0', { tempC: -10, humidityPct: 60, pressureHpa: 1030 }, 1.363851],
  ['CoolProp 7.1.0', { tempC: 10, humidityPct: 70, pressureHpa: 980 }, 1.202338],
  ['CoolProp 7.1.0', { tempC: 20, humidityPct: 50, pressureHpa: 1013.25 }, 1.199359],
  ['CoolProp 7.1.0', { tempC: 25, humidityPct: 60, pressureHpa: 1000 }, 1.160474],
  ['CoolProp 7.1.0', { tempC: 30, humidityPct: 80, pressureHpa: 1010 }, 1.146319],
  ['CoolProp 7.1.0', { tempC: 40, humidityPct: 20, pressureHpa: 1005 }, 1.112086],
  ['CoolProp 7.1.0', { tempC: 50, humidityPct: 100, pressureHpa: 700 }, 0.704752],
])('density agrees with %s for %j', (_source, air, expected) => {
  expect(Math.abs(airDensity(air) - expected)).toBeLessThan(0.002);
});

test.each([
  ['ICAO standard atmosphere', { tempC: 15, humidityPct: 0, pressureHpa: 1013.25 }, 0],
  ['ICAO standard atmosphere', { tempC: 2.004, humidityPct: 0, pressureHpa: 795.014 }, 1999],
  [
    'AeroCalc test suite',
    { tempC: 13, humidityPct: 0, pressureHpa: stationPressureHpa(1024, 2767.584) },
    3216.9,
  ],
  [
    'AeroCalc test suite',
    { tempC: 29.4444, humidityPct: 80, pressureHpa: stationPressureHpa(1009.1439, 2286.0) },
    3480.2,
  ],
])('density altitude agrees with %s for %j', (_source, air, expected) => {
  expect(Math.abs(densityAltitudeM(airDensity(air)) - expected)).toBeLessThan(5);
});

test.each([
  ['CoolProp 7.1.0', { tempC: 5, humidityPct: 90, pressureHpa: 1020 }, 3.499],
  ['CoolProp 7.1.0', { tempC: 15, humidityPct: 50, pressureHpa: 1013.25 }, 4.674],
  ['CoolProp 7.1.0', { tempC: 20, humidityPct: 40, pressureHpa: 780 }, 6.008],
  ['CoolProp 7.1.0', { tempC: 30, humidityPct: 30, pressureHpa: 835 }, 10.554],
  ['CoolProp 7.1.0', { tempC: 35, humidityPct: 50, pressureHpa: 950 }, 23.026],
  ['CoolProp 7.1.0', { tempC: 45, humidityPct: 60, pressureHpa: 1000 }, 35.415],
])('dew point agrees with %s for %j', (_source, air, expected) => {
  expect(Math.abs(dewPointC(air) - expected)).toBeLessThan(0.1);
});

test.each([
  ['ASHRAE Fundamentals 2017', 1013.25, 500, 954.61],
  ['ASHRAE Fundamentals 2017', 1013.25, 4000, 616.4],
  ['MetPy test suite', 1000, 2000, 784.262996],
  ['MetPy test suite', 1010, 1000, 896.037821],
])('station pressure agrees with %s for %d hPa at %d m', (_source, qnhHpa, altitudeM, expected) => {
  expect(Math.abs(stationPressureHpa(qnhHpa, altitudeM) - expected)).toBeLessThan(0.35);
});

it('climbs as the standard atmosphere does', () => {
  const seaLevel = { tempC: 15, humidityPct: 0, pressureHpa: 1013.25 };
  expect(pressureAfterClimbHpa(seaLevel, 500)).toBeCloseTo(954.61, 1);
});

it('calls the standard density 100 %', () => {
  expect([1.225, 1.1025].map(relativeDensityPct)).toEqual([
    expect.closeTo(100),
    expect.closeTo(90),
  ]);
});

it('gives dry air no dew point', () => {
  expect(dewPointC({ tempC: 15, humidityPct: 0 })).toBeNull();
});

it('finds the density of a density altitude', () => {
  fc.assert(
    fc.property(anyConditions, (air) => {
      expect(densityAtAltitude(densityAltitudeM(airDensity(air)))).toBeCloseTo(airDensity(air), 9);
    }),
  );
});

test.each([
  { tempC: -20, humidityPct: 0, pressureHpa: 1100, altitudeM: 0 },
  { tempC: 50, humidityPct: 100, pressureHpa: 700, altitudeM: 0 },
])('the extreme %j can be stored', (conditions) => {
  expect(airSchema.safeParse(airOfConditions(conditions)).success).toBe(true);
});
