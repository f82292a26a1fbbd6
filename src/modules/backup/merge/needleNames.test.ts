import { addSetup, aRun, OWN_NEEDLE } from '../../../../test/support/builders';
import { aDevice, backupOf, kindsOf, logOf, restore, swap } from '../../../../test/support/devices';
import { STANDARD_CARB, withNeedle } from '../../jetting/carb';
import { addNeedle, editNeedle, removeNeedle } from '../../logbook/needleEdits';
import { selectOwnNeedles } from '../../logbook/selectors';
import { confirmFitted, logRun, noteAdvised } from '../../pit/fitted';

const mod = (tipMm, fields?) => ({ ...OWN_NEEDLE, name: 'MOD', tipMm, ...fields });

/** Its needle has the id `<name>-1`. */
function deviceWith(name, needle) {
  const device = aDevice(name);
  device.dispatch(addNeedle(needle));
  const setup = device.dispatch(addSetup({ carb: withNeedle(STANDARD_CARB, needle) }));
  device.dispatch(logRun(aRun(setup)));
  device.dispatch(confirmFitted(setup.engineId, setup.carb));
  device.dispatch(noteAdvised(setup.engineId, setup.carb));
  return device;
}

const worded = ({ name, tipMm }) => `${name} ${tipMm}`;
const boxOn = (device) => selectOwnNeedles(device.getState()).map(worded);
const recordKinds = (offers) => kindsOf(offers.filter(({ kind }) => kind !== 'setting'));

function carriedOn(device) {
  const { setups, runs, fitments } = logOf(device);
  const fittings = Object.values(fitments).flatMap(({ fitted, advised, unlogged }) => [
    fitted,
    advised,
    ...unlogged,
  ]);
  const carbs = [...Object.values(setups), ...Object.values(runs), ...fittings].map(
    ({ carb }) => carb,
  );
  expect(carbs.filter(({ needle, ownNeedle }) => needle !== ownNeedle.name)).toEqual([]);
  return [...new Set(carbs.map(({ ownNeedle }) => worded(ownNeedle)))];
}

it('renames a needle whose name is taken in the box and wherever it is used, once', () => {
  const [a, b] = [deviceWith('a', mod(1.7)), deviceWith('b', mod(1.2))];
  swap(a, b);
  expect(swap(a, b).map(recordKinds)).toEqual([[], []]);
  expect([boxOn(a), carriedOn(a)]).toEqual(Array(2).fill(['MOD 1.7', 'MOD (2) 1.2']));
  expect([boxOn(b), carriedOn(b)]).toEqual(Array(2).fill(['MOD 1.2', 'MOD (2) 1.7']));

  b.dispatch(editNeedle('b-1', mod(1.3)));
  restore(a, b);
  expect(boxOn(a)).toEqual(['MOD 1.7', 'MOD (2) 1.3']);
  expect(carriedOn(a).slice(0, 2)).toEqual(boxOn(a));
});

it('does so where the needles live on in setups alone', () => {
  const [a, b] = [deviceWith('a', mod(1.7)), deviceWith('b', mod(1.2))];
  a.dispatch(removeNeedle('a-1'));
  b.dispatch(removeNeedle('b-1'));
  restore(a, b);
  b.dispatch(addSetup({ carb: withNeedle(STANDARD_CARB, mod(1.2)) }));
  restore(a, b);
  expect([boxOn(a), carriedOn(a)]).toEqual([[], ['MOD 1.7', 'MOD (2) 1.2']]);
});

it('gives no name that either side uses', () => {
  const [a, b] = [deviceWith('a', mod(1.7)), deviceWith('b', mod(1.2))];
  a.dispatch(addNeedle(mod(1.6, { name: 'MOD (2)' })));
  b.dispatch(addNeedle(mod(1.1, { name: 'MOD (3)' })));
  restore(a, b);
  expect(boxOn(a)).toEqual(['MOD 1.7', 'MOD (2) 1.6', 'MOD (3) 1.1', 'MOD (4) 1.2']);
});

it('keeps a needle that both entered once, and tells two lengths apart', () => {
  const a = deviceWith('a', mod(1.7));
  a.dispatch(addNeedle(mod(1.7, { name: 'Twin' })));
  restore(a, deviceWith('b', mod(1.7, { lengthMm: 73.5 })));
  expect([boxOn(a), carriedOn(a)]).toEqual([['MOD 1.7', 'Twin 1.7'], ['MOD 1.7']]);
  restore(a, deviceWith('c', mod(1.7, { lengthMm: 68 })));
  expect(carriedOn(a)).toEqual(['MOD 1.7', 'MOD (2) 1.7']);
});

it('carries a new name to the other device, and no old backup takes it back', () => {
  const a = deviceWith('a', mod(1.7));
  const b = aDevice('b', a.getState());
  b.dispatch(editNeedle('a-1', mod(1.7, { name: 'Rain' })));
  const added = a.dispatch(addSetup({ carb: withNeedle(STANDARD_CARB, mod(1.7)) }));
  swap(a, b);
  expect([boxOn(a), boxOn(b), carriedOn(b)]).toEqual(Array(3).fill(['Rain 1.7']));
  expect(Object.values(logOf(a).setups).find(({ id }) => id !== added.id).carb.needle).toBe('Rain');
});

it('never fills a blank dimension from a clashing version', () => {
  const a = deviceWith('a', mod(1.7));
  const b = aDevice('b', a.getState());
  a.dispatch(editNeedle('a-1', mod(1.6)));
  b.dispatch(editNeedle('a-1', mod(1.7, { parallelTipMm: 3 })));
  expect(kindsOf(restore(a, b))).toContain('choice needles');
  expect(logOf(a).needles['a-1']).toMatchObject(mod(1.6));
});

it('numbers 2,000 needles of one name', () => {
  const backup = backupOf(deviceWith('a', mod(1.7)).getState());
  for (let count = 1; count < 2000; count++)
    backup.logbook.needles[`n${count}`] = {
      ...backup.logbook.needles['a-1'],
      id: `n${count}`,
      tipMm: 1 + count / 1e4,
    };
  const fresh = aDevice('new');
  restore(fresh, backup);
  expect(new Set(selectOwnNeedles(backupOf(fresh.getState())).map(({ name }) => name)).size).toBe(
    2000,
  );
});
