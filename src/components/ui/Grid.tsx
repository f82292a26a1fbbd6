import { Children, type PropsWithChildren, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Row } from './Flex';

interface Props extends PropsWithChildren {
  columns?: 2 | 3;
  /** Below this width for each, at normal text size, the children stand one under another. */
  minWidth?: number;
}

const CELLS = { 2: { width: '40%', minWidth: 128 }, 3: { width: '28%', minWidth: 104 } } as const;

/** Two or three to a row where they fit. */
export function Grid({ columns = 2, minWidth, children }: Props): ReactNode {
  const { fontScale } = useWindowDimensions();
  const cell = {
    flexGrow: 1,
    width: CELLS[columns].width,
    minWidth: Math.min((minWidth ?? CELLS[columns].minWidth) * fontScale, 256),
  } as const;
  return (
    <Row wrap align="flex-start">
      {Children.map(children, (child) => child && <View style={cell}>{child}</View>)}
    </Row>
  );
}
