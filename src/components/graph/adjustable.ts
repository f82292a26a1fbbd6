import type { ViewProps } from 'react-native';
import type { Range } from '../../utils/numbers';
import { onKeys } from '../ui/onKeys';

interface Slider {
  label: string;
  range: Range;
  value: number;
  valueText: string;
  onStep: (steps: number) => void;
  onActivate?: () => void;
}

/** Props that let a keyboard or a screen reader step along a chart. */
export function adjustable({
  label,
  range,
  value,
  valueText,
  onStep,
  onActivate,
}: Slider): ViewProps {
  const increment = (): void => onStep(1);
  const decrement = (): void => onStep(-1);
  const actions: Record<string, () => void> = {
    increment,
    decrement,
    ...(onActivate && { activate: onActivate }),
  };
  return {
    accessible: true,
    accessibilityRole: 'adjustable',
    tabIndex: 0,
    'aria-label': label,
    'aria-valuemin': range.min,
    'aria-valuemax': range.max,
    'aria-valuenow': value,
    'aria-valuetext': valueText,
    accessibilityActions: Object.keys(actions).map((name) => ({ name })),
    onAccessibilityAction: ({ nativeEvent }) => actions[nativeEvent.actionName]?.(),
    ...onKeys({ ArrowLeft: decrement, ArrowRight: increment }),
  };
}
