import { NavigationContext } from '@react-navigation/native';
import { type PropsWithChildren, type ReactNode, use, useEffect } from 'react';
import { FormProvider, useFormContext, type UseFormReturn } from 'react-hook-form';
import {
  AccessibilityInfo,
  BackHandler,
  Keyboard,
  KeyboardAvoidingView,
  StyleSheet,
  View,
} from 'react-native';
import { Portal } from 'react-native-paper';
import { type OverlayProps, useHasOverlay, useIsCovered } from './overlays';

/** A screen reader ignores a view that is still sliding in. */
const FOCUS_DELAY_MS = 300;

/** Holds the app, and hides it from screen readers while an overlay is open. */
export function OverlayHost({ children }: PropsWithChildren): ReactNode {
  const hasOverlay = useHasOverlay();
  return (
    <Portal.Host>
      <View aria-hidden={hasOverlay} collapsable={false} style={styles.fill}>
        {children}
      </View>
    </Portal.Host>
  );
}

/**
 * A layer above the screen. It is a portal and no native modal, because iOS cannot present a
 * dialog or the share sheet while a modal is closing.
 */
export function Overlay({ label, titleRef, onClose, children }: OverlayProps): ReactNode {
  const isCovered = useIsCovered();
  // Paper's portal drops the screen's contexts, which a browser's modal keeps.
  const navigation = use(NavigationContext);
  const form: UseFormReturn | null = useFormContext();

  useEffect(() => Keyboard.dismiss(), []);

  useEffect(() => {
    if (isCovered) return;
    const timer = setTimeout(() => {
      if (titleRef.current) AccessibilityInfo.sendAccessibilityEvent(titleRef.current, 'focus');
    }, FOCUS_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isCovered, titleRef]);

  useEffect(() => {
    if (isCovered) return;
    const backButton = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose();
      return true;
    });
    return () => backButton.remove();
  }, [isCovered, onClose]);

  return (
    <Portal>
      <NavigationContext value={navigation}>
        <KeyboardAvoidingView behavior="padding" style={styles.fill}>
          <View
            role="dialog"
            aria-label={label}
            aria-hidden={isCovered}
            onAccessibilityEscape={onClose}
            style={styles.fill}
          >
            {form ? <FormProvider {...form}>{children}</FormProvider> : children}
          </View>
        </KeyboardAvoidingView>
      </NavigationContext>
    </Portal>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
