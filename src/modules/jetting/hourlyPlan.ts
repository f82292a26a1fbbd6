import type { Hour } from '../weather/forecastHours';
import { defaultOption, isLean } from './adaptation';
import type { Carb, Jetting } from './carb';
import { isSameCarb } from './differences';
import type { Parts } from './parts';

/** Hours in a row, on one day, that take the same jetting. */
export interface Span {
  day: string;
  startTime: string;
  endTime: string;
  hours: Hour[];
  carb: Carb;
  /** Nothing in the box is safe for these hours. */
  isLean: boolean;
}

/** What Adapt would select for each hour, folded into spans. A missing hour ends a span. */
export function planSpans(reference: Jetting, hours: readonly Hour[], parts: Parts): Span[] {
  const spans: Span[] = [];
  for (const hour of hours) {
    const { start, end, weather } = hour;
    const option = defaultOption({ reference, airDensity: weather.airDensity, parts });
    const last = spans.at(-1);
    const follows = last?.day === start.day && last.endTime === start.time;
    const endTime = end.day === start.day ? end.time : '24:00';

    if (follows && last.isLean === isLean(option) && isSameCarb(last.carb, option.carb)) {
      last.hours.push(hour);
      last.endTime = endTime;
    } else {
      spans.push({
        day: start.day,
        startTime: start.time,
        endTime,
        hours: [hour],
        carb: option.carb,
        isLean: isLean(option),
      });
    }
  }
  return spans;
}
