import { omit } from 'es-toolkit';
import { addRunOn, addSetup, aLog, aTrack } from '../../../../test/support/builders';
import { aDevice, backupOf, kindsOf, logOf, restore, swap } from '../../../../test/support/devices';
import { mendLogbook } from '../../formats/mendLogbook';
import { deleteEngine, editEngine, saveRenewal } from '../../logbook/engineEdits';
import { deleteTrack, saveTrack } from '../../logbook/trackEdits';

const START = aLog([
  { track: aTrack({ lengthM: null }) },
  { engine: { brand: 'Pavesi', model: 'Evo' } },
]);
const [TM, EVO] = Object.keys(START.logbook.engines);
const [TRACK] = Object.values(START.logbook.tracks);

const twoDevices = () => [aDevice('a', START), aDevice('b', START, '2020-01-01T00:00:00Z')];
const editTrack = (fields) => saveTrack({ ...TRACK, ...fields }, TRACK.id);
const trackOn = (device) => logOf(device).tracks[TRACK.id];
const namesIn = (table) => Object.values(table).map(({ name }) => name);

it('takes a later track, and goes back to an older one only when that is ticked', () => {
  const [a, b] = twoDevices();
  b.dispatch(editTrack({ name: 'Lonato', altitudeM: null }));
  restore(a, b, () => false);
  expect(trackOn(a)).toBe(TRACK);
  expect(kindsOf(restore(a, b))).toEqual(['later tracks']);
  expect(kindsOf(restore(a, backupOf(START)))).toEqual(['older tracks']);
  expect(trackOn(a)).toEqual(trackOn(b));
  expect(logOf(a).engines[TM]).toBe(START.logbook.engines[TM]);

  restore(a, backupOf(START), () => true);
  swap(a, b);
  expect([trackOn(a).altitudeM, trackOn(b).altitudeM]).toEqual([130, 130]);
});

it('joins the same edit on both sides, so that the next one is later', () => {
  const [a, b] = twoDevices();
  for (const device of [a, b]) device.dispatch(editTrack({ altitudeM: 135 }));
  expect(restore(a, b)).toEqual([]);
  a.dispatch(editTrack({ altitudeM: 140 }));
  restore(b, a);
  expect(trackOn(b).altitudeM).toBe(140);
});

describe('in a clash', () => {
  function clashed() {
    const [a, b] = twoDevices();
    a.dispatch(editTrack({ altitudeM: 135 }));
    b.dispatch(editTrack({ altitudeM: 140, lengthM: 1010 }));
    return [a, b];
  }

  it('each device keeps its own values and fills its blanks, however often they swap', () => {
    const [a, b] = clashed();
    expect(restore(a, b)).toMatchObject([
      { kind: 'later', mine: { lengthM: null }, theirs: { altitudeM: 135, lengthM: 1010 } },
      { kind: 'choice', mine: { altitudeM: 135 }, theirs: { altitudeM: 140 } },
    ]);
    expect(swap(a, b).map(kindsOf)).toEqual([['choice tracks'], ['choice tracks']]);
    expect([trackOn(a), trackOn(b)]).toMatchObject([
      { altitudeM: 135, lengthM: 1010 },
      { altitudeM: 140, lengthM: 1010 },
    ]);
  });

  it('choosing the file’s values ends it', () => {
    const [a, b] = clashed();
    restore(b, a, () => true);
    expect(kindsOf(restore(a, b))).toEqual(['later tracks']);
    expect(trackOn(a)).toMatchObject({ altitudeM: 135, lengthM: 1010 });
    expect(swap(a, b)).toEqual([[], []]);
  });

  it('blanks alone leave nothing to choose', () => {
    const [a, b] = twoDevices();
    a.dispatch(editEngine(TM, { limitHours: { piston: 4, bottomEnd: null } }));
    b.dispatch(editEngine(TM, { limitHours: { piston: null, bottomEnd: 20 } }));
    restore(a, b, () => false);
    expect(logOf(a).engines[TM].limitHours.bottomEnd).toBeNull();
    expect(swap(a, b).map(kindsOf)).toEqual([['later engines'], ['later engines']]);
    for (const device of [a, b])
      expect(logOf(device).engines[TM].limitHours).toEqual({ piston: 4, bottomEnd: 20 });
  });

  it('an engine on its reference’s fuel takes another only by choice', () => {
    const [a, b] = twoDevices();
    a.dispatch(editEngine(TM, { limitHours: { piston: 4, bottomEnd: null } }));
    b.dispatch(editEngine(TM, { fuel: { fuelDensity: 0.78, oilMixPct: 3 } }));
    expect(kindsOf(restore(a, b))).toEqual(['choice engines']);
    expect(logOf(a).engines[TM].fuel).toBeNull();
  });
});

it('brings back an engine and a track that were deleted here while the other device used them', () => {
  const [a, b] = twoDevices();
  a.dispatch(deleteEngine(TM, EVO));
  a.dispatch(deleteTrack(TRACK.id, null));
  const run = b.dispatch(addRunOn('id-1'));
  b.dispatch(saveRenewal({ engineId: TM, part: 'piston', renewedAt: run.ranAt, hoursOnPart: 0 }));
  expect(kindsOf(swap(a, b)[0])).toContain('new renewals');
  for (const { runs, setups, engines, tracks, renewals } of [logOf(a), logOf(b)]) {
    expect([runs[run.id], engines[TM].name, tracks[TRACK.id]]).toEqual([run, 'TM KZ10C', TRACK]);
    expect(setups['id-1']).toMatchObject({ engineId: EVO, trackId: null });
    expect(Object.values(renewals)).toHaveLength(1);
  }
});

it('numbers another engine or track of the same name, and keeps that number to itself', () => {
  const [a, b] = [aDevice('a'), aDevice('b')];
  const [mine] = [a, b].map((device) => device.dispatch(addSetup({ track: aTrack() })));
  a.dispatch(saveTrack(aTrack({ name: 'South Garda (2)' })));
  b.dispatch(saveTrack(aTrack({ name: 'South Garda (3)' })));
  swap(a, b);
  b.dispatch(editEngine(mine.engineId, { limitHours: { piston: 4, bottomEnd: null } }));
  swap(a, b);
  expect(namesIn(logOf(a).engines)).toEqual(['TM KZ10C', 'TM KZ10C (2)']);
  expect(namesIn(logOf(a).tracks)).toEqual([
    'South Garda',
    'South Garda (2)',
    'South Garda (4)',
    'South Garda (3)',
  ]);
  expect(logOf(a).engines[mine.engineId].limitHours.piston).toBe(4);
});

it('numbers a name of full length only once', () => {
  const [a, b] = [aDevice('a'), aDevice('b')];
  for (const device of [a, b]) device.dispatch(saveTrack(aTrack({ name: 'x'.repeat(60) })));
  restore(a, b);
  expect(restore(a, b)).toEqual([]);
  expect(namesIn(backupOf(a.getState()).logbook.tracks)[1]).toBe(`${'x'.repeat(55)}… (2)`);
});

it('never offers the stand-in of a lost engine for the real one', () => {
  const logbook = mendLogbook({
    ...START.logbook,
    engines: omit(START.logbook.engines, [TM, EVO]),
  });
  const [a, damaged] = [aDevice('a', START), aDevice('b', { logbook })];
  expect(namesIn(logbook.engines)).toEqual(['?', '? (2)']);
  expect(swap(a, damaged).map(kindsOf)).toEqual([[], ['later engines', 'later engines']]);
  expect(logOf(damaged).engines).toEqual(START.logbook.engines);
});

it('offers a stand-in that its user has filled in', () => {
  const logbook = mendLogbook({ ...START.logbook, tracks: {} });
  const [a, damaged] = [aDevice('a', START), aDevice('b', { logbook })];
  damaged.dispatch(editTrack({ altitudeM: 140 }));
  expect(kindsOf(restore(a, damaged))).toEqual(['choice tracks']);
});
