import fc from 'fast-check';
import { anyDraft } from '../../../test/support/arbitraries';
import { aDraft, aWeather } from '../../../test/support/builders';
import { LANGUAGES } from '../i18n/language';
import { createLocale } from '../i18n/locale';
import { conditionsSchema } from '../weather/weather';
import { blankNeedleForm, needleFormSchema } from './needleForm';
import { NOTE_SPECS } from './noteForm';
import { numberError, readNumber } from './numberField';
import { FUEL_SPECS, setupForm, setupFormSchema } from './setupForm';
import { TRACK_SPECS, trackForm, trackFormSchema } from './trackForm';
import { afterEdit, afterGaugeEdit } from './weatherEdits';
import { isPressureInDoubt, WEATHER_SPECS, weatherForm, weatherFormSchema } from './weatherForm';

const SPECS = { ...TRACK_SPECS, ...FUEL_SPECS, ...WEATHER_SPECS, ...NOTE_SPECS };
const metric = createLocale({ language: 'en', units: 'metric' });
const imperial = createLocale({ language: 'en', units: 'imperial' });

const typed = (text) => ({ text, exact: null });
const typing = (form, texts) => ({
  ...form,
  ...Object.fromEntries(Object.entries(texts).map(([field, text]) => [field, typed(text)])),
});
const typedWeather = (tempC, humidityPct, pressureHpa, altitudeM) =>
  typing(weatherForm(null, metric), { tempC, humidityPct, pressureHpa, altitudeM });
const faults = (result) =>
  Object.fromEntries(result.error.issues.map(({ path, message }) => [path.join('.'), message]));

describe('a number field', () => {
  test.each([
    ['tempC', '20,5', 20.5],
    ['tempC', '−3 °C', -3],
    ['fuelDensity', '0,745', 0.745],
    ['pressureHpa', '1,013', 1013],
    ['pressureHpa', '1013 hpa', 1013],
    ['altitudeM', '1.600', 1600],
    ['lon', '-106.800', -106.8],
    ['lapTimeS', '1:02.5', 62.5],
    ['lapTimeS', '1:12,345', 72.345],
    ['lapTimeS', '47.312', 47.312],
    ['oilMixPct', '25:1', 4],
    ['oilMixPct', '1 : 25', 4],
    ['oilMixPct', '4%', 4],
    ['peakRpm', '14.200', 14200],
  ])('reads %s %j as %d', (field, text, value) => {
    expect(readNumber(typed(text), SPECS[field], metric)).toBe(value);
  });

  test.each([
    ['humidityPct', '120', metric, 'Must be from 0 to 100\u00a0%'],
    ['tempC', '12abc', metric, 'Enter a number from −20 to 50\u00a0°C'],
    ['lapTimeS', '1:75', metric, 'Enter a number from 10 to 600\u00a0s'],
    ['pressureHpa', '20.67', imperial, 'Must be from 20.68 to 32.48\u00a0inHg'],
    ['altitudeM', '13124', imperial, 'Must be from −328 to 13123\u00a0ft'],
  ])('refuses %s %j in the user’s units', (field, text, locale, message) => {
    expect(numberError(typed(text), SPECS[field], locale)).toBe(message);
  });

  it('accepts both of the limits that its message names', () => {
    for (const spec of Object.values(SPECS)) {
      const limits = numberError(typed('99999999'), spec, imperial).match(/−?[\d.]+/g);
      expect(limits.map((limit) => numberError(typed(limit), spec, imperial))).toEqual([
        undefined,
        undefined,
      ]);
    }
  });

  it('lets no text at all through as weather that is out of range', () => {
    const text = fc.oneof(
      fc.string({ unit: 'binary' }),
      fc.stringMatching(/^[-−\d.,: ]{0,7}$/),
      fc.constantFrom('15', '900'),
    );
    const schema = weatherFormSchema(metric);
    fc.assert(
      fc.property(fc.tuple(text, text, text, text), (texts) => {
        const result = schema.safeParse(typedWeather(...texts));
        expect(!result.success || conditionsSchema.safeParse(result.data).success).toBe(true);
      }),
      { numRuns: 1000 },
    );
  });
});

it('gives an untouched setup back exactly, in any language and units', () => {
  const locales = LANGUAGES.flatMap((language) =>
    ['metric', 'imperial'].map((units) => createLocale({ language, units })),
  );
  fc.assert(
    fc.property(anyDraft, fc.nat(locales.length - 1), (draft, index) => {
      expect(setupFormSchema(locales[index]).parse(setupForm(draft, locales[index]))).toEqual(
        draft,
      );
    }),
  );
});

it('does not drift when units are switched ten times, saving each time', () => {
  const first = aDraft({
    weather: weatherFormSchema(imperial).parse(typedWeather('59', '0', '29.92', '0')),
  });
  let draft = first;
  for (let i = 0; i < 10; i++)
    draft = setupFormSchema(i % 2 ? imperial : metric).parse(
      setupForm(draft, i % 2 ? imperial : metric),
    );
  expect(draft).toEqual(first);
  expect(draft.weather.airDensity).toBeCloseTo(1.225, 3);
});

describe('weather', () => {
  const parse = (form) => weatherFormSchema(metric).parse(form);
  const fetched = {
    ...aWeather({ tempC: 7, pressureHpa: 1006.6, altitudeM: 109 }),
    source: 'station',
    fetchedAt: '2026-06-05T08:00:00.000Z',
  };

  it('reads frost', () => {
    expect(parse(typedWeather('-3', '80', '1020', '0')).airDensity).toBeCloseTo(1.313, 3);
  });

  it('doubts a forecast’s pressure on a mountain, and converts it once', () => {
    const form = typedWeather('5', '30', '1011.1', '1,600');
    expect(isPressureInDoubt(form, metric)).toBe(true);
    const saved = parse({ ...form, pressureKind: 'seaLevel' });
    expect(saved.pressureHpa).toBeCloseTo(833, 0);

    const reopened = weatherForm(saved, metric);
    expect(isPressureInDoubt(reopened, metric)).toBe(false);
    expect(parse(reopened)).toEqual(saved);
  });

  test.each([
    ['near sea level', typedWeather('5', '30', '1030', '100')],
    ['that suits its altitude', typedWeather('5', '30', '840', '1600')],
    [
      'that the user called measured',
      { ...typedWeather('5', '30', '1011', '1600'), pressureKind: 'local' },
    ],
    ['that was fetched', weatherForm({ ...fetched, pressureHpa: 1020 }, metric)],
  ])('does not doubt a pressure %s', (_case, form) =>
    expect(isPressureInDoubt(form, metric)).toBe(false),
  );

  it('refuses a conversion that leaves the range', () => {
    const result = weatherFormSchema(metric).safeParse({
      ...typedWeather('5', '30', '1013.25', '4000'),
      pressureKind: 'seaLevel',
    });
    expect(faults(result).pressureHpa).toMatch(/616\.4.hPa, which is out of range/);
  });

  it('becomes manual with any edit of a fetched value', () => {
    expect(parse(weatherForm(fetched, metric)).source).toBe('station');
    expect(parse(typing(weatherForm(fetched, metric), { humidityPct: '51' }))).toMatchObject({
      source: 'manual',
      fetchedAt: null,
    });
  });

  it('moves a fetched pressure with the altitude, digit by digit, without adding up', () => {
    const form = ['1', '13', '130'].reduce(
      (last, altitudeM) => afterEdit('altitudeM', typing(last, { altitudeM }), metric),
      weatherForm(fetched, metric),
    );
    expect(parse(form)).toMatchObject({ altitudeM: 130, pressureHpa: 1004 });
  });

  it('gives a typed pressure back when the gauge is cleared', () => {
    const form = ['1', '1.1', ''].reduce(
      (last, gaugeDensity) => afterGaugeEdit(typing(last, { gaugeDensity }), {}, metric),
      typedWeather('10', '50', '990', '130'),
    );
    expect(parse(form).pressureHpa).toBe(990);
  });

  it('holds a gauge’s density through a change of temperature, until a pressure is typed', () => {
    const gauged = afterGaugeEdit(
      typing(weatherForm(null, metric), { gaugeDensity: '1,100' }),
      aWeather(),
      metric,
    );
    expect(parse(gauged)).toMatchObject({
      tempC: 20,
      humidityPct: 50,
      airDensity: expect.closeTo(1.1, 9),
    });
    expect(
      parse(afterEdit('tempC', typing(gauged, { tempC: '33' }), metric)).airDensity,
    ).toBeCloseTo(1.1, 9);
    expect(
      afterEdit('pressureHpa', typing(gauged, { pressureHpa: '990' }), metric).gaugeDensity.text,
    ).toBe('');
  });
});

describe('a track', () => {
  const parse = (texts, name = '') =>
    trackFormSchema(metric).safeParse({ ...typing(trackForm(null, metric), texts), name });

  it('is not kept for coordinates alone', () =>
    expect(parse({ lat: '39.2', lon: '−106.8' }).data).toBeNull());

  it('needs a name and a length once anything else is entered', () => {
    expect(Object.keys(faults(parse({ lapTimeS: '47' })))).toEqual(['name', 'lengthM']);
  });

  it('needs both coordinates', () =>
    expect(faults(parse({ lengthM: '1200', lat: '45' }, 'Lonato'))).toEqual({
      lon: 'Give both coordinates',
    }));
});

test.each([
  [{ tipMm: '2.5', shankMm: '2.4' }, 'Mine', 'tipMm'],
  [{ shankMm: '25' }, 'Mine', 'shankMm'],
  [{ breakDiameterMm: '2.1' }, 'Mine', 'breakFromTipMm'],
  [{ breakDiameterMm: '2.6', breakFromTipMm: '18' }, 'Mine', 'breakDiameterMm'],
  [{ breakDiameterMm: '2.1', breakFromTipMm: '45' }, 'Mine', 'breakFromTipMm'],
  [{ breakDiameterMm: '2.1', breakFromTipMm: '18', parallelTipMm: '20' }, 'Mine', 'parallelTipMm'],
  [{}, ' k 98', 'name'],
])('a needle with %j named %j is at fault in its %s', (texts, name, field) => {
  const form = {
    ...typing(blankNeedleForm(metric), {
      shankMm: '2,5',
      tipMm: '1.8',
      taperLengthMm: '41',
      ...texts,
    }),
    name,
  };
  expect(Object.keys(faults(needleFormSchema([], metric).safeParse(form)))).toEqual([field]);
});
