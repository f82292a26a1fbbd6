export interface Random {
  between: (min: number, max: number) => number;
  pick: <T>(items: readonly T[]) => T;
}

/** Park and Miller's generator: the same seed always gives the same numbers. */
export function seededRandom(seed: number): Random {
  const modulus = 2 ** 31 - 1;
  let state = (seed * 1_000_003) % modulus;
  const next = (): number => (state = (state * 48_271) % modulus) / modulus;
  return {
    between: (min, max) => min + next() * (max - min),
    pick: <T>(items: readonly T[]) => items[Math.floor(next() * items.length)] as T,
  };
}
