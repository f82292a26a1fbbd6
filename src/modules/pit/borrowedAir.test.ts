import { addRunOn, addSetup, aGarage, anAir, aTrack } from '../../../test/support/builders';
import { selectNearestAir, selectRunsBorrowingAirNow } from './borrowedAir';
import { recordAirNow } from './venue';

const SETUPS = { here: 'id-1', elsewhere: 'id-2', nowhere: 'id-3' };

function garage() {
  const made = aGarage([{ track: aTrack() }, { track: aTrack({ name: 'Sarno' }) }, {}]);
  const run = (time, fields, place = 'here') =>
    made.dispatch(addRunOn(SETUPS[place], { ranAt: made.at(time), air: null, ...fields }));
  return {
    ...made,
    run,
    airAt: (time, tempC = 20, more = {}) => anAir({ tempC, readAt: made.at(time), ...more }),
    tempFor: (borrower) => selectNearestAir(made.state(), borrower)?.conditions.tempC,
  };
}

it('takes the nearest in time of the day’s runs, setups and air now', () => {
  const { dispatch, run, airAt, tempFor } = garage();
  const lean = run('12:00', { plug: 'lean' });
  expect(tempFor(lean)).toBeUndefined();
  run('23:59', { air: anAir({ tempC: 11 }) });
  expect(tempFor(lean)).toBe(11);
  run('00:30', { air: anAir({ tempC: 12 }) });
  expect(tempFor(lean)).toBe(12);
  dispatch(addSetup({ track: aTrack(), air: airAt('15:00', 13) }));
  expect(tempFor(lean)).toBe(13);
  dispatch(recordAirNow(airAt('10:00', 14)));
  expect(tempFor(lean)).toBe(14);
});

it('takes the air that is assumed for the run itself, and never for another', () => {
  const { run, airAt, tempFor } = garage();
  const assumed = run('12:00', { air: airAt('09:00', 11), isAirAssumed: true });
  expect([tempFor(assumed), tempFor(run('12:30'))]).toEqual([11, undefined]);
});

test.each([
  ['here', 'here', 11],
  ['here', 'elsewhere', undefined],
  ['here', 'nowhere', 11],
  ['nowhere', 'elsewhere', 11],
])('a run %s and a reading %s give %s °C', (place, readingPlace, tempC) => {
  const { run, tempFor } = garage();
  run('11:00', { air: anAir({ tempC: 11 }) }, readingPlace);
  expect(tempFor(run('12:00', {}, place))).toBe(tempC);
});

it('passes over another track’s reading, however near that is in place and time', () => {
  const { run, tempFor } = garage();
  run('09:00', { air: anAir({ tempC: 11 }) });
  run('12:10', { air: anAir({ place: aTrack() }) }, 'elsewhere');
  expect(tempFor(run('12:00'))).toBe(11);
});

it('knows which lean runs rest on the air now', () => {
  const { dispatch, state, run, airAt } = garage();
  const borrower = run('10:00', { plug: 'lean' });
  expect(selectRunsBorrowingAirNow(state())).toEqual([]);
  run('10:10', { plug: 'good' });
  run('16:00', { plug: 'lean', air: anAir() });
  run('16:30', { plug: 'lean' });
  dispatch(recordAirNow(airAt('10:30')));
  expect(selectRunsBorrowingAirNow(state())).toMatchObject([{ run: borrower }]);
});
