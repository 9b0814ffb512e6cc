import type { Units } from '../base/format';
import { isUhfTv, isVhf } from '../regions/channels';
import type { Findings } from '../survey/findings';
import { hasFindings, type Survey } from '../survey/survey';
import { ESTIMATE_NAMES, stationsOf, type Advisory, type Estimate, type Rating } from './advisory';
import { rankChannels, type RankedChannel } from './ranking';
import { findingsAt, rowsOf, type ChannelRow } from './rows';

/** The user's settings that change how an advisory reads. */
export interface Viewpoint {
  model: 'worstCase' | 'terrain';
  indoors: boolean;
  licensed: boolean;
  units: Units;
}

/** An advisory as one user sees it now. Every screen, sheet and plan starts from this. */
export interface Outlook {
  advisory: Advisory;
  survey: Survey;
  viewpoint: Viewpoint;
  estimate: Estimate;
  /** The terrain estimate that ranks the channels, whichever estimate is shown. */
  rankedBy: Estimate;
  /** Channels 14 to 51. */
  rows: ChannelRow[];
  vhfRows: ChannelRow[];
  /** Channels among 14 to 36 that may be suggested, best first. */
  ranked: RankedChannel[];
  rankedVhf: RankedChannel[];
  findings: Findings;
}

export type RatingCounts = Record<Rating, number>;

export function estimateOf({ model, indoors }: Pick<Viewpoint, 'model' | 'indoors'>): Estimate {
  return model === 'terrain' && indoors ? 'indoors' : model;
}

export function outlookOf(advisory: Advisory, survey: Survey, viewpoint: Viewpoint): Outlook {
  const estimate = estimateOf(viewpoint);
  const rankedBy = estimate === 'worstCase' ? 'terrain' : estimate;
  const shown = rowsOf(advisory, survey, estimate, viewpoint.units);
  const underTerrain = rankedBy === estimate ? shown : rowsOf(advisory, survey, rankedBy, viewpoint.units);
  const isUhf = (row: ChannelRow): boolean => !isVhf(row.channel);
  const onVhf = (row: ChannelRow): boolean => !isUhf(row);
  const worstCase = new Map(
    [...advisory.vhfChannels, ...advisory.channels].map((row) => [row.channel, row.rating]),
  );
  const rank = (rows: ChannelRow[]): RankedChannel[] =>
    rankChannels({
      rows,
      estimate: rankedBy,
      stations: stationsOf(advisory),
      nearBorder: advisory.borders.length > 0,
      worstCaseRating: (channel) => worstCase.get(channel) ?? 'Avoid',
    });
  return {
    advisory,
    survey,
    viewpoint,
    estimate,
    rankedBy,
    rows: shown.filter(isUhf),
    vhfRows: shown.filter(onVhf),
    ranked: rank(underTerrain.filter(isUhf)),
    rankedVhf: rank(underTerrain.filter(onVhf)),
    findings: findingsAt(advisory, survey),
  };
}

/** Names what the ratings rest on, such as `Terrain, indoors + site findings`. */
export function basisOf({ estimate, survey }: Pick<Outlook, 'estimate' | 'survey'>): string {
  return `${ESTIMATE_NAMES[estimate]}${hasFindings(survey) ? ' + site findings' : ''}`;
}

/** Counts channels 14 to 36: the rest are rated alike everywhere. */
export function countRatings(rows: ChannelRow[]): RatingCounts {
  const counts = { Recommended: 0, Caution: 0, Avoid: 0 };
  for (const { channel, rating } of rows) {
    if (isUhfTv(channel)) counts[rating] += 1;
  }
  return counts;
}
