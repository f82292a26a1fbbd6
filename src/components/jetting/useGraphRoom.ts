import { type LayoutChangeEvent, useWindowDimensions } from 'react-native';
import { useLayout } from '../../context/useLayout';
import { useState } from 'react';
import { useIsTyping } from '../../context/useIsTyping';

/** A pinned graph with three controls under it. The graph is lower on a short window. */
const NEEDED_HEIGHT = { short: 450, usual: 530 };

/**
 * Whether a graph can stay in view over the carburettor's controls, and the `onLayout` for the view
 * that holds both. It is measured, since a banner can take the room on any window.
 */
export function useGraphRoom(): [boolean, (event: LayoutChangeEvent) => void] {
  const { isSplit, isShort } = useLayout();
  const { fontScale } = useWindowDimensions();
  const isTyping = useIsTyping();
  const [isHighEnough, setHighEnough] = useState(!isShort);

  function onLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // Neither the keyboard nor a screen that covers this one may move the graph.
    if (isTyping || layout.width === 0) return;
    setHighEnough(layout.height / fontScale >= NEEDED_HEIGHT[isShort ? 'short' : 'usual']);
  }

  return [isSplit || isHighEnough, onLayout];
}
