import { addRunOn, aGarage, anAir, aTrack } from '../../../test/support/builders';
import { createLocale } from '../i18n/locale';
import { selectRuns } from '../logbook/runSelectors';
import { selectChartedRuns, selectJetCard } from './jetByAir';
import { mixturePoints, selectNeedsPistonCheck } from './mixture';
import { selectRunsMatching } from './runFilter';

const FRENCH = createLocale({ language: 'fr', units: 'metric' });
const NO_FILTER = { query: '', engineId: null, trackId: null, surface: null, kind: 'all' };

function season() {
  const spare = { engine: { brand: 'TM', model: 'K9' }, carb: { mainJet: 170 } };
  const garage = aGarage([
    { track: aTrack() },
    { ...spare, track: aTrack() },
    { track: aTrack({ name: 'Sarno' }) },
  ]);
  const run = (time, fields, setupId = 'id-1') =>
    garage.dispatch(addRunOn(setupId, { ranAt: garage.at(time), text: time, ...fields }));
  const found = (filter) =>
    selectRunsMatching(garage.state(), { ...NO_FILTER, ...filter }, FRENCH).map(({ text }) => text);
  return { ...garage, run, found };
}

it('finds the fastest dry lap of each track, for all engines or for one', () => {
  const { run, found, engineId } = season();
  run('09:00', { bestLapS: 48 });
  run('10:00', { bestLapS: 47 }, 'id-2');
  run('11:00', { bestLapS: 46, surface: 'wet' });
  run('12:00', { bestLapS: 61 }, 'id-3');
  run('13:00', {});
  expect(found({ kind: 'fastest' })).toEqual(['12:00', '10:00']);
  expect(found({ kind: 'fastest', engineId })).toEqual(['12:00', '09:00']);
  expect(found({ surface: 'wet' })).toEqual(['11:00']);
});

it('searches sessions, tracks and signs in the user’s language', () => {
  const { run, found } = season();
  run('09:00', { detonation: 'heavy' });
  run('10:00', { session: { kind: 'final', number: null, label: '' } }, 'id-3');
  expect(found({ query: 'deton' })).toEqual(['09:00']);
  expect(found({ query: ' SARNO finale ' })).toEqual(['10:00']);
});

it('plots each run against its own engine’s reference, and laps at one track only', () => {
  const { run, state } = season();
  const figures = { bestLapS: 48, peakExhaustC: 600 };
  run('09:00', figures, 'id-3');
  run('10:00', { ...figures, carb: { mainJet: 187 } }, 'id-2');
  run('11:00', { ...figures, surface: 'wet' });
  run('12:00', { ...figures, air: null });
  const plotted = (figure) =>
    mixturePoints(state(), selectRuns(state()), figure, 'dry').map(({ mixturePct }) =>
      Math.round(mixturePct),
    );
  expect(plotted('peakExhaustC')).toEqual([21, 0]);
  expect(plotted('bestLapS')).toEqual([21]);
});

test.each([
  ['2 % leaner and 10 °C cooler', true, {}],
  ['leaner through colder air', true, { carb: {}, air: anAir({ tempC: 12 }) }],
  ['leaner by its parts, with no air', true, { air: null }],
  ['9 °C cooler', false, { peakExhaustC: 611 }],
  ['1 % leaner', false, { carb: { mainJet: 179 } }],
  ['no leaner, in hotter air', false, { air: anAir({ tempC: 28 }) }],
  ['on the next day', false, {}, '2026-06-07T09:00'],
  ['of another engine', false, {}, '11:00', 'id-2'],
])(
  'asks for a look at the piston after a run that is %s: %s',
  (...[, needsCheck, fields, time = '11:00', setupId]) => {
    const { run, state } = season();
    run('10:00', { peakExhaustC: 620 });
    run('10:30', { text: 'Order tyres' });
    const next = run(time, { peakExhaustC: 610, carb: { mainJet: 178 }, ...fields }, setupId);
    expect(selectNeedsPistonCheck(state(), next)).toBe(needsCheck);
  },
);

it('charts only the runs that compare with the reference, and covers today’s air on the card', () => {
  const { run, state, engineId } = season();
  run('09:00', { carb: { mainJet: 185 }, plug: 'rich' });
  for (const odd of [
    { surface: 'wet' },
    { isLeftOut: true },
    { air: null },
    { carb: { atomiser: 'DQ268' } },
  ])
    run('10:00', odd);
  expect(selectChartedRuns(state(), engineId)).toMatchObject([
    { mainJet: expect.closeTo(185), verdict: 'rich' },
  ]);
  expect(selectJetCard(state(), engineId, 1.05)[0].densities.min).toBeLessThanOrEqual(1.05);
});
