import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLocale } from '../../context/locale';
import { makeStyles, RADIUS, SPACE } from '../../context/theme';
import { Row } from './Flex';
import { IconButton } from './IconButton';
import { Overlay, type OverlayProps } from './Overlay';
import { Scrim } from './Scrim';
import { Heading } from './Text';

const MAX_WIDTH = 640;
const FULL_HEIGHT = ['100%'];
const ANIMATION = { duration: 220 };

interface Props extends OverlayProps {
  /** The children scroll by themselves, in a sheet of full height. */
  holdsList?: boolean;
  /** It cannot be dragged away, because its content takes drags of its own. */
  isFixed?: boolean;
}

/** A bottom sheet that is open for as long as it is mounted. */
export function Sheet({ label, onClose, holdsList, isFixed, children }: Props): ReactNode {
  const styles = useStyles();
  const { t } = useLocale();
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();

  const header = (
    <View style={styles.header}>
      <Row spread>
        <Heading variant="title">{label}</Heading>
        <IconButton icon="close" label={t('common.close')} onPress={onClose} />
      </Row>
    </View>
  );

  return (
    <Overlay label={label} onClose={onClose}>
      <Scrim onPress={onClose} />
      <BottomSheet
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        backgroundComponent={null}
        handleComponent={null}
        animationConfigs={ANIMATION}
        enableDynamicSizing={!holdsList}
        snapPoints={holdsList ? FULL_HEIGHT : undefined}
        topInset={insets.top + 2 * SPACE.xl}
        // Unclipped, or a browser scrolls the sheet's frame to reach the focus while it slides in.
        detached
        enableOverDrag={false}
        enablePanDownToClose
        enableContentPanningGesture={!isFixed}
        onClose={onClose}
        containerStyle={{ marginHorizontal: Math.max(0, (width - MAX_WIDTH) / 2) }}
        style={styles.sheet}
      >
        {holdsList ? (
          <>
            {header}
            {children}
          </>
        ) : (
          <BottomSheetScrollView
            stickyHeaderIndices={[0]}
            contentContainerStyle={{ paddingBottom: insets.bottom + SPACE.lg }}
          >
            {header}
            {children}
          </BottomSheetScrollView>
        )}
      </BottomSheet>
    </Overlay>
  );
}

const useStyles = makeStyles((palette) => ({
  sheet: {
    paddingHorizontal: SPACE.xs,
    borderTopLeftRadius: RADIUS.xl,
    borderTopRightRadius: RADIUS.xl,
    backgroundColor: palette.card,
  },
  header: {
    paddingLeft: SPACE.md,
    paddingVertical: SPACE.sm,
    borderTopLeftRadius: RADIUS.xl,
    borderTopRightRadius: RADIUS.xl,
    backgroundColor: palette.card,
  },
}));
