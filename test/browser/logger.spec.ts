import { raceStudio2, raceStudio3 } from '../../dev/loggerFiles/aim';
import { alfanoArchive, alfanoExcel, alfanoLapFile } from '../../dev/loggerFiles/alfano';
import { madeUpSession } from '../../dev/loggerFiles/madeUpSession';
import { addRunOn, aLog } from '../support/builders';
import { expect, test } from './support/test';

// It is 20:00 on the browser's clock.
test.beforeEach(({ page }) => page.clock.setSystemTime('2026-06-05T18:00:00Z'));

const sessionAt = (time: string, seed = 1) =>
  madeUpSession({ seed, startedAt: `2026-06-05T${time}` });
const bestLapOf = ({ laps }) => String(Math.min(...laps.map(({ timeS }) => timeS)));

const heat = (number, ranAt, run = {}) => ({
  session: { kind: 'heat', number, label: '' },
  ranAt,
  ...run,
});

test('a file fills the run being logged, keeps what was typed, and cannot fill a second', async ({
  launch,
}) => {
  const session = sessionAt('19:45');
  const user = await launch(aLog([{}]), 'run');
  await user.choose(/The reference/);
  await user.type({ Exhaust: '600', Water: '40' });
  await user.chooseFiles('Import from logger', alfanoLapFile(session));
  await expect(user.dialog()).toContainText(/a single lap.*Share the whole session/);

  await user.chooseFiles('Choose another file', alfanoArchive(session));
  await user.find('checkbox', /^Water Replace 40/).click();
  await user.answer('Use these figures');
  await expect(user.field('Best lap')).toHaveValue(bestLapOf(session));
  await expect(user.field('Exhaust')).toHaveValue('600');
  await expect(user.field('Water')).toHaveValue(/^5\d/);
  await expect(user.field('Minutes')).toHaveValue(/^[78]/);
  await user.tap('Save');

  await user.tap('Log run');
  await user.chooseFiles('Import from logger', raceStudio3(session));
  await expect(user.dialog()).toContainText('in the logbook already: Practice 1');

  await user.page.goto('./notes/id-1');
  await user.tap('Edit note');
  await expect(user.find('table').getByRole('row')).toHaveCount(11);
  await expect(user.find('img', /^Exhaust, °C by lap, from \d+ to \d+\. Water/)).toBeVisible();
});

test('a file from another time asks when the run was', async ({ launch }) => {
  const user = await launch(aLog([{}]), 'run');
  await user.chooseFiles('Import from logger', alfanoArchive(sessionAt('10:00')));
  await expect(user.button('Use these figures')).toBeDisabled();
  await user.choose(/^As in the file/);
  await user.answer('Use these figures');
  await expect(user.button(/^Session, parts and air/)).toContainText(/today, 10:0[78]/);
});

test('a day’s files join their runs or become new ones, past a bad file and a repeat', async ({
  launch,
}) => {
  const [morning, afternoon] = [sessionAt('10:00'), sessionAt('14:00', 2)];
  const files = [
    { name: 'session.xrk', bytes: Uint8Array.of(60, 104, 0) },
    alfanoArchive(morning),
    alfanoExcel(morning),
    raceStudio2(afternoon),
  ];
  const logged = addRunOn('id-1', heat(1, '2026-06-05T08:20:00.000Z', { bestLapS: 46.5 }));
  const user = await launch(aLog([{}], logged), 'import');
  const [bad, joining, repeat, fresh] = files.map(({ name }) => user.find('article', name));

  await user.chooseFiles('Choose files', ...files);
  await expect(bad).toContainText('Open it in Race Studio and export it as CSV');
  await expect(user.find('radio', /^Heat 1/, joining)).toBeChecked();
  await expect(repeat).toContainText('The same session as');
  await expect(user.button('Import 1 session')).toBeVisible();
  await user.choose('5 Jun 2026', 'Date');
  await user.choose(/As in the run before/);
  await user.tap('Import 2 sessions');
  await expect(fresh).toContainText('In the logbook');

  await user.chooseFiles('More files', raceStudio3(afternoon));
  await expect(user.text('In the logbook')).toHaveCount(4);
  await user.tap('Done');
  await user.tap(/^2 notes/);
  await expect(user.find('article')).toContainText([bestLapOf(afternoon), /Best lap46\.50Laps10/]);
});

test('it asks whose run it is with two engines out, and what an unclear probe measures', async ({
  launch,
}) => {
  const session = sessionAt('10:00');
  const laps = session.laps.map((lap) => ({ ...lap, peakExhaustC: 240 }));
  const log = aLog(
    [{}, { name: 'Spare', engine: { brand: 'TM', model: 'KZ-R1' } }],
    addRunOn('id-1', heat(1, '2026-06-05T08:10:00.000Z')),
    addRunOn('id-2', heat(1, '2026-06-05T08:15:00.000Z')),
  );
  const user = await launch(log, 'import');
  await user.chooseFiles('Choose files', alfanoArchive({ ...session, laps }));
  await expect(user.text('Which probe is which?')).toBeVisible();
  await expect(user.button('Import')).toBeDisabled();
  await user.choose(/240/, 'Exhaust');
  await user.choose(/TM KZ-R1/, 'Which run is it?');
  await user.tap('Import 1 session');

  await user.tap('Heat 1 · today, 10:15');
  await expect(user.field('Exhaust')).toHaveValue('240');
});

test('a file that is slow to arrive can be cancelled', async ({ launch, page }) => {
  const user = await launch(aLog([{}]), 'import');
  const slow = { ...alfanoArchive(sessionAt('10:00')), name: 'slow.zip' };
  await page.evaluate(() => {
    const arrival = new Promise((resolve) => addEventListener('arrive', resolve));
    File.prototype.arrayBuffer = function () {
      return arrival.then(() => Blob.prototype.arrayBuffer.call(this));
    };
  });
  await user.chooseFiles('Choose files', slow);
  await expect(user.find('progressbar', 'Reading slow.zip')).toBeVisible();
  await user.tap('Cancel');
  await page.evaluate(() => dispatchEvent(new Event('arrive')));

  await user.chooseFiles('Choose files', alfanoArchive(sessionAt('12:00', 2)));
  await expect(user.find('article')).toContainText(['Today, 12:00']);
  await expect(user.find('article')).toHaveCount(1);
});
