import { sortBy } from 'es-toolkit';
import { keysOf } from '../../utils/keysOf';
import { toCsv } from '../../utils/toCsv';
import type { Quantity } from '../../utils/units';
import { deviceWallClock } from '../../utils/wallClock';
import type { TextFile } from '../device/files';
import { NOTE_SPECS } from '../forms/noteForm';
import { TRACK_SPECS } from '../forms/trackForm';
import { WEATHER_FIELDS, WEATHER_SPECS } from '../forms/weatherForm';
import type { Locale } from '../i18n/locale';
import { BANDS } from '../jetting/bands';
import type { Jetting } from '../jetting/carb';
import { CARB_SETTINGS } from '../jetting/differences';
import { type Logbook, recordsOf, type SetupRecords } from '../logbook/logbook';
import type { Note, Verdict } from '../logbook/note';
import type { Engine } from '../logbook/setup';
import type { Conditions } from '../weather/weather';
import { fileName } from './backupFile';

type Cell = string | number | boolean | null | undefined;
type Column<Row> = [label: string, cell: (row: Row) => Cell, quantity?: Quantity];

function localTime(timestamp: string): string {
  const { day, time } = deviceWallClock(new Date(timestamp));
  return `${day} ${time}`;
}

function kartColumns<Row>(
  kart: (row: Row) => Engine & Jetting,
  air: (row: Row) => Conditions | null,
  { t }: Locale,
): Column<Row>[] {
  return [
    [t('engine.brand'), (row) => kart(row).engineBrand],
    [t('engine.model'), (row) => kart(row).engineModel],
    ...CARB_SETTINGS.map((setting): Column<Row> => [
      t(`factors.${setting}`),
      (row) => kart(row).carb[setting],
      setting === 'floatLevelMm' ? 'millimetres' : 'count',
    ]),
    [t('factors.fuelDensity'), (row) => kart(row).fuel.fuelDensity, 'fuelDensity'],
    [t('factors.oilMixPct'), (row) => kart(row).fuel.oilMixPct, 'percent'],
    ...WEATHER_FIELDS.map((field): Column<Row> => [
      t(`weather.fields.${field}`),
      (row) => air(row)?.[field],
      WEATHER_SPECS[field].quantity,
    ]),
    [t('factors.airDensity'), (row) => kart(row).airDensity, 'airDensity'],
  ];
}

function csvFile<Row>(
  name: string,
  columns: Column<Row>[],
  rows: Row[],
  { t, format }: Locale,
): TextFile {
  const heading = ([label, , quantity = 'count']: Column<Row>): string => {
    const { symbol } = format.unit(quantity);
    return symbol ? `${label} (${symbol})` : label;
  };
  const text = ([, cellOf, quantity = 'count']: Column<Row>, row: Row): string => {
    const cell = cellOf(row);
    if (typeof cell === 'boolean') return t(cell ? 'common.yes' : 'common.no');
    return typeof cell === 'number'
      ? format.amount(quantity, cell).replace('−', '-')
      : (cell ?? '');
  };
  const table = [
    columns.map(heading),
    ...rows.map((row) => columns.map((column) => text(column, row))),
  ];
  return { name, mimeType: 'text/csv', text: toCsv(table, format.decimalMark) };
}

export function setupsCsv(logbook: Logbook, now: Date, locale: Locale): TextFile {
  const { t } = locale;
  const columns: Column<SetupRecords>[] = [
    [t('engine.name'), ({ setup }) => setup.name],
    [t('backup.date'), ({ setup }) => localTime(setup.updatedAt)],
    [t('common.reference'), ({ setup }) => setup.id === logbook.referenceId],
    ...kartColumns<SetupRecords>(
      ({ setup }) => setup,
      ({ weather }) => weather,
      locale,
    ),
    [t('track.name'), ({ track }) => track?.name],
    ...keysOf(TRACK_SPECS).map((field): Column<SetupRecords> => [
      t(`track.fields.${field}`),
      ({ track }) => track?.[field],
      TRACK_SPECS[field].quantity,
    ]),
  ];
  const rows = sortBy(Object.values(logbook.setups), ['createdAt']).map((setup) =>
    recordsOf(logbook, setup),
  );
  return csvFile(fileName('setups', now, 'csv'), columns, rows, locale);
}

export function runsCsv(logbook: Logbook, now: Date, locale: Locale): TextFile {
  const { t } = locale;
  const worded = (verdict: Verdict | null): Cell => verdict && t(`verdicts.${verdict}`);
  const columns: Column<Note>[] = [
    [t('backup.date'), (note) => localTime(note.createdAt)],
    [t('engine.name'), (note) => logbook.setups[note.setupId]?.name],
    [t('track.name'), (note) => note.run.trackName],
    [t('note.session'), (note) => note.session],
    [t('note.rating'), (note) => note.rating],
    [t('note.text'), (note) => note.text],
    ...BANDS.map((band): Column<Note> => [
      t(`bandNames.${band}`),
      (note) => worded(note.feel[band]),
    ]),
    [t('note.plug'), (note) => worded(note.plug)],
    [t('note.piston'), (note) => worded(note.piston)],
    [t('note.surface'), ({ surface }) => surface && t(`note.surfaces.${surface}`)],
    ...keysOf(NOTE_SPECS).map((field): Column<Note> => [
      t(`note.figures.${field}`),
      (note) => note[field],
      NOTE_SPECS[field].quantity,
    ]),
    ...kartColumns<Note>(
      ({ run }) => run,
      ({ run }) => run.conditions,
      locale,
    ),
  ];
  return csvFile(
    fileName('runs', now, 'csv'),
    columns,
    sortBy(Object.values(logbook.notes), ['createdAt']),
    locale,
  );
}
