import { strFromU8, strToU8 } from 'fflate';
import { raceStudio2, raceStudio3 } from '../../../../dev/loggerFiles/aim';
import { madeUpSession } from '../../../../dev/loggerFiles/madeUpSession';
import { cutAt, edited, failureOf, textFile } from '../../../../test/support/loggerFiles';
import { readSession } from '../readSession';

const made = madeUpSession({ lapCount: 3 });
const timesOf = async (file) => (await readSession(file)).laps.map(({ timeS }) => timeS);

describe('Race Studio 3', () => {
  const file = raceStudio3(made, { rateHz: 2 });
  const resaved = (...header) =>
    textFile(
      ['Format;AiM CSV File;;;178,69', ...header, ';;', 'Time;RPM;', 's;rpm;', ''].join('\n'),
    );

  test('counts the out-lap and the in-lap only in the duration', async () => {
    const session = await readSession(resaved('Beacon Markers;49;99;148.5;196'));
    expect(session).toMatchObject({ durationS: 196, laps: [{ timeS: 50 }, { timeS: 49.5 }] });
    expect(await failureOf(resaved('Beacon Markers;49;99'))).toBe('noLaps');
  });

  test('prefers segment times to six-digit markers, where they agree', async () => {
    const markers = 'Beacon Markers;980.534;1041.26;1102.21;1150';
    const times = 'Segment Times;16:20.534;1:00.731;1:00.900;0:47.790';
    expect(await timesOf(resaved(markers, times))).toEqual([60.731, 60.95]);
  });

  test("survives a spreadsheet's mixed marks, rounded times and stray cells", async () => {
    const markers = 'Beacon Markers;514.485;575,216;635.925;700;best;;12';
    const times = 'Segment Times;8:34.485;01:00,7;01:00,7;1:04.075;;';
    expect(await timesOf(resaved(markers, times))).toEqual([60.731, 60.709]);
  });

  test.each(['49;#REF!;148;196', '49;99216;148;196'])(
    'is damaged with the markers %s',
    async (markers) => {
      expect(await failureOf(resaved(`Beacon Markers;${markers}`))).toBe('damaged');
    },
  );

  test('keeps the laps after its samples stop, without peaks', async () => {
    const { laps } = await readSession(edited(file, [/^"175\.[^]*/m, '']));
    expect(laps.slice(0, 2)).toEqual(made.laps.slice(0, 2));
    expect(laps[2]).toMatchObject({ timeS: made.laps[2].timeS, peakRpm: null, peakExhaustC: null });
  });

  test('is cut off within its header', async () => {
    expect(await failureOf(cutAt(file, 300))).toBe('cutOff');
  });

  test('takes the track from Session or Venue', async () => {
    expect(await readSession(file)).toMatchObject(made);
    expect(await readSession(edited(file, ['"Session"', '"Venue"']))).toMatchObject(made);
  });

  test.each(['', 'Â°', '\ufffd', '?', 'deg '])('converts mph and "%sF"', async (degree) => {
    const imperial = raceStudio3(made, { rateHz: 2, units: 'imperial' });
    expect(await readSession(edited(imperial, [/°/g, degree]))).toMatchObject(made);
  });

  test('gives each channel its own unit', async () => {
    const laps = [{ ...made.laps[0], peakExhaustC: 1148, peakWaterC: 55, topSpeedKmh: 35 }];
    const mixed = edited(
      raceStudio3({ ...made, laps }, { rateHz: 2 }),
      ['"°C","V"', '"°F","V"'],
      ['km/h', 'm/s'],
    );
    expect(await readSession(mixed)).toMatchObject({
      peakExhaustC: 620,
      peakWaterC: 55,
      topSpeedKmh: 126,
    });
  });

  test.each(['Engine RPM', 'RPM dup 2', 'FF_RPM', 'Giri'])('finds the rpm in "%s"', async (rpm) => {
    const session = await readSession(edited(file, ['RPM', rpm]));
    expect(session).toMatchObject({ laps: made.laps, channels: { rpm } });
  });

  test('passes over an rpm channel that is not wired', async () => {
    const twice = edited(file, ['RPM', 'RPM dup 2'], ['GPS Nsat', 'RPM']);
    expect(await readSession(twice)).toMatchObject(made);
  });

  test("never takes the speed's accuracy or the logger's own temperature", async () => {
    const session = await readSession(
      edited(file, ['GPS Speed', 'Speed rear'], ['Water Temp', 'Tyre FL']),
    );
    expect(session).toMatchObject({ topSpeedKmh: null, peakWaterC: null });
  });
});

describe('Race Studio 2', () => {
  const file = raceStudio2(made, { rateHz: 2 });

  test('keeps first and last segments that are whole laps', async () => {
    expect(await readSession(raceStudio2(made, { rateHz: 2, hasPitLaps: false }))).toMatchObject(
      made,
    );
  });

  test('asks about a date that reads both ways, month first', async () => {
    expect(await readSession(edited(file, ['06/20/26', '08/01/14']))).toMatchObject({
      startedAt: null,
      unsureStart: {
        text: '08/01/14 14:05:35',
        days: ['2014-08-01', '2014-01-08'],
        times: ['14:05'],
      },
    });
  });

  test('may be in Latin-1', async () => {
    const bytes = strToU8(strFromU8(file.bytes).replace('Lonato', 'Città'), true);
    expect(await readSession({ ...file, bytes })).toMatchObject({ ...made, trackName: 'Città' });
  });

  test('reads an export of one lap, but takes no session without markers for a lap', async () => {
    const laps = made.laps.slice(0, 1);
    const unmarked = edited(raceStudio2({ ...made, laps }, { rateHz: 2, hasPitLaps: false }), [
      /"Beacon.*/,
      '',
    ]);
    expect(await failureOf(unmarked)).toBe('noLaps');
    expect(await readSession(edited(unmarked, ['Session', 'Lap 2 - 0:49.530']))).toMatchObject({
      laps,
    });
  });
});
