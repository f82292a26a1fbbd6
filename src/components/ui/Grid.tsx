import { Children, type PropsWithChildren, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Row } from './Flex';

interface Props extends PropsWithChildren {
  /** Below this width for each, at normal text size, the children stand one under another. */
  minWidth?: number;
}

/** Two to a row where they fit. */
export function Grid({ minWidth = 128, children }: Props): ReactNode {
  const { fontScale } = useWindowDimensions();
  const cell = {
    flexGrow: 1,
    width: '40%',
    minWidth: Math.min(minWidth * fontScale, 256),
  } as const;
  return (
    <Row wrap align="flex-start">
      {Children.map(children, (child) => child && <View style={cell}>{child}</View>)}
    </Row>
  );
}
