import { z } from 'zod';
import { parseJson } from '../../utils/parseJson';
import { partsOf } from '../formats/rawData';
import { FORMAT_VERSION, type RawRecord, readContents } from '../formats/readContents';
import type { Damage } from './damage';
import { changedEntries, KEPT, TOMBSTONE } from './records';
import { EMPTY_STATE, type RootState } from './store';

export class NewerVersionError extends Error {}

const envelopeSchema = z.compile(
  z.object({ version: z.number().int().min(1), data: z.unknown().optional() }),
);

export interface Entry {
  text: string;
  envelope: z.infer<typeof envelopeSchema> | undefined;
}

export function entryOf(text: string): Entry {
  return { text, envelope: envelopeSchema.safeParse(parseJson(text)).data };
}

export interface Decoded {
  state: RootState;
  damage: Damage;
  /** What must be written for the device to hold `state`: an upgrade, or what was mended. */
  unwritten: Map<string, string>;
  isUpgrade: boolean;
}

/** Turns stored entries into state. Throws a `NewerVersionError` for what a later Spillo wrote. */
export function decodeEntries(entries: Map<string, Entry>): Decoded {
  const records: RawRecord[] = [];
  const unreadable = new Set<string>();
  const partlyUsed = new Set<string>();
  const copied = new Set<string>();

  for (const [key, { text, envelope }] of entries) {
    if (envelope && envelope.version > FORMAT_VERSION) throw new NewerVersionError();
    const [name, rest = ''] = partsOf(key);
    if (name === KEPT) {
      const [, original = ''] = partsOf(rest);
      if (entries.get(original)?.text === text) copied.add(original);
    } else if (envelope) records.push({ key, version: envelope.version, data: envelope.data });
    else unreadable.add(key);
  }

  const { contents, unmended } = readContents(records, {
    unreadable: (key) => unreadable.add(key),
    partlyUsed: (key) => partlyUsed.add(key),
  });
  const damaged = new Set([...unreadable, ...partlyUsed]);
  const uncopied = [...damaged].filter((key) => !copied.has(key));
  const setAside = [...entries].filter(([key]) => damaged.has(key) || partsOf(key)[0] === KEPT);
  const damage = {
    entries: new Map(setAside.map(([key, { text }]) => [key, text])),
    uncopied: new Set(uncopied),
    reported: new Set(uncopied),
  };
  const storage = { ...EMPTY_STATE.storage, unreadableCount: uncopied.length };
  const state = { ...EMPTY_STATE, ...contents, storage };

  const upgraded = records.filter(
    ({ key, version }) => version < FORMAT_VERSION && !unreadable.has(key),
  );
  const isUpgrade = upgraded.length > 0;
  const unwritten = new Map([
    ...upgraded.map(({ key }) => [key, TOMBSTONE] as const),
    ...changedEntries(isUpgrade ? EMPTY_STATE : { ...state, logbook: unmended }, state),
  ]);
  return { state, damage, unwritten, isUpgrade };
}
