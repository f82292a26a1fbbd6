import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Stars } from '../../components/logbook/Stars';
import {
  Button,
  Caption,
  Card,
  Column,
  Divider,
  Heading,
  IconButton,
  Row,
  Text,
} from '../../components/ui';
import { useConfirm } from '../../context/feedback';
import { useLocale } from '../../context/locale';
import { useAppDispatch } from '../../context/store';
import { SPACE } from '../../context/theme';
import { describeCarb, describeChanges } from '../../modules/wording/describeJetting';
import { describeAir } from '../../modules/wording/describeWeather';
import { wishedBands } from '../../modules/jetting/advisor/wish';
import { noteDeleted } from '../../modules/logbook/logbookSlice';
import type { Note } from '../../modules/logbook/note';
import { wishAfter } from '../../modules/logbook/wishAfter';
import { dotted } from '../../utils/text';
import { Observations } from './Observations';

interface Props {
  note: Note;
  previous: Note | undefined;
}

export const NoteCard = memo(function NoteCard({ note, previous }: Props): ReactNode {
  const locale = useLocale();
  const { t, format } = locale;
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const { id: noteId, setupId, session, text, rating, run } = note;
  const changes = previous ? describeChanges(previous.run, run, locale) : [];
  const date = format.dateTime(note.createdAt);

  async function confirmAndDelete(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('notes.deletion.title'),
      message: t('notes.deletion.message'),
      confirmLabel: t('common.delete'),
    });
    if (isConfirmed) dispatch(noteDeleted(noteId));
  }

  return (
    <Card isFlush role="article" aria-label={dotted(session, date)}>
      <Column gap="sm" style={styles.body}>
        <Row spread align="flex-start">
          <Column fill gap="none">
            {session !== '' && <Heading>{session}</Heading>}
            <Caption>{date}</Caption>
          </Column>
          {rating !== null && <Stars rating={rating} />}
        </Row>
        {text !== '' && <Text>{text}</Text>}
        <Observations note={note} />
        <Column gap="none">
          <Caption tone="text">{describeCarb(run.carb, null, locale)}</Caption>
          <Caption>
            {dotted(
              run.conditions && describeAir(run.conditions, locale),
              format.measure('airDensity', run.airDensity),
            )}
          </Caption>
          {changes.length > 0 && (
            <Caption tone="primary">{t('notes.changed', { changes: dotted(...changes) })}</Caption>
          )}
        </Column>
      </Column>
      <Divider />
      <Row gap="none" style={styles.actions}>
        <Row fill>
          {wishedBands(wishAfter(note)).length > 0 && (
            <Button
              kind="quiet"
              icon="wrench-outline"
              label={t('notes.fix')}
              onPress={() => navigation.navigate('Tune', { setupId, noteId })}
            />
          )}
        </Row>
        <IconButton
          icon="pencil-outline"
          label={t('note.edit')}
          onPress={() => navigation.navigate('Note', { setupId, noteId })}
        />
        <IconButton
          icon="trash-can-outline"
          label={t('notes.delete')}
          onPress={() => void confirmAndDelete()}
        />
      </Row>
    </Card>
  );
});

const styles = StyleSheet.create({
  body: { padding: SPACE.md },
  actions: { paddingHorizontal: SPACE.xs },
});
