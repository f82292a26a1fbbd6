import { addRunOn, aLog, aTrack } from '../support/builders';
import { fitIn } from './support/fitIn';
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
  await user.tap(/^Track: /);
  await user.answer(/^South Garda/);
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
  await expect(user.text(/^Manual · /)).toBeVisible();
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
  await user.flip('weather', 'slow');
  await user.tap('Fetch from nearest station');
  await user.type({ Temperature: '21' });
  await expect(user.text('your values were kept')).toBeVisible();
  await user.type({ Humidity: '40' });
  await page.clock.fastForward(8000);
  await expect(user.field('Temperature')).toHaveValue('21');
  await expect(user.field('Humidity')).toHaveValue('40');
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

test('a double tap on Next turns one page, and only a finished page is ticked', async ({
  launch,
  page,
}) => {
  const user = await launch(undefined, 'setup?brand=TM&model=KZ10C');
  const { x, y, width } = await user.button('Next').boundingBox();
  await page.mouse.dblclick(x + width - 20, y + 20);
  await expect(user.find('tab', 'Carburettor')).toHaveAttribute('aria-selected', 'true');

  await user.step('Track');
  await user.step('Engine');
  for (const name of ['Carburettor, done', 'Weather, needs attention', 'Track'])
    await expect(user.find('tab', name)).toBeVisible();
});

for (const button of ['Next', 'Save']) {
  test(`${button} waits for a slow fetch`, async ({ launch, page }) => {
    await page.clock.install();
    const user = await launch(aLog([{}, { name: 'Test' }]), 'setup/id-2');
    await user.step('Weather');
    await user.flip('weather', 'slow');
    await user.tap('Fetch from nearest station');
    await user.tap(button);
    await expect(user.text('Next and Save wait for the weather.')).toBeVisible();
    await expect(user.field('Temperature')).toHaveValue('20');

    await page.clock.fastForward(8000);
    if (button === 'Next') {
      await expect(user.field('Track name')).toBeVisible();
      await user.tap('Save');
    }
    await expect(user.group('Test')).toContainText('1.248');
  });
}

test('renaming a setup keeps its track’s corrections, its fuel and what is fitted', async ({
  launch,
  page,
}) => {
  await page.clock.setSystemTime('2026-06-05T09:00Z');
  const fuel = { fuelDensity: 0.7455, oilMixPct: 4 };
  const log = aLog(
    [
      { fuel, track: aTrack() },
      { name: 'Later', track: aTrack({ altitudeM: 150 }) },
    ],
    fitIn('id-1', { mainJet: 185 }),
  );
  const user = await launch(log, 'setup/id-1');
  await expect(user.field('Fuel density')).toHaveValue('0.7455');
  await user.type({ 'Setup name': 'Spring' });
  await user.step('Carburettor');
  await user.tap('Save');
  await expect(user.text(/^Fitted at/)).toBeVisible();

  await user.tap(/^Spring/);
  await user.step('Track');
  await expect(user.field('Track altitude')).toHaveValue('150');
  await expect(user.field('Latitude')).toHaveValue('45.4255');
  await user.step('Carburettor');
  await user.tap('Increase Main jet');
  await user.tap('Close');
  await user.answer('Discard');
  await expect(user.group('Spring')).toBeVisible();
  await expect(user.text(/^Fitted at/)).toHaveCount(0);
});

test('"Which one?" comes once the model exists, and a setup takes its runs along', async ({
  launch,
}) => {
  const user = await launch(aLog([{}, { name: 'Test' }], addRunOn('id-2')), 'setup/id-2');
  await user.pick('Model', 'K9');
  await expect(user.picker('Which one?')).toHaveCount(0);
  await user.pick('Model', 'KZ10C');
  expect(await user.options('Which one?')).toEqual(['TM KZ10C', 'Another engine']);
  await user.pick('Which one?', 'Another engine');
  await user.type({ 'Engine name': 'Spare' });
  await user.tap('Save');
  await expect(user.dialog()).toContainText('It has 1 run');
  await user.answer('Move with its run');
  await expect(user.group('Test')).toContainText('Spare');

  await user.tap(/^Test/);
  await user.pick('Which one?', 'TM KZ10C');
  await user.tap('Save');
  await expect(user.dialog()).toContainText('counts for the hours and advice of “Spare”');
});

test('a small phone has room for three parts and their figures', async ({ launch, page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  const user = await launch(aLog([{}]), 'setup/id-1');
  await user.step('Carburettor');
  await user.button('Increase Needle clip').scrollIntoViewIfNeeded();
  await user.button('Increase Atomiser').scrollIntoViewIfNeeded();
  for (const part of ['Needle clip', 'Atomiser'])
    await expect(user.button(`Increase ${part}`)).toBeInViewport({ ratio: 0.99 });
  await expect(user.find('img', /^At 50 % throttle/).first()).toBeInViewport();
});
