import { type PropsWithChildren, type ReactNode, useEffect } from 'react';
import { BackHandler, Keyboard, StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';

export interface OverlayProps extends PropsWithChildren {
  label: string;
  onClose: () => void;
}

/**
 * A layer above the screen. It is a portal and no native modal, because iOS cannot present a
 * dialog or the share sheet while a modal is closing.
 */
export function Overlay({ label, onClose, children }: OverlayProps): ReactNode {
  useEffect(() => Keyboard.dismiss(), []);

  useEffect(() => {
    const backButton = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose();
      return true;
    });
    return () => backButton.remove();
  }, [onClose]);

  return (
    <Portal>
      <View
        role="dialog"
        aria-modal
        aria-label={label}
        onAccessibilityEscape={onClose}
        style={StyleSheet.absoluteFill}
      >
        {children}
      </View>
    </Portal>
  );
}
