// Where a text says it is. A town, a state and a ZIP count wherever two of them stand together and agree.
// One alone counts only where an address would keep it, since most words are also some village's name.
import { distanceKm } from '../base/geo';
import type { Entry } from './entry';
import { keyOf } from './fold';
import { areGeneric, INSTITUTION_OPENERS, NAME_OPENERS } from './genericWords';
import { matchKey, matchSlip, ranked, type Match, type Search } from './nameSearch';
import { qualifiersEndingAt, type Qualifier } from './qualifiers';
import { isOneState, type Region } from './regions';
import { zipsStarting } from './shards';
import { isNumber, isZip, partBefore, runsEndingAt, runsOf, STREET_ENDS, textsOf, type Word } from './words';

const MAX_TOWN_WORDS = 5;
/** How far a ZIP may lie from the town that it is written with. */
const ZIP_REACH_KM = 60;
/** With no comma or street before it and no state after it, a name is a town's only if the town is this big. */
const MIN_UNMARKED_POPULATION = 100_000;
/** Smaller towns share their names with too many other things: Gate, Tower, Jones. */
export const KNOWN_TOWN_POPULATION = 10_000;
export const METROPOLIS_POPULATION = 500_000;

export interface Locality {
  /** The words that it takes up. */
  start: number;
  end: number;
  /** Best first. Empty when only a ZIP was recognised. */
  towns: Match[];
  zip?: Entry;
  /** A ZIP of the right state that is far from the town. One of the two is a mistake. */
  rivalZip?: Entry;
  /** Nothing sets it apart, so it may be only a street or a name: "Madison Ct", "Lexington SC Stadium". */
  isDoubtful?: boolean;
}

/** Whether a street, or a part that opens with a house number, ends just before this word. */
export function followsStreet(words: Word[], at: number): boolean {
  if (at === 0) return false;
  const before = words[at].startsPart ? partBefore(words, at) : [];
  return words[at - 1].inStreet || (before.length > 1 && isNumber(before[0].text));
}

/** Keys drop a leading "the", but The Fillmore is not Fillmore, California. */
function isTownCalled({ kind, name }: Entry, [first]: Word[]): boolean {
  return kind === 'city' && (first.text !== 'the' || name.startsWith('The '));
}

/** Mount Wilson is not in Wilson, nor the Moody Center in Center, Texas. */
function endsLongerName(words: Word[], start: number, run: Word[]): boolean {
  if (run[0].startsPart || followsStreet(words, start)) return false;
  const { text, startsPart } = words[start - 1];
  return (startsPart && NAME_OPENERS.has(text)) || (run.length === 1 && areGeneric(textsOf(run)));
}

/** The longest name of a town that stops just before `end`. */
async function townEndingAt(
  search: Search,
  words: Word[],
  end: number,
  regions?: Region[],
): Promise<Locality | undefined> {
  if (words[end - 1]?.inStreet) return undefined;
  for (const run of runsEndingAt(words, end, MAX_TOWN_WORDS)) {
    const start = end - run.length;
    if (endsLongerName(words, start, run)) continue;
    const named = await matchKey(search, keyOf(textsOf(run)), regions);
    const towns = ranked(named.filter(({ entry }) => isTownCalled(entry, run)));
    if (towns.length > 0) return { start, end, towns };
  }
  return undefined;
}

async function zipOf({ data }: Search, zip = '', regions?: Region[]): Promise<Entry | undefined> {
  const [entry] = isZip(zip) ? await zipsStarting(data, zip, 1) : [];
  return entry && (regions?.some(({ code }) => code === entry.region) ?? true) ? entry : undefined;
}

async function misspeltTown(
  search: Search,
  words: Word[],
  { start: end, regions }: Qualifier,
): Promise<Locality[]> {
  const run = runsEndingAt(words, end, MAX_TOWN_WORDS).find((each) => !each[0].inStreet);
  const towns = run ? await matchSlip(search, textsOf(run), regions) : [];
  return run && towns.length > 0 ? [{ start: end - run.length, end, towns }] : [];
}

/** "Chuula Vista, CA" is a slip for Chula Vista, before it is some place in Vista. */
async function townBefore(
  search: Search,
  words: Word[],
  qualifier: Qualifier,
): Promise<Locality | undefined> {
  const town = await townEndingAt(search, words, qualifier.start, qualifier.regions);
  if (!town || words[town.start].startsPart || followsStreet(words, town.start)) return town;
  return (await misspeltTown(search, words, qualifier)).find(({ start }) => start < town.start) ?? town;
}

async function agreeingAt(search: Search, words: Word[], end: number): Promise<Locality | undefined> {
  for (const qualifier of qualifiersEndingAt(words, end)) {
    const { start, regions } = qualifier;
    const town = await townBefore(search, words, qualifier);
    // Our own labels put the ZIP first.
    const leadingZip = town?.start === 1 && words[0].endsPart ? words[0].text : undefined;
    const zip = await zipOf(search, qualifier.zip ?? leadingZip, regions);
    if (!town) {
      if (zip && regions && !words[end - 1].inStreet) return { start, end, towns: [], zip };
      continue;
    }
    const near = town.towns.filter(
      ({ entry }) =>
        zip &&
        (distanceKm(entry, zip) <= ZIP_REACH_KM || (entry.name === zip.name && entry.region === zip.region)),
    );
    if (near.length > 0 && (regions || !words[start].inStreet)) return { ...town, end, towns: near, zip };
    const isStateMarked = words[start].startsPart || words[start].isCapitals;
    const standsApart = isStateMarked && words[town.start].startsPart && words[end - 1].endsPart;
    const isDoubtful = !standsApart && !followsStreet(words, town.start);
    if (regions) return { ...town, end, rivalZip: zip, isDoubtful };
  }
  return undefined;
}

/** Every town with its state, town with its ZIP, and state with its ZIP, in the order written. */
async function agreeingLocalities(search: Search, words: Word[]): Promise<Locality[]> {
  const localities: Locality[] = [];
  let end = words.length;
  while (end > 0) {
    // The next address's house number is no ZIP.
    const isHouseNumber = words[end - 1].inStreet && words[end - 1].startsPart;
    const locality = isHouseNumber ? undefined : await agreeingAt(search, words, end);
    if (locality) localities.unshift(locality);
    end = locality?.start ?? end - 1;
  }
  return localities;
}

/** How big a town must be for its bare name to mean it, going by where the name stands. */
function leastPopulation(words: Word[], { start, end }: Locality, isRegionToo: boolean): number {
  const isClosed = words[end - 1].endsPart || isZip(words[end].text);
  if (followsStreet(words, start)) return isClosed ? 0 : KNOWN_TOWN_POPULATION;
  if (!isClosed) return Infinity;
  if (isRegionToo) return METROPOLIS_POPULATION;
  if (words[start].startsPart || isZip(words[start - 1].text))
    return end === words.length ? 0 : MIN_UNMARKED_POPULATION;
  const before = textsOf(partBefore(words, start));
  const isNamedAfterIt = before.length === 1 && (isNumber(before[0]) || areGeneric(before));
  return isNamedAfterIt ? Infinity : MIN_UNMARKED_POPULATION;
}

/** The towns and ZIPs that stand where an address keeps them, and the states that no town goes with. */
async function loneParts(search: Search, words: Word[]): Promise<{ found: Locality[]; states: Qualifier[] }> {
  const found: Locality[] = [];
  const states: Qualifier[] = [];
  for (let end = words.length; end > 0; end--) {
    const { text, endsPart, inStreet } = words[end - 1];
    if (inStreet) continue;
    const zip = endsPart || followsStreet(words, end - 1) ? await zipOf(search, text) : undefined;
    if (zip) found.unshift({ start: end - 1, end, towns: [], zip });

    const state = endsPart ? qualifiersEndingAt(words, end).find(({ regions }) => regions) : undefined;
    const town = await townEndingAt(search, words, end);
    if (town && town.towns[0].entry.weight >= leastPopulation(words, town, Boolean(state))) {
      found.unshift(town);
      end = town.start + 1;
    } else if (state) states.push(state);
  }
  return { found, states };
}

/** Each town or ZIP that stands alone after a street, or else the last one and any apart from it. None overrules a state after it. */
export async function loneLocalities(search: Search, words: Word[]): Promise<Locality[]> {
  const { found, states } = await loneParts(search, words);
  // A ZIP that agreed with the town beside it would not be here: it is mistyped, or another country's postcode.
  const isBesideTown = ({ start, end }: Locality): boolean =>
    found.some((other) => !other.zip && (other.end === start || other.start === end));
  const trusted = found.filter((each) =>
    each.zip ? !isBesideTown(each) : !states.some(({ start }) => start === each.end),
  );
  // In "100 Main St, Highland Park, Los Angeles" the first is a district of the second.
  const cityOf = (district: Locality): Locality | undefined =>
    trusted.find(
      ({ start, towns }) => start === district.end && towns[0]?.entry.weight >= MIN_UNMARKED_POPULATION,
    );
  const afterStreets = trusted
    .filter(({ start }) => followsStreet(words, start))
    .map((each) => cityOf(each) ?? each);
  if (afterStreets.length > 0) return afterStreets;
  const last = trusted.slice(-1);
  const state = states.find(({ start, zip }) => zip || last.every(({ end }) => start >= end));
  const apart = trusted.filter(({ end, zip }) => !zip && end < last[0].start);
  return state ? misspeltTown(search, words, state) : [...last, ...apart];
}

/** A town and state that run on into more words may open a name, as in "New York New York Hotel Las Vegas". */
async function withClosingTown(search: Search, words: Word[], agreeing: Locality[]): Promise<Locality[]> {
  if (agreeing.some(({ isDoubtful, end }) => !isDoubtful || words[end - 1].endsPart)) return agreeing;
  const { end } = agreeing[agreeing.length - 1];
  const closing = (await loneLocalities(search, words))
    .filter(({ start, towns }) => start >= end && towns[0]?.entry.weight >= KNOWN_TOWN_POPULATION)
    .map((each) => ({ ...each, isDoubtful: true }));
  return words[end - 1].isCapitals ? [...agreeing, ...closing] : [...closing, ...agreeing];
}

/** The localities that agree in themselves, and any other address in the text that ends with a known town. */
export async function fullAddresses(search: Search, words: Word[]): Promise<Locality[]> {
  const agreeing = await agreeingLocalities(search, words);
  if (agreeing.length === 0) return agreeing;
  if (runsOf(words, ({ inStreet }) => !inStreet).length < 2) return withClosingTown(search, words, agreeing);
  const others = (await loneLocalities(search, words)).filter(({ start, end, towns }) => {
    const next = agreeing.find((each) => each.end > start);
    const isApart = !next || words.slice(end, next.start).some(({ inStreet }) => inStreet);
    return isApart && followsStreet(words, start) && towns[0]?.entry.weight >= KNOWN_TOWN_POPULATION;
  });
  return [...agreeing, ...others].sort((a, b) => a.start - b.start);
}

/**
 * The town that a name starts with, as in "Seattle Public Library", on two of three signs: it is big, an institution
 * follows it, and its state is given.
 */
export async function leadingCities(search: Search, words: Word[], regions?: Region[]): Promise<Locality[]> {
  for (let end = Math.min(MAX_TOWN_WORDS, words.length - 1); end > 0; end--) {
    const town = await townEndingAt(search, words, end, regions);
    if (town?.start !== 0 || STREET_ENDS.has(words[end].text)) continue;
    const signs = [
      town.towns[0].entry.weight >= MIN_UNMARKED_POPULATION,
      INSTITUTION_OPENERS.has(words[end].text),
      isOneState(regions),
    ];
    return signs.filter(Boolean).length >= 2 ? [{ ...town, isDoubtful: true }] : [];
  }
  return [];
}
