import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLocale } from '../../context/locale';
import { type Surface, SURFACES } from '../../modules/logbook/run';
import { TrackField } from '../track/TrackField';
import { Row, Segmented } from '../ui';

export type VenueChoice = { trackId: string | null } | { surface: Surface };

interface Props {
  trackId: string | null;
  surface: Surface;
  onChange: (choice: VenueChoice) => void;
  onOpen: () => void;
}

/** The track, and dry or wet. */
export function VenueFields({ trackId, surface, onChange, onOpen }: Props): ReactNode {
  const { t } = useLocale();
  return (
    <Row wrap>
      <View style={styles.track}>
        <TrackField
          trackId={trackId}
          onChange={(id) => onChange({ trackId: id })}
          onOpen={onOpen}
        />
      </View>
      <View style={styles.surface}>
        <Segmented
          hideLabel
          label={t('track.surface')}
          segments={SURFACES.map((value) => ({ value, label: t(`track.surfaces.${value}`) }))}
          value={surface}
          onChange={(value) => onChange({ surface: value })}
        />
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  track: { flexGrow: 3, flexBasis: 190 },
  surface: { flexGrow: 1 },
});
