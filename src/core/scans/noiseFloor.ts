// The floor is the level of the quietest channels, however few, so that television cannot lift it.
import { US_BAND_PLAN } from '../regions/bandPlans';
import { chanceDb, SHAPE_KHZ, type ChannelMeasure } from './measureChannels';
import { median } from './statistics';
import { LOUD_DB, NEVER_NOISE_DBM, SAME_DB, USUAL_NOISE_DBM } from './thresholds';

/** So many stations seldom arrive at one level by chance, nor twice as many on one slope. */
const MIN_AGREEING = 3;
/** Stations that share a mast do, and a coarse sweep hides their shape. But not this many. */
export const MIN_FLAT_CHANNELS = 6;
const MIN_TOWERING = 7;
const MAX_TILT_DB_PER_CHANNEL = 0.75;

export interface Floor {
  level: number;
  /** What to add to `level` under a channel. */
  tiltDb(channel: number): number;
  scatterDb: number;
  /** The quietest channel of a scan may be only its weakest station. */
  madeOf: 'noise' | 'television' | 'unknown';
}

/** The floor is level, unless two thirds of the quieter channels lie on one gentle slope. */
function findTilt(band: readonly ChannelMeasure[]): Floor['tiltDb'] {
  const lowest = Math.min(...band.map((each) => each.median));
  const quieter = band.filter((each) => each.median < lowest + LOUD_DB);
  // Siegel's repeated median, which the stations among them can't pull.
  const slopeFrom = (from: ChannelMeasure): number =>
    median(
      quieter.flatMap((to) => (to === from ? [] : (to.median - from.median) / (to.channel - from.channel))),
    );
  const slope = median(quieter.map(slopeFrom));
  const base = median(quieter.map((each) => each.median - slope * each.channel));
  const onSlope = band.filter(
    (each) => !each.pilot && Math.abs(each.median - base - slope * each.channel) <= SAME_DB / 2,
  );
  const needed = Math.max(2 * MIN_AGREEING, (quieter.length * 2) / 3);
  if (onSlope.length < needed || Math.abs(slope) > MAX_TILT_DB_PER_CHANNEL) return () => 0;
  const [first, last] = [onSlope[0].channel, onSlope[onSlope.length - 1].channel];
  return (channel) => slope * (Math.min(last, Math.max(first, channel)) - (first + last) / 2);
}

const isShaped = (each: ChannelMeasure): boolean => each.pilot || each.troughs || each.notch !== undefined;

function madeOf(
  quiet: readonly ChannelMeasure[],
  band: readonly ChannelMeasure[],
  calibrated: boolean,
): Floor['madeOf'] {
  const level = median(quiet.map((each) => each.median));
  const shareWith = (sign: (each: ChannelMeasure) => boolean): number =>
    quiet.filter(sign).length / quiet.length;
  const shaped = shareWith(isShaped);
  const plain = quiet.filter((each) => !isShaped(each));
  const loud = band.filter((each) => each.median >= level + LOUD_DB).length;
  const wouldShowShape = quiet.every((each) => each.stepKhz <= SHAPE_KHZ);
  // With nothing louder beside them, they may all be stations, so only those with no sign of it count.
  const enoughAgree =
    loud > 0
      ? quiet.length >= MIN_AGREEING
      : plain.length >= (wouldShowShape ? MIN_AGREEING : MIN_FLAT_CHANNELS);
  const manyAgree = enoughAgree && quiet.length >= band.length / 4;
  // Among so many stations, the weakest would have others near it.
  const standsApart = loud >= MIN_TOWERING && quiet.length + loud === band.length && wouldShowShape;
  const shared = manyAgree || standsApart;
  const tooHigh = calibrated && level > NEVER_NOISE_DBM;

  if (tooHigh && !shared) return 'television';
  if (quiet.length >= MIN_AGREEING && shareWith((each) => each.pilot) > 1 / 2) return 'television';
  // A poor antenna or a pad brings a station this low too, so the level alone proves nothing.
  const isLow = calibrated && level <= USUAL_NOISE_DBM;
  if (isLow && shaped <= 1 / 2 && plain.some((each) => each.flat)) return 'noise';
  return shared && shaped <= 1 / 3 && (!tooHigh || loud > 0) ? 'noise' : 'unknown';
}

/** The floor of one or more channels of a band. */
export function findFloor(band: readonly ChannelMeasure[], calibrated: boolean): Floor {
  const scatterDb = median(band.map((each) => each.scatterDb));
  const tiltDb = findTilt(band);
  const levelOf = (each: ChannelMeasure): number => each.median - tiltDb(each.channel);
  const lowestWith = (shareOfChance: number): number =>
    Math.min(...band.map((each) => levelOf(each) + shareOfChance * chanceDb(each, scatterDb)));
  const atMost = lowestWith(1);
  const quiet = band.filter((each) => levelOf(each) <= atMost + Math.max(SAME_DB, chanceDb(each, scatterDb)));
  // The lowest of several rough readings is too low: by about two standard errors for a band's worth of them.
  const unbiased = lowestWith(Math.log(quiet.length) / Math.log(US_BAND_PLAN.tvChannels.length));
  const floor = { level: Math.min(unbiased, median(quiet.map(levelOf))), tiltDb, scatterDb };
  // TV 37 is kept for radio astronomy, so it shows the noise itself.
  if (quiet.some((each) => each.channel === US_BAND_PLAN.reservedChannel && each.whole)) {
    return { ...floor, madeOf: 'noise' };
  }
  const notch = Math.min(...band.map((each) => each.notch ?? Infinity));
  if (quiet.every((each) => notch < each.levels[0] - SAME_DB - 2 * scatterDb)) {
    return { ...floor, level: notch, madeOf: 'television' };
  }
  // Part of a channel may hide a station's shape, so it has no say beside whole ones.
  const whole = quiet.filter((each) => each.whole);
  return { ...floor, madeOf: madeOf(whole.length > 0 ? whole : quiet, band, calibrated) };
}
