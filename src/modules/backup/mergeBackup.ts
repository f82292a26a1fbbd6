import { shorten } from '../../utils/text';
import { hasSameShape, MAX_NEEDLE_NAME_LENGTH } from '../jetting/needle';
import { type Logbook, type Table, validReferenceId } from '../logbook/logbook';
import type { OwnNeedle } from '../logbook/ownNeedle';
import type { UserData } from '../store/store';
import type { Backup } from './backupFile';

interface Stamped {
  id: string;
  updatedAt: string;
}

export interface Tally {
  added: number;
  updated: number;
}

export interface Merge {
  data: UserData;
  setups: Tally;
  notes: Tally;
  needles: Tally;
  takesPreferences: boolean;
  takesPartsList: boolean;
  changesAnything: boolean;
}

function isNewer(
  incoming: { updatedAt: string | null },
  local?: { updatedAt: string | null },
): boolean {
  return (incoming.updatedAt ?? '') > (local?.updatedAt ?? '');
}

function tableOf<T extends Stamped>(records: readonly T[]): Table<T> {
  return Object.fromEntries(records.map((record) => [record.id, record]));
}

function tallyOf(taken: readonly Stamped[], local: Table<unknown>): Tally {
  const updated = taken.filter(({ id }) => id in local).length;
  return { added: taken.length - updated, updated };
}

/** A setup's weather and track come with it or not at all, so the three always agree. */
function withOwnedRecords<T extends Stamped>(
  local: Table<T>,
  incoming: readonly T[],
  owners: Table<unknown>,
): Table<T> {
  const kept = Object.values(local).filter(({ id }) => !(id in owners));
  return tableOf([...kept, ...incoming.filter(({ id }) => id in owners)]);
}

/** Those that are newer, and those of the same age that bring back a record lost to damage. */
function setupsToTake(local: Logbook, backup: Backup): Backup['setups'] {
  const lost = tableOf<Stamped>([
    ...backup.weather.filter(({ id }) => !(id in local.weather)),
    ...backup.tracks.filter(({ id }) => !(id in local.tracks)),
  ]);
  return backup.setups.filter((setup) => {
    const mine = local.setups[setup.id];
    return isNewer(setup, mine) || (setup.id in lost && setup.updatedAt === mine?.updatedAt);
  });
}

/** Needles are picked by name, so one entered on both devices is kept once, and a namesake is numbered. */
function needlesToTake(local: Table<OwnNeedle>, incoming: readonly OwnNeedle[]): OwnNeedle[] {
  const taken: OwnNeedle[] = [];
  const named = (name: string): OwnNeedle | undefined =>
    [...Object.values(local), ...taken].find((needle) => needle.name === name);

  for (const needle of incoming.filter(({ id }) => !(id in local))) {
    const namesake = named(needle.name);
    if (namesake && hasSameShape(namesake, needle)) continue;
    let name = needle.name;
    for (let count = 2; named(name); count++) {
      const ending = ` (${count})`;
      name = shorten(needle.name, MAX_NEEDLE_NAME_LENGTH - ending.length) + ending;
    }
    taken.push({ ...needle, name });
  }
  return taken;
}

/** Merges by id. Nothing is dropped, the newer of two records wins, and a reference stays. */
export function mergeBackup(local: UserData, backup: Backup): Merge {
  const { logbook } = local;
  const setups = setupsToTake(logbook, backup);
  const notes = backup.notes.filter((note) => isNewer(note, logbook.notes[note.id]));
  const needles = needlesToTake(logbook.needles, backup.needles);
  const preferences =
    backup.preferences && isNewer(backup.preferences, local.preferences)
      ? backup.preferences
      : null;
  const partsList =
    backup.partsList && isNewer(backup.partsList, local.partsList) ? backup.partsList : null;

  const owners = tableOf(setups);
  const allSetups = { ...logbook.setups, ...owners };
  return {
    data: {
      logbook: {
        setups: allSetups,
        weather: withOwnedRecords(logbook.weather, backup.weather, owners),
        tracks: withOwnedRecords(logbook.tracks, backup.tracks, owners),
        notes: { ...logbook.notes, ...tableOf(notes) },
        needles: { ...logbook.needles, ...tableOf(needles) },
        referenceId: validReferenceId({
          setups: allSetups,
          referenceId: logbook.referenceId ?? backup.referenceId,
        }),
      },
      preferences: preferences ?? local.preferences,
      partsList: partsList ?? local.partsList,
    },
    setups: tallyOf(setups, logbook.setups),
    notes: tallyOf(notes, logbook.notes),
    needles: tallyOf(needles, logbook.needles),
    takesPreferences: preferences !== null,
    takesPartsList: partsList !== null,
    changesAnything:
      setups.length + notes.length + needles.length > 0 ||
      preferences !== null ||
      partsList !== null,
  };
}
