import { enableOnly } from '../../src/modules/preferences/partsListSlice';
import { addRunOn, aLog, anAir } from '../support/builders';
import { expect, test } from './support/test';

const FROM_TABLE = 'setup?brand=TM&model=KZ10C';

test('a recommendation follows the weather until it is undone or edited', async ({ launch }) => {
  const user = await launch(undefined, FROM_TABLE);
  await user.step('Weather');
  await user.typeWeather('30', '80', '1020');
  await user.type({ Temperature: '6' });
  await expect(user.text(/and fuel: Main jet 180\s→\s185 · Needle clip 3\s→\s4/)).toBeVisible();
  await user.tap('Undo');
  await user.step('Carburettor');
  await expect(user.picker('Main jet')).toHaveValue('180');

  await user.step('Engine');
  await user.tap('Use recommendation');
  await user.answer('Replace');
  await expect(user.picker('Main jet')).toHaveValue('185');
  await user.tap('Increase Idle jet');
  await user.step('Weather');
  await user.type({ Temperature: '30' });
  await user.tap('Save');
  await expect(user.button(/^TM KZ10C.*Reference/)).toContainText('185');
});

test('the figures are those of the rescaled parts', async ({ launch }) => {
  const user = await launch(aLog([{}]), FROM_TABLE);
  await user.step('Weather');
  await user.typeWeather('2', '50', '1020');
  await user.type({ Temperature: '35' });
  for (const step of ['Weather', 'Carburettor']) {
    await user.step(step);
    await expect(user.find('img', /^At 100 % throttle: [+−]?[01]\.\d %$/)).toBeVisible();
  }
  await expect(user.picker('Main jet')).toHaveValue('175');
});

test('fuel counts', async ({ launch }) => {
  const user = await launch(undefined, FROM_TABLE);
  await user.type({ 'Fuel density': '0.72', 'Oil mix': '5' });
  await user.tap('Use recommendation');
  await expect(user.picker('Main jet')).toHaveValue('182');
  await expect(user.picker('Needle clip')).toHaveValue('4');
});

test('a box with no jet that suits gets Adapt’s remarks', async ({ launch }) => {
  const user = await launch(aLog([], enableOnly('mainJet', [180])), FROM_TABLE);
  await user.step('Weather');
  await user.typeWeather('20', '30', '880', '1200');
  await expect(user.text(/rich at full throttle: the jet box has no smaller jet/)).toBeVisible();
  await user.typeWeather('2', '30', '1020', '0');
  await expect(user.text(/lean at full throttle.*Buy: Main jet 188/)).toBeVisible();
});

for (const next of ['Save', 'Carburettor']) {
  test(`a doubted pressure is asked about before ${next} uses it`, async ({ launch }) => {
    const user = await launch(undefined, FROM_TABLE);
    await user.step('Weather');
    await user.typeWeather('35', '30', '1015', '1200');
    await expect(user.text(/Recommendation scaled/)).toHaveCount(0);
    await (next === 'Save' ? user.tap(next) : user.step(next));
    await user.answer('Sea level (forecast)');
    await expect(user.picker('Main jet')).toHaveValue('162');
    await user.tap('Decrease Slide');
    await user.tap('Save');
    await expect(user.button(/^TM KZ10C.*Reference/)).toContainText('162');
  });
}

test('parts without a main jet are replaced only if asked, and Undo brings them back', async ({
  launch,
}) => {
  const user = await launch(undefined, 'setup');
  await user.pick('Brand', 'TM');
  await user.pick('Model', 'KZ10C');
  await user.step('Carburettor');
  await user.pick('Idle jet', '52');
  await user.step('Engine');
  await user.tap('Use recommendation');
  await user.answer('Replace');
  await expect(user.picker('Idle jet')).toHaveValue('60');
  await user.tap('Undo');
  await expect(user.picker('Idle jet')).toHaveValue('52');
});

test('"Your baseline" is scaled from the air that it ran in', async ({ launch }) => {
  const run = { rating: 5, carb: { mainJet: 172 }, air: anAir({ tempC: 30 }) };
  const user = await launch(aLog([{}], addRunOn('id-1', run)), 'recommendations');
  await user.tap(/^KZ10C.*172.*Your baseline/);
  await user.answer('Create setup from your baseline');
  await user.step('Weather');
  await user.typeWeather('10', '50', '1013');
  await expect(user.text(/Main jet 172\s→\s178/)).toBeVisible();
});
