import Papa from 'papaparse';
import { oneLine } from '../../base/text';
import { LINE_END } from './rows';

/** Excel in East Asian locales takes the full-width signs too. An escape that is there already is escaped, so that it reads back. */
const FORMULA = /^'*[=+\-@＝＋－＠]/;

/**
 * CSV in which no text cell can run as a formula. Pass figures that may be negative as numbers.
 * The byte-order mark is what makes Excel read it as UTF-8.
 */
export function spreadsheetCsv(rows: readonly (readonly (string | number)[])[]): string {
  const cells = rows.map((row) => row.map((cell) => (typeof cell === 'string' ? oneLine(cell) : cell)));
  return (
    Papa.BYTE_ORDER_MARK + Papa.unparse(cells, { newline: LINE_END, escapeFormulae: FORMULA }) + LINE_END
  );
}
