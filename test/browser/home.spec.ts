import { aLog } from '../support/builders';
import { expect, test } from './support/test';

const SPARE = { brand: 'TM', model: 'K9', name: 'Spare' };
const NINE = [
  {},
  ...['Ampfing', 'Brignoles', 'Cremona', 'Dunois', 'Essay', 'Franciacorta', 'Genk'].map((name) => ({
    name,
  })),
  { name: 'Hahn', engine: SPARE },
];

/** The names on the graph, from its text for screen readers. */
const expectLines = (user, names: string[]) =>
  expect
    .poll(async () =>
      (await user.find('slider').getAttribute('aria-valuetext')).match(/[A-Z][a-z ]*[a-z]/g).sort(),
    )
    .toEqual(names);

test('a ninth line hides the oldest, and says so', async ({ launch }) => {
  const user = await launch(aLog(NINE));
  await user.setupAction('Baseline', 'Duplicate');
  await expect(user.text('“Ampfing” is now hidden')).toBeVisible();
  await expect(user.find('slider')).not.toHaveAttribute('aria-valuetext', /Ampfing/);
});

test('Compare and Hide all thin the graph, with Undo', async ({ launch }) => {
  const user = await launch(aLog(NINE.slice(0, 3)));
  await user.tap('Compare with the reference', user.group('Ampfing'));
  await expect(user.find('slider')).toBeInViewport();
  await expectLines(user, ['Ampfing', 'Baseline']);
  await user.tap('Undo');
  await expectLines(user, ['Ampfing', 'Baseline', 'Brignoles']);
  await user.tap('Hide all');
  await expectLines(user, ['Baseline']);
});

test('search and engine filter reach the graph, and give way to a setup just saved', async ({
  launch,
}) => {
  const user = await launch(aLog(NINE));
  const search = user.page
    .getByLabel('Search by name, engine or track')
    .and(user.page.locator('input'));
  await search.fill('genk');
  await expectLines(user, ['Baseline', 'Genk']);

  await user.tap(/^Genk/);
  await user.type({ 'Setup name': 'Mariembourg' });
  await user.tap('Save');
  await expect(search).toHaveValue('');

  await user.tap('Setups of: All engines');
  await user.choose('Spare');
  await expectLines(user, ['Baseline', 'Hahn']);
});

test('the graph’s view outlasts turning the phone and a restart', async ({ launch, page }) => {
  const user = await launch(aLog([{}]));
  await user.tap('Graph view: Index');
  await user.choose('Against reference');
  await page.setViewportSize({ width: 844, height: 390 });
  await expect(user.button('Graph view: Against reference')).toBeVisible();
  await page.reload();
  await expect(user.button('Graph view: Against reference')).toBeVisible();
});
