import type { ReactNode } from 'react';
import { ChipChoice } from '../../components/fields/ChipChoice';
import { Select } from '../../components/fields/Select';
import { TextField } from '../../components/fields/TextField';
import { Column, Grid } from '../../components/ui';
import { useLocale } from '../../context/locale';
import { SESSION_KINDS } from '../../modules/logbook/run';
import { MAX_SESSION_NUMBER } from '../../modules/pit/sessions';
import { NO_VALUE } from '../../modules/wording/describeJetting';
import { sequence } from '../../utils/numbers';
import type { RunEdit } from './useRunEdit';

const NO_NUMBER = 0;

const NUMBERS = sequence({ min: NO_NUMBER, max: MAX_SESSION_NUMBER }).map((value) => ({
  value,
  label: value === NO_NUMBER ? NO_VALUE : String(value),
}));

export function SessionField({ edit: { start, facts, correct } }: { edit: RunEdit }): ReactNode {
  const { t } = useLocale();
  // A second tap takes a choice back, unless Spillo had made it.
  const clears = (kind: string): boolean => kind === facts.kind && start.kind !== 'log';
  return (
    <Column gap="sm">
      <ChipChoice
        label={t('note.session')}
        options={SESSION_KINDS.map((value) => ({ value, label: t(`note.sessions.${value}`) }))}
        value={facts.kind ?? undefined}
        onChange={(kind) => correct({ kind: clears(kind) ? null : kind })}
      />
      <Grid>
        {facts.kind !== null && (
          <Select
            label={t('note.sessionNumber')}
            options={NUMBERS}
            value={facts.number ?? NO_NUMBER}
            onChange={(number) =>
              correct({ kind: facts.kind, number: number === NO_NUMBER ? null : number })
            }
          />
        )}
        <TextField name="label" label={t('note.sessionLabel')} />
      </Grid>
    </Column>
  );
}
