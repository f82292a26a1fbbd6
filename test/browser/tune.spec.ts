import { deleteSetup } from '../../src/modules/logbook/setupEdits';
import { enableOnly } from '../../src/modules/preferences/partsListSlice';
import { addRunOn, aLog, anAir, CLUB_BOX } from '../support/builders';
import { fitIn } from './support/fitIn';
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
    /^K98Chosen/,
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

test('"What changed" still lists the differences while the parts do not go together', async ({
  launch,
}) => {
  const user = await launch(aLog([{ carb: { clipPos: 5 } }]), 'tune/id-1');
  await user.tap('Decrease Needle');
  await user.choose('What changed');
  await expect(user.text('1 difference')).toBeVisible();
  await expect(user.find('alert')).toHaveText('These parts do not go together.');
  await expect(user.button('I fitted this')).toBeDisabled();
});

test('+ on an atomiser never crosses to a leaner series', async ({ launch }) => {
  const user = await launch(aLog([{}], enableOnly('atomiser', ['DP268', 'DQ264'])), 'tune/id-1');
  await expect(user.button('Increase Atomiser')).toBeDisabled();
  await user.tap('Atomiser: DP268');
  await user.answer(/^DQ264/);
  await expect(user.button('Atomiser: DQ264')).toBeVisible();
});

test('the advisor keeps a jet set by hand, and shows a missing part with all that goes with it', async ({
  launch,
}) => {
  const box = [enableOnly('mainJet', [180, 188]), enableOnly('needle', ['K98'])];
  const user = await launch(aLog(TWO_SETUPS, ...box), 'tune/id-2');
  await user.pick('Main jet', '188');
  await user.choose('Advisor');
  await user.pick('Mid range', '4 % richer');
  await expect(user.group('Option 1')).toContainText('Groove 4 from the top');
  await user.tap('Try it', user.group('Option 1'));
  expect(await user.options('Top end')).not.toContain('4 % leaner');

  await user.pick('Top end', '8 % richer');
  await expect(user.group(/^Option/).last()).toContainText(
    /With a part to buy.*Not in your jet box: Main jet 195.*195, K98, groove 4, DP268/,
  );
  await user.tap('Save');
  await expect(user.group('Test')).toContainText(/188.*K98 \/ 4/);
});

test('a leaner step shows its true size', async ({ launch }) => {
  const user = await launch(aLog([{ carb: { mainJet: 155 } }]), 'tune/id-1');
  await user.choose('Advisor');
  await user.tap('Decrease Top end');
  await expect(user.group('Option 1')).toContainText(
    /3.8 % leaner at full throttle.*A bigger step/,
  );
});

test('other parts on screen end certainty at once, and "I fitted this" brings it back', async ({
  launch,
  page,
}) => {
  await page.clock.setSystemTime('2026-06-05T09:00Z');
  page.on('dialog', (dialog) => dialog.accept());
  const user = await launch(aLog([{}], fitIn('id-1')), 'tune/id-1');
  await user.tap('Increase Main jet');
  await user.tap('Reset');
  await expect(user.button('Fitted')).toBeVisible();

  await user.tap('Increase Main jet');
  await expect(user.button('I fitted this')).toBeEnabled();
  await page.reload();
  await expect(user.picker('Main jet')).toHaveValue('180');
  await expect(user.button('I fitted this')).toBeEnabled();

  await user.tap('Increase Main jet');
  await user.tap('I fitted this');
  await user.tap('Back');
  await expect(user.text(/^Fitted at/)).toBeVisible();
  await expect(user.text(/^182$/)).toBeVisible();
});

test.describe('Fix this', () => {
  const LEAN_MID = { feel: { idle: null, needle: 'lean', main: null } };
  const fix = (launch, log) => launch(log, `tune?runId=${Object.keys(log.logbook.runs)[0]}`);

  test('shows the fix without scrolling, and gives the true reason before saving', async ({
    launch,
  }) => {
    const user = await fix(
      launch,
      aLog([{}], addRunOn('id-1', { ...LEAN_MID, air: anAir({ tempC: 8 }) })),
    );
    await expect(user.text('Groove 4 from the top')).toBeInViewport({ ratio: 0.99 });
    await expect(user.button('I fitted this')).toBeDisabled();
    await user.tap('Try it', user.group('Option 1'));
    await expect(user.find('slider')).toHaveAttribute('aria-valuetext', /Edited −0.5 %.*−4.3 %/);

    await user.tap('Save');
    await expect(user.dialog()).toContainText(/Change your reference\?.*This run was in other air/);
    await expect(user.dialog()).not.toContainText('other parts');
    await user.answer('Save as new');
    await expect(user.group('Baseline')).toContainText(/K98 \/ 3.*1.199/);
    await expect(user.group('Baseline copy')).toContainText(/K98 \/ 4.*1.253/);
  });

  test('works with no setup and no air, and asks for the air only to save', async ({ launch }) => {
    const run = addRunOn('id-2', { ...LEAN_MID, air: null });
    const user = await fix(launch, aLog(TWO_SETUPS, run, deleteSetup('id-2')));
    await user.tap('Try it', user.group('Option 1'));
    await expect(user.button('Save')).toHaveCount(0);
    await user.tap('Save as new');
    await user.answer('Enter the air');
    await user.typeWeather('8', '50', '1013');
    await user.answer('Save');
    await user.tap('Save as new');
    await expect(user.group('TM KZ10C').last()).toContainText(/K98 \/ 4.*1.253/);
  });
});
