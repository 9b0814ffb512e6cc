import type { DataSource } from '../base/dataSource';
import { ABROAD, idOf, type Entry } from './entry';
import { keyOf, prefixesOf } from './fold';
import type { Country } from '../regions/countries';
import { REGION_BY_CODE, type Region } from './regions';
import { entriesStarting, nameShardOf, readLines, type RegionFilter } from './shards';
import { keysOneSlipFrom } from './slips';

export const MAX_SUGGESTIONS = 5;
/** A place this many times bigger than its namesake is the one that the name brings to mind. */
export const FAR_BIGGER = 10;

/** A whole name beats the start of a bigger one, up to a point: "nash" is Nashville before Nash, Texas. */
const WHOLE_NAME_BOOST = 30;
/** With its state given, a whole name is what was meant. */
const WHOLE_ADDRESS_BOOST = 1e6;
/** How much bigger a place outside the chosen country must be to rank first. Vancouver, BC is; Birmingham, England isn't. */
const NEIGHBOUR_HANDICAP = 3;
const OVERSEAS_HANDICAP = 10;
const ABROAD_HANDICAP = 30;

/** Where to look, and the country that the user has chosen. */
export interface Search {
  data: DataSource;
  home: Country;
}

export interface Match {
  entry: Entry;
  score: number;
  note?: string;
  /** Another reading of the text that is as likely: a place, or words for an area. */
  orElse?: Entry | string;
}

function handicap({ region }: Entry, home: Country): number {
  if (region === ABROAD) return ABROAD_HANDICAP;
  const country = REGION_BY_CODE.get(region)?.country;
  if (country === home) return 1;
  return home === 'US' && country !== 'UK' ? NEIGHBOUR_HANDICAP : OVERSEAS_HANDICAP;
}

function filterFor(regions?: Region[]): RegionFilter | undefined {
  const codes = regions && new Set(regions.map((region) => region.code));
  return codes && ((code) => codes.has(code));
}

/** Best first, with each place once. */
export function ranked(matches: Match[]): Match[] {
  const seen = new Set<string>();
  return [...matches]
    .sort((a, b) => b.score - a.score)
    .filter(({ entry }) => !seen.has(idOf(entry)) && seen.add(idOf(entry)));
}

/** With two addresses in one text, the namesakes of the first must not crowd out the second. */
export function bestOfEachFirst<T>(lists: T[][]): T[] {
  return [...lists.flatMap((list) => list.slice(0, 1)), ...lists.flatMap((list) => list.slice(1))];
}

/** Every place filed under exactly this key. */
export async function matchKey({ data, home }: Search, key: string, regions?: Region[]): Promise<Match[]> {
  const lines = await readLines(data, nameShardOf(key));
  const boost = regions ? WHOLE_ADDRESS_BOOST : WHOLE_NAME_BOOST;
  return entriesStarting(lines, `${key}|`, Infinity, filterFor(regions)).map((entry) => ({
    entry,
    score: (entry.weight * boost) / handicap(entry, home),
  }));
}

/** The biggest places whose names begin with these words. */
export async function matchStart(
  { data, home }: Search,
  words: string[],
  regions?: Region[],
  limit = 2 * MAX_SUGGESTIONS,
): Promise<Match[]> {
  const isHome: RegionFilter = (code) => REGION_BY_CODE.get(code)?.country === home;
  const entries: Entry[] = [];
  for (const prefix of prefixesOf(words)) {
    const lines = await readLines(data, nameShardOf(prefix));
    const biggest = entriesStarting(lines, prefix, limit, filterFor(regions) ?? ((code) => code !== ABROAD));
    entries.push(...biggest);
    // Bigger foreign places must not crowd out the chosen country's.
    if (!regions && biggest.length === limit) entries.push(...entriesStarting(lines, prefix, limit, isHome));
  }
  return entries.map((entry) => ({ entry, score: entry.weight / handicap(entry, home) }));
}

/** The places whose whole name is one slip away from these words. */
export async function matchSlip(search: Search, words: string[], regions?: Region[]): Promise<Match[]> {
  const keys = await keysOneSlipFrom(search.data, keyOf(words));
  const matches = await Promise.all(keys.map((key) => matchKey(search, key, regions)));
  return ranked(matches.flat()).map((match) => ({
    ...match,
    note: `Closest spelling to “${words.join(' ')}”`,
  }));
}
