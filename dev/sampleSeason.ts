import { answer } from '../src/modules/jetting/answer';
import { type Carb, STANDARD_CARB, STANDARD_FUEL } from '../src/modules/jetting/carb';
import { DEFAULT_BOX } from '../src/modules/jetting/parts';
import { editEngine, saveRenewal } from '../src/modules/logbook/engineEdits';
import { logChanged } from '../src/modules/logbook/logbookSlice';
import { newRun } from '../src/modules/logbook/runEdits';
import { type EngineChoice, jettingOf, type Setup } from '../src/modules/logbook/setup';
import { saveSetup, showOnly } from '../src/modules/logbook/setupEdits';
import type { TrackDraft } from '../src/modules/logbook/track';
import { saveTrack } from '../src/modules/logbook/trackEdits';
import { logRun } from '../src/modules/pit/fitted';
import { changedEntries } from '../src/modules/store/records';
import { createStore, type RootState } from '../src/modules/store/store';
import { airDensity, stationPressureHpa } from '../src/modules/weather/air';
import { airOfConditions } from '../src/modules/weather/airValue';
import { sequence } from '../src/utils/numbers';
import { MINUTE_MS } from '../src/utils/time';
import { RUNS_PER_WEEKEND, sampleWeekend } from './sampleWeekend';
import { seededRandom } from './seededRandom';

// Every setup, run, lap time and service limit here is made up. None of it is advice.

function track(
  name: string,
  lengthM: number,
  lat: number,
  lon: number,
  altitudeM: number,
): TrackDraft {
  return { name, lengthM, coordinates: { lat, lon }, altitudeM };
}

const LONATO = track('South Garda', 1200, 45.4255, 10.506, 130);
const SARNO = track('Sarno', 1550, 40.839, 14.565, 30);
const AWAY = [
  SARNO,
  track('Wackersdorf', 1190, 49.325, 12.215, 420),
  track('Zuera', 1700, 41.828, -0.812, 290),
];

/** The Saturday of the last weekend that is over, and so many weeks before it. */
function saturdayBefore(until: Date, weeks: number): Date {
  const daysSince = until.getDay() === 0 ? 8 : until.getDay() + 1;
  return new Date(
    until.getFullYear(),
    until.getMonth(),
    until.getDate() - daysSince - 7 * weeks,
    10,
  );
}

interface SeasonOptions {
  until: Date;
  setupCount?: number;
  runCount?: number;
  visibleCount?: number;
  seed?: number;
}

/** Two engines and their race weekends, made through the app's own actions. */
export function sampleSeason({
  until,
  setupCount = 4,
  runCount = 7 * RUNS_PER_WEEKEND,
  visibleCount = 4,
  seed = 1,
}: SeasonOptions): RootState {
  const random = seededRandom(seed);
  const weekendCount = Math.ceil(runCount / RUNS_PER_WEEKEND);
  const start = saturdayBefore(until, weekendCount);
  let timeMs = start.getTime();
  let count = 0;
  const services = {
    now: () => new Date((timeMs += MINUTE_MS)),
    newId: () => `sample-${seed}-${++count}`,
  };
  const store = createStore(services);
  const { dispatch } = store;

  function addSetup(
    name: string,
    engine: EngineChoice,
    at: TrackDraft,
    [tempC, humidityPct, pressureHpa]: [number, number, number],
    carb: Partial<Carb> = {},
  ): Setup {
    const origin = { place: at, readAt: services.now().toISOString() };
    return dispatch(
      saveSetup({
        name,
        engine,
        fuel: STANDARD_FUEL,
        carb: { ...STANDARD_CARB, ...carb },
        air: airOfConditions({ tempC, humidityPct, pressureHpa }, origin),
        track: at,
        lapTimeS: null,
        maxSpeedKmh: null,
      }),
    );
  }

  const baseline = addSetup(
    'Lonato baseline',
    { name: 'Race engine', brand: 'TM', model: 'KZ10C' },
    LONATO,
    [20, 50, 1000],
  );
  const race = { id: baseline.engineId };
  const further = sequence({ min: 5, max: setupCount }).map((day) => {
    const at = random.pick(AWAY);
    const tempC = Math.round(random.between(6, 34));
    const pressureHpa = Math.round(
      stationPressureHpa(random.between(1000, 1028), at.altitudeM ?? 0),
    );
    const density = airDensity({ tempC, humidityPct: 60, pressureHpa });
    const { carb } = answer({
      reference: jettingOf(baseline),
      airDensity: density,
      parts: DEFAULT_BOX,
    });
    return addSetup(`${at.name} day ${day}`, race, at, [tempC, 60, pressureHpa], carb);
  });
  const spare = addSetup(
    'Sarno, hot final',
    { name: 'Practice engine', brand: 'TM', model: 'KZ-R1' },
    SARNO,
    [30, 50, 1009],
    { mainJet: 175, clipPos: 2 },
  );
  const latest = [
    spare,
    addSetup('K22 test', race, LONATO, [24, 55, 1000], {
      mainJet: 178,
      needle: 'K22',
      airScrewTurns: 1.75,
    }),
    addSetup('Saturday warm-up', race, LONATO, [7, 80, 1004]),
  ];
  const shown = [...further, ...latest].reverse().slice(0, visibleCount - 1);
  dispatch(showOnly(shown.map(({ id }) => id)));

  const drafts = sequence({ min: 0, max: weekendCount - 1 })
    .reverse()
    .flatMap((weeksAgo) =>
      sampleWeekend(
        {
          saturday: saturdayBefore(until, weeksAgo),
          track: dispatch(saveTrack(weeksAgo % 2 === 0 ? LONATO : random.pick(AWAY))),
          engine:
            weeksAgo % 3 === 1
              ? { reference: spare, wantsPct: 0 }
              : { reference: baseline, wantsPct: 2.5 },
          isSundayMorningWet: weeksAgo % 5 === 2,
        },
        random,
      ),
    )
    .slice(-runCount);
  const last = drafts.pop();
  timeMs = until.getTime() - 60 * MINUTE_MS;
  const runs = drafts.map((draft) =>
    newRun(draft, { ...services, now: () => new Date(draft.ranAt) }),
  );
  dispatch(logChanged({ put: { runs } }));
  if (last) dispatch(logRun(last));

  dispatch(editEngine(race.id, { limitHours: { piston: 3, bottomEnd: 12 } }));
  const pistonAt = new Date(saturdayBefore(until, 2).getTime() - 48 * 60 * MINUTE_MS);
  dispatch(
    saveRenewal({
      engineId: race.id,
      part: 'piston',
      renewedAt: pistonAt.toISOString(),
      hoursOnPart: 0,
    }),
  );
  dispatch(
    saveRenewal({
      engineId: race.id,
      part: 'bottomEnd',
      renewedAt: start.toISOString(),
      hoursOnPart: 2,
    }),
  );
  return store.getState();
}

/** What storage holds for this state. */
export function storedEntries(state: RootState): Record<string, string> {
  const empty = createStore({ now: () => new Date(), newId: String }).getState();
  return Object.fromEntries(changedEntries(empty, state));
}
