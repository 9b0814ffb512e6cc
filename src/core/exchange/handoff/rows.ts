import type { RangeKhz } from '../../base/ranges';

export interface FrequencyRow {
  name: string;
  frequencyKhz: number;
}

/** A range for the other program to keep out of. */
export interface ExclusionRow {
  /** Such as the TV channel and its call signs. */
  name: string;
  rangeKhz: RangeKhz;
}

/** Ends a line for every program that reads these lists, on Windows and macOS. */
export const LINE_END = '\r\n';
