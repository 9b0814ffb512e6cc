import { ESTIMATE_NAMES, RATINGS, type Estimate, type Rating } from '../advisory/advisory';
import type { Venue } from '../advisory/venue';
import type { GearItem } from '../gear/gearItem';
import { isAboveTv, isUhfTv, isVhf } from '../regions/channels';
import { powerLimitText } from '../regions/usableSpectrum';
import type { Findings } from '../survey/findings';
import { answerOf, type Answer } from './answer';
import { gearOutlookOf, type GearOutlook } from './gearOutlook';
import { usableByAny } from './lead';
import { conditionsOf, findingsAt, rankProspects } from './prospects';
import { estimateOf, rowsOf, type ChannelRow } from './rows';
import type { Viewpoint } from './settings';

export type RatingCounts = Record<Rating, number>;

/** A venue as one user sees it now. The screen, the sheet and the command line draw this, and work nothing out. */
export interface Outlook {
  venue: Venue;
  viewpoint: Viewpoint;
  /** What the ratings come from. Reach never does. */
  estimate: Estimate;
  /** The same in words, such as `Worst case + site findings`. */
  basis: string;
  findings: Findings;
  /** Channels 14 to 51. */
  rows: ChannelRow[];
  vhfRows: ChannelRow[];
  /** Every channel among 14 to 36 that may be suggested for the gear, by permission and then reach. */
  best: ChannelRow[];
  gear: GearOutlook[];
  answer: Answer;
  powerLimit: string;
}

export function outlookOf(venue: Venue, viewpoint: Viewpoint, items: readonly GearItem[]): Outlook {
  const findings = findingsAt(venue);
  const conditions = conditionsOf(venue.advisory, findings);
  const rows = rowsOf(venue, viewpoint, conditions, findings);
  const ranked = rankProspects(rows);
  const gear = items.map((item) => gearOutlookOf(item, { rows, ranked, licensed: viewpoint.licensed }));
  const estimate = estimateOf(viewpoint, venue);
  return {
    venue,
    viewpoint,
    estimate,
    findings,
    gear,
    basis: `${ESTIMATE_NAMES[estimate]}${findings.channels.size > 0 ? ' + site findings' : ''}`,
    rows: rows.filter(({ channel }) => !isVhf(channel)),
    vhfRows: rows.filter(({ channel }) => isVhf(channel)),
    best: usableByAny(items, ranked).filter(({ channel }) => !isVhf(channel)),
    answer: answerOf(
      conditions.filter(({ channel }) => !isAboveTv(channel)),
      gear,
      venue.surroundings,
    ),
    powerLimit: powerLimitText(viewpoint.licensed),
  };
}

export function tunesVhf({ gear }: Outlook): boolean {
  return gear.some(({ rows }) => rows.some(({ channel }) => isVhf(channel)));
}

/** Counts channels 14 to 36: the rest are rated alike everywhere. */
export function countRatings(rows: readonly Pick<ChannelRow, 'channel' | 'rating'>[]): RatingCounts {
  const counts = { Recommended: 0, Caution: 0, Avoid: 0 };
  for (const { channel, rating } of rows) {
    if (isUhfTv(channel)) counts[rating] += 1;
  }
  return counts;
}

/** `0 Recommended · 2 Caution · 21 Avoid`. */
export function describeCounts(counts: RatingCounts): string {
  return RATINGS.map((rating) => `${counts[rating]} ${rating}`).join(' · ');
}
