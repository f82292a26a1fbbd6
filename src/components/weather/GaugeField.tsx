import type { ReactNode } from 'react';
import { useLocale } from '../../context/locale';
import { useAppDispatch, useAppSelector } from '../../context/store';
import { GAUGE_SPEC } from '../../modules/forms/airForm';
import { type NumberText, numberText, otherUnitHint } from '../../modules/forms/numberField';
import { airUnitOf, airUnitsIn } from '../../modules/i18n/chosenUnits';
import { changePreferences } from '../../modules/preferences/preferencesSlice';
import { AIR_UNITS } from '../../utils/units';
import { NumberInput } from '../fields/NumberInput';
import { FilterButton } from '../ui';

interface Props {
  value: NumberText;
  onChange: (value: NumberText) => void;
}

/** Its switch sets the unit for air everywhere, since a gauge's owner thinks in the gauge's. */
export function GaugeField({ value, onChange }: Props): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const dispatch = useAppDispatch();
  const preferences = useAppSelector((state) => state.preferences);
  const units = airUnitsIn(preferences.units);

  return (
    <NumberInput
      label={t('air.gauge')}
      spec={GAUGE_SPEC}
      hint={otherUnitHint(value, GAUGE_SPEC, locale)}
      value={value.exact === null ? value : numberText(value.exact, GAUGE_SPEC, locale)}
      onChange={onChange}
      end={
        <FilterButton
          kind="quiet"
          label={t('preferences.airUnit')}
          options={AIR_UNITS.map((unit) => ({
            value: unit,
            label: units[unit].title,
            detail: t(`preferences.airUnits.${unit}`),
          }))}
          value={airUnitOf(preferences)}
          onChange={(airUnit) => dispatch(changePreferences({ airUnit }))}
        />
      }
    />
  );
}
