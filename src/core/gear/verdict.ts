import { formatRanges } from '../base/format';
import { intersectRanges, mergeRanges, totalWidthKhz, type RangeKhz } from '../base/ranges';
import { US_BAND_PLAN } from '../regions/bandPlans';
import type { Country } from '../regions/countries';
import { otherServiceOf, overlapWithRules } from '../regions/overlap';
import { REGION_RULES, termsFor, type RuleRange, type RuleStatus } from '../regions/regionRules';
import type { GearItem } from './gearItem';
import { isBarredInUs, US_STANDING_TEXT, usStandingOf } from './usStanding';

export interface GearVerdict {
  /** The freest terms on which any of the range may be used. Null where the microphone rules don't say. */
  status: RuleStatus | null;
  headline: string;
  /** What must hold for the headline to be true, a line each. */
  conditions: string[];
}

interface OpenPiece {
  rangeKhz: RangeKhz;
  rule: RuleRange;
}

/** Less than one microphone's width is no use, whatever its terms. */
const MIN_USABLE_KHZ = 200;

function headlineOf(freest: OpenPiece[], isWhole: boolean, licensed: boolean): string {
  const isUnconfirmed = freest.every(({ rule }) => rule.unconfirmed);
  if (freest[0].rule.status === 'licensed') return isUnconfirmed ? 'May need a licence' : 'Needs a licence';
  if (isUnconfirmed) return 'May need no licence';
  if (licensed && freest.some(({ rule }) => rule.openToPart74 || rule.licensedPower)) {
    return isWhole ? 'Permitted with your licence' : 'Part is permitted with your licence';
  }
  return isWhole ? 'No licence needed' : 'Part needs no licence';
}

function conditionOf({ rule }: OpenPiece): string {
  return `${rule.unconfirmed ? 'Unconfirmed. ' : ''}${rule.condition}`;
}

/** Each condition once, with its ranges unless it holds for all that the gear tunes. */
function conditionsOf(open: OpenPiece[], widthKhz: number): string[] {
  return [...new Set(open.map(conditionOf))].map((condition) => {
    const ranges = rangesOf(open.filter((piece) => conditionOf(piece) === condition));
    return totalWidthKhz(ranges) === widthKhz ? condition : `${formatRanges(ranges)}: ${condition}`;
  });
}

function rangesOf(pieces: OpenPiece[]): RangeKhz[] {
  return mergeRanges(pieces.map(({ rangeKhz }) => rangeKhz));
}

function verdictOnRanges(rangesKhz: RangeKhz[], country: Country, licensed: boolean): GearVerdict {
  const { regulator } = REGION_RULES[country];
  const service = otherServiceOf(rangesKhz, country);
  if (service)
    return { status: null, headline: `Other ${regulator} rules apply`, conditions: [service.line] };

  // Other countries may have such a service too, but our tables hold only the US ones.
  if (otherServiceOf(rangesKhz, 'US')) {
    const conditions = [`Keep it off unless other ${regulator} rules cover it.`];
    return { status: null, headline: 'Not a mic band here', conditions };
  }
  const pieces = overlapWithRules(rangesKhz, country);
  const widthKhz = totalWidthKhz(rangesKhz);
  const open = pieces.flatMap(({ rangeKhz, rule }): OpenPiece[] =>
    rule && rule.status !== 'restricted' && totalWidthKhz([rangeKhz]) >= Math.min(MIN_USABLE_KHZ, widthKhz)
      ? [{ rangeKhz, rule: termsFor(rule, licensed) }]
      : [],
  );
  if (open.length === 0) {
    const conditions = pieces.some(({ rule }) => rule?.unconfirmed) ? ['This is unconfirmed.'] : [];
    return { status: 'restricted', headline: 'Can’t be used here', conditions };
  }
  const free = open.filter(({ rule }) => rule.status === 'permitted');
  const freest = free.length > 0 ? free : open;
  const rest = totalWidthKhz(rangesOf(open)) < widthKhz ? ['Keep off the rest.'] : [];
  return {
    status: freest[0].rule.status,
    headline: headlineOf(freest, totalWidthKhz(rangesOf(freest)) === widthKhz, licensed),
    conditions: [...conditionsOf(open, widthKhz), ...rest],
  };
}

/** The short answer to "can I use this there?". `licensed` is the US Part 74 setting, which counts nowhere else. */
export function verdictOn(
  item: Pick<GearItem, 'block' | 'usCompliant'>,
  country: Country,
  licensed: boolean,
): GearVerdict {
  const { rangesKhz, extent } = item.block;
  const standing = country === 'US' ? usStandingOf(item) : 'ordinary';
  const warning = standing === 'ordinary' ? null : US_STANDING_TEXT[standing];
  if (warning && isBarredInUs(item)) {
    return { status: 'restricted', headline: warning.mark, conditions: [warning.line] };
  }
  // Nobody knows which parts of an envelope a unit tunes, so a free band at its far end must not set the answer.
  const inTvBand = extent === 'envelope' ? intersectRanges(rangesKhz, [US_BAND_PLAN.tvKhz]) : [];
  const verdict = verdictOnRanges(inTvBand.length > 0 ? inTvBand : rangesKhz, country, licensed);
  if (inTvBand.length > 0) verdict.headline += ` in ${formatRanges(inTvBand)}`;
  if (warning) verdict.conditions.push(warning.line);
  return verdict;
}
