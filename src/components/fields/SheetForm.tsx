import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import {
  createContext,
  type PropsWithChildren,
  type ReactNode,
  use,
  useEffect,
  useState,
} from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACE } from '../../context/theme';
import { useLayout } from '../../context/useLayout';
import { useDiscardQuestion } from '../hooks/useDiscardQuestion';
import { Button, Caption, Column, Divider, Sheet } from '../ui';

/** Enough for the longest form, which is the parts'. A phone gives every form its full height. */
const TABLET_HEIGHT = 660;

const ReportEdited = createContext<(isEdited: boolean) => void>(() => undefined);

/** A sheet for a `SheetForm`. Closing it with edits asks first. */
export function FormSheet({
  label,
  onClose,
  children,
}: PropsWithChildren<{ label: string; onClose: () => void }>): ReactNode {
  const mayDiscard = useDiscardQuestion();
  const { isWide } = useLayout();
  const [isEdited, setEdited] = useState(false);

  async function close(): Promise<void> {
    if (!isEdited || (await mayDiscard())) onClose();
  }

  return (
    <Sheet
      holdsList
      isFixed
      height={isWide ? TABLET_HEIGHT : undefined}
      label={label}
      onClose={() => void close()}
    >
      <ReportEdited value={setEdited}>{children}</ReportEdited>
    </Sheet>
  );
}

interface Props extends PropsWithChildren {
  isEdited: boolean;
  confirmLabel: string;
  /** Why it cannot be confirmed yet. */
  fault: string | null;
  onConfirm: () => void;
}

/** Fields that scroll, over a button that stays in view. */
export function SheetForm({
  isEdited,
  confirmLabel,
  fault,
  onConfirm,
  children,
}: Props): ReactNode {
  const insets = useSafeAreaInsets();
  const reportEdited = use(ReportEdited);
  useEffect(() => reportEdited(isEdited), [reportEdited, isEdited]);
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
