import {
  type PropsWithChildren,
  type ReactNode,
  startTransition,
  use,
  useEffect,
  useRef,
  useState,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { ScrollerContext } from './scroller';

/** For what may lie below the edge of a `Page`. It mounts once it is in sight, or the page scrolls. */
export function WhenReached({ children }: PropsWithChildren): ReactNode {
  const scroller = use(ScrollerContext);
  const gap = useRef<View>(null);
  const [isReached, setReached] = useState(scroller === null);

  useEffect(() => {
    if (isReached || !gap.current) return;
    return scroller?.watch(gap.current, () => startTransition(() => setReached(true)));
  }, [isReached, scroller]);

  return isReached ? children : <View ref={gap} collapsable={false} style={styles.gap} />;
}

// About one card, so that there is somewhere to scroll to.
const styles = StyleSheet.create({ gap: { height: 240 } });
