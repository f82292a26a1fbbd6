import { difference, intersection, uniq } from 'es-toolkit';
import { dotted } from '../../utils/text';
import type { Locale } from '../i18n/locale';
import type { Carb } from '../jetting/carb';
import type { Span } from '../jetting/dayPlan';
import { CARB_SETTINGS, type CarbSetting, changedSettings } from '../jetting/differences';
import { BOXED_PARTS } from '../jetting/parts';
import { type Engine, modelBesideName } from '../logbook/engine';
import { describeStanding } from './describeAdvice';
import { describeCarb, describeFuel, describeValue } from './describeJetting';

/** As "96–98", in the user's unit for air. */
export function describeAirRange({ densities }: Span, { format }: Locale): string {
  const { fromMetric } = format.unit('airDensity');
  const ends = [densities.min, densities.max].sort((a, b) => fromMetric(a) - fromMetric(b));
  // A dash beside a minus would be misread.
  const joint = ends.some((end) => fromMetric(end) < 0) ? ' … ' : '–';
  return ends.map((end) => format.amount('airDensity', end)).join(joint);
}

const COLUMNS: readonly CarbSetting[] = ['mainJet', 'clipPos', 'airScrewTurns'];

function settingsThatVary(carb: Carb, others: readonly Carb[]): CarbSetting[] {
  return difference(uniq(others.flatMap((other) => changedSettings(other, carb))), COLUMNS);
}

function describeSettings(settings: CarbSetting[], carb: Carb, locale: Locale): string {
  return dotted(
    ...intersection(CARB_SETTINGS, settings).map(
      (setting) =>
        `${locale.t(`factors.${setting}`)} ${describeValue(setting, carb[setting], locale)}`,
    ),
  );
}

/** A row's parts beyond its columns. What any row changes, every row names, or a change back is missed. */
export function describeOtherParts({ carb }: Span, rows: readonly Span[], locale: Locale): string {
  return describeSettings(
    settingsThatVary(
      carb,
      rows.map((row) => row.carb),
    ),
    carb,
    locale,
  );
}

/** What all rows share: needle, atomiser, idle jet, and whatever differs from what may be fitted. */
export function describeSharedParts(
  rows: readonly Span[],
  likely: readonly Carb[],
  locale: Locale,
): string {
  const [carb, ...others] = rows.map((row) => row.carb);
  if (!carb) return '';
  const named = [...difference(BOXED_PARTS, COLUMNS), ...settingsThatVary(carb, likely)];
  return describeSettings(difference(named, settingsThatVary(carb, others)), carb, locale);
}

/** The card as plain text, for the toolbox lid. */
export function jetCardText(
  engine: Engine,
  rows: readonly Span[],
  now: Date,
  locale: Locale,
): string {
  const { t, format } = locale;
  const heading = [
    dotted(t('engines.card.title'), engine.name, modelBesideName(engine)),
    dotted(rows[0] && describeFuel(rows[0].target.fuel, locale), format.date(now.toISOString())),
  ];
  const lines = rows.map((row) =>
    t('common.labelled', {
      label: describeAirRange(row, locale),
      value: dotted(
        describeCarb(row.carb, null, locale),
        row.isLean && `⚠ ${describeStanding(row, locale).label}`,
      ),
    }),
  );
  return [...heading, '', t('stats.air', { unit: format.unit('airDensity').title }), ...lines].join(
    '\n',
  );
}
