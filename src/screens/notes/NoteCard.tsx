import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { FigureStats } from '../../components/logbook/FigureStats';
import { Stars } from '../../components/logbook/Stars';
import { useDeleteRun } from '../../components/logbook/useDeleteRun';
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
import { useLocale } from '../../context/locale';
import { useAppSelector } from '../../context/store';
import { SPACE } from '../../context/theme';
import type { Run } from '../../modules/logbook/run';
import { selectTrack } from '../../modules/logbook/selectors';
import { needsFixing } from '../../modules/pit/afterRun';
import { describeCarb } from '../../modules/wording/describeJetting';
import { describeRunChanges, describeSession } from '../../modules/wording/describeRun';
import { describeAir } from '../../modules/wording/describeWeather';
import { dotted } from '../../utils/text';
import { Observations } from './Observations';

interface Props {
  run: Run;
  previous: Run | undefined;
}

export const NoteCard = memo(function NoteCard({ run, previous }: Props): ReactNode {
  const locale = useLocale();
  const { t, format } = locale;
  const navigation = useNavigation();
  const deleteRun = useDeleteRun('notes');
  const track = useAppSelector((state) => selectTrack(state, run.trackId));
  const { id: runId, text, rating, air } = run;
  const changes = previous ? describeRunChanges(previous, run, locale) : [];
  const session = describeSession(run.session, locale);
  const date = format.dateTime(run.ranAt);

  return (
    <Card isFlush role="article" aria-label={dotted(session, date)}>
      <Column gap="sm" style={styles.body}>
        <Row spread align="flex-start">
          <Column fill gap="none">
            {session !== '' && <Heading>{session}</Heading>}
            <Caption>{dotted(date, track?.name)}</Caption>
          </Column>
          {rating !== null && <Stars rating={rating} />}
        </Row>
        {text !== '' && <Text>{text}</Text>}
        <Observations run={run} />
        <FigureStats figures={run} />
        <Column gap="none">
          <Caption tone="text">{describeCarb(run.carb, null, locale)}</Caption>
          <Caption>
            {air
              ? dotted(describeAir(air, locale), run.isAirAssumed && t('run.air.assumed'))
              : t('run.air.none')}
          </Caption>
          {changes.length > 0 && (
            <Caption tone="primary">{t('notes.changed', { changes: dotted(...changes) })}</Caption>
          )}
        </Column>
      </Column>
      <Divider />
      <Row gap="none" style={styles.actions}>
        <Row fill>
          {needsFixing(run) && (
            <Button
              kind="quiet"
              icon="wrench-outline"
              label={t('notes.fix')}
              onPress={() => navigation.navigate('Tune', { runId })}
            />
          )}
        </Row>
        <IconButton
          icon="pencil-outline"
          label={t('note.edit')}
          onPress={() => navigation.navigate('Run', { runId })}
        />
        <IconButton
          icon="trash-can-outline"
          label={t('notes.delete')}
          onPress={() => void deleteRun(runId)}
        />
      </Row>
    </Card>
  );
});

const styles = StyleSheet.create({
  body: { padding: SPACE.md },
  actions: { paddingHorizontal: SPACE.xs },
});
