import { readFileSync } from 'node:fs';
import { sampleSeason } from '../../dev/sampleSeason';
import { backupFile } from '../../src/modules/backup/backupFile';
import { addRunOn, addSetup, aLog } from '../support/builders';
import { aDevice, editSetup } from '../support/devices';
import { seedStorage } from './support/seedStorage';
import { expect, test } from './support/test';

const fixture = (name) => readFileSync(`test/fixtures/${name}.json`, 'utf8');
const backupText = (state) => backupFile(state, new Date()).text;

test('a new phone: back up, delete, restore twice, refuse a truncated file', async ({
  launch,
  page,
}) => {
  const user = await launch(sampleSeason({ until: new Date(), runCount: 12 }), 'preferences');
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
  await expect(user.find('checkbox', '4 setups')).toBeChecked();
  await expect(user.find('checkbox', '12 runs')).toBeChecked();
  await user.tap('Restore');
  await expect(user.group('Lonato baseline')).toContainText('Reference');

  await page.goto('./backup');
  await expect(user.text('Last backup:')).toBeVisible();
  await user.chooseFile(`\ufeff${backup.text}\r\n`);
  await expect(user.text('already has everything')).toBeVisible();
  await page.setViewportSize({ width: 320, height: 480 });
  await user.chooseFile(backup.text.slice(0, 2000));
  await expect(user.find('alert')).toContainText('cut short');
  await expect(user.find('alert')).toBeInViewport({ ratio: 1 });
  const again = await user.download(() => user.tap('Back up now'));
  expect(JSON.parse(again.text).runs).toHaveLength(12);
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
  await user.tap('Add to my log');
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

test('the sample season stays out of the real app', async ({ launch, page }) => {
  const user = await launch();
  await user.tap('Load sample season');
  await user.group('Lonato baseline').waitFor();
  await page.goto('/');
  await expect(user.text('No setups yet')).toBeVisible();
});

test('another device’s backup: what differs, going back, choosing, and Undo', async ({
  launch,
  page,
}) => {
  const start = aLog([{}, { name: 'Wet' }]);
  const [mine, theirs] = [aDevice('a', start), aDevice('b', start)];
  mine.dispatch(editSetup('id-1', { carb: { mainJet: 178 } }));
  mine.dispatch(editSetup('id-2', { carb: { mainJet: 150 } }));
  theirs.dispatch(editSetup('id-1', { carb: { mainJet: 185 } }));
  theirs.dispatch(addSetup({ name: 'Unwanted' }));

  const user = await launch(mine.getState(), 'preferences');
  await user.tap(/^Backup and export/);
  for (const goBack of [() => user.tap('Back'), () => page.goBack(), () => user.tap('Cancel')]) {
    await user.chooseFile(backupText(theirs.getState()));
    await expect(
      user.find('img', 'Main jet: 178 here, 185 in the file', user.group('Baseline')),
    ).toBeVisible();
    // Hovering waits for the screen to settle, as no user goes back within its first frame.
    await user.button('Cancel').hover();
    await goBack();
    await expect(user.find('heading', 'Backup and export')).toBeVisible();
    await expect(page).toHaveURL(/backup$/);
  }

  await user.chooseFile(backupText(theirs.getState()));
  await expect(user.find('checkbox', /^Wet/)).not.toBeChecked();
  await user.find('checkbox', /^Wet/).check();
  await user.find('checkbox', /^Unwanted/).uncheck();
  await user.tap('Restore');
  await expect(user.text('Your log is restored')).toBeVisible();
  await expect(user.group('Baseline')).toContainText([/Reference.*178/, /Other version.*185/]);
  await expect(user.group('Wet')).toContainText('180');
  await expect(user.group('Unwanted')).toHaveCount(0);

  await user.tap('Undo');
  await expect(user.group('Wet')).toContainText('150');
  await expect(user.group('Baseline')).toHaveCount(1);
});

test('a full disk neither restores nor deletes, and a backup stays whole', async ({ launch }) => {
  const user = await launch(aLog([{}], addRunOn('id-1')), 'preferences');
  await user.flip('storage', 'diskFull');
  await user.tap('Delete all data');
  await user.answer('Delete everything');
  await expect(user.text('Nothing was deleted')).toBeVisible();
  const backup = await user.download(() => user.tap('Back up now'));
  expect(JSON.parse(backup.text).runs).toHaveLength(1);

  await user.tap(/^Backup and export/);
  await user.chooseFile(backupText(aLog([{}, { name: 'Wet' }])));
  await user.tap('Restore');
  await expect(user.text('your log is as it was')).toBeVisible();
  await expect(user.text('Your log is restored')).toHaveCount(0);
});

test('a log of Spillo 1.0 opens, and its backup repairs a damaged note', async ({
  launch,
  page,
  baseURL,
}) => {
  await seedStorage(page, baseURL, { ...JSON.parse(fixture('format-1.store')), 'notes/id-4': '{' });
  const user = await launch(undefined, 'backup');
  await expect(user.find('alert')).toContainText('1 entrée endommagée');
  await user.chooseFile(fixture('format-1.backup'), 'Choisir un fichier');
  await expect(user.find('checkbox')).toHaveText([/Finale/]);
  await user.tap('Restaurer');
  await expect(user.group('Gelée à Alcañiz')).toBeVisible();
  await expect(user.text('endommagée')).toHaveCount(0);
});
