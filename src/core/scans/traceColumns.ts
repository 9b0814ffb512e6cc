import type { RangeKhz } from '../base/ranges';
import { indexFrom, type Point } from './bins';

/** A line is drawn across a space at most this many times the scan's step beside it, and never past the cap. */
const BRIDGED_STEPS = 3;
const MAX_BRIDGE_KHZ = 3000;

export interface TraceColumn {
  min: number;
  max: number;
}

/** The level on the line between the points either side of a frequency, unless they border a gap. */
function levelBetween(points: readonly Point[], after: number, khz: number): number | undefined {
  if (after === 0 || after === points.length) return undefined;
  const spaceBefore = (index: number): number =>
    index > 0 && index < points.length ? points[index].khz - points[index - 1].khz : Infinity;
  const stepKhz = Math.min(spaceBefore(after - 1), spaceBefore(after + 1));
  if (spaceBefore(after) > Math.min(BRIDGED_STEPS * stepKhz, MAX_BRIDGE_KHZ)) return undefined;
  const left = points[after - 1];
  return left.level + ((points[after].level - left.level) * (khz - left.khz)) / spaceBefore(after);
}

/** The lowest and highest level under each of `count` pixel columns, or null where nothing was measured. */
export function traceColumns(
  points: readonly Point[],
  [lowKhz, highKhz]: RangeKhz,
  count: number,
): (TraceColumn | null)[] {
  const widthKhz = (highKhz - lowKhz) / count;
  let next = indexFrom(points, lowKhz);
  return Array.from({ length: count }, (_, column) => {
    const endKhz = column === count - 1 ? highKhz + 1 : lowKhz + (column + 1) * widthKhz;
    let min = Infinity;
    let max = -Infinity;
    for (; next < points.length && points[next].khz < endKhz; next++) {
      min = Math.min(min, points[next].level);
      max = Math.max(max, points[next].level);
    }
    if (min <= max) return { min, max };
    const level = levelBetween(points, next, lowKhz + (column + 0.5) * widthKhz);
    return level === undefined ? null : { min: level, max: level };
  });
}
