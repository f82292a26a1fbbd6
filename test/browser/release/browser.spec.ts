import { readdir, readFile } from 'node:fs/promises';
import { sampleSeason } from '../../../dev/sampleSeason';
import { backupFile } from '../../../src/modules/backup/backupFile';
import { aLog } from '../../support/builders';
import { expect, test } from '../support/test';
import { User } from '../support/User';

test('a second tab waits, then takes over with the first one’s work', async ({
  launch,
  page,
  context,
}) => {
  const first = await launch(aLog([{}]));
  const second = new User(await context.newPage());
  await second.page.goto('/');
  await expect(second.text('Spillo is open in another tab')).toBeVisible();

  await page.bringToFront();
  await first.setupAction('Baseline', 'Duplicate');
  await expect(first.group('Baseline copy')).toBeVisible();
  await page.close();
  await expect(second.group('Baseline copy')).toBeVisible();
});

test('a browser whose storage is really full says so, and saves once there is room', async ({
  launch,
  page,
  context,
  baseURL,
}) => {
  const devtools = await context.newCDPSession(page);
  const limitTo = (quotaSize?: number) =>
    devtools.send('Storage.overrideQuotaForOrigin', { origin: new URL(baseURL).origin, quotaSize });
  await limitTo(200_000);
  const user = await launch(undefined, 'backup');
  await user.chooseFile(
    backupFile(sampleSeason({ until: new Date(), setupCount: 300 }), new Date()).text,
  );
  await user.tap('Restore');
  await expect(user.text('your log is as it was')).toBeVisible();

  await limitTo();
  await user.tap('Restore');
  await expect(user.text('Your log is restored')).toBeVisible();
  await expect(user.find('alert')).toHaveCount(0);
  await page.reload();
  await expect(user.group('Lonato baseline')).toContainText('Reference');
});

test('back, forward and reload keep to the screen', async ({ launch, page }) => {
  const user = await launch(aLog([{}]));
  await user.tap('Notes');
  await page.goBack();
  await expect(user.group('Baseline')).toBeVisible();
  await page.goForward();
  await page.reload();
  await expect(page).toHaveTitle('Notes');
  await user.tap('Back');
  await expect(user.group('Baseline')).toBeVisible();

  await page.goto('/tune/constructor');
  await expect(user.text('This is no longer in your log')).toBeVisible();
});

test.describe('installed', () => {
  test.use({ serviceWorkers: 'allow' });

  test('it starts with no network, and asks for persistent storage', async ({
    launch,
    page,
    context,
  }) => {
    await page.addInitScript(() => {
      navigator.storage.persist = async () => Boolean(sessionStorage.setItem('asked', 'yes'));
    });
    const user = await launch(aLog([{}]));
    expect(await (await page.request.get('/manifest.webmanifest')).json()).toMatchObject({
      name: 'Spillo',
      display: 'standalone',
    });
    expect(await page.evaluate(() => sessionStorage.getItem('asked'))).toBe('yes');
    await expect
      .poll(() => page.evaluate(async () => (await navigator.serviceWorker.ready).active.state))
      .toBe('activated');

    await context.setOffline(true);
    expect((await page.goto('/adapt')).fromServiceWorker()).toBe(true);
    await user.typeWeather('6', '80', '1020');
    await expect(user.find('img', 'from 180 to 185')).toBeVisible();
  });
});

test('the browser going offline disables Fetch', async ({ launch, context }) => {
  const user = await launch(aLog([{}]), 'adapt');
  await user.page.waitForLoadState('networkidle');
  await context.setOffline(true);
  await expect(user.button('Offline – enter values manually')).toBeDisabled();
  await context.setOffline(false);
  await expect(user.button('Fetch from nearest station')).toBeEnabled();
});

test.describe('where Skia cannot start', () => {
  test.use({ expectedErrors: /./ });

  test('having no canvas for a worker costs only the graph', async ({ launch, page }) => {
    await page.addInitScript(() =>
      Object.assign(HTMLCanvasElement.prototype, { transferControlToOffscreen: undefined }),
    );
    const user = await launch(aLog([{}]));
    await expect(user.text('This device cannot draw the graph')).toBeVisible();
    await user.tap('Tune');
    await user.tap('Increase Needle clip');
    await user.expectDeltas(user.find('main'), ['0.0', '+4.0', '+4.0', '+2.0', '0.0']);
  });
});

test('the build holds no stand-in and no sample data', async () => {
  const scripts = (await readdir('dist', { recursive: true })).filter((file) =>
    /\.(js|html)$/.test(file),
  );
  const texts = await Promise.all(scripts.map((file) => readFile(`dist/${file}`, 'utf8')));
  expect(texts.some((text) => text.includes('Adapt reference'))).toBe(true);
  expect(
    scripts.filter((_, index) => /Lonato baseline|Montichiari|spillo-dev/.test(texts[index])),
  ).toEqual([]);
});

test('a log of several pages of storage opens whole', async ({ launch }) => {
  const log = sampleSeason({ until: new Date('2026-06-01'), setupCount: 200, runCount: 1000 });
  const user = await launch(log, 'backup');
  const { setups, runs } = JSON.parse((await user.download(() => user.tap('Back up now'))).text);
  const byId = (records) => Object.fromEntries(records.map((record) => [record.id, record]));
  expect(byId(setups)).toEqual(log.logbook.setups);
  expect(byId(runs)).toEqual(log.logbook.runs);
});
