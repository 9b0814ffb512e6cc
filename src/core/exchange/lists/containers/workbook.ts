import { strFromU8, zipSync } from 'fflate';
import readXlsxFile from 'read-excel-file/universal';
import { checkCount, damaged, FileFault } from '../limits';
import { unzip } from './packed';
import { rowOf, type Row } from './row';

/** Excel shows 15 digits, and so hides the error in a sum such as 482.35 + 0.4. */
const SHOWN_DIGITS = 15;
const FILLED_CELL_OR_ROW = /<(?:\w+:)?(?:c|row)\s[^<>]*?\br=["']([A-Z]*)(\d+)["'][^<>]*>/g;
const LAST_EXCEL_ROW = 1_048_576;

/** The library fills in every cell up to the farthest one, so a tiny sheet could take all memory. */
function countCells(xml: string): number {
  let [rows, columns] = [0, 0];
  for (const [tag, letters, digits] of xml.matchAll(FILLED_CELL_OR_ROW)) {
    if (Number(digits) > LAST_EXCEL_ROW) throw damaged(`it has a row numbered ${digits.slice(0, 20)}`);
    if (!letters || tag.endsWith('/>')) continue;
    const column = [...letters].reduce((sum, letter) => sum * 26 + letter.charCodeAt(0) - 64, 0);
    [rows, columns] = [Math.max(rows, Number(digits)), Math.max(columns, column)];
  }
  checkCount(rows, 'rows');
  return rows * columns;
}

function cellText(value: unknown): string {
  if (value instanceof Date) {
    const toTheSecond = new Date(Math.round(value.getTime() / 1000) * 1000);
    return (toTheSecond.toJSON() ?? '').replace(/(T00:00:00)?\.000Z$/, '');
  }
  return String(typeof value === 'number' ? Number(value.toPrecision(SHOWN_DIGITS)) : (value ?? '')).trim();
}

/** The rows of each sheet of an .xlsx file. */
export async function readWorkbook(bytes: Uint8Array): Promise<Row[][]> {
  const parts = unzip(bytes, /^xl\/.*\.(xml|rels)$/);
  if (!parts['xl/workbook.xml']) {
    throw new FileFault(
      'is a zip archive or a document, and not an .xlsx workbook. Unzip it, or copy its text.',
    );
  }
  checkCount(
    Object.values(parts).reduce((sum, part) => sum + countCells(strFromU8(part)), 0),
    'cells',
  );
  // The library inflates large parts in a Worker, which phones lack, so it is given them uncompressed.
  const sheets = await readXlsxFile(zipSync(parts, { level: 0 })).catch((error: Error) => {
    throw damaged(`a sheet can't be read (${error.message.slice(0, 100)})`);
  });
  return sheets.map(({ data }) => data.map((cells) => rowOf(cells.map(cellText))));
}
