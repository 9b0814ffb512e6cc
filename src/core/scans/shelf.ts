// A filter's roll-off or a change of gain leaves the noise higher in one part of a band: a shelf. Television
// starts at a channel's edge, so a level that is reached from the floor with no step at any edge is not television.
import type { ChannelMeasure } from './measureChannels';
import {
  AGREE_WITHIN_DB,
  FINE_STEP_KHZ,
  SURELY_QUIET_DBM,
  SURELY_SIGNAL_DB,
  type ChannelLimits,
} from './noiseFloor';

const EDGE_STEP_DB = 2.5;
/** Fewer channels than this at one level are a hump of interference. */
const MIN_SHELF_CHANNELS = 3;

function isPlain({ wide, notch, stepKhz }: ChannelMeasure): boolean {
  return wide && notch === undefined && stepKhz <= FINE_STEP_KHZ;
}

/** The stretches of neighbouring channels that have no notch and no step between them. */
function unbrokenRuns(band: readonly ChannelMeasure[]): number[][] {
  const runs: number[][] = [];
  band.forEach((measure, index) => {
    if (!isPlain(measure)) return;
    const below = band[index - 1];
    const joined = below && isPlain(below) && Math.abs(measure.sides[0] - below.sides[1]) <= EDGE_STEP_DB;
    if (joined) runs[runs.length - 1].push(index);
    else runs.push([index]);
  });
  return runs;
}

/** The level of the band's highest shelf, or -Infinity when it has none. */
export function findShelf(
  band: readonly ChannelMeasure[],
  limits: readonly ChannelLimits[],
  calibrated: boolean,
): number {
  const plain = band.filter(isPlain);
  const isQuiet = (index: number): boolean => band[index].median <= limits[index].clearUpTo;
  const isShelf = (index: number): boolean => {
    const level = band[index].median;
    const agreeing = plain.filter((other) => Math.abs(other.median - level) <= AGREE_WITHIN_DB);
    const mayBeNoise =
      level < limits[index].floor + SURELY_SIGNAL_DB || (calibrated && level <= SURELY_QUIET_DBM);
    return !isQuiet(index) && mayBeNoise && agreeing.length >= MIN_SHELF_CHANNELS;
  };
  const reached = unbrokenRuns(band).filter((run) => run.some(isQuiet));
  return Math.max(
    ...reached
      .flat()
      .filter(isShelf)
      .map((index) => band[index].median),
  );
}
