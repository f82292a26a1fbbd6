import type { ThunkAction, UnknownAction } from '@reduxjs/toolkit';

export interface ThunkServices {
  now: () => Date;
  newId: () => string;
}

/** A thunk that needs only `State` of the store, so that its module need not know the rest. */
export type Thunk<State, Result = void> = ThunkAction<Result, State, ThunkServices, UnknownAction>;
