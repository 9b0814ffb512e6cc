import type { PointList } from './pointList';
import type { LevelUnit } from './units';

/** What a format's reader finds, still in the file's own order and units. */
export interface RawScan {
  format: string;
  note: string;
  points: PointList;
  /** Text that may name the unit of frequency. */
  frequencyLabel: string;
  /** Undefined when the file doesn't say. */
  levelUnit?: LevelUnit;
  /** Nothing but its numbers says that this file is a scan. */
  unlabelled?: boolean;
  spanHz?: [number, number];
  /** The row with the highest frequency, to name if it turns out to be in another unit. */
  highest?: { line: number; cell: string };
}

/** Takes the rows of a delimited file, one at a time, from its first line. */
export interface RowReader {
  add(cells: string[], line: number): void;
  finish(): RawScan;
}

/** The note for a file of one or more sweeps or traces. */
export function highestOf(count: number, noun: string): string {
  return count === 1 ? `One ${noun}` : `Highest level of ${count} ${noun}s at each frequency`;
}
