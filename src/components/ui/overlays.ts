import {
  type PropsWithChildren,
  type RefObject,
  useEffect,
  useId,
  useSyncExternalStore,
} from 'react';
import type { Text } from 'react-native';

export interface OverlayProps extends PropsWithChildren {
  label: string;
  /** The heading, which takes the focus as the overlay opens. */
  titleRef: RefObject<Text | null>;
  onClose: () => void;
}

/** The open sheets and dialogs, the topmost last. */
let stack: readonly string[] = [];
const listeners = new Set<() => void>();

function setStack(next: readonly string[]): void {
  stack = next;
  listeners.forEach((listener) => listener());
}

function subscribe(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export function useHasOverlay(): boolean {
  return useSyncExternalStore(subscribe, () => stack.length > 0);
}

/** Counts the caller as an open overlay, and tells whether a later one lies over it. */
export function useIsCovered(): boolean {
  const id = useId();
  useEffect(() => {
    setStack([...stack, id]);
    return () => setStack(stack.filter((each) => each !== id));
  }, [id]);
  return useSyncExternalStore(subscribe, () => stack.slice(0, -1).includes(id));
}
