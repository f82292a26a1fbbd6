import type { ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { Snackbar } from 'react-native-paper';
import type { Toast } from '../../context/feedback';
import { RADIUS, TOUCH_SIZE } from '../../context/theme';

const TOAST_MS = 4000;
const TOAST_WITH_ACTION_MS = 10_000;

export interface ShownToast extends Toast {
  /** Each toast gets its full time, even if it says what the last one said. */
  id: number;
}

interface Props {
  toast: ShownToast | null;
  onDismiss: (toast: ShownToast) => void;
}

/** Stays mounted without a toast, so that it knows of a keyboard that is up already. */
export function ToastBar({ toast, onDismiss }: Props): ReactNode {
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.layer}>
      <View style={styles.aboveFooter}>
        {toast && (
          <Snackbar
            key={toast.id}
            visible
            action={toast.action && { ...toast.action, contentStyle: styles.action }}
            duration={toast.action ? TOAST_WITH_ACTION_MS : TOAST_MS}
            onDismiss={() => onDismiss(toast)}
            style={styles.snackbar}
          >
            {toast.message}
          </Snackbar>
        )}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, alignItems: 'center', pointerEvents: 'box-none' },
  aboveFooter: {
    flex: 1,
    width: '100%',
    maxWidth: 536,
    marginBottom: 76,
    pointerEvents: 'box-none',
  },
  snackbar: { borderRadius: RADIUS.md },
  action: { minHeight: TOUCH_SIZE },
});
