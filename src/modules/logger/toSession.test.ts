import { findChannels } from './channels';
import { readStart } from './readStart';
import { assignTemperatures } from './temperatures';
import { toSession } from './toSession';

/** From each channel's name and its peaks by lap. */
function sessionOf(channels, times = channels[0][1].map(() => 50)) {
  const names = channels.map(([name]) => name);
  return toSession({
    format: 'raceStudio3',
    start: readStart(),
    channels: findChannels(
      names,
      names.map(() => '°C'),
    ),
    laps: times.map((timeS, lap) => ({ timeS, peaks: channels.map(([, peaks]) => peaks[lap]) })),
  });
}

const byLap = (session, figure) => session.laps.map((lap) => lap[figure]);

test('skips lap peaks of rpm more than 5 % above the median', () => {
  const session = sessionOf([['RPM', [13_900, 14_000, 14_701, 14_000, 14_700, 0, 65_535]]]);
  expect(byLap(session, 'peakRpm')).toEqual([13_900, 14_000, null, 14_000, 14_700, null, null]);
  expect(session.peakRpm).toBe(14_700);
});

test('believes an engine that turns 17,700 every lap', () => {
  expect(sessionOf([['RPM', [17_500, 17_700, 17_650]]]).peakRpm).toBe(17_700);
});

test('counts a pit stop and a false trigger in the duration, but not as laps', () => {
  const session = sessionOf([['T1', [600, 700, 700, 610]]], [50, 900, 3, 51]);
  expect(session).toMatchObject({ durationS: 1004, peakExhaustC: 610 });
  expect(byLap(session, 'timeS')).toEqual([50, 51]);
});

test.each([
  [{ T1: [351], T2: [99] }, 'T1', 'T2', []],
  [{ T1: [350], T2: [100] }, null, null, ['T1', 'T2']],
  [{ T1: [55], T2: [620], T3: [180] }, 'T2', 'T1', []],
  [{ T1: [24], T2: [55] }, null, 'T2', ['T1', 'T2']],
  [{ T1: [52, 480, 54] }, null, null, ['T1']],
  [{ T1: [60], 'Water Temp': [104], 'Exhaust Temp': [300] }, 'Exhaust Temp', 'Water Temp', []],
  [{ ECT: [55], OilTemp: [90], 'Brake Temp': [400] }, null, 'ECT', []],
  [{ 'Exhaust Temp': [55], 'Water Temp': [620] }, 'Water Temp', null, ['Exhaust Temp']],
  [{ Radiatore: [55], Marmitta: [620] }, 'Marmitta', null, ['Radiatore']],
  [{ 'Logger Temperature': [29], 'Tire Temp LF': [70] }, null, null, []],
])(
  'of %j takes %s for exhaust and %s for water, and asks about %j',
  (peaks, exhaust, water, asked) => {
    const { channels, temperatures } = sessionOf(Object.entries(peaks));
    expect(channels).toMatchObject({ exhaust, water });
    expect(temperatures.filter((channel) => channel.needsAsking).map(({ name }) => name)).toEqual(
      asked,
    );
  },
);

describe('assignTemperatures', () => {
  const session = sessionOf([
    ['T1', [120, 180]],
    ['T2', [50, 55]],
    ['T2', [20, 21]],
  ]);

  test('takes the chosen channels, lap by lap', () => {
    expect(assignTemperatures(session, { exhaust: 'T1', water: 'T2 (2)' })).toMatchObject({
      channels: { exhaust: 'T1', water: 'T2 (2)' },
      peakExhaustC: 180,
      peakWaterC: 21,
      laps: [
        { peakExhaustC: 120, peakWaterC: 20 },
        { peakExhaustC: 180, peakWaterC: 21 },
      ],
    });
  });

  test('gives no impossible figure', () => {
    const swapped = assignTemperatures(session, { exhaust: 'T2', water: 'T1' });
    expect(swapped).toMatchObject({ channels: { exhaust: null }, peakExhaustC: null });
    expect(byLap(swapped, 'peakWaterC')).toEqual([120, null]);
  });

  test('can be undone', () => {
    const cleared = assignTemperatures(session, { exhaust: null, water: null });
    expect(cleared.peakWaterC).toBeNull();
    expect(assignTemperatures(cleared, session.channels)).toEqual(session);
  });
});
