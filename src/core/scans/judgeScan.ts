import { UHF_CHANNELS, VHF_CHANNELS } from '../spectrum/channels';
import type { Point } from './bins';
import { findCarriers, type CarrierSearch } from './carriers';
import { measureChannel, type ChannelMeasure } from './measureChannels';
import { findFloor, followFloor, type BandFloor, type ChannelLimits } from './noiseFloor';
import type { ChannelReading, ScanReading } from './reading';
import { median, quantile, toTenths } from './statistics';

/** A point is raised when it stands this far above the floor, and this many deviations of the noise. */
const RAISED_DB = 8;
const RAISED_SIGMAS = 4.5;
/** A channel with this share of its points raised is occupied, even though its median is low. */
const OCCUPIED_SHARE = 0.4;
/** VHF and UHF have floors of their own, but one this far above the other is signal. */
const MAX_FLOOR_STEP_DB = 15;
/** No receiver's noise is this high, so a scan whose floor is can't really be in dBm. */
const HIGHEST_TRUE_FLOOR_DBM = -70;

function stateOf(measure: ChannelMeasure, limits: ChannelLimits, floor: BandFloor): ChannelReading['state'] {
  if (!measure.wide) return 'unmeasured';
  const raised = limits.floor + Math.max(RAISED_DB, RAISED_SIGMAS * floor.noiseDb);
  const partlyFilled =
    measure.whole &&
    (quantile(measure.levels, 1 - OCCUPIED_SHARE) >= raised || measure.usableMedian >= raised);
  if (measure.notch !== undefined || measure.median >= limits.occupiedFrom || partlyFilled) return 'occupied';
  return measure.whole && floor.trusted && measure.median <= limits.clearUpTo ? 'clear' : 'unmeasured';
}

function carrierSearch(
  measure: ChannelMeasure,
  limits: ChannelLimits,
  floor: BandFloor,
  occupied: boolean,
): CarrierSearch {
  const { channel, levels, stepKhz, wide } = measure;
  // Smoothed noise wanders further than neighbouring points differ. Its lower half is free of signals.
  const wanderDb = wide ? measure.median - quantile(levels, 0.16) : 0;
  const riseDb = Math.max(RAISED_DB, RAISED_SIGMAS * Math.max(floor.noiseDb, wanderDb));
  return { channel, occupied, base: wide ? measure.median : limits.floor, riseDb, stepKhz };
}

function judgeBand(
  points: readonly Point[],
  band: readonly ChannelMeasure[],
  floor: BandFloor,
): Pick<ScanReading, 'channels' | 'carriers'> {
  const limits = followFloor(band, floor);
  const channels = band.map((measure, index) => ({
    channel: measure.channel,
    medianDbm: measure.levels.length > 0 ? toTenths(measure.median) : null,
    state: stateOf(measure, limits[index], floor),
  }));
  const searches = band.map((measure, index) =>
    carrierSearch(measure, limits[index], floor, channels[index].state === 'occupied'),
  );
  return { channels, carriers: findCarriers(points, searches) };
}

/** Judges the points of one instrument against their own noise floor. */
export function judgeScan(points: readonly Point[], calibrated: boolean): ScanReading {
  const bands = [VHF_CHANNELS, UHF_CHANNELS].map((band) =>
    band.map((channel) => measureChannel(points, channel)),
  );
  const found = bands.map((band) => findFloor(band, calibrated));
  const [vhf, uhf] = bands.map((band, index): BandFloor => {
    const [own, other] = [found[index], found[1 - index]];
    if (own && !(other && other.level < own.level - MAX_FLOOR_STEP_DB)) return own;
    const level = other?.level ?? (median(points.map((point) => point.level)) || 0);
    return { channel: band[0].channel, level, noiseDb: (own ?? other)?.noiseDb ?? 0, trusted: false };
  });
  const judged = [judgeBand(points, bands[0], vhf), judgeBand(points, bands[1], uhf)];
  const main = found[1] ? uhf : vhf;
  return {
    calibrated: calibrated && !(main.trusted && main.level > HIGHEST_TRUE_FLOOR_DBM),
    floorDbm: toTenths(main.level),
    channels: judged.flatMap((band) => band.channels),
    carriers: judged.flatMap((band) => band.carriers),
  };
}
