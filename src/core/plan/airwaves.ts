// A venue's spectrum, frequency by frequency, in the order in which a plan takes it.
import { describeCause } from '../advisory/reasons';
import type { Venue } from '../advisory/venue';
import { groupsOf, sortedBy } from '../base/lists';
import type { RangeKhz } from '../base/ranges';
import { remembered } from '../base/remembered';
import { channelAt, channelRangeKhz, EDGE_GUARD_KHZ, isUhfTv } from '../regions/channels';
import { conditionsOf, findingsAt, PERMISSIONS, prospectOf, shareAsFound } from '../outlook/prospects';
import type { Condition, Prospect } from '../outlook/prospects';
import { isWorkable, LEAST_SHARE, REACHES, reachOf, reachShareOf, type Reach } from '../outlook/reach';
import { US_BAND_PLAN } from '../regions/bandPlans';
import { otherServiceOf, overlapWithRules } from '../regions/overlap';
import { usablePieces } from '../regions/usableSpectrum';
import type { Finding, Findings } from '../survey/findings';

/** Half of what a microphone occupies. */
const HALF_WIDTH_KHZ = 100;
/** Finer steps than the four words, each about 7 dB of television, so that a plan keeps to the quietest part of a class. */
const GRADE_SHARES = [
  0.9,
  LEAST_SHARE.full,
  0.5,
  LEAST_SHARE.half,
  0.2,
  LEAST_SHARE.short,
  0.07,
  0.04,
  0.02,
  0.01,
];
/** Reach changes slowly, so between two frequencies this close that share a grade, all do. */
const STRIDE_KHZ = 250;

const FALLBACK_RANK = 2;
export const FIRST_INSIDE_RANK = 5;
export const RANK_COUNT = FIRST_INSIDE_RANK + REACHES.length;

export interface Quality {
  /**
   * The plan's order, from 0: allowed UHF of full and then half reach; VHF and the 20 mW pieces; allowed with short
   * and then no reach; and inside a service area, again by reach.
   */
  rank: number;
  /** Orders the frequencies of one rank, from 0. */
  grade: number;
  reach: Reach;
}

/** The prospect of one frequency. */
export interface Spot extends Omit<Prospect, 'channel' | 'bestShare'>, Quality {
  channel: number | null;
  finding: Finding | null;
  /** Why it is barred. */
  bar: string | null;
  power: string;
}

/** The frequencies of one quality in one channel, edges included. */
export interface Stretch extends Quality {
  channel: number;
  rangesKhz: RangeKhz[];
}

export interface Airwaves {
  /** Best first. None is barred or busy. */
  stretches: Stretch[];
  conditions: Condition[];
  /** Narrow signals that a scan found. */
  signals: Findings['carriers'];
  spotAt(frequencyKhz: number): Spot;
}

export const isInside = ({ rank }: Pick<Quality, 'rank'>): boolean => rank >= FIRST_INSIDE_RANK;

function qualityAt(
  frequencyKhz: number,
  condition: Condition,
  { surroundings }: Venue,
): Quality & { reachShare: number } {
  const { channel, television, finding, permission } = condition;
  const [low, high] = channelRangeKhz(channel);
  // A channel found clear has full reach throughout, but a neighbour's shoulder is still its worst part.
  const expected = finding?.state === 'clear' ? { ...television, ownMw: 0 } : television;
  const estimated = reachShareOf(expected, surroundings, frequencyKhz - low, high - frequencyKhz);
  const reachShare = shareAsFound(estimated, finding);
  const reach = reachOf(reachShare);
  const byReach = REACHES.indexOf(reach);
  const allowedRank = !isWorkable(reach) ? byReach + 1 : isUhfTv(channel) ? byReach : FALLBACK_RANK;
  const rank = permission === 'allowed' ? allowedRank : FIRST_INSIDE_RANK + byReach;
  return { rank, grade: GRADE_SHARES.filter((share) => estimated < share).length, reach, reachShare };
}

function stretchesOf(condition: Condition, venue: Venue, licensed: boolean): Stretch[] {
  const { channel } = condition;
  const gradeAt = (khz: number): number => qualityAt(khz, condition, venue).grade;
  const runs: { rangeKhz: RangeKhz; grade: number }[] = [];
  for (const { rangeKhz, needsLicence } of usablePieces(channel)) {
    if (needsLicence && !licensed) continue;
    const lastKhz = rangeKhz[1] - EDGE_GUARD_KHZ;
    for (let khz = rangeKhz[0] + EDGE_GUARD_KHZ; khz <= lastKhz; khz += US_BAND_PLAN.carrierGridKhz) {
      const [fromKhz, grade] = [khz, gradeAt(khz)];
      for (const stepKhz of [STRIDE_KHZ, US_BAND_PLAN.carrierGridKhz]) {
        while (khz + stepKhz <= lastKhz && gradeAt(khz + stepKhz) === grade) khz += stepKhz;
      }
      runs.push({ rangeKhz: [fromKhz, khz], grade });
    }
  }
  return groupsOf(runs, ({ grade }) => grade).map((alike) => {
    const { rank, grade, reach } = qualityAt(alike[0].rangeKhz[0], condition, venue);
    return { channel, rank, grade, reach, rangesKhz: alike.map(({ rangeKhz }) => rangeKhz) };
  });
}

/** What the national rules say of a carrier. */
function termsOf(occupiedKhz: RangeKhz, licensed: boolean): Pick<Spot, 'bar' | 'power'> {
  const rules = overlapWithRules([occupiedKhz], 'US').map(({ rule }) => rule);
  const power = (licensed && rules[0]?.licensedPower) || (rules[0]?.power ?? '');
  if (rules.some((rule) => !rule || rule.status === 'restricted')) {
    const centreKhz = occupiedKhz[0] + HALF_WIDTH_KHZ;
    return {
      power,
      bar: otherServiceOf([[centreKhz, centreKhz + 1]], 'US') ? null : 'Closed to wireless mics in the US',
    };
  }
  const needsLicence = rules.some((rule) => rule?.status === 'licensed');
  return { power, bar: needsLicence && !licensed ? 'It needs a licence' : null };
}

function spotAt(frequencyKhz: number, conditions: Condition[], venue: Venue, licensed: boolean): Spot {
  const conditionAt = (khz: number): Condition | undefined =>
    conditions.find(({ channel }) => channel === channelAt(khz));
  const occupiedKhz: RangeKhz = [frequencyKhz - HALF_WIDTH_KHZ, frequencyKhz + HALF_WIDTH_KHZ];
  // A carrier on an edge is in both channels.
  const touched = [occupiedKhz[0], occupiedKhz[1] - 1].flatMap((khz) => conditionAt(khz) ?? []);
  const terms = termsOf(occupiedKhz, licensed);
  const barredBy = touched.find((each) => each.barredBy)?.barredBy;
  const bar = barredBy ? describeCause(barredBy, 'terrain', 'km') : terms.bar;
  const permission = bar
    ? 'barred'
    : PERMISSIONS[Math.max(0, ...touched.map((each) => PERMISSIONS.indexOf(each.permission)))];
  const own = conditionAt(frequencyKhz);
  const finding = (touched.find((each) => each.finding?.state === 'busy') ?? own)?.finding ?? null;
  const quality = own
    ? qualityAt(frequencyKhz, { ...own, permission, finding }, venue)
    : { rank: FALLBACK_RANK, grade: 0, reach: reachOf(1), reachShare: 1 };
  return {
    ...quality,
    channel: own?.channel ?? null,
    permission,
    finding,
    busy: finding?.state === 'busy',
    bar,
    power: terms.power,
  };
}

function workOut(venue: Venue, licensed: boolean): Airwaves {
  const findings = findingsAt(venue);
  const conditions = conditionsOf(venue.advisory, findings);
  const open = conditions.filter(
    ({ permission, finding }) => permission !== 'barred' && finding?.state !== 'busy',
  );
  const quietestFirst = sortedBy(open, (condition) => [
    -prospectOf(condition, venue.surroundings).reachShare,
  ]);
  const foundClear = new Set(open.flatMap(({ channel, finding }) => (finding ? channel : [])));
  const spots = new Map<number, Spot>();
  return {
    stretches: sortedBy(
      quietestFirst.flatMap((condition) => stretchesOf(condition, venue, licensed)),
      ({ rank, channel, grade }) => [rank, Number(!foundClear.has(channel)), grade],
    ),
    conditions,
    signals: findings.carriers,
    spotAt: (khz) => remembered(spots, khz, () => spotAt(khz, conditions, venue, licensed)),
  };
}

const KNOWN = [new WeakMap<Venue, Airwaves>(), new WeakMap<Venue, Airwaves>()];

/** Every edit and review of a plan asks for this, so it is worked out once for each version of a venue. */
export function airwavesAt(venue: Venue, licensed: boolean): Airwaves {
  return remembered(KNOWN[Number(licensed)], venue, () => workOut(venue, licensed));
}
