import { type ReactNode, useRef } from 'react';
import {
  ScrollView,
  StyleSheet,
  type Text as NativeText,
  useWindowDimensions,
  type View,
} from 'react-native';
import { Dialog as PaperDialog } from 'react-native-paper';
import type { Question, Reply } from '../../context/feedback';
import { useLocale } from '../../context/locale';
import { RADIUS, SPACE } from '../../context/theme';
import { Button, Column, Heading, Text } from '../ui';
import { Overlay } from '../ui/Overlay';
import { useTap } from '../ui/useTap';
import { useClearOfFinger } from './useClearOfFinger';

const MAX_WIDTH = 420;

interface Props<Answer> extends Question<Answer> {
  onAnswer: (answer: Answer | null) => void;
}

/** It opens a little higher or lower if a destructive answer would lie under the last tap. */
export function Dialog<Answer>({
  title,
  message,
  answers,
  cancelLabel,
  onAnswer,
}: Props<Answer>): ReactNode {
  const { t } = useLocale();
  const window = useWindowDimensions();
  const size = {
    width: Math.min(MAX_WIDTH, window.width - 2 * SPACE.lg),
    maxHeight: 0.84 * window.height,
  };
  const cancel = (): void => onAnswer(null);
  const tapBackdrop = useTap(cancel);
  const titleRef = useRef<NativeText>(null);

  const risks = answers.map(({ isDestructive }) => isDestructive ?? answers.length === 1);
  const riskStart = Math.max(0, risks.indexOf(true));
  const riskEnd = risks.lastIndexOf(true) + 1;
  const riskyView = useRef<View>(null);
  const shift = useClearOfFinger(riskyView, riskEnd > 0);

  const renderAnswer = (answer: Reply<Answer>): ReactNode => (
    <Button
      key={answer.label}
      kind={answer === answers[0] ? 'primary' : 'secondary'}
      label={answer.label}
      disabled={shift === null}
      onPress={() => onAnswer(answer.value)}
    />
  );

  return (
    <Overlay label={title} titleRef={titleRef} onClose={cancel}>
      <PaperDialog
        visible
        onDismiss={tapBackdrop}
        style={[styles.dialog, size, shift === null ? styles.unplaced : { top: shift }]}
      >
        <ScrollView alwaysBounceVertical={false}>
          <PaperDialog.Content style={styles.content}>
            <Heading ref={titleRef} variant="title">
              {title}
            </Heading>
            <Text tone="muted" style={styles.message}>
              {message}
            </Text>
            {answers.slice(0, riskStart).map(renderAnswer)}
            {riskEnd > 0 && (
              <Column ref={riskyView} collapsable={false} gap="sm">
                {answers.slice(riskStart, riskEnd).map(renderAnswer)}
              </Column>
            )}
            {answers.slice(riskEnd).map(renderAnswer)}
            <Button kind="quiet" label={cancelLabel ?? t('common.cancel')} onPress={cancel} />
          </PaperDialog.Content>
        </ScrollView>
      </PaperDialog>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  dialog: { alignSelf: 'center', marginHorizontal: 0, borderRadius: RADIUS.xl },
  unplaced: { opacity: 0 },
  content: { gap: SPACE.sm, paddingBottom: SPACE.md },
  message: { marginBottom: SPACE.md },
});
