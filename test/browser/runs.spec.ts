import { STANDARD_CARB } from '../../src/modules/jetting/carb';
import { confirmFitted, noteAdvised } from '../../src/modules/pit/fitted';
import { chooseVenue, recordAirNow } from '../../src/modules/pit/venue';
import { addRunOn, aLog, anAir, aTrack } from '../support/builders';
import { expect, test } from './support/test';

// The log is made at 10:00 on the browser's clock, and opened at 10:42.
test.beforeEach(({ page }) => page.clock.setSystemTime('2026-06-05T08:42:00Z'));

const withMain =
  (action, mainJet, parts = {}) =>
  (dispatch, getState) =>
    dispatch(action(getState().logbook.currentEngineId, { ...STANDARD_CARB, mainJet, ...parts }));

const atTheTrack = (dispatch, getState) => {
  dispatch(chooseVenue({ trackId: getState().logbook.setups['id-1'].trackId }));
  dispatch(recordAirNow(anAir({ tempC: 18, readAt: '2026-06-05T08:05:00.000Z' })));
};

const aRaceDay = (...actions) => aLog([{ track: aTrack() }], atTheTrack, ...actions);

const DETAILS = /^Session, parts and air/;
const WHICH_PARTS = 'Which parts did it run?';

test('with certain parts a run takes five taps, and adds no setup', async ({ launch }) => {
  const earlier = addRunOn('id-1', {
    bestLapS: 47.96,
    session: { kind: 'heat', number: 2, label: '' },
  });
  const user = await launch(aRaceDay(earlier, withMain(confirmFitted, 182)));
  await user.tap('Log run');
  await expect(user.button(DETAILS)).toContainText(/Heat 3 · today, 10:4\d.*182, K98.* at 10:05/s);
  await expect(user.text('Last 47.96')).toBeVisible();
  await expect(user.field('Peak rpm')).toBeInViewport({ ratio: 1 });
  for (const sign of ['Piston', 'Top end', 'Mid range']) await user.choose('Good', sign);
  await user.tap('Save');

  await expect(user.button(/^Actions for/)).toHaveCount(1);
  await user.tap(/^2 notes/);
  await expect(user.find('article', /^Heat 3/)).toContainText(/Piston: Good.*182, K98.*18\s°C/);
});

test('after unconfirmed advice, and on the next day, nothing is saved until the parts are chosen', async ({
  launch,
  page,
}) => {
  const user = await launch(aRaceDay(withMain(confirmFitted, 178), withMain(noteAdvised, 182)));
  await user.tap('Log run');
  await expect(
    user.find('radiogroup', WHICH_PARTS).getByRole('radio', { checked: false }),
  ).toHaveText([/178.*Last fitted/, /182.*Last advised/, /180.*The reference/, /Other parts/]);
  await expect(user.field('Peak rpm')).toBeInViewport({ ratio: 1 });
  await expect(user.button('Save')).toBeDisabled();
  await user.choose(/Last advised/);
  await user.tap('Save');

  await user.tap('Log run');
  await expect(user.button(DETAILS)).toContainText(/Practice 2.*182, K98/);
  await user.tap('Close');

  await page.clock.setSystemTime('2026-06-06T04:00:00Z');
  await user.tap('Log run');
  await expect(user.find('radio', /182.*Last fitted · yesterday/)).not.toBeChecked();
  await expect(user.button('Save')).toBeDisabled();
});

test('a run on the earlier of two fittings leaves the later one fitted', async ({ launch }) => {
  const user = await launch(aRaceDay(withMain(confirmFitted, 178), withMain(confirmFitted, 185)));
  await user.tap('Log run');
  await user.choose(/178.*Fitted before/);
  await user.tap('Save');
  await user.tap('Log run');
  await expect(user.button(DETAILS)).toContainText('185, K98');
});

test('correcting a run’s parts puts what is fitted in doubt', async ({ launch }) => {
  const user = await launch(aRaceDay(withMain(confirmFitted, 180)), 'run');
  await user.tap('Save');
  await user.tap(/^1 note/);
  await user.tap('Edit note');
  await user.tap(DETAILS);
  await user.tap(/^Parts/);
  await user.answer('Decrease Main jet');
  await user.answer('Done');
  await user.tap('Save');
  await user.tap('Back');
  await user.tap('Log run');
  await expect(user.find('radio', /178.*Last fitted/)).not.toBeChecked();
});

test('the air follows the time, a label outlives a kind, and a run with no air is saved', async ({
  launch,
}) => {
  const user = await launch(aRaceDay(), 'run');
  await user.choose(/The reference/);
  await user.tap(DETAILS);
  await user.type({ 'Session label': 'FP3' });
  await user.choose('Qualifying', 'Session');
  await user.pick('Hour', '15');
  await expect(user.text('That date and time are still to come.')).toBeVisible();
  await expect(user.button('Save')).toBeDisabled();
  await user.pick('Hour', '09');
  await expect(user.button(DETAILS)).toContainText('at 10:05');
  await user.pick('Day', '4');
  await expect(user.text('Spillo cannot learn from this run')).toBeVisible();
  await user.tap('Save');
  await user.tap(/^1 note/);
  await expect(user.find('article', /^FP3 · 4 Jun/)).toContainText('No air');

  await user.tap('Edit note');
  await user.tap('Add air');
  // Today's track says nothing of where yesterday's run was, nor how high.
  await expect(user.field('Altitude')).toHaveValue('');
  await user.typeWeather('24', '40', '998', '130');
  await user.answer('Save');
  await user.tap('Save');
  await expect(user.find('article')).toContainText(/24\s°C/);
});

test('assumed air is confirmed, and a run is left out or deleted', async ({ launch }) => {
  const user = await launch(aLog([{}], addRunOn('id-1', { isAirAssumed: true })), 'notes/id-1');
  await expect(user.find('article')).toContainText('Air assumed');
  await user.tap('Edit note');
  await user.tap('It is right');
  await user.find('checkbox', /^Leave out of learning/).click();
  await user.tap('Save');
  await expect(user.find('article')).toContainText('Left out');
  await expect(user.find('article')).not.toContainText('Air assumed');

  await user.tap('Edit note');
  await user.tap('Delete run');
  await user.answer('Delete');
  await expect(user.text('No notes yet')).toBeVisible();
});

test('an untouched note is saved once, and confirms nothing', async ({ launch }) => {
  const user = await launch(aLog([{}]), 'notes/id-1');
  await user.tap('Add note');
  await user.button('Save').dblclick();
  await expect(user.find('article')).toHaveCount(1);
  await user.tap('Back');
  await user.tap('Log run');
  await expect(user.button('Save')).toBeDisabled();
});

test('a lean run offers to be fixed', async ({ launch }) => {
  const user = await launch(aRaceDay(withMain(confirmFitted, 180)), 'run');
  await user.choose('Lean', 'Piston');
  await user.tap('Save');
  await user.tap('Fix this');
  await expect(user.page).toHaveURL(/tune.*runId=/);
});

test('a good run on another needle offers to become the reference, with Undo', async ({
  launch,
}) => {
  const user = await launch(aRaceDay(withMain(confirmFitted, 180, { needle: 'K22' })), 'run');
  await user.choose('Good', 'Piston');
  await user.tap('Save');
  await user.tap('Make it the reference');
  await expect(user.text('K22 DP268 5 Jun 2026 is now the reference')).toBeVisible();
  await user.tap('Undo');
  await expect(user.button(/^Actions for/)).toHaveCount(1);
});
