import { dotted } from '../../utils/text';
import type { Locale } from '../i18n/locale';
import type { Span } from '../jetting/dayPlan';
import { changedSettings } from '../jetting/differences';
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

/**
 * A row's parts beyond main jet, clip and screw. What any row changes, every row names, or a
 * change back would be missed.
 */
export function describeOtherParts({ carb }: Span, rows: readonly Span[], locale: Locale): string {
  const changed = new Set(
    rows.flatMap((row) => changedSettings(row.target.reference.carb, row.carb)),
  );
  for (const column of ['mainJet', 'clipPos', 'airScrewTurns'] as const) changed.delete(column);
  return dotted(
    ...[...changed].map(
      (setting) =>
        `${locale.t(`factors.${setting}`)} ${describeValue(setting, carb[setting], locale)}`,
    ),
  );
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
