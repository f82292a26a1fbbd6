import fc from 'fast-check';
import { anyCarb, anyWish } from '../../../test/support/arbitraries';
import { addRunOn, aLog, anAir, aTrack } from '../../../test/support/builders';
import { sequence } from '../../utils/numbers';
import { NO_WISH } from '../jetting/advisor/wish';
import { STANDARD_CARB } from '../jetting/carb';
import { ATOMISERS, BOXED_PARTS, isInBox } from '../jetting/parts';
import { selectRuns } from '../logbook/runSelectors';
import { deleteSetup } from '../logbook/setupEdits';
import { enableOnly, selectParts } from '../preferences/partsListSlice';
import { selectTuning, suggestionsFor, tunedDraft, untriedSuggestion } from './tuning';

const felt = (feel) => ({ feel: { idle: null, needle: null, main: null, ...feel } });
const HOT = anAir({ tempC: 32 });

function fixOf(state) {
  const tuning = selectTuning(state, undefined, selectRuns(state)[0].id);
  return { tuning, ...suggestionsFor(tuning, tuning.start.carb, tuning.firstWish) };
}

function ask(state, wish, own = {}) {
  const tuning = selectTuning(state, 'id-1', undefined);
  return suggestionsFor(tuning, { ...tuning.start.carb, ...own }, { ...NO_WISH, ...wish });
}

describe('fixing a run', () => {
  it('works with the run’s parts, fuel and air, and saves them together', () => {
    const fuel = { fuelDensity: 0.72, oilMixPct: 5 };
    const run = { air: HOT, fuel, carb: { mainJet: 172 }, piston: 'lean', trackId: null };
    const state = aLog([{ track: aTrack(), lapTimeS: 47 }], addRunOn('id-1', run));
    const { tuning, base, builds } = fixOf(state);

    expect(base).toEqual({
      carb: { ...STANDARD_CARB, mainJet: 172 },
      fuel,
      airDensity: HOT.density,
    });
    expect(builds[0].carb).toEqual({ ...STANDARD_CARB, mainJet: 175 });
    expect(tunedDraft(state, tuning, builds[0].carb)).toMatchObject({
      name: 'Baseline',
      carb: { mainJet: 175 },
      air: HOT,
      fuel,
      track: null,
      lapTimeS: null,
    });
  });

  it('richens a lean mid range on the last groove with the atomiser alone', () => {
    const carb = { needle: 'K21', clipPos: 4 };
    const box = [
      enableOnly('mainJet', sequence({ min: 150, max: 200 }, 2)),
      enableOnly('atomiser', ['DP266', 'DP268', 'DP270']),
      enableOnly('needle', ['K21']),
    ];
    const { builds } = fixOf(aLog([{ carb }], ...box, addRunOn('id-1', felt({ needle: 'lean' }))));
    expect(builds[0].carb).toEqual({ ...STANDARD_CARB, ...carb, atomiser: 'DP270' });
  });

  it('marks the run’s parts that are no longer in the box', () => {
    const carb = { mainJet: 170, idleJet: 55, needle: 'K22', atomiser: 'DP266' };
    const box = BOXED_PARTS.map((part) => enableOnly(part, [STANDARD_CARB[part]]));
    const { builds } = fixOf(
      aLog([{}], ...box, addRunOn('id-1', { carb, ...felt({ idle: 'lean' }) })),
    );
    expect(builds[0].unowned.map(({ size }) => size)).toEqual([170, 55, 'K22', 'DP266']);
  });

  it('outlives the run’s setup', () => {
    const state = aLog([{}], addRunOn('id-1', { plug: 'lean' }), deleteSetup('id-1'));
    const { tuning, builds } = fixOf(state);
    expect(tuning.setup).toBeUndefined();
    expect(builds[0].carb.mainJet).toBeGreaterThan(180);
    expect(tunedDraft(state, tuning, builds[0].carb).name).toBe('TM KZ10C');
  });

  it.each([{ air: null }, { isAirAssumed: true }])(
    'with %j it advises, but compares and saves nothing',
    (air) => {
      const state = aLog([{}], addRunOn('id-1', { ...air, ...felt({ needle: 'lean' }) }));
      const { tuning, builds } = fixOf(state);
      expect(builds[0].carb.clipPos).toBe(4);
      expect(tuning.reference).toBeUndefined();
      expect(tunedDraft(state, tuning, builds[0].carb)).toBeNull();
    },
  );

  it('warns of a step back to a jet that detonated, but not in air that makes it safe', () => {
    const detonated = addRunOn('id-1', { carb: { mainJet: 178 }, detonation: 'light' });
    const rich = { ranAt: '2026-06-05T12:00:00.000Z', ...felt({ main: 'rich' }) };
    const firstAfter = (run) => fixOf(aLog([{}], detonated, addRunOn('id-1', run))).builds[0];
    expect(firstAfter(rich)).toMatchObject({ carb: { mainJet: 178 }, isUnderFloor: true });
    expect(firstAfter({ ...rich, air: HOT })).toMatchObject({
      carb: { mainJet: 178 },
      isUnderFloor: false,
    });
  });
});

describe('the advisor', () => {
  it('keeps a main jet that was set by hand', () => {
    const { builds } = ask(aLog([{}]), { needle: 4 }, { mainJet: 188 });
    expect(builds[0].carb).toEqual({ ...STANDARD_CARB, mainJet: 188, clipPos: 4 });
  });

  it('gives the true size of a leaner step, and flags one that is well over', () => {
    const [large] = ask(aLog([{ carb: { mainJet: 155 } }]), { main: -2 }).builds;
    expect(large).toMatchObject({ carb: { mainJet: 152 }, overshot: ['main'] });
    expect(large.stepPct.main).toBeCloseTo(-3.8, 1);
    expect(ask(aLog([{}]), { main: -2 }).builds[0].overshot).toEqual([]);
  });

  it('shows a missing part with the needle that it needs', () => {
    const state = aLog(
      [{ carb: { needle: 'K22', clipPos: 4, atomiser: 'DP266' } }],
      enableOnly('needle', ['K22', 'K28']),
      enableOnly('atomiser', ['DP266']),
    );
    const bought = ask(state, { needle: 2 }).builds.at(-1);
    expect(bought).toMatchObject({
      needsPurchase: true,
      isLean: false,
      unowned: [{ size: 'DP265' }],
      carb: { needle: 'K28', atomiser: 'DP265' },
    });
    expect(bought.stepPct.needle).toBeGreaterThan(1);
  });

  it('has nothing to say of parts that do not go together', () =>
    expect(ask(aLog([{}]), { main: 2 }, { needle: 'K21', clipPos: 5 })).toBeNull());

  it('counts its first suggestion as shown until one is tried', () => {
    const suggestions = ask(aLog([{}]), { needle: 4 });
    expect(untriedSuggestion(suggestions, STANDARD_CARB).clipPos).toBe(4);
    expect(untriedSuggestion(suggestions, { ...STANDARD_CARB, clipPos: 4 })).toBeUndefined();
  });

  it('marks every part that is neither in the box nor in the setup', () => {
    const state = aLog(
      [{}],
      enableOnly('needle', ['K21', 'K98']),
      enableOnly('atomiser', ATOMISERS.slice(6, 12)),
    );
    fc.assert(
      fc.property(anyCarb, anyWish, (own, wish) => {
        for (const { carb, unowned } of ask(state, wish, own)?.builds ?? []) {
          const lacking = BOXED_PARTS.filter(
            (part) => !isInBox(selectParts(state), part, carb[part]),
          );
          expect(unowned.map(({ part }) => part)).toEqual(lacking);
        }
      }),
      { numRuns: 25 },
    );
  });
});
