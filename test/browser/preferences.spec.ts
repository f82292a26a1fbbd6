import { fr } from '../../src/modules/i18n/locales/fr';
import { it } from '../../src/modules/i18n/locales/it';
import { aLog } from '../support/builders';
import { expect, test } from './support/test';

test.describe('on an Italian device', () => {
  test.use({ locale: 'it-IT' });

  test('the language follows the device, and a change applies at once and stays', async ({
    launch,
    page,
  }) => {
    const user = await launch(aLog([{}]), 'preferences');
    await expect(user.find('heading', it.preferences.title)).toBeVisible();
    await user.choose('Français');
    await user.tap(fr.common.back);
    await expect(user.group('Baseline')).toContainText('1,199');
    await page.reload();
    await expect(user.button(fr.adapt.title)).toBeVisible();
    await expect(page.locator('html')).toHaveAttribute('lang', 'fr');
  });
});

test('the appearance follows the system until one is chosen', async ({ launch, page }) => {
  const user = await launch(undefined, 'preferences');
  await page.emulateMedia({ colorScheme: 'dark' });
  await expect(user.find('heading', 'Preferences')).toHaveCSS('color', 'rgb(241, 239, 234)');
  await user.choose('Light');
  await expect(user.find('heading', 'Preferences')).toHaveCSS('color', 'rgb(27, 29, 33)');
});

test('imperial units are typed and shown, and switching moves nothing', async ({
  launch,
  page,
}) => {
  const user = await launch(aLog([{}, { name: 'Test' }]), 'preferences');
  await user.choose('Imperial');
  await user.tap('Back');
  await user.tap(/^Test/);
  await user.type({ 'Petrol to mix': '2' });
  await expect(user.text('10.2 fl oz')).toBeVisible();
  await user.step('Weather');
  await user.typeWeather('59', '0', '29.92');
  await user.tap('Save');
  await expect(user.group('Test')).toContainText('100.0');

  await user.goTo('Preferences');
  await user.choose('Metric');
  await page.goBack();
  await user.tap(/^Test/);
  await user.step('Weather');
  await expect(user.field('Temperature')).toHaveValue('15');
  await expect(user.field('Pressure')).toHaveValue('1013.21');
});

test('the units for air and pressure follow the system until they are chosen', async ({
  launch,
}) => {
  const user = await launch(aLog([{}]), 'preferences');
  await user.choose('Imperial');
  for (const unit of ['RAD %', 'inHg']) await expect(user.find('radio', unit)).toBeChecked();
  await user.choose('mmHg');
  await user.choose('Density altitude');
  await user.choose('Metric');
  await user.tap('Back');
  await user.tap('Adapt reference');
  await user.tap('Fetch from nearest station');
  await expect(user.group('Air now')).toContainText(/7.°C · 80.% · 755.mmHg · DA.−194.m/);
});

test('the keyboard alone tunes a setup, and a sheet gives the focus back', async ({
  launch,
  page,
}) => {
  const user = await launch(aLog([{}]));
  async function press(target, key = 'Enter') {
    await expect(target).toBeVisible();
    for (
      let tabs = 0;
      tabs < 70 && !(await target.evaluate((node) => node === document.activeElement));
      tabs++
    )
      await page.keyboard.press('Tab');
    await expect(target).toBeFocused();
    await page.keyboard.press(key);
  }

  await press(user.button('Help'));
  await expect(user.dialog()).toContainText('Signs of rich and lean');
  await page.keyboard.press('Escape');
  await expect(user.button('Help')).toBeFocused();

  await press(user.button('Tune'));
  await press(user.picker('Main jet'), 'ArrowDown');
  await press(user.find('checkbox', /^Clip shim/), 'Space');
  await press(user.button('Save'));
  await press(user.button('Overwrite reference'));
  await expect(user.group('Baseline')).toContainText(/182.*K98 \/ 3½/);
});
