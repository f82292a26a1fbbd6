/** Shaped for `useSyncExternalStore`. */
export interface Connectivity {
  /** True unless the device is known to be offline. */
  isOnline: () => boolean;
  subscribe: (onChange: () => void) => () => void;
}
