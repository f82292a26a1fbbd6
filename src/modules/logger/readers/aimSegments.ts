import { LoggerError } from '../loggerError';

/** The cells that follow each key. */
export type AimHeader = Map<string, string[]>;

export interface Segment {
  /** From the start of the session. */
  endS: number;
  timeS: number;
  /** Not an out-lap or an in-lap. */
  isTimed: boolean;
}

/** Each beacon marker ends a segment. The first leaves the pits, and the last returns to them. */
export function segmentsEndingAt(markers: number[]): Segment[] {
  return markers.map((endS, index) => {
    const timeS = endS - (markers[index - 1] ?? 0);
    if (Number.isNaN(timeS) || timeS < 0) throw new LoggerError('damaged');
    return { endS, timeS, isTimed: index > 0 && index < markers.length - 1 };
  });
}
