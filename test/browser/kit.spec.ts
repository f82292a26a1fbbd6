import { sampleSeason } from '../../dev/sampleSeason';
import { expect, test } from './support/test';

const season = () => sampleSeason({ until: new Date('2026-06-01'), setupCount: 4 });

/** A point in a control, at a share of its height. */
async function pointIn(control, down = 0.5): Promise<[number, number]> {
  await control.hover();
  const { x, y, width, height } = await control.boundingBox();
  return [x + width / 2, y + down * height];
}

/** The taps carry their own times, so a busy machine cannot stretch the gap. */
async function tapTwice(page, [x, y], gapMs, between = async () => {}) {
  const devtools = await page.context().newCDPSession(page);
  const start = Date.now();
  async function tap(ms) {
    const timestamp = (start + ms) / 1000;
    await devtools.send('Input.dispatchTouchEvent', {
      type: 'touchStart',
      touchPoints: [{ x, y }],
      timestamp,
    });
    await devtools.send('Input.dispatchTouchEvent', {
      type: 'touchEnd',
      touchPoints: [],
      timestamp,
    });
  }
  await tap(0);
  await Promise.all([between(), page.waitForTimeout(gapMs)]);
  await tap(gapMs);
}

for (const [down, gapMs] of [
  [0.9, 480],
  [0.9, 900],
  [0.6, 2000],
]) {
  test(`a second tap after ${gapMs} ms on "Back up first" deletes nothing`, async ({
    launch,
    page,
  }) => {
    const user = await launch(season());
    await user.goTo('Preferences');
    await user.tap('Delete all data');
    const point = await pointIn(user.button('Back up first'), down);
    await page.waitForTimeout(500);
    await tapTwice(page, point, gapMs, async () => {
      await expect(user.button('Back up first')).toBeHidden();
      await expect(user.button('Delete everything')).toBeEnabled();
    });
    await user.answer('Cancel');
    await user.tap('Back');
    await expect(user.text('Lonato baseline').first()).toBeVisible();
  });
}

test('a double tap turns one page of the wizard, and steps a part twice', async ({
  launch,
  page,
}) => {
  const user = await launch();
  await user.tap('Create setup');
  await tapTwice(page, await pointIn(user.button('Next')), 200);
  await expect(user.find('tab', /^Carburettor/)).toHaveAttribute('aria-selected', 'true');

  await user.pick('Main jet', '170');
  const sizes = await user.options('Main jet');
  await tapTwice(page, await pointIn(user.button('Increase Main jet')), 200);
  await expect(user.picker('Main jet')).toHaveValue(sizes[sizes.indexOf('170') + 2]);
});

test('Enter leads from one number to the next', async ({ launch, page }) => {
  const user = await launch();
  await user.tap('Create setup');
  await user.step('Weather');
  await user.field('Temperature').click();
  await page.keyboard.press('Enter');
  await expect(user.field('Humidity')).toBeFocused();
});

test('a dialog gives the focus to its title, and hands it back', async ({ launch, page }) => {
  const user = await launch(season());
  await user.goTo('Preferences');
  await user.button('Delete all data').press('Enter');
  await expect(user.find('heading', 'Delete all data?')).toBeFocused();
  await page.keyboard.press('Escape');
  await expect(user.button('Delete all data')).toBeFocused();
});

test.describe('the browser’s Back', () => {
  /** `page.goBack` would wait for a navigation, and `history.back` is not the user's doing. */
  async function pressBack(page) {
    const devtools = await page.context().newCDPSession(page);
    const { currentIndex, entries } = await devtools.send('Page.getNavigationHistory');
    await devtools.send('Page.navigateToHistoryEntry', { entryId: entries[currentIndex - 1].id });
  }

  test('closes a sheet or a dialog, and only then the screen', async ({ launch, page }) => {
    const user = await launch(season());
    await user.goTo('Preferences');
    for (const opener of ['Help', 'Delete all data']) {
      await user.tap(opener);
      await expect(user.dialog()).toBeVisible();
      await pressBack(page);
      await expect(user.dialog()).toBeHidden();
      await expect(user.find('heading', 'Preferences')).toBeVisible();
      await expect(page).toHaveURL(/preferences$/);
    }
    await pressBack(page);
    await expect(user.find('heading', 'Spillo')).toBeVisible();
  });

  test('closes a sheet on the first screen, and only then leaves', async ({ launch, page }) => {
    const user = await launch();
    await user.tap('Help');
    await expect(user.dialog()).toBeVisible();
    await pressBack(page);
    await expect(user.dialog()).toBeHidden();
    await user.tap('Create setup');
    await user.tap('Close');
    await expect(page).toHaveURL(/dev\/?$/);
    await expect(user.text('No setups yet')).toBeVisible();
    await pressBack(page);
    await expect(page).toHaveURL('about:blank');
  });

  test('still asks before it discards a form', async ({ launch, page }) => {
    const user = await launch();
    await user.tap('Create setup');
    await user.type({ 'Setup name': 'Heat 2' });
    await pressBack(page);
    await user.answer('Keep editing');
    await expect(user.field('Setup name')).toHaveValue('Heat 2');
  });
});

test.describe('on a small phone', () => {
  test.use({ viewport: { width: 320, height: 480 } });

  test('a refusal scrolls into view', async ({ launch }) => {
    const user = await launch();
    await user.tap('Restore a backup');
    await user.chooseFile('{"format"');
    await expect(user.find('alert')).toBeInViewport({ ratio: 1 });
  });

  test('a long sheet scrolls under its header', async ({ launch, page }) => {
    const user = await launch();
    await user.tap('Help');
    const lastHeading = user.find('heading', undefined, user.dialog()).last();
    await user.button('Close').hover();
    await lastHeading.scrollIntoViewIfNeeded();
    await expect(lastHeading).toBeInViewport();
    await page.touchscreen.tap(...(await pointIn(user.button('Close'))));
    await expect(user.dialog()).toBeHidden();
  });
});
