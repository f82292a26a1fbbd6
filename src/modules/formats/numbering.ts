import { shorten } from '../../utils/text';

/**
 * Gives `name (2)`, then `name (3)`, and so on, past any that is taken. It carries on from the last
 * number of each name, so thousands of namesakes cost no more than thousands of names.
 */
export function createNumbering(
  maxLength: number,
  isTaken: (name: string) => boolean,
): (name: string) => string {
  const lastNumbers = new Map<string, number>();
  const given = new Set<string>();

  return (name) => {
    for (let number = (lastNumbers.get(name) ?? 1) + 1; ; number++) {
      const ending = ` (${number})`;
      const numbered = shorten(name, maxLength - ending.length) + ending;
      if (isTaken(numbered) || given.has(numbered)) continue;
      lastNumbers.set(name, number);
      given.add(numbered);
      return numbered;
    }
  };
}
