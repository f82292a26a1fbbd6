import { type PropsWithChildren, type ReactNode, useMemo } from 'react';
import { Platform } from 'react-native';
import { Gesture, GestureDetector, PointerType } from 'react-native-gesture-handler';
import { Page } from '../../components/layout/Page';
import { Column } from '../../components/ui';
import { stepBeside } from '../../modules/forms/setupForm';
import { useWizard } from './WizardProvider';

const SWIPE_DISTANCE = 64;
const GROW = { flexGrow: 1 };

export function SwipedPage({ children }: PropsWithChildren): ReactNode {
  const { step, turn } = useWizard();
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
            Math.abs(translationX) > SWIPE_DISTANCE &&
            turn(stepBeside(step, translationX < 0 ? 1 : -1) ?? step),
        ),
    [step, turn],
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
