import { saveTrack } from '../../src/modules/logbook/trackEdits';
import { HILLS } from '../support/airs';
import { addRunOn, aLog, anAir, aTrack } from '../support/builders';
import { pickTrack } from './support/pickTrack';
import { expect, test } from './support/test';

const STANDARD_AIR = anAir({ tempC: 15, humidityPct: 0, pressureHpa: 1013.25 });
const LOG = aLog(
  [{ air: STANDARD_AIR }, { name: 'Hot', air: anAir({ tempC: 33 }) }],
  saveTrack(aTrack()),
  saveTrack(HILLS),
);
const FETCH = 'Fetch from nearest station';
const GAUGE = 'Or air density from a gauge';
const PENCIL = 'Change air or track';

const card = (user) => user.group('Air now');
const answer = (user) => user.text(/^Exact size/);

test('fetched air stays for 90 minutes, follows the track, and is refused at another', async ({
  launch,
  page,
}) => {
  await page.clock.install();
  const user = await launch(LOG, 'adapt');
  await user.tap(FETCH);
  await expect(card(user)).toContainText(/109.m.*7.°C · 80.% · 1007.hPa.*14.km away · 12 min ago/);

  await page.reload();
  await user.tap(PENCIL);
  await pickTrack(user, /^Hills/);
  await expect(card(user)).toContainText('This weather is from another place');
  await expect(answer(user)).toHaveCount(0);
  await pickTrack(user, /^South Garda/);
  await user.choose('Wet');
  await user.tap('Done');
  await expect(card(user)).toContainText(/South Garda · 130.m · Wet.*1004.hPa.*Montichiari/);

  await page.clock.fastForward('01:20:00');
  await expect(card(user)).toContainText('is too old to jet for');
  await expect(answer(user)).toHaveCount(0);
});

test('typed air is questioned at a high track, with question and answer in view', async ({
  launch,
}) => {
  const user = await launch(LOG, 'adapt');
  await user.flip('network', 'offline');
  await user.typeWeather('20', '50', '1018');
  await expect(answer(user)).toBeInViewport();

  await pickTrack(user, /^Hills/);
  await expect(user.text(/is high for an altitude of 900/)).toBeInViewport();
  await expect(answer(user)).toHaveCount(0);
  await user.tap('Sea level (forecast)');
  await expect(answer(user)).toBeInViewport();
  await user.tap('Done');
  await expect(card(user)).toContainText(/914.hPa.*Manual · just now/);
});

test('a gauge is read in its own unit, and no half-typed figure stays', async ({
  launch,
  page,
}) => {
  const user = await launch(LOG, 'adapt');
  await user.field(GAUGE).pressSequentially('110');
  await expect(answer(user)).toContainText('188.8');
  await expect(card(user)).toContainText('Read as RAD %');

  await user.tap(/^Unit for air/);
  await user.choose(/^DA m/);
  await expect(answer(user)).toContainText('179.0');
  await user.tap('Done');
  await expect(card(user)).toContainText(/Dry\D*DA.110.mGauge/);

  await user.tap(PENCIL);
  await user.field(GAUGE).pressSequentially('99');
  await expect(answer(user)).toHaveCount(0);
  await page.reload();
  await expect(user.button(FETCH)).toBeVisible();
});

test('a slow reply neither folds nor overwrites what is being typed', async ({ launch, page }) => {
  await page.clock.install();
  const user = await launch(LOG, 'adapt');
  await user.flip('weather', 'slow');
  await user.tap(FETCH);
  await user.typeWeather('25', '40', '1010');
  await page.clock.fastForward(9000);
  await expect(user.field('Temperature')).toHaveValue('25');
  await expect(user.field('Altitude')).toBeFocused();
});

test('a failed refresh opens the fields, and a setup’s weather is only a what-if', async ({
  launch,
}) => {
  const user = await launch(LOG, 'adapt');
  await user.tap(FETCH);
  await user.flip('location', 'permissionDenied');
  await user.tap('Refresh the weather');
  await expect(card(user)).toContainText('not allowed to use your location');
  await expect(user.field('Temperature')).toHaveValue('7');

  await user.tap('Weather of a setup');
  await user.answer(/^Hot/);
  await expect(card(user)).toContainText(/What if: the weather of Hot.*33.°C/);
  await user.tap('Back to the air now');
  await expect(card(user)).toContainText(/7.°C.*Montichiari/);
});

test('a circuit takes the GPS altitude where the user is, and is asked for it otherwise', async ({
  launch,
}) => {
  const user = await launch(aLog([{}]), 'adapt');
  await pickTrack(user, /^South Garda Karting/, 'lonato');
  await user.tap(FETCH);
  await expect(card(user)).toContainText(/South Garda Karting · 130.m.*1004.hPa/);

  await user.tap(PENCIL);
  await pickTrack(user, /^Circuit near Aristóbulo/, 'aristobulo');
  await user.tap(FETCH);
  await expect(user.field('Track altitude')).toHaveValue('109');
  await expect(answer(user)).toHaveCount(0);
  await user.type({ 'Track altitude': '609' });
  await user.tap('Save altitude');
  await user.tap('Refresh the weather');
  await expect(card(user)).toContainText(/609.m.*947.hPa/);
  await expect(answer(user)).toBeVisible();
});

test('an old run is given air by hand, never today’s', async ({ launch }) => {
  const log = aLog([{ track: aTrack() }], addRunOn('id-1', { air: null }));
  const user = await launch(log, `run/${Object.keys(log.logbook.runs)[0]}`);
  await user.tap('Add air');
  await user.type({ Temperature: '20', Humidity: '50', Pressure: '990' });
  await expect(user.button(FETCH)).toHaveCount(0);
  await user.answer('Save');
  await expect(user.text(/1\.171.kg\/m³/)).toBeVisible();
});
