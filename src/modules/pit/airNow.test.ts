import fc from 'fast-check';
import { createStandIns } from '../../../dev/standIns/standIns';
import { kmNorth, READ_AT } from '../../../test/support/airs';
import { aTrack, clockAndIds } from '../../../test/support/builders';
import { saveTrack } from '../logbook/trackEdits';
import { createStore } from '../store/store';
import { fetchWeather } from '../weather/fetchWeather';
import { UNKNOWN_PLACE } from '../weather/place';
import { chooseVenue, recordAirNow, selectAirNow, selectTrackNow } from './venue';

const NOW = new Date(READ_AT);
const { signal } = new AbortController();

async function airAfter(order, { first, corrected, location }) {
  const { services } = createStandIns(() => NOW, { location });
  const { dispatch, getState } = createStore(clockAndIds(READ_AT));
  const { id } = dispatch(saveTrack(aTrack(first)));
  const steps = {
    pick: () => dispatch(chooseVenue({ trackId: id })),
    correct: () => dispatch(saveTrack(aTrack(corrected), id)),
    async fetch() {
      const track = selectTrackNow(getState(), NOW) ?? UNKNOWN_PLACE;
      dispatch(recordAirNow(await fetchWeather(services, 'station', track, signal)));
    },
  };
  for (const step of order) await steps[step]();
  return selectAirNow(getState(), NOW);
}

it('is the same in whatever order the user fetches, picks the track and corrects it', async () => {
  const altitudeM = fc.integer({ min: -100, max: 2500 });
  const coordinates = fc.integer({ min: -4, max: 4 }).map((km) => kmNorth(km));
  const anyCase = fc.record({
    first: fc.record({ altitudeM: fc.option(altitudeM), coordinates: fc.option(coordinates) }),
    corrected: fc.record({ altitudeM, coordinates }),
    location: fc.constantFrom('found', 'noAltitude'),
  });
  const straight = ['correct', 'pick', 'fetch'];
  const anyOrder = fc.shuffledSubarray(straight, { minLength: 3 });
  await fc.assert(
    fc.asyncProperty(anyCase, anyOrder, async (each, order) => {
      const { conditions, density } = await airAfter(straight, each);
      const place = { altitudeM: each.corrected.altitudeM };
      expect(await airAfter(order, each)).toMatchObject({ conditions, density, place });
    }),
  );
});

it('is withdrawn when a correction moves the track away from where it was fetched', async () => {
  const misplaced = { first: { coordinates: kmNorth(300) }, corrected: {}, location: 'found' };
  expect(await airAfter(['pick', 'fetch', 'correct'], misplaced)).toBeNull();
});
