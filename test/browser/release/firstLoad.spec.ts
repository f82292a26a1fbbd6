import { sumBy } from 'es-toolkit';
import { LIGHT } from '../../../src/context/theme/palette';
import { aLog } from '../../support/builders';
import { watchDownloads } from '../support/downloads';
import { lineThicknesses } from '../support/graphPixels';
import { expect, test } from '../support/test';
import { User } from '../support/User';

const WASM = '**/*.wasm';
const PAINTER = '**/assets/painter.worker-*.js';
const ENTRY_SCRIPT = '**/assets/index-*.js';

const expectReferenceLine = (page) =>
  expect.poll(() => lineThicknesses(page, LIGHT.text)).not.toHaveLength(0);

test('the first screen needs at most 1.0 MB, and no Skia', async ({ launch, page }) => {
  const downloads = watchDownloads(page);
  const user = await launch();
  await expect(user.button('Create setup')).toBeVisible();
  await page.waitForLoadState('networkidle');

  const files = await downloads();
  expect(files.filter(({ path }) => path.endsWith('.woff2'))).toHaveLength(3);
  expect(sumBy(files, ({ bytes }) => bytes)).toBeLessThanOrEqual(1_000_000);
});

test('while Skia is on its way, a graph has its frame and figures', async ({ launch, page }) => {
  let arrive;
  const arrival = new Promise((resolve) => (arrive = resolve));
  await page.route(WASM, (route) => arrival.then(() => route.continue()));

  const user = await launch(aLog([{}]));
  await expect(user.text('Loading the lines…')).toBeVisible();
  await expect(user.text('1.00 = common setting')).toBeVisible();
  await user.tap('Tune');
  await user.tap('Increase Needle clip');
  await user.expectDeltas(user.find('main'), ['0.0', '+4.0', '+4.0', '+2.0', '0.0']);

  const frame = await user.find('slider').boundingBox();
  arrive();
  await expectReferenceLine(page);
  expect(await user.find('slider').boundingBox()).toEqual(frame);
});

test.describe('a download that fails', () => {
  test.use({ expectedErrors: /Failed to load resource/ });

  const failOnce = (page, file) => page.route(file, (route) => route.abort(), { times: 1 });

  for (const [name, file] of Object.entries({ Skia: WASM, 'the script that draws': PAINTER }))
    test(`Retry fetches ${name} again, and keeps unsaved work`, async ({ launch, page }) => {
      await failOnce(page, file);
      const user = await launch(aLog([{}]));
      await expect(user.text('The lines did not load.')).toBeVisible();
      await user.tap('Tune');
      await user.tap('Increase Needle clip');

      await user.button('Retry').first().tap();
      await expectReferenceLine(page);
      await expect(user.button('Retry')).toHaveCount(0);
      await user.expectDeltas(user.find('main'), ['0.0', '+4.0', '+4.0', '+2.0', '0.0']);
    });

  test('the page speaks for the app, in the language last used', async ({ launch, page }) => {
    const log = aLog([{}]);
    const user = await launch({ ...log, preferences: { ...log.preferences, language: 'it' } });
    await expect(page.locator('html')).toHaveAttribute('lang', 'it');
    await failOnce(page, ENTRY_SCRIPT);
    await page.reload();
    await expect(user.find('alert')).toContainText('Spillo non si è caricato');
    await user.tap('Riprova');
    await expect(user.group('Baseline')).toBeVisible();
  });

  test.describe('on a first visit', () => {
    test.use({ locale: 'fr-BE' });

    test('the page speaks the device’s language', async ({ page }) => {
      await failOnce(page, ENTRY_SCRIPT);
      await page.goto('/');
      await expect(new User(page).find('alert')).toContainText('Spillo ne s’est pas chargé');
    });
  });
});

test.describe('installed', () => {
  test.use({ serviceWorkers: 'allow' });

  test('the first graph ever shown draws offline, in the app’s fonts', async ({
    launch,
    page,
    context,
  }) => {
    await launch(aLog([{}]), 'preferences');
    await expect
      .poll(() => page.evaluate(async () => (await navigator.serviceWorker.ready).active.state))
      .toBe('activated');

    await context.setOffline(true);
    await page.goto('/');
    await expectReferenceLine(page);
    const loaded = await page.evaluate(async () =>
      [...(await document.fonts.ready)]
        .filter(({ status }) => status === 'loaded')
        .map(({ family }) => family),
    );
    expect(loaded).toEqual(['Barlow-Medium', 'Barlow-SemiBold', 'MaterialDesignIcons']);
  });
});
