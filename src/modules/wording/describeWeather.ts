import { roundTo } from '../../utils/numbers';
import { dotted } from '../../utils/text';
import type { Air } from '../weather/air';
import type { StoredForecast } from '../weather/forecastSlice';
import type { Weather } from '../weather/weather';
import type { Locale } from '../i18n/locale';

export function describeAir({ tempC, humidityPct, pressureHpa }: Air, { format }: Locale): string {
  return dotted(
    format.measure('temperature', tempC),
    format.measure('percent', humidityPct, 0),
    format.measure('pressure', pressureHpa),
  );
}

function describeAge(timestamp: string, now: Date, { t }: Locale): string {
  const minutes = Math.floor((now.getTime() - Date.parse(timestamp)) / 60_000);
  const hours = Math.floor(minutes / 60);
  if (minutes < 1) return t('age.now');
  if (hours < 2) return t('age.minutes', { count: minutes });
  if (hours < 48) return t('age.hours', { count: hours });
  return t('age.days', { count: Math.floor(hours / 24) });
}

/** Where a reading came from, and how old it is. */
export function describeOrigin(
  { source, station, observedAt, fetchedAt }: Weather,
  now: Date,
  locale: Locale,
): string {
  const { t, format } = locale;
  if (source === 'forecast' && fetchedAt) {
    return dotted(
      t('weather.sources.forecast'),
      t('weather.fetched', { age: describeAge(fetchedAt, now, locale) }),
    );
  }
  return dotted(
    station?.name ?? t(`weather.sources.${source}`),
    station && t('weather.away', { distance: format.measure('distance', station.distanceKm) }),
    observedAt && describeAge(observedAt, now, locale),
  );
}

/** Which height a station's pressure is for. */
export function describeHeight(
  { station, altitudeM }: Weather,
  { t, format }: Locale,
): string | null {
  if (!station) return null;
  const from = format.measure('length', station.elevationM);
  return altitudeM === station.elevationM
    ? t('weather.atStationHeight', { height: from })
    : t('weather.pressureMoved', { from, to: format.measure('length', altitudeM) });
}

export function describeDensityChange(pct: number, name: string, { t, format }: Locale): string {
  if (roundTo(pct, 1) === 0) return t('weather.sameAir', { name });
  return t(pct > 0 ? 'weather.denser' : 'weather.thinner', {
    change: format.measure('percent', Math.abs(pct), 1),
    name,
  });
}

/** Which place a stored forecast is for, and how old it is. */
export function describeForecast(
  { track, fetchedAt }: StoredForecast,
  now: Date,
  locale: Locale,
): string {
  const { t } = locale;
  return dotted(
    track?.name ?? t('dayPlan.whereYouWere'),
    t('weather.fetched', { age: describeAge(fetchedAt, now, locale) }),
  );
}
