// What can be said of each channel before the noise floor is known.
import { intersectRanges, type RangeKhz } from '../base/ranges';
import { US_BAND_PLAN } from '../regions/bandPlans';
import { channelRangeKhz } from '../regions/channels';
import { BIN_KHZ, MIC_RANGES_KHZ, pointsWithin, type Point } from './bins';
import { median, quantile, sorted } from './statistics';
import { CLEAR_DB, OCCUPIED_DB } from './thresholds';

/** Leaves the middle 5 MHz, clear of a neighbour's skirt and of the channel's own pilot. */
export const EDGE_KHZ = 500;
/** A station falls away within this of its edge, so wider steps can miss its shape. */
export const SHAPE_KHZ = EDGE_KHZ / 2;
/** Signals that fill this much of a channel count as filling it. */
const FILLED_SHARE = 0.4;
/** A wider space between points could hide that much. */
export const MAX_GAP_KHZ = 1500;
const MIN_POINTS = 4;

export const SCANNED_CHANNELS = [...US_BAND_PLAN.vhfChannels, ...US_BAND_PLAN.uhfChannels];

export interface ChannelMeasure {
  channel: number;
  /** Of the channel's middle, ascending. */
  levels: number[];
  median: number;
  /** The level that `FILLED_SHARE` of the channel reaches. */
  filledTo: number;
  /** The usual difference between neighbouring points, which is about one point's standard deviation. */
  scatterDb: number;
  stepKhz: number;
  /** Measured from side to side, with no gap. */
  whole: boolean;
  /** The level to which it falls at its edges, if it does. Television does, and noise never. */
  notch: number | undefined;
  /** It peaks at its low edge, where an ATSC 1.0 station has its pilot. */
  pilot: boolean;
  /** It has troughs, as echoes cut into a station. */
  troughs: boolean;
  /** It was seen to keep its level out to both edges, where a station would fall away. */
  flat: boolean;
}

const differences = (values: readonly number[]): number[] =>
  values.slice(1).map((value, index) => Math.abs(value - values[index]));

const levelsWithin = (points: readonly Point[], lowKhz: number, highKhz: number): number[] =>
  pointsWithin(points, lowKhz, highKhz).map((point) => point.level);

/** The piece that mics may use, where that is only part of the channel. Otherwise all of it. */
export function judgedRangeKhz(channel: number): RangeKhz {
  const edgesKhz = channelRangeKhz(channel);
  return intersectRanges([edgesKhz], MIC_RANGES_KHZ)[0] ?? edgesKhz;
}

function notchOf(points: readonly Point[], edgesKhz: RangeKhz, below: number): number | undefined {
  const dips = edgesKhz
    .map((khz) => Math.min(...levelsWithin(points, khz - EDGE_KHZ / 2, khz + EDGE_KHZ / 2)))
    .filter(Number.isFinite);
  return dips.length > 0 && dips.every((dip) => dip < below) ? Math.min(...dips) : undefined;
}

function hasPilot(points: readonly Point[], [lowKhz, highKhz]: RangeKhz, scatterDb: number): boolean {
  const peakFrom = (khz: number): number => Math.max(...levelsWithin(points, khz + BIN_KHZ, khz + EDGE_KHZ));
  const [first, ...rest] = Array.from({ length: (highKhz - lowKhz) / EDGE_KHZ }, (_, index) =>
    peakFrom(lowKhz + index * EDGE_KHZ),
  );
  const isSkirt = median(levelsWithin(points, lowKhz - MAX_GAP_KHZ, lowKhz)) > first;
  return !isSkirt && first > median(rest.filter(Number.isFinite)) + CLEAR_DB + scatterDb;
}

/** A stretch with no point in it might hide anything, so it is not flat. */
function isFlat(points: readonly Point[], [lowKhz, highKhz]: RangeKhz, level: number): boolean {
  for (let khz = lowKhz; khz < highKhz; khz += SHAPE_KHZ) {
    if (!(median(levelsWithin(points, khz, khz + SHAPE_KHZ)) >= level - CLEAR_DB)) return false;
  }
  return true;
}

function measureChannel(points: readonly Point[], channel: number): ChannelMeasure | undefined {
  const edgesKhz = channelRangeKhz(channel);
  const rangeKhz = judgedRangeKhz(channel);
  const lowKhz = Math.max(rangeKhz[0], edgesKhz[0] + EDGE_KHZ);
  const highKhz = Math.min(rangeKhz[1], edgesKhz[1] - EDGE_KHZ);
  const middle = pointsWithin(points, lowKhz, highKhz);
  if (middle.length === 0) return undefined;
  const frequencies = middle.map((point) => point.khz);
  const inOrder = middle.map((point) => point.level);
  const levels = sorted(inOrder);
  const level = quantile(levels, 0.5);
  const scatterDb = median(differences(inOrder)) || 0;
  const stepKhz = median(differences(frequencies)) || BIN_KHZ;
  const gapKhz = Math.max(...differences([lowKhz, ...frequencies, highKhz]));
  return {
    channel,
    levels,
    median: level,
    filledTo: quantile(levels, 1 - FILLED_SHARE),
    scatterDb,
    stepKhz,
    whole: levels.length >= MIN_POINTS && gapKhz <= Math.min(MAX_GAP_KHZ, 2 * stepKhz + EDGE_KHZ / 2),
    notch: notchOf(points, edgesKhz, levels[0] - OCCUPIED_DB - 2 * scatterDb),
    pilot: hasPilot(points, edgesKhz, scatterDb),
    troughs: level - quantile(levels, 0.1) > CLEAR_DB + 2 * scatterDb,
    flat: isFlat(points, rangeKhz, level),
  };
}

/** The channels that have any level, in order. */
export function measureChannels(points: readonly Point[]): ChannelMeasure[] {
  return SCANNED_CHANNELS.flatMap((channel) => measureChannel(points, channel) ?? []);
}

/** How far chance may have moved a channel's median: two standard errors. */
export function chanceDb({ levels }: ChannelMeasure, scatterDb: number): number {
  return 2 * scatterDb * Math.sqrt(Math.PI / 2 / levels.length);
}
