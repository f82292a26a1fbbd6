import { Children, memo, type PropsWithChildren, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Row } from './Flex';

interface Props extends PropsWithChildren {
  columns?: 2 | 3;
  /** Below this width for each, at normal text size, the children stand one under another. */
  minWidth?: number;
}

const CELLS = { 2: { width: '40%', minWidth: 128 }, 3: { width: '28%', minWidth: 104 } } as const;

const Cell = memo(function Cell({ columns = 2, minWidth, children }: Props): ReactNode {
  const { fontScale } = useWindowDimensions();
  const cell = CELLS[columns];
  const least = Math.min((minWidth ?? cell.minWidth) * fontScale, 256);
  return <View style={{ flexGrow: 1, width: cell.width, minWidth: least }}>{children}</View>;
});

/** Two or three to a row where they fit. */
export function Grid({ children, ...cell }: Props): ReactNode {
  return (
    <Row wrap align="flex-start">
      {Children.map(children, (child) => child && <Cell {...cell}>{child}</Cell>)}
    </Row>
  );
}
