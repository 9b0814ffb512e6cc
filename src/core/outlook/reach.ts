// Reach: the share of its usual working distance that a link keeps once television raises its noise.
// It is an estimate that nobody has measured in the field, so it is shown as a word and never as a distance.
import type { Surroundings } from '../advisory/venue';
import { toMilliwatts } from '../base/decibels';

/** From best to worst. */
export const REACHES = ['full', 'half', 'short', 'none'] as const;
export type Reach = (typeof REACHES)[number];

export const REACH_NAMES: Record<Reach, string> = {
  full: 'Full reach',
  half: 'Half reach',
  short: 'Short reach',
  none: 'No reach',
};

export const LEAST_SHARE: Record<Reach, number> = { full: 0.7, half: 0.35, short: 0.12, none: 0 };

const NOISE_FLOOR_DBM = -105;
/** The part of a 6 MHz signal that falls in a 200 kHz receiver. */
const IN_RECEIVER_DB = 14.3;
/** The mask is stated in 500 kHz. */
const MASK_BANDWIDTH_DB = 4;
/** A low antenna among buildings (ITU-R P.2108), and with that a traditional building's median (P.2109). */
const SHELTER_DB: Record<Surroundings, number> = { open: 0, street: 16, indoors: 30 };
/** A link's signal falls with the cube of its distance. */
const DISTANCE_EXPONENT = 3;
/** A whole channel is judged this far from both of its edges. */
const TYPICAL_OFFSET_KHZ = 1500;

/** Outdoor Terrain levels of a channel and of its neighbours in frequency. */
export interface Television {
  ownMw: number;
  belowMw: number;
  aboveMw: number;
}

/** The stringent emission mask of 47 CFR 74.794, as the share of a neighbour's power that a receiver takes in. */
function leakShare(fromEdgeKhz: number): number {
  const maskDb = Math.min(76, 47 + 11.5 * Math.max(0, fromEdgeKhz / 1000 - 0.5));
  return toMilliwatts(-MASK_BANDWIDTH_DB - maskDb);
}

/** For a frequency at these distances from its channel's edges, or with none given, for the channel. */
export function reachShareOf(
  { ownMw, belowMw, aboveMw }: Television,
  surroundings: Surroundings,
  fromLowKhz = TYPICAL_OFFSET_KHZ,
  fromHighKhz = TYPICAL_OFFSET_KHZ,
): number {
  const interferenceMw =
    ownMw * toMilliwatts(-IN_RECEIVER_DB) +
    belowMw * leakShare(fromLowKhz) +
    aboveMw * leakShare(fromHighKhz);
  const overNoise = interferenceMw / toMilliwatts(NOISE_FLOOR_DBM + SHELTER_DB[surroundings]);
  return (1 + overNoise) ** (-1 / DISTANCE_EXPONENT);
}

export function reachOf(share: number): Reach {
  return REACHES.find((reach) => share >= LEAST_SHARE[reach]) ?? 'none';
}

/** Half reach or better. */
export function isWorkable(reach: Reach): boolean {
  return LEAST_SHARE[reach] >= LEAST_SHARE.half;
}

/** `half reach`, within a sentence. */
export function reachWords({ reach }: { reach: Reach }): string {
  return REACH_NAMES[reach].toLowerCase();
}
