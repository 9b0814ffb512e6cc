// A row of the spec's channel list: a stored rating, overruled by what was found on site, beside the channel's prospect.
import { resultsOf, type Cause, type ChannelResult, type Estimate, type Rating } from '../advisory/advisory';
import { describeCause } from '../advisory/reasons';
import type { Venue } from '../advisory/venue';
import type { RangeKhz } from '../base/ranges';
import { isAboveTv } from '../regions/channels';
import { usablePieces, type UsablePiece } from '../regions/usableSpectrum';
import type { Finding, Findings } from '../survey/findings';
import type { Mark } from '../survey/survey';
import { prospectOf, type Condition, type Prospect } from './prospects';
import type { Viewpoint } from './settings';

export interface ChannelRow extends ChannelResult, Prospect {
  /** The rating before anything found on site. */
  estimatedRating: Rating;
  /** The spectrum that gear is matched against. Empty where the national rules close the channel. */
  usableKhz: RangeKhz[];
  /** Above the TV band, the terms of each usable piece. */
  pieces: UsablePiece[];
  finding: Finding | null;
  mark: Mark | null;
  /** The scan's figure for the channel, in words. */
  measurement: string | null;
}

/** Worst case knows no walls. Terrain allows a cautious few dB for them, and only indoors. */
export function estimateOf(
  { model }: Pick<Viewpoint, 'model'>,
  { surroundings }: Pick<Venue, 'surroundings'>,
): Estimate {
  return model === 'terrain' && surroundings === 'indoors' ? 'indoors' : model;
}

export function describeFinding({ state, source }: Finding): string {
  if (source === 'mark') return `Marked ${state} on site`;
  return `${state === 'busy' ? 'Occupied' : 'Clear'} in the scan`;
}

/** What holds a channel at Caution although it was found clear. */
function capOf(
  result: ChannelResult,
  condition: Condition,
  describe: (cause: Cause) => string,
): string | null {
  if (condition.barredBy) return describe(condition.barredBy);
  if (isAboveTv(result.channel)) return describe(result.cause);
  if (result.insideContourOf) return describe({ kind: 'contour', callsign: result.insideContourOf });
  return condition.permission === 'inside'
    ? 'A strong station is expected, so it counts as inside its area'
    : null;
}

function ratingOf(
  result: ChannelResult,
  condition: Condition,
  describe: (cause: Cause) => string,
): Pick<ChannelRow, 'rating' | 'reason'> {
  const { finding } = condition;
  if (!finding) return { rating: result.rating, reason: describe(result.cause) };
  const found = describeFinding(finding);
  if (finding.state === 'busy') return { rating: 'Avoid', reason: found };
  const cap = capOf(result, condition, describe);
  return cap ? { rating: 'Caution', reason: `${found}. ${cap}` } : { rating: 'Recommended', reason: found };
}

/** The ratings of `rowsOf`, in a fraction of its time. */
export function ratingsOf(
  venue: Venue,
  model: Viewpoint['model'],
  conditions: Condition[],
): Pick<ChannelRow, 'channel' | 'rating'>[] {
  return resultsOf(venue.advisory, estimateOf({ model }, venue)).map((result, index) => ({
    channel: result.channel,
    rating: ratingOf(result, conditions[index], ({ kind }) => kind).rating,
  }));
}

/** Channels 7 to 51, in order. */
export function rowsOf(
  venue: Venue,
  viewpoint: Viewpoint,
  conditions: Condition[],
  findings: Findings,
): ChannelRow[] {
  const estimate = estimateOf(viewpoint, venue);
  const describe = (cause: Cause): string => describeCause(cause, estimate, viewpoint.units);
  return resultsOf(venue.advisory, estimate).map((result, index) => {
    const { channel } = result;
    const condition = conditions[index];
    const pieces = usablePieces(channel, viewpoint.licensed);
    const isOpenToUser = viewpoint.licensed || pieces.some(({ needsLicence }) => !needsLicence);
    return {
      ...result,
      ...ratingOf(result, condition, describe),
      ...prospectOf(condition, venue.surroundings),
      permission: isOpenToUser ? condition.permission : 'barred',
      estimatedRating: result.rating,
      usableKhz: pieces.map(({ rangeKhz }) => rangeKhz),
      pieces: isAboveTv(channel) ? pieces : [],
      finding: condition.finding,
      mark: venue.survey.marks.find((mark) => mark.channel === channel) ?? null,
      measurement: findings.measurements.get(channel) ?? null,
    };
  });
}

/** Consecutive mobile-network channels make one run; every other row stands alone. */
export function foldedRuns(rows: ChannelRow[]): ChannelRow[][] {
  const runs: ChannelRow[][] = [];
  for (const row of rows) {
    const last = runs[runs.length - 1];
    if (row.cause.kind === 'mobile' && last?.[0].cause.kind === 'mobile') last.push(row);
    else runs.push([row]);
  }
  return runs;
}
