// Anritsu's .spa: settings as `KEY=value`, then for each trace a line for each point: `P_0=-105.5 , 470.0 MHz`.
import { parseFrequency, parseLevel } from './numbers';
import { PointList } from './pointList';
import { badValue } from './problems';
import { highestOf, type RawScan } from './rawScan';
import { lineBatches } from './textPieces';
import { DBM, HZ_PER_PREFIX, RELATIVE } from './units';

export const ANRITSU_SIGNATURE = /^<anritsu>/im;
const POINT = /^P_(\d+)=([^,]*),([^a-z]*)([kmg]?)hz/i;

export function* readAnritsu(input: Uint8Array | string): Generator<number, RawScan> {
  const points = new PointList();
  let levelUnit = DBM;
  let traces = 0;
  let line = 0;
  for (const { text, progress } of lineBatches(input)) {
    const rows = text.split('\n').map((row) => row.trim());
    for (const [index, row] of rows.entries()) {
      line++;
      const point = POINT.exec(row);
      const cutShort = progress === 1 && index === rows.length - 1;
      if (point) {
        const level = parseLevel(point[2], line);
        // No antenna delivers exactly 0 dBm: it is a trace that was never swept.
        if (level === 0) continue;
        if (point[1] === '0') traces++;
        points.add(parseFrequency(point[3], '.', line) * HZ_PER_PREFIX[point[4].toLowerCase()], level);
      } else if (/^P_\d+=/.test(row) && !cutShort)
        throw badValue(line, row, 'is not a level and a frequency');
      // Only the code 0 is known, as dBm.
      else if (/^UNITS=[1-9]/.test(row)) levelUnit = RELATIVE;
    }
    yield progress;
  }
  return {
    format: 'Anritsu .spa',
    note: highestOf(traces || 1, 'trace'),
    points,
    frequencyLabel: 'Hz',
    levelUnit,
  };
}
