import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useLocale } from '../../context/locale';
import { FUEL_SPECS, type FuelForm } from '../../modules/forms/fuelForm';
import { readNumber } from '../../modules/forms/numberField';
import { SCANT_OIL_PCT } from '../../modules/jetting/premix';
import { NumberFields } from '../fields/NumberFields';
import { Notice } from '../ui';
import { Premix } from './Premix';

/** The `fuel` section of the surrounding form. */
export function FuelFields(): ReactNode {
  const locale = useLocale();
  const { t, format } = locale;
  const oil = useWatch<{ fuel: FuelForm }, 'fuel.oilMixPct'>({ name: 'fuel.oilMixPct' });
  const oilMixPct = readNumber(oil, FUEL_SPECS.oilMixPct, locale);
  const ratio = oilMixPct
    ? `${format.measure('percent', oilMixPct)} = ${format.number(100 / oilMixPct, 1)}:1`
    : undefined;

  return (
    <>
      <NumberFields
        section="fuel"
        specs={FUEL_SPECS}
        labelOf={(field) => t(`factors.${field}`)}
        hintOf={(field) => (field === 'oilMixPct' ? ratio : undefined)}
      />
      {oilMixPct !== null && oilMixPct < SCANT_OIL_PCT && (
        <Notice kind="caution" message={t('engine.scantOil', { pct: SCANT_OIL_PCT })} />
      )}
      <Premix oilMixPct={oilMixPct} />
    </>
  );
}
