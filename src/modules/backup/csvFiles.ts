import { sortBy } from 'es-toolkit';
import { toCsv } from '../../utils/toCsv';
import type { TextFile } from '../device/files';
import type { Locale } from '../i18n/locale';
import type { Logbook } from '../logbook/logbook';
import type { Run } from '../logbook/run';
import type { Setup } from '../logbook/setup';
import { fileName } from './backupFile';
import { type Column, localTime, runColumns, setupColumns } from './columns';

function csvFile<Row>(
  name: string,
  columns: Column<Row>[],
  rows: Row[],
  { t, format }: Locale,
): TextFile {
  const heading = ([label, , quantity = 'count']: Column<Row>): string => {
    const { title } = format.unit(quantity);
    return title ? `${label} (${title})` : label;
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
  const columns: Column<Setup>[] = [
    ...setupColumns(logbook, locale),
    [t('columns.date'), (setup) => localTime(setup.updatedAt)],
    [t('common.reference'), ({ id, engineId }) => logbook.engines[engineId]?.referenceId === id],
    [t('restore.otherVersion'), (setup) => setup.clashOf !== null],
  ];
  const rows = sortBy(Object.values(logbook.setups), ['createdAt']);
  return csvFile(fileName('setups', now, 'csv'), columns, rows, locale);
}

export function runsCsv(logbook: Logbook, now: Date, locale: Locale): TextFile {
  const columns: Column<Run>[] = [
    ...runColumns(logbook, locale),
    [locale.t('restore.otherVersion'), (run) => run.clashOf !== null],
  ];
  const rows = sortBy(Object.values(logbook.runs), ['ranAt']);
  return csvFile(fileName('runs', now, 'csv'), columns, rows, locale);
}
