import { keysOf } from '../../utils/keysOf';
import type { Quantity } from '../../utils/units';
import { deviceWallClock } from '../../utils/wallClock';
import type { Locale } from '../i18n/locale';
import { BANDS } from '../jetting/bands';
import type { Fuel } from '../jetting/carb';
import { CARB_SETTINGS } from '../jetting/differences';
import { type Logbook, recordIn } from '../logbook/logbook';
import type { Run, Verdict } from '../logbook/run';
import type { Setup } from '../logbook/setup';
import type { Track } from '../logbook/track';
import type { Figure } from '../pit/figures';
import { describeSession } from '../wording/describeRun';

export type Cell = string | number | boolean | null | undefined;

/** One value of a record, as a spreadsheet and the review of a restore show it. */
export type Column<Row> = [label: string, cell: (row: Row) => Cell, quantity?: Quantity];

const CONDITIONS = {
  tempC: 'temperature',
  humidityPct: 'percent',
  pressureHpa: 'pressure',
} as const;

const FIGURE_QUANTITIES: Record<Figure, Quantity> = {
  bestLapS: 'seconds',
  lapCount: 'count',
  minutes: 'count',
  peakRpm: 'count',
  topSpeedKmh: 'speed',
  peakExhaustC: 'temperature',
  peakWaterC: 'temperature',
};

export function localTime(timestamp: string): string {
  const { day, time } = deviceWallClock(new Date(timestamp));
  return `${day} ${time}`;
}

/** The columns of something that a row may have. */
export function columnsOfPart<Row, Part>(
  partOf: (row: Row) => Part | null | undefined,
  columns: Column<Part>[],
): Column<Row>[] {
  return columns.map(([label, cell, quantity]) => [
    label,
    (row) => {
      const part = partOf(row);
      return part ? cell(part) : null;
    },
    quantity,
  ]);
}

export function fuelColumns({ t }: Locale): Column<Fuel>[] {
  return [
    [t('factors.fuelDensity'), (fuel) => fuel.fuelDensity, 'fuelDensity'],
    [t('factors.oilMixPct'), (fuel) => fuel.oilMixPct, 'percent'],
  ];
}

export function trackColumns({ t }: Locale): Column<Track>[] {
  return [
    [t('track.name'), (track) => track.name],
    [t('track.fields.lengthM'), (track) => track.lengthM, 'length'],
    [t('track.fields.altitudeM'), (track) => track.altitudeM, 'length'],
    [t('track.fields.lat'), (track) => track.coordinates?.lat, 'degrees'],
    [t('track.fields.lon'), (track) => track.coordinates?.lon, 'degrees'],
  ];
}

function kartColumns({ engines }: Logbook, locale: Locale): Column<Setup | Run>[] {
  const { t } = locale;
  return [
    [t('columns.engine'), ({ engineId }) => engines[engineId]?.name],
    [t('columns.brand'), ({ engineId }) => engines[engineId]?.brand],
    [t('columns.model'), ({ engineId }) => engines[engineId]?.model],
    ...CARB_SETTINGS.map((setting): Column<Setup | Run> => [
      t(`factors.${setting}`),
      ({ carb }) => carb[setting],
      setting === 'floatLevelMm' ? 'millimetres' : 'count',
    ]),
    ...columnsOfPart(({ fuel }: Setup | Run) => fuel, fuelColumns(locale)),
    ...keysOf(CONDITIONS).map((field): Column<Setup | Run> => [
      t(`weather.fields.${field}`),
      ({ air }) => air?.conditions?.[field],
      CONDITIONS[field],
    ]),
    [t('weather.fields.altitudeM'), ({ air }) => air?.place.altitudeM, 'length'],
    [t('factors.airDensity'), ({ air }) => air?.density, 'airDensity'],
  ];
}

export function setupColumns(logbook: Logbook, locale: Locale): Column<Setup>[] {
  const { t } = locale;
  const trackOf = ({ trackId }: Setup): Track | undefined => recordIn(logbook.tracks, trackId);
  return [
    [t('columns.setup'), (setup) => setup.name],
    ...kartColumns(logbook, locale),
    ...columnsOfPart(trackOf, trackColumns(locale)),
    [t('track.fields.lapTimeS'), (setup) => setup.lapTimeS, 'seconds'],
    [t('track.fields.maxSpeedKmh'), (setup) => setup.maxSpeedKmh, 'speed'],
  ];
}

export function runColumns(logbook: Logbook, locale: Locale): Column<Run>[] {
  const { t } = locale;
  const worded = (verdict: Verdict | null): Cell => verdict && t(`verdicts.${verdict}`);
  return [
    [t('columns.date'), (run) => localTime(run.ranAt)],
    [t('columns.setup'), (run) => recordIn(logbook.setups, run.setupId)?.name],
    [t('track.name'), (run) => recordIn(logbook.tracks, run.trackId)?.name],
    [t('note.session'), (run) => describeSession(run.session, locale)],
    [t('note.rating'), (run) => run.rating],
    [t('note.text'), (run) => run.text],
    ...BANDS.map((band): Column<Run> => [t(`bandNames.${band}`), (run) => worded(run.feel[band])]),
    [t('note.plug'), (run) => worded(run.plug)],
    [t('note.piston'), (run) => worded(run.piston)],
    [t('note.detonation'), ({ detonation }) => detonation && t(`note.detonations.${detonation}`)],
    [t('note.surface'), ({ surface }) => surface && t(`note.surfaces.${surface}`)],
    ...keysOf(FIGURE_QUANTITIES).map((figure): Column<Run> => [
      t(`note.figures.${figure}`),
      (run) => run[figure],
      FIGURE_QUANTITIES[figure],
    ]),
    ...kartColumns(logbook, locale),
    [t('run.air.assumed'), (run) => run.isAirAssumed],
    [t('run.leftOut'), (run) => run.isLeftOut],
  ];
}
