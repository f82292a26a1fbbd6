import { type PropsWithChildren, type ReactNode, useMemo, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { type Feedback, FeedbackContext } from '../../context/feedback';
import { RADIUS } from '../../context/theme';
import { Dialog } from './Dialog';

const TOAST_MS = 4000;
const TOAST_WITH_ACTION_MS = 10_000;

/** Shows the questions and toasts that any screen asks for through `useFeedback`. */
export function FeedbackHost({ children }: PropsWithChildren): ReactNode {
  const [dialog, setDialog] = useState<ReactNode>(null);
  const [snackbar, setSnackbar] = useState<ReactNode>(null);
  const withdraw = useRef<() => void>(null);

  const feedback = useMemo(
    (): Feedback => ({
      ask: (question) =>
        new Promise((resolve) => {
          const answer = (value: Parameters<typeof resolve>[0]): void => {
            withdraw.current = null;
            setDialog(null);
            resolve(value);
          };
          withdraw.current?.();
          withdraw.current = () => answer(null);
          setDialog(<Dialog {...question} onAnswer={answer} />);
        }),
      withdrawQuestion: () => withdraw.current?.(),
      notify: (toast) =>
        setSnackbar(
          toast && (
            <Snackbar
              key={toast.message}
              visible
              action={toast.action}
              duration={toast.action ? TOAST_WITH_ACTION_MS : TOAST_MS}
              onDismiss={() => setSnackbar(null)}
              wrapperStyle={styles.aboveFooter}
              style={styles.snackbar}
            >
              {toast.message}
            </Snackbar>
          ),
        ),
    }),
    [],
  );

  return (
    <FeedbackContext value={feedback}>
      {children}
      {snackbar}
      {dialog}
    </FeedbackContext>
  );
}

const styles = StyleSheet.create({
  aboveFooter: { bottom: 76, alignItems: 'center' },
  snackbar: { width: '94%', maxWidth: 520, borderRadius: RADIUS.md },
});
