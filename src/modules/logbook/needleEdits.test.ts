import { addRunOn, aJetting, aLog, OWN_NEEDLE } from '../../../test/support/builders';
import { needleForm, needleFormSchema } from '../forms/needleForm';
import { createLocale } from '../i18n/locale';
import { STANDARD_CARB, withNeedle } from '../jetting/carb';
import { deltaPct } from '../jetting/deltas';
import { confirmFitted, noteAdvised } from '../pit/fitted';
import { addNeedle, editNeedle, removeNeedle, selectStrayNeedles } from './needleEdits';
import { selectOwnNeedles } from './selectors';

const locale = createLocale({ language: 'en', units: 'metric' });
const CARB = withNeedle(STANDARD_CARB, OWN_NEEDLE);

const onNeedle = (edit) => (dispatch, getState) =>
  dispatch(edit(selectOwnNeedles(getState())[0].id));
const onEngine = (edit) => (dispatch, getState) =>
  dispatch(edit(getState().logbook.currentEngineId, CARB));

it('corrects a needle wherever it is, so that one name has one shape', () => {
  const corrected = { ...OWN_NEEDLE, name: 'MOD', tipMm: 1.6, lengthMm: 68 };
  const state = aLog(
    [{ carb: CARB }, { name: 'Other' }],
    addNeedle(OWN_NEEDLE),
    addRunOn('id-1'),
    onEngine(noteAdvised),
    onEngine(confirmFitted),
    onNeedle((id) => editNeedle(id, corrected)),
  );
  const { setups, runs, fitments } = state.logbook;
  const [{ fitted, advised, unlogged }] = Object.values(fitments);

  for (const { carb } of [setups['id-1'], ...Object.values(runs), fitted, advised, unlogged[0]])
    expect(carb).toEqual(withNeedle(STANDARD_CARB, corrected));
  expect(selectOwnNeedles(state)).toMatchObject([corrected]);
  expect(setups['id-1'].revisions).toHaveLength(2);
  expect(setups['id-2']).toMatchObject({ carb: STANDARD_CARB, revisions: ['id-2'] });
});

it('puts a needle that lives on in a setup back in the box, once', () => {
  const removed = [[{ carb: CARB }], addNeedle(OWN_NEEDLE), onNeedle(removeNeedle)];
  expect(selectStrayNeedles(aLog(...removed))).toEqual([OWN_NEEDLE]);

  const state = aLog(...removed, addNeedle(OWN_NEEDLE), addNeedle(OWN_NEEDLE));
  expect(selectOwnNeedles(state)).toMatchObject([OWN_NEEDLE]);
  expect(selectStrayNeedles(state)).toEqual([]);
});

describe('the needle form', () => {
  function submit(needle, surroundings = {}) {
    const schema = needleFormSchema({ inBox: [], strays: [], carbs: [], ...surroundings }, locale);
    const { data, error } = schema.safeParse(needleForm({ ...OWN_NEEDLE, ...needle }, locale));
    return data ?? error.issues.map(({ path }) => path[0]);
  }

  it('hangs a U16’s tip higher than a K’s', () => {
    const u16 = submit({ name: 'U16', tipMm: 1.8, taperLengthMm: 32, grooves: 4, lengthMm: 68 });
    const k21 = aJetting({ needle: 'K21', clipPos: 2, atomiser: 'DQ267' });
    expect(deltaPct({ ...k21, carb: withNeedle(k21.carb, u16) }, k21, 50)).toBeCloseTo(5, 0);
  });

  test.each([
    [{ tipMm: 2.5, shankMm: 2.4 }, 'tipMm'],
    [{ shankMm: 25 }, 'shankMm'],
    [{ breakDiameterMm: 2.1 }, 'breakFromTipMm'],
    [{ breakDiameterMm: 2.6, breakFromTipMm: 18 }, 'breakDiameterMm'],
    [{ breakDiameterMm: 2.1, breakFromTipMm: 45 }, 'breakFromTipMm'],
    [{ breakDiameterMm: 2.1, breakFromTipMm: 18, parallelTipMm: 20 }, 'parallelTipMm'],
  ])('finds a needle with %j at fault in its %s', (needle, field) =>
    expect(submit(needle)).toEqual([field]),
  );

  it('does not guess the length of a new needle', () =>
    expect(needleForm(undefined, locale).lengthMm.text).toBe(''));

  it('takes the name of a needle in a setup only with its shape', () => {
    const strays = [OWN_NEEDLE];
    expect(submit({ name: 'mi ne' }, { strays })).toMatchObject(OWN_NEEDLE);
    expect(submit({ tipMm: 1.6 }, { strays })).toEqual(['name']);
    expect(submit({ name: 'MINE' }, { inBox: [OWN_NEEDLE] })).toEqual(['name']);
    expect(submit({ name: 'k 98' })).toEqual(['name']);
  });

  it('refuses a correction that a recorded carburettor could not have had', () => {
    const carbs = [{ ...CARB, clipPos: 5 }];
    expect(submit({ grooves: 4, shankMm: 2.7 }, { carbs })).toEqual(['shankMm', 'grooves']);
    expect(submit({}, { carbs })).toMatchObject(OWN_NEEDLE);
  });
});
