// A row for each frequency: Workbench, WSM, RF Explorer's single sweep, tinySA, TTi and most others.
import { listOf } from '../../format';
import { kindOf, parseLevel, parseNumber } from './numbers';
import { PointList } from './pointList';
import { badValue } from './problems';
import { highestOf, type RowReader } from './rawScan';
import { findTableLayout } from './tableLayout';

export function tableReader(sample: readonly string[][]): RowReader {
  const { firstLine, endsAtText, traces, headings, mark, ...labels } = findTableLayout(sample);
  const points = new PointList();
  const highest = { frequency: 0, line: 0, cell: '' };
  let ended = false;

  /** A row with no frequency is a title, a footer or a repeated heading, unless it has a level. */
  function skipRow(cell: string, levelCell: string, line: number): void {
    if (/^\W{0,2}\d/.test(cell) && kindOf(levelCell) === 'number')
      throw badValue(line, cell, 'is not a frequency');
    if (endsAtText && kindOf(cell) === 'text') ended = true;
    if (/^\s*Frequency\s*$/i.test(cell)) ended = false;
  }

  return {
    add(cells, line) {
      if (line < firstLine) return;
      for (let trace = 0; trace < traces.length; trace++) {
        const cell = cells[traces[trace].frequency] ?? '';
        const levelCell = cells[traces[trace].level] ?? '';
        const frequency = parseNumber(cell, mark);
        if (!(frequency >= 0)) skipRow(cell, ended ? '' : levelCell, line);
        else if (!ended) {
          const level = parseLevel(levelCell, line);
          points.add(frequency, level);
          if (frequency > highest.frequency && !Number.isNaN(level)) {
            highest.frequency = frequency;
            highest.line = line;
            highest.cell = cell;
          }
        }
      }
    },
    finish() {
      const names = traces.length > 1 && headings.every(Boolean) ? ` (${listOf(headings)})` : '';
      return { ...labels, note: highestOf(traces.length, 'trace') + names, points, highest };
    },
  };
}
