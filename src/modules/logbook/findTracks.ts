import { sortBy, uniq } from 'es-toolkit';
import { type Coordinates, greatCircleKm } from '../../utils/geography';
import { freeName } from '../../utils/text';
import {
  type Circuit,
  nearestCircuits,
  searchCircuits,
  searchText,
  wordsOf,
} from '../circuits/circuit';
import type { Locale } from '../i18n/locale';
import { SAME_PLACE_KM } from '../weather/airAtTrack';
import { UNKNOWN_PLACE } from '../weather/place';
import { isSameTrackName, MAX_TRACK_NAME_LENGTH, type Track, type TrackDraft } from './track';

/** A track this close to a bundled circuit is that circuit, whatever the user calls it. */
const SAME_CIRCUIT_KM = 0.2;

export interface Atlas {
  tracks: readonly Track[];
  circuits: readonly Circuit[];
}

export type Found = Track | Circuit;

export function isOwnTrack(found: Found): found is Track {
  return 'id' in found;
}

export function distanceKm({ coordinates }: Found, position: Coordinates): number {
  return coordinates ? greatCircleKm(coordinates, position) : Infinity;
}

function ownOrBundled(circuit: Circuit, tracks: readonly Track[]): Found {
  return (
    tracks.find((track) => distanceKm(track, circuit.coordinates) <= SAME_CIRCUIT_KM) ?? circuit
  );
}

/** The user's own tracks, then the bundled circuits. A blank query finds only the former. */
export function findTracks({ tracks, circuits }: Atlas, query: string): Found[] {
  const words = wordsOf(query);
  return uniq([
    ...tracks.filter(({ name }) => words.every((word) => searchText(name).includes(word))),
    ...searchCircuits(circuits, query).map((circuit) => ownOrBundled(circuit, tracks)),
  ]);
}

export function nearestTracks({ tracks, circuits }: Atlas, position: Coordinates): Found[] {
  const near = nearestCircuits(circuits, position).map((circuit) => ownOrBundled(circuit, tracks));
  return sortBy(uniq([...tracks, ...near]), [(found) => distanceKm(found, position)]);
}

export function nameOfFound(found: Found, { t }: Locale): string {
  return isOwnTrack(found) || found.name ? found.name : t('tracks.near', { town: found.towns[0] });
}

export function trackNamed(name: string): TrackDraft {
  const fitting = freeName(name.trim(), MAX_TRACK_NAME_LENGTH, () => false);
  return { name: fitting, lengthM: null, ...UNKNOWN_PLACE };
}

/** A circuit joins its namesake in the log, unless that one is somewhere else. */
export function draftOfFound(found: Found, tracks: readonly Track[], locale: Locale): TrackDraft {
  if (isOwnTrack(found)) return found;
  const { coordinates } = found;
  const named = (name: string): Track | undefined =>
    tracks.find((track) => isSameTrackName(track.name, name));
  function isElsewhere(name: string): boolean {
    const there = named(name)?.coordinates;
    return there != null && greatCircleKm(there, coordinates) > SAME_PLACE_KM;
  }

  const name = freeName(nameOfFound(found, locale), MAX_TRACK_NAME_LENGTH, isElsewhere);
  const track = named(name) ?? trackNamed(name);
  return { ...track, coordinates: track.coordinates ?? coordinates };
}
