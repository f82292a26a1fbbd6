import { enableOnly } from '../../src/modules/preferences/partsListSlice';
import { aLog, CLUB_BOX } from '../support/builders';
import { expect, test } from './support/test';

const TWO_SETUPS = [{}, { name: 'Test' }];

test('the graph stays in view and follows each part; reset and save', async ({ launch, page }) => {
  const user = await launch(aLog(TWO_SETUPS));
  await user.tap('Tune', user.group('Test'));
  await user.tap('Decrease Slide');
  await expect(user.find('slider')).toBeInViewport({ ratio: 0.99 });
  await user.expectDeltas(user.find('main'), ['+3.1', '0.0', '0.0', '0.0', '0.0']);
  await user.tap('Reset');

  await user.tap('Increase Needle clip');
  await user.find('slider').focus();
  await page.keyboard.press('ArrowRight');
  await expect(user.find('slider')).toHaveAttribute(
    'aria-valuetext',
    '55 %; Edited +4.0 %; Saved 0.0 %; Reference 0.0 %',
  );
  const { width } = await user.find('slider').boundingBox();
  await user.find('slider').tap({ position: { x: width - 8, y: 60 } });
  await expect(user.group('Needle in its atomiser')).toContainText(
    /at 100 % throttle.*K98 in DP268: Ø 2\.03 mm/,
  );

  await user.tap('Save');
  await user.expectDeltas(user.group('Test'), ['0.0', '+4.0', '+4.0', '+2.0', '0.0']);
});

test('needles are listed lean to rich with what each would do', async ({ launch }) => {
  const user = await launch(aLog(TWO_SETUPS, enableOnly('needle', CLUB_BOX.needles)), 'tune/id-2');
  await user.tap('Needle: K98');
  await expect(user.button(/^K\d/, user.dialog())).toHaveText([
    /^K21/,
    /^K98Fitted/,
    /^K22/,
    /^K28/,
    /^K23/,
  ]);
  await user.expectDeltas(user.button(/^K23/), ['0.0', '+14.7', '+7.9', '+3.7', '+1.4']);
  await user.answer(/^K23/);
  await user.tap('Save as new');
  await expect(user.group('Test copy')).toContainText('K23 / 3');
  await expect(user.group('Test')).toContainText('K98 / 3');
});

test('"What changed" gives each difference its own effect', async ({ launch }) => {
  const user = await launch(
    aLog([
      { carb: { mainJet: 160 } },
      { name: 'Test', carb: { mainJet: 155, floatLevelMm: 9, atomiser: 'DQ268' } },
    ]),
    'tune/id-2',
  );
  await user.choose('What changed');
  await user.expectDeltas(user.group('Main jet'), ['0.0', '0.0', '0.0', '−2.7', '−6.2']);
  await expect(user.group('Float level')).toContainText('Recorded, not simulated');
  await expect(user.group('Atomiser')).toContainText('not modelled at full throttle');
});

test('the advisor builds a wish from the box, or names the part that is missing', async ({
  launch,
}) => {
  const box = [enableOnly('mainJet', [178, 180, 182]), enableOnly('needle', ['K98'])];
  const user = await launch(aLog(TWO_SETUPS, ...box), 'tune/id-2');
  await user.choose('Advisor');
  await user.pick('Idle band: off the corner', '4 % richer');
  await expect(user.group('Build 1')).toContainText('Close ½ turn, richer');
  await user.tap('Try it', user.group('Build 1'));
  expect(await user.options('Main band: top end')).not.toContain('4 % leaner');

  await user.pick('Main band: top end', '8 % richer');
  await expect(user.find('alert')).toContainText('This one would: Main jet 187');
  await user.tap('Save');
  await user.expectDeltas(user.group('Test'), ['+4.1', '0.0', '0.0', '0.0', '0.0']);
});

test('a needle of one’s own is checked, simulated, and outlives its removal', async ({
  launch,
  page,
}) => {
  const user = await launch(aLog(TWO_SETUPS), 'tune/id-2');
  await user.tap('Add your own needle');
  await user.type({
    'Needle name': 'X23',
    'Shank diameter': '2,5',
    'Tip diameter': '2.5',
    'Taper length': '42',
  });
  await expect(user.find('alert')).toHaveText('The tip must be thinner than the shank');
  await user.type({ 'Tip diameter': '1.8' });
  await user.choose('4');
  await user.tap('Save');

  await user.tap('Needle: K98');
  await user.dialog().getByLabel('Search').fill('x2');
  await user.answer(/^X23/);
  await user.tap('Save');
  await expect(user.group('Test')).toContainText('X23 / 3');

  await page.goto('./parts?part=needle');
  await user.tap('Remove X23');
  await expect(user.dialog()).toContainText('1 setup uses it');
  await user.answer('Remove');
  await user.tap('Back');
  await page.reload();
  await expect(user.group('Test')).toContainText('Needle X23: not in your parts list');
  await user.expectDeltas(user.group('Test'), ['0.0', '+14.7', '+7.9', '+3.7', '+1.4']);
});
