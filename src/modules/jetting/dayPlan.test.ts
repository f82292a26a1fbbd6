import { aJetting, CLUB_BOX } from '../../../test/support/builders';
import { comingHours, hourAt } from '../weather/forecastHours';
import { partsToBring, planSpans } from './dayPlan';

function forecastOf(firstHour, temperatures, timeZone = 'Europe/Rome') {
  const hours = temperatures
    .map((tempC, index) => ({
      time: new Date(Date.parse(firstHour) + index * 3_600_000).toISOString(),
      tempC,
      humidityPct: 50,
      pressureHpa: 1013,
    }))
    .filter(({ tempC }) => tempC !== null);
  return {
    hours,
    altitudeM: 130,
    timeZone,
    utcOffsetS: 7200,
    fetchedAt: new Date(firstHour).toISOString(),
  };
}

function spansOf(firstHour, temperatures, parts = CLUB_BOX) {
  return planSpans(
    aJetting(),
    comingHours(forecastOf(firstHour, temperatures), new Date(firstHour)),
    parts,
  );
}

const summary = (spans) =>
  spans.map(({ startTime, endTime, carb }) => `${startTime}–${endTime} ${carb.mainJet}`);

it('folds hours with the same jetting, in the track’s time, and leaves gaps open', () => {
  const spans = spansOf('2026-06-06T06:00Z', [5, 5, 20, 20, null, 20, -30, 20]);
  expect(summary(spans)).toEqual([
    '08:00–10:00 185',
    '10:00–12:00 180',
    '13:00–14:00 180',
    '15:00–16:00 180',
  ]);
  expect(partsToBring(spans, aJetting().carb)).toEqual([{ part: 'mainJet', sizes: [185] }]);
});

it('starts a new span at midnight', () => {
  expect(summary(spansOf('2026-06-06T21:00Z', [20, 20]))).toEqual([
    '23:00–24:00 180',
    '00:00–01:00 180',
  ]);
});

it('plans no lean hour while a richer jet is at hand, and marks one where none is', () => {
  const box = { idleJets: [], needles: [], atomisers: [] };
  expect(spansOf('2026-06-06T06:00Z', [5], { ...box, mainJets: [180, 192] })).toMatchObject([
    { carb: { mainJet: 192 }, isLean: false },
  ]);
  expect(spansOf('2026-06-06T06:00Z', [5], { ...box, mainJets: [180] })).toMatchObject([
    { isLean: true },
  ]);
});

it('follows the clocks through the Sunday when they change', () => {
  const times = (timeZone) =>
    comingHours(forecastOf('2026-10-24T23:00Z', [9, 9, 9, 9], timeZone), new Date(0)).map(
      ({ start }) => start.time,
    );
  expect(times('Europe/Rome')).toEqual(['01:00', '02:00', '02:00', '03:00']);
  expect(times('Unknown/Zone')).toEqual(['01:00', '02:00', '03:00', '04:00']);
});

it('knows the hour that holds a moment, and none outside the forecast', () => {
  const forecast = forecastOf('2026-06-06T06:00Z', [5, 6, null, 8]);
  const tempAt = (time) => hourAt(forecast, new Date(`2026-06-06T${time}Z`))?.weather.tempC;
  expect(['05:59', '06:00', '07:59', '08:30', '09:30', '10:00'].map(tempAt)).toEqual([
    undefined,
    5,
    6,
    undefined,
    8,
    undefined,
  ]);
});
