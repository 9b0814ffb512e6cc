// rtl_power and hackrf_sweep: date, time, low Hz, high Hz, step Hz, samples, then a level for each FFT bin.
import { decimalMarkOf, kindOf, parseFrequency, parseLevel, parseNumber } from './numbers';
import { PointList } from './pointList';
import { badValue } from './problems';
import { highestOf, type RowReader } from './rawScan';
import { RELATIVE } from './units';

const FIRST_LEVEL = 6;

function isSweepRow(cells: readonly string[]): boolean {
  if (cells.length <= FIRST_LEVEL) return false;
  const mark = decimalMarkOf(cells.slice(2, 5), cells.slice(FIRST_LEVEL, FIRST_LEVEL + 5));
  const [low, high, step, samples] = cells.slice(2, FIRST_LEVEL).map((cell) => parseNumber(cell, mark));
  return low >= 0 && high > Math.max(low, 1e5) && step > 0 && step <= high - low && samples >= 0;
}

export function powerSweepReader(sample: readonly string[][]): RowReader | undefined {
  const rows = sample.filter(isSweepRow);
  if (rows.length === 0) return undefined;
  const [first] = rows;
  const mark = decimalMarkOf(first.slice(2, 5), first.slice(FIRST_LEVEL, FIRST_LEVEL + 5));
  const [firstLow, firstHigh, firstStep] = first.slice(2, 5).map((cell) => parseNumber(cell, mark));
  // rtl_power writes a value at both edges of a row. hackrf_sweep writes one for the middle of each bin.
  const onEdges = rows.some(
    (cells) =>
      cells.slice(FIRST_LEVEL).filter((cell) => cell.trim() !== '').length >
      Math.round((firstHigh - firstLow) / firstStep),
  );
  const points = new PointList();
  const spanHz: [number, number] = [Infinity, 0];
  let sweeps = 0;

  return {
    add(cells, line) {
      if (cells.length <= FIRST_LEVEL || kindOf(cells[2]) !== 'number') return;
      const [low, high, step] = cells.slice(2, 5).map((cell) => parseFrequency(cell, mark, line));
      if (high <= low || step === 0)
        throw badValue(line, cells.slice(2, 5).join(','), 'is not a range and step');
      if (low === firstLow) sweeps++;
      spanHz[0] = Math.min(spanHz[0], low);
      spanHz[1] = Math.max(spanHz[1], high);
      for (let column = FIRST_LEVEL; column < cells.length; column++) {
        const hz = low + (column - FIRST_LEVEL + (onEdges ? 0 : 0.5)) * step;
        points.add(Math.min(high, Math.round(hz)), parseLevel(cells[column], line));
      }
    },
    finish: () => ({
      format: onEdges ? 'rtl_power' : 'hackrf_sweep',
      note: highestOf(sweeps, 'sweep'),
      points,
      frequencyLabel: 'Hz',
      levelUnit: RELATIVE,
      spanHz,
    }),
  };
}
