import type { ReactNode } from 'react';
import { Select } from '../../components/fields/Select';
import { Grid } from '../../components/ui';
import { useLocale } from '../../context/locale';
import { useAppDispatch, useAppSelector } from '../../context/store';
import { changePreferences } from '../../modules/preferences/preferencesSlice';
import { sequence } from '../../utils/numbers';

export function TrackHoursField(): ReactNode {
  const { t } = useLocale();
  const dispatch = useAppDispatch();
  const hours = useAppSelector((state) => state.preferences.trackHours);
  const ranges = { from: { min: 0, max: hours.to - 1 }, to: { min: hours.from + 1, max: 24 } };

  return (
    <Grid>
      {(['from', 'to'] as const).map((end) => (
        <Select
          key={end}
          label={t(`dayPlan.trackHours.${end}`)}
          options={sequence(ranges[end]).map((value) => ({
            value,
            label: `${String(value).padStart(2, '0')}:00`,
          }))}
          value={hours[end]}
          onChange={(hour) =>
            dispatch(changePreferences({ trackHours: { ...hours, [end]: hour } }))
          }
        />
      ))}
    </Grid>
  );
}
