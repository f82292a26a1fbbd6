import { range } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useLocale } from '../../context/locale';
import { Grid } from '../ui';
import type { Option } from './OptionPicker';
import { Select } from './Select';

function twoDigits(count: number): Option<string>[] {
  return range(count)
    .map((number) => String(number).padStart(2, '0'))
    .map((value) => ({ value, label: value }));
}

const HOURS = twoDigits(24);
const MINUTES = twoDigits(60);

interface Props {
  /** As `08:00`. */
  value: string | undefined;
  onChange: (time: string) => void;
}

export function TimeField({ value, onChange }: Props): ReactNode {
  const { t } = useLocale();
  const [hour = null, minute = null] = value?.split(':') ?? [];
  return (
    <Grid>
      <Select
        label={t('run.when.hour')}
        options={HOURS}
        value={hour}
        onChange={(picked) => onChange(`${picked}:${minute ?? '00'}`)}
      />
      <Select
        label={t('run.when.minute')}
        options={MINUTES}
        value={minute}
        onChange={(picked) => onChange(`${hour ?? '12'}:${picked}`)}
      />
    </Grid>
  );
}
