import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { Heading, Icon, Row, Text, Touchable } from '../../components/ui';
import { useLocale } from '../../context/locale';
import { useAppSelector } from '../../context/store';
import { makeStyles, RADIUS, SPACE, TOUCH_SIZE } from '../../context/theme';
import { selectNeedsPistonCheck } from '../../modules/history/mixture';
import { isOtherVersion } from '../../modules/logbook/logbook';
import type { Run } from '../../modules/logbook/run';
import { selectEngine, selectTrack } from '../../modules/logbook/selectors';
import { dotted } from '../../utils/text';
import { ColumnHeadings, RunCells, RunLines } from './RunFigures';

interface Props {
  run: Run;
  isInTable: boolean;
  /** Of its day at its track. The first carries the heading. */
  isFirst: boolean;
  isLast: boolean;
  isFastest: boolean;
  namesEngine: boolean;
}

export const RunRow = memo(function RunRow({
  run,
  isInTable,
  isFirst,
  isLast,
  isFastest,
  namesEngine,
}: Props): ReactNode {
  const styles = useStyles();
  const { t, format } = useLocale();
  const navigation = useNavigation();
  const trackName = useAppSelector((state) => selectTrack(state, run.trackId)?.name);
  const engineName = useAppSelector((state) => selectEngine(state, run.engineId)?.name);
  const needsPistonCheck = useAppSelector((state) => selectNeedsPistonCheck(state, run));
  const isCopy = useAppSelector((state) => isOtherVersion(state.logbook.runs, run));
  const remarks = dotted(
    namesEngine && engineName,
    isCopy && t('restore.otherVersion'),
    run.isLeftOut && t('run.leftOut'),
    run.text,
  );
  const Figures = isInTable ? RunCells : RunLines;

  return (
    <>
      {isFirst && <Heading style={styles.day}>{dotted(format.date(run.ranAt), trackName)}</Heading>}
      <View style={[styles.frame, isFirst && styles.first, isLast && styles.last]}>
        {isFirst && isInTable && <ColumnHeadings />}
        <Touchable onPress={() => navigation.navigate('Run', { runId: run.id })} style={styles.row}>
          <Figures run={run} isFastest={isFastest} remarks={remarks} />
          {needsPistonCheck && (
            <Row gap="xs">
              <Icon name="alert-outline" size={16} tone="caution" />
              <Text variant="label" tone="caution">
                {t('logbook.checkPiston')}
              </Text>
            </Row>
          )}
        </Touchable>
      </View>
    </>
  );
});

const useStyles = makeStyles((palette) => ({
  day: { paddingHorizontal: SPACE.xs, paddingVertical: SPACE.sm },
  frame: {
    overflow: 'hidden',
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: palette.line,
    backgroundColor: palette.card,
  },
  first: { borderTopWidth: 1, borderTopLeftRadius: RADIUS.lg, borderTopRightRadius: RADIUS.lg },
  last: {
    marginBottom: SPACE.sm,
    borderBottomLeftRadius: RADIUS.lg,
    borderBottomRightRadius: RADIUS.lg,
  },
  row: {
    justifyContent: 'center',
    gap: 2,
    minHeight: TOUCH_SIZE,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
  },
}));
