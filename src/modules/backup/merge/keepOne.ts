import { isPlainObject, mapValues, union } from 'es-toolkit';
import type { Table } from '../../logbook/logbook';
import type { Versioned } from '../../logbook/record';
import { contentOf, following, includes, isLater, isStandIn } from './history';
import type { Ask } from './offer';

type Fill<T> = (values: T, from: T) => T;

function isSame(a: Versioned, b: Versioned): boolean {
  return contentOf(a, { referenceId: null }) === contentOf(b, { referenceId: null });
}

export function withBlanksFilled<T>(values: T, from: T): T {
  if (!isPlainObject(values) || !isPlainObject(from)) return values ?? from;
  return mapValues(values, (value, field) => withBlanksFilled(value, from[field]));
}

/** Both sides have edited it. */
function afterClash<T extends Versioned>(mine: T, theirs: T, fill: Fill<T>, ask: Ask<T>): T {
  const filled = fill(mine, theirs);
  const chosen = fill(theirs, mine);
  const isFilled = !isSame(filled, mine) && ask({ kind: 'later', mine, theirs: filled });

  if (isSame(filled, chosen)) return isFilled ? following(filled, mine, theirs) : mine;
  if (ask({ kind: 'choice', mine: filled, theirs: chosen })) return following(chosen, mine, theirs);
  // Not a successor of theirs, or it would replace their values when they next restore.
  return isFilled ? following(filled, mine) : mine;
}

function merged<T extends Versioned>(mine: T, theirs: T, fill: Fill<T>, ask: Ask<T>): T {
  if (isSame(mine, theirs))
    return includes(mine, theirs)
      ? mine
      : { ...mine, revisions: union(mine.revisions, theirs.revisions) };
  if (isStandIn(theirs)) return mine;
  if (isLater(theirs, mine)) return ask({ kind: 'later', mine, theirs }) ? theirs : mine;
  if (isLater(mine, theirs))
    return ask({ kind: 'older', mine, theirs }) ? following(theirs, mine) : mine;
  return afterClash(mine, theirs, fill, ask);
}

/** Merges records that others point to, so that there can be only one of each. In a clash, this device's stays. */
export function keepOne<T extends Versioned>(
  here: Table<T>,
  inFile: Table<T>,
  ask: Ask<T>,
  fill: Fill<T> = withBlanksFilled,
): Table<T> {
  const table = { ...here };
  for (const theirs of Object.values(inFile)) {
    const mine = here[theirs.id];
    if (mine) table[mine.id] = merged(mine, theirs, fill, ask);
    else if (ask({ kind: 'new', theirs })) table[theirs.id] = theirs;
  }
  return table;
}
