// A row is a stored result as the user should see it now: in their units, and overruled by what they found on site.
import type { Units } from '../base/format';
import { isVhf } from '../regions/channels';
import type { RangeKhz } from '../base/ranges';
import { findingsOf, type Findings } from '../survey/findings';
import type { Mark, Survey } from '../survey/survey';
import { publicSafetyUsersOf, resultsOf } from './advisory';
import type { Advisory, Cause, ChannelResult, Estimate, Rating } from './advisory';
import { describeCause } from './reasons';
import { usablePieces } from './usableSpectrum';

const CLOSED: Cause['kind'][] = ['reserved', 'mobile', 'hawaii', 'publicSafety'];
const LIMITED: Cause['kind'][] = ['guardBand', 'duplexGap'];

/** What was found on site, when it counts. */
export interface Evidence {
  state: 'busy' | 'clear';
  source: 'scan' | 'mark';
}

export interface ChannelRow extends ChannelResult {
  /** The rating before anything found on site. */
  estimatedRating: Rating;
  /** The spectrum that gear is matched against. Empty where the national rules close the channel. */
  usableKhz: RangeKhz[];
  /** Restricted, or in a public-safety fringe: never suggested, whatever a scan shows. */
  offLimits: boolean;
  evidence: Evidence | null;
  mark: Mark | null;
  /** The scan's figure for the channel, in words. */
  measurement: string | null;
}

export function findingsAt(advisory: Advisory, survey: Survey): Findings {
  const strong = resultsOf(advisory, 'terrain')
    .filter(({ rating, cause }) => rating === 'Avoid' && cause.kind === 'coChannel')
    .map(({ channel }) => channel);
  return findingsOf(survey, strong);
}

export function describeEvidence({ state, source }: Evidence): string {
  if (source === 'mark') return `You marked it ${state}`;
  return `${state === 'busy' ? 'Occupied' : 'Clear'} in your scan`;
}

/** VHF and UHF rows of one estimate, in channel order. */
export function rowsOf(advisory: Advisory, survey: Survey, estimate: Estimate, units: Units): ChannelRow[] {
  const findings = findingsAt(advisory, survey);
  const publicSafety = publicSafetyUsersOf(advisory);
  const underTerrain = resultsOf(advisory, 'terrain');
  const describe = (cause: Cause): string => describeCause(cause, estimate, units);

  /** What holds a channel at Caution although it was found clear. */
  function capOf({ channel, cause, insideContourOf }: ChannelResult, index: number): string | undefined {
    const fringe = publicSafety.find((user) => user.channel === channel);
    if (fringe) return describe({ kind: 'publicSafetyFringe', area: fringe.area });
    if (LIMITED.includes(cause.kind)) return describe(cause);
    if (insideContourOf) return describe({ kind: 'contour', callsign: insideContourOf });
    if (isVhf(channel) && underTerrain[index].rating === 'Avoid') {
      return 'A strong station is expected, and the contour rule is unchecked on VHF';
    }
    return undefined;
  }

  return resultsOf(advisory, estimate).map((result, index) => {
    const { channel, cause } = result;
    const mark = survey.marks.find((each) => each.channel === channel) ?? null;
    const closed = CLOSED.includes(cause.kind);
    const evidence = closed ? null : (findings.channels.get(channel) ?? null);
    const row: ChannelRow = {
      ...result,
      reason: describe(cause),
      estimatedRating: result.rating,
      usableKhz: usablePieces(channel).map((piece) => piece.rangeKhz),
      offLimits: closed || publicSafety.some((user) => user.channel === channel),
      evidence,
      mark,
      measurement: findings.measurements.get(channel) ?? null,
    };
    if (!evidence) return row;
    const found = describeEvidence(evidence);
    if (evidence.state === 'busy') return { ...row, rating: 'Avoid', reason: found };
    const cap = capOf(result, index);
    return { ...row, rating: cap ? 'Caution' : 'Recommended', reason: cap ? `${found}. ${cap}` : found };
  });
}
