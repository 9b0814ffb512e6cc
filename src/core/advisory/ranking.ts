import { adjacentChannels, isAboveTv, isVhf } from '../regions/channels';
import type { Estimate, Rating, Station } from './advisory';
import { sumDbm } from '../base/decibels';
import { AVOID_DBM, byChannel } from './rating';
import { insideText } from './reasons';
import { describeEvidence, type ChannelRow } from './rows';

/** Thermal noise in 6 MHz: differences far below it mean nothing. */
const NOISE_DBM = -106;
/** How much weaker a station is taken to be in the next channel. Our figure, for ranking only. */
const NEIGHBOUR_ISOLATION_DB = 40;

/** From best to worst. `noisy` is outside every service area; `inside` is probably barred by the contour rule. */
export type Grade = 'clear' | 'usable' | 'noisy' | 'inside';

export interface RankedChannel {
  channel: number;
  grade: Grade;
  verdict: string;
  /** Under Terrain, or as found on site. */
  rating: Rating;
  /** The stored estimates, for showing side by side. */
  terrainRating: Rating;
  worstCaseRating: Rating;
  levelDbm: number | null;
  foundClear: boolean;
}

function gradeOf({ insideContourOf, rating }: ChannelRow): Grade {
  if (insideContourOf) return 'inside';
  return ({ Recommended: 'clear', Caution: 'usable', Avoid: 'noisy' } as const)[rating];
}

function tierOf({ insideContourOf, evidence, rating }: ChannelRow): number {
  const withinSide = evidence ? 0 : rating === 'Avoid' ? 2 : 1;
  return (insideContourOf ? 3 : 0) + withinSide;
}

function estimatedVerdict({ cause, rating, reason }: ChannelRow): string {
  if (rating === 'Recommended') return 'Likely clear';
  if (cause.kind === 'adjacent')
    return `Little TV expected, but next to ${cause.callsign} on ${cause.channel}`;
  if (cause.kind !== 'coChannel') return reason;
  if (cause.permit) return `May be open, but ${cause.callsign} holds a permit to build on it`;
  return `${rating === 'Avoid' ? 'Probably noisy: strong' : 'Usable with care: weak'} TV from ${cause.callsign}`;
}

function verdictOf(row: ChannelRow, isQuietest: boolean, nearBorder: boolean): string {
  const found = row.evidence && describeEvidence(row.evidence);
  if (row.insideContourOf) {
    const lead = found ?? (isQuietest ? 'Quietest here' : null);
    return `${lead ? `${lead}, but probably` : 'Probably'} ${insideText(row.insideContourOf)}`;
  }
  const caveats = [
    !found && nearBorder && row.cause.kind !== 'border' && 'stations across the border may be missing',
    isVhf(row.channel) && 'contour rule unchecked on VHF',
  ];
  return [found ?? estimatedVerdict(row), ...caveats].filter(Boolean).join('; ');
}

interface RankingInput {
  /** Rows of a terrain estimate, with what was found on site. */
  rows: ChannelRow[];
  estimate: Estimate;
  stations: Station[];
  nearBorder: boolean;
  worstCaseRating: (channel: number) => Rating;
}

/**
 * TV channels that may be suggested, best first: outside every contour, then found clear on site, then not
 * Avoid, then by level with strong neighbours counted in.
 */
export function rankChannels({
  rows,
  estimate,
  stations,
  nearBorder,
  worstCaseRating,
}: RankingInput): RankedChannel[] {
  const stationsOn = byChannel(stations);
  const levelOf = (channel: number, status: Station['status']): number =>
    sumDbm(
      stationsOn(channel).flatMap((station) =>
        station.status === status ? station.levelsDbm[estimate] : [],
      ),
    );
  // An unbuilt permit can make a channel no worse than Caution, so it can weigh no more than that.
  const expectedDbm = (channel: number): number =>
    sumDbm([levelOf(channel, 'licensed'), Math.min(levelOf(channel, 'cp'), AVOID_DBM - 1)]);
  const interferenceDbm = ({ channel, evidence }: ChannelRow): number =>
    sumDbm([
      NOISE_DBM,
      evidence ? -Infinity : expectedDbm(channel),
      ...adjacentChannels(channel).map((other) => expectedDbm(other) - NEIGHBOUR_ISOLATION_DB),
    ]);

  return rows
    .filter((row) => !isAboveTv(row.channel) && !row.offLimits && row.evidence?.state !== 'busy')
    .map((row) => ({
      row,
      tier: tierOf(row),
      dbm: interferenceDbm(row),
    }))
    .sort((a, b) => a.tier - b.tier || a.dbm - b.dbm || a.row.channel - b.row.channel)
    .map(({ row }, index) => ({
      channel: row.channel,
      grade: gradeOf(row),
      verdict: verdictOf(row, index === 0, nearBorder),
      rating: row.rating,
      terrainRating: row.estimatedRating,
      worstCaseRating: worstCaseRating(row.channel),
      levelDbm: row.levelDbm,
      foundClear: row.evidence !== null,
    }));
}
