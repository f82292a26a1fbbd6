import { adapt } from '../src/modules/jetting/adapt';
import { type Carb, STANDARD_CARB, STANDARD_FUEL } from '../src/modules/jetting/carb';
import { COMMONLY_SOLD_MAIN_JETS } from '../src/modules/jetting/parts';
import { referenceChosen, visibilityToggled } from '../src/modules/logbook/logbookSlice';
import { type NoteDraft, runOf } from '../src/modules/logbook/note';
import { jettingOf, type SetupDraft } from '../src/modules/logbook/setup';
import { saveNote, saveSetup } from '../src/modules/logbook/thunks';
import type { Track } from '../src/modules/logbook/track';
import { changedEntries } from '../src/modules/store/records';
import { createStore, type RootState } from '../src/modules/store/store';
import { stationPressureHpa } from '../src/modules/weather/air';
import { createWeather } from '../src/modules/weather/weather';
import { roundTo, sequence } from '../src/utils/numbers';
import { type Random, seededRandom } from './seededRandom';

// Every setup, run and lap time here is made up. None of it is jetting advice.

function track(name: string, lengthM: number, lat: number, lon: number, altitudeM: number): Track {
  return { name, lengthM, lat, lon, altitudeM, lapTimeS: null, maxSpeedKmh: null };
}

const LONATO = track('South Garda', 1200, 45.4255, 10.506, 130);
const SARNO = track('Sarno', 1550, 40.839, 14.565, 30);
const TRACKS = [
  LONATO,
  SARNO,
  track('Zuera', 1700, 41.828, -0.812, 290),
  track('Wackersdorf', 1190, 49.325, 12.215, 420),
];

function draft(
  name: string,
  at: Track,
  [tempC, humidityPct, pressureHpa]: [number, number, number],
  carb: Partial<Carb> = {},
): SetupDraft {
  const weather = createWeather({ tempC, humidityPct, pressureHpa, altitudeM: at.altitudeM ?? 0 });
  return {
    name,
    engineBrand: 'TM',
    engineModel: 'KZ10C',
    fuel: STANDARD_FUEL,
    carb: { ...STANDARD_CARB, ...carb },
    weather,
    track: at,
  };
}

const BASELINE = draft('Lonato baseline', LONATO, [20, 50, 1000]);

/** The season's last setups, oldest first. */
const LATEST = [
  BASELINE,
  {
    ...draft('Sarno, hot final', SARNO, [34, 50, 1009], { mainJet: 182, clipPos: 2 }),
    engineModel: 'KZ-R1',
  },
  draft('K22 test', LONATO, [24, 55, 1000], { mainJet: 178, needle: 'K22', airScrewTurns: 1.75 }),
  draft('Saturday warm-up', LONATO, [7, 80, 1004]),
];

const REMARKS: Pick<NoteDraft, 'text' | 'rating' | 'feel'>[] = [
  {
    text: 'Clean off the hairpin and pulls to the limiter.',
    rating: 5,
    feel: { idle: 'good', needle: 'good', main: 'good' },
  },
  {
    text: 'Four-strokes a little mid-corner.',
    rating: 3,
    feel: { idle: null, needle: 'rich', main: 'good' },
  },
  {
    text: 'Hesitates on the first touch of throttle.',
    rating: 2,
    feel: { idle: 'lean', needle: null, main: null },
  },
  { text: 'Steady over twelve laps.', rating: 4, feel: { idle: null, needle: null, main: null } },
];

function earlierDraft(round: number, { between, pick }: Random): SetupDraft {
  const at = pick(TRACKS);
  const pressureHpa = roundTo(stationPressureHpa(between(1000, 1028), at.altitudeM ?? 0), 1);
  const made = draft(`${at.name} day ${round}`, at, [
    Math.round(between(6, 34)),
    Math.round(between(30, 90)),
    pressureHpa,
  ]);
  return {
    ...made,
    carb: adapt(jettingOf(BASELINE), made.weather.airDensity, COMMONLY_SOLD_MAIN_JETS).carb,
  };
}

function noteOn(setupId: string, made: SetupDraft, { between, pick }: Random): NoteDraft {
  return {
    ...pick(REMARKS),
    setupId,
    session: pick(['Practice', 'Qualifying', 'Heat', 'Final']),
    run: runOf(made),
    plug: null,
    piston: null,
    surface: 'dry',
    bestLapS: roundTo(between(46, 49), 2),
    peakExhaustC: Math.round(between(590, 650)),
    peakWaterC: Math.round(between(48, 58)),
    peakRpm: null,
  };
}

interface SeasonOptions {
  until: Date;
  setupCount?: number;
  notesPerSetup?: number;
  visibleCount?: number;
  seed?: number;
}

/** A season's log, made through the app's own actions. */
export function sampleSeason({
  until,
  setupCount = 12,
  notesPerSetup = 3,
  visibleCount = LATEST.length,
  seed = 1,
}: SeasonOptions): RootState {
  const random = seededRandom(seed);
  const stepMs = 5 * 3_600_000;
  let timeMs = until.getTime() - (setupCount * (1 + notesPerSetup) + 1) * stepMs;
  let count = 0;
  const store = createStore({
    now: () => new Date((timeMs += stepMs)),
    newId: () => `sample-${seed}-${++count}`,
  });

  const earlier = sequence({ min: 1, max: setupCount - LATEST.length }).map((round) =>
    earlierDraft(round, random),
  );
  [...earlier, ...LATEST].forEach((made, index) => {
    const { id } = store.dispatch(saveSetup(made));
    if (made === BASELINE) store.dispatch(referenceChosen(id));
    if (index < setupCount - visibleCount) store.dispatch(visibilityToggled(id));
    for (let note = 0; note < notesPerSetup; note++)
      store.dispatch(saveNote(noteOn(id, made, random)));
  });
  return store.getState();
}

/** What storage holds for this state. */
export function storedEntries(state: RootState): Record<string, string> {
  const empty = createStore({ now: () => new Date(), newId: String }).getState();
  return Object.fromEntries(changedEntries(empty, state));
}
