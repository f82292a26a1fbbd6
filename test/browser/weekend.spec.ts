import { saveNote } from '../../src/modules/logbook/thunks';
import { aLog, aNote, aWeather } from '../support/builders';
import { expect, test } from './support/test';

test('a race weekend', async ({ launch, page }) => {
  await page.clock.setSystemTime('2026-06-05T15:00+02:00');
  const user = await launch();
  async function restartAt(time: string) {
    await page.clock.setSystemTime(time);
    await page.goto('./');
  }

  await test.step('Friday: the baseline and the forecast', async () => {
    await user.tap('Create setup');
    await user.pick('Brand', 'TM');
    await user.pick('Model', 'KZ10C');
    await user.type({ 'Setup name': 'Friday', 'Petrol to mix': '10' });
    await expect(user.text('400 ml')).toBeVisible();
    await user.tap('Next');
    await user.pick('Main jet', '180');
    await user.tap('Next');
    await user.typeWeather('24', '50', '998', '130');
    await user.tap('Next');
    await user.type({ 'Track name': 'South Garda', Length: '1200' });
    await user.tap('Use my location');
    await user.tap('Save');

    await user.tap('Day plan');
    await user.pick('Track', 'South Garda');
    await user.tap('Fetch three-day forecast');
    await expect(user.group('Parts to bring')).toContainText('181, 182, 183, 184, 185, 186');
    await user.flip('network', 'offline');
  });

  await test.step('Saturday, with no signal: the morning’s jetting', async () => {
    await restartAt('2026-06-06T07:10+02:00');
    await user.tap('Day plan');
    await expect(user.text('South Garda · fetched 16 hours ago')).toBeVisible();
    await expect(user.group('07:00–09:00')).toContainText('184, groove 4, 1 turn');
    await user.tap('Adapt to 07:00');
    await expect(user.text('Forecast · fetched 16 hours ago')).toBeVisible();
    await expect(user.find('img', 'from 180 to 184')).toBeVisible();
    await user.tap('Create setup');
  });

  const saturday = user.group('Friday adapted 6 Jun 2026');

  await test.step('a rich run, logged in four taps, and its fix', async () => {
    await user.tap('Notes', saturday);
    await user.tap('Add note');
    await user.choose('Rich', 'Needle band');
    await user.tap('Save');

    await user.tap('Fix this');
    await expect(user.picker('Needle band: part throttle')).toHaveValue('-2');
    await expect(user.group('Build 1')).toContainText('needle lower, leaner');
    await user.tap('Try it', user.group('Build 1'));
    await user.tap('Save');
    await expect(saturday).toContainText('K98 / 3');
  });

  await test.step('the next run shows what changed, and the first keeps its parts', async () => {
    await user.tap('1 note', saturday);
    await user.tap('Add note');
    await expect(page.getByRole('radio', { checked: true })).toHaveCount(0);
    for (const choice of ['Rated 5 of 5', 'Heat', 'Dry']) await user.choose(choice);
    await user.type({ 'Best lap': '47,31' });
    await user.tap('The weather was different');
    await user.typeWeather('13', '70', '1002', '130');
    await user.tap('Save');
    await expect(user.find('article')).toHaveText([
      /Heat.*47\.31.*groove 3.*13\s°C.*Needle clip 4\s→\s3/,
      /Needle band: Rich.*groove 4/,
    ]);
  });

  await test.step('Sunday: Adapt recalls that run, and it leads the recommendations', async () => {
    await restartAt('2026-06-07T08:20+02:00');
    await user.tap('Adapt reference');
    await user.tap('Use stored forecast for 08:00');
    await expect(user.group('What worked before')).toContainText(
      /6 Jun 2026 · South Garda · Heat.*184, K98, groove 3/,
    );
    await user.tap('Back');

    await user.goTo('Recommendations');
    await user.tap(/^KZ10C.*Your baseline/);
    await user.answer('Create setup from your baseline');
    await user.step('Carburettor');
    await expect(user.picker('Main jet')).toHaveValue('184');
    await user.step('Weather');
    await user.typeWeather('0', '70', '1002');
    await expect(user.text(/Main jet 184\s→\s189/)).toBeVisible();
  });
});

test('a failed refresh keeps the old forecast, which in time expires', async ({ launch, page }) => {
  await page.clock.setSystemTime('2026-06-05T15:00+02:00');
  const user = await launch(aLog([{}]), 'day-plan');
  await user.tap('Fetch three-day forecast');
  await user.flip('weather', 'refused');
  await user.tap('Refresh forecast');
  await expect(user.find('alert')).toContainText('refused');
  await expect(user.button('Adapt to 15:00')).toBeVisible();

  await page.clock.setSystemTime('2026-06-08T00:01+02:00');
  await page.reload();
  await expect(user.text('This forecast has expired')).toBeVisible();
});

test('a plan that swaps the atomiser for some hours names it in every row', async ({
  launch,
  page,
}) => {
  await page.clock.setSystemTime('2026-06-05T01:00+02:00');
  const user = await launch(
    aLog([{ carb: { clipPos: 5 }, weather: aWeather({ tempC: 27 }) }]),
    'day-plan',
  );
  await user.tap('Fetch three-day forecast');
  await expect(user.group('Parts to bring')).toContainText(/Atomisers|Needles/);
  const rows = await user.group(/^\d\d:00–/).allTextContents();
  expect(rows.filter((row) => !/K\d+.*DP\d+/.test(row))).toEqual([]);
  expect(rows.join()).toMatch(/K98, groove 5, DP268/);
});

test('fixing an old run never undoes later edits unasked', async ({ launch }) => {
  const oldRun = aNote(aLog([{}, {}]).logbook.setups['id-2'], {
    feel: { idle: null, needle: 'rich', main: null },
  });
  const user = await launch(
    aLog([{}, { name: 'Test', carb: { mainJet: 190 } }], saveNote(oldRun)),
    'notes/id-2',
  );
  await user.tap('Fix this');
  await user.tap('Try it', user.group('Build 1'));
  await user.tap('Save');
  await expect(user.dialog()).toContainText(/Main jet 190\s→\s180/);
  await user.answer('Save as new');
  await expect(user.group('Test')).toContainText('190');
});
