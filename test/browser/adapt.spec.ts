import { enableOnly } from '../../src/modules/preferences/partsListSlice';
import { aLog, aTrack, aWeather } from '../support/builders';
import { expect, test } from './support/test';

test('two taps say what to fit, for where the user is now', async ({ launch }) => {
  const user = await launch(aLog([{ track: aTrack() }]));
  await user.tap('Adapt reference');
  await expect(user.text('For your location')).toBeVisible();
  await user.tap('Fetch from nearest station');
  await expect(user.find('img', 'from 180 to 184')).toBeInViewport();
  await expect(user.text('Close ½ turn, richer')).toBeInViewport();
});

test('nothing to change is an answer', async ({ launch }) => {
  const user = await launch(aLog([{}]), 'adapt');
  await user.typeWeather('16', '100', '1002');
  await user.tap('What to fit');
  await expect(user.group('What to fit')).toBeInViewport({ ratio: 1 });
  await expect(user.text('No change needed')).toBeVisible();
});

test('with few jets, the nearest is shown as lean and the richer one is created', async ({
  launch,
}) => {
  const user = await launch(aLog([{}], enableOnly('mainJet', [180, 192])), 'adapt');
  await user.typeWeather('6', '80', '1020');
  await expect(user.find('radio', /^Standard correction/)).toHaveText(/180, groove 4.*Lean/);
  await expect(user.find('radio', /^Next richer jet/)).toBeChecked();
  await user.tap('Create setup');
  await expect(user.group(/^Baseline adapted/)).toContainText('192');
});

test('with no groove left, another atomiser or needle is selected', async ({ launch }) => {
  const user = await launch(aLog([{ carb: { needle: 'K22', clipPos: 4 } }]), 'adapt');
  await user.typeWeather('6', '80', '1020');
  await expect(user.find('radio', /^Best match from your parts/)).toBeChecked();
  await expect(user.find('img', /^from (DP268|K22) to/).first()).toBeVisible();
  await user.choose(/^Standard correction/);
  await expect(user.text('No groove left on this needle')).toBeVisible();
  await expect(user.find('alert')).toContainText('lean in the needle band');
});

test('with nothing safe in the box, it names the part and asks before creating', async ({
  launch,
}) => {
  const log = aLog(
    [{}],
    enableOnly('mainJet', [180]),
    enableOnly('needle', ['K98']),
    enableOnly('atomiser', ['DP268']),
  );
  const user = await launch(log, 'adapt');
  await user.typeWeather('6', '80', '1020');
  await user.tap('Create setup');
  await expect(user.dialog()).toContainText(/lean at full throttle.*Main jet 186/);
  await user.answer('Cancel');
  await user.tap('Create setup');
  await user.answer('Create anyway');
  await expect(user.group(/^Baseline adapted/)).toContainText('180');
});

test('a trip to altitude questions the pressure first, then offers a cautious run', async ({
  launch,
}) => {
  const user = await launch(aLog([{}]), 'adapt');
  await user.typeWeather('25', '20', '1013', '1600');
  await expect(user.find('alert')).toContainText('is high for an altitude of 1600');
  await expect(user.group('What to fit')).toHaveCount(0);
  await expect(user.button('Create setup')).toBeDisabled();

  await user.tap('Sea level (forecast)');
  await expect(user.find('alert')).toContainText('differs by more than 15 %');
  await expect(user.find('img', 'from 180 to 162')).toBeVisible();
  await user.choose(/^Cautious first run/);
  await user.tap('Track details');
  await user.type({ 'Track name': 'Centennial', Length: '1300' });
  await user.tap('Create setup');
  await expect(user.group(/^Baseline adapted/)).toContainText(/Centennial.*171/);
});

test('a borrowed engine is adapted to another setup’s weather, and the reference stays', async ({
  launch,
}) => {
  const borrowed = {
    name: 'Engine B',
    engineBrand: 'IAME',
    engineModel: 'Screamer',
    carb: { mainJet: 160 },
    weather: aWeather({ tempC: 30 }),
  };
  const user = await launch(aLog([{ name: 'Engine A' }, borrowed]), 'adapt');
  await user.tap('Start from: Engine A');
  await user.answer(/^Engine B/);
  await user.tap('Weather of a setup');
  await user.answer(/^Engine A/);
  await user.tap('Create setup');
  await expect(user.group(/^Engine B adapted/)).toContainText(/IAME Screamer.*163.*1\.199/);
  await expect(user.group('Engine A')).toContainText('Reference');
});

test('one track’s weather gives no answer for another', async ({ launch }) => {
  const sarno = aTrack({ name: 'Sarno', lat: 40.839, lon: 14.565, altitudeM: 30 });
  const user = await launch(
    aLog([{ track: aTrack({ altitudeM: 900 }) }, { name: 'South', track: sarno }]),
    'adapt',
  );
  await user.pick('Track', 'South Garda');
  await user.tap('Fetch from nearest station');
  await user.tap('Change weather, track or setup');
  await user.pick('Track', 'Sarno');
  await expect(user.find('alert')).toContainText('fetched for another place');
  await expect(user.group('What to fit')).toHaveCount(0);
  await expect(user.button('Create setup')).toBeDisabled();

  await user.tap('Fetch from nearest station');
  await user.tap('Create setup');
  await expect(user.group(/^Baseline adapted/)).toContainText(/Sarno.*185/);
});

test('a gauge’s reading in frost asks for the temperature, and is not dropped unasked', async ({
  launch,
}) => {
  const user = await launch(aLog([{}]), 'adapt');
  await user.type({ 'Or air density from a gauge': '1.313' });
  await expect(user.text('Type today’s temperature')).toBeVisible();
  await user.tap('Back');
  await user.answer('Keep editing');
  await user.type({ Temperature: '-3' });
  await expect(user.group('What to fit')).toContainText('Air 9.5 % denser');
});
