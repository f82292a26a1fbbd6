import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useFormContext, useFormState } from 'react-hook-form';
import { NumberFields } from '../../components/fields/NumberFields';
import { TextField } from '../../components/fields/TextField';
import { validated } from '../../components/fields/useValidatedForm';
import { useEditor } from '../../components/hooks/useEditor';
import { Page } from '../../components/layout/Page';
import { SaveButton } from '../../components/layout/SaveButton';
import { Screen } from '../../components/layout/Screen';
import { Heading } from '../../components/ui';
import { usePressureQuestion } from '../../components/weather/usePressureQuestion';
import { useLocale } from '../../context/locale';
import { useAppStore } from '../../context/store';
import { NOTE_SPECS, type NoteEntry, type NoteForm } from '../../modules/forms/noteForm';
import { BANDS } from '../../modules/jetting/bands';
import { type Note, runOf, SURFACES, VERDICTS } from '../../modules/logbook/note';
import { selectDraftOf } from '../../modules/logbook/selectors';
import type { Setup } from '../../modules/logbook/setup';
import { saveNote } from '../../modules/logbook/thunks';
import { OptionalChoice } from './OptionalChoice';
import { RatingField } from './RatingField';
import { RunWeather } from './RunWeather';
import { SessionField } from './SessionField';

export function NoteEditor({ setup, note }: { setup: Setup; note: Note | undefined }): ReactNode {
  const { t } = useLocale();
  const navigation = useNavigation();
  const store = useAppStore();
  const form = useFormContext<NoteForm, unknown, NoteEntry>();
  const { isDirty, isValid } = useFormState({ control: form.control });
  const [run] = useState(() => note?.run ?? runOf(selectDraftOf(store.getState(), setup)));
  const settlePressure = usePressureQuestion();
  const finish = useEditor(isDirty, () => navigation.goBack());

  async function save(): Promise<boolean> {
    const entry = (await settlePressure()) && (await validated(form));
    if (!entry) return false;
    const { weather, ...remarks } = entry;
    const air = weather && { airDensity: weather.airDensity, conditions: weather };
    store.dispatch(saveNote({ ...remarks, setupId: setup.id, run: { ...run, ...air } }, note));
    return true;
  }

  const verdicts = VERDICTS.map((value) => ({
    value,
    label: t(`verdicts.${value}`),
    tone: value === 'good' ? undefined : value,
  }));

  return (
    <Screen
      title={t(note ? 'note.edit' : 'note.new')}
      subtitle={setup.name}
      leading="close"
      help="notes"
      footnote={isDirty && !isValid ? t('fields.unfinished') : null}
      footer={<SaveButton disabled={!isDirty || !isValid} onPress={() => finish(save)} />}
    >
      <Page>
        <TextField name="text" label={t('note.text')} multiline />
        <RatingField />
        <Heading>{t('note.feel')}</Heading>
        {BANDS.map((band) => (
          <OptionalChoice
            key={band}
            name={`feel.${band}`}
            label={t(`bandNames.${band}`)}
            segments={verdicts}
          />
        ))}
        <SessionField />
        <Heading>{t('note.readings')}</Heading>
        <OptionalChoice name="plug" label={t('note.plug')} segments={verdicts} />
        <OptionalChoice name="piston" label={t('note.piston')} segments={verdicts} />
        <OptionalChoice
          name="surface"
          label={t('note.surface')}
          segments={SURFACES.map((value) => ({ value, label: t(`note.surfaces.${value}`) }))}
        />
        <NumberFields specs={NOTE_SPECS} labelOf={(field) => t(`note.figures.${field}`)} />
        <RunWeather setup={setup} run={run} />
      </Page>
    </Screen>
  );
}
