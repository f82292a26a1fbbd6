import type { GestureResponderEvent } from 'react-native';

const DOUBLE_TAP_MS = 500;
const FINGER_WIDTH = 32;

export type TapEvent = Partial<GestureResponderEvent>;

/** What a phone's touch and a browser's click tell. A key press or a screen reader tells none of it. */
interface Tap {
  pageX?: number;
  pageY?: number;
  timestamp?: number;
  pointerType?: string;
  detail?: number;
}

/** There is one screen and one hand, so there is one last tap. */
let last: { control: string; x: number; y: number; time: number } | undefined;

/** How far down the window the finger was when it last tapped a control. */
export function lastTapY(): number | undefined {
  return last?.y;
}

/** Whether this is the second half of a double tap, landing on whatever the first half brought up. */
export function isStrayTap(control: string, event?: TapEvent, countsOnce = false): boolean {
  const { pageX: x, pageY: y, timestamp, pointerType, detail = 0 }: Tap = event?.nativeEvent ?? {};
  const time = timestamp ?? event?.timeStamp;
  if (!x || !y || time === undefined) return false;

  const isRepeat = last?.control === control && !countsOnce;
  if (last && !isRepeat && Math.hypot(x - last.x, y - last.y) < FINGER_WIDTH) {
    const isSoon = time - last.time < DOUBLE_TAP_MS;
    if (isSoon && (pointerType !== 'mouse' || detail > 1)) return true;
  }
  last = { control, x, y, time };
  return false;
}
