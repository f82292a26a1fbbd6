import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';
import { sampleSeason, storedEntries } from '../dev/sampleSeason';
import { createStandIns } from '../dev/standIns/standIns';
import { clockAndIds } from '../test/support/builders';
import { createMemoryStorage } from '../test/support/memoryStorage';
import { App } from './App';

const SEASON = storedEntries(sampleSeason({ until: new Date('2026-06-01'), runCount: 1 }));

jest.useFakeTimers();

const settle = () => act(() => jest.advanceTimersByTimeAsync(500));

async function launch(entries = {}, overrides = {}) {
  const clock = clockAndIds();
  const services = {
    ...clock,
    ...createStandIns(clock.now).services,
    storage: createMemoryStorage(entries),
    files: { save: jest.fn(async () => 'saved') },
    deviceLocales: () => ['en-GB'],
    ...overrides,
  };
  render(<App services={services} />);
  await settle();
  return services;
}

async function tap(name, role = 'button') {
  fireEvent.press(screen.getAllByRole(role, { name })[0]);
  await settle();
}

async function type(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await settle();
}

/** On iOS the picker is a wheel in a sheet; on Android the field is the picker. */
async function pick(label, value) {
  if (Platform.OS === 'ios') await tap(label);
  fireEvent(screen.getAllByLabelText(label).at(-1), 'valueChange', value);
  await (Platform.OS === 'ios' ? tap('Close') : settle());
}

function expectScreen(title, text) {
  expect(screen.getAllByRole('heading', { name: title })[0]).toBeOnTheScreen();
  expect(screen.getAllByText(text)[0]).toBeOnTheScreen();
}

it('records a first setup, and has it after a restart', async () => {
  const { storage } = await launch();
  await tap('Create setup');
  await pick('Brand', 'Vortex');
  await pick('Model', 'RKZ');
  await tap('Next');
  await pick('Main jet', '175');
  await tap('Next');
  await tap('Fetch from nearest station');
  await type('Temperature (°C)', '-3');
  expect(screen.getByLabelText('Temperature (°C)')).toHaveProp(
    'keyboardType',
    Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric',
  );
  await tap('Next');
  await tap('Save');

  screen.unmount();
  await launch(storage.contents());
  expectScreen('Spillo', 'Vortex RKZ');
  expect(screen.getByText('175')).toBeOnTheScreen();
  expect(screen.getByText('1.296')).toBeOnTheScreen();
});

test.each([
  ['Adapt reference', ['Adapt reference', 'Fetch from nearest station'], /5\.5\s% denser/],
  ['Log run', ['Log run'], 'Which parts did it run?'],
  ['Logbook', ['Logbook'], 'Final'],
  ['Import from logger', ['Logbook', 'Import from logger'], 'Bring in your sessions'],
  ['Engines', ['Menu', 'Engines'], 'Practice engine'],
  ['Race engine', [/^Open Race engine/], 'Jet card'],
  ['Piston renewed', [/^Open Race engine/, 'Piston renewed'], /blank for a new part/],
  ['Edit track', ['Menu', 'Tracks', /^South Garda/], 'Use my location'],
  ['Tune', ['Tune', 'Increase Main jet'], '+1.1'],
  ['Needles, lean to rich', ['Tune', 'Needle: K98'], 'Chosen'],
  ['Notes', [/^1 note/], /180, K98, groove 3/],
  ['New note', [/^1 note/, 'Add note'], 'Mixture'],
  ['Day plan', ['Day plan', 'Fetch three-day forecast'], 'Parts to bring'],
  ['Help', ['Help'], 'Signs of rich and lean'],
  ['Recommendations', ['Menu', 'Recommendations'], 'Screamer 3'],
  ['Preferences', ['Menu', 'Preferences'], 'Never backed up'],
  ['Available parts', ['Menu', 'Preferences', 'Available parts', 'Commonly sold'], '65 of 101'],
  ['Your own needle', ['Tune', 'Add your own needle'], 'Second taper and parallel tip'],
  [
    'Backup and export',
    ['Menu', 'Preferences', 'Backup and export', 'Back up now'],
    /^Last backup: 5 Jun 2026/,
  ],
  ['About Spillo', ['Menu', 'Preferences', 'About Spillo'], /^Version \d/],
])('shows %s', async (title, taps, text) => {
  await launch(SEASON);
  for (const name of taps) await tap(name);
  expectScreen(title, text);
});

it('draws the graph’s axes once it has a size, and reads it to a screen reader', async () => {
  await launch(SEASON);
  fireEvent(screen.getByRole('adjustable'), 'layout', {
    nativeEvent: { layout: { width: 340, height: 200 } },
  });
  fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', {
    nativeEvent: { actionName: 'increment' },
  });
  expect(screen.getByText('1.00', { includeHiddenElements: true })).toBeOnTheScreen();
  expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({
    text: /^55 %; Lonato baseline 0\.994; Saturday warm-up 0\.945/,
  });
});

it('tells of a damaged record, and keeps its setup usable', async () => {
  await launch({ ...SEASON, 'engines/sample-1-2': '{broken' });
  expect(screen.getByText(/^1 damaged record was skipped/)).toBeOnTheScreen();
  await tap('Adapt reference');
  await tap('Fetch from nearest station');
  expectScreen('Adapt reference', /5\.5\s% denser/);
});

it('offers a backup and a way home when a screen crashes', async () => {
  const logged = jest.spyOn(console, 'error').mockImplementation(() => {});
  const isOnline = () => {
    throw new Error('The radio is on fire');
  };
  const { files } = await launch(SEASON, { connectivity: { isOnline, subscribe: () => () => {} } });
  await tap('Adapt reference');
  await tap('Back up now');
  expect(JSON.parse(files.save.mock.calls[0][0].text).setups).toHaveLength(4);
  await tap('Back to setups');
  expectScreen('Spillo', 'K22 test');
  logged.mockRestore();
});

if (Platform.OS === 'android') {
  it('closes a sheet, then asks about changes, with the back button', async () => {
    async function pressBack() {
      act(() => DeviceEventEmitter.emit('hardwareBackPress'));
      await settle();
    }
    await launch(SEASON);
    for (const name of ['Tune', 'Increase Main jet', 'Help']) await tap(name);
    await pressBack();
    expect(screen.queryByText('The advisor')).not.toBeOnTheScreen();
    await pressBack();
    await tap('Discard');
    expectScreen('Spillo', 'K22 test');
  });
}
