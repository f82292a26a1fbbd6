import { groupBy, isEqual } from 'es-toolkit';
import { stampBeforeHistory } from '../../formats/revisions';
import type { Table } from '../../logbook/logbook';
import { originalIdOf } from '../../logbook/runSelectors';
import { following, includes, isLater, isStandIn } from './history';
import type { Ask, Difference } from './offer';
import { latestVersions, saveOf, type Work, workIn } from './versions';

function isSameWork(a: Work, b: Work): boolean {
  return workIn(a) === workIn(b) || saveOf(a) === saveOf(b);
}

/** What has become of a version, which a clash may have moved to another id. */
export function heirOf<T extends Work>(version: T, family: readonly T[]): T | undefined {
  return (
    family.find((each) => isSameWork(each, version)) ??
    family.find((each) => includes(each, version))
  );
}

function differenceOf<T extends Work>(
  theirs: T,
  here: T[],
  hasHistory: boolean,
): Difference<T> | null {
  const earlier = here.find((mine) => isLater(theirs, mine) && !isSameWork(mine, theirs));
  if (earlier) return { kind: 'later', mine: earlier, theirs };
  if (here.some((mine) => isSameWork(mine, theirs))) return null;

  const isStampedLater = (mine: T): boolean =>
    !hasHistory && stampBeforeHistory(mine.revisions) > stampBeforeHistory(theirs.revisions);
  const later = here.find((mine) => isLater(mine, theirs)) ?? here.find(isStampedLater);
  return later ? { kind: 'older', mine: later, theirs } : { kind: 'clash', mine: here[0], theirs };
}

/** The graph is this device's own. */
function asShown<T extends Work>(record: T, mine: T | undefined): T {
  return mine && 'visible' in mine
    ? { ...record, visible: mine.visible, lineColor: mine.lineColor }
    : record;
}

function mergedVersions<T extends Work>(
  originalId: string,
  here: T[],
  inFile: T[],
  hasHistory: boolean,
  ask: Ask<T>,
): T[] {
  const taken: T[] = [];
  for (const theirs of inFile.filter((each) => !isStandIn(each))) {
    const difference = differenceOf(theirs, here, hasHistory);
    if (difference && !ask(difference)) continue;
    // Going back is an edit like any other, so that it reaches the other device too.
    const undone = difference?.kind === 'older' && difference.mine;
    taken.push(undone ? following({ ...theirs, id: undone.id }, undone, theirs) : theirs);
  }
  const latest = latestVersions([...here, ...taken], originalId);
  return latest.map((record) =>
    asShown(
      record,
      here.find((mine) => heirOf(mine, latest) === record),
    ),
  );
}

/** Merges setups or runs. Where both sides have edited one, both versions stay. */
export function keepBoth<T extends Work>(
  here: Table<T>,
  inFile: Table<T>,
  hasHistory: boolean,
  ask: Ask<T>,
): Table<T> {
  const merged = { ...here };
  const familiesHere = groupBy(Object.values(here), originalIdOf);
  const isHere = (record: T): boolean => JSON.stringify(record) === JSON.stringify(here[record.id]);

  for (const [id, family] of Object.entries(groupBy(Object.values(inFile), originalIdOf))) {
    const familyHere = familiesHere[id];
    if (!familyHere) {
      for (const theirs of family) if (ask({ kind: 'new', theirs })) merged[theirs.id] = theirs;
    } else if (!family.every(isHere)) {
      for (const mine of familyHere) delete merged[mine.id];
      for (const record of mergedVersions(id, familyHere, family, hasHistory, ask))
        merged[record.id] = familyHere.find((mine) => isEqual(mine, record)) ?? record;
    }
  }
  return merged;
}
