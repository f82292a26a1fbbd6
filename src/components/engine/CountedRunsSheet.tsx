import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useLocale } from '../../context/locale';
import { useAppDispatch, useAppSelector, useAppStore } from '../../context/store';
import { SPACE } from '../../context/theme';
import type { Lessons } from '../../modules/jetting/learning/learn';
import { editRun } from '../../modules/logbook/runEdits';
import { selectRun } from '../../modules/logbook/runSelectors';
import { selectRunsBehind } from '../../modules/pit/judgedRuns';
import { RunSummary } from '../logbook/RunSummary';
import { Caption, CheckRow, Column, Divider, FoldButton, Sheet } from '../ui';

const FIRST_SHOWN = 6;

function CountedRun({ id }: { id: string }): ReactNode {
  const { t, format } = useLocale();
  const dispatch = useAppDispatch();
  const run = useAppSelector((state) => selectRun(state, id));
  if (!run) return null;

  return (
    <Column gap="none" role="group" aria-label={format.dateTime(run.ranAt)}>
      <Divider />
      <Column style={styles.summary}>
        <RunSummary run={run} />
      </Column>
      <CheckRow
        title={t('advice.counted.learnFrom')}
        isChecked={!run.isLeftOut}
        onPress={() => dispatch(editRun(id, { isLeftOut: !run.isLeftOut }))}
      />
    </Column>
  );
}

interface Props {
  engineId: string;
  lessons: Lessons;
  onClose: () => void;
}

/** The runs behind an engine's advice, where one can be left out or taken back in. */
export function CountedRunsSheet({ engineId, lessons, onClose }: Props): ReactNode {
  const { t } = useLocale();
  const store = useAppStore();
  // Listed once, so that a run stays in its place when it is left out.
  const [runs] = useState(() => selectRunsBehind(store.getState(), engineId, lessons));
  const [showsAll, setShowsAll] = useState(false);

  return (
    <Sheet label={t('advice.counted.title')} onClose={onClose}>
      <Caption style={styles.hint}>{t('advice.counted.hint')}</Caption>
      {(showsAll ? runs : runs.slice(0, FIRST_SHOWN)).map(({ id }) => (
        <CountedRun key={id} id={id} />
      ))}
      {runs.length > FIRST_SHOWN && (
        <FoldButton
          label={t('advice.counted.all', { total: runs.length })}
          isOpen={showsAll}
          onToggle={setShowsAll}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  hint: { paddingHorizontal: SPACE.md, paddingBottom: SPACE.md },
  summary: { paddingHorizontal: SPACE.md, paddingTop: SPACE.md },
});
