import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACE } from '../../context/theme';
import { Button, Caption, Column, Divider } from '../ui';

interface Props extends PropsWithChildren {
  confirmLabel: string;
  /** Why it cannot be confirmed yet. */
  fault: string | null;
  onConfirm: () => void;
}

/** The inside of a sheet of full height: fields that scroll, over a button that stays in view. */
export function SheetForm({ confirmLabel, fault, onConfirm, children }: Props): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <>
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <Column style={styles.padded}>{children}</Column>
      </BottomSheetScrollView>
      <Divider />
      <Column gap="xs" style={[styles.padded, { marginBottom: insets.bottom }]}>
        {fault !== null && <Caption centred>{fault}</Caption>}
        <Button
          kind="primary"
          icon="check"
          label={confirmLabel}
          disabled={fault !== null}
          onPress={onConfirm}
        />
      </Column>
    </>
  );
}

const styles = StyleSheet.create({ padded: { padding: SPACE.sm } });
