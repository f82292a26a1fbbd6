import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import type { Question } from '../../context/feedback';
import { useLocale } from '../../context/locale';
import { makeStyles, RADIUS, SPACE } from '../../context/theme';
import { Button, Heading, Text } from '../ui';
import { Overlay } from '../ui/Overlay';
import { Scrim } from '../ui/Scrim';

interface Props<Answer> extends Question<Answer> {
  onAnswer: (answer: Answer | null) => void;
}

export function Dialog<Answer>({
  title,
  message,
  answers,
  cancelLabel,
  onAnswer,
}: Props<Answer>): ReactNode {
  const styles = useStyles();
  const { t } = useLocale();
  const cancel = (): void => onAnswer(null);
  return (
    <Overlay label={title} onClose={cancel}>
      <View style={styles.frame}>
        <Scrim onPress={cancel} />
        <ScrollView style={styles.dialog} contentContainerStyle={styles.content}>
          <Heading variant="title">{title}</Heading>
          <Text tone="muted" style={styles.message}>
            {message}
          </Text>
          {answers.map(({ label, value }, index) => (
            <Button
              key={label}
              kind={index === 0 ? 'primary' : 'secondary'}
              label={label}
              onPress={() => onAnswer(value)}
            />
          ))}
          <Button kind="quiet" label={cancelLabel ?? t('common.cancel')} onPress={cancel} />
        </ScrollView>
      </View>
    </Overlay>
  );
}

const useStyles = makeStyles((palette) => ({
  frame: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: SPACE.lg },
  dialog: {
    flexGrow: 0,
    width: '100%',
    maxWidth: 420,
    maxHeight: '88%',
    borderRadius: RADIUS.xl,
    backgroundColor: palette.card,
  },
  content: { gap: SPACE.sm, padding: SPACE.xl, paddingBottom: SPACE.md },
  message: { marginBottom: SPACE.md },
}));
