import { useEffect } from 'react';
import { Platform } from 'react-native';

/** Makes a browser ask before it closes or reloads a page that holds unsaved work. */
export function useAskBeforeUnload(isDirty: boolean): void {
  useEffect(() => {
    if (Platform.OS !== 'web' || !isDirty) return undefined;
    const ask = (event: Event): void => event.preventDefault();
    window.addEventListener('beforeunload', ask);
    return () => window.removeEventListener('beforeunload', ask);
  }, [isDirty]);
}
