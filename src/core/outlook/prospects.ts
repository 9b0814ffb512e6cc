// The two questions about a channel, kept apart: will it work, and may I?
import * as z from 'zod';
import {
  publicSafetyUsersOf,
  resultsOf,
  type Advisory,
  type Cause,
  type ChannelResult,
} from '../advisory/advisory';
import type { Surroundings, Venue } from '../advisory/venue';
import { toMilliwatts } from '../base/decibels';
import { adjacentChannels, channelRangeKhz, EDGE_GUARD_KHZ, isAboveTv, isVhf } from '../regions/channels';
import { findingsOf, type Finding, type Findings } from '../survey/findings';
import {
  isWorkable,
  LEAST_SHARE,
  REACH_NAMES,
  REACHES,
  reachOf,
  reachShareOf,
  type Television,
} from './reach';

/** From best to worst. `inside` is within a TV station's service area. */
export const PERMISSIONS = ['allowed', 'inside', 'barred'] as const;
export type Permission = (typeof PERMISSIONS)[number];

export const PERMISSION_NAMES: Record<Permission, string> = {
  allowed: 'Allowed',
  inside: 'Inside TV area',
  barred: 'Barred',
};

/** 47 CFR 15.236(e) and 74.802(b), in a line. */
export const INSIDE_RULE =
  'FCC rules bar mics inside a TV station’s area, with narrow exceptions for licensees.';

export const prospectSchema = z.object({
  channel: z.int(),
  reach: z.enum(REACHES),
  reachShare: z.number(),
  /** The share in its quietest part. */
  bestShare: z.number(),
  permission: z.enum(PERMISSIONS),
  /** Occupied in a scan, or marked so. It is never suggested. */
  busy: z.boolean(),
});
export type Prospect = z.infer<typeof prospectSchema>;

/** What is known of a channel at a venue, before surroundings and settings. */
export interface Condition {
  channel: number;
  television: Television;
  permission: Permission;
  barredBy: Cause | null;
  /** Its television comes from a station that holds only a permit to build. */
  onlyPermit: boolean;
  finding: Finding | null;
}

const CLOSED: Cause['kind'][] = ['reserved', 'mobile', 'hawaii', 'publicSafety'];

function isStrong({ rating, cause }: ChannelResult): boolean {
  return rating === 'Avoid' && cause.kind === 'coChannel';
}

export function findingsAt({ advisory, survey }: Pick<Venue, 'advisory' | 'survey'>): Findings {
  const strong = resultsOf(advisory, 'terrain').filter(isStrong);
  return findingsOf(
    survey,
    strong.map(({ channel }) => channel),
  );
}

/** Channels 7 to 51, in order. */
export function conditionsOf(advisory: Advisory, findings: Findings): Condition[] {
  const results = resultsOf(advisory, 'terrain');
  const publicSafety = publicSafetyUsersOf(advisory);
  const levelsMw = new Map(
    results.map(({ channel, levelDbm }) => [channel, toMilliwatts(levelDbm ?? -Infinity)]),
  );
  return results.map((result) => {
    const { channel, cause } = result;
    const neighbours = adjacentChannels(channel);
    const [belowMw, ownMw, aboveMw] = [channel - 1, channel, channel + 1].map((other) =>
      other === channel || neighbours.includes(other) ? (levelsMw.get(other) ?? 0) : 0,
    );
    const fringe = publicSafety.find((user) => user.channel === channel);
    const isClosed = CLOSED.includes(cause.kind);
    const barredBy: Cause | undefined = isClosed
      ? cause
      : fringe && { kind: 'publicSafetyFringe', area: fringe.area };
    // Service areas are not computed on VHF, so a strong station there counts as one.
    const isInside = isVhf(channel) ? isStrong(result) : result.insideContourOf !== null;
    return {
      channel,
      television: { belowMw, ownMw, aboveMw },
      permission: barredBy ? 'barred' : isInside ? 'inside' : 'allowed',
      barredBy: barredBy ?? null,
      onlyPermit: cause.kind === 'coChannel' && cause.permit,
      finding: isClosed ? null : (findings.channels.get(channel) ?? null),
    };
  });
}

/** What was found on site overrules the estimate. */
export function shareAsFound(estimatedShare: number, finding: Finding | null): number {
  if (!finding) return estimatedShare;
  return finding.state === 'clear' ? 1 : Math.min(estimatedShare, LEAST_SHARE.half);
}

export function prospectOf(condition: Condition, surroundings: Surroundings): Prospect {
  const { channel, television, permission, finding } = condition;
  const reachShare = shareAsFound(reachShareOf(television, surroundings), finding);
  const bestShare = bestShareOf(condition, surroundings);
  return {
    channel,
    reach: reachOf(reachShare),
    reachShare,
    bestShare,
    permission,
    busy: finding?.state === 'busy',
  };
}

/** A channel is judged near both its edges, so beside one strong station its far side can be much better. */
export function bestShareOf(
  { channel, television, finding }: Condition,
  surroundings: Surroundings,
  tunes: (frequencyKhz: number) => boolean = () => true,
): number {
  const [low, high] = channelRangeKhz(channel);
  const shares = [low + EDGE_GUARD_KHZ, (low + high) / 2, high - EDGE_GUARD_KHZ]
    .filter(tunes)
    .map((khz) => reachShareOf(television, surroundings, khz - low, high - khz));
  return shareAsFound(Math.max(0, ...shares), finding);
}

/** Channels 7 to 36: all that a list of venues needs to know of each. */
export function prospectsAt(venue: Venue): Prospect[] {
  return conditionsOf(venue.advisory, findingsAt(venue))
    .filter(({ channel }) => !isAboveTv(channel))
    .map((condition) => prospectOf(condition, venue.surroundings));
}

/** The TV channels that may be suggested, best first: by permission, then UHF before VHF, then reach. */
export function rankProspects<Ranked extends Prospect>(prospects: readonly Ranked[]): Ranked[] {
  const order = ({ permission, channel }: Prospect): number =>
    2 * PERMISSIONS.indexOf(permission) + Number(isVhf(channel));
  return prospects
    .filter(({ channel, permission, busy }) => !isAboveTv(channel) && permission !== 'barred' && !busy)
    .sort((a, b) => order(a) - order(b) || b.reachShare - a.reachShare || a.channel - b.channel);
}

/** How good a channel or a frequency is, for its colour. Only what is allowed is ever `good`. */
export type Tone = 'good' | 'fair' | 'poor';

type Judged = Pick<Prospect, 'reach' | 'permission' | 'busy'> & { channel?: number | null };

/** Above the TV band there is no television to measure reach by, and only 20 mW. */
const isLowPower = ({ channel }: Judged): boolean => isAboveTv(channel ?? 0);

export function toneOf(judged: Judged): Tone {
  const { reach, permission, busy } = judged;
  if (busy || permission === 'barred' || !isWorkable(reach)) return 'poor';
  return reach === 'full' && permission === 'allowed' && !isLowPower(judged) ? 'good' : 'fair';
}

/** `Half reach`, with the permission first whenever it is not `allowed`. */
export function verdictOf(judged: Judged): string {
  const { reach, permission, busy } = judged;
  if (permission === 'barred') return PERMISSION_NAMES.barred;
  const works = busy ? 'Busy' : isLowPower(judged) ? 'Low power' : REACH_NAMES[reach];
  return permission === 'allowed' ? works : `${PERMISSION_NAMES.inside}, ${works.toLowerCase()}`;
}
