import { US_BAND_PLAN } from '../regions/bandPlans';
import type { Point } from './bins';
import { findCarriers, type CarrierSearch } from './carriers';
import { measureChannel, type ChannelMeasure } from './measureChannels';
import {
  findFloor,
  followFloor,
  OCCUPIED_FROM_DB,
  SURELY_SIGNAL_DB,
  type BandFloor,
  type ChannelLimits,
} from './noiseFloor';
import type { ChannelReading, ScanReading } from './reading';
import { findShelf } from './shelf';
import { median, quantile, toTenths } from './statistics';

/** A point is raised when it stands this far above the floor, and this many deviations of the noise. */
const RAISED_DB = 8;
const RAISED_SIGMAS = 4.5;
/** A channel with this share of its points raised is occupied, even though its median is low. */
const OCCUPIED_SHARE = 0.4;
/** Kept for radio astronomy, so it shows the noise at the top of the TV band. */
const SILENT_CHANNEL = US_BAND_PLAN.reservedChannel;
/** No receiver's noise is this high, so a scan whose floor is can't really be in dBm. */
const HIGHEST_TRUE_FLOOR_DBM = -70;

export interface Judgement {
  reading: ScanReading;
  /** The occupied channels that no unevenness of the noise could explain. */
  television: number[];
}

interface BandNoise extends BandFloor {
  /** A higher level that may also be noise. Channels on it are neither occupied nor clear. */
  shelf: number;
}

function stateOf(measure: ChannelMeasure, limits: ChannelLimits, floor: BandNoise): ChannelReading['state'] {
  if (!measure.wide) return 'unmeasured';
  const raised = Math.max(limits.floor, floor.shelf) + Math.max(RAISED_DB, RAISED_SIGMAS * floor.noiseDb);
  const partlyFilled = measure.whole && quantile(measure.levels, 1 - OCCUPIED_SHARE) >= raised;
  const filled = measure.median >= Math.max(limits.occupiedFrom, floor.shelf + OCCUPIED_FROM_DB);
  if (measure.notch !== undefined || filled || partlyFilled) return 'occupied';
  return measure.whole && floor.trusted && measure.median <= limits.clearUpTo ? 'clear' : 'unmeasured';
}

function carrierSearch(
  measure: ChannelMeasure,
  limits: ChannelLimits,
  floor: BandNoise,
  occupied: boolean,
): CarrierSearch {
  const { channel, rangeKhz, levels, sides, stepKhz, wide } = measure;
  // Smoothed noise wanders further than neighbouring points differ. Its lower half is free of signals.
  const wanderDb = wide ? measure.median - quantile(levels, 0.16) : 0;
  const riseDb = Math.max(RAISED_DB, RAISED_SIGMAS * Math.max(floor.noiseDb, wanderDb));
  const topSide = Math.max(...sides.filter(Number.isFinite));
  const base = wide
    ? Math.max(measure.median, Math.min(floor.shelf, topSide))
    : Math.max(limits.floor, floor.shelf);
  return { channel, rangeKhz, occupied, base, riseDb, stepKhz };
}

function judgeBand(
  points: readonly Point[],
  band: readonly ChannelMeasure[],
  found: BandFloor,
  calibrated: boolean,
): Pick<ScanReading, 'channels' | 'carriers'> & Pick<Judgement, 'television'> {
  const limits = followFloor(band, found);
  const floor = { ...found, shelf: findShelf(band, limits, calibrated) };
  const channels = band.map((measure, index) => ({
    channel: measure.channel,
    medianDbm: measure.levels.length > 0 ? toTenths(measure.median) : null,
    state: stateOf(measure, limits[index], floor),
  }));
  const searches = band.map((measure, index) =>
    carrierSearch(measure, limits[index], floor, channels[index].state === 'occupied'),
  );
  const television = band
    .filter(
      (measure, index) =>
        channels[index].state === 'occupied' &&
        (measure.notchedTwice ||
          measure.median >= Math.max(limits[index].floor, floor.shelf) + SURELY_SIGNAL_DB),
    )
    .map(({ channel }) => channel);
  return { channels, carriers: findCarriers(points, searches), television };
}

/** A floor far above another in the same scan is a signal. */
function towersOver(floor: BandFloor, other: BandFloor | undefined): boolean {
  return other !== undefined && floor.level > other.level + SURELY_SIGNAL_DB;
}

/** A filter may quieten what lies above the TV band, so that is left out when the silent channel was measured. */
function findUhfFloor(band: readonly ChannelMeasure[], calibrated: boolean): BandFloor | undefined {
  const overall = findFloor(band, calibrated);
  const tvBand = band.filter(({ channel }) => channel <= SILENT_CHANNEL);
  const own = tvBand[tvBand.length - 1].whole ? findFloor(tvBand, calibrated) : undefined;
  return own?.trusted && !towersOver(own, overall) ? own : overall;
}

/** Judges the points of one instrument against their own noise floor. */
export function judgeScan(points: readonly Point[], calibrated: boolean): Judgement {
  const bands = [US_BAND_PLAN.vhfChannels, US_BAND_PLAN.uhfChannels].map((band) =>
    band.map((channel) => measureChannel(points, channel)),
  );
  const found = [findFloor(bands[0], calibrated), findUhfFloor(bands[1], calibrated)];
  const [vhf, uhf] = bands.map((band, index): BandFloor => {
    const [own, other] = [found[index], found[1 - index]];
    if (own && !towersOver(own, other)) return own;
    const level = other?.level ?? (median(points.map((point) => point.level)) || 0);
    return { channel: band[0].channel, level, noiseDb: (own ?? other)?.noiseDb ?? 0, trusted: false };
  });
  const judged = [judgeBand(points, bands[0], vhf, calibrated), judgeBand(points, bands[1], uhf, calibrated)];
  const main = found[1] ? uhf : vhf;
  const reading = {
    calibrated: calibrated && !(main.trusted && main.level > HIGHEST_TRUE_FLOOR_DBM),
    floorDbm: toTenths(main.level),
    channels: judged.flatMap((band) => band.channels),
    carriers: judged.flatMap((band) => band.carriers),
  };
  return { reading, television: judged.flatMap((band) => band.television) };
}
