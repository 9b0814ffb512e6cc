import { adjacentChannels, channelRangeKhz } from '../regions/channels';
import { BIN_KHZ, indexFrom, type Point } from './bins';
import { judgedRangeKhz, SCANNED_CHANNELS, type ChannelMeasure } from './measureChannels';
import type { Floor } from './noiseFloor';
import type { Carrier } from './reading';
import { quantile, toTenths } from './statistics';
import { SIGNAL_DB } from './thresholds';

/** Noise rises this many deviations in about one point of 300,000. */
const CARRIER_SIGMAS = 4.5;
/** A signal's top is level to within this. */
const TOP_DEPTH_DB = 4;
const SURELY_SKIRT_KHZ = 750;

interface Noise {
  base: number;
  /** How far a point must stand above `base` not to be noise. */
  riseDb: number;
}

function noiseIn(channel: number, measure: ChannelMeasure | undefined, floor: Floor): Noise {
  // Smoothed noise wanders further than neighbouring points differ. Its lower half is free of signals.
  const wanderDb = measure?.whole ? measure.median - quantile(measure.levels, 0.16) : 0;
  return {
    base: measure?.whole ? measure.median : floor.level + floor.tiltDb(channel),
    riseDb: Math.max(SIGNAL_DB, CARRIER_SIGMAS * Math.max(floor.scatterDb, wanderDb)),
  };
}

/** How many points, walking away from an occupied channel, only fall away from it. */
function skirtLength(outward: readonly Point[], { base, riseDb }: Noise): number {
  let lowest = Infinity;
  const end = outward.findIndex(({ level }) => {
    lowest = Math.min(lowest, level);
    return level >= lowest + riseDb || level < base + riseDb / 2;
  });
  const length = end < 0 ? outward.length : end;
  if (length === 0 || Math.abs(outward[length - 1].khz - outward[0].khz) <= SURELY_SKIRT_KHZ) return length;
  // A long stretch that stays level is another signal, which merely touches the channel's edge.
  return outward[length >> 1].level <= outward[0].level - TOP_DEPTH_DB ? length : 0;
}

function describe(run: readonly Point[], stepKhz: number): Carrier {
  const peak = Math.max(...run.map((point) => point.level));
  // A receiver's filter flattens the top of a carrier, so its frequency is the middle of that top.
  const top = run.filter((point) => point.level >= peak - TOP_DEPTH_DB);
  const frequencyKhz = top[(top.length - 1) >> 1].khz;
  const reachKhz = Math.max(frequencyKhz - run[0].khz, run[run.length - 1].khz - frequencyKhz);
  return { frequencyKhz, widthKhz: Math.round(2 * reachKhz + stepKhz), levelDbm: toTenths(peak) };
}

/** The unbroken runs of raised points outside the occupied channels and their skirts. */
export function findCarriers(
  points: readonly Point[],
  measures: readonly ChannelMeasure[],
  occupied: readonly number[],
  floorOf: (channel: number) => Floor,
): Carrier[] {
  const runs: { points: Point[]; stepKhz: number }[] = [];
  let lastRaised = -Infinity;
  for (const channel of SCANNED_CHANNELS.filter((each) => !occupied.includes(each))) {
    const measure = measures.find((each) => each.channel === channel);
    const noise = noiseIn(channel, measure, floorOf(channel));
    const stepKhz = measure?.stepKhz ?? BIN_KHZ;
    const [lowKhz, highKhz] = judgedRangeKhz(channel);
    const beside = adjacentChannels(channel).filter((each) => occupied.includes(each));
    let [from, to] = channelRangeKhz(channel).map((khz) => indexFrom(points, khz));
    if (beside.includes(channel - 1)) from += skirtLength(points.slice(from, to), noise);
    if (beside.includes(channel + 1)) to -= skirtLength(points.slice(from, to).reverse(), noise);
    for (let index = from; index < to; index++) {
      const point = points[index];
      if (point.khz < lowKhz || point.khz > highKhz || point.level < noise.base + noise.riseDb) continue;
      if (lastRaised === index - 1 && point.khz - points[lastRaised].khz <= 3 * stepKhz) {
        runs[runs.length - 1].points.push(point);
      } else runs.push({ points: [point], stepKhz });
      lastRaised = index;
    }
  }
  return runs.map((run) => describe(run.points, run.stepKhz));
}

/** One entry for a carrier that several files saw, in order of frequency. */
export function distinctCarriers(carriers: readonly Carrier[]): Carrier[] {
  const merged: Carrier[] = [];
  for (const carrier of [...carriers].sort((a, b) => a.frequencyKhz - b.frequencyKhz)) {
    const last = merged[merged.length - 1];
    if (last && carrier.frequencyKhz - last.frequencyKhz <= BIN_KHZ) {
      const stronger = carrier.levelDbm > last.levelDbm ? carrier : last;
      merged[merged.length - 1] = { ...stronger, widthKhz: Math.max(last.widthKhz, carrier.widthKhz) };
    } else merged.push(carrier);
  }
  return merged;
}
