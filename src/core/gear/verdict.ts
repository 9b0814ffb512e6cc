import { formatRanges } from '../base/format';
import { isBarredInUs } from './usStanding';
import type { GearItem } from './gearItem';
import type { Country } from '../regions/countries';
import { intersectRanges, mergeRanges, totalWidthKhz, type RangeKhz } from '../base/ranges';
import { US_BAND_PLAN } from '../regions/bandPlans';
import { overlapWithRules } from '../regions/overlap';
import type { RuleStatus } from '../regions/regionRules';

export interface GearVerdict {
  /** The freest terms on which any of the range may be used. */
  status: RuleStatus;
  headline: string;
  /** What the headline leaves out, or empty. */
  caveat: string;
}

/** Less than one microphone's width is no use, whatever its terms. */
const MIN_USABLE_KHZ = 200;

/** The short answer to "can I use this there?". */
export function verdictOn(item: Pick<GearItem, 'block' | 'usCompliant'>, country: Country): GearVerdict {
  // Nobody knows which parts of an envelope a unit tunes, so a free band at its far end must not set the answer.
  const inTvBand =
    item.block.extent === 'envelope' ? intersectRanges(item.block.rangesKhz, [US_BAND_PLAN.tvKhz]) : [];
  const pieces = overlapWithRules(inTvBand.length > 0 ? inTvBand : item.block.rangesKhz, country);
  const usable = (status: RuleStatus): RangeKhz[] =>
    mergeRanges(pieces.filter(({ rule }) => rule?.status === status).map(({ rangeKhz }) => rangeKhz)).filter(
      ([low, high]) => high - low >= MIN_USABLE_KHZ,
    );
  const [free, licensed] = [usable('permitted'), usable('licensed')];
  if (free.length + licensed.length === 0) {
    return { status: 'restricted', headline: 'Can’t be used here', caveat: '' };
  }
  if (country === 'US' && isBarredInUs(item)) {
    const caveat = 'It can tune the mobile bands, so it may be barred even on a legal frequency.';
    return { status: 'restricted', headline: 'May be barred here', caveat };
  }
  const status = free.length > 0 ? 'permitted' : 'licensed';
  const ranges = free.length > 0 ? free : licensed;
  const isWhole = totalWidthKhz(ranges) === totalWidthKhz(pieces.map(({ rangeKhz }) => rangeKhz));
  const isUnconfirmed = pieces.some(({ rule }) => rule?.status === status && rule.unconfirmed);
  const isAllUnconfirmed = pieces.every(({ rule }) => rule?.status !== status || rule.unconfirmed);
  const headlines = {
    permitted: isWhole ? 'No licence needed' : 'Part needs no licence',
    licensed: isAllUnconfirmed ? 'May need a licence' : 'Needs a licence',
  };
  const caveats = [
    inTvBand.length > 0 && `This answer is for ${formatRanges(inTvBand)}.`,
    !isWhole && `${status === 'permitted' ? 'Without a licence, use' : 'Use'} only ${formatRanges(ranges)}.`,
    isUnconfirmed && (isAllUnconfirmed ? 'This is unconfirmed.' : 'Some of this is unconfirmed.'),
  ];
  return { status, headline: headlines[status], caveat: caveats.filter(Boolean).join(' ') };
}
