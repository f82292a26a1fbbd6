import fc from 'fast-check';
import { anyDraft, anyFuel } from '../../../test/support/arbitraries';
import { addRunOn, aLog, anAir } from '../../../test/support/builders';
import { createLocale } from '../i18n/locale';
import { deltas, mixtureOf } from '../jetting/deltas';
import { DEFAULT_BOX } from '../jetting/parts';
import { findRecommendation } from '../jetting/recommendations';
import { selectRuns } from '../logbook/runSelectors';
import { chooseReference, saveSetup } from '../logbook/setupEdits';
import { afterModelChange } from './setupEngine';
import { setupDraft, setupForm, setupFormSchema, stepsAtFault } from './setupForm';
import {
  enteredParts,
  holdsOwnParts,
  NO_PARTS,
  recommendedAnswer,
  withRecommendation,
} from './setupParts';
import { setupStart } from './setupStart';

const ENGLISH = createLocale({ language: 'en', units: 'metric' });
const LOCALES = [ENGLISH, createLocale({ language: 'fr', units: 'imperial' })];
const KZ10C = { brand: 'TM', model: 'KZ10C' };
const ROW = findRecommendation('TM', 'KZ10C');

it('saves an untouched setup exactly as it was, in any language and units', () =>
  fc.assert(
    fc.property(anyDraft, fc.constantFrom(...LOCALES), (draft, locale) => {
      const state = aLog([draft]);
      const start = setupStart({ setupId: 'id-1' }, state);
      const fields = setupFormSchema(locale).parse(setupForm(start, locale));
      const saved = aLog([draft], saveSetup(setupDraft(fields, start.parts.own), 'id-1'));
      expect(saved.logbook).toEqual(state.logbook);
    }),
    { numRuns: 50 },
  ));

it('finds every unfinished page, whatever is wrong on another', () => {
  const form = setupForm(setupStart({}, aLog([])), ENGLISH);
  const schema = setupFormSchema(ENGLISH);
  const junk = { text: 'x', exact: null };
  expect(stepsAtFault(form, schema)).toEqual(['engine', 'weather']);
  expect(stepsAtFault({ ...form, track: { ...form.track, lat: junk } }, schema)).toEqual([
    'engine',
    'weather',
    'track',
  ]);

  const whole = setupForm(setupStart({ setupId: 'id-1' }, aLog([{}])), ENGLISH);
  expect(stepsAtFault({ ...whole, fuel: { ...whole.fuel, oilMixPct: junk } }, schema)).toEqual([
    'engine',
  ]);
});

describe('the engine of a setup', () => {
  const state = aLog(
    [{ name: 'TM KZ10C' }, { engine: { ...KZ10C, name: 'Wet engine' } }],
    chooseReference('id-2'),
  );
  const { 'id-1': first, 'id-2': second } = state.logbook.setups;

  function after(source, ...changes) {
    const opened = setupStart(source, state).engine;
    return changes.reduce(
      (section, change) => afterModelChange(section, change, state, opened),
      opened,
    );
  }

  it('is the current one of the model, and the setup gets a free name', () => {
    const expected = { engineId: second.engineId, name: 'TM KZ10C (2)' };
    expect(after({}, KZ10C)).toMatchObject(expected);
    expect(after(KZ10C)).toMatchObject(expected);
  });

  it('is new for a new model, and a typed name stays', () =>
    expect(after({ setupId: 'id-2' }, { model: 'K9' })).toMatchObject({
      engineId: null,
      name: 'Baseline',
    }));

  it('is its own again, under its own name, when the model is changed back', () =>
    expect(after({ setupId: 'id-1' }, { model: 'K9' }, KZ10C)).toMatchObject({
      engineId: first.engineId,
      name: 'TM KZ10C',
    }));

  it('is another one when the user set out to add an engine', () =>
    expect(after({ isNewEngine: true }, KZ10C).engineId).toBeNull());

  it('is the one that the wizard was opened for', () =>
    expect(after({ engineId: first.engineId }).engineId).toBe(first.engineId));
});

describe('a recommendation', () => {
  it('is not lean unsaid on any fuel, even before there is weather', () =>
    fc.assert(
      fc.property(anyFuel, (fuel) => {
        const { carb, isLean } = recommendedAnswer(ROW, undefined, fuel, DEFAULT_BOX);
        const mixtures = deltas({ ...ROW, carb, fuel }, ROW).map(({ pct }) => mixtureOf(pct));
        expect(isLean || !mixtures.includes('lean')).toBe(true);
      }),
      { examples: [[{ fuelDensity: 0.72, oilMixPct: 5 }]] },
    ));

  it('keeps parts that have no main jet yet, for the question and for Undo', () => {
    const entry = enteredParts({ ...NO_PARTS.own, clipPos: 1 });
    expect([NO_PARTS, entry].map(holdsOwnParts)).toEqual([false, true]);
    expect(withRecommendation(entry, ROW, 'table').own).toBe(entry.own);
  });

  it('starts from a run in that run’s air, and is never scaled from assumed air', () => {
    const air = anAir({ tempC: 30 });
    const partsAfter = (run) => {
      const state = aLog([{}], addRunOn('id-1', run));
      return setupStart({ runId: selectRuns(state)[0].id }, state).parts;
    };
    expect(partsAfter({ air }).recommendation.airDensity).toBe(air.density);
    expect(partsAfter({ air, isAirAssumed: true }).recommendation).toBeNull();
  });
});
