import { deleteSetup } from '../../src/modules/logbook/setupEdits';
import { addRunOn, aLog } from '../support/builders';
import { expect, test } from './support/test';

const SPARE = { name: 'Spare base', engine: { brand: 'TM', model: 'KZ10C', name: 'Spare' } };

test('hours count from the runs, against the user’s own limit, until the part is renewed', async ({
  launch,
}) => {
  const user = await launch(
    aLog([{}], addRunOn('id-1', { lapCount: 45, bestLapS: 48 }), addRunOn('id-1')),
  );
  await user.tap(/^Open TM KZ10C/);
  await expect(user.group('Piston')).toContainText(/0\.6\sh.*1 run has no time/);
  await user.tap('Set your limits');
  await user.type({ 'Engine name': 'Race engine', 'Piston limit': '0,5 h' });
  await user.answer('Save');
  await expect(user.group('Piston')).toContainText(/0\.6 of 0\.5\sh.*Your limit is reached/);

  await user.tap('Piston renewed');
  await user.type({ 'Hours already on it': '0.2' });
  await user.answer('Save');
  await expect(user.group('Piston')).toContainText('0.2 of 0.5');
  await expect(user.group('Bottom end')).toContainText('0.6');

  await user.tap(/^Since/);
  await user.answer('Remove this renewal');
  await user.tap('Back');
  await expect(user.group('Engine')).toContainText(/Race engine.*Piston 0\.6/);
});

test('the jet card is shared as text', async ({ launch, page, context }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  const user = await launch(aLog([{}]));
  await user.tap(/^Open TM KZ10C/);
  await user.tap('Share');
  await expect(user.text('Copied to the clipboard')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toContain(
    '1.176–1.201: 180, K98, groove 3, DP268, idle 60, 1½ turns',
  );
});

test('deleting an engine in use asks which takes its setups and runs, with Undo', async ({
  launch,
}) => {
  const user = await launch(aLog([{}, SPARE], addRunOn('id-2')), 'engines');
  await user.tap(/^Spare/);
  await user.tap('Delete engine');
  await expect(user.button('Delete')).toBeDisabled();
  await user.choose(/^TM KZ10C/);
  await user.answer('Delete');
  await expect(user.button(/Piston/)).toHaveText([/^TM KZ10C.*Runs1$/]);
  await user.tap('Undo');
  await expect(user.button(/Piston/)).toHaveText([/^Spare.*Runs1$/, /Runs0$/]);
});

test('an engine with no setup gives no advice, and leads to its first', async ({ launch }) => {
  const user = await launch(aLog([{}, SPARE], deleteSetup('id-2')), 'engines');
  await user.tap(/^Spare/);
  await expect(user.text('Spillo gives no advice for it')).toBeVisible();
  await user.tap('Create setup');
  await expect(user.picker('Model')).toHaveValue('KZ10C');
});
