import { useWindowDimensions } from 'react-native';

export interface Layout {
  /** There is room for two columns of text at the user's text size. */
  isWide: boolean;
  /** Narrower than the usual phone, at the user's text size. */
  isNarrow: boolean;
  /** Wide and lying down: the graph stands beside the rest. */
  isSplit: boolean;
  /** There is height enough to keep a full graph in view above the rest. */
  isTall: boolean;
  /** A small phone, or any phone lying down. */
  isShort: boolean;
}

export function useLayout(): Layout {
  const { width, height, fontScale } = useWindowDimensions();
  return {
    isWide: width / fontScale >= 700,
    isNarrow: width / fontScale < 390,
    isSplit: width >= 640 && width > height,
    isTall: height / fontScale >= 1000,
    isShort: height / fontScale < 700,
  };
}
