import { createContext } from 'react';
import type { View } from 'react-native';

export interface Scroller {
  /** False while the page's first content is mounting. */
  hasOpened: () => boolean;
  show: (view: View) => void;
  /** Calls back when the view is in sight or the page scrolls. Returns a way to stop watching. */
  watch: (view: View, onReach: () => void) => () => void;
}

/** The surrounding `Page`. */
export const ScrollerContext = createContext<Scroller | null>(null);
