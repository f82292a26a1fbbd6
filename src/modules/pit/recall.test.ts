import { addRunOn, aGarage, aTrack } from '../../../test/support/builders';
import { airOfDensity } from '../weather/airValue';
import { selectBaselineOf, selectLastTimeHere, selectLastWetRun, selectWhatWorked } from './recall';

const MODEL = { brand: 'tm', model: 'kz-10c' };
const textsOf = (runs) => runs.map(({ text }) => text);

function season() {
  const garage = aGarage([
    { track: aTrack() },
    { engine: { brand: 'TM', model: 'K9' }, track: aTrack() },
    {},
  ]);
  let minute = 10;
  const run = (text, density, fields, setupId = 'id-1') =>
    garage.dispatch(
      addRunOn(setupId, {
        text,
        air: airOfDensity(density),
        ranAt: garage.at(`10:${minute++}`),
        ...fields,
      }),
    );
  return { ...garage, run };
}

it('finds the engine’s good runs in the nearest air, and takes the best dry one as the baseline', () => {
  const { run, state, engineId } = season();
  run('fast but lean', 1.3, { rating: 5, plug: 'lean' });
  run('cold', 1.26, { rating: 5 });
  run('far', 1.0, { rating: 4 });
  run('near, good', 1.15, { rating: 4 });
  run('near, best, wet', 1.155, { rating: 5, surface: 'wet' });
  run('poor', 1.15, { rating: 3 });
  run('left out', 1.15, { rating: 5, isLeftOut: true });
  run('in its setup’s old weather', 1.15, { rating: 5, isAirAssumed: true });
  run('other engine', 1.15, { rating: 5 }, 'id-2');

  expect(textsOf(selectWhatWorked(state(), engineId, 1.15))).toEqual([
    'near, best, wet',
    'near, good',
    'cold',
  ]);
  expect(selectBaselineOf(state(), MODEL).text).toBe('cold');
  expect(selectBaselineOf(state(), { brand: 'TM', model: 'K9B' })).toBeUndefined();
});

it('forgets a good run once one as lean has hurt the piston', () => {
  const { run, state, engineId } = season();
  run('richer', 1.2, { rating: 4, carb: { mainJet: 185 } });
  run('best', 1.2, { rating: 5 });
  run('hurt', 1.2, { piston: 'lean' });
  expect(textsOf(selectWhatWorked(state(), engineId, 1.2))).toEqual(['richer']);
  expect(selectBaselineOf(state(), MODEL).text).toBe('richer');
});

it('recalls the engine’s last and fastest dry run at a track, and its last wet one', () => {
  const { run, state, engineId, setup } = season();
  run('fastest', 1.2, { bestLapS: 47 });
  run('mistyped, wet', 1.2, { bestLapS: 41, surface: 'wet' });
  run('slower', 1.2, { bestLapS: 48 });
  run('last', 1.2, {});
  run('other engine', 1.2, { bestLapS: 46, surface: 'dry' }, 'id-2');
  run('elsewhere', 1.2, { bestLapS: 45 }, 'id-3');
  expect(selectLastTimeHere(state(), engineId, setup().trackId)).toMatchObject({
    last: { text: 'last' },
    fastest: { text: 'fastest' },
  });
  expect(selectLastWetRun(state(), engineId).text).toBe('mistyped, wet');
});
