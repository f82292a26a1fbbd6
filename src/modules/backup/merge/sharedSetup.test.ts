import {
  addRunOn,
  addSetup,
  aLog,
  anAir,
  aTrack,
  OWN_NEEDLE,
} from '../../../../test/support/builders';
import {
  aDevice,
  backupOf,
  editSetup,
  EXPORTED_AT,
  kindsOf,
  logOf,
  restore,
} from '../../../../test/support/devices';
import { aFormat1Log, format1Backup } from '../../../../test/support/format1';
import { STANDARD_CARB, withNeedle } from '../../jetting/carb';
import { editEngine } from '../../logbook/engineEdits';
import { addNeedle } from '../../logbook/needleEdits';
import { selectReference } from '../../logbook/selectors';
import { toggleVisibility } from '../../logbook/setupEdits';
import { saveTrack } from '../../logbook/trackEdits';
import { confirmFitted } from '../../pit/fitted';
import { changePreferences } from '../../preferences/preferencesSlice';
import { setupFile } from '../backupFile';
import { parseBackup } from '../readBackup';
import { restoreBackup } from '../restoreBackup';

const START = aLog(
  [{ name: 'Gelée à Alcañiz / 2', track: aTrack(), carb: withNeedle(STANDARD_CARB, OWN_NEEDLE) }],
  addRunOn('id-1'),
);
const SETUP = START.logbook.setups['id-1'];

const sharedBy = (device, id = 'id-1') =>
  parseBackup(setupFile(device.getState(), logOf(device).setups[id], EXPORTED_AT).text);
const lastSetupOn = (device) => Object.values(logOf(device).setups).at(-1);

it('is a file named after the setup', () => {
  expect(setupFile(START, SETUP, EXPORTED_AT).name).toMatch(
    /^spillo-gelee-a-alcaniz-2-2026-06-0\d\.json$/,
  );
});

it('brings its engine, track and needle, and no runs, settings or doubts', async () => {
  const sender = aDevice('a', START);
  sender.dispatch(toggleVisibility('id-1'));
  const receiver = aDevice('b');
  const mine = receiver.dispatch(
    addSetup({ engine: { brand: 'TM', model: 'KZ10C', name: 'Race engine' } }),
  );
  for (const action of [
    changePreferences({ units: 'imperial' }),
    confirmFitted(mine.engineId, mine.carb),
    addNeedle({ ...OWN_NEEDLE, tipMm: 1 }),
  ])
    receiver.dispatch(action);
  const before = receiver.getState();

  await receiver.dispatch(restoreBackup(sharedBy(sender)));
  const { engines, tracks, runs, fitments } = logOf(receiver);
  const added = lastSetupOn(receiver);
  expect(added).toMatchObject({
    name: SETUP.name,
    air: SETUP.air,
    visible: true,
    revisions: [added.id],
    carb: { needle: 'Mine (2)', ownNeedle: { tipMm: 1.7 } },
  });
  expect([engines[added.engineId].name, tracks[added.trackId].name]).toEqual([
    'TM KZ10C',
    'South Garda',
  ]);
  expect([runs, fitments, selectReference(receiver.getState())]).toEqual([
    {},
    before.logbook.fitments,
    mine,
  ]);
  expect({ ...receiver.getState(), logbook: null }).toEqual({ ...before, logbook: null });
  expect(restore(receiver, sharedBy(sender))).toEqual([]);
});

it('joins an engine and a track that are here under their names, and comes back as nothing new', () => {
  const [sender, receiver] = [aDevice('a', START), aDevice('b')];
  sender.dispatch(editSetup('id-1', { air: anAir({ trackId: SETUP.trackId }) }));
  receiver.dispatch(addSetup({ engine: { brand: 'IAME', model: 'X' } }));
  const { engineId, trackId } = receiver.dispatch(
    addSetup({ track: aTrack({ name: 'south garda', lengthM: 1010 }) }),
  );
  expect(kindsOf(restore(receiver, sharedBy(sender)))).toEqual(['new setups']);
  expect(lastSetupOn(receiver)).toMatchObject({
    name: SETUP.name,
    engineId,
    trackId,
    air: { trackId },
  });
  expect(restore(sender, sharedBy(receiver, lastSetupOn(receiver).id))).toEqual([]);
});

it('does not join another model that has its engine’s name', () => {
  const receiver = aDevice('b');
  receiver.dispatch(addSetup({ engine: { brand: 'IAME', model: 'X', name: 'TM KZ10C' } }));
  expect(kindsOf(restore(receiver, sharedBy(aDevice('a', START))))).toEqual([
    'new engines',
    'new tracks',
    'new setups',
  ]);
});

it('comes back edited as a new setup, and changes nothing that is here', () => {
  const [mine, other] = [aDevice('a', START), aDevice('b', START)];
  other.dispatch(editSetup('id-1', { carb: { mainJet: 168 } }));
  other.dispatch(editEngine(SETUP.engineId, { name: 'Theirs' }));
  other.dispatch(saveTrack(aTrack({ name: 'Lonato' }), SETUP.trackId));
  expect(kindsOf(restore(mine, sharedBy(other)))).toEqual(['new setups']);
  const added = lastSetupOn(mine);
  expect(logOf(mine)).toEqual({ ...START.logbook, setups: { 'id-1': SETUP, [added.id]: added } });

  mine.dispatch(editSetup(added.id, { carb: { mainJet: 170 } }));
  restore(mine, sharedBy(other));
  expect(Object.values(logOf(mine).setups).map(({ carb }) => carb.mainJet)).toEqual([
    180, 170, 168,
  ]);
  expect(backupOf(mine.getState()).logbook).toEqual(logOf(mine));
});

it('is read from Spillo 1.0, and becomes the reference of an empty log', () => {
  const fresh = aDevice('new');
  const shared = parseBackup(
    format1Backup(
      aFormat1Log([{ name: 'Old' }], { referenceId: null, preferences: null, partsList: null }),
    ),
  );
  restore(fresh, shared);
  expect([shared.isSharedSetup, selectReference(fresh.getState()).name]).toEqual([true, 'Old']);
});

test.each([[[{ notes: [{}] }]], [[{}, {}]]])(
  'is not mistaken for a log without preferences',
  (setups) => {
    expect(
      parseBackup(format1Backup(aFormat1Log(setups, { preferences: null }))).isSharedSetup,
    ).toBe(false);
  },
);
