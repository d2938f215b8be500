import { unparse } from 'papaparse';

export const SPREADSHEET_COLUMNS = ['date', 'time', 'meal', 'name', 'protein', 'foodAmount'];

// Without a byte order mark, Excel reads UTF-8 in the system's legacy code page.
const BYTE_ORDER_MARK = '\ufeff';
const FORMULA_PREFIX = /^[=+\-@\t\r＝＋－＠]/;

/**
 * Returns `entries` as CSV. Spreadsheets in a region whose `decimalSeparator` is a comma expect
 * semicolons between columns, and would read `25.5` as a date.
 */
export function serializeSpreadsheet(entries, { columnTitles, mealNames, decimalSeparator }) {
  const usesDecimalComma = decimalSeparator === ',';
  const formatNumber = (value) => String(value ?? '').replace('.', usesDecimalComma ? ',' : '.');
  const rows = entries.map((entry) => [
    entry.date,
    entry.time,
    mealNames[entry.meal],
    entry.name,
    formatNumber(entry.proteinG),
    formatNumber(entry.foodAmountG),
  ]);
  const options = { delimiter: usesDecimalComma ? ';' : ',', escapeFormulae: FORMULA_PREFIX };
  return BYTE_ORDER_MARK + unparse([columnTitles, ...rows], options);
}
