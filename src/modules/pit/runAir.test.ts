import { addSetup, anAir, aTrack } from '../../../test/support/builders';
import { at, pitDay } from '../../../test/support/pitDay';
import { saveTrack } from '../logbook/trackEdits';
import { airCorrection } from './runFacts';
import { chooseVenue, recordAirNow } from './venue';
import { forecastFetched } from './venueSlice';

const HERE = { coordinates: aTrack().coordinates, altitudeM: 130 };

let day;
let faraway;

function forecast(placed) {
  const hours = [9, 10, 11, 12, 13, 14].map((hour) => ({
    time: at(`${String(hour).padStart(2, '0')}:00`),
    tempC: hour,
    humidityPct: 50,
    pressureHpa: 1000,
  }));
  const zone = { timeZone: 'Europe/Rome', utcOffsetS: 7200 };
  day.dispatch(
    forecastFetched({ ...HERE, ...zone, hours, fetchedAt: at('07:00'), trackId: null, ...placed }),
  );
}

const fetchedAt = (time, tempC) =>
  anAir({ tempC, source: 'model', readAt: at(time), fetchedAt: at(time), place: HERE });

const tempOf = (editor) => editor.facts().air?.conditions.tempC ?? null;

beforeEach(() => {
  day = pitDay();
  faraway = day.dispatch(
    saveTrack(aTrack({ name: 'Sarno', coordinates: { lat: 40.8, lon: 14.6 } })),
  ).id;
  day.dispatch(chooseVenue({ trackId: day.race.trackId }));
  day.goTo(at('14:00'));
  day.dispatch(recordAirNow(fetchedAt('13:50', 28)));
});

it('follows a corrected time from air now to the forecast’s hour, to none, and back', () => {
  forecast();
  const editor = day.open();
  const temps = ['12:30', '10:30', '06:00', '13:00'].map((time) =>
    tempOf(editor.correct({ ranAt: at(time) })),
  );
  expect(temps).toEqual([28, 10, null, 28]);
});

it('takes no air from another place, nor a forecast that cannot show where it is for', () => {
  forecast();
  expect(tempOf(day.open().correct({ trackId: faraway }))).toBeNull();
  const unplaced = day.dispatch(saveTrack(aTrack({ name: 'Club', coordinates: null }))).id;
  for (const trackId of [unplaced, null])
    expect(tempOf(day.open().correct({ trackId, ranAt: at('10:30') }))).toBeNull();
});

it('gives a note its setup’s weather only within 90 minutes of its reading', () => {
  const { id: setupId } = day.dispatch(addSetup({ name: 'Cold', air: fetchedAt('08:00', 8) }));
  const temps = ['09:30', '09:31', '14:00'].map((time) =>
    tempOf(day.open({ setupId }).correct({ ranAt: at(time) })),
  );
  expect(temps).toEqual([8, null, 28]);
});

it('keeps typed air wherever the run is moved, in any order', () => {
  const changes = [
    { air: anAir({ tempC: 17, trackId: day.race.trackId }) },
    { ranAt: at('09:00') },
    { trackId: faraway },
  ];
  const facts = day
    .open()
    .correct(...changes)
    .facts();
  expect(facts).toMatchObject({ air: { conditions: { tempC: 17 } }, isAirAssumed: false });
  expect(
    day
      .open()
      .correct(...changes.reverse())
      .facts(),
  ).toEqual(facts);
});

it('marks air that was fetched hours after the run as assumed, until it is confirmed', () => {
  const editor = day.open().correct({ ranAt: at('09:00') }, { air: fetchedAt('14:00', 28) });
  expect(editor.facts().isAirAssumed).toBe(true);
  editor.correct(airCorrection(editor.facts(), editor.facts().air));
  expect([tempOf(editor), editor.facts().isAirAssumed]).toEqual([28, false]);
});

it('replaces a saved run’s air when it is moved, or else keeps it as assumed', () => {
  const { id: runId } = day.log(at('14:00'));
  forecast();
  const after = (change) => {
    const editor = day.open({ runId }).correct(change);
    return [tempOf(editor), editor.facts().isAirAssumed];
  };
  expect(after({ ranAt: at('13:00') })).toEqual([28, false]);
  expect(after({ ranAt: at('09:10') })).toEqual([9, false]);
  expect(after({ ranAt: at('14:00', 4) })).toEqual([28, true]);
  expect(after({ trackId: faraway })).toEqual([28, true]);
});
