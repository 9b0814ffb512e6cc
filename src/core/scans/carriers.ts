import { channelRangeKhz } from '../regions/channels';
import type { RangeKhz } from '../base/ranges';
import { indexFrom, type Point } from './bins';
import type { ScanReading } from './reading';
import { toTenths } from './statistics';

const TOP_DEPTH_DB = 4;
const SURELY_SKIRT_KHZ = 750;
const SKIRT_FALL_DB = 4;

export type Carrier = ScanReading['carriers'][number];

/** How to search one channel. An occupied channel is not searched. */
export interface CarrierSearch {
  channel: number;
  /** The part of it to search. */
  rangeKhz: RangeKhz;
  occupied: boolean;
  base: number;
  /** How far a point must stand above `base` not to be noise. */
  riseDb: number;
  stepKhz: number;
}

/** How many points, walking away from an occupied channel, only fall away from it. */
function skirtLength(outward: readonly Point[], { base, riseDb }: CarrierSearch): number {
  let lowest = Infinity;
  const end = outward.findIndex(({ level }) => {
    lowest = Math.min(lowest, level);
    return level >= lowest + riseDb || level < base + riseDb / 2;
  });
  const length = end < 0 ? outward.length : end;
  if (length === 0 || Math.abs(outward[length - 1].khz - outward[0].khz) <= SURELY_SKIRT_KHZ) return length;
  // A long stretch that stays level is another signal, which merely touches the channel's edge.
  return outward[length >> 1].level <= outward[0].level - SKIRT_FALL_DB ? length : 0;
}

function describe(run: readonly Point[], stepKhz: number): Carrier {
  const peak = Math.max(...run.map((point) => point.level));
  // A receiver's filter flattens the top of a carrier, so its frequency is the middle of that top.
  const top = run.filter((point) => point.level >= peak - TOP_DEPTH_DB);
  const frequencyKhz = top[(top.length - 1) >> 1].khz;
  const reachKhz = Math.max(frequencyKhz - run[0].khz, run[run.length - 1].khz - frequencyKhz);
  return { frequencyKhz, widthKhz: Math.round(2 * reachKhz + stepKhz), levelDbm: toTenths(peak) };
}

/** The unbroken runs of raised points in a band, without the skirts of its occupied channels. */
export function findCarriers(points: readonly Point[], band: readonly CarrierSearch[]): Carrier[] {
  const runs: { points: Point[]; stepKhz: number }[] = [];
  let lastRaised = -Infinity;
  band.forEach((search, position) => {
    if (search.occupied) return;
    let [from, to] = channelRangeKhz(search.channel).map((khz) => indexFrom(points, khz));
    if (band[position - 1]?.occupied) from += skirtLength(points.slice(from, to), search);
    if (band[position + 1]?.occupied) to -= skirtLength(points.slice(from, to).reverse(), search);
    for (let index = from; index < to; index++) {
      const point = points[index];
      if (point.khz < search.rangeKhz[0] || point.khz > search.rangeKhz[1]) continue;
      if (point.level < search.base + search.riseDb) continue;
      if (lastRaised === index - 1 && point.khz - points[lastRaised].khz <= 3 * search.stepKhz) {
        runs[runs.length - 1].points.push(point);
      } else runs.push({ points: [point], stepKhz: search.stepKhz });
      lastRaised = index;
    }
  });
  return runs.map((run) => describe(run.points, run.stepKhz));
}
