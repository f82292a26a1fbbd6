import { zipSync } from 'fflate';
import {
  alfanoDashware,
  alfanoExcel,
  alfanoSummary,
  zipFile,
} from '../../../../dev/loggerFiles/alfano';
import { madeUpSession } from '../../../../dev/loggerFiles/madeUpSession';
import { cutAt, edited, failureOf, textFile } from '../../../../test/support/loggerFiles';
import { readSession } from '../readSession';

const made = madeUpSession({ lapCount: 2 });
const summary = alfanoSummary(made);

describe('the archive', () => {
  const zipOf = (bytes, level) => ({
    name: 'a.zip',
    bytes: zipSync({ 'SN1.csv': bytes }, { level }),
  });

  test('may have been zipped again on a Mac', async () => {
    const zip = zipFile('Archive.zip', [
      textFile('\0\0', `__MACOSX/Sunday/${summary.name}`),
      textFile('\0\0', `Sunday/._${summary.name}`),
      { ...summary, name: `Sunday/${summary.name}` },
    ]);
    expect(await readSession(zip)).toMatchObject(made);
  });

  test('may be stored unpacked, and is damaged by one changed digit', async () => {
    const zip = zipOf(summary.bytes, 0);
    expect(await readSession(zip)).toMatchObject(made);
    zip.bytes[Buffer.from(zip.bytes).indexOf(String(made.laps[0].peakRpm)) + 2] ^= 1;
    expect(await failureOf(zip)).toBe('damaged');
  });

  test('may have its size and place in a Zip64 field', async () => {
    const field = Buffer.alloc(16);
    field.writeUInt32LE(summary.bytes.length);
    const options = { level: 0, extra: { 0x5858: Uint8Array.of(1, 0), 0x5a5a: field } };
    const bytes = Buffer.from(zipSync({ 'SN1.csv': [summary.bytes, options] }));
    // fflate keeps the field's own number, 1, to itself.
    bytes.writeUInt16LE(1, bytes.lastIndexOf('ZZ'));
    for (const at of [20, 42]) bytes.writeInt32LE(-1, bytes.lastIndexOf('PK\x01\x02') + at);
    expect(await readSession({ name: 'a.zip', bytes })).toMatchObject(made);
  });

  test('is refused with two sessions, of which one would be lost', async () => {
    const zip = zipFile('a.zip', [summary, { ...summary, name: 'SN2.csv' }]);
    expect(await failureOf(zip)).toBe('severalSessions');
  });

  test.each([0, 9])(
    'is refused with a huge summary at level %i, even one declared small',
    async (level) => {
      const zip = zipOf(new Uint8Array(500_000), level);
      expect(await failureOf(zip)).toBe('oversizedSummary');

      const bytes = Buffer.from(zip.bytes);
      bytes.writeUInt32LE(1500, 22);
      bytes.writeUInt32LE(1500, bytes.lastIndexOf('PK\x01\x02') + 24);
      expect(await failureOf({ ...zip, bytes })).toBe('oversizedSummary');
    },
  );

  test('leaves its other members packed', async () => {
    const zip = zipFile('a.zip', [
      { name: 'LAP_1_SN1.csv', bytes: new Uint8Array(200_000) },
      summary,
    ]);
    zip.bytes.fill(255, 50, 100);
    expect(await readSession(zip)).toMatchObject(made);
  });
});

describe('the summary', () => {
  test.each([
    ['*P* SOUTH GARDA  25/10/25', 'SOUTH GARDA'],
    ['7 LAGHI 2', '7 LAGHI 2'],
    ['MÉRIGNAC', 'MÉRIGNAC'],
    ['*P* ', null],
  ])('reads the track "%s" as %s', async (written, trackName) => {
    const file = alfanoSummary({ ...made, trackName: written });
    expect(await readSession(file)).toMatchObject({ trackName });
  });

  test('has its day first', async () => {
    const startedAt = '2026-04-05T09:07';
    expect(await readSession(alfanoSummary({ ...made, startedAt }))).toMatchObject({ startedAt });
  });

  test('says which channel was taken for what', async () => {
    const { channels } = await readSession(summary);
    expect(channels).toEqual({ rpm: 'RPM', speed: 'Speed GPS', exhaust: 'T2', water: 'T1' });
  });

  test('never falls back on the gear rpm, the wheel sensor or "max EGT"', async () => {
    const session = await readSession(edited(summary, [/Max (RPM|Speed GPS|T2)/g, 'Other']));
    expect(session).toMatchObject({ peakRpm: null, topSpeedKmh: null, peakExhaustC: null });
  });

  test('may have its thousands grouped', async () => {
    const file = edited(summary, [/,(\d+)(\d{3})\b/g, ',$1.$2']);
    expect(await readSession(file)).toMatchObject(made);
  });
});

describe('the Excel and Dashware exports', () => {
  test.each([
    ['.', ','],
    [',', '.'],
    [',', '\u202f'],
    [',', ','],
  ])('may mark decimals with "%s" and thousands with "%s"', async (decimalMark, groupMark) => {
    const { laps } = await readSession(alfanoExcel(made, { decimalMark, groupMark }));
    expect(laps).toEqual(made.laps);
  });

  test('may have 100 rows a second', async () => {
    expect((await readSession(alfanoExcel(made, { rateHz: 100 }))).laps).toEqual(made.laps);
  });

  test('may be in °F, with grouped thousands', async () => {
    const laps = [{ ...made.laps[0], peakExhaustC: 1148, peakWaterC: 131 }];
    const file = edited(alfanoDashware({ ...made, laps }), [/°C/g, '°F'], [/"1148"/g, '"1,148"']);
    expect(await readSession(file)).toMatchObject({ peakExhaustC: 620, peakWaterC: 55 });
  });

  test('lose their date with their name', async () => {
    expect(await readSession({ ...alfanoExcel(made), name: 'Ada final.csv' })).toMatchObject({
      startedAt: null,
      unsureStart: { text: '', days: [], times: [] },
      trackName: null,
    });
  });

  test('may have a row of totals typed below', async () => {
    const file = edited(alfanoExcel(made), [/$/, 'Total;98.1;;;;98.1;14500\n']);
    expect((await readSession(file)).laps).toEqual(made.laps);
  });

  test('are damaged by a lap time that cannot be read, rather than a lap short', async () => {
    const file = edited(alfanoExcel(made), [/^2;[\d.]+/m, '2;#VALUE!']);
    expect(await failureOf(file)).toBe('damaged');
  });

  test.each([alfanoExcel, alfanoDashware])(
    'are cut off at any byte within a lap',
    async (write) => {
      const file = write(made);
      for (let length = 2000; length < 2110; length++) {
        expect([length, await failureOf(cutAt(file, length))]).toEqual([length, 'cutOff']);
      }
    },
  );
});
