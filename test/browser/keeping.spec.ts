import { sampleSeason } from '../../dev/sampleSeason';
import { aLog } from '../support/builders';
import { expect, test } from './support/test';

test('a new phone: back up, delete, restore twice, refuse a truncated file', async ({
  launch,
  page,
}) => {
  const user = await launch(sampleSeason({ until: new Date(), setupCount: 4 }), 'preferences');
  await user.choose('Imperial');
  await expect(user.text('Never backed up')).toBeVisible();
  await user.tap('Delete all data');
  const backup = await user.download(() => user.answer('Back up first'));
  expect(backup.name).toMatch(/^spillo-backup-\d{4}-\d\d-\d\d\.json$/);
  await expect(user.text('Last backup:')).toBeVisible();
  await user.answer('Delete everything');
  await expect(user.text('No setups yet')).toBeVisible();

  await page.reload();
  await user.tap('Restore a backup');
  await user.chooseFile(backup.text);
  await expect(user.dialog()).toContainText(/Setups: 4 to add, 0 to update\s+Notes: 12 to add/);
  await user.answer('Restore');
  await expect(user.group('Lonato baseline')).toContainText('Reference');

  await page.goto('./backup');
  await user.chooseFile(`\ufeff${backup.text}\r\n`);
  await expect(user.text('already has everything')).toBeVisible();
  await user.chooseFile(backup.text.slice(0, 2000));
  await expect(user.find('alert')).toContainText('cut short');
  const again = await user.download(() => user.tap('Back up now'));
  expect(JSON.parse(again.text).notes).toHaveLength(12);
  expect(JSON.parse(again.text).preferences.units).toBe('imperial');
  expect((await user.download(() => user.tap('Export runs'))).text.split('\r\n')).toHaveLength(13);
});

test('a setup is shared as text, and as a file that imports', async ({ launch, page, context }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  const user = await launch(aLog([{}, { name: 'Shared', carb: { mainJet: 172 } }]));
  await user.setupAction('Shared', 'Share as text');
  await expect(user.text('Copied to the clipboard')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toContain('Main jet: 172');

  const file = await user.download(() => user.setupAction('Shared', 'Share as a Spillo file'));
  await user.setupAction('Shared', 'Delete');
  await user.answer('Delete');
  await user.goTo('Preferences');
  await user.tap(/^Backup and export/);
  await user.chooseFile(file.text);
  await user.answer('Restore');
  await expect(user.group('Shared')).toContainText('172');
  await expect(user.group('Baseline')).toContainText('Reference');
});

test('a full disk is shown on every screen until Retry saves', async ({ launch, page }) => {
  const user = await launch(aLog([{}, { name: 'Test' }]));
  await user.flip('storage', 'diskFull');
  await user.setupAction('Test', 'Set as reference');
  await user.tap('Day plan');
  await expect(user.find('alert')).toContainText('Not saved: this device is out of space');
  await user.flip('storage', 'works');
  await user.tap('Retry');
  await expect(user.find('alert')).toHaveCount(0);
  await page.goto('./');
  await expect(user.group('Test')).toContainText('Reference');
});

test('a failed read is an error with Retry, never an empty log', async ({ launch, page }) => {
  const user = await launch(aLog([{}]));
  await user.flip('storage', 'readFails');
  await page.reload();
  await expect(user.text('Your log could not be read')).toBeVisible();
  await user.flip('storage', 'works');
  await user.tap('Retry');
  await expect(user.group('Baseline')).toBeVisible();
});

test('the sample season stays out of the real app, and a long log can be searched', async ({
  launch,
  page,
}) => {
  const user = await launch();
  await user.tap('Load sample season');
  await page.getByLabel('Search by name').fill('sarno hot');
  await expect(user.button(/^Actions for/)).toHaveCount(1);
  await user.setupAction('Sarno, hot final', 'Duplicate');
  await user.find('checkbox', 'Show only the reference').check();
  await expect(user.find('slider')).toHaveAttribute(
    'aria-valuetext',
    '50 %; Lonato baseline 0.994',
  );

  await page.goto('/');
  await expect(user.text('No setups yet')).toBeVisible();
});

test('a double tap cannot confirm what it opened, and going back withdraws the question', async ({
  launch,
  page,
}) => {
  await page.setViewportSize({ width: 820, height: 1250 });
  const user = await launch(aLog([{}]));
  await user.goTo('Preferences');
  const row = await user.button('Delete all data').boundingBox();
  await user.tap('Delete all data');
  const confirm = await user.button('Delete everything').boundingBox();
  await user.answer('Cancel');
  const finger = { x: 410, y: Math.max(row.y, confirm.y) + 4 };
  expect(finger.y, 'the two overlap').toBeLessThan(
    Math.min(row.y + row.height, confirm.y + confirm.height),
  );

  const touch = await page.context().newCDPSession(page);
  const start = Date.now() / 1000 + 1;
  for (const timestamp of [start, start + 0.2]) {
    await touch.send('Input.dispatchTouchEvent', {
      type: 'touchStart',
      touchPoints: [finger],
      timestamp,
    });
    await touch.send('Input.dispatchTouchEvent', {
      type: 'touchEnd',
      touchPoints: [],
      timestamp: timestamp + 0.04,
    });
    await expect(user.dialog()).toBeVisible();
  }

  await page.goBack();
  await expect(user.dialog()).toHaveCount(0);
  await expect(user.group('Baseline')).toBeVisible();
});
