// The spectrum that mics use, as one row of 25 kHz bins. NaN marks a bin that nothing measured.
import type { RangeKhz } from '../base/ranges';
import { US_BAND_PLAN } from '../regions/bandPlans';

export const BIN_KHZ = 25;
const { vhfKhz: VHF_KHZ, uhfKhz: UHF_KHZ } = US_BAND_PLAN;
const VHF_BINS = (VHF_KHZ[1] - VHF_KHZ[0]) / BIN_KHZ + 1;
export const BIN_COUNT = VHF_BINS + (UHF_KHZ[1] - UHF_KHZ[0]) / BIN_KHZ + 1;

/** Channels 7 to 13 and 14 to 36, and the pieces left to mics above them. */
export const MIC_RANGES_KHZ: RangeKhz[] = [VHF_KHZ, US_BAND_PLAN.tvKhz, ...US_BAND_PLAN.piecesKhz];

export interface Point {
  khz: number;
  level: number;
}

export function emptyBins(): Float64Array {
  return new Float64Array(BIN_COUNT).fill(NaN);
}

/** Keeps the highest level in the bin nearest a frequency, and ignores other bands. */
export function holdInBin(bins: Float64Array, frequencyKhz: number, level: number): void {
  const khz = Math.round(frequencyKhz / BIN_KHZ) * BIN_KHZ;
  let index;
  if (khz >= UHF_KHZ[0] && khz <= UHF_KHZ[1]) index = VHF_BINS + (khz - UHF_KHZ[0]) / BIN_KHZ;
  else if (khz >= VHF_KHZ[0] && khz <= VHF_KHZ[1]) index = (khz - VHF_KHZ[0]) / BIN_KHZ;
  else return;
  if (!(bins[index] >= level)) bins[index] = level;
}

/** The measured bins, lowest frequency first. */
export function pointsOf(bins: Float64Array): Point[] {
  const points: Point[] = [];
  for (let index = 0; index < BIN_COUNT; index++) {
    if (Number.isNaN(bins[index])) continue;
    const khz = index < VHF_BINS ? VHF_KHZ[0] + index * BIN_KHZ : UHF_KHZ[0] + (index - VHF_BINS) * BIN_KHZ;
    points.push({ khz, level: bins[index] });
  }
  return points;
}

/** The index of the first point at or above a frequency. */
export function indexFrom(points: readonly Point[], khz: number): number {
  let [low, high] = [0, points.length];
  while (low < high) {
    const middle = (low + high) >> 1;
    if (points[middle].khz < khz) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** The points of a range, both edges included. */
export function pointsWithin(points: readonly Point[], lowKhz: number, highKhz: number): Point[] {
  return points.slice(indexFrom(points, lowKhz), indexFrom(points, highKhz + 1));
}

/** The highest level in each bin, from points in any order. */
export function highestPoints(points: readonly Point[]): Point[] {
  const bins = emptyBins();
  for (const { khz, level } of points) holdInBin(bins, khz, level);
  return pointsOf(bins);
}
