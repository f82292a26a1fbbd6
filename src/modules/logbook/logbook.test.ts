import fc from 'fast-check';
import { anyName } from '../../../test/support/arbitraries';
import { aDraft, aNote, aTrack, clockAndIds } from '../../../test/support/builders';
import { createLocale } from '../i18n/locale';
import { createStore } from '../store/store';
import { referenceChosen, setupDeletionUndone, visibilityToggled } from './logbookSlice';
import { adaptedName, copyName } from './names';
import { selectBaselineOf, selectGoodRunsOf, whatWorked } from './recall';
import { selectReference, selectSetup, selectSetupsMatching } from './selectors';
import { deleteSetup, saveNote, saveSetup } from './thunks';
import { wishAfter } from './wishAfter';

function storeWith(...names) {
  const store = createStore(clockAndIds());
  return [
    store,
    ...names.map((name) => store.dispatch(saveSetup(aDraft({ name, track: aTrack() })))),
  ];
}

it('passes the reference to the most recently updated setup, and shows it', () => {
  const [store, a, b, c] = storeWith('A', 'B', 'C');
  store.dispatch(saveSetup(aDraft({ name: 'B, edited' }), b));
  store.dispatch(visibilityToggled(b.id));
  store.dispatch(saveNote(aNote(c)));
  store.dispatch(referenceChosen(c.id));
  store.dispatch(referenceChosen(a.id));
  store.dispatch(deleteSetup(a));
  expect(selectReference(store.getState())).toMatchObject({
    name: 'B, edited',
    visible: true,
    lineColor: b.lineColor,
  });
  expect(selectSetup(store.getState(), c.id)).toEqual(c);
});

it('undoes a deletion whole', () => {
  const [store, a] = storeWith('A', 'B');
  store.dispatch(saveNote(aNote(a)));
  const before = store.getState();
  const deleted = store.dispatch(deleteSetup(a));
  expect(store.getState().logbook.notes).toEqual({});
  store.dispatch(setupDeletionUndone(deleted));
  expect(store.getState()).toEqual(before);
});

it('finds setups by any words of name, engine and track, whatever the accents', () => {
  const [store] = storeWith('Préfinale', 'Heat');
  expect(
    selectSetupsMatching(store.getState(), ' garda PREFIN kz10 ').map(({ name }) => name),
  ).toEqual(['Préfinale']);
});

describe('generated names', () => {
  const inLocale = (tag) => createLocale({ language: null, units: 'metric' }, [tag]);
  const JUNE = '2026-06-05T12:00:00.000Z';

  it('drop an earlier suffix, keep the user’s own words, and count up', () => {
    const english = inLocale('en-GB');
    expect(adaptedName('Lonato copy', JUNE, [], english)).toBe('Lonato adapted 5 Jun 2026');
    expect(copyName('Lonato copy', ['Lonato copy'], english)).toBe('Lonato copy (2)');
    expect(copyName('Well adapted for rain', [], english)).toBe('Well adapted for rain copy');
  });

  it('fit 40 characters and never pile up, in any language', () => {
    const anyLocale = fc
      .constantFrom('en-US', 'en-GB', 'it-IT', 'es-ES', 'es-CO', 'fr-FR', 'fr-CA')
      .map(inLocale);
    const anyDay = fc.nat(365).map((day) => new Date(Date.UTC(2026, 0, day)).toISOString());
    fc.assert(
      fc.property(anyName, anyDay, anyLocale, anyLocale, (name, day, first, second) => {
        expect(adaptedName(name, day, [], first).length).toBeLessThanOrEqual(40);
        expect(adaptedName(adaptedName('Zuera', day, [], first), JUNE, [], second)).toBe(
          adaptedName('Zuera', JUNE, [], second),
        );
      }),
    );
  });
});

describe('recalling runs', () => {
  const [store, setup] = storeWith('A');
  const log = (text, note, run = {}) =>
    store.dispatch(saveNote(aNote({ ...setup, ...run }, { text, ...note })));
  log('cold', { rating: 5 }, { airDensity: 1.26 });
  log('near, good', { rating: 4 }, { airDensity: 1.15 });
  log('near, best, wet', { rating: 5, surface: 'wet' }, { airDensity: 1.155 });
  log('poor', { rating: 3 }, { airDensity: 1.15 });
  log('fast but lean', { rating: 5, plug: 'lean' }, { airDensity: 1.15 });
  log('other engine', { rating: 5 }, { airDensity: 1.15, engineModel: 'K9' });

  it('finds the engine’s good runs in the nearest air', () => {
    expect(
      whatWorked(selectGoodRunsOf(store.getState(), setup), 1.15).map(({ text }) => text),
    ).toEqual(['near, best, wet', 'near, good', 'cold']);
  });

  it('takes the best dry one as the baseline', () => {
    expect(selectBaselineOf(store.getState(), setup).text).toBe('cold');
    expect(
      selectBaselineOf(store.getState(), { engineBrand: 'TM', engineModel: 'K9B' }),
    ).toBeUndefined();
  });

  it('never asks for a leaner top end over a lean piston', () => {
    const feel = { idle: 'lean', needle: 'rich', main: 'rich' };
    expect(wishAfter(aNote(setup, { feel }))).toEqual({ idle: 4, needle: -2, main: -2 });
    expect(wishAfter(aNote(setup, { feel, piston: 'lean' })).main).toBe(4);
  });
});
