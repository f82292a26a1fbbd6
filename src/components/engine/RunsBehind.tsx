import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useAppSelector } from '../../context/store';
import { RADIUS, TOUCH_SIZE } from '../../context/theme';
import type { Lessons } from '../../modules/jetting/learning/learn';
import { selectCountedRuns, selectLeftOutRuns } from '../../modules/pit/judgedRuns';
import { Icon, Row, Text, Touchable } from '../ui';
import { CountedRunsSheet } from './CountedRunsSheet';

interface Props {
  engineId: string;
  lessons: Lessons;
  text: string;
}

/** A sentence on why advice is what it is. It opens the runs behind it, if there are any. */
export function RunsBehind({ engineId, lessons, text }: Props): ReactNode {
  const hasRuns = useAppSelector(
    (state) =>
      selectCountedRuns(state, engineId).length > 0 ||
      selectLeftOutRuns(state, engineId).length > 0,
  );
  const [isOpen, setOpen] = useState(false);
  if (!hasRuns) return <Text>{text}</Text>;

  return (
    <>
      <Touchable onPress={() => setOpen(true)} style={styles.button}>
        <Row>
          <Icon name="notebook-outline" tone="primary" />
          <Text style={styles.text}>{text}</Text>
          <Icon name="chevron-right" />
        </Row>
      </Touchable>
      {isOpen && (
        <CountedRunsSheet engineId={engineId} lessons={lessons} onClose={() => setOpen(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: { justifyContent: 'center', minHeight: TOUCH_SIZE, borderRadius: RADIUS.sm },
  text: { flex: 1 },
});
