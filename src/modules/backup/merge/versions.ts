import { groupBy, orderBy, sortBy, uniq } from 'es-toolkit';
import { fingerprint } from '../../formats/fingerprint';
import type { Run } from '../../logbook/run';
import type { Setup } from '../../logbook/setup';
import { contentOf, isLater } from './history';

/** A record of which a restore keeps every version that nobody has built on. */
export type Work = Setup | Run;

/** An own needle counts by its shape, since each device may have had to give it another name. */
export function workIn(record: Work, outside: object = {}): string {
  const { ownNeedle } = record.carb;
  const carb = ownNeedle
    ? { ...record.carb, needle: null, ownNeedle: { ...ownNeedle, name: null } }
    : record.carb;
  return contentOf(record, { clashOf: null, visible: null, lineColor: null, carb, ...outside });
}

/** Leaves out what follows from the rest of a log, by an upgrade or a track's altitude. */
export function valuesIn(record: Work): string {
  const { conditions, reported, density } = record.air ?? {};
  const air = conditions
    ? { ...conditions, pressureHpa: (reported ?? conditions).pressureHpa }
    : density;
  return workIn(record, { air, trackId: null, isAirAssumed: null });
}

/** The same text for one saved version, on whichever device. */
export function saveOf(record: Work): string {
  return [...record.revisions].sort().join() + valuesIn(record);
}

interface Version<T> {
  record: T;
  /** Those under which either side holds it. */
  ids: string[];
}

function joinedBy<T extends Work>(
  versions: Version<T>[],
  sameness: (record: T) => string,
): Version<T>[] {
  const bestFirst = orderBy(
    versions,
    [
      ({ record }) => record.revisions.length,
      ({ record }) => 'isAirAssumed' in record && record.isAirAssumed,
      ({ record }) => workIn(record) + record.revisions.join() + record.updatedAt,
    ],
    ['desc'],
  );
  return Object.values(groupBy(bestFirst, ({ record }) => sameness(record))).map((same) =>
    same.reduce((best, { record, ids }) => ({
      record: { ...best.record, revisions: uniq([...best.record.revisions, ...record.revisions]) },
      ids: [...best.ids, ...ids],
    })),
  );
}

/**
 * Of all versions of one record, those that no other descends from, each once. One has the record's
 * id and the others are marked. Nothing depends on which side a version came from, so two devices
 * arrive at the same result.
 */
export function latestVersions<T extends Work>(records: T[], originalId: string): T[] {
  const all = records.map((record) => ({ record, ids: [record.id] }));
  const distinct = joinedBy(joinedBy(all, saveOf), (record) => workIn(record));
  const latest = sortBy(
    distinct.filter(({ record }) => !distinct.some((other) => isLater(other.record, record))),
    [({ record }) => record.revisions.join(), ({ record }) => workIn(record)],
  );

  const original = latest.find(({ ids }) => ids.includes(originalId)) ?? latest[0];
  const taken = new Set([originalId]);
  return latest.map((version) => {
    const { record, ids } = version;
    if (version === original) return { ...record, id: originalId, clashOf: null };
    const id =
      ids.sort().find((each) => !taken.has(each)) ??
      `copy-${fingerprint([...taken, saveOf(record)])}`;
    taken.add(id);
    return { ...record, id, clashOf: originalId };
  });
}
