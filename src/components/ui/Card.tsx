import type { PropsWithChildren, ReactNode } from 'react';
import type { ViewProps } from 'react-native';
import { Card as PaperCard, Divider as PaperDivider } from 'react-native-paper';
import { makeStyles, RADIUS, SPACE } from '../../context/theme';
import { Heading } from './Text';

interface Props extends ViewProps {
  title?: string;
  isHighlighted?: boolean;
  /** For rows that bring their own padding. */
  isFlush?: boolean;
  fill?: boolean;
}

/** Paper gives each child of a card new props on every render. They stop here. */
function Content({ title, children }: PropsWithChildren<Pick<Props, 'title'>>): ReactNode {
  return (
    <>
      {title !== undefined && <Heading>{title}</Heading>}
      {children}
    </>
  );
}

export function Card({
  title,
  isHighlighted,
  isFlush,
  fill,
  style,
  children,
  ...props
}: Props): ReactNode {
  const styles = useStyles();
  return (
    <PaperCard
      {...props}
      mode="contained"
      style={[styles.card, isHighlighted && styles.highlighted, fill && styles.fill, style]}
      contentStyle={[!isFlush && styles.padded, fill && styles.fill]}
    >
      <Content title={title}>{children}</Content>
    </PaperCard>
  );
}

export function Divider(): ReactNode {
  return <PaperDivider bold />;
}

const useStyles = makeStyles((palette) => ({
  card: {
    borderRadius: RADIUS.lg,
    borderWidth: 1,
    borderColor: palette.line,
    backgroundColor: palette.card,
  },
  padded: { padding: SPACE.md, gap: SPACE.sm },
  highlighted: { borderColor: palette.primary },
  // On iOS a card has two layers, and the inner one grows only if the card names a height.
  fill: { flexGrow: 1, flexShrink: 1, height: 'auto' },
}));
