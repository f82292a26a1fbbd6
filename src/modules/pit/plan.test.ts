import { aForecast, GARDA, HILLS } from '../../../test/support/airs';
import { aJetting } from '../../../test/support/builders';
import { answer } from '../jetting/answer';
import { learn } from '../jetting/learning/learn';
import { DEFAULT_BOX } from '../jetting/parts';
import { UNKNOWN_PLACE } from '../weather/place';
import { planDays, trackHoursOf } from './plan';
import { airOfWhatIf, selectForecastWhatIf, setupWhatIf } from './whatIf';

const OPEN = { from: 8, to: 19 };
const EVE = new Date('2026-06-04T18:00Z');
const steady = (hours, tempC = 20) => Array(hours).fill(tempC);
const hoursOf = (forecast, track = GARDA, now = EVE) => trackHoursOf(forecast, track, OPEN, now);
const ends = (hours) => `${hours[0].start.time}–${hours.at(-1).end.time}`;

describe('the hours of a plan', () => {
  const forecast = aForecast(steady(24));

  it('are the track hours that have not passed, on the track’s clocks', () => {
    expect(ends(hoursOf(forecast).hours)).toBe('08:00–19:00');
    expect(ends(hoursOf(forecast, GARDA, new Date('2026-06-05T09:59Z')).hours)).toBe('11:00–19:00');
    expect(ends(hoursOf(forecast, GARDA, new Date('2026-06-05T10:00Z')).hours)).toBe('12:00–19:00');
  });

  it('tell weather that is out of range from hours that have passed', () => {
    expect(hoursOf(aForecast(steady(24, -25)))).toEqual({ hours: [], outOfRangeCount: 11 });
    expect(hoursOf(aForecast([...steady(9, -25), 0]), UNKNOWN_PLACE).outOfRangeCount).toBe(1);
    expect(hoursOf(forecast, GARDA, new Date('2026-06-05T17:00Z'))).toEqual({
      hours: [],
      outOfRangeCount: 0,
    });
  });

  it('follow a corrected altitude', () => {
    const [{ air }] = hoursOf(forecast, { ...GARDA, altitudeM: 600 }).hours;
    expect(air.conditions.pressureHpa).toBe(946.4);
  });

  test.each([
    ['another track', null, HILLS],
    ['a track that could be anywhere', null, { ...HILLS, coordinates: null }],
    ['its own track, since moved', 'hills', HILLS],
    ['the user’s location, when it was fetched for a track', 'garda', UNKNOWN_PLACE],
  ])('are refused for %s', (_case, trackId, track) => {
    expect(hoursOf({ ...forecast, trackId }, track)).toBeNull();
  });
});

it('jets each span for its densest hour, and ends one at night or at a missing hour', () => {
  const basis = { reference: aJetting(), parts: DEFAULT_BOX };
  const firstDay = [...steady(8), 6, 5, ...steady(4), null, ...steady(9)];
  const { hours } = hoursOf(aForecast([...firstDay, ...steady(24)]));
  const days = planDays(basis, learn(basis.reference, []), hours);

  expect(days.map(({ day, spans }) => [day, ...spans.map((span) => ends(span.hours))])).toEqual([
    ['2026-06-05', '08:00–10:00', '10:00–14:00', '15:00–19:00'],
    ['2026-06-06', '08:00–19:00'],
  ]);
  expect(days[0].spans[0].carb).toEqual(
    answer({ ...basis, airDensity: hours[1].air.density }).carb,
  );
});

describe('a what-if', () => {
  const forecast = aForecast([10, null, 12, -25, 14], { trackId: 'garda' });
  const at = (time) => selectForecastWhatIf({ forecast }, time);

  it('is the forecast’s hour that holds the moment', () => {
    expect(at('2026-06-05T00:00Z')).toEqual(at('2026-06-05T00:59Z'));
    expect(at('2026-06-05T00:59Z')).toMatchObject({
      start: { day: '2026-06-05', time: '02:00' },
      trackId: 'garda',
      air: { source: 'forecast', readAt: '2026-06-05T00:00:00.000Z', conditions: { tempC: 12 } },
    });
  });

  it('is none for an hour that is missing or out of range', () => {
    expect(['2026-06-04T23:30Z', '2026-06-05T01:30Z', 'junk', undefined].map(at)).toEqual(
      steady(4, null),
    );
  });

  it('follows its track if it is a forecast, and stays as saved if it is a setup’s', () => {
    const whatIf = at('2026-06-05T00:00Z');
    expect(airOfWhatIf(whatIf, { ...GARDA, altitudeM: 600 }).place.altitudeM).toBe(600);
    expect(airOfWhatIf(whatIf, HILLS)).toBeNull();
    expect(airOfWhatIf(setupWhatIf(whatIf), HILLS)).toBe(whatIf.air);
  });
});
