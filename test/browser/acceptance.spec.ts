import { LIGHT } from '../../src/context/theme/palette';
import { aLog, anAir } from '../support/builders';
import { lineThicknesses } from './support/graphPixels';
import { expect, test } from './support/test';

const STANDARD_AIR = anAir({ tempC: 15, humidityPct: 0, pressureHpa: 1013.25 });

async function openWeatherPage(user) {
  await user.tap('Create setup');
  await user.step('Weather');
}

test('1. first launch', async ({ launch }) => {
  const user = await launch();
  await expect(user.text('No setups yet')).toBeVisible();
  await user.tap('Create setup');
  await expect(user.find('tab', 'Engine')).toHaveAttribute('aria-selected', 'true');
  expect(await user.options('Brand')).toEqual([
    'Choose',
    'TM',
    'Modena',
    'Vortex',
    'Maxter',
    'IAME',
    'Other',
  ]);
});

test('2. the first setup becomes the reference', async ({ launch, page }) => {
  const user = await launch();
  await user.tap('Create setup');
  await user.pick('Brand', 'TM');
  await user.pick('Model', 'KZ10C');
  await user.tap('Next');
  await user.pick('Main jet', '178');
  await user.tap('Next');
  await user.typeWeather('20,5', '50', '1013');
  await user.button('Save').evaluate((button: HTMLElement) => [button.click(), button.click()]);

  for (const visit of ['first', 'second']) {
    await expect(user.button(/^Actions for/), `${visit} launch`).toHaveCount(1);
    await expect(user.group('TM KZ10C')).toContainText(/Reference.*178.*K98 \/ 3.*1½.*1\.196/);
    await expect.poll(() => lineThicknesses(page, LIGHT.text)).toHaveLength(1);
    expect((await lineThicknesses(page, LIGHT.text))[0]).toBeGreaterThanOrEqual(4);
    await page.reload();
  }
});

test('3. an invalid value blocks saving', async ({ launch }) => {
  const user = await launch(aLog([{}]));
  await user.tap(/^Baseline/);
  await expect(user.button('Save')).toBeEnabled();
  await user.step('Weather');
  await user.type({ Humidity: '120' });
  await expect(user.find('alert')).toHaveText('Must be from 0 to 100 %');
  await expect(user.button('Save')).toBeDisabled();
  await user.step('Engine');
  await expect(user.find('tab', 'Weather, needs attention')).toBeVisible();
});

test('4. air density', async ({ launch }) => {
  const user = await launch();
  await openWeatherPage(user);
  await user.type({ Temperature: '15', Humidity: '0', Pressure: '1013.25' });
  await expect(user.group('Derived values')).toHaveText(
    /Air density1\.225.*Relative density100\s%Density altitude0\smDew point–/,
  );
});

test('5. adapting to thinner air', async ({ launch, page }) => {
  await page.clock.setSystemTime('2026-06-05T10:00Z');
  const user = await launch(aLog([{ carb: { mainJet: 140 }, air: STANDARD_AIR }]));
  await user.tap('Adapt reference');
  await user.type({ 'Or air density from a gauge': '1.100' });
  for (const change of ['from 140 to 133', 'from 3 to 2', 'from 1½ to 2¾'])
    await expect(user.find('img', change)).toBeVisible();
  await expect(user.text('Exact size 132.7 · the nearest are 132 and 133')).toBeVisible();
  await user.tap('Create setup');
  await expect(user.group('Baseline adapted 5 Jun 2026')).toContainText(
    /133.*K98 \/ 2.*2¾.*1\.100/,
  );
});

test('6. comparison deltas', async ({ launch, page }) => {
  const user = await launch(aLog([{ carb: { mainJet: 140 } }]));
  await user.setupAction('Baseline', 'Duplicate');
  await user.tap(/^Baseline copy/);
  await user.step('Carburettor');
  await user.pick('Main jet', '145');
  await user.tap('Save');
  await user.expectDeltas(user.group('Baseline copy'), ['0.0', '0.0', '0.0', '+2.7', '+7.3']);

  await expect.poll(() => lineThicknesses(page, LIGHT.graphLines[0])).toHaveLength(1);
  await user.tap('Hide Baseline copy from the graph');
  await expect.poll(() => lineThicknesses(page, LIGHT.graphLines[0])).toHaveLength(0);
});

test('7. deleting the reference', async ({ launch }) => {
  const user = await launch(aLog([{ name: 'First' }, { name: 'Second' }, { name: 'Third' }]));
  await user.tap(/^Second/);
  await user.type({ 'Oil mix': '20:1' });
  await user.tap('Save');

  await user.setupAction('First', 'Delete');
  await expect(user.dialog()).toContainText('“Second” becomes the reference');
  await user.answer('Delete');
  await expect(user.group('First')).toHaveCount(0);
  await expect(user.group('Second')).toContainText('Reference');

  await user.tap('Undo');
  await expect(user.group('First')).toContainText('Reference');
});

test('8. offline weather fetch', async ({ launch }) => {
  const user = await launch();
  await user.flip('network', 'offline');
  await openWeatherPage(user);
  await expect(user.button('Offline – enter values manually')).toBeDisabled();
  await user.typeWeather('−3', '80', '1020');
  await expect(user.group('Derived values')).toContainText('1.313');
});

test('9. location permission denied', async ({ launch }) => {
  const user = await launch();
  await user.flip('location', 'permissionDenied');
  await openWeatherPage(user);
  await user.type({ Temperature: '21' });
  await user.tap('Fetch from nearest station');
  await expect(user.find('alert')).toContainText('Spillo is not allowed to use your location');
  await expect(user.field('Temperature')).toHaveValue('21');
  await expect(user.field('Pressure')).toHaveValue('');
});

test('10. recommendation prefill', async ({ launch }) => {
  const user = await launch();
  await user.tap('Start from a recommendation');
  await user.tap(/^KZ10C/);
  await user.answer('Create setup from this');
  await expect(user.field('Setup name')).toHaveValue('TM KZ10C');
  await user.step('Carburettor');
  const table = {
    'Main jet': '180',
    'Idle jet': '60',
    'Idle diffuser': 'B48',
    'Needle clip': '3',
    'Air screw': '1.5',
    Slide: '50',
  };
  for (const [part, value] of Object.entries(table))
    await expect(user.picker(part)).toHaveValue(value);
  await expect(user.button('Needle: K98')).toBeVisible();
  await expect(user.button('Atomiser: DP268')).toBeVisible();
});

test('11. notes', async ({ launch }) => {
  const user = await launch(aLog([{}]));
  await user.tap('Notes');
  await user.tap('Add note');
  await user.type({ Note: 'Crisp out of the hairpin' });
  await user.choose('Rated 4 of 5');
  await user.tap('Save');
  await expect(user.find('article')).toContainText('Crisp out of the hairpin');
  await user.tap('Back');
  await user.tap('1 note · Rated 4 of 5');

  await user.tap('Delete note');
  await user.answer('Cancel');
  await expect(user.find('article')).toHaveCount(1);
  await user.tap('Delete note');
  await user.answer('Delete');
  await expect(user.text('No notes yet')).toBeVisible();
});

test('12. parts list', async ({ launch }) => {
  const user = await launch();
  await user.goTo('Preferences');
  await user.tap(/^Available parts/);
  await user.find('checkbox', '150').uncheck();
  await user.tap('Back');
  await user.tap('Back');
  await user.tap('Create setup');
  await user.step('Carburettor');
  await user.pick('Main jet', '148');
  expect(await user.options('Main jet')).not.toContain('150');
  await user.tap('Increase Main jet');
  await expect(user.picker('Main jet')).toHaveValue('152');
});
