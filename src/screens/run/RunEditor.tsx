import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useFormContext, useFormState } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { TextField } from '../../components/fields/TextField';
import { validated } from '../../components/fields/useValidatedForm';
import { useEditor } from '../../components/hooks/useEditor';
import { Page } from '../../components/layout/Page';
import { SaveButton } from '../../components/layout/SaveButton';
import { Screen } from '../../components/layout/Screen';
import { useDeleteRun } from '../../components/logbook/useDeleteRun';
import { IconButton } from '../../components/ui';
import { useLocale } from '../../context/locale';
import { useAppDispatch, useAppSelector } from '../../context/store';
import { useLayout } from '../../context/useLayout';
import { useNow } from '../../context/useNow';
import type { RunForm } from '../../modules/forms/runForm';
import { selectEngine, selectTrack } from '../../modules/logbook/selectors';
import { obstacleTo, type RunNotes, saveRun } from '../../modules/pit/saveRun';
import { dotted } from '../../utils/text';
import { Circumstances } from './Circumstances';
import { FurtherFigures, MainFigures } from './FigureFields';
import { LapsCard } from './LapsCard';
import { LeaveOutField } from './LeaveOutField';
import { MixtureFields } from './MixtureFields';
import { SavedRunNotices } from './SavedRunNotices';
import { useOfferAfterSaving } from './useOffers';
import { type RunEdit, useRunEdit } from './useRunEdit';

const TITLES = { log: 'run.log', note: 'note.new', saved: 'run.title' } as const;

const OBSTACLES = {
  parts: 'run.parts.needed',
  future: 'run.when.future',
  fields: 'fields.unfinished',
} as const;

export function RunEditor({ start }: Pick<RunEdit, 'start'>): ReactNode {
  const { t } = useLocale();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { isWide } = useLayout();
  const now = useNow();
  const edit = useRunEdit(start);
  const { facts, corrections } = edit;
  const form = useFormContext<RunForm, unknown, RunNotes>();
  const { isDirty, isValid } = useFormState({ control: form.control });
  const engine = useAppSelector((state) => selectEngine(state, facts.engineId));
  const track = useAppSelector((state) => selectTrack(state, facts.trackId));
  const finish = useEditor(isDirty || Object.keys(corrections).length > 0, () =>
    navigation.goBack(),
  );
  const deleteRun = useDeleteRun('run');
  const offerAfterSaving = useOfferAfterSaving(start);

  const saved = start.kind === 'saved' ? start.run : undefined;
  const obstacle = obstacleTo(facts, corrections, now) ?? (isDirty && !isValid ? 'fields' : null);

  async function save(): Promise<boolean> {
    const notes = await validated(form);
    const run = notes && dispatch(saveRun(start, corrections, notes));
    if (run) void offerAfterSaving(run);
    return Boolean(run);
  }

  const about = (
    <>
      <Circumstances edit={edit} />
      {saved && <SavedRunNotices run={saved} />}
    </>
  );
  const findings = (
    <>
      <MainFigures edit={edit} />
      <MixtureFields />
      <TextField name="text" label={t('note.text')} multiline />
      <FurtherFigures edit={edit} />
    </>
  );
  const rest = (
    <>
      <LapsCard edit={edit} />
      <LeaveOutField />
    </>
  );

  return (
    <Screen
      title={t(TITLES[start.kind])}
      subtitle={dotted(start.kind === 'note' ? start.setup.name : engine?.name, track?.name)}
      leading="close"
      help="run"
      actions={
        saved && (
          <IconButton
            icon="trash-can-outline"
            label={t('run.delete')}
            onPress={() => finish(() => deleteRun(saved.id))}
          />
        )
      }
      footnote={obstacle && t(OBSTACLES[obstacle])}
      footer={<SaveButton disabled={obstacle !== null} onPress={() => finish(save)} />}
    >
      <View style={styles.columns}>
        <Page style={styles.column}>
          {about}
          {!isWide && findings}
          {rest}
        </Page>
        {isWide && <Page style={styles.column}>{findings}</Page>}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row' },
  column: { flex: 1 },
});
