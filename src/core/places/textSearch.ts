import { unique } from '../base/lists';
import { matchAddresses, UNLISTED_NOTE } from './addressSearch';
import { ABROAD } from './entry';
import { foldWords, keyOf } from './fold';
import { areGeneric, areTownFeatures } from './genericWords';
import {
  followsStreet,
  fullAddresses,
  KNOWN_TOWN_POPULATION,
  leadingCities,
  loneLocalities,
  METROPOLIS_POPULATION,
} from './localities';
import {
  FAR_BIGGER,
  matchKey,
  matchSlip,
  matchStart,
  MAX_SUGGESTIONS,
  ranked,
  type Match,
  type Search,
} from './nameSearch';
import { qualifiersEndingAt } from './qualifiers';
import { isOneState, regionsStarting, type Region } from './regions';
import { OutsideCoverageError } from './searchErrors';
import { readLines, zipsStarting } from './shards';
import { namesIn, sitesIn } from './sitesIn';
import { isCode, runsEndingAt, runsOf, textsOf, wordsOf, type Word } from './words';

const MAX_COUNTRY_WORDS = 4;
const MAX_HALF_TYPED_WORDS = 2;
const MAX_EDGE_TOWN_WORDS = 3;
/** Shorter text that names a region, such as "al", is more often the start of a name. */
const MIN_REGION_LETTERS = 4;
const REGION_NOTE = 'A state or a country is too big to rate — these are places with that name';

type Matcher = (search: Search, words: Word[]) => Promise<Match[]>;

/** A name, and the regions that it must lie in. */
interface Reading {
  name: Word[];
  regions?: Region[];
}

/** The text without its closing state or country, and lastly as it stands. */
function readingsOf(words: Word[]): Reading[] {
  const qualified = qualifiersEndingAt(words, words.length)
    .filter(({ start, zip }) => start > 0 && !zip)
    .map(({ start, regions }) => ({ name: words.slice(0, start), regions }));
  return [...qualified, { name: words }];
}

const isOnePart = (words: Word[]): boolean => runsOf(words).length === 1;

async function firstMatches<T>(items: T[], match: (item: T) => Promise<Match[]> | Match[]): Promise<Match[]> {
  for (const item of items) {
    const matches = await match(item);
    if (matches.length > 0) return matches;
  }
  return [];
}

/** "California" finds California, Maryland, which needs saying. "New York" doesn't. */
function notedIfRegion(matches: Match[], words: Word[]): Match[] {
  const [closing] = qualifiersEndingAt(words, words.length).slice(-1);
  const isRegion =
    closing?.start === 0 && !closing.zip && textsOf(words).join('').length >= MIN_REGION_LETTERS;
  return isRegion && matches[0]?.entry.weight < METROPOLIS_POPULATION
    ? matches.map((match) => ({ ...match, note: REGION_NOTE, orElse: 'a state or a country' }))
    : matches;
}

/** The whole text is a name or a ZIP, or the start of one. */
const matchName: Matcher = async (search, words) => {
  const digits = textsOf(words).join(' ');
  const zips = /^\d{2,5}$/.test(digits) ? await zipsStarting(search.data, digits, MAX_SUGGESTIONS) : [];
  const matches: Match[] = zips.map((entry) => ({ entry, score: entry.weight }));
  for (const { name, regions } of readingsOf(words)) {
    matches.push(...(await matchKey(search, keyOf(textsOf(name)), regions)));
    // A comma ends a name, so "Orange, CA" is not the start of "Orange Cay".
    if (isOnePart(name)) matches.push(...(await matchStart(search, textsOf(name), regions)));
  }
  // "Empire Theatre, New York" is the city's before it is any other in the state.
  const isSpeltOut = ({ entry }: Match): boolean =>
    entry.kind === 'venue' && keyOf(foldWords(entry.name)) === keyOf(textsOf(words));
  const best = ranked(matches);
  return notedIfRegion(unique([...best.filter(isSpeltOut), ...best]), words);
};

export const matchFullAddresses: Matcher = async (search, words) =>
  matchAddresses(search, words, await fullAddresses(search, words));

/** Stops "Lima, Peru" before it is read as an address in Peru, Indiana. "100 Main St, Peru" is one. */
const refuseOtherCountries: Matcher = async (search, words) => {
  const countries = await readLines(search.data, 'other-countries');
  const endings = runsEndingAt(words, words.length, MAX_COUNTRY_WORDS);
  const country = endings.find((run) => countries.includes(`\n${keyOf(textsOf(run))}\n`));
  if (!country) return [];
  const start = words.length - country.length;
  // "New Jersey" is not Jersey, and "call Jordan" after an address is not a country.
  const isEndOfState = qualifiersEndingAt(words, words.length).some((region) => region.start <= start);
  const afterStreet = runsOf(words.slice(words.map(({ inStreet }) => inStreet).lastIndexOf(true) + 1));
  const isRemark = !country[0].startsPart && words.some(({ inStreet }) => inStreet) && afterStreet.length > 1;
  if (isEndOfState || isRemark || followsStreet(words, start)) return [];
  // Nor is West Jordan.
  const towns = await firstMatches(endings.slice(0, endings.indexOf(country)), (run) =>
    matchKey(search, keyOf(textsOf(run))),
  );
  if (towns.length > 0) return [];
  throw new OutsideCoverageError();
};

/** No Amsterdam is in Newfoundland, so "Amsterdam, NL" is the one abroad. Nor is "Delhi, IN" a slip for Delphi. */
const refuseCityAbroad: Matcher = async (search, words) => {
  const town = runsOf(words).at(-2);
  if (!town || !isCode(words[words.length - 1])) return [];
  const named = await matchKey(search, keyOf(textsOf(town)));
  const biggest = Math.max(...named.map(({ entry }) => entry.weight));
  if (!named.some(({ entry }) => entry.region === ABROAD && entry.weight === biggest)) return [];
  throw new OutsideCoverageError();
};

/** "Portland, Ma" and "Portland Ma", on the way to Maine. */
const matchHalfTypedRegion: Matcher = (search, words) =>
  firstMatches(runsEndingAt(words, words.length, MAX_HALF_TYPED_WORDS), async (ending) => {
    const name = textsOf(words.slice(0, -ending.length));
    const regions = regionsStarting(textsOf(ending).join(''));
    // A state's code in capitals is finished: "Reno, NE" is not in Nevada.
    const isFinished = ending[0].isCapitals && qualifiersEndingAt(words, words.length).length > 0;
    if (name.length === 0 || regions.length === 0 || isFinished) return [];
    return ranked(await matchKey(search, keyOf(name), regions));
  });

const matchMisspeltName: Matcher = (search, words) =>
  firstMatches(readingsOf(words), ({ name, regions }) =>
    isOnePart(name) ? matchSlip(search, textsOf(name), regions) : [],
  );

/** "Nashville Ryman" and "Ryman Nashville", or "Malibu Pier" and "Downtown Dallas". */
const matchTownAtEdge: Matcher = (search, words) => {
  const [{ name, regions }] = readingsOf(words);
  const sizes = name.slice(1, MAX_EDGE_TOWN_WORDS + 1).map((_, index) => index + 1);
  const splits = sizes.reverse().flatMap((size) => [
    [name.slice(0, size), name.slice(size)],
    [name.slice(-size), name.slice(0, -size)],
  ]);
  return firstMatches(isOnePart(name) ? splits : [], async ([town, rest]) => {
    const named = ranked(await matchKey(search, keyOf(textsOf(town)), regions));
    if (named.length === 0 || town[0].inStreet || areGeneric(textsOf(town))) return [];
    const towns = named.filter(({ entry }) => entry.kind === 'city');
    const sites = (await sitesIn(search, rest, { towns })).filter(({ entry }) => entry.kind !== 'city');
    if (sites.length > 0) return sites;
    const isTheOnlyOne = named[0].score > FAR_BIGGER * (named[1]?.score ?? 0);
    const isKnown = regions || named[0].entry.weight >= KNOWN_TOWN_POPULATION;
    return isTheOnlyOne && isKnown && areTownFeatures(textsOf(rest))
      ? [{ ...named[0], note: UNLISTED_NOTE }]
      : [];
  });
};

const matchLoneAddresses: Matcher = async (search, words) =>
  matchAddresses(search, words, await loneLocalities(search, words));

/** "Load-in at Ryman Auditorium, 7am": a venue's whole name, and no town that could contradict it. */
const matchVenueAmongWords: Matcher = async (search, words) => {
  const namesRegion = words.some(
    ({ endsPart }, at) => endsPart && qualifiersEndingAt(words, at + 1).length > 0,
  );
  const names = namesIn(words).filter((name) => name.length > 1 && !areGeneric(name));
  return firstMatches(namesRegion ? [] : names, async (name) => {
    const named = ranked(await matchKey(search, keyOf(name)));
    return named.length === 1 && named[0].entry.kind !== 'city' ? named : [];
  });
};

const matchLeadingCity: Matcher = async (search, words) => {
  const [{ name, regions }] = readingsOf(words);
  return isOnePart(name) ? matchAddresses(search, name, await leadingCities(search, name, regions)) : [];
};

/** "Baton Rouge Marriott, LA" is not in Los Angeles. */
const matchLeadingCityOfState: Matcher = async (search, words) =>
  isOneState(readingsOf(words)[0].regions) ? matchLeadingCity(search, words) : [];

/** From the surest way of reading a text to the least sure. */
const MATCHERS = [
  matchName,
  matchFullAddresses,
  refuseOtherCountries,
  refuseCityAbroad,
  matchHalfTypedRegion,
  matchMisspeltName,
  matchTownAtEdge,
  matchLeadingCityOfState,
  matchLoneAddresses,
  matchVenueAmongWords,
  matchLeadingCity,
];

/** Best first. Empty when nothing really matches. */
export function matchText(search: Search, text: string): Promise<Match[]> {
  const words = wordsOf(text);
  return firstMatches(words.length > 0 ? MATCHERS : [], (matcher) => matcher(search, words));
}
