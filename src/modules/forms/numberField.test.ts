import fc from 'fast-check';
import { AIR_UNITS, PRESSURE_UNITS, UNIT_SYSTEMS } from '../../utils/units';
import { createLocale } from '../i18n/locale';
import { GAUGE_SPEC } from './airForm';
import { FUEL_SPECS } from './fuelForm';
import { numberError, numberText, otherUnitHint, readNumber } from './numberField';
import { FIGURE_SPECS } from './runForm';
import { RECORDED_SPECS } from './setupForm';
import { TRACK_SPECS } from './trackForm';
import { PACE_SPECS } from './venueForm';
import { WEATHER_SPECS } from './weatherForm';

const SPECS = {
  ...TRACK_SPECS,
  ...PACE_SPECS,
  ...FUEL_SPECS,
  ...WEATHER_SPECS,
  ...FIGURE_SPECS,
  ...RECORDED_SPECS,
  gauge: GAUGE_SPEC,
};
const inUnits = (units, more = {}) => createLocale({ language: 'en', units, ...more });
const metric = inUnits('metric');
const imperial = inUnits('imperial');
const EVERY_UNIT = UNIT_SYSTEMS.flatMap((units) =>
  AIR_UNITS.map((airUnit, i) => inUnits(units, { airUnit, pressureUnit: PRESSURE_UNITS[i] })),
);

const typed = (text) => ({ text, exact: null });

test.each([
  ['tempC', '20,5', 20.5],
  ['tempC', '−3 °C', -3],
  ['tempC', '20°', 20],
  ['tempC', '20º c', 20],
  ['tempC', '68F', 20],
  ['fuelDensity', '0,745', 0.745],
  ['fuelDensity', '0.745 g/cm3', 0.745],
  ['pressureHpa', '1,013', 1013],
  ['pressureHpa', '1013 hpa', 1013],
  ['pressureHpa', '1013mbar', 1013],
  ['pressureHpa', '760 mmHg', 1013.25024],
  ['pressureHpa', '30', 1015.9167],
  ['altitudeM', '1.600', 1600],
  ['altitudeM', '1,000 ft', 304.8],
  ['lat', `48°17'24.45"N`, 48.290125],
  ['lat', '48° 17′ 24,45″ S', -48.290125],
  ['lat', 'N 48 17.4075', 48.290125],
  ['lat', `-0°30'`, -0.5],
  ['lat', '45.4253°', 45.4253],
  ['lon', '-106.800', -106.8],
  ['lon', `3°30’W`, -3.5],
  ['lon', '3,5 O', -3.5],
  ['lapTimeS', '1:02.5', 62.5],
  ['lapTimeS', '1:12,345', 72.345],
  ['lapTimeS', `1'19"5`, 79.5],
  ['lapTimeS', '1’19’’05', 79.05],
  ['lapTimeS', '1m 19.5s', 79.5],
  ['lapTimeS', '1.19.500', 79.5],
  ['lapTimeS', '47"312', 47.312],
  ['lapTimeS', '47.312', 47.312],
  ['lapTimeS', '102.5 sec', 102.5],
  ['oilMixPct', '25:1', 4],
  ['oilMixPct', '1 : 25', 4],
  ['oilMixPct', '4%', 4],
  ['oilMixPct', '8 oz', 6.25],
  ['oilMixPct', '8oz/gal', 6.25],
  ['oilMixPct', '40 ml/L', 4],
  ['peakRpm', '14.200', 14200],
  ['peakRpm', '14,200 RPM', 14200],
  ['lapCount', '12 laps', 12],
  ['maxSpeedKmh', '140kph', 140],
  ['highScrewTurns', '1½ turns', 1.5],
  ['gauge', '1,262', 1.262],
  ['gauge', '110', 1.3475],
  ['gauge', '92.5', 1.133125],
  ['gauge', 'RAD 100 %', 1.225],
  ['gauge', '0 ft', 1.225],
])('reads %s %j as %d', (field, text, value) => {
  expect(readNumber(typed(text), SPECS[field], metric)).toBe(value);
});

test.each([
  ['humidityPct', '120', metric, 'Must be from 0 to 100\u00a0%'],
  ['tempC', '12abc', metric, 'Enter a number from −20 to 50\u00a0°C'],
  ['tempC', '12 hPa', metric, 'Enter a number from −20 to 50\u00a0°C'],
  ['pressureHpa', '650', metric, 'Must be from 700 to 1100\u00a0hPa'],
  ['lapTimeS', '1:75', metric, 'Enter a number from 10 to 600\u00a0s'],
  ['oilMixPct', '25:0', metric, 'Enter a number from 0 to 10\u00a0%'],
  ['lat', '13.4 E', metric, 'Enter a number from −90 to 90\u00a0°'],
  ['lat', '-48 N', metric, 'Enter a number from −90 to 90\u00a0°'],
  ['lat', `48°60'`, metric, 'Enter a number from −90 to 90\u00a0°'],
  ['lat', '45,4253 10', metric, 'Enter a number from −90 to 90\u00a0°'],
  ['pressureHpa', '20.67', imperial, 'Must be from 20.68 to 32.48\u00a0inHg'],
  ['altitudeM', '13124', imperial, 'Must be from −328 to 13123\u00a0ft'],
])('refuses %s %j in the user’s units', (field, text, locale, message) => {
  expect(numberError(typed(text), SPECS[field], locale)).toBe(message);
});

it('takes hPa beside °F, and says that it did', () => {
  const read = (text) =>
    [readNumber, otherUnitHint].map((use) => use(typed(text), SPECS.pressureHpa, imperial));
  expect(read('1013')).toEqual([1013, 'Read as hPa']);
  expect(read('30')).toEqual([1015.9167, undefined]);
});

it('accepts both limits that a message names, bare or with the unit, in every field and unit', () => {
  for (const locale of EVERY_UNIT) {
    for (const spec of Object.values(SPECS)) {
      const { symbol } = locale.format.unit(spec.quantity);
      for (const limit of numberError(typed('99999999'), spec, locale).match(/−?[\d.]+/g)) {
        const [bare, ...withUnit] = [limit, limit + symbol, `${limit} ${symbol}`].map((text) =>
          readNumber(typed(text), spec, locale),
        );
        expect([limit, bare, withUnit]).toEqual([limit, expect.any(Number), [bare, bare]]);
      }
    }
  }
});

it('reads any text as a number in range, or not at all', () => {
  const text = fc.oneof(fc.string({ unit: 'binary' }), fc.stringMatching(/^[-\d.,:'"° NSm]{0,8}$/));
  fc.assert(
    fc.property(text, fc.constantFrom(...Object.keys(SPECS)), (each, field) => {
      const value = readNumber(typed(each), SPECS[field], metric);
      const { minValue, maxValue } = SPECS[field].schema;
      expect(value === null || (value >= minValue && value <= maxValue)).toBe(true);
    }),
    { numRuns: 1000 },
  );
});

test.each([
  ['fuelDensity', 0.7455, '0.7455'],
  ['lat', 48.290125, '48.290125'],
  ['pressureHpa', 1013.2075888, '1013.21'],
  ['oilMixPct', 100 / 30, '3.33'],
])('shows %s %d for editing as %j', (field, value, text) => {
  expect(numberText(value, SPECS[field], metric)).toEqual({ text, exact: value });
});

test.each([
  ['metric', {}, '1.196 kg/m³', '1004 hPa'],
  ['imperial', {}, 'RAD 97.6 %', '29.65 inHg'],
  ['metric', { airUnit: 'densityAltitude', pressureUnit: 'mmHg' }, 'DA 249 m', '753.1 mmHg'],
  ['imperial', { airUnit: 'densityAltitude', pressureUnit: 'hPa' }, 'DA 816 ft', '1004 hPa'],
])('in %s with %j, air reads %s and pressure %s', (units, choices, ...expected) => {
  const { format } = inUnits(units, choices);
  const shown = [format.air(1.196), format.measure('pressure', 1004)];
  expect(shown.map((text) => text.replaceAll('\u00a0', ' '))).toEqual(expected);
});
