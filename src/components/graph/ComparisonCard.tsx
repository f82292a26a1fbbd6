import { type PropsWithChildren, type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { SPACE, usePalette } from '../../context/theme';
import { useLayout } from '../../context/useLayout';
import { deltas } from '../../modules/jetting/deltas';
import { DeltaRow } from '../jetting/DeltaRow';
import { Card } from '../ui';
import type { GraphLine } from './plot';
import { FIRST_READ_PCT, RichnessGraph, type ThrottleReading } from './RichnessGraph';

const COMPACT_HEIGHT = 56;

export type Labelled = Pick<GraphLine, 'label' | 'jetting'>;

interface Props extends PropsWithChildren {
  /** What is being worked on. While it has no curve, the graph shows `emptyMessage`. */
  subject: Labelled | null;
  emptyMessage?: string;
  /** What it was before. */
  before?: Labelled;
  /** What it is measured against. With none, the graph shows the index. */
  reference?: Labelled;
  /** For a screen that shows something else at the throttle being read. */
  reading?: ThrottleReading;
  /** It stays in view while the rest scrolls, so on a short window it must be small. */
  isPinned?: boolean;
}

/** One jetting against a reference: the curves, and the five deltas. */
export function ComparisonCard({
  subject,
  emptyMessage,
  before,
  reference,
  reading,
  isPinned,
  children,
}: Props): ReactNode {
  const palette = usePalette();
  const { isSplit, isTall, isShort } = useLayout();
  const [throttlePct, onRead] = useState(FIRST_READ_PCT);

  const lines: GraphLine[] = [];
  if (subject) lines.push({ ...subject, key: 'subject', color: palette.edited, stroke: 'plain' });
  if (before) lines.push({ ...before, key: 'before', color: palette.former, stroke: 'dashed' });
  if (reference)
    lines.push({ ...reference, key: 'reference', color: palette.text, stroke: 'bold' });

  const isCompact = isPinned && isShort;
  const roomyHeight = isTall ? 260 : 150;
  return (
    <Card fill={isSplit} style={isCompact && styles.compact}>
      <RichnessGraph
        lines={lines}
        against={reference?.jetting}
        message={subject ? undefined : emptyMessage}
        minHeight={isCompact ? COMPACT_HEIGHT : roomyHeight}
        hasReadout={!isCompact}
        {...(reading ?? { throttlePct, onRead })}
      />
      {reference && <DeltaRow deltas={subject && deltas(subject.jetting, reference.jetting)} />}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({ compact: { padding: SPACE.sm, gap: SPACE.xs } });
