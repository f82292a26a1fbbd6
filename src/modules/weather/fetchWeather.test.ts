import { createWeatherStandIns } from '../../../dev/standIns/weatherStandIns';
import { fetchWeather, HERE } from './fetchWeather';

const weatherSources = createWeatherStandIns(
  () => new Date(),
  () => 'answers',
);

function fetchFor(place, gpsAltitudeM, service = 'station') {
  const locator = { locate: async () => ({ lat: 45, lon: 10, altitudeM: gpsAltitudeM }) };
  return fetchWeather(
    { locator, weatherSources },
    service,
    { ...HERE, ...place },
    new AbortController().signal,
  ).then(({ weather }) => weather);
}

test.each([
  ['the track’s altitude', { lat: 45, lon: 10, altitudeM: 130 }, 900, 130, 1004],
  ['a GPS altitude far from the station’s', {}, 609, 609, 946.7],
  ['the station’s height when GPS is near it', {}, 190, 109, 1006.6],
  ['the station’s height when there is no other', {}, null, 109, 1006.6],
  [
    'the station’s height, not the device’s, for a track elsewhere',
    { lat: 45, lon: 10 },
    900,
    109,
    1006.6,
  ],
])(
  'gives a station’s pressure at %s',
  async (_case, place, gpsAltitudeM, altitudeM, pressureHpa) => {
    expect(await fetchFor(place, gpsAltitudeM)).toMatchObject({
      source: 'station',
      altitudeM,
      pressureHpa,
    });
  },
);

it('leaves the model’s pressure at the model’s ground height', async () => {
  expect(await fetchFor({}, 900, 'model')).toMatchObject({
    source: 'model',
    altitudeM: 130,
    pressureHpa: 1003.8,
  });
});
