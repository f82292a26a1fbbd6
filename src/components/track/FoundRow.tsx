import { memo, type ReactNode } from 'react';
import { useLocale } from '../../context/locale';
import { type Found, isOwnTrack, nameOfFound } from '../../modules/logbook/findTracks';
import { describeFound } from '../../modules/wording/describeTrack';
import type { Coordinates } from '../../utils/geography';
import { ListRow } from '../ui';

interface Props {
  found: Found;
  /** Where the user is, to give the distance from. */
  position: Coordinates | null;
  onPick: (found: Found) => void;
}

/** Memoised, so that a keystroke renders only the rows that it changes. */
export const FoundRow = memo(function FoundRow({ found, position, onPick }: Props): ReactNode {
  const locale = useLocale();
  return (
    <ListRow
      icon={isOwnTrack(found) ? 'flag-checkered' : 'map-marker-outline'}
      title={nameOfFound(found, locale)}
      detail={describeFound(found, position, locale)}
      onPress={() => onPick(found)}
    />
  );
});
