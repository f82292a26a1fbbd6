import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { TextField } from '../../components/fields/TextField';
import { Chip, Heading, Row } from '../../components/ui';
import { useLocale } from '../../context/locale';
import type { NoteForm } from '../../modules/forms/noteForm';

const QUICK_PICKS = ['practice', 'qualifying', 'heat', 'final'] as const;
const GROW = { flexGrow: 1 };

export function SessionField(): ReactNode {
  const { t } = useLocale();
  const { field } = useController<NoteForm, 'session'>({ name: 'session' });
  return (
    <>
      <Heading>{t('note.session')}</Heading>
      <Row role="radiogroup" aria-label={t('note.session')} wrap gap="xs">
        {QUICK_PICKS.map((pick) => {
          const label = t(`note.sessions.${pick}`);
          const isChecked = label === field.value;
          return (
            <Chip
              key={pick}
              role="radio"
              label={label}
              isChecked={isChecked}
              onPress={() => field.onChange(isChecked ? '' : label)}
              style={GROW}
            />
          );
        })}
      </Row>
      <TextField name="session" label={t('note.sessionLabel')} />
    </>
  );
}
