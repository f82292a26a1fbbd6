import { type PropsWithChildren, type ReactNode, useEffect } from 'react';
import { Modal } from 'react-native';
import { useLatestCallback } from '../hooks/useLatestCallback';
import { catchBrowserBack } from './catchBrowserBack';
import { type OverlayProps, useIsCovered } from './overlays';
import { ScrollerContext } from './scroller';

/** A browser hides what lies behind a modal by itself. */
export function OverlayHost({ children }: PropsWithChildren): ReactNode {
  return children;
}

/** In a browser, `Modal` keeps the keyboard's focus inside, and closes on Escape. */
export function Overlay({ label, titleRef, onClose, children }: OverlayProps): ReactNode {
  const isCovered = useIsCovered();
  const close = useLatestCallback(onClose);
  useEffect(() => (isCovered ? undefined : catchBrowserBack(close)), [isCovered, close]);

  function focusTitle(): void {
    const title: unknown = titleRef.current;
    if (!(title instanceof HTMLElement)) return;
    title.setAttribute('tabindex', '-1');
    title.focus({ preventScroll: true, focusVisible: false });
  }

  return (
    <Modal transparent aria-label={label} onShow={focusTitle} onRequestClose={onClose}>
      <ScrollerContext value={null}>{children}</ScrollerContext>
    </Modal>
  );
}
