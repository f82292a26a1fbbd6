import { sumBy } from 'es-toolkit';
import type { LoggerFile } from '../../src/modules/logger/readSession';
import type { LoggerLap } from '../../src/modules/logger/session';
import { unitOf, type UnitSystem } from '../../src/utils/units';
import { csvFile, type Row } from './csvFile';
import { DRIVER, samplesOf, type MadeUpSession, type Sample } from './madeUpSession';

export interface AimOptions {
  rateHz?: number;
  units?: UnitSystem;
  /** Without them, the first and last segments are whole laps. */
  hasPitLaps?: boolean;
}

type Column = [name: string, unit: string, reading: (sample: Sample) => number];

/** Higher than on any timed lap, and quicker, so that a reader which counts these is found out. */
const PIT_PEAKS = { peakRpm: 14_500, topSpeedKmh: 140, peakExhaustC: 660, peakWaterC: 62 };
const OUT_LAP = { timeS: 83.217, ...PIT_PEAKS };
const IN_LAP = { timeS: 41.35, ...PIT_PEAKS };

const UNUSED = 'Nsat LatAcc LonAcc Slope Heading Gyro Altitude Radius Latitude Longitude';

function columnsIn(system: UnitSystem): Column[] {
  const speed = unitOf('speed', system);
  const degrees = unitOf('temperature', system);
  return [
    ['GPS Speed', speed.symbol, ({ speedKmh }) => speed.fromMetric(speedKmh)],
    ...UNUSED.split(' ').map((name, i): Column => [`GPS ${name}`, ' ', ({ sway }) => 9 * i * sway]),
    ['GPS SpdAccuracy', speed.symbol, () => 150],
    ['Logger Temperature', degrees.symbol, () => degrees.fromMetric(29)],
    ['Water Temp', degrees.symbol, ({ waterC }) => waterC && degrees.fromMetric(waterC)],
    ['Exhaust Temp', degrees.symbol, ({ exhaustC }) => exhaustC && degrees.fromMetric(exhaustC)],
    ['Int Batt Voltage', 'V', () => 3.9],
    ['RPM', 'rpm', ({ rpm }) => rpm],
  ];
}

interface Recorded {
  segments: (LoggerLap & { endS: number })[];
  names: string[];
  units: string[];
  samples: Row[];
}

function record(
  session: MadeUpSession,
  { rateHz = 20, units = 'metric', hasPitLaps = true }: AimOptions,
  clock: 'lap' | 'session',
): Recorded {
  const columns = columnsIn(units);
  const laps = hasPitLaps ? [OUT_LAP, ...session.laps, IN_LAP] : session.laps;
  const segments = laps.map((lap, index) => ({
    ...lap,
    endS: sumBy(laps.slice(0, index + 1), ({ timeS }) => timeS),
  }));
  const samples = segments.flatMap((segment) => {
    const startS = clock === 'lap' ? 0 : segment.endS - segment.timeS;
    return samplesOf(segment, rateHz).map((sample) => [
      (startS + sample.clockS).toFixed(3),
      ...columns.map(([, , reading]) => reading(sample).toFixed(4)),
    ]);
  });
  const names = columns.map(([name]) => name);
  return { segments, names, units: columns.map(([, unit]) => unit), samples };
}

function minutesAndSeconds(timeS: number): string {
  return `${Math.floor(timeS / 60)}:${(timeS % 60).toFixed(3).padStart(6, '0')}`;
}

function american({ startedAt }: MadeUpSession, parts: Intl.DateTimeFormatOptions): string {
  return new Date(`${startedAt}Z`).toLocaleString('en-US', { ...parts, timeZone: 'UTC' });
}

function aimFile({ trackName, startedAt }: MadeUpSession, rows: Row[]): LoggerFile {
  const name = `${trackName} ${startedAt.replace(/[T:]/g, '-')}.csv`;
  return csvFile(name, rows, { quotes: true, newline: '\r\n' });
}

export function raceStudio3(session: MadeUpSession, options: AimOptions = {}): LoggerFile {
  const { segments, names, units, samples } = record(session, options, 'session');
  const markers = segments.map(({ endS }) => Number(endS.toPrecision(6)));
  return aimFile(session, [
    ['Format', 'AiM CSV File'],
    ['Session', session.trackName],
    ['Racer', DRIVER],
    ['Comment', 'New piston\n\nTime, and tyres, running out'],
    ['Date', american(session, { dateStyle: 'full' })],
    ['Time', american(session, { timeStyle: 'short' }).replace(/\s/, ' ')],
    ['Duration', Math.max(...markers)],
    ['Segment', 'Session'],
    ['Beacon Markers', ...markers],
    ['Segment Times', ...segments.map(({ timeS }) => minutesAndSeconds(timeS))],
    [],
    ['Time', ...names],
    ['s', ...units],
    [],
    ...samples,
  ]);
}

export function raceStudio2(session: MadeUpSession, options: AimOptions = {}): LoggerFile {
  const { segments, names, units, samples } = record(session, options, 'lap');
  const markers = segments.map(({ endS }) => endS.toFixed(3));
  const namesRow = ['Time', ...names.map((name) => name.replace(' ', '_'))];
  return aimFile(session, [
    ['Format', 'AIM CSV File'],
    ['Venue', session.trackName],
    ['User', DRIVER],
    ['Data Source', 'AIM Data Logger'],
    ['Date', american(session, { year: '2-digit', month: '2-digit', day: '2-digit' })],
    ['Time', `${session.startedAt.slice(11)}:35`],
    ['Duration', ...markers.slice(-1)],
    ['Segment', 'Session'],
    ['Beacon Markers', markers.join(', ')],
    [],
    namesRow,
    namesRow,
    ['sec', ...units],
    ['', ...names.map((_name, index) => index + 1)],
    [],
    ...samples,
  ]);
}
