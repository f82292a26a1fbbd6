import { mapValues, pick } from 'es-toolkit';
import { keysOf } from '../../../utils/keysOf';
import { type Needle, needleFields } from '../../jetting/needle';
import { type Logbook, recordIn, type Tables } from '../../logbook/logbook';
import { atAltitudeOf } from '../../logbook/trackAltitude';
import { identityOf, withCarriedNeedles } from './needleNames';
import type { Work } from './versions';

/**
 * One side's setups, runs and fittings as they are with the merged tracks and needles. A correction
 * on one device so reaches what the other has logged meanwhile, and never counts as a clash.
 */
export function withCorrections(
  side: Logbook,
  { tracks, needles }: Pick<Tables, 'tracks' | 'needles'>,
): Logbook {
  const corrected = new Map<string, Needle>();
  for (const was of Object.values(side.needles)) {
    const needle = needles[was.id];
    if (needle) corrected.set(identityOf(was), pick(needle, keysOf(needleFields)));
  }

  function atItsTrack<T extends Work>(record: T): T {
    const track = recordIn(tracks, record.trackId);
    return track ? atAltitudeOf(track, side.tracks[track.id]?.altitudeM ?? null, record) : record;
  }

  return withCarriedNeedles(
    { ...side, setups: mapValues(side.setups, atItsTrack), runs: mapValues(side.runs, atItsTrack) },
    (needle) => corrected.get(identityOf(needle)) ?? needle,
  );
}
