import fc from 'fast-check';
import { strFromU8, strToU8, zipSync } from 'fflate';
import Papa from 'papaparse';
import { alfanoExcel, alfanoLapFile } from '../../../dev/loggerFiles/alfano';
import { madeUpSession } from '../../../dev/loggerFiles/madeUpSession';
import { WRITERS } from '../../../dev/loggerFiles/writers';
import { cutAt, edited, failureOf, textFile } from '../../../test/support/loggerFiles';
import { LoggerError } from './loggerError';
import { MAX_FILE_BYTES, readSession } from './readSession';
import { LOGGER_FORMATS } from './session';

const made = madeUpSession({ lapCount: 3 });
const FILES = Object.fromEntries(
  LOGGER_FORMATS.map((format) => [format, WRITERS[format](made, { rateHz: 2 })]),
);
const RANGES = {
  peakRpm: [1000, 25_000],
  topSpeedKmh: [10, 300],
  peakExhaustC: [100, 1000],
  peakWaterC: [0, 130],
};

function highestOf(laps, figure) {
  const known = laps.map((lap) => lap[figure]).filter((value) => value !== null);
  return known.length > 0 ? Math.max(...known) : null;
}

describe.each(LOGGER_FORMATS)('%s', (format) => {
  const file = FILES[format];

  test('gives back the session that was written', () =>
    fc.assert(
      fc.asyncProperty(fc.integer({ min: 1, max: 1e6 }), async (seed) => {
        const { startedAt, laps } = madeUpSession({ seed, lapCount: 1 + (seed % 5) });
        const session = await readSession(WRITERS[format]({ ...made, laps }, { rateHz: 2 }));
        expect(session).toMatchObject({ format, startedAt, unsureStart: null, laps });
        for (const figure in RANGES) expect(session[figure]).toBe(highestOf(laps, figure));
      }),
      { numRuns: 8 },
    ));

  test("keeps no driver's name", async () => {
    expect(JSON.stringify(await readSession(file))).not.toMatch(/bianchi/i);
  });

  test('is known by its content, whatever its name', async () => {
    const session = await readSession({ ...file, name: 'heat 2.xrk' });
    expect(session).toMatchObject({ format, laps: made.laps });
  });

  test('has no figure for a sensor that reads 0', async () => {
    const none = { peakRpm: null, topSpeedKmh: null, peakExhaustC: null, peakWaterC: null };
    const laps = made.laps.map((lap) => ({ ...lap, ...none }));
    const session = await readSession(WRITERS[format]({ ...made, laps }, { rateHz: 2 }));
    expect(session).toMatchObject({ ...none, laps });
    expect(session.channels).toEqual({ rpm: null, speed: null, exhaust: null, water: null });
  });

  test('is refused when cut off', async () => {
    expect(await failureOf(cutAt(file, file.bytes.length - 45))).toBe('cutOff');
  });

  test('gives possible figures or a named failure, however it is damaged', () => {
    const scraps = ['"', ',', ';', '\n', '\r', '-', '.', '0', '99', 'e9', 'Infinity', '\0', '\xff'];
    const near = (max) => fc.noBias(fc.nat(max));
    const damage = fc.record({
      at: fc.oneof(
        near(1200),
        near(file.bytes.length),
        near(500).map((back) => -back),
      ),
      removed: fc.oneof(fc.nat(3), fc.nat(300)),
      added: fc.array(fc.constantFrom(...scraps), { maxLength: 3 }),
    });

    return fc.assert(
      fc.asyncProperty(fc.array(damage, { minLength: 1, maxLength: 5 }), async (damages) => {
        const text = damages.reduce(
          (whole, { at, removed, added }) =>
            whole.slice(0, at) + added.join('') + whole.slice(at).slice(removed),
          strFromU8(file.bytes, true),
        );
        const session = await readSession({ ...file, bytes: strToU8(text, true) }).catch((error) =>
          expect(error).toBeInstanceOf(LoggerError),
        );
        if (!session) return;

        for (const [figure, [min, max]] of Object.entries({ ...RANGES, timeS: [10, 600] })) {
          const known = session.laps.map((lap) => lap[figure]).filter((value) => value !== null);
          expect(known.filter((value) => !(value >= min && value <= max))).toEqual([]);
        }
        for (const figure in RANGES) expect(session[figure]).toBe(highestOf(session.laps, figure));
        expect(session.durationS).toBeGreaterThanOrEqual(session.laps[0].timeS);
        expect(session.durationS).toBeLessThanOrEqual(86_400);
        expect(Number.isNaN(Date.parse(session.startedAt))).toBe(session.unsureStart !== null);
      }),
      { numRuns: Number(process.env.FUZZ_RUNS ?? 150) },
    );
  });
});

describe.each(LOGGER_FORMATS.slice(1))('%s, saved again', (format) => {
  const file = FILES[format];
  const rewritten = (config, change = (cell) => cell) => {
    const { data } = Papa.parse(strFromU8(file.bytes), { delimitersToGuess: [',', ';'] });
    return textFile(
      Papa.unparse(
        data.map((row) => row.map(change)),
        config,
      ),
      file.name,
    );
  };
  const withComma = (cell) => cell.replace(/^(-?\d+)\.(\d+)$/, '$1,$2');

  test.each([
    ['a byte order mark', () => edited(file, [/^/, '\ufeff'])],
    ['a title', () => edited(file, [/^/, 'Sunday final\n\n'])],
    ['no last line end', () => edited(file, [/\s+$/, ''])],
    ['old Mac line ends', () => edited(file, [/\r?\n/g, '\r'])],
    ['tabs and no quotes', () => rewritten({ delimiter: '\t' })],
    ['semicolons and decimal commas', () => rewritten({ delimiter: ';' }, withComma)],
    ['commas and quoted decimal commas', () => rewritten({ delimiter: ',' }, withComma)],
  ])('with %s', async (_change, resave) => {
    expect(await readSession(resave())).toEqual(await readSession(file));
  });
});

describe('a file that is not read', () => {
  const binary = (name) => ({ name, bytes: Uint8Array.of(60, 0, 200, 7, 0, 0, 255) });
  const zipOf = (path) => ({ name: 'session.csv', bytes: zipSync({ [path]: strToU8('1') }) });

  test.each([
    ['xrk', binary('a_0012.XRK'), /\.xrk.*CSV/],
    ['xrz', binary('a.xrz'), /\.xrz.*CSV/],
    ['drk', binary('a.drk'), /\.drk.*CSV/],
    ['uni', binary('a.uni'), /Unipro.*CSV/],
    ['binary', binary('a.csv'), /binary.*CSV/],
    ['workbook', zipOf('xl/workbook.xml'), /xlsx.*CSV/],
    ['workbook', { name: 'a.xls', bytes: Uint8Array.of(0xd0, 0xcf, 0x11, 0xe0, 0) }, /CSV/],
    ['alfanoLap', alfanoLapFile(made), /single lap.*zip/],
    ['alfanoLap', zipOf('LAP_1_SN1.csv'), /single lap.*zip/],
    ['foreignZip', zipOf('photo.jpg'), /no Alfano summary/],
    ['empty', textFile(''), /empty/],
    ['empty', textFile('\ufeff\r\n'), /empty/],
    ['foreign', textFile('Lap,Driver\n1,Ada\n'), /not an export.*Alfano.*Race Studio/],
    ['noLaps', alfanoExcel({ ...made, laps: [] }), /no timed laps/],
    ['damaged', edited(FILES.alfanoExcel, [/$/, 'x'.repeat(50_000)]), /damaged/],
  ])('is named as %s', async (failure, file, message) => {
    const error = await readSession(file).catch((thrown) => thrown);
    expect([error.failure, error.cause]).toEqual([failure, failure]);
    expect(error.message).toMatch(message);
  });

  test('is too large over 100 MB', async () => {
    const bytes = new Uint8Array(MAX_FILE_BYTES + 1);
    expect(await failureOf({ name: 'a.csv', bytes })).toBe('tooLarge');
  });
});

describe('a long read on a slow phone', () => {
  const file = alfanoExcel(made);
  let nowMs = 0;
  beforeEach(() => jest.spyOn(performance, 'now').mockImplementation(() => (nowMs += 5)));
  afterEach(() => jest.restoreAllMocks());

  test('hands the thread back by the clock, and reports its progress', async () => {
    const shares = [];
    const holds = [];
    let resumedAt = nowMs;
    async function pause() {
      holds.push(nowMs - resumedAt);
      resumedAt = nowMs;
    }
    const { laps } = await readSession(file, { pause, onProgress: (share) => shares.push(share) });

    expect(laps).toEqual(made.laps);
    expect(Math.max(...holds, nowMs - resumedAt)).toBeLessThan(25);
    expect(new Set(shares).size).toBeGreaterThan(3);
    expect(shares).toEqual([...shares].sort());
    expect(shares.pop()).toBe(1);
  });

  test('lets a tap through, and stops when that cancels it', async () => {
    const controller = new AbortController();
    const onProgress = jest.fn();
    setTimeout(() => controller.abort());
    const reading = readSession(file, { signal: controller.signal, onProgress });

    await expect(reading).rejects.toMatchObject({ failure: 'cancelled' });
    expect(onProgress).toHaveBeenCalledTimes(1);
  });
});
