import { Platform } from 'react-native';

/** Props that run a handler for each named key in a browser. Phones need none. */
export function onKeys(handlers: Record<string, () => void>): object {
  const onKeyDown = (event: KeyboardEvent): void => {
    const handler = handlers[event.key];
    if (!handler) return;
    event.preventDefault();
    handler();
  };
  return Platform.OS === 'web' ? { onKeyDown } : {};
}
