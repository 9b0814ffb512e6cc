import { formatRanges } from '../base/format';
import type { Country } from './countries';
import { intersectRanges, mergeRanges, subtractRanges, toKhz, type RangeKhz } from '../base/ranges';
import { rangesKhzOf, REGION_RULES, ruleRangeKhz, type OtherService, type RuleRange } from './regionRules';

const IN_COUNTRY: Record<Country, string> = {
  US: 'in the US',
  CA: 'in Canada',
  UK: 'in the UK',
  MX: 'in Mexico',
};

export interface RuleOverlap {
  rangeKhz: RangeKhz;
  /** Null where the table lists nothing, so use is not permitted. */
  rule: RuleRange | null;
}

/** Cuts the ranges at every edge of the country's table. The pieces ascend and cover the ranges exactly. */
export function overlapWithRules(rangesKhz: readonly RangeKhz[], country: Country): RuleOverlap[] {
  const ranges = mergeRanges(rangesKhz);
  const rules = REGION_RULES[country].ranges.filter(({ lowMHz, highMHz }) =>
    ranges.some((range) => range[0] < toKhz(highMHz) && range[1] > toKhz(lowMHz)),
  );
  const listed = rules.flatMap((rule) =>
    intersectRanges(ranges, [ruleRangeKhz(rule)]).map((rangeKhz): RuleOverlap => ({ rangeKhz, rule })),
  );
  const unlisted = subtractRanges(ranges, rules.map(ruleRangeKhz)).map((rangeKhz) => ({
    rangeKhz,
    rule: null,
  }));
  return [...listed, ...unlisted].sort((a, b) => a.rangeKhz[0] - b.rangeKhz[0]);
}

export interface BandOverlap {
  rangesKhz: RangeKhz[];
  rule: RuleRange | null;
}

/** The same pieces, with those of one band together, and all that are unlisted together. */
export function overlapByBand(rangesKhz: readonly RangeKhz[], country: Country): BandOverlap[] {
  const bands: BandOverlap[] = [];
  for (const { rangeKhz, rule } of overlapWithRules(rangesKhz, country)) {
    const band = bands.find((other) => other.rule?.name === rule?.name);
    if (band) band.rangesKhz.push(rangeKhz);
    else bands.push({ rangesKhz: [rangeKhz], rule });
  }
  return bands;
}

/** The service, outside the microphone rules, that holds the whole of the ranges. */
export function otherServiceOf(rangesKhz: readonly RangeKhz[], country: Country): OtherService | undefined {
  return REGION_RULES[country].otherServices?.find(
    (service) => subtractRanges(rangesKhz, rangesKhzOf(service)).length === 0,
  );
}

function termsOf({ status, needsCoordination }: RuleRange): string {
  if (status === 'permitted') return 'needs no licence';
  return needsCoordination ? 'needs a licence and prior coordination' : 'needs a licence';
}

/** One line on where a block may be used in a country, for gear that the channel list says nothing of. */
export function describeLegalStatus({ rangesKhz }: { rangesKhz: RangeKhz[] }, country: Country): string {
  const service = otherServiceOf(rangesKhz, country);
  if (service) return service.line;
  const bands = overlapByBand(rangesKhz, country);
  const doubt = bands.some(({ rule }) => rule?.unconfirmed) ? ' (unconfirmed)' : '';
  const open = bands.flatMap(({ rangesKhz: piecesKhz, rule }) =>
    rule && rule.status !== 'restricted' ? `${formatRanges(piecesKhz)} ${termsOf(rule)}` : [],
  );
  if (open.length === 0)
    return `${formatRanges(rangesKhz)} is closed to wireless mics ${IN_COUNTRY[country]}${doubt}.`;
  return `${open.join('; ')}${doubt}${open.length < bands.length ? '; keep off the rest' : ''}.`;
}
