import { aLog, anAir, aTrack } from '../support/builders';
import { expect, test } from './support/test';

const RACE = { brand: 'TM', model: 'KZ10C', name: 'Race engine' };
const SPARE = { ...RACE, name: 'Spare' };

test.beforeEach(({ page }) => page.clock.setSystemTime('2026-06-06T07:00Z'));

test('a session takes eight taps, a second engine no second fetch, and a weekend no setup', async ({
  launch,
  page,
}) => {
  const user = await launch(
    aLog([
      { engine: RACE, track: aTrack() },
      { name: 'Spare base', engine: SPARE, carb: { mainJet: 170 } },
    ]),
  );
  async function fitAndLog() {
    await user.tap('I fitted this');
    await user.tap('Log run');
    for (const sign of ['Piston', 'Top end', 'Mid range']) await user.choose('Good', sign);
    await user.tap('Save');
  }

  await user.tap('Adapt reference');
  await user.tap('Fetch from nearest station');
  await expect(user.group('What to fit')).toBeInViewport({ ratio: 1 });
  await fitAndLog();
  await expect(user.group('Engine')).toContainText(/Fitted at 09:0.*185.*Right for this air/);

  await user.tap('Adapt reference');
  await user.tap('Start from: Race engine');
  await user.choose(/^Spare/);
  await expect(user.find('img', 'from 170 to 172')).toBeVisible();
  await fitAndLog();

  await page.clock.setSystemTime('2026-06-07T07:00Z');
  await page.reload();
  await expect(user.group('Engine')).toContainText(/Spare.*Last confirmed: yesterday/);
  await user.tap('Adapt reference');
  await user.tap('Fetch from nearest station');
  await fitAndLog();

  await expect(user.button(/^Actions for/)).toHaveCount(2);
  await user.tap('Logbook');
  await expect(user.button(/Good/)).toHaveText([/172.*Spare/, /172.*Spare/, /185.*Race engine/]);
});

test('yesterday’s smaller jet is never left in', async ({ launch, page }) => {
  const user = await launch(
    aLog([{ carb: { mainJet: 178, clipPos: 2 }, air: anAir({ tempC: 18 }) }]),
    'adapt',
  );
  await user.typeWeather('32', '50', '1013');
  await expect(user.find('img', 'from 178 to 172')).toBeVisible();
  await user.tap('I fitted this');

  await page.clock.setSystemTime('2026-06-07T07:00Z');
  await page.reload();
  await user.tap('Adapt reference');
  await user.typeWeather('18', '50', '1013');
  await expect(user.group('What to fit')).toContainText(
    /not certain.*Fit 178, as in the reference.*Groove 2 from the top/,
  );
  await expect(user.text(/Leave|No change/)).toHaveCount(0);

  await user.tap('Back');
  await expect(user.group('Engine')).toContainText(
    /If 172 is still fitted, it is 6\.6\s% lean at full throttle in this air/,
  );
  await user.tap('Adapt reference');
  await user.tap(/^172.*Last fitted/);
  await expect(user.find('img', 'from 172 to 178')).toBeVisible();
});

test('"Leave it" lasts until other parts have been on screen unconfirmed, even if the app is closed', async ({
  launch,
  page,
}) => {
  const user = await launch(aLog([{}]));
  await user.setupAction('Baseline', 'I fitted this');
  await user.tap('Adapt reference');
  await user.typeWeather('21', '50', '1013');
  await user.tap('Back');
  await user.tap('Adapt reference');
  await expect(user.find('radio', /^Leave it as it is 180, groove 3, 1½ turns/)).toBeChecked();

  await user.tap('Decrease Main jet');
  await expect(user.group('What to fit')).toContainText('From what was fitted at 09:0');
  await page.reload();
  await expect(user.group('What to fit')).toContainText('Fit 180, as in the reference');
  await expect(user.text('Leave')).toHaveCount(0);
});

test('the last of several quick steps is what may have been fitted', async ({ launch }) => {
  const user = await launch(aLog([{}]));
  await user.setupAction('Baseline', 'I fitted this');
  await user.tap('Adapt reference');
  await user.typeWeather('20', '50', '1013');
  await user.tap('Decrease Main jet');
  await user.tap('Decrease Main jet');
  await user.tap('Back');
  await user.tap('Adapt reference');
  await expect(user.button(/^175.*Last advised/)).toBeVisible();
});

test('the parts on the engine’s card can be corrected', async ({ launch }) => {
  const user = await launch(aLog([{}]), 'adapt');
  await user.typeWeather('20', '50', '1013');
  await user.tap('I fitted this');
  await user.tap(/^Fitted at/);
  await user.pick('Main jet', '175');
  await user.answer('These are fitted');
  await expect(user.find('alert')).toHaveText(/^5\.5\s% lean at full throttle in this air/);
});

test('last weekend’s smaller idle jet is not left in unsaid', async ({ launch, page }) => {
  const user = await launch(aLog([{}]), 'adapt');
  await user.typeWeather('30', '50', '900', '1000');
  await expect(user.find('img', 'from 60 to 55')).toBeVisible();
  await user.tap('I fitted this');

  await page.clock.setSystemTime('2026-06-13T07:00Z');
  await page.reload();
  await user.tap('Adapt reference');
  await user.typeWeather('20', '50', '1013');
  await expect(user.group('What to fit')).toContainText(/Idle jet60.*Needle K98 · Atomiser DP268/);
});
