import { memoize } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useLocale } from '../../context/locale';
import { sequence } from '../../utils/numbers';
import { dayOf } from '../../utils/time';
import { Grid } from '../ui';
import type { Option } from './OptionPicker';
import { Select } from './Select';

const YEARS_BACK = 20;

const monthsIn = memoize((language: string): Option<number>[] => {
  const names = new Intl.DateTimeFormat(language, { month: 'short' });
  return sequence({ min: 1, max: 12 }).map((value) => ({
    value,
    label: names.format(new Date(2000, value - 1, 15)),
  }));
});

function numbers(min: number, max: number): Option<number>[] {
  return sequence({ min, max }).map((value) => ({ value, label: String(value) }));
}

function daysIn(year: number, month: number): number {
  return new Date(year, month, 0, 12).getDate();
}

interface Props {
  /** As `2026-06-05`. */
  value: string | undefined;
  /** Gives the latest year, and fills in the rest when one part of a blank date is picked. */
  today: Date;
  onChange: (day: string) => void;
}

/** A date from three pickers, so that none can be mistyped or read in two ways. */
export function DayField({ value, today, onChange }: Props): ReactNode {
  const { t, language } = useLocale();
  const [year = 0, month = 0, day = 0] = (value ?? dayOf(today)).split('-').map(Number);
  const held = { day, month, year };
  const thisYear = today.getFullYear();
  const options = {
    day: numbers(1, daysIn(year, month)),
    month: monthsIn(language),
    year: numbers(Math.min(year, thisYear - YEARS_BACK), Math.max(year, thisYear)),
  };

  function change(part: keyof typeof held, picked: number): void {
    const next = { ...held, [part]: picked };
    const date = Math.min(next.day, daysIn(next.year, next.month));
    onChange(dayOf(new Date(next.year, next.month - 1, date, 12)));
  }

  return (
    <Grid columns={3} minWidth={80}>
      {(['day', 'month', 'year'] as const).map((part) => (
        <Select
          key={part}
          label={t(`run.when.${part}`)}
          options={options[part]}
          value={value === undefined ? null : held[part]}
          onChange={(picked) => change(part, picked)}
        />
      ))}
    </Grid>
  );
}
