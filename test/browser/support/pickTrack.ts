import type { User } from './User';

/** Opens the track picker, searches it if there is a query, and taps a row. */
export async function pickTrack(user: User, row: string | RegExp, query?: string) {
  await user.tap(/^Track: /);
  if (query) await user.dialog().getByRole('searchbox').fill(query);
  await user.answer(row);
}
