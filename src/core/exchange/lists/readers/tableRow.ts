import type { Row } from '../containers/row';
import type { FrequencyEntry, PassedOver } from '../frequencyFile';
import { findCellFigures, findFigures, findRanges, type Figure } from '../text/figures';
import { passOver, passOverLine } from '../text/passOver';
import { kindNamedBy, saysBackup } from '../text/words';
import type { LineFindings } from './freeText';
import { columnBeside, type Columns, type Role } from './tableColumns';

const SUMMARY = /^(?:(?:grand |sub)?totals?|sum|average):?$/i;
/** What a slip, a spreadsheet or a script leaves where a frequency was. */
const LOST_VALUE = /^(?:#.+|nan|-?inf(?:inity)?|[\d.,]+)$/i;
const TICK = /^(?:x|y|yes|true|✓)$/i;
const OUTSIDE_COLUMNS = 'Not in a column of frequencies';

const isTuned = (role: Role): boolean => role === 'frequency' || role === 'backup';

/** Drops the apostrophe that keeps a spreadsheet from running text as a formula. */
export function unescapeFormula(cell: string): string {
  return cell.replace(/^'(?='*[=+\-@＝＋－＠\t\r])/, '');
}

/** Joins `482` and `350` again, where an unquoted decimal comma was taken for a delimiter. */
function withDecimalCommas({ cells, line }: Row, { headings, roles }: Columns): string[] {
  const joined = [...cells];
  roles.forEach((role, column) => {
    if (!isTuned(role)) return;
    const figure = `${joined[column]},${joined[column + 1]}`;
    const decimals = /^\d{3},(\d{1,3})(?: ?mhz)?$/i.exec(figure)?.[1];
    if (!decimals || !line.includes(figure)) return;
    const nextIsSpare = roles[column + 1] === 'unknown' || /^mhz$/i.test(headings[column + 1]);
    if (joined.length > headings.length || (decimals.length === 3 && nextIsSpare))
      joined.splice(column, 2, figure);
  });
  return joined;
}

function entryAt(cells: string[], columns: Columns, column: number, frequencyKhz: number): FrequencyEntry {
  const beside = (role: Role): string => unescapeFormula(cells[columnBeside(columns, role, column)] ?? '');
  const [model, band, use] = [beside('model'), beside('band'), beside('use')];
  const kind = kindNamedBy(`${use} ${model} ${columns.headings[column] ?? ''}`);
  return {
    name: beside('name'),
    frequencyKhz,
    zone: beside('zone'),
    backup: columns.roles[column] === 'backup' || saysBackup(use) || TICK.test(beside('backup')),
    gear: { maker: beside('maker'), model, band: withoutRange(band), kind, rangesKhz: findRanges(band) },
  };
}

/** `G50 (470-534 MHz)` gives `G50`. */
function withoutRange(band: string): string {
  const edge = findFigures(band).find(({ form }) => form === 'edge');
  return edge ? band.slice(0, edge.start).replace(/[\s(:,-]{1,4}$/, '') : band;
}

/** Names are kept whole, and so are the numbers and ranges that describe gear. */
function figuresIn(cell: string, role: Role): Figure[] {
  if (isTuned(role)) return findCellFigures(cell);
  const figures = findFigures(cell);
  return ['unknown', 'other', 'use'].includes(role) ? figures : figures.filter(({ form }) => form === 'full');
}

/** A sentence under a table, or a row whose cells an unquoted comma has shifted. */
function isOutOfStep(cells: string[], figures: Figure[][], { headings, roles }: Columns): boolean {
  const column = roles.indexOf('frequency');
  if (cells.length <= column) return true;
  const [figure] = figures[column];
  if (!figure)
    return cells[column] ? cells.slice(headings.length).some(Boolean) : !cells.slice(1).some(Boolean);
  const isLedByWords = /[a-z]{2}/i.test(cells[column].slice(0, figure.start));
  return isLedByWords && (column === 0 || figures.slice(0, column).flat().length > 0);
}

export function isRowOfTotals({ cells }: Row): boolean {
  return SUMMARY.test(cells.find(Boolean) ?? '');
}

/** Undefined for a line that is no row of this table. */
export function readTableRow(row: Row, columns: Columns): LineFindings | undefined {
  if (isRowOfTotals(row)) return { entries: [], passedOver: passOverLine(row.line, 'In a row of totals') };
  const { headings, roles } = columns;
  const cells = withDecimalCommas(row, columns);
  const figures = cells.map((cell, column) => figuresIn(cell, roles[column]));
  if (isOutOfStep(cells, figures, columns)) return undefined;

  const entries: FrequencyEntry[] = [];
  const passedOver: PassedOver[] = [];
  // A row may give its frequency twice, as in MHz and kHz.
  const taken = new Set<string>();
  cells.forEach((cell, column) => {
    const isLost = roles[column] === 'frequency' && figures[column].length === 0 && LOST_VALUE.test(cell);
    if (isLost) entries.push(entryAt(cells, columns, column, NaN));
    for (const figure of figures[column]) {
      const entry = entryAt(cells, columns, column, figure.frequencyKhz);
      const key = `${entry.frequencyKhz} ${entry.name}`;
      if (taken.has(key)) continue;
      if (isTuned(roles[column]) && figure.form === 'full') {
        taken.add(key);
        entries.push(entry);
      } else {
        const reason = headings[column] ? `In the column “${headings[column]}”` : OUTSIDE_COLUMNS;
        passedOver.push({ ...passOver(figure, row.line, reason), name: entry.name });
      }
    }
  });
  const isUntuned = figures.every((found, column) => found.length === 0 || !isTuned(roles[column]));
  return { entries, passedOver: isUntuned ? passOverLine(row.line, OUTSIDE_COLUMNS) : passedOver };
}
