import { addRunOn, aLog, aTrack } from '../support/builders';
import { pickTrack } from './support/pickTrack';
import { expect, test } from './support/test';

test('the circuits load only with the picker, which finds the nearest or adds a name', async ({
  launch,
  page,
}) => {
  const loaded = [];
  page.on('request', (request) => request.url().includes('circuits.json') && loaded.push(request));
  const user = await launch(aLog([{}]), 'adapt');
  expect(loaded).toHaveLength(0);

  await pickTrack(user, 'Add “Our car park”', 'Our car park');
  await user.tap('Track: Our car park');
  await user.tap('Nearest to me');
  await user.answer(/^South Garda Karting.*0.km away/);
  await user.tap('Track: South Garda Karting');
  await user.answer('Edit tracks');
  await expect(user.button(/No altitude/)).toHaveCount(2);
  expect(loaded).toHaveLength(1);
});

test('a track is typed with coordinates from a map, and needs no length', async ({ launch }) => {
  const user = await launch(undefined, 'preferences');
  await user.tap(/^Tracks/);
  await expect(user.text('No tracks yet')).toBeVisible();
  await user.tap('Add track');
  await user.type({ 'Track name': 'Berlin', Latitude: '52.52, 13.405' });
  await expect(user.field('Latitude')).toHaveValue('52.52');
  await expect(user.field('Longitude')).toHaveValue('13.405');
  await user.type({ Latitude: `48°17'24.45"N`, 'Track altitude': '34m' });
  await user.tap('Save');
  await user.tap(/^Berlin.*Altitude 34.m/);
  await expect(user.field('Latitude')).toHaveValue('48.290125');
});

test('deleting a track asks which one takes its setups and runs, and can be undone', async ({
  launch,
}) => {
  const log = aLog(
    [{ track: aTrack() }, { name: 'Twin', track: aTrack({ name: 'Lonato' }) }],
    addRunOn('id-2'),
  );
  const user = await launch(log, 'tracks');
  await user.tap(/^Lonato/);
  await user.tap('Delete track');
  await expect(user.button('Delete')).toBeDisabled();
  await user.choose(/^South Garda/);
  await user.answer('Delete');
  await expect(user.button(/^South Garda/)).toContainText('2 setups · 1 run');
  await expect(user.button(/^Lonato/)).toHaveCount(0);
  await user.tap('Undo');
  await expect(user.button(/^Lonato/)).toContainText('1 setup · 1 run');
});

test('the wizard knows a retyped track, and asks before a pick replaces typing', async ({
  launch,
}) => {
  const user = await launch(aLog([{ track: aTrack(), lapTimeS: 47 }]), 'setup');
  await user.step('Weather');
  await user.tap('Fetch from nearest station');
  await expect(user.field('Pressure')).toHaveValue('1006.6');

  await user.step('Track');
  await user.type({ 'Track name': 'Mine' });
  await pickTrack(user, /^South Garda/);
  await user.answer('Cancel');
  await expect(user.field('Track name')).toHaveValue('Mine');

  await user.type({ 'Track name': 'south garda', 'Maximum speed': '140' });
  await expect(user.field('Latitude')).toHaveValue('45.4255');
  await expect(user.field('Lap time')).toHaveValue('');
  await user.step('Weather');
  await expect(user.field('Pressure')).toHaveValue('1004');
  await user.type({ Altitude: '140' });
  await expect(user.text(/corrects the altitude of South Garda from 130.m to 140.m/)).toBeVisible();
});
