// The frequencies and bands that Sennheiser's Wireless Systems Manager exports, in kHz.
import { isBlank, type Row } from '../containers/row';
import type { Findings, FrequencyEntry, PassedOver } from '../frequencyFile';
import { findCellFigures } from '../text/figures';
import { passOver, passOverLine } from '../text/passOver';

/** A band, and a range to avoid. */
const RANGE_TYPES = ['2', '3'];

function isHeading({ cells }: Row): boolean {
  return /^name,type,frequency,tolerance,minfrequency/i.test(cells.join());
}

export function isWsmList(rows: Row[]): boolean {
  return rows.some(isHeading);
}

export function readWsmList(rows: Row[]): Findings {
  const entries: FrequencyEntry[] = [];
  const passedOver: PassedOver[] = [];
  for (const { cells, line } of rows.filter((row) => !isBlank(row) && !isHeading(row))) {
    const [name, type, frequency, , low = '', high = ''] = cells;
    if (!type || !frequency) passedOver.push(...passOverLine(line));
    // Some converters write a single frequency as a band with no width.
    else if (RANGE_TYPES.includes(type) && low !== high) {
      const figures = [frequency, low, high].flatMap(findCellFigures);
      passedOver.push(...figures.map((figure) => ({ ...passOver(figure, line, 'Part of a range'), name })));
    } else
      entries.push({ name, frequencyKhz: findCellFigures(frequency)[0]?.frequencyKhz ?? NaN, backup: false });
  }
  return { format: 'WSM list', entries, passedOver };
}
