import { deviceWallClock } from './wallClock';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;

type Moment = string | Date;

export function minutesApart(a: Moment, b: Moment): number {
  return Math.abs(new Date(a).getTime() - new Date(b).getTime()) / MINUTE_MS;
}

/** On the device's calendar, as `2026-06-05`. */
export function dayOf(moment: Moment): string {
  return deviceWallClock(new Date(moment)).day;
}

/** On the device's clock, as `08:10`. */
export function timeOf(moment: Moment): string {
  return deviceWallClock(new Date(moment)).time;
}
