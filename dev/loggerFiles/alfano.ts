import { strToU8, Zip, ZipDeflate } from 'fflate';
import type { LoggerFile } from '../../src/modules/logger/readSession';
import { roundTo } from '../../src/utils/numbers';
import { csvFile, type Row } from './csvFile';
import { DRIVER, samplesOf, type MadeUpSession } from './madeUpSession';

const LAP_NAMES = 'Lap,Time Lap,Strip,Time Strip,Absolute Time,Time';

const tenths = (value: number | null): number => Math.round(10 * (value ?? 0));

function baseName({ startedAt, trackName }: MadeUpSession): string {
  const stamp = startedAt.replace(/^20(..)-(..)-(..)T(..):(..)$/, '$3$2$1_$4H$5');
  return `SN4021_${stamp}_${DRIVER}_${trackName}`.toUpperCase().replace(/\W/g, '_');
}

export function alfanoSummary(session: MadeUpSession): LoggerFile {
  const [day = '', time = ''] = session.startedAt.split('T');
  const date = day.split('-').reverse().join('-');
  const names =
    'lap,time lap,time partiel 1,Min RPM,Max RPM,Min Speed GPS,Max Speed GPS,Min T1,Max T1,' +
    'Min T2,Max T2,Min T3,Max T3,Max Speed sensor, RPM max gear,max EGT,Hdop';
  const span = (max: number): Row => [Math.round(max / 2), max];

  return csvFile(`${baseName(session)}.csv`, [
    [date, time, session.laps.length, 4021, session.trackName, DRIVER, 'ALFANO 6', 'END'],
    names.split(','),
    ...session.laps.map((lap, index) => {
      const timeMs = Math.round(lap.timeS * 1000);
      const inTenths = [lap.topSpeedKmh, lap.peakWaterC, lap.peakExhaustC, null].map(tenths);
      const spans = [lap.peakRpm ?? 0, ...inTenths].flatMap(span);
      return [index + 1, timeMs, timeMs, ...spans, 1843, 12_950, 5980, 10];
    }),
  ]);
}

/** One lap's samples, of which an archive has a file for each lap. */
export function alfanoLapFile(session: MadeUpSession, lapIndex = 0): LoggerFile {
  const samples = session.laps.slice(lapIndex, lapIndex + 1).flatMap((lap) => samplesOf(lap, 10));
  return csvFile(`LAP_${lapIndex + 1}_ALFANO6_LAP_${baseName(session)}.csv`, [
    ['Partiel', 'RPM', 'Speed GPS', 'T1', 'T2'],
    ...samples.map(({ rpm, speedKmh, waterC, exhaustC }) => [
      1,
      Math.round(rpm),
      ...[speedKmh, waterC, exhaustC].map(tenths),
    ]),
  ]);
}

/** Streamed as a phone does it, so each member's size follows its data. */
export function zipFile(name: string, members: LoggerFile[]): LoggerFile {
  const chunks: Uint8Array[] = [];
  const zip = new Zip((_error, chunk) => chunks.push(chunk));
  for (const member of members) {
    const stream = new ZipDeflate(member.name);
    zip.add(stream);
    stream.push(member.bytes, true);
  }
  zip.end();
  return { name, bytes: Uint8Array.from(chunks.flatMap((chunk) => [...chunk])) };
}

export function alfanoArchive(session: MadeUpSession): LoggerFile {
  return zipFile(`ALFANO6_LAP_${baseName(session)}.zip`, [
    ...session.laps.map((_lap, index) => alfanoLapFile(session, index)),
    alfanoSummary(session),
    { name: 'temps_moteur.csv', bytes: strToU8('Moteur 1,1,59400,,\n') },
  ]);
}

/** Lap by lap. Only a lap's first row has its number and time. */
function sampleRows({ laps }: MadeUpSession, rateHz: number): Row[][] {
  let lapStartS = 0;
  return laps.map((lap, lapIndex) => {
    const rows = samplesOf(lap, rateHz).map(({ clockS, sway, ...sample }) => [
      ...(clockS === 0 ? [lapIndex + 1, lap.timeS, 1, lap.timeS] : ['', '', '', '']),
      roundTo(lapStartS + clockS, 2),
      clockS,
      Math.round(sample.rpm),
      ...[sample.speedKmh, sample.waterC, sample.exhaustC].map((value) => roundTo(value, 1)),
      ...[sway, -2 * sway].map((g) => roundTo(g, 2)),
      ...[45.4253, 10.5053].map((degrees) => roundTo(degrees + sway / 1000, 6)),
    ]);
    lapStartS += lap.timeS;
    return rows;
  });
}

export function alfanoExcel(
  session: MadeUpSession,
  { rateHz = 10, decimalMark = '.', groupMark = '' } = {},
): LoggerFile {
  const names = `${LAP_NAMES},RPM,Speed GPS,T1,T2,Gf. X,Gf. Y,Lat.,Lon.,UTC time`.split(',');
  const written = (cell: string | number): string =>
    String(cell)
      .replace('.', decimalMark)
      .replace(/^(\d+)(\d{3})\b/, `$1${groupMark}$2`);
  const rows = sampleRows(session, rateHz).flatMap((lap) => [
    ...lap.map((row) => [...row.map(written), '']),
    names.map(() => ''),
  ]);
  return csvFile(`Excel_${baseName(session)}.csv`, [names, ...rows], { delimiter: ';' });
}

export function alfanoDashware(session: MadeUpSession, { rateHz = 10 } = {}): LoggerFile {
  const names = `${LAP_NAMES},RPM,Speed #2,Ntc1,K2,A. Long.,A. Lat.,GPS Lat.,GPS Long.`.split(',');
  const units = ',[1/100 s],,[1/100 s],[1/10 s],[1/10 s],,[Km/h],[°C],[°C],[G],[G],,'.split(',');
  const title = names.map((_name, column) => (column === 0 ? 'ALFANO ' : ''));
  const rows = sampleRows(session, rateHz).flatMap((lap) => [...lap, []]);
  return csvFile(`dashware_${baseName(session)}.csv`, [title, names, units, ...rows], {
    quotes: true,
  });
}
