import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, Column, IconButton, RadioRow, Sheet, Text } from '../../components/ui';
import { useLocale } from '../../context/locale';
import { useAppSelector } from '../../context/store';
import { SPACE } from '../../context/theme';
import { selectTracks } from '../../modules/logbook/selectors';
import type { Track } from '../../modules/logbook/track';
import { selectTrackUse } from '../../modules/logbook/trackUse';
import { describeTrack, describeTrackUse } from '../../modules/wording/describeTrack';

interface Props {
  track: Track;
  /** With the track that takes its setups and runs, if any does. */
  onDelete: (heirId: string | null) => void;
}

export function DeleteTrackButton({ track, onDelete }: Props): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const others = useAppSelector(selectTracks).filter(({ id }) => id !== track.id);
  const use = describeTrackUse(track, useAppSelector(selectTrackUse), locale);
  const [isOpen, setOpen] = useState(false);
  const [heirId, setHeirId] = useState<string | null>();

  function remove(): void {
    setOpen(false);
    onDelete(heirId ?? null);
  }

  return (
    <>
      <IconButton
        icon="trash-can-outline"
        label={t('tracks.delete.action')}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <Sheet
          label={t('tracks.delete.title', { name: track.name })}
          onClose={() => setOpen(false)}
        >
          <Text tone="muted" style={styles.inset}>
            {use ? t('tracks.delete.whichHeir', { use }) : t('tracks.delete.unused')}
          </Text>
          {use !== '' && (
            <View role="radiogroup" aria-label={t('track.title')}>
              {others.map((other) => (
                <RadioRow
                  key={other.id}
                  title={other.name}
                  detail={describeTrack(other, locale)}
                  isChecked={heirId === other.id}
                  onPress={() => setHeirId(other.id)}
                />
              ))}
              <RadioRow
                title={t('track.none')}
                isChecked={heirId === null}
                onPress={() => setHeirId(null)}
              />
            </View>
          )}
          <Column style={styles.inset}>
            <Button
              kind="primary"
              icon="trash-can-outline"
              label={t('common.delete')}
              disabled={use !== '' && heirId === undefined}
              onPress={remove}
            />
          </Column>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  inset: { paddingHorizontal: SPACE.md, paddingVertical: SPACE.sm },
});
