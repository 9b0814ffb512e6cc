// A row for each frequency: Workbench, WSM, RF Explorer's single sweep, tinySA, TTi and most others.
import { countOf, listOf } from '../../base/format';
import { kindOf, parseDecades, parseLevel, parseNumber } from './numbers';
import { PointList } from './pointList';
import { badValue } from './problems';
import { highestOf, type RowReader } from './rawScan';
import { checkColumnCount, findTableLayout } from './tableLayout';

export function tableReader(sample: readonly string[][]): RowReader {
  const { firstLine, endsAtText, traces, headings, mark, dbPerDecade, ...labels } = findTableLayout(sample);
  const points = new PointList();
  const highest = { frequency: 0, line: 0, cell: '' };
  const hasLevels = traces.map(() => false);
  let ended = false;
  // Rows with no frequency count as skipped only once the table goes on after them.
  let unread = 0;
  let skipped = 0;

  /** A row with no frequency is a title, a footer or a repeated heading, unless it has a level. */
  function skipRow(cell: string, levelCell: string, line: number): void {
    if (/^\W{0,2}\d/.test(cell) && kindOf(levelCell) === 'number')
      throw badValue(line, cell, 'is not a frequency');
    if (endsAtText && kindOf(cell) === 'text') ended = true;
    if (/^\s*Frequency\s*$/i.test(cell)) ended = false;
  }

  /** A level with no frequency beside it, unlike a blank line, a title or a repeated heading. */
  function holdsLevel(cells: readonly string[]): boolean {
    return traces.some(({ level }) => /number|missing/.test(kindOf(cells[level] ?? '')));
  }

  return {
    add(cells, line) {
      if (line < firstLine) return;
      checkColumnCount(cells);
      let read = false;
      for (let trace = 0; trace < traces.length; trace++) {
        const cell = cells[traces[trace].frequency] ?? '';
        const levelCell = cells[traces[trace].level] ?? '';
        const frequency = parseNumber(cell, mark);
        if (!(frequency >= 0)) skipRow(cell, ended ? '' : levelCell, line);
        else if (!ended) {
          const level = dbPerDecade
            ? dbPerDecade * parseDecades(levelCell, mark, line)
            : parseLevel(levelCell, line);
          read = true;
          if (!Number.isNaN(level)) hasLevels[trace] = true;
          points.add(frequency, level);
          if (frequency > highest.frequency && !Number.isNaN(level)) {
            highest.frequency = frequency;
            highest.line = line;
            highest.cell = cell;
          }
        }
      }
      if (read) {
        skipped += unread;
        unread = 0;
      } else if (!ended && holdsLevel(cells)) unread++;
    },
    finish() {
      const used = headings.filter((_, trace) => hasLevels[trace]);
      const names = used.length > 1 && used.every(Boolean) ? ` (${listOf(used)})` : '';
      const skips = skipped > 0 ? `. Skipped ${countOf(skipped, 'row')} with no frequency` : '';
      return { ...labels, note: highestOf(used.length, 'trace') + names + skips, points, highest };
    },
  };
}
