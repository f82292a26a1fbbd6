import { type PropsWithChildren, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLocale } from '../../context/locale';
import { SPACE } from '../../context/theme';
import { Button, Column, RadioRow, Sheet, Text } from '../ui';

interface Props extends PropsWithChildren {
  title: string;
  message: string;
  /** Who can take its setups and runs. `null` when it has none to hand over. */
  heirs: { id: string | null; title: string; detail?: string }[] | null;
  onDelete: (heirId: string | null) => void;
  onClose: () => void;
}

/** Confirms the deletion of an engine or a track, asking who takes over from one that is in use. */
export function HeirSheet({
  title,
  message,
  heirs,
  onDelete,
  onClose,
  children,
}: Props): ReactNode {
  const { t } = useLocale();
  const [heirId, setHeirId] = useState<string | null>();

  function remove(): void {
    onClose();
    onDelete(heirId ?? null);
  }

  return (
    <Sheet label={title} onClose={onClose}>
      <Text tone="muted" style={styles.inset}>
        {message}
      </Text>
      {heirs && heirs.length > 0 && (
        <View role="radiogroup" aria-label={message}>
          {heirs.map(({ id, ...heir }) => (
            <RadioRow key={id} {...heir} isChecked={heirId === id} onPress={() => setHeirId(id)} />
          ))}
        </View>
      )}
      {children}
      <Column style={styles.inset}>
        <Button
          kind="primary"
          icon="trash-can-outline"
          label={t('common.delete')}
          disabled={heirs !== null && heirId === undefined}
          onPress={remove}
        />
      </Column>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  inset: { paddingHorizontal: SPACE.md, paddingVertical: SPACE.sm },
});
