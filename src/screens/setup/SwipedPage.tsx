import { type PropsWithChildren, type ReactNode, useMemo } from 'react';
import { Platform } from 'react-native';
import { Gesture, GestureDetector, PointerType } from 'react-native-gesture-handler';
import { useLatestCallback } from '../../components/hooks/useLatestCallback';
import { Page } from '../../components/layout/Page';
import { Column } from '../../components/ui';

const SWIPE_DISTANCE = 64;
const GROW = { flexGrow: 1 };

interface Props extends PropsWithChildren {
  onSwipe: (pages: 1 | -1) => void;
}

export function SwipedPage({ onSwipe, children }: Props): ReactNode {
  const turn = useLatestCallback(onSwipe);
  const swipe = useMemo(
    () =>
      Gesture.Pan()
        .runOnJS(true)
        .activeOffsetX([-24, 24])
        .failOffsetY([-16, 16])
        // A mouse drags to select text.
        .onTouchesDown(
          ({ pointerType }, gesture) =>
            pointerType === PointerType.MOUSE && Platform.OS === 'web' && gesture.fail(),
        )
        .onEnd(
          ({ translationX }) =>
            Math.abs(translationX) > SWIPE_DISTANCE && turn(translationX < 0 ? 1 : -1),
        ),
    [turn],
  );

  return (
    <Page>
      <GestureDetector gesture={swipe} touchAction="pan-y" userSelect="auto">
        <Column collapsable={false} style={GROW}>
          {children}
        </Column>
      </GestureDetector>
    </Page>
  );
}
