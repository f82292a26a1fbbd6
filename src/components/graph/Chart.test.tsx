import { AlphaType, ColorType, PaintStyle, Skia, StrokeJoin } from '@shopify/react-native-skia';
import { fireEvent, render, screen } from '@testing-library/react-native';
import fc from 'fast-check';
import { LocaleProvider } from '../../context/locale';
import { ServicesContext } from '../../context/services';
import { LIGHT } from '../../context/theme/palette';
import { DEFAULT_PREFERENCES } from '../../modules/preferences/preferences';
import { Chart } from './Chart';
import { layOutChart } from './chartLayout';
import { chartShapes } from './chartShapes';
import { placeOf } from './marks';
import { paintShapes } from './paintShapes';

const SIZE = { width: 300, height: 200 };
const AXES = { x: { format: String, minSpan: 6 }, y: { format: String, minSpan: 40 } };
const MARKS = [
  { id: 'rich', x: 7, y: 574, verdict: 'rich' },
  { id: 'lean', x: -2, y: 641, verdict: 'lean' },
  { id: 'good', x: 2, y: 615, verdict: 'good' },
  { id: 'unjudged', x: 4, y: 600, verdict: null },
];

function laidOut(marks) {
  const layout = layOutChart({ ...AXES, marks }, SIZE);
  return {
    plot: layout.upper,
    places: Object.fromEntries(marks.map((mark) => [mark.id, placeOf(mark, layout.upper)])),
    shapes: chartShapes({ ...AXES, marks }, layout, LIGHT),
  };
}

function showChart() {
  const onOpen = jest.fn();
  render(
    <ServicesContext value={{ deviceLocales: () => ['en-GB'] }}>
      <LocaleProvider {...DEFAULT_PREFERENCES}>
        <Chart
          summary="Runs"
          {...AXES}
          marks={MARKS}
          describeMark={(id) => `The ${id} run`}
          onOpen={onOpen}
        />
      </LocaleProvider>
    </ServicesContext>,
  );
  const chart = screen.getByRole('adjustable', { name: 'Runs' });
  fireEvent(chart, 'layout', { nativeEvent: { layout: SIZE } });
  return { chart, onOpen };
}

test('a touch opens the nearest mark, and none from far away', () => {
  const { chart, onOpen } = showChart();
  const [x, y] = laidOut(MARKS).places.good;
  fireEvent.press(chart, { nativeEvent: { locationX: x + 15, locationY: y + 8 } });
  fireEvent.press(chart, { nativeEvent: { locationX: SIZE.width, locationY: 0 } });
  expect(onOpen.mock.calls).toEqual([['good']]);
  expect(screen.queryByText(/cannot draw/)).toBeNull();
});

test('a screen reader steps through the marks from the left, and opens one', () => {
  const { chart, onOpen } = showChart();
  const act = (actionName) =>
    fireEvent(chart, 'accessibilityAction', { nativeEvent: { actionName } });
  ['activate', 'increment', 'decrement'].forEach(act);
  expect(chart).toHaveAccessibilityValue({ text: 'The lean run' });
  ['increment', 'activate'].forEach(act);
  expect(onOpen.mock.calls).toEqual([['good']]);
});

test('lean points down, rich points up, good is round and no verdict is hollow', () => {
  const { places, shapes } = laidOut(MARKS);
  const canvas = Skia.Surface.Make(SIZE.width, SIZE.height).getCanvas();
  paintShapes({ Skia, PaintStyle, StrokeJoin }, canvas, shapes);

  const pixel = {
    width: 1,
    height: 1,
    colorType: ColorType.RGBA_8888,
    alphaType: AlphaType.Unpremul,
  };
  const inkAt = (id, right, down) => {
    const [x, y] = places[id].map(Math.floor);
    const [red, green, blue, alpha] = canvas.readPixels(x + right, y + down, pixel);
    return alpha > 127 ? `#${Buffer.from([red, green, blue]).toString('hex').toUpperCase()}` : null;
  };
  const widthAt = (id, down) =>
    [-4, -3, -2, -1, 0, 1, 2, 3, 4].filter((right) => inkAt(id, right, down)).length;

  expect(widthAt('lean', -3)).toBeGreaterThan(widthAt('lean', 3) + 3);
  expect(widthAt('rich', 3)).toBeGreaterThan(widthAt('rich', -3) + 3);
  expect(widthAt('unjudged', 0)).toBeGreaterThan(0);
  expect(MARKS.map(({ id }) => inkAt(id, 0, 0))).toEqual([
    LIGHT.rich,
    LIGHT.lean,
    LIGHT.text,
    null,
  ]);
});

test('every mark lies inside the plot, in at most one path for each kind', () => {
  const figure = fc.integer({ min: -9000, max: 9000 }).map((tenths) => tenths / 10);
  const verdict = fc.constantFrom('lean', 'good', 'rich', null);
  const mark = fc.record({ id: fc.uuid(), x: figure, y: figure, verdict });
  fc.assert(
    fc.property(fc.array(mark, { minLength: 1 }), (marks) => {
      const { plot, places, shapes } = laidOut(marks);
      const isInside = ([x, y]) =>
        x > plot.left && x < plot.right && y > plot.top && y < plot.bottom;
      expect(Object.values(places).every(isInside)).toBe(true);
      expect(shapes).toHaveLength(new Set(marks.map((each) => each.verdict)).size);
    }),
  );
});
