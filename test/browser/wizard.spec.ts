import { enableOnly } from '../../src/modules/preferences/partsListSlice';
import { aLog, aTrack } from '../support/builders';
import { expect, test } from './support/test';

test('pages turn with a swipe', async ({ launch, page }) => {
  const user = await launch(undefined, 'setup');
  const touch = await page.context().newCDPSession(page);
  async function swipe(xs: number[]) {
    for (const [index, x] of xs.entries()) {
      await touch.send('Input.dispatchTouchEvent', {
        type: index === 0 ? 'touchStart' : 'touchMove',
        touchPoints: [{ x, y: 700 }],
      });
    }
    await touch.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  }
  await user.step('Weather');
  await swipe([320, 280, 220, 160, 80]);
  await expect(user.find('tab', 'Track')).toHaveAttribute('aria-selected', 'true');
  await swipe([80, 120, 180, 240, 320]);
  await expect(user.find('tab', 'Weather')).toHaveAttribute('aria-selected', 'true');
});

test('every field is kept, for an engine that is not listed', async ({ launch, page }) => {
  const user = await launch(undefined, 'setup');
  const pages = {
    Engine: {
      'Brand name': 'Pavesi',
      'Model name': 'Evo',
      'Fuel density': '0.745',
      'Oil mix': '3',
    },
    Carburettor: { 'Float level': '9.5', 'High screw': '1.25', 'Low screw': '2' },
    Weather: { Temperature: '−3', Humidity: '80', Pressure: '1020', Altitude: '20' },
    Track: {
      'Track name': 'Aspen',
      Length: '1200',
      'Lap time': '47.3',
      'Maximum speed': '141',
      'Track altitude': '20',
      Latitude: '39.2',
      Longitude: '−106.8',
    },
  };
  await user.pick('Brand', 'Other');
  for (const [step, texts] of Object.entries(pages)) {
    await user.step(step);
    await user.type(texts);
    if (step === 'Carburettor') await user.tap('Increase Main jet');
  }
  await user.tap('Save');
  await expect(user.group('Pavesi Evo')).toContainText('Aspen');

  await page.reload();
  await user.tap(/^Pavesi Evo/);
  for (const [step, texts] of Object.entries(pages)) {
    await user.step(step);
    for (const [label, text] of Object.entries(texts))
      await expect(user.field(label)).toHaveValue(text);
  }
});

test('the deltas follow each part, and a groove that the needle lacks blocks saving', async ({
  launch,
}) => {
  const user = await launch(aLog([{}]), 'setup/id-1');
  await user.step('Carburettor');
  await user.tap('Increase Needle clip');
  await user.expectDeltas(user.find('main'), ['0.0', '+4.0', '+4.0', '+2.0', '0.0']);
  await user.tap('Increase Needle clip');
  await user.tap('Decrease Needle');
  await expect(user.find('alert')).toHaveText(/has only 4 grooves/);
  await expect(user.button('Save')).toBeDisabled();
  await user.tap('Decrease Needle clip');
  await expect(user.button('Save')).toBeEnabled();
});

test('a forecast’s pressure at a mountain track is questioned, and the reference is kept', async ({
  launch,
}) => {
  const user = await launch(aLog([{}]), 'setup/id-1');
  await user.step('Weather');
  await user.typeWeather('5', '30', '1011.1', '1,600');
  await user.tap('Save');
  await user.answer('Sea level (forecast)');
  await user.answer('Save as new');
  await expect(user.group('Baseline')).toContainText('1.199');

  await user.tap(/^Baseline copy/);
  await user.step('Weather');
  await expect(user.field('Pressure')).toHaveValue('833.4');
  await user.type({ Humidity: '31' });
  await user.tap('Save');
  await expect(user.group('Baseline copy')).toContainText('1.043');
});

test('a fetched reading keeps its station until it is edited', async ({ launch }) => {
  const user = await launch(aLog([{ track: aTrack() }, { name: 'Test' }]), 'setup/id-2');
  await user.step('Weather');
  await user.pick('Track', 'South Garda');
  await user.flip('location', 'permissionDenied');
  await expect(user.text('For South Garda')).toBeVisible();
  await user.tap('Fetch from nearest station');
  await expect(user.field('Pressure')).toHaveValue('1004');
  await user.tap('Save');

  await user.tap(/^Test/);
  await user.step('Weather');
  await expect(user.text(/Brescia Montichiari · 14\skm away · 1\d min ago/)).toBeVisible();
  await expect(user.text('Pressure moved from 109 m to the track’s 130 m')).toBeVisible();
  await expect(user.find('radio', 'Measured here')).toHaveCount(0);
  await user.type({ Temperature: '9' });
  await expect(user.text('Manual: edited after fetching')).toBeVisible();
});

test('each failure of a fetch has its own message and leaves the fields alone', async ({
  launch,
}) => {
  const user = await launch(aLog([{}]), 'setup/id-1');
  await user.step('Weather');
  const failures = [
    ['weather', 'timeout', 'did not answer within 10 seconds'],
    ['weather', 'unreachable', 'could not be reached'],
    ['weather', 'refused', 'refused the request'],
    ['weather', 'malformed', 'reply could not be read'],
    ['weather', 'noStation', 'No station near here'],
    ['location', 'noPosition', 'position could not be found'],
  ];
  for (const [standIn, position, message] of failures) {
    await user.flip(standIn, position);
    await user.tap('Fetch from nearest station');
    await expect(user.find('alert')).toContainText(message);
    await expect(user.field('Temperature')).toHaveValue('20');
  }
  await user.flip('location', 'found');
  await user.tap('Retry');
  await user.tap('Use local model');
  await expect(user.field('Temperature')).toHaveValue('8');
  await expect(user.find('link', /Open-Meteo/)).toBeVisible();
});

test('fields stay editable while the service is silent, and a late reply changes nothing', async ({
  launch,
  page,
}) => {
  await page.clock.install();
  const user = await launch(undefined, 'setup');
  await user.step('Weather');
  await user.flip('weather', 'neverAnswers');
  await user.tap('Fetch from nearest station');
  await user.type({ Temperature: '21' });
  await page.clock.fastForward(10_000);

  await user.flip('weather', 'slow');
  await user.tap('Retry');
  await user.type({ Humidity: '40' });
  await page.clock.fastForward(8000);
  await expect(user.text('your values were kept')).toBeVisible();
  await expect(user.field('Temperature')).toHaveValue('21');
  await expect(user.field('Humidity')).toHaveValue('40');
});

test('a recommendation follows the weather until it is undone or edited', async ({ launch }) => {
  const user = await launch(undefined, 'setup?engineBrand=TM&engineModel=KZ10C');
  await user.step('Weather');
  await user.typeWeather('30', '80', '1020');
  await user.type({ Temperature: '6' });
  await expect(
    user.text(/scaled to this weather: Main jet 180\s→\s185 · Needle clip 3\s→\s4/),
  ).toBeVisible();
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
  await expect(user.group('TM KZ10C')).toContainText('185');
});

test('leaving a changed form asks first, also by the browser’s back button', async ({
  launch,
  page,
}) => {
  const user = await launch();
  await user.tap('Create setup');
  await user.step('Track');
  await user.tap('Use my location');
  await expect(user.field('Latitude')).toHaveValue('45.4255');
  await page.evaluate(() => history.back());
  await user.answer('Keep editing');
  await expect(page).toHaveURL(/\/dev\/setup/);
  await user.tap('Close');
  await user.answer('Discard');
  await expect(user.text('No setups yet')).toBeVisible();
});

test('a part that is no longer in the box stays, and an empty list leads to the parts', async ({
  launch,
}) => {
  const user = await launch(aLog([{}], enableOnly('mainJet', [])));
  await expect(user.group('Baseline')).toContainText('Main jet 180: not in your parts list');
  await user.tap(/^Baseline/);
  await user.step('Carburettor');
  await expect(user.text('not in your parts list')).toBeVisible();

  await user.tap('Open parts list');
  await user.tap('Range…');
  await user.pick('From', '172');
  await user.pick('To', '182');
  await user.tap('Only these');
  await user.tap('Back');
  await expect.poll(() => user.options('Main jet')).toEqual(['172', '177', '180', '182']);
});

test('a recommendation that the pressure question rescales is shown before it is saved', async ({
  launch,
}) => {
  const user = await launch(undefined, 'setup?engineBrand=TM&engineModel=KZ10C');
  await user.step('Weather');
  await user.typeWeather('5', '30', '1011.1', '1600');
  await user.tap('Save');
  await user.answer('Sea level (forecast)');
  await expect(user.text(/Main jet 180\s→\s168/)).toBeVisible();
  await user.tap('Save');
  await expect(user.group('TM KZ10C')).toContainText('168');
});
