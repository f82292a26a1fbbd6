import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Reads a warning out to a phone's screen reader. In a browser, `role="alert"` does that. */
export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
