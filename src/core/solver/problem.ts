import type { SpacingProfile } from './spacingProfile';
import type { RangeKhz } from '../base/ranges';

export const MIN_FREQUENCY_KHZ = 25_000;
export const MAX_FREQUENCY_KHZ = 10_000_000;
export const MAX_GROUPS = 200;
/** The most that one group may ask for, and where `count: 'max'` stops. */
export const MAX_GROUP_COUNT = 1000;
export const MAX_FIXED_CARRIERS = 1000;

/** Where and when a carrier is on. */
export interface Presence {
  /** Spacing holds between zones, but a product counts only within one. Left out, it is the zone named ''. */
  zone?: string;
  /** A rule applies only among carriers that all share one slot. With none, the carrier is always on. */
  slots?: readonly string[];
}

/** Two zones so far apart that they may share frequencies. */
export type ZonePair = readonly [string, string];

export interface Carrier extends Presence {
  frequencyKhz: number;
  profile: SpacingProfile;
}

/** Units that share a tuning range and a profile. */
export interface Group extends Presence {
  name: string;
  count: number | 'max';
  /** This many of its units are served before any shortage is shared. */
  firstCount?: number;
  /** Each range has its own grid, counted from its low edge. A preset is a range of one frequency. */
  tuningKhz: readonly RangeKhz[];
  stepKhz: number;
  profile: SpacingProfile;
  /** Where the group may go, edges included, best first. A later tier is used only when needed. */
  tiersKhz: readonly (readonly RangeKhz[])[];
}

export interface Problem {
  groups: readonly Group[];
  /** Carriers that stay where they are. Conflicts among these alone are ignored. */
  fixed: readonly Carrier[];
  apart?: readonly ZonePair[];
  seed: number;
  /** How long to search when the first pass leaves units out. */
  budgetMs: number;
  /** Searches for this many steps instead, which repeats an earlier plan. It may depend on how many are placed so far. */
  steps?: number | ((placed: number) => number);
  /** A plan that leaves any unit out is of no use, so it gives up as soon as it can. */
  wholeOnly?: boolean;
  /** Widens the groups' margins if everything still fits in the same tiers. */
  widen?: boolean;
}

export interface Unit {
  /** The group's name and the unit's number in it, such as `Lav 3`. */
  name: string;
  group: string;
  groupIndex: number;
}

interface Assignment extends Unit {
  frequencyKhz: number;
  /** An index into the group's `tiersKhz`. */
  tier: number;
}

export type ShortfallCause = 'noSpectrum' | 'spacing' | 'intermodulation' | 'tooLarge';

interface Unplaced extends Unit {
  cause: ShortfallCause;
  /** The cause in plain words, and what would help. */
  reason: string;
}

export interface Plan {
  /** By group, then by frequency. */
  assignments: Assignment[];
  unplaced: Unplaced[];
  /** Search steps run. With the seed, it repeats this plan. */
  steps: number;
  /** 1 unless the margins were widened. */
  marginScale: number;
  /** The margins that each group is sure to keep. */
  margins: SpacingProfile[];
}
