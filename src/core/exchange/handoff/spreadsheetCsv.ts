import Papa from 'papaparse';
import { asciiText } from './asciiText';
import { LINE_END } from './rows';

/** ASCII CSV in which no text cell can run as a formula. Pass figures that may be negative as numbers. */
export function spreadsheetCsv(rows: readonly (readonly (string | number)[])[]): string {
  const cells = rows.map((row) => row.map((cell) => (typeof cell === 'string' ? asciiText(cell) : cell)));
  return Papa.unparse(cells, { newline: LINE_END, escapeFormulae: true }) + LINE_END;
}
