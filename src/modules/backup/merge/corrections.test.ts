import {
  addRunOn,
  addSetup,
  aLog,
  anAir,
  aTrack,
  OWN_NEEDLE,
} from '../../../../test/support/builders';
import { aDevice, backupOf, kindsOf, logOf, restore, swap } from '../../../../test/support/devices';
import { STANDARD_CARB, withNeedle } from '../../jetting/carb';
import { addNeedle, editNeedle } from '../../logbook/needleEdits';
import { editRun } from '../../logbook/runEdits';
import { deleteTrack, saveTrack } from '../../logbook/trackEdits';
import { confirmFitted } from '../../pit/fitted';

const FETCHED = anAir({
  altitudeM: 130,
  source: 'model',
  reported: { pressureHpa: 1013, atM: 130 },
});
const AT_600_M = 958.7;
const carb = withNeedle(STANDARD_CARB, OWN_NEEDLE);
const START = aLog(
  [{ track: aTrack(), air: FETCHED, carb }],
  addRunOn('id-1'),
  addNeedle(OWN_NEEDLE),
);
const { trackId, engineId } = START.logbook.setups['id-1'];

const twoDevices = () => [aDevice('a', START), aDevice('b', START)];
const altitude = (altitudeM) => saveTrack(aTrack({ altitudeM }), trackId);
const workOn = (device) => Object.values({ ...logOf(device).setups, ...logOf(device).runs });
const pressuresOn = (device) => workOn(device).map(({ air }) => air.conditions.pressureHpa);

describe('a track’s altitude', () => {
  it('moves fetched air that is joined to the track', () => {
    const [a] = twoDevices();
    const heir = a.dispatch(saveTrack(aTrack({ name: 'Lonato', altitudeM: 600 })));
    a.dispatch(deleteTrack(trackId, heir.id));
    expect(pressuresOn(a)).toEqual([AT_600_M, AT_600_M]);
  });

  it('reaches what the other device logged meanwhile, whichever of them restores', () => {
    const [a, b] = twoDevices();
    a.dispatch(addSetup({ name: 'New', track: aTrack(), air: FETCHED }));
    b.dispatch(altitude(600));
    restore(a, b, () => false);
    expect(pressuresOn(a)).toEqual([1013, 1013, 1013]);
    expect(swap(a, b).map(kindsOf)).toEqual([['later tracks'], ['older tracks', 'new setups']]);
    expect([...pressuresOn(a), ...pressuresOn(b)]).toEqual(Array(6).fill(AT_600_M));
  });

  it('doubles nothing where each device gave another', () => {
    const [a, b] = twoDevices();
    a.dispatch(altitude(128));
    b.dispatch(altitude(600));
    expect(swap(a, b).map(kindsOf)).toEqual([['choice tracks'], ['choice tracks']]);
    expect([pressuresOn(a), pressuresOn(b)]).toEqual([
      [1013.2, 1013.2],
      [AT_600_M, AT_600_M],
    ]);
  });

  it('puts an old note’s air for another height in doubt, once', () => {
    const [a] = twoDevices();
    const airs = [
      { altitudeM: 50 },
      { altitudeM: 400 },
      { altitudeM: 50, readAt: '2026-06-05T08:00:00.000Z' },
    ];
    const runs = airs.map((air) => a.dispatch(addRunOn('id-1', { air: anAir(air) })));
    const doubts = () => runs.map(({ id }) => logOf(a).runs[id].isAirAssumed);
    a.dispatch(altitude(500));
    expect(doubts()).toEqual([true, false, false]);
    a.dispatch(editRun(runs[0].id, { isAirAssumed: false }));
    a.dispatch(altitude(495));
    expect(doubts()).toEqual([false, false, false]);
  });
});

it('leaves setups and runs their needle when it is not taken into the box', () => {
  const fresh = aDevice('new');
  restore(fresh, backupOf(START), ({ subject }) => subject !== 'needles');
  expect(logOf(fresh).needles).toEqual({});
  expect(workOn(fresh).map((each) => each.carb)).toEqual([carb, carb]);
});

it('gives a corrected needle’s shape to whatever either device did with it meanwhile', () => {
  const [a, b] = twoDevices();
  a.dispatch(addRunOn('id-1', { detonation: 'heavy' }));
  a.dispatch(confirmFitted(engineId, carb));
  const earlier = backupOf(a.getState());
  b.dispatch(editNeedle(Object.keys(START.logbook.needles)[0], { ...OWN_NEEDLE, lengthMm: 68 }));
  swap(a, b);
  expect(kindsOf(restore(a, earlier))).toEqual(['older needles']);
  for (const device of [a, b]) {
    const holders = [...workOn(device), logOf(device).fitments[engineId].fitted];
    expect(holders.map((each) => each.carb.ownNeedle)).toEqual(
      Array(4).fill({ ...OWN_NEEDLE, lengthMm: 68 }),
    );
  }
});
