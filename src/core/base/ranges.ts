import * as z from 'zod';

/** Low and high edge in whole kHz, which keeps frequency arithmetic exact. */
export const rangeKhzSchema = z
  .tuple([z.int().nonnegative(), z.int().nonnegative()])
  .refine(([low, high]) => low <= high, 'A range must run from low to high');
export type RangeKhz = z.infer<typeof rangeKhzSchema>;

export function toKhz(megahertz: number): number {
  return Math.round(megahertz * 1000);
}

/** The parts that two lists share. Ranges that only touch share nothing. */
export function intersectRanges(first: readonly RangeKhz[], second: readonly RangeKhz[]): RangeKhz[] {
  const shared: RangeKhz[] = [];
  for (const a of first) {
    for (const b of second) {
      if (a[0] < b[1] && a[1] > b[0]) shared.push([Math.max(a[0], b[0]), Math.min(a[1], b[1])]);
    }
  }
  return shared;
}

/** Sorts the ranges and joins those that touch or overlap. */
export function mergeRanges(ranges: readonly RangeKhz[]): RangeKhz[] {
  const merged: RangeKhz[] = [];
  for (const [low, high] of [...ranges].sort((a, b) => a[0] - b[0])) {
    const last = merged[merged.length - 1];
    if (last && low <= last[1]) last[1] = Math.max(last[1], high);
    else merged.push([low, high]);
  }
  return merged;
}

/** What is left of `ranges` once `holes` are cut out. */
export function subtractRanges(ranges: readonly RangeKhz[], holes: readonly RangeKhz[]): RangeKhz[] {
  const edges = [-Infinity, ...mergeRanges(holes).flat(), Infinity];
  const gaps: RangeKhz[] = [];
  for (let i = 0; i < edges.length; i += 2) gaps.push([edges[i], edges[i + 1]]);
  return intersectRanges(ranges, gaps);
}

export function totalWidthKhz(ranges: readonly RangeKhz[]): number {
  return ranges.reduce((sum, [low, high]) => sum + high - low, 0);
}

/** Edges included. */
export function isWithin(rangesKhz: readonly RangeKhz[], frequencyKhz: number): boolean {
  return rangesKhz.some(([low, high]) => frequencyKhz >= low && frequencyKhz <= high);
}
