// What can be said of each channel before the noise floor is known.
import { channelRangeKhz } from '../regions/channels';
import { intersectRanges, type RangeKhz } from '../base/ranges';
import { BIN_KHZ, MIC_RANGES_KHZ, pointsWithin, type Point } from './bins';
import { median, quantile, sorted } from './statistics';

/** Leaves the middle 5 MHz, clear of a neighbour's skirt and of the channel's own pilot. */
const EDGE_KHZ = 500;
/** A raised stretch narrower than this may be a mic, and says nothing of the channel. */
const MIN_SPAN_KHZ = 1500;
/** How much of each end of the middle is compared with the next channel. */
const SIDE_KHZ = 1000;
const MIN_POINTS_FOR_CLEAR = 4;
const MAX_GAP_STEPS = 2.5;
const GAP_ALWAYS_ALLOWED_KHZ = 200;
const GAP_NEVER_ALLOWED_KHZ = 1500;
/** Television fills 5.4 to 5.8 MHz of its 6, which leaves a notch about this far each side of a boundary. */
const NOTCH_REACH_KHZ = 200;
const NOTCH_WIDTH_KHZ = 75;
const NOTCH_SIGMAS = 3;
const NOTCH_DEPTH_DB = 4;
/** For Gaussian noise, the standard deviation over the median difference between neighbouring points. */
const SIGMA_PER_MEDIAN_DIFFERENCE = 1.05;

export interface ChannelMeasure {
  channel: number;
  /** The piece that mics may use, where that is only part of the channel. Otherwise all of it. */
  rangeKhz: RangeKhz;
  /** Levels of that range within the channel's middle 5 MHz, ascending. */
  levels: number[];
  /** NaN when there are no levels. */
  median: number;
  /** The medians at the low and high ends of those levels. */
  sides: [number, number];
  /** Standard deviation of a single point. */
  noiseDb: number;
  stepKhz: number;
  /** Enough was measured to show a wide signal. */
  wide: boolean;
  /** Enough was measured to show that there is none. */
  whole: boolean;
  /** The level in a notch at the channel's edge. Noise has none, so it shows television whatever the floor. */
  notch?: number;
  /** A step in the noise can pass for a notch at one edge, but not at both. */
  notchedTwice: boolean;
}

function differences(values: readonly number[]): number[] {
  return values.slice(1).map((value, index) => Math.abs(value - values[index]));
}

/** The level in the notch at each edge that has one. */
function notchLevels(
  points: readonly Point[],
  edgesKhz: readonly number[],
  { levels, noiseDb, stepKhz }: Pick<ChannelMeasure, 'levels' | 'noiseDb' | 'stepKhz'>,
): number[] {
  const width = Math.min(levels.length, Math.ceil(NOTCH_WIDTH_KHZ / stepKhz));
  const belowNoise = quantile(levels, 0.1) - NOTCH_DEPTH_DB - (NOTCH_SIGMAS * noiseDb) / Math.sqrt(width);
  // An SDR's noise dips at every retune, inside the channel as much as at its edges.
  const belowDips = levels[width - 1] - NOTCH_DEPTH_DB / 2;
  return edgesKhz.flatMap((edgeKhz) => {
    let lowest = Infinity;
    const edge = pointsWithin(points, edgeKhz - NOTCH_REACH_KHZ, edgeKhz + NOTCH_REACH_KHZ).map(
      (point) => point.level,
    );
    for (let end = width; end <= edge.length; end++)
      lowest = Math.min(lowest, median(edge.slice(end - width, end)));
    return lowest < Math.min(belowNoise, belowDips) ? [lowest] : [];
  });
}

export function measureChannel(points: readonly Point[], channel: number): ChannelMeasure {
  const edgesKhz = channelRangeKhz(channel);
  const [rangeKhz = edgesKhz] = intersectRanges([edgesKhz], MIC_RANGES_KHZ);
  const lowKhz = Math.max(rangeKhz[0], edgesKhz[0] + EDGE_KHZ);
  const highKhz = Math.min(rangeKhz[1], edgesKhz[1] - EDGE_KHZ);
  const middle = pointsWithin(points, lowKhz, highKhz);
  const frequencies = middle.map((point) => point.khz);
  const inOrder = middle.map((point) => point.level);
  const levels = sorted(inOrder);
  const stepKhz = median(differences(frequencies)) || BIN_KHZ;
  const noiseDb = SIGMA_PER_MEDIAN_DIFFERENCE * median(differences(inOrder)) || 0;
  const widestGapKhz = Math.max(...differences([lowKhz, ...frequencies, highKhz]));
  const allowedGapKhz = Math.min(
    GAP_NEVER_ALLOWED_KHZ,
    Math.max(GAP_ALWAYS_ALLOWED_KHZ, MAX_GAP_STEPS * stepKhz),
  );
  const wide = (middle.length - 1) * stepKhz >= Math.min(MIN_SPAN_KHZ, (highKhz - lowKhz) / 2);
  const ownEdgesKhz = edgesKhz.filter((khz) => rangeKhz.includes(khz));
  const notches = wide ? notchLevels(points, ownEdgesKhz, { levels, noiseDb, stepKhz }) : [];
  const sideFrom = (khz: number): number =>
    median(pointsWithin(middle, khz, khz + SIDE_KHZ).map((point) => point.level));
  return {
    channel,
    rangeKhz,
    sides: [sideFrom(lowKhz), sideFrom(highKhz - SIDE_KHZ)],
    levels,
    median: quantile(levels, 0.5),
    noiseDb,
    stepKhz,
    wide,
    whole: middle.length >= MIN_POINTS_FOR_CLEAR && widestGapKhz <= allowedGapKhz,
    notch: notches.length > 0 ? Math.min(...notches) : undefined,
    notchedTwice: notches.length === 2,
  };
}
