import { zip } from 'es-toolkit';
import { type RefObject, useEffect, useMemo, useRef } from 'react';
import type { ScrollView, ScrollViewProps, View } from 'react-native';
import { SPACE } from '../../context/theme';
import type { Scroller } from '../ui/scroller';

/** About a frame, so that one change of layout is measured once. */
const SETTLING_MS = 20;

interface Span {
  top: number;
  bottom: number;
}

function measure(view: Pick<View, 'measureInWindow'>): Promise<Span> {
  return new Promise((resolve) => {
    view.measureInWindow((_left, top, _width, height) => resolve({ top, bottom: top + height }));
  });
}

/** The shortest scroll that shows a view, or its top if it is taller than the frame. */
function distanceToShow(view: Span, frame: Span): number {
  const toTop = view.top - frame.top - SPACE.xs;
  if (view.top < frame.top) return toTop;
  return view.bottom > frame.bottom ? Math.min(toTop, view.bottom - frame.bottom + SPACE.md) : 0;
}

type Handlers = Pick<ScrollViewProps, 'onScroll' | 'onLayout' | 'onContentSizeChange'>;

/** Also gives the handlers that the scroll view needs. */
export function useScroller(
  scrollView: RefObject<ScrollView | null>,
  contentTop: RefObject<View | null>,
): [Scroller, Handlers] {
  const hasOpened = useRef(false);
  const watched = useRef(new Map<View, () => void>());
  const nextLook = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => {
    hasOpened.current = true;
    return () => void (hasOpened.current = false);
  }, []);

  return useMemo(() => {
    async function show(view: View): Promise<void> {
      const frameView = scrollView.current?.getNativeScrollRef();
      if (!frameView || !contentTop.current) return;
      const [target, frame, content] = await Promise.all([
        measure(view),
        measure(frameView),
        measure(contentTop.current),
      ]);
      const distance = distanceToShow(target, frame);
      if (distance !== 0) scrollView.current?.scrollTo({ y: frame.top - content.top + distance });
    }

    async function reachThoseInSight(): Promise<void> {
      const frameView = scrollView.current?.getNativeScrollRef();
      if (!frameView) return;
      const views = [...watched.current.keys()];
      const [frame, ...spans] = await Promise.all([measure(frameView), ...views.map(measure)]);
      for (const [view, { top }] of zip(views, spans))
        if (top < frame.bottom + SPACE.xl) watched.current.get(view)?.();
    }

    function lookAgain(): void {
      if (watched.current.size === 0) return;
      clearTimeout(nextLook.current);
      nextLook.current = setTimeout(() => void reachThoseInSight(), SETTLING_MS);
    }

    function watch(view: View, onReach: () => void): () => void {
      watched.current.set(view, onReach);
      lookAgain();
      return () => watched.current.delete(view);
    }

    const reachAll = (): void => watched.current.forEach((onReach) => onReach());
    return [
      { hasOpened: () => hasOpened.current, show: (view) => void show(view), watch },
      { onScroll: reachAll, onLayout: lookAgain, onContentSizeChange: lookAgain },
    ];
  }, [scrollView, contentTop]);
}
