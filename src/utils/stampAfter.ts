/** The time of an edit: later than the edit before it, even if the clock has been set back. */
export function stampAfter(previous: string | null | undefined, now: Date): string {
  return new Date(Math.max(now.getTime(), previous ? Date.parse(previous) + 1 : 0)).toISOString();
}
