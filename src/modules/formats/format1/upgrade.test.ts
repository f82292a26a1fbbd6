import { omit, pick } from 'es-toolkit';
import fc from 'fast-check';
import { logOf, openOn } from '../../../../test/support/devices';
import {
  aFormat1Log,
  anyFormat1Setups,
  format1Backup,
  format1Entries,
  MILD,
  minute,
} from '../../../../test/support/format1';
import {
  createMemoryStorage,
  createSqliteStore,
  failingAt,
} from '../../../../test/support/memoryStorage';
import { expectWhole } from '../../../../test/support/userActions';
import { parseBackup } from '../../backup/readBackup';
import { modelKey } from '../../logbook/engine';
import { DEFAULT_PARTS_LIST } from '../../preferences/partsList';
import { decodeEntries, entryOf } from '../../store/decodeEntries';
import { createNativeStorage } from '../../store/live/nativeStorage';
import { whenSaved } from '../../store/saving';
import { airAtTrack } from '../../weather/airAtTrack';

const stateOf = (entries) =>
  decodeEntries(new Map(Object.entries(entries).map(([key, text]) => [key, entryOf(text)]))).state;
const upgradedState = (setups, singles?) => stateOf(format1Entries(aFormat1Log(setups, singles)));
const upgraded = (setups, singles?) => upgradedState(setups, singles).logbook;
const versionsIn = (entries) => [
  ...new Set(entries.flatMap(([, text]) => JSON.parse(text)?.version ?? [])),
];

function expectKart({ engines }, record, was, conditions) {
  expect(record).toMatchObject({
    carb: was.carb,
    fuel: was.fuel,
    air: { trackId: record.trackId },
  });
  const { reported, place } = record.air;
  const isMovedToTrack = reported !== null && reported.atM !== place.altitudeM;
  expect(record.air).toMatchObject(
    isMovedToTrack
      ? {
          conditions: omit(conditions, ['altitudeM', 'pressureHpa']),
          reported: { pressureHpa: conditions.pressureHpa, atM: conditions.altitudeM },
        }
      : {
          density: was.airDensity,
          conditions: conditions && omit(conditions, ['altitudeM']),
          place: { altitudeM: conditions?.altitudeM ?? null },
        },
  );
  expect(modelKey(engines[record.engineId])).toBe(
    modelKey({ brand: was.engineBrand, model: was.engineModel }),
  );
}

const stem = (name) => name?.slice(0, 6).toLowerCase();

it('keeps every value that the user entered, from the store and from a backup alike', () => {
  fc.assert(
    fc.property(anyFormat1Setups, (setups) => {
      const old = aFormat1Log(setups);
      const { logbook, storage } = stateOf(format1Entries(old));
      expectWhole(logbook);
      expect(storage.unreadableCount).toBe(0);
      expect(parseBackup(format1Backup(old)).logbook).toEqual(logbook);
      expect(
        stateOf(Object.fromEntries(Object.entries(format1Entries(old)).reverse())).logbook,
      ).toEqual(logbook);

      old.tables.setups.forEach((was, index) => {
        const { conditions, origin, track } = setups[index];
        const setup = logbook.setups[was.id];
        expectKart(logbook, setup, was, conditions);
        expect(setup).toMatchObject({
          ...pick(was, ['name', 'createdAt', 'updatedAt']),
          air: origin,
          lapTimeS: track?.lapTimeS ?? null,
          maxSpeedKmh: track?.maxSpeedKmh ?? null,
        });
        expect(stem(logbook.tracks[setup.trackId]?.name)).toBe(stem(track?.name));
        if (!track) return;
        expect(logbook.tracks[setup.trackId]).toMatchObject({
          lengthM: track.lengthM,
          ...(track.altitudeM !== null && { altitudeM: track.altitudeM }),
          ...(track.lon && { coordinates: pick(track, ['lat', 'lon']) }),
        });
      });
      for (const { run: was, session, ...note } of old.tables.notes) {
        const run = logbook.runs[note.id];
        expectKart(logbook, run, was, was.conditions);
        expect(run).toMatchObject({
          ...note,
          ranAt: note.createdAt,
          session: { label: session },
          isLeftOut: false,
        });
        expect(stem(logbook.tracks[run.trackId]?.name)).toBe(stem(was.trackName));
      }
      for (const table of [logbook.tracks, logbook.engines]) {
        const names = Object.values(table).map(({ name }) => name.toLowerCase());
        expect(new Set(names).size).toBe(names.length);
      }
    }),
    { numRuns: 60 },
  );
});

it('is all or nothing whichever storage call fails, and opens the log all the same', async () => {
  await fc.assert(
    fc.asyncProperty(
      anyFormat1Setups,
      fc.constantFrom('before', 'after'),
      async (setups, moment) => {
        const entries = format1Entries(aFormat1Log([{}, ...setups]));
        const { logbook } = stateOf(entries);
        for (let call = 1, hasFailed = true; hasFailed; call++) {
          const disk = createMemoryStorage({ ...entries, 'notes/deleted': 'null' });
          const faulty = failingAt(disk, call, moment);
          const store = await openOn(faulty).catch(() => openOn(faulty));
          hasFailed = faulty.hasFailed();
          expect(logOf(store)).toEqual(logbook);
          expect(versionsIn(await disk.readAll(String))).toHaveLength(1);

          expect(await store.dispatch(whenSaved())).toBe(true);
          expect(versionsIn(await disk.readAll(String))).toEqual([2]);
          expect(logOf(await openOn(disk))).toEqual(logbook);
        }
      },
    ),
    { numRuns: 10 },
  );
});

it('upgrades a long log over a storage that refuses 1,000 keys', async () => {
  const entries = format1Entries(aFormat1Log([{ notes: Array(600).fill({}) }]));
  const disk = createSqliteStore(entries);
  await openOn(createNativeStorage(disk));
  expect(versionsIn(Object.entries(disk.contents()))).toEqual([2]);
  expect(Object.keys(logOf(await openOn(createNativeStorage(disk))).runs)).toHaveLength(600);
});

describe('engines', () => {
  const SETUPS = [
    { engineModel: 'KZ-R1' },
    { engineBrand: 'tm', engineModel: 'kz r1' },
    { engineModel: 'K9', createdAt: minute(9) },
    { engineModel: 'K9', updatedAt: minute(50), notes: [{ run: { engineModel: 'K9B' } }] },
  ];

  it('are one for each model, with the log’s reference or else their oldest setup', () => {
    const { engines, currentEngineId } = upgraded(SETUPS, { referenceId: 's1' });
    expect(Object.values(engines)).toMatchObject([
      { id: currentEngineId, name: 'TM KZ-R1', brand: 'TM', model: 'KZ-R1', referenceId: 's1' },
      { name: 'TM K9', referenceId: 's3' },
      { name: 'TM K9B', referenceId: null },
    ]);
    expect(Object.values(upgraded(SETUPS, { referenceId: 's2' }).engines)[0].referenceId).toBe(
      's0',
    );
  });

  it('are one whether or not the model was typed with a space', () => {
    const { engines } = upgraded([{ engineModel: 'KZ R1' }, { engineModel: 'KZR1' }]);
    expect(Object.values(engines)).toHaveLength(1);
  });

  it('follow the setup that was saved last where the reference is lost', () => {
    const { engines, currentEngineId } = upgraded([{}, { updatedAt: minute(9) }, {}], {
      referenceId: 'gone',
    });
    expect(engines[currentEngineId].referenceId).toBe('s1');
  });
});

describe('tracks', () => {
  const POSITION = { lat: 45.4, lon: 10.5 };
  const SETUPS = [
    { track: { name: 'Lonato', altitudeM: 130 } },
    { track: { name: 'lonato ', ...POSITION } },
    { track: { name: 'Lonato', altitudeM: 900 }, notes: [{}, { run: { trackName: 'Sarno' } }] },
    { track: { name: 'Lonato', lengthM: 1010 } },
    { notes: [{ run: { trackName: 'LONATO' } }, { run: { trackName: ' ' } }] },
  ];

  it('are joined where they agree or leave blanks, and numbered where they conflict', () => {
    const { tracks, setups, runs } = upgraded(SETUPS);
    const namesOf = (table) =>
      Object.values(table).map(({ trackId }) => trackId && tracks[trackId].name);
    expect(Object.values(tracks)).toMatchObject([
      { name: 'Lonato', lengthM: 1200, coordinates: POSITION, altitudeM: 130 },
      { name: 'Lonato (2)', lengthM: 1200, coordinates: null, altitudeM: 900 },
      { name: 'Lonato (3)', lengthM: 1010, coordinates: null, altitudeM: null },
      { name: 'Sarno', lengthM: null, coordinates: null, altitudeM: null },
    ]);
    expect(namesOf(setups)).toEqual(['Lonato', 'Lonato', 'Lonato (2)', 'Lonato (3)', null]);
    expect(namesOf(runs)).toEqual(['Lonato (2)', 'Sarno', 'Lonato', null]);
  });

  it('stay apart however many of one name and length conflict', () => {
    const altitudes = [130, 500, 900];
    const { tracks } = upgraded(
      altitudes.map((altitudeM) => ({ track: { name: 'Ala', altitudeM } })),
    );
    expect(Object.values(tracks).map(({ altitudeM }) => altitudeM)).toEqual(altitudes);
  });

  it.each([{ lat: 45.4 }, { lon: 10.5 }])('are kept with half a position: %j', (half) => {
    expect(Object.values(upgraded([{ track: { name: 'Ala', ...half } }]).tracks)).toMatchObject([
      { name: 'Ala', coordinates: null },
    ]);
  });

  it('get the same id on a device that has other copies of them', () => {
    expect(upgraded([SETUPS[3], SETUPS[1]]).setups.s1.trackId).toBe(
      upgraded(SETUPS).setups.s0.trackId,
    );
  });

  it('stay the place of a stored forecast', () => {
    const track = { ...aFormat1Log([SETUPS[2]]).tables.tracks[0], ...POSITION };
    const forecast = {
      hours: [],
      altitudeM: 900,
      timeZone: 'UTC',
      utcOffsetS: 0,
      fetchedAt: minute(0),
    };
    const state = upgradedState(SETUPS, { forecast: { ...forecast, track } });
    expect(state.forecast).toEqual({
      ...forecast,
      coordinates: POSITION,
      trackId: state.logbook.setups.s2.trackId,
    });
    expect(upgradedState([], { forecast: { ...forecast, track: null } }).forecast).toEqual({
      ...forecast,
      coordinates: null,
      trackId: null,
    });
  });
});

it('lets a fetched pressure follow the altitude, in its setup’s notes too, and never a typed one', () => {
  const origin = { source: 'model', fetchedAt: minute(2), observedAt: minute(1) };
  const notes = [{}, { run: { conditions: { ...MILD, tempC: 25 } } }];
  const { setups, runs } = upgraded([
    { origin, notes, track: { name: 'Lonato', lat: 45, lon: 10 } },
    {},
  ]);
  const pressureAt900 = ({ air, trackId: id }) =>
    airAtTrack(air, { id, coordinates: null, altitudeM: 900 }).conditions.pressureHpa;
  expect([setups.s0, runs.s0n0, runs.s0n1, setups.s1].map(pressureAt900)).toEqual([
    925.3, 925.3, 1013, 1013,
  ]);
  expect(setups.s0.air).toMatchObject({
    readAt: minute(1),
    fetchedAt: minute(2),
    place: { coordinates: { lat: 45, lon: 10 } },
  });
  expect(runs.s0n0.air).toEqual(setups.s0.air);
});

it('takes a fetched pressure from the station’s height to its track’s', () => {
  const origin = { source: 'station', fetchedAt: minute(2) };
  const { setups, runs } = upgraded([
    { origin, notes: [{}], track: { name: 'Lonato', altitudeM: 900 } },
  ]);
  for (const { air } of [setups.s0, runs.s0n0])
    expect(air).toMatchObject({
      conditions: { pressureHpa: 925.3 },
      reported: { pressureHpa: 1013 },
    });
});

test.each([
  [90, 20, false],
  [-90, 20, false],
  [91, 20, true],
  [91, 28, false],
  [-91, 20, true],
  [-91, 28, true],
])(
  'a note written %i minutes after its 20 °C setup was saved, at %i °C: assumed air is %s',
  (minutes, tempC, isAssumed) => {
    const note = { createdAt: minute(minutes), run: { conditions: { ...MILD, tempC } } };
    expect(upgraded([{ notes: [note] }]).runs.s0n0).toMatchObject({
      isAirAssumed: isAssumed,
      air: { conditions: { tempC } },
    });
  },
);

test.each([
  ['practice', 'Practice Libere Libres Essais'],
  ['qualifying', 'Qualifying Qualifiche Cronos Chronos'],
  ['heat', 'Heat Manche Manga'],
  ['final', 'Final Finale'],
])('makes the session kind %s of %s', (kind, words) => {
  const notes = words.split(' ').map((session) => ({ session }));
  expect(Object.values(upgraded([{ notes }]).runs).map((run) => run.session)).toEqual(
    notes.map(() => ({ kind, number: null, label: '' })),
  );
});

it('makes a jet box that was never edited today’s default', () => {
  expect(parseBackup(format1Backup(aFormat1Log([]))).partsList).toEqual(DEFAULT_PARTS_LIST);
});

test.each(['en', 'it', 'es', 'fr'])('keeps the language %s', (language) => {
  const preferences = { language, theme: 'light', units: 'metric', weatherService: 'model' };
  expect(upgradedState([], { preferences }).preferences).toMatchObject(preferences);
});
