import { type ReactElement, type ReactNode, useDeferredValue, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useLocale } from '../../context/locale';
import { useServices } from '../../context/services';
import { useAppSelector } from '../../context/store';
import { SPACE } from '../../context/theme';
import {
  draftOfFound,
  findTracks,
  type Found,
  nearestTracks,
  trackNamed,
} from '../../modules/logbook/findTracks';
import { selectTracks } from '../../modules/logbook/selectors';
import { isSameTrackName, type TrackDraft } from '../../modules/logbook/track';
import type { Coordinates } from '../../utils/geography';
import { SearchList } from '../fields/SearchList';
import { useLatestCallback } from '../hooks/useLatestCallback';
import { Button, Column, ListRow, Notice, Row } from '../ui';
import { useRequest } from '../weather/useRequest';
import { FoundRow } from './FoundRow';
import { useCircuits } from './useCircuits';

interface Props {
  noneLabel: string;
  onPick: (track: TrackDraft | null) => void;
  onManage?: () => void;
}

type Choice = Found | 'none' | 'add';

/** The inside of the track picker's sheet. */
export function TrackSearch({ noneLabel, onPick, onManage }: Props): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const { locator } = useServices();
  const tracks = useAppSelector(selectTracks);
  const { circuits, hasFailed } = useCircuits();
  const request = useRequest();
  const [query, setQuery] = useState('');
  const [position, setPosition] = useState<Coordinates | null>(null);
  // The letter shows first, and quick typing skips the lists in between.
  const name = useDeferredValue(query.trim());

  function choices(): Choice[] {
    const atlas = { tracks, circuits };
    if (name === '')
      return position ? [...nearestTracks(atlas, position), 'none'] : ['none', ...tracks];
    const isKnown = tracks.some((track) => isSameTrackName(track.name, name));
    return isKnown ? findTracks(atlas, name) : [...findTracks(atlas, name), 'add'];
  }

  function locate(): void {
    request.start(
      () => locator.locate(),
      ({ coordinates }) => setPosition(coordinates),
    );
  }

  const pickFound = useLatestCallback((found: Found) =>
    onPick(draftOfFound(found, tracks, locale)),
  );

  function rowOf(choice: Choice): ReactElement {
    if (choice === 'none')
      return (
        <ListRow icon="map-marker-off-outline" title={noneLabel} onPress={() => onPick(null)} />
      );
    if (choice === 'add') {
      const add = (): void => onPick(trackNamed(name));
      return <ListRow icon="plus" title={t('tracks.addNamed', { name })} onPress={add} />;
    }
    return <FoundRow found={choice} position={position} onPick={pickFound} />;
  }

  return (
    <SearchList
      hint={t(hasFailed ? 'tracks.notLoaded' : 'tracks.searchHint')}
      query={query}
      onQuery={setQuery}
      items={choices()}
      renderItem={rowOf}
      header={
        name === '' && (
          <Column gap="sm" style={styles.header}>
            <Row wrap>
              <Button
                grow
                icon="crosshairs-gps"
                label={t('tracks.nearest')}
                isBusy={request.isRunning}
                onPress={locate}
              />
              {onManage && tracks.length > 0 && (
                <Button grow icon="pencil-outline" label={t('tracks.manage')} onPress={onManage} />
              )}
            </Row>
            {request.failure && <Notice kind="caution" message={t('tracks.notLocated')} />}
          </Column>
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SPACE.md, paddingVertical: SPACE.xs },
});
