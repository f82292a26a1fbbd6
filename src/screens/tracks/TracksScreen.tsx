import { Fragment, type ReactNode } from 'react';
import { Page } from '../../components/layout/Page';
import { Screen } from '../../components/layout/Screen';
import { Button, Card, Divider, EmptyState, ListRow } from '../../components/ui';
import { useLocale } from '../../context/locale';
import { useAppSelector } from '../../context/store';
import { selectTracks } from '../../modules/logbook/selectors';
import { selectTrackUse } from '../../modules/logbook/trackUse';
import { describeTrack, describeTrackUse } from '../../modules/wording/describeTrack';
import { dotted } from '../../utils/text';
import type { ScreenProps } from '../routes';

export function TracksScreen({ navigation }: ScreenProps<'Tracks'>): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const tracks = useAppSelector(selectTracks);
  const use = useAppSelector(selectTrackUse);

  return (
    <Screen
      title={t('tracks.title')}
      help="track"
      footer={
        <Button
          grow
          kind="primary"
          icon="plus"
          label={t('tracks.add')}
          onPress={() => navigation.navigate('Track')}
        />
      }
    >
      <Page>
        {tracks.length === 0 ? (
          <EmptyState
            icon="map-marker-outline"
            title={t('tracks.empty.title')}
            message={t('tracks.empty.message')}
          />
        ) : (
          <Card isFlush>
            {tracks.map((track, index) => (
              <Fragment key={track.id}>
                {index > 0 && <Divider />}
                <ListRow
                  leadsOn
                  icon="flag-checkered"
                  title={track.name}
                  detail={dotted(
                    describeTrack(track, locale),
                    describeTrackUse(track, use, locale),
                  )}
                  onPress={() => navigation.navigate('Track', { trackId: track.id })}
                />
              </Fragment>
            ))}
          </Card>
        )}
      </Page>
    </Screen>
  );
}
