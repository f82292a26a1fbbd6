import { type ReactNode, useMemo } from 'react';
import { FormProvider } from 'react-hook-form';
import { useValidatedForm } from '../../components/fields/useValidatedForm';
import { Gone } from '../../components/layout/Gone';
import { useLocale } from '../../context/locale';
import { useAppSelector } from '../../context/store';
import { noteForm, noteFormSchema } from '../../modules/forms/noteForm';
import { selectNote, selectSetup } from '../../modules/logbook/selectors';
import type { ScreenProps } from '../routes';
import { NoteEditor } from './NoteEditor';

export function NoteScreen({ route: { params } }: ScreenProps<'Note'>): ReactNode {
  const locale = useLocale();
  const note = useAppSelector((state) => selectNote(state, params.noteId));
  const setup = useAppSelector((state) => selectSetup(state, note?.setupId ?? params.setupId));
  const schema = useMemo(() => noteFormSchema(locale), [locale]);
  const form = useValidatedForm(schema, () => noteForm(note, locale));

  if (!setup || (params.noteId !== undefined && !note)) return <Gone />;
  return (
    <FormProvider {...form}>
      <NoteEditor setup={setup} note={note} />
    </FormProvider>
  );
}
