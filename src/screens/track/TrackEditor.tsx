import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { FormProvider, useFormState } from 'react-hook-form';
import { z } from 'zod';
import { AS_EDIT, useValidatedForm, validated } from '../../components/fields/useValidatedForm';
import { useEditor } from '../../components/hooks/useEditor';
import { useUndoable } from '../../components/hooks/useUndoable';
import { Page } from '../../components/layout/Page';
import { SaveButton } from '../../components/layout/SaveButton';
import { Screen } from '../../components/layout/Screen';
import { TrackFields } from '../../components/track/TrackFields';
import { TrackFormPicker } from '../../components/track/TrackFormPicker';
import { Caption } from '../../components/ui';
import { useLocale } from '../../context/locale';
import { useAppDispatch, useAppStore } from '../../context/store';
import { trackForm, trackFormSchema } from '../../modules/forms/trackForm';
import { selectTracks } from '../../modules/logbook/selectors';
import type { Track } from '../../modules/logbook/track';
import { saveTrack } from '../../modules/logbook/trackEdits';
import { removeTrack } from '../../modules/pit/removeTrack';
import { DeleteTrackButton } from './DeleteTrackButton';

/** Edits this track, or a new one. */
export function TrackEditor({ track }: { track: Track | undefined }): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const store = useAppStore();
  const editWithUndo = useUndoable();
  const [tracks] = useState(() => selectTracks(store.getState()));
  const form = useValidatedForm(z.object({ track: trackFormSchema(tracks, locale) }), () => ({
    track: trackForm(track, locale),
  }));
  const { isDirty, isValid } = useFormState({ control: form.control });
  const finish = useEditor(isDirty, () => navigation.goBack());

  async function save(): Promise<boolean> {
    const values = await validated(form);
    if (values) dispatch(saveTrack(values.track, track?.id));
    return values !== null;
  }

  function remove({ id, name }: Track, heirId: string | null): boolean {
    editWithUndo(removeTrack(id, heirId), t('tracks.delete.done', { name }));
    return true;
  }

  return (
    <Screen
      title={t(track ? 'tracks.edit' : 'tracks.new')}
      leading="close"
      help="track"
      actions={
        track && (
          <DeleteTrackButton
            track={track}
            onDelete={(heirId) => finish(() => remove(track, heirId))}
          />
        )
      }
      footer={<SaveButton disabled={!isValid} onPress={() => finish(save)} />}
    >
      <Page>
        <FormProvider {...form}>
          {!track && (
            <TrackFormPicker
              noneLabel={t('tracks.find')}
              onPick={(draft) => form.setValue('track', trackForm(draft, locale), AS_EDIT)}
            />
          )}
          <TrackFields />
        </FormProvider>
        <Caption>{t('tracks.shared')}</Caption>
      </Page>
    </Screen>
  );
}
