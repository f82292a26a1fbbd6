import { shorten } from '../../../utils/text';
import { fingerprint } from '../fingerprint';
import { nameKey, withDistinctNames } from './names';
import type { Track } from './schemas';

const MAX_NAME_LENGTH = 60;
const FACTS = ['lengthM', 'lat', 'lon', 'altitudeM'] as const;

type Facts = Record<(typeof FACTS)[number], number | null>;
type Copy = Facts & { name: string };
type Shared = Copy & { id: string; createdAt: string };

const NO_FACTS: Facts = { lengthM: null, lat: null, lon: null, altitudeM: null };

export interface Coordinates {
  lat: number;
  lon: number;
}

export function coordinatesOf(track: Facts | null | undefined): Coordinates | null {
  const { lat, lon } = track ?? NO_FACTS;
  return lat === null || lon === null ? null : { lat, lon };
}

function agree(a: Facts, b: Facts): boolean {
  return FACTS.every((fact) => a[fact] === null || b[fact] === null || a[fact] === b[fact]);
}

export interface SharedTracks {
  /** Joins a setup's copy to the track that it agrees with, or to none. Returns the track's id. */
  join: (copy: Track, at: string) => string;
  /** The id of the track that a run or a forecast means. Only an unknown name makes a new one. */
  find: (mention: Partial<Facts> & { name: string }, at: string) => string;
  records: () => { id: string }[];
}

export function createSharedTracks(): SharedTracks {
  const byName = new Map<string, Shared[]>();
  const namesakesOf = (name: string): Shared[] => byName.get(nameKey(name)) ?? [];

  function add(copy: Copy, createdAt: string): Shared {
    const namesakes = namesakesOf(copy.name);
    // Every setup's copy has a length, so two devices agree on the id whichever blanks they filled.
    const isFirstOfLength = namesakes.every(({ lengthM }) => lengthM !== copy.lengthM);
    const facts = isFirstOfLength ? copy.lengthM : FACTS.map((fact) => copy[fact]);
    const track = { ...copy, id: `track-${fingerprint([nameKey(copy.name), facts])}`, createdAt };
    byName.set(nameKey(copy.name), [...namesakes, track]);
    return track;
  }

  return {
    join(copy, at) {
      const track = namesakesOf(copy.name).find((each) => agree(each, copy)) ?? add(copy, at);
      for (const fact of FACTS) track[fact] ??= copy[fact];
      return track.id;
    },
    find(mention, at) {
      const copy = { ...NO_FACTS, ...mention, name: shorten(mention.name, MAX_NAME_LENGTH) };
      const namesakes = namesakesOf(copy.name);
      return (namesakes.find((each) => agree(each, copy)) ?? namesakes[0] ?? add(copy, at)).id;
    },
    records: () =>
      withDistinctNames([...byName.values()].flat(), MAX_NAME_LENGTH).map((track) => {
        const { id, createdAt, name, lengthM, altitudeM } = track;
        const facts = { lengthM, coordinates: coordinatesOf(track), altitudeM };
        return {
          id,
          revisions: [fingerprint(facts)],
          createdAt,
          updatedAt: createdAt,
          name,
          ...facts,
        };
      }),
  };
}
