import type { Place } from '../../utils/geography';
import { roundTo } from '../../utils/numbers';
import { dotted } from '../../utils/text';
import { PRESSURE } from '../../utils/units';
import type { Locale } from '../i18n/locale';
import type { Track } from '../logbook/track';
import type { WhatIf } from '../pit/whatIf';
import { isAirOfTime } from '../weather/airAtTrack';
import type { Air } from '../weather/airValue';
import type { PlacedForecast } from '../weather/forecast';

/** As "18 °C · 60 % · 1004 hPa · RAD 97.6 %". A gauge's air has only the last. */
export function describeAir({ conditions, density }: Air, { format }: Locale): string {
  // A whole hPa or mmHg is a tenth of a percent. An inch needs its decimals.
  const pressureDecimals = format.unit('pressure') === PRESSURE.inHg ? 2 : 0;
  return dotted(
    conditions && format.measure('temperature', conditions.tempC),
    conditions && format.measure('percent', conditions.humidityPct, 0),
    conditions && format.measure('pressure', conditions.pressureHpa, pressureDecimals),
    format.air(density),
  );
}

export function describeAge(timestamp: string, now: Date, { t }: Locale): string {
  const minutes = Math.floor((now.getTime() - Date.parse(timestamp)) / 60_000);
  const hours = Math.floor(minutes / 60);
  if (minutes < 1) return t('age.now');
  if (hours < 2) return t('age.minutes', { count: minutes });
  if (hours < 48) return t('age.hours', { count: hours });
  return t('age.days', { count: Math.floor(hours / 24) });
}

/** Where a reading came from, and how old it is. */
export function describeOrigin(
  { source, station, readAt, fetchedAt }: Air,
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
    readAt && describeAge(readAt, now, locale),
  );
}

/** Which altitude a pressure is for, unless it was measured at the kart. */
export function describeHeight({ reported, place }: Air, { t, format }: Locale): string | null {
  if (!reported || place.altitudeM === null) return null;
  const to = format.measure('length', place.altitudeM);
  if (reported.atM === 'seaLevel') {
    const pressure = format.measure('pressure', reported.pressureHpa);
    return t('weather.fromSeaLevel', { pressure, to });
  }
  return reported.atM === place.altitudeM
    ? t('weather.atHeight', { height: to })
    : t('weather.pressureMoved', { from: format.measure('length', reported.atM), to });
}

/** Which position a fetch will use. */
export function describeFetchPlace(place: Place, name: string | undefined, { t }: Locale): string {
  if (!place.coordinates) return t('weather.forHere');
  return name?.trim() ? t('weather.forTrack', { name }) : t('weather.forCoordinates');
}

/** Why the latest reading is not air now. */
export function describeLapsedAir(air: Air, now: Date, locale: Locale): string {
  return air.readAt === null || isAirOfTime(air, now)
    ? locale.t('air.lastElsewhere')
    : locale.t('air.lastRead', { age: describeAge(air.readAt, now, locale) });
}

export function describeWhatIf(whatIf: WhatIf, { t, format }: Locale): string {
  if (whatIf.kind === 'setup') return t('air.whatIf.setup', { name: whatIf.name });
  const { day, time } = whatIf.start;
  return t('air.whatIf.forecast', { day: format.weekday(day), time });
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
  { altitudeM, fetchedAt }: PlacedForecast,
  track: Track | undefined,
  now: Date,
  locale: Locale,
): string {
  const { t, format } = locale;
  return dotted(
    track?.name ?? t('dayPlan.whereYouWere'),
    format.measure('length', track?.altitudeM ?? altitudeM),
    t('weather.fetched', { age: describeAge(fetchedAt, now, locale) }),
  );
}
