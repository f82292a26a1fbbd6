import { type Context, createContext, use } from 'react';

/** A context with no sensible default, and the hook that reads it. */
export function createRequiredContext<T>(name: string): [Context<T | null>, () => T] {
  const context = createContext<T | null>(null);

  function useValue(): T {
    const value = use(context);
    if (value === null) throw new Error(`${name} is used outside its provider`);
    return value;
  }

  return [context, useValue];
}
