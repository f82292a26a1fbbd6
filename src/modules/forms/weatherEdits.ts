import type { Locale } from '../i18n/locale';
import { pressureForDensityHpa } from '../weather/air';
import { pressureAtHpa } from '../weather/fetchWeather';
import type { Conditions } from '../weather/weather';
import { BLANK, isBlank, numberText, readNumber, readNumbers } from './numberField';
import {
  GAUGE_SPEC,
  hasFetchedPressure,
  WEATHER_FIELDS,
  WEATHER_SPECS,
  type WeatherForm,
} from './weatherForm';

// How an edit of one weather field moves the others.

function withPressure(form: WeatherForm, pressureHpa: number | null, locale: Locale): WeatherForm {
  return { ...form, pressureHpa: numberText(pressureHpa, WEATHER_SPECS.pressureHpa, locale) };
}

function followGauge(form: WeatherForm, locale: Locale): WeatherForm {
  const density = readNumber(form.gaugeDensity, GAUGE_SPEC, locale);
  const { tempC, humidityPct } = readNumbers(form, WEATHER_SPECS, locale);
  const isKnown = density !== null && tempC !== null && humidityPct !== null;
  return withPressure(
    { ...form, pressureKind: null, filledFrom: null },
    isKnown ? pressureForDensityHpa(density, { tempC, humidityPct }) : null,
    locale,
  );
}

/** Fills in the pressure that gives the gauge's density. Blank fields come from `fallback`. */
export function afterGaugeEdit(
  form: WeatherForm,
  fallback: Partial<Conditions>,
  locale: Locale,
): WeatherForm {
  if (isBlank(form.gaugeDensity)) return { ...form, ...form.beforeGauge, beforeGauge: null };

  const { pressureHpa, pressureKind, filledFrom } = form;
  const filled = {
    ...form,
    beforeGauge: form.beforeGauge ?? { pressureHpa, pressureKind, filledFrom },
  };
  for (const field of WEATHER_FIELDS.filter((each) => isBlank(form[each]))) {
    filled[field] = numberText(fallback[field], WEATHER_SPECS[field], locale);
  }
  return followGauge(filled, locale);
}

/** A typed pressure replaces a gauge's reading, and a fetched one follows a corrected altitude. */
export function afterEdit(field: keyof Conditions, form: WeatherForm, locale: Locale): WeatherForm {
  if (!isBlank(form.gaugeDensity)) {
    return field === 'pressureHpa'
      ? { ...form, gaugeDensity: BLANK, beforeGauge: null }
      : followGauge(form, locale);
  }
  const { altitudeM } = readNumbers(form, WEATHER_SPECS, locale);
  const movesPressure = field === 'altitudeM' && altitudeM !== null && hasFetchedPressure(form);
  return movesPressure && form.filledFrom
    ? withPressure(form, pressureAtHpa(form.filledFrom, altitudeM), locale)
    : form;
}
