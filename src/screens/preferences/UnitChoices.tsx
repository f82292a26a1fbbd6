import type { ReactNode } from 'react';
import { Segmented } from '../../components/ui';
import { useLocale } from '../../context/locale';
import { airUnitOf, DENSITY, pressureUnitOf, RAD } from '../../modules/i18n/chosenUnits';
import type { Preferences } from '../../modules/preferences/preferences';
import { PRESSURE_UNITS, UNIT_SYSTEMS } from '../../utils/units';

interface Props {
  preferences: Preferences;
  onChange: (changed: Partial<Preferences>) => void;
}

export function UnitChoices({ preferences, onChange }: Props): ReactNode {
  const { t } = useLocale();
  return (
    <>
      <Segmented
        label={t('preferences.units')}
        segments={UNIT_SYSTEMS.map((value) => ({
          value,
          label: t(`preferences.unitSystems.${value}`),
        }))}
        value={preferences.units}
        onChange={(units) => onChange({ units })}
      />
      <Segmented
        label={t('preferences.airUnit')}
        segments={[
          { value: 'density', label: DENSITY.title },
          { value: 'rad', label: RAD.title },
          { value: 'densityAltitude', label: t('weather.densityAltitude') },
        ]}
        value={airUnitOf(preferences)}
        onChange={(airUnit) => onChange({ airUnit })}
      />
      <Segmented
        label={t('preferences.pressureUnit')}
        segments={PRESSURE_UNITS.map((value) => ({ value, label: value }))}
        value={pressureUnitOf(preferences)}
        onChange={(pressureUnit) => onChange({ pressureUnit })}
      />
    </>
  );
}
