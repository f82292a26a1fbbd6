import { sampleSeason } from '../../dev/sampleSeason';
import { LIGHT } from '../../src/context/theme/palette';
import { enableOnly } from '../../src/modules/preferences/partsListSlice';
import { addRunOn, aLog, anAir } from '../support/builders';
import { lineThicknesses } from './support/graphPixels';
import { expect, test } from './support/test';

test('a new user is told a size that is sold, and never "you have"', async ({ launch }) => {
  const user = await launch(aLog([{}]), 'adapt');
  await user.typeWeather('17', '50', '1013');
  await expect(user.group('What to fit')).toContainText(
    /Main jet180.*Exact size 181\.0 · the nearest are 180 and 182.*1¼ turns out from closed/,
  );

  await user.tap(/^Tick the jets that you own/);
  await user.find('checkbox', '181').check();
  await user.tap('Back');
  await expect(user.group('What to fit')).toContainText('you have 180 and 181');
});

test('with few jets the richer one is selected, and the standard one is named as lean', async ({
  launch,
}) => {
  const user = await launch(aLog([{}], enableOnly('mainJet', [180, 192])), 'adapt');
  await user.typeWeather('6', '80', '1020');
  await expect(user.find('radio', /^Spillo’s answer 192/)).toBeChecked();
  await expect(user.find('radio', /^Standard correction/)).toHaveText(
    /180, groove 4.*5\.6\s% lean at full throttle/,
  );
  await expect(user.text('The standard correction’s 180 would be lean.')).toBeVisible();
  await user.tap('Create setup');
  await expect(user.group(/^Baseline adapted/)).toContainText('192');
});

test('the lean check follows the steppers, and new air returns to the safe answer', async ({
  launch,
}) => {
  const user = await launch(aLog([{}]), 'adapt');
  await user.typeWeather('20', '50', '1013');
  await user.tap('Decrease Needle clip');
  await expect(user.find('alert')).toContainText(/3\.8\s% lean in the mid range/);
  await user.type({ Temperature: '19' });
  await expect(user.text('Groove 3 from the top')).toBeVisible();
  await expect(user.find('alert')).toHaveCount(0);
});

test('with no groove left, the next atomiser goes in and the needle stays', async ({ launch }) => {
  const user = await launch(aLog([{ carb: { clipPos: 5 }, air: anAir({ tempC: 25 }) }]), 'adapt');
  await user.typeWeather('10', '50', '1013');
  await expect(user.find('img', 'from DP268 to DP270')).toBeVisible();
  await expect(user.find('radio', /^Spillo’s answer 185, groove 5, DP270, ¾ turn/)).toBeChecked();
});

test('with nothing safe in the box, it names what to buy and asks before creating', async ({
  launch,
}) => {
  const user = await launch(aLog([{}], enableOnly('mainJet', [180])), 'adapt');
  await user.typeWeather('6', '80', '1020');
  await expect(user.text(/Buy: Main jet 185\. Then fit 185, groove 4/)).toBeVisible();
  await user.tap('Create setup');
  await expect(user.dialog()).toContainText(/5\.6\s% lean at full throttle/);
  await user.answer('Cancel');
  await user.tap('Create setup');
  await user.answer('Create anyway');
  await expect(user.group(/^Baseline adapted/)).toContainText('180');
});

test('a trip to altitude questions the pressure first, then offers a cautious run', async ({
  launch,
}) => {
  const user = await launch(aLog([{}]), 'adapt');
  await user.typeWeather('25', '20', '1013', '1600');
  await expect(user.find('alert')).toContainText('is high for an altitude of 1600');
  await expect(user.group('What to fit')).toHaveCount(0);

  await user.tap('Sea level (forecast)');
  await expect(user.find('alert')).toContainText(/differs by more than 15\s%/);
  await user.tap('Other options');
  await user.choose(/^Cautious first run/);
  await user.tap('Create setup');
  await expect(user.group(/^Baseline adapted/)).toContainText('170');
});

test('other fuel changes the answer, and stays with the engine', async ({ launch, page }) => {
  const user = await launch(aLog([{}]), 'adapt');
  await user.typeWeather('20', '50', '1013');
  await user.tap(/^Fuel/);
  await user.type({ 'Fuel density': '0,72', 'Oil mix': '20:1' });
  await user.answer('Save');
  await expect(user.find('img', 'from 180 to 182')).toBeVisible();
  await page.reload();
  await expect(user.group('What to fit')).toContainText('180 does not allow for your fuel');
});

test('a lean run richens the answer, says so, and can be left out and taken back', async ({
  launch,
}) => {
  const lean = addRunOn('id-1', {
    piston: 'lean',
    session: { kind: 'heat', number: 2, label: '' },
  });
  const user = await launch(aLog([{}], lean), 'adapt');
  await user.typeWeather('20', '50', '1013');
  await expect(user.find('radio', /^From your runs 182/)).toBeChecked();
  await expect(user.find('radio', /^Standard correction 180/)).toContainText(
    'lean at full throttle',
  );

  await user.tap(/more fuel at full throttle: the piston was lean in Heat 2/);
  await user.find('checkbox', 'Learn from this run').uncheck();
  await user.answer('Close');
  await expect(user.find('radio', /^Standard correction 180/)).toBeChecked();

  await user.tap('The air is the reference’s.');
  await user.find('checkbox', 'Learn from this run').check();
  await user.answer('Close');
  await expect(user.find('img', 'from 180 to 182')).toBeVisible();
});

test('a lean run with no air is shown, and counts once it has its air', async ({ launch }) => {
  const user = await launch(
    aLog([{}], addRunOn('id-1', { detonation: 'light', air: null })),
    'adapt',
  );
  await user.tap('Weather of a setup');
  await user.answer(/^Baseline/);
  await user.tap('Give its air');
  await user.typeWeather('20', '50', '1013');
  await user.answer('Save');
  await expect(user.find('img', 'from 180 to 182')).toBeVisible();
  await expect(user.group('A lean run without air')).toHaveCount(0);
});

test.describe('the graph below the edge of the screen', () => {
  const ways = {
    'the page scrolls': (user) => user.scroll(),
    'the window grows': ({ page }) => page.setViewportSize({ width: 390, height: 1800 }),
    'the tablet is turned': ({ page }) => page.setViewportSize({ width: 1180, height: 820 }),
    'the keyboard’s focus nears it': (user) => user.button('Other options').focus(),
  };
  for (const [way, act] of Object.entries(ways))
    test(`is drawn when ${way}`, async ({ launch, page }) => {
      const user = await launch(aLog([{}]), 'adapt');
      await user.typeWeather('6', '80', '1020');
      await expect(user.group('What to fit')).toBeVisible();
      await expect(user.find('slider')).toHaveCount(0);
      await act(user);
      await expect.poll(() => lineThicknesses(page, LIGHT.edited)).not.toHaveLength(0);
    });
});

for (const width of [320, 360, 390])
  test(`+ stays under the finger at ${width} dp`, async ({ launch, page }) => {
    await page.setViewportSize({ width, height: 1200 });
    const user = await launch(aLog([{}]), 'adapt');
    await user.typeWeather('20', '50', '1013');
    const before = await user.button('Increase Main jet').boundingBox();
    await user.tap('Increase Main jet');
    await expect(user.find('img', 'from 180 to 182')).toBeVisible();
    expect(await user.button('Increase Main jet').boundingBox()).toEqual(before);
  });

test('scrolling leads on to the runs that worked in such air', async ({ launch, page }) => {
  await page.clock.setSystemTime('2026-06-05T10:00Z');
  const user = await launch(sampleSeason({ until: new Date('2026-06-01') }), 'adapt');
  await user.typeWeather('20', '50', '1000');
  await expect(user.group('What to fit')).toBeVisible();
  await user.scroll();
  await expect(user.group('What worked before')).toContainText(/K98, groove \d, DP268/);
});
