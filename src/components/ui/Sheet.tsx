import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLocale } from '../../context/locale';
import { makeStyles, RADIUS, SPACE, TOUCH_SIZE } from '../../context/theme';
import { Row } from './Flex';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
import type { OverlayProps } from './overlays';
import { Scrim } from './Scrim';
import { Heading } from './Text';

const MAX_WIDTH = 640;
const ANIMATION = { duration: 220 };
const OVERDUE_MS = ANIMATION.duration + 180;

interface Props extends Omit<OverlayProps, 'titleRef'> {
  /** The children scroll by themselves, and mount once it has opened. */
  holdsList?: boolean;
  /** With `holdsList`. Unless given, it is all that there is. */
  height?: number;
  /** It cannot be dragged away, because its content takes drags of its own. */
  isFixed?: boolean;
}

/** A bottom sheet that is open for as long as it is mounted. */
export function Sheet({ label, onClose, holdsList, height, isFixed, children }: Props): ReactNode {
  const styles = useStyles();
  const { t } = useLocale();
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const sheet = useRef<BottomSheet>(null);
  const titleRef: OverlayProps['titleRef'] = useRef(null);
  const [headerHeight, setHeaderHeight] = useState(TOUCH_SIZE + 2 * SPACE.sm);
  const [phase, setPhase] = useState<'opening' | 'overdue' | 'open'>('opening');

  // The library can lose its opening animation while script is busy, and stay off screen.
  useEffect(() => {
    if (phase === 'open') return;
    const timer = setInterval(() => {
      sheet.current?.snapToIndex(0);
      setPhase((current) => (current === 'open' ? current : 'overdue'));
    }, OVERDUE_MS);
    return () => clearInterval(timer);
  }, [phase]);

  return (
    <Overlay label={label} titleRef={titleRef} onClose={onClose}>
      <Scrim onPress={onClose} />
      <BottomSheet
        ref={sheet}
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        backgroundComponent={null}
        handleComponent={null}
        animationConfigs={ANIMATION}
        enableDynamicSizing={!holdsList}
        snapPoints={holdsList ? [height ?? '100%'] : undefined}
        topInset={insets.top + 2 * SPACE.xl}
        // Unclipped, or a browser scrolls the sheet's frame to reach the focus while it slides in.
        detached
        enableOverDrag={false}
        enablePanDownToClose
        enableContentPanningGesture={!isFixed}
        onChange={(index) => index === 0 && setPhase('open')}
        onClose={onClose}
        containerStyle={{ marginHorizontal: Math.max(0, (width - MAX_WIDTH) / 2) }}
        style={styles.sheet}
      >
        {/* A sticky header can miss taps on Android. This one lies over the scroll view, whose
            content alone sizes the sheet. */}
        <View
          onLayout={({ nativeEvent }) => setHeaderHeight(nativeEvent.layout.height)}
          style={[styles.header, !holdsList && styles.over]}
        >
          <Row spread>
            <Heading ref={titleRef} variant="title">
              {label}
            </Heading>
            <IconButton icon="close" label={t('common.close')} onPress={onClose} />
          </Row>
        </View>
        {holdsList ? (
          phase !== 'opening' && children
        ) : (
          <BottomSheetScrollView
            keyboardShouldPersistTaps="handled"
            // A keyboard must be able to scroll a sheet that holds only text.
            tabIndex={0}
            contentContainerStyle={{
              paddingTop: headerHeight,
              paddingBottom: insets.bottom + SPACE.lg,
            }}
          >
            {children}
          </BottomSheetScrollView>
        )}
      </BottomSheet>
    </Overlay>
  );
}

const useStyles = makeStyles((palette) => {
  const face = {
    borderTopLeftRadius: RADIUS.xl,
    borderTopRightRadius: RADIUS.xl,
    backgroundColor: palette.card,
  };
  return {
    sheet: { ...face, paddingHorizontal: SPACE.xs },
    header: { ...face, paddingLeft: SPACE.md, paddingVertical: SPACE.sm },
    over: { position: 'absolute', top: 0, left: 0, right: 0, zIndex: 1 },
  };
});
