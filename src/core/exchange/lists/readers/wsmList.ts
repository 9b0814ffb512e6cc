// The frequencies and bands that Sennheiser's Wireless Systems Manager exports, in kHz.
import type { Row } from '../containers/row';
import type { Findings, FrequencyEntry, PassedOver } from '../frequencyFile';
import { findCellFigures } from '../text/figures';
import { passOver, passOverLine } from '../text/passOver';

const HEADINGS = ['name', 'type', 'frequency', 'minfrequency', 'maxfrequency'];
/** A band, and a range to avoid. */
const RANGE_TYPES = [2, 3];

function columnsOf({ cells }: Row): number[] {
  return HEADINGS.map((heading) => cells.findIndex((cell) => cell.toLowerCase() === heading));
}

function isHeading(row: Row): boolean {
  return /minfrequency/i.test(row.line) && !columnsOf(row).includes(-1);
}

export function isWsmList(rows: Row[]): boolean {
  return rows.some(isHeading);
}

export function readWsmList(rows: Row[]): Findings {
  const entries: FrequencyEntry[] = [];
  const passedOver: PassedOver[] = [];
  const [columns] = rows.filter(isHeading).map(columnsOf);
  for (const { cells, line } of rows.filter((row) => !isHeading(row))) {
    const [name, type, frequency, low, high] = columns.map((column) => cells[column] ?? '');
    // Some converters write a single frequency as a band with no width.
    if (RANGE_TYPES.includes(Number(type)) && low !== high) {
      const figures = [frequency, low, high].flatMap(findCellFigures);
      passedOver.push(...figures.map((figure) => ({ ...passOver(figure, line, 'Part of a range'), name })));
    } else if (type && frequency) {
      entries.push({ name, frequencyKhz: findCellFigures(frequency)[0]?.frequencyKhz ?? NaN, backup: false });
    } else passedOver.push(...passOverLine(line));
  }
  return { format: 'WSM list', entries, passedOver };
}
