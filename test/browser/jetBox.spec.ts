import { STANDARD_CARB, withNeedle } from '../../src/modules/jetting/carb';
import { enableOnly } from '../../src/modules/preferences/partsListSlice';
import { aLog, OWN_NEEDLE } from '../support/builders';
import { expect, test } from './support/test';

test('"Other size…" ticks a jet without leaving the form', async ({ launch }) => {
  const user = await launch(aLog([{}]), 'tune/id-1');
  expect((await user.options('Main jet')).slice(-2)).toEqual(['200', 'Other size…']);
  await user.pick('Main jet', 'Other size…');
  await user.find('checkbox', '181').click();
  await expect(user.picker('Main jet')).toHaveValue('181');
  await expect(user.text('not in your parts list')).toHaveCount(0);
  await user.tap('Reset');
  expect(await user.options('Main jet')).toContain('181');
});

test('a part that is no longer in the box stays, and an empty list leads to the parts', async ({
  launch,
}) => {
  const user = await launch(aLog([{}], enableOnly('mainJet', [])));
  await expect(user.group('Baseline')).toContainText('Main jet 180: not in your parts list');
  await user.tap(/^Baseline/);
  await user.step('Carburettor');
  await expect(user.text('not in your parts list')).toBeVisible();

  await user.tap('Open jet box');
  await user.tap('Range…');
  await user.pick('From', '190');
  await user.pick('To', '182');
  await user.tap('Only these');
  await user.tap('Back');
  await expect.poll(() => user.options('Main jet')).toEqual(['180', '185', '190', 'Other size…']);
});

test('Undo restores a list after "Only these" twice, and atomisers step by one', async ({
  launch,
}) => {
  const user = await launch(aLog([], enableOnly('atomiser', ['DQ264'])), 'parts?part=atomiser');
  const ticked = user.page.getByRole('checkbox', { checked: true });
  await user.tap('Range…');
  await user.pick('To', 'DP260');
  await user.button('Only these').press('Enter');
  await user.button('Only these').press('Enter');
  await expect(ticked).toHaveText(['DP258', 'DP259', 'DP260']);
  await user.tap('Undo');
  await expect(ticked).toHaveText(['DQ264']);
});

test('needles can be searched', async ({ launch }) => {
  const user = await launch(undefined, 'parts?part=needle');
  await user.find('searchbox', 'Search needles').fill('k 98');
  await expect(user.find('checkbox')).toHaveText([/^K98/]);
  await user.find('checkbox').uncheck();
  await expect(user.text('93 of 94')).toBeVisible();
});

test('a needle of one’s own is checked, simulated, and outlives its removal', async ({
  launch,
  page,
}) => {
  const user = await launch(aLog([{}, { name: 'Test' }]), 'tune/id-2');
  await user.tap('Add your own needle');
  await user.type({
    'Needle name': 'X23',
    'Shank diameter': '2,5',
    'Tip diameter': '2.5',
    'Taper length': '42',
    'Overall length': '73.5',
  });
  await expect(user.find('alert')).toHaveText('The tip must be thinner than the shank');
  await user.type({ 'Tip diameter': '1.8' });
  await user.choose('4');
  await user.tap('Save');

  await user.tap('Needle: K98');
  await user.find('searchbox').fill('x2');
  await user.answer(/^X23/);
  await user.tap('Save');
  await expect(user.group('Test')).toContainText('X23 / 3');

  await page.goto('./parts?part=needle');
  await user.tap('Remove X23');
  await expect(user.dialog()).toContainText('1 setup uses it');
  await user.answer('Remove');
  await expect(user.button('Put X23 back in the box')).toBeVisible();
  await user.tap('Back');
  await page.reload();
  await expect(user.group('Test')).toContainText('Needle X23: not in your parts list');
  await user.expectDeltas(user.group('Test'), ['0.0', '+14.7', '+7.9', '+3.7', '+1.4']);
});

test('a needle that lives on in a setup goes back in the box, and is corrected everywhere', async ({
  launch,
}) => {
  const log = aLog([{ carb: withNeedle(STANDARD_CARB, OWN_NEEDLE) }]);
  const user = await launch(log, 'parts?part=needle');
  await user.tap('Add your own needle');
  await user.type({ 'Needle name': 'MINE' });
  await user.tap('Put Mine back in the box');

  await user.tap('Edit Mine');
  await expect(user.field('Overall length')).toHaveValue('73.5');
  await user.type({ 'Needle name': 'U16', 'Overall length': '68' });
  await user.tap('Save');
  await user.answer('Correct everywhere');
  await expect(user.text(/68\smm long/)).toBeVisible();
  await user.tap('Back');
  await expect(user.group('Baseline')).toContainText('U16 / 3');
  await expect(user.text('not in your parts list')).toHaveCount(0);
});
