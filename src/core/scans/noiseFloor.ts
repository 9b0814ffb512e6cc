// The floor starts at the quietest channel, however few are that quiet, and is followed outward through
// quiet channels only. So it tracks a slope, and television cannot lift it.
import type { ChannelMeasure } from './measureChannels';
import { median, quantile } from './statistics';

/** A channel's median must be within this of the floor to be clear, and past the next to be occupied. */
const CLEAR_WITHIN_DB = 3;
export const OCCUPIED_FROM_DB = 5;
export const AGREE_WITHIN_DB = 2;
const MAX_RISE_PER_CHANNEL_DB = 0.75;
const MAX_RISE_AT_ONCE_DB = 2.5;
/** The floor may have drifted while it was hidden under other channels. */
const DRIFT_PER_CHANNEL_DB = 0.3;
const MAX_DRIFT_DB = 2;
const MAX_DRIFT_FOR_CLEAR_DB = 1;
/** Three standard errors of a median, for one point of unit noise. */
const MEDIAN_DOUBT = 3 * 1.25;
/** A calibrated level this low is noise, or harmless. */
export const SURELY_QUIET_DBM = -85;
/** The same for one channel with no other to agree with it, which may well be the weakest station. */
export const QUIET_ALONE_DBM = -95;
/** This far above the floor is a signal, not an unevenness of the noise. */
export const SURELY_SIGNAL_DB = 15;
/** In steps this fine, a station shows its edges. */
export const FINE_STEP_KHZ = 200;
const WELL_APART_DB = 10;
const RIPPLE_DB = 4;
const WIDE_SCAN_CHANNELS = 8;

interface FloorStart {
  /** The channel that the floor was found in, and its level there. */
  channel: number;
  level: number;
  noiseDb: number;
}

export interface BandFloor extends FloorStart {
  /** False when the level may be no floor, but the weakest of several stations. Then nothing is clear. */
  trusted: boolean;
}

export interface ChannelLimits {
  floor: number;
  clearUpTo: number;
  occupiedFrom: number;
}

function doubtDb(noiseDb: number, { levels }: ChannelMeasure): number {
  return (MEDIAN_DOUBT * noiseDb) / Math.sqrt(Math.max(1, levels.length));
}

/** Echoes cut troughs into a station's plateau, deeper than the scatter of noise. */
function isLevel(measure: ChannelMeasure): boolean {
  return measure.median - quantile(measure.levels, 0.1) <= Math.max(RIPPLE_DB, 3 * measure.noiseDb);
}

/** With no absolute level to go by, noise is known by channels that agree, or that lie far below the rest. */
function looksLikeNoise(level: number, quiet: number, all: ChannelMeasure[], calibrated: boolean): boolean {
  const loud = all.filter((measure) => measure.median >= level + WELL_APART_DB).length;
  // Levels that claim to be dBm and are this high are more likely television, so they need more evidence.
  if (calibrated && (all.length < 6 || loud === 0)) return false;
  const manyAgree = quiet >= 3 && quiet >= all.length / 4;
  const standsApart = loud > 0 && quiet + loud === all.length;
  return manyAgree || standsApart;
}

/** One channel is the floor only if it is very quiet, or far below a wide scan that would show its edges. */
function standsAlone(lowest: ChannelMeasure, all: ChannelMeasure[], calibrated: boolean): boolean {
  if (!isLevel(lowest)) return false;
  if (calibrated && lowest.median <= QUIET_ALONE_DBM) return true;
  return (
    lowest.stepKhz <= FINE_STEP_KHZ &&
    all.length >= WIDE_SCAN_CHANNELS &&
    all.every((measure) => measure === lowest || measure.median >= lowest.median + SURELY_SIGNAL_DB)
  );
}

/** On a sloping floor quiet channels agree only with their neighbours. */
function countOnSlope(band: readonly ChannelMeasure[], start: FloorStart): number {
  const limits = followFloor(band, start);
  return band.filter(
    (measure, index) =>
      measure.median <= limits[index].clearUpTo &&
      Math.abs(measure.median - band[index + 1]?.median) <= AGREE_WITHIN_DB / 2,
  ).length;
}

/** The floor of one unbroken run of channels, if any of them was measured widely enough. */
export function findFloor(band: readonly ChannelMeasure[], calibrated: boolean): BandFloor | undefined {
  const all = band.filter((measure) => measure.wide).sort((a, b) => a.median - b.median);
  if (all.length === 0) return undefined;
  const noiseDb = median(all.map((measure) => measure.noiseDb));
  const flat = all.filter((measure) => measure.notch === undefined);
  const quiet = flat.filter(
    (measure) => measure.median <= flat[0].median + AGREE_WITHIN_DB + 1.5 * doubtDb(noiseDb, measure),
  );
  const quietLevel = median(quiet.map((measure) => measure.median));
  const notchLevel = Math.min(...all.map((measure) => measure.notch ?? Infinity));
  if (quiet.length === 0 || notchLevel < quietLevel - OCCUPIED_FROM_DB - 3 * noiseDb) {
    return { channel: all[0].channel, level: notchLevel, noiseDb, trusted: false };
  }
  const start = { channel: quiet[quiet.length >> 1].channel, level: quietLevel, noiseDb };
  const agreeing = Math.max(quiet.length, countOnSlope(band, start));
  if (agreeing === 1) return { ...start, trusted: standsAlone(quiet[0], all, calibrated) };
  const surelyQuiet = calibrated && quietLevel <= SURELY_QUIET_DBM && quiet.some(isLevel);
  return { ...start, trusted: surelyQuiet || looksLikeNoise(quietLevel, agreeing, all, calibrated) };
}

/** The floor under each channel of the band, and the levels that decide its state. */
export function followFloor(band: readonly ChannelMeasure[], start: FloorStart): ChannelLimits[] {
  const limits: ChannelLimits[] = [];
  const startIndex = Math.max(0, start.channel - band[0].channel);
  for (const direction of [-1, 1]) {
    let floor = start.level;
    let seenAt = startIndex;
    for (let index = startIndex; index >= 0 && index < band.length; index += direction) {
      const measure = band[index];
      const distance = Math.abs(index - seenAt);
      const doubt = doubtDb(start.noiseDb, measure);
      const driftDb = Math.min(MAX_DRIFT_DB, DRIFT_PER_CHANNEL_DB * Math.max(0, distance - 1));
      // Doubt widens only the gap between the limits: it never makes a channel easier to call clear.
      const clearUpTo =
        floor + CLEAR_WITHIN_DB + Math.min(MAX_DRIFT_FOR_CLEAR_DB, Math.max(0, driftDb - doubt));
      limits[index] = { floor, clearUpTo, occupiedFrom: floor + OCCUPIED_FROM_DB + doubt + driftDb };
      const followedUpTo = floor + Math.min(CLEAR_WITHIN_DB + doubt + driftDb, OCCUPIED_FROM_DB);
      if (measure.wide && measure.notch === undefined && measure.median <= followedUpTo) {
        const riseDb = Math.min(MAX_RISE_AT_ONCE_DB, MAX_RISE_PER_CHANNEL_DB * distance);
        floor += Math.min((measure.median - floor) / (1 + doubt * doubt), riseDb);
        seenAt = index;
      }
    }
  }
  return limits;
}
