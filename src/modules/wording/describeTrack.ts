import type { Coordinates } from '../../utils/geography';
import { dotted } from '../../utils/text';
import type { Locale } from '../i18n/locale';
import { distanceKm, type Found, isOwnTrack } from '../logbook/findTracks';
import type { Track } from '../logbook/track';
import type { TrackUse } from '../logbook/trackUse';

export function describeTrack({ altitudeM, coordinates }: Track, { t, format }: Locale): string {
  return dotted(
    altitudeM === null
      ? t('tracks.noAltitude')
      : t('tracks.altitude', { altitude: format.measure('length', altitudeM) }),
    !coordinates && t('tracks.noCoordinates'),
  );
}

/** As "2 setups · 14 runs". Blank for a track that has neither. */
export function describeTrackUse({ id }: Track, { setups, runs }: TrackUse, { t }: Locale): string {
  return dotted(
    setups[id] !== undefined && t('tracks.setups', { count: setups[id] }),
    runs[id] !== undefined && t('tracks.runs', { count: runs[id] }),
  );
}

/** Where a search's result is, and how far from the user if that is known. */
export function describeFound(found: Found, position: Coordinates | null, locale: Locale): string {
  const { t, format } = locale;
  const distance =
    position && found.coordinates && format.measure('distance', distanceKm(found, position));
  return dotted(
    distance && t('weather.away', { distance }),
    isOwnTrack(found)
      ? dotted(t('tracks.own'), describeTrack(found, locale))
      : dotted(found.towns.join(', '), found.country),
  );
}
