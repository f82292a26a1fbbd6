import { addRunOn, aLog, aTrack } from '../support/builders';
import { expect, test } from './support/test';

const run = (setupId, moment, label, fields) =>
  addRunOn(setupId, {
    ranAt: `2026-${moment}:00.000Z`,
    session: { kind: null, number: null, label },
    text: '',
    ...fields,
  });

const SEASON = aLog(
  [
    { track: aTrack() },
    { name: 'South', engine: { brand: 'TM', model: 'K9' }, track: aTrack({ name: 'Sarno' }) },
  ],
  run('id-2', '05-10T08:00', 'FP0', { bestLapS: 61.2, surface: 'wet', text: 'Piste détrempée' }),
  run('id-1', '06-01T08:00', 'FP1', { bestLapS: 47.91, peakExhaustC: 600, carb: { mainJet: 185 } }),
  run('id-1', '06-01T09:00', 'FP2', { bestLapS: 47.25, peakExhaustC: 630 }),
  run('id-1', '06-01T10:00', 'FP3', {
    bestLapS: 47.62,
    peakExhaustC: 615,
    carb: { mainJet: 175 },
    detonation: 'light',
  }),
);

const rows = (user) => user.button(/FP\d/);

test('the fastest run, the detonation and the exhaust’s chart are each two taps from home', async ({
  launch,
  page,
}) => {
  const user = await launch(SEASON);
  await user.tap('Logbook');
  await expect(rows(user)).toHaveText([/FP3.*check the piston/, /FP2/, /FP1/, /FP0/]);

  await user.choose('Fastest');
  await expect(rows(user)).toHaveText([/FP2.*47\.25/]);
  await user.choose('Detonated');
  await expect(rows(user)).toHaveText([/FP3/]);
  await expect(user.find('heading', '1 Jun 2026 · South Garda')).toBeVisible();

  await user.choose('Chart');
  const chart = user.find('slider', /The leanest gave 615\s°C, and the richest 600\s°C/);
  await chart.press('ArrowRight');
  await page.keyboard.press('Enter');
  await expect(user.field('Best lap')).toHaveValue('47.62');
});

test('search and filters narrow the runs', async ({ launch, page }) => {
  const user = await launch(SEASON, 'logbook');
  const search = page.getByPlaceholder('Search notes');
  await search.fill('sarno DETREMP');
  await expect(rows(user)).toHaveText([/FP0/]);
  await search.fill('');

  await user.tap('Engine: All engines');
  await user.choose('TM KZ10C');
  await expect(rows(user)).toHaveCount(3);
  await user.tap('Track: All tracks');
  await user.choose('Sarno');
  await expect(user.text('No run matches')).toBeVisible();
});
