import { saveTrack } from '../../src/modules/logbook/trackEdits';
import { confirmFitted } from '../../src/modules/pit/fitted';
import { forecastFetched } from '../../src/modules/pit/venueSlice';
import { aForecast, HILLS } from '../support/airs';
import { aLog, anAir, aTrack } from '../support/builders';
import { pickTrack } from './support/pickTrack';
import { expect, test } from './support/test';

const LOG = aLog([{ track: aTrack() }], saveTrack(HILLS));
const FETCH = 'Fetch three-day forecast';
const hours = (user) => user.button(/^Adapt to/);
const steadyDay = (tempC) => forecastFetched(aForecast(Array(24).fill(tempC)));

test.beforeEach(({ page }) => page.clock.setSystemTime('2026-06-05T04:30Z'));

test('a plan covers the track hours, and an hour opens in Adapt as a what-if', async ({
  launch,
}) => {
  const user = await launch(LOG, 'day-plan');
  await user.tap(FETCH);
  await expect(hours(user)).toHaveCount(11);
  await user.pick('Track opens', '10:00');
  await expect(hours(user)).toHaveCount(9);

  await user.flip('weather', 'timeout');
  await user.tap('Refresh forecast');
  await expect(user.text(/did not answer within 10 seconds/)).toBeInViewport();

  await user.choose('Sat 6');
  await user.tap('Adapt to 14:00');
  await expect(user.group('Air now')).toContainText('What if: forecast for Sat 6, 14:00');
  await user.tap('Back to the air now');
  await expect(user.button('Fetch from nearest station')).toBeVisible();
});

test('a plan follows its track’s corrections, and is not shown for another place', async ({
  launch,
}) => {
  const user = await launch(LOG, 'day-plan');
  await pickTrack(user, /^South Garda/);
  await user.tap(FETCH);
  await expect(user.group(/^08:00/)).toContainText('182,');

  await user.tap(/^Track: /);
  await user.answer('Edit tracks');
  await user.tap(/^South Garda/);
  await user.type({ 'Track altitude': '1000' });
  await user.tap('Save');
  await user.tap('Back');
  await expect(user.group(/^08:00/)).toContainText('172,');

  await pickTrack(user, /^Hills/);
  await expect(user.text('No forecast for this place')).toBeVisible();
  await expect(hours(user)).toHaveCount(0);
});

test('offline, the stored forecast serves only where it was fetched for', async ({
  launch,
  page,
}) => {
  const user = await launch(LOG, 'day-plan');
  await user.flip('location', 'inTheHills');
  await user.tap(FETCH);
  await expect(hours(user)).toHaveCount(11);
  await user.flip('network', 'offline');

  await page.goto('./adapt');
  await user.tap('Use stored forecast for 06:00');
  await expect(user.group('Air now')).toContainText(/What if.*900.m/);
  await user.tap('Back to the air now');
  await user.flip('location', 'found');
  await user.tap('Use stored forecast for 06:00');
  await expect(user.text(/The stored forecast is for another place/)).toBeInViewport();
});

test('only confirmed parts count as fitted', async ({ launch }) => {
  const reference = [{ air: anAir({ pressureHpa: 1000 }) }];
  const user = await launch(aLog(reference, steadyDay(20)), 'day-plan');
  await expect(user.group('Parts to bring')).toContainText(/180.*K98/);

  const confirm = (dispatch, getState) => {
    const { engineId, carb } = getState().logbook.setups['id-1'];
    dispatch(confirmFitted(engineId, carb));
  };
  await launch(aLog(reference, steadyDay(20), confirm), 'day-plan');
  await expect(user.group('Parts to bring')).toContainText('only the parts that are fitted');
});

test('a box that is too small names what to buy', async ({ launch }) => {
  const log = aLog([{}], steadyDay(2));
  const partsList = { ...log.partsList, enabledJets: [170, 175, 180] };
  const user = await launch({ ...log, partsList }, 'day-plan');
  await expect(user.group('Parts to bring')).toContainText(/buy them: Main jet 18\d/i);
});

test('hours that are out of range have not passed', async ({ launch }) => {
  const user = await launch(aLog([{}], steadyDay(-25)), 'day-plan');
  await expect(user.text('This weather is out of range')).toBeVisible();
});
