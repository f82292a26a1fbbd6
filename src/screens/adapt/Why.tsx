import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { CountedRunsSheet } from '../../components/engine/CountedRunsSheet';
import { Icon, Row, Text, Touchable } from '../../components/ui';
import { useLocale } from '../../context/locale';
import { useAppSelector } from '../../context/store';
import { RADIUS, TOUCH_SIZE } from '../../context/theme';
import type { Answer } from '../../modules/jetting/answer';
import { selectCountedRuns, selectLeftOutRuns } from '../../modules/pit/judgedRuns';
import { describeReasons } from '../../modules/wording/describeAdvice';

/** One line on why the answer is what it is. It opens the runs behind it. */
export function Why({
  engineId,
  answer: { target },
}: {
  engineId: string;
  answer: Answer;
}): ReactNode {
  const locale = useLocale();
  const runs = useAppSelector((state) => selectCountedRuns(state, engineId));
  const hasLeftOut = useAppSelector((state) => selectLeftOutRuns(state, engineId).length > 0);
  const [isOpen, setOpen] = useState(false);
  const reasons = <Text style={styles.text}>{describeReasons(target, runs, locale)}</Text>;
  if (runs.length === 0 && !hasLeftOut) return <Row>{reasons}</Row>;

  return (
    <>
      <Touchable onPress={() => setOpen(true)} style={styles.button}>
        <Row>
          <Icon name="notebook-outline" tone="primary" />
          {reasons}
          <Icon name="chevron-right" />
        </Row>
      </Touchable>
      {isOpen && (
        <CountedRunsSheet
          engineId={engineId}
          lessons={target.lessons}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: { justifyContent: 'center', minHeight: TOUCH_SIZE, borderRadius: RADIUS.sm },
  text: { flex: 1 },
});
