// What people type: any mix of tables and free text.
import { plainWords } from '../../../base/text';
import { isBlank, rowOf, type Row } from '../containers/row';
import type { Findings } from '../frequencyFile';
import { checkCount } from '../limits';
import { findCellFigures } from '../text/figures';
import { saysBackup, zoneStartedBy } from '../text/words';
import { readFreeLine, writesInFull, type LineFindings } from './freeText';
import { isHeadingRow, readColumns, type Columns } from './tableColumns';
import { isRowOfTotals, readTableRow } from './tableRow';

const MOST_SIDE_HEADINGS = 30;

/** A greeting such as "Hi, our freqs" heads no table, since the cells under it are neither figures nor empty. */
function isTable({ roles }: Columns, rows: Row[]): boolean {
  const column = roles.indexOf('frequency');
  return rows.some(
    (row) =>
      !isBlank(row) &&
      (row.cells[column] === '' || findCellFigures(row.cells[column] ?? '').some(({ start }) => start <= 2)),
  );
}

/** The columns of each row that stands in a table. */
function findTables(rows: Row[]): Map<Row, Columns> {
  const starts = rows.flatMap(({ cells }, index) => (isHeadingRow(cells) ? index : []));
  const tables = new Map<Row, Columns>();
  starts.forEach((start, index) => {
    const body = rows.slice(start + 1, starts[index + 1]);
    const columns = readColumns(rows[start].cells, body);
    if (isTable(columns, body)) for (const row of body) tables.set(row, columns);
  });
  return tables;
}

/** A table with a column for each unit and its headings down the side is turned, to have a row for each. */
function upright(rows: Row[]): Row[] {
  const width = rows.reduce((widest, { cells }) => Math.max(widest, cells.length), 3);
  const grid = rows.filter((row) => row.cells.length === width && !isBlank(row) && !isRowOfTotals(row));
  const isSideways =
    grid.length <= MOST_SIDE_HEADINGS &&
    isHeadingRow(grid.map(({ cells }) => cells[0])) &&
    !rows.some(({ cells }) => isHeadingRow(cells));
  if (!isSideways) return rows;
  const turned = grid[0].cells.map((_, column) => rowOf(grid.map(({ cells }) => cells[column])));
  if (findTables(turned).size === 0) return rows;
  return rows.flatMap((row) => (row === grid[0] ? turned : grid.includes(row) ? [] : row));
}

export function readTypedRows(written: Row[][]): Findings & LineFindings {
  const sheets = written.map(upright);
  const tablesBySheet = sheets.map(findTables);
  const hasTable = tablesBySheet.some((tables) => tables.size > 0);
  const isInFull = hasTable || sheets.some((rows) => rows.some(({ line }) => writesInFull(line)));
  const found: LineFindings = { entries: [], passedOver: [] };
  // `Hall` and `hall` must be one zone, or the products between them would go unchecked.
  const spellings = new Map<string, string>();
  function firstSpelling(zone: string): string | undefined {
    const key = plainWords(zone).join('');
    if (!spellings.has(key)) spellings.set(key, zone);
    return spellings.get(key);
  }
  sheets.forEach((rows, sheet) => {
    let zone: string | undefined;
    let isUnderBackups = false;
    for (const row of rows) {
      const columns = tablesBySheet[sheet].get(row);
      const { entries, passedOver } =
        (columns && readTableRow(row, columns)) ?? readFreeLine(row.line, isInFull);
      if (entries.length === 0 && !isHeadingRow(row.cells)) {
        const heading = row.cells.filter(Boolean).join(', ');
        zone = zoneStartedBy(heading) ?? zone;
        isUnderBackups = saysBackup(heading) && /s\b|:$/i.test(heading);
      }
      for (const entry of entries) {
        // A merged cell holds its zone only in its first row.
        zone = entry.zone || zone;
        found.entries.push({
          ...entry,
          zone: zone && firstSpelling(zone),
          backup: entry.backup || isUnderBackups,
        });
      }
      found.passedOver.push(...passedOver);
      checkCount(found.entries.length, 'frequencies');
    }
  });
  return { format: hasTable ? 'Table' : 'Text', ...found };
}
