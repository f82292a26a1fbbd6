import { type ReactNode, useId, useMemo, useState } from 'react';
import { type GestureResponderEvent, Pressable, StyleSheet, View } from 'react-native';
import { useLocale } from '../../context/locale';
import { makeStyles, RADIUS, SPACE, TOUCH_SIZE } from '../../context/theme';
import { clamp } from '../../utils/numbers';
import { Caption } from '../ui';
import { isStrayTap } from '../ui/isStrayTap';
import { adjustable } from './adjustable';
import type { Mark } from './chartData';
import { markNear, placeOf } from './marks';
import type { Plot } from './plot';
import type { Point } from './shapes';

const RING_RADIUS = 11;

type Pointer = Partial<Record<'locationX' | 'locationY' | 'offsetX' | 'offsetY', number>>;

/** A phone gives a location, a browser an offset, and a key neither. */
function pointOf({ offsetX, offsetY, locationX, locationY }: Pointer = {}): Point | undefined {
  const x = locationX ?? offsetX;
  const y = locationY ?? offsetY;
  return x === undefined || y === undefined ? undefined : [x, y];
}

/** A ring around the mark, and its description in the half of the plot that it leaves free. */
function Callout({ plot, mark, text }: { plot: Plot; mark: Mark; text: string }): ReactNode {
  const styles = useStyles();
  const [x, y] = placeOf(mark, plot);
  const isHigh = y < (plot.top + plot.bottom) / 2;
  return (
    <View style={[styles.callout, { height: plot.bottom }, isHigh && styles.below]}>
      <View style={[styles.ring, { left: x - RING_RADIUS, top: y - RING_RADIUS }]} />
      <View style={[styles.tip, { marginLeft: plot.left }]}>
        <Caption tone="text">{text}</Caption>
      </View>
    </View>
  );
}

interface Props {
  label: string;
  marks: readonly Mark[];
  plot: Plot | undefined;
  describeMark: (id: string) => string;
  onOpen: (id: string) => void;
}

/** Lies over a chart. A touch opens the nearest mark; keys and screen readers step through them. */
export function MarkPicker({ label, marks, plot, describeMark, onOpen }: Props): ReactNode {
  const { t } = useLocale();
  const controlId = useId();
  const [pickedId, setPickedId] = useState<string>();
  const inOrder = useMemo(() => [...marks].sort((a, b) => a.x - b.x), [marks]);
  const position = inOrder.findIndex(({ id }) => id === pickedId) + 1;
  const picked = inOrder[position - 1];
  const text = picked ? describeMark(picked.id) : t('graph.stepThrough');

  const markAt = (point: Point | undefined): Mark | undefined =>
    point && plot ? markNear(marks, plot, point, TOUCH_SIZE) : picked;
  const open = (mark: Mark | undefined): void => mark && onOpen(mark.id);
  const press = (event: GestureResponderEvent): void => {
    if (!isStrayTap(controlId, event)) open(markAt(pointOf(event.nativeEvent)));
  };

  return (
    <Pressable
      {...adjustable({
        label,
        range: { min: 0, max: marks.length },
        value: position,
        valueText: text,
        onStep: (steps) =>
          setPickedId(inOrder[clamp(position + steps, { min: 1, max: marks.length }) - 1]?.id),
        onActivate: () => open(picked),
      })}
      onPress={press}
      onPointerMove={({ nativeEvent }) => setPickedId(markAt(pointOf(nativeEvent))?.id)}
      onPointerLeave={() => setPickedId(undefined)}
      style={StyleSheet.absoluteFill}
    >
      {picked && plot && <Callout plot={plot} mark={picked} text={text} />}
    </Pressable>
  );
}

const useStyles = makeStyles((palette) => ({
  callout: { alignItems: 'center', pointerEvents: 'none' },
  below: { justifyContent: 'flex-end' },
  ring: {
    position: 'absolute',
    width: 2 * RING_RADIUS,
    height: 2 * RING_RADIUS,
    borderRadius: RING_RADIUS,
    borderWidth: 2,
    borderColor: palette.primary,
  },
  tip: {
    paddingHorizontal: SPACE.sm,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.sm,
    borderWidth: 1,
    borderColor: palette.line,
    backgroundColor: palette.inset,
  },
}));
