import { type ReactNode, use, useEffect, useRef } from 'react';
import type { View } from 'react-native';
import { Column, type ColumnProps } from './Flex';
import { ScrollerContext } from './scroller';

interface Props extends ColumnProps {
  /** It scrolls again whenever this changes, and never while this is `false` or `null`. */
  when?: unknown;
  /** A page that opens with it still opens at its top. */
  onlyIfNew?: boolean;
}

/** A column that scrolls the surrounding `Page` just far enough to be seen when it appears. */
export function Reveal({ when = true, onlyIfNew, ...props }: Props): ReactNode {
  const scroller = use(ScrollerContext);
  const view = useRef<View>(null);

  useEffect(() => {
    if (when === false || when === null || !scroller || !view.current) return;
    if (!onlyIfNew || scroller.hasOpened()) scroller.show(view.current);
  }, [when, onlyIfNew, scroller]);

  return <Column ref={view} collapsable={false} {...props} />;
}
