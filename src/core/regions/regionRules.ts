import tables from '../../../data/rules.json';
import type { Country } from './countries';
import { toKhz, type RangeKhz } from '../base/ranges';

export type RuleStatus = 'permitted' | 'licensed' | 'restricted';

interface RuleTerms {
  /** Shared by every piece of one band. */
  name: string;
  status: RuleStatus;
  /** Null when restricted. */
  power: string | null;
  /** Where a US Part 74 licence raises the limit. */
  licensedPower?: string;
  /** The one thing to know before using it: whose certification, or which licence. Left out when restricted. */
  condition?: string;
  licensedCondition?: string;
  /** A US Part 74 licence is the one that it needs. */
  openToPart74?: boolean;
  note: string;
  citation: string;
  unconfirmed: boolean;
  /** Use must be arranged beforehand, or holds only on listed spots, so it is never planned automatically. */
  needsCoordination: boolean;
}

/** A band as the table is written: one set of terms for one or more pieces. */
export interface RuleBand extends RuleTerms {
  rangesMHz: number[][];
}

export interface RuleRange extends RuleTerms {
  lowMHz: number;
  highMHz: number;
}

/** Spectrum that is no microphone band, where other rules of the same regulator cover some audio gear. */
export interface OtherService {
  rangesMHz: number[][];
  line: string;
}

export interface RegionRule {
  country: Country;
  regulator: string;
  /** The day on which the table was compiled. */
  date: string;
  source: string;
  summary: string;
  licenceNotes: string[];
  /** Nothing in the table was confirmed. */
  unconfirmed: boolean;
  otherServices?: OtherService[];
  bands: RuleBand[];
  /** Every piece of `bands`, ascending and not overlapping. Spectrum that is not listed is not permitted. */
  ranges: RuleRange[];
}

// The file is validated by its test, which keeps that work out of the app's start.
function regionRule(country: Country): RegionRule {
  const table = tables[country] as Omit<RegionRule, 'country' | 'ranges'>;
  const ranges = table.bands
    .flatMap(({ rangesMHz, ...terms }) =>
      rangesMHz.map(([lowMHz, highMHz]) => ({ lowMHz, highMHz, ...terms })),
    )
    .sort((a, b) => a.lowMHz - b.lowMHz);
  return { country, ...table, ranges };
}

export const REGION_RULES: Record<Country, RegionRule> = {
  US: regionRule('US'),
  CA: regionRule('CA'),
  UK: regionRule('UK'),
  MX: regionRule('MX'),
};

/** A band's terms for someone with or without a US Part 74 licence. */
export function termsFor<Terms extends RuleTerms>(terms: Terms, licensed: boolean): Terms {
  if (!licensed) return terms;
  return {
    ...terms,
    status: terms.openToPart74 ? 'permitted' : terms.status,
    power: terms.licensedPower ?? terms.power,
    condition: terms.licensedCondition ?? terms.condition,
  };
}

export function rangesKhzOf({ rangesMHz }: RuleBand | OtherService): RangeKhz[] {
  return rangesMHz.map(([low, high]) => [toKhz(low), toKhz(high)]);
}

export function ruleRangeKhz({ lowMHz, highMHz }: RuleRange): RangeKhz {
  return [toKhz(lowMHz), toKhz(highMHz)];
}
