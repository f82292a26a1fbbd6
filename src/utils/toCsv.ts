import Papa from 'papaparse';

/** Without it, Excel reads accents in the system's old code page. */
const BYTE_ORDER_MARK = '\ufeff';

/** What a spreadsheet would run as a formula. A plain negative number is none. */
const FORMULA = /^(?!-\d+([.,]\d+)?$)[=+\-@\t\r]/;

/** Spreadsheets expect semicolons wherever the decimal mark is a comma. */
export function toCsv(rows: string[][], decimalMark: string): string {
  return (
    BYTE_ORDER_MARK +
    Papa.unparse(rows, { delimiter: decimalMark === ',' ? ';' : ',', escapeFormulae: FORMULA })
  );
}
