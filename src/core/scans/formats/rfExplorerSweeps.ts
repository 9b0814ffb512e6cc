// RF Explorer's cumulative file has a row for each sweep. A heading row lists the frequencies, except in the
// oldest version, which gives only a start and a step.
import { decimalMarkOf, kindOf, parseFrequency, parseLevel, parseSmallNumber } from './numbers';
import { PointList } from './pointList';
import { badValue, notAScan } from './problems';
import { highestOf, type RowReader } from './rawScan';
import { DBM } from './units';

/** After the sweep's number, date, time and milliseconds. */
const FIRST_LEVEL = 4;

function isHeading(cells: readonly string[]): boolean {
  return cells.length > FIRST_LEVEL && /^\s*date\s*$/i.test(cells[1]) && /^\s*milli/i.test(cells[3]);
}

function preambleValue(sample: readonly string[][], key: RegExp): number {
  const line = sample.find((cells) => key.test(cells[0]))?.join(',') ?? '';
  return parseSmallNumber(/:[\s,]*(\d+([.,]\d+)?)/.exec(line)?.[1] ?? '');
}

export function rfExplorerSweepReader(sample: readonly string[][]): RowReader | undefined {
  const hasHeading = sample.some(isHeading);
  if (!hasHeading && !sample.some((cells) => /RF Explorer CSV data file/i.test(cells[0]))) return undefined;
  const startMHz = preambleValue(sample, /^\s*Start Frequency/i);
  const stepMHz = preambleValue(sample, /^\s*Step Frequency/i) / 1000;
  if (!hasHeading && !(startMHz >= 0 && stepMHz > 0)) throw notAScan('this RF Explorer file has no sweeps');
  const points = new PointList();
  const firstLevel = hasHeading ? FIRST_LEVEL : 1;
  let frequencies: number[] | undefined;
  let held: number[] = [];
  let sweeps = 0;

  function addHeld(): void {
    held.forEach((level, index) => points.add(frequencies?.[index] ?? startMHz + index * stepMHz, level));
    held = [];
  }

  return {
    add(cells, line) {
      if (isHeading(cells)) {
        addHeld();
        const listed = cells.slice(firstLevel);
        while (listed.length > 0 && kindOf(listed[listed.length - 1]) !== 'number') listed.pop();
        const mark = decimalMarkOf(listed.slice(0, 200), []);
        frequencies = listed.map((cell) => parseFrequency(cell, mark, line));
      } else if (cells.length > firstLevel && kindOf(cells[0]) === 'number') {
        sweeps++;
        for (let index = 0; index < cells.length - firstLevel; index++) {
          const cell = cells[firstLevel + index];
          if (frequencies && index >= frequencies.length && kindOf(cell) !== 'number') continue;
          const level = parseLevel(cell, line);
          if (Number.isNaN(level)) continue;
          if (frequencies && index >= frequencies.length)
            throw badValue(line, cell, 'has no frequency above it');
          if (!(held[index] >= level)) held[index] = level;
        }
      }
    },
    finish() {
      addHeld();
      const note = highestOf(sweeps, 'sweep');
      return { format: 'RF Explorer cumulative CSV', note, points, frequencyLabel: 'MHz', levelUnit: DBM };
    },
  };
}
