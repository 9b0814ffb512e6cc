import { powerSweepReader } from './powerSweeps';
import type { RawScan, RowReader } from './rawScan';
import { rfExplorerSweepReader } from './rfExplorerSweeps';
import { rowBatches } from './rows';
import { tableReader } from './table';

/** The layout is found from the top of the file: this many rows, or fewer if they are long. */
const SAMPLE_ROWS = 250;
const SAMPLE_CELLS = 4000;

export function* readDelimited(input: Uint8Array | string): Generator<number, RawScan> {
  let reader: RowReader | undefined;
  let waiting: string[][] = [];
  let line = 0;
  for (const { rows, progress } of rowBatches(input)) {
    waiting = waiting.concat(rows);
    if (!reader && rows.length > 0) {
      const sample = waiting.slice(0, SAMPLE_ROWS);
      const cellCount = sample.reduce((sum, cells) => sum + cells.length, 0);
      if (progress === 1 || sample.length === SAMPLE_ROWS || cellCount >= SAMPLE_CELLS) {
        yield progress;
        reader = rfExplorerSweepReader(sample) ?? powerSweepReader(sample) ?? tableReader(sample);
        yield progress;
      }
    }
    if (reader) {
      for (const cells of waiting) reader.add(cells, ++line);
      waiting = [];
    }
    yield progress;
  }
  return (reader ?? tableReader([])).finish();
}
