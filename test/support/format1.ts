import fc from 'fast-check';
import { STANDARD_CARB, STANDARD_FUEL } from '../../src/modules/jetting/carb';
import { airDensity, densityAltitudeM } from '../../src/modules/weather/air';
import { anyBetween, anyCarb, anyConditions, anyFuel, anyName } from './arbitraries';

// Logs as Spillo 1.0 wrote them.

export const minute = (count: number) =>
  new Date(Date.parse('2026-06-05T08:00:00Z') + count * 60_000).toISOString();

export const MILD = { tempC: 20, humidityPct: 50, pressureHpa: 1013, altitudeM: 130 };
const NO_TRACK_FACTS = {
  lengthM: 1200,
  lapTimeS: null,
  maxSpeedKmh: null,
  lat: null,
  lon: null,
  altitudeM: null,
};
const BLANK_NOTE = {
  text: '',
  session: '',
  rating: null,
  feel: { idle: null, needle: null, main: null },
  plug: null,
  piston: null,
  surface: null,
  bestLapS: null,
  peakExhaustC: null,
  peakWaterC: null,
  peakRpm: null,
};

/** Setups get the ids `s0`, `s1`, … and their notes `s0n0`, `s0n1`, … */
export function aFormat1Log(setups, singles = {}) {
  const tables = { setups: [], weather: [], tracks: [], notes: [], needles: [] };
  setups.forEach(({ conditions = MILD, origin, track, notes = [], carb, ...fields }, index) => {
    const id = fields.id ?? `s${index}`;
    const density = airDensity(conditions);
    const setup = {
      id,
      name: id,
      engineBrand: 'TM',
      engineModel: 'KZ10C',
      fuel: STANDARD_FUEL,
      carb: { ...STANDARD_CARB, ...carb },
      airDensity: density,
      weatherId: id,
      trackId: track ? id : null,
      visible: true,
      lineColor: index % 8,
      createdAt: minute(index),
      updatedAt: minute(index),
      ...fields,
    };
    const stamp = { id, updatedAt: setup.updatedAt };
    tables.setups.push(setup);
    tables.weather.push({
      ...conditions,
      source: 'manual',
      fetchedAt: null,
      observedAt: null,
      station: null,
      ...origin,
      airDensity: density,
      densityAltitudeM: densityAltitudeM(density),
      ...stamp,
    });
    if (track) tables.tracks.push({ ...NO_TRACK_FACTS, ...track, ...stamp });

    notes.forEach(({ run, createdAt = setup.createdAt, ...note }, count) => {
      const { engineBrand, engineModel, fuel } = setup;
      tables.notes.push({
        id: `${id}n${count}`,
        setupId: id,
        ...BLANK_NOTE,
        createdAt,
        updatedAt: createdAt,
        ...note,
        run: {
          engineBrand,
          engineModel,
          carb: setup.carb,
          fuel,
          airDensity: airDensity(run?.conditions ?? conditions),
          conditions,
          trackName: track?.name ?? null,
          ...run,
        },
      });
    });
  });
  return { tables, singles: { ...(setups.length > 0 && { referenceId: 's0' }), ...singles } };
}

export function format1Entries({ tables, singles }) {
  const records = Object.entries(tables).flatMap(([name, table]) =>
    table.map((record) => [`${name}/${record.id}`, record]),
  );
  return Object.fromEntries(
    [...records, ...Object.entries(singles)].map(([key, data]) => [
      key,
      JSON.stringify({ version: 1, data }),
    ]),
  );
}

export function format1Backup({ tables, singles }) {
  return JSON.stringify({
    format: 'spillo',
    version: 1,
    exportedAt: minute(9999),
    referenceId: null,
    preferences: {
      language: null,
      theme: 'system',
      units: 'metric',
      weatherService: 'station',
      updatedAt: null,
    },
    partsList: {
      enabledJets: [30, 181],
      enabledNeedles: [],
      enabledAtomisers: [],
      updatedAt: null,
    },
    ...singles,
    ...tables,
  });
}

const maybe = (...values) => fc.constantFrom(null, ...values);
const anyTime = fc.nat(400).map(minute);
const anyVerdict = maybe('lean', 'good', 'rich');
const anyTrackName = fc.constantFrom('Lonato', 'lonato', 'Lonato (2)', 'Alcañiz', 'x'.repeat(60));
const anyEngine = {
  engineBrand: fc.constantFrom('TM', 'tm', 'y'.repeat(40)),
  engineModel: fc.constantFrom('KZ-R1', 'kz r1', 'K9'),
};

const anyNote = fc.record({
  text: fc.string({ unit: 'binary' }),
  session: fc.constantFrom('', 'FP3', 'Heat 2'),
  rating: maybe(1, 5),
  feel: fc.record({ idle: anyVerdict, needle: anyVerdict, main: anyVerdict }),
  plug: anyVerdict,
  piston: anyVerdict,
  surface: maybe('dry', 'wet'),
  bestLapS: maybe(10, 47.312, 600),
  peakExhaustC: maybe(100, 1000),
  peakWaterC: maybe(0, 130),
  peakRpm: maybe(1000, 25000),
  createdAt: anyTime,
  run: fc.record(
    {
      ...anyEngine,
      carb: anyCarb,
      fuel: anyFuel,
      conditions: fc.option(anyConditions),
      trackName: fc.option(anyTrackName),
    },
    { requiredKeys: [] },
  ),
});

export const anyFormat1Setups = fc.array(
  fc.record({
    name: anyName,
    ...anyEngine,
    carb: anyCarb,
    fuel: anyFuel,
    conditions: anyConditions,
    origin: fc.record({ source: fc.constantFrom('manual', 'station', 'model', 'forecast') }),
    track: fc.option(
      fc
        .tuple(
          fc.record({
            name: anyTrackName,
            lengthM: fc.constantFrom(1200, 1010),
            lapTimeS: fc.option(anyBetween(10, 600)),
            maxSpeedKmh: fc.option(anyBetween(10, 300)),
            altitudeM: maybe(0, 130),
          }),
          fc.constantFrom({}, { lat: 0, lon: 10.5 }, { lat: 45.4, lon: -10.5 }),
        )
        .map(([track, position]) => ({ ...track, ...position })),
    ),
    createdAt: anyTime,
    updatedAt: anyTime,
    notes: fc.array(anyNote, { maxLength: 3 }),
  }),
  { maxLength: 6 },
);
