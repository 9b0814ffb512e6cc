import { isNumber, matchAddress } from './addressSearch';
import { keyOf } from './fold';
import { areGeneric } from './genericWords';
import {
  matchKey,
  matchSlip,
  matchStart,
  MAX_SUGGESTIONS,
  ranked,
  type Match,
  type Search,
} from './nameSearch';
import { dropLastWords, endingsOf, readingsOf, type Reading } from './query';
import { regionsStarting } from './regions';
import { OutsideCoverageError } from './searchErrors';
import { readLines, zipsStarting } from './shards';

const MAX_COUNTRY_WORDS = 4;
const MAX_HALF_TYPED_WORDS = 2;
const MAX_LEADING_CITY_WORDS = 3;
/** Shorter text that names a region, such as "al", is more often the start of a name. */
const MIN_REGION_LETTERS = 4;
const REGION_NOTE = 'A state or a country is too big to rate — these are places with that name';
/** Texas, Ontario and Scotland are also US towns, which an address that ends with them does not mean. */
const MIN_NAMESAKE_POPULATION = 500_000;
const MIN_STREET_CITY_POPULATION = 50_000;
const TOWN_NOTE = 'That exact place isn’t listed, so this is the one that its name begins with';

type Matcher = (search: Search, reading: Reading) => Promise<Match[]>;

const hasName = ({ parts, zip }: Reading): boolean => parts.length > 0 && !zip;

async function matchName(search: Search, { parts, regions }: Reading): Promise<Match[]> {
  const words = parts.flat();
  const whole = await matchKey(search, keyOf(words), regions);
  // A comma ends a name, so "Orange, CA" is not the start of "Orange Cay".
  return parts.length > 1 ? whole : [...whole, ...(await matchStart(search, words, regions))];
}

/** "Portland, Ma" and "Portland Ma", on the way to Maine. */
async function matchHalfTypedRegion(search: Search, { parts }: Reading): Promise<Match[]> {
  for (const ending of endingsOf(parts, MAX_HALF_TYPED_WORDS)) {
    const name = dropLastWords(parts, ending.length).flat();
    const regions = regionsStarting(ending.join(''));
    const matches = name.length > 0 && regions.length > 0 ? await matchKey(search, keyOf(name), regions) : [];
    if (matches.length > 0) return matches;
  }
  return [];
}

async function matchZipStart({ data }: Search, { parts }: Reading): Promise<Match[]> {
  const digits = parts.flat().join(' ');
  const entries = /^\d{2,5}$/.test(digits) ? await zipsStarting(data, digits, MAX_SUGGESTIONS) : [];
  return entries.map((entry) => ({ entry, score: entry.weight }));
}

/** Stops "Lima, Peru" before it is read as an address in Peru, Indiana. */
async function refuseOtherCountries({ data }: Search, readings: Reading[]): Promise<void> {
  const countries = await readLines(data, 'other-countries');
  const { parts, regions } = readings[readings.length - 1];
  const named = (words: string[]): boolean => countries.includes(`\n${keyOf(words)}\n`);
  const [longest] = endingsOf(readings[0].parts, MAX_COUNTRY_WORDS).filter(named);
  // "New Jersey" is not Jersey, but "British Virgin Islands" is not the US Virgin Islands.
  const isAbroad = regions ? longest?.length > 2 : endingsOf(parts, MAX_COUNTRY_WORDS).some(named);
  if (isAbroad) throw new OutsideCoverageError();
}

async function firstMatches(search: Search, readings: Reading[], matcher: Matcher): Promise<Match[]> {
  for (const reading of readings) {
    const matches = await matcher(search, reading);
    if (matches.length > 0) return matches;
  }
  return [];
}

/** "California" finds California, Maryland, which needs saying. "New York" doesn't. */
function notedIfRegion(matches: Match[], [asTyped, next]: Reading[]): Match[] {
  const isRegion =
    next?.parts.length === 0 && !next.zip && asTyped.parts.flat().join('').length >= MIN_REGION_LETTERS;
  return isRegion && matches[0].entry.weight < MIN_NAMESAKE_POPULATION
    ? matches.map((match) => ({ ...match, note: REGION_NOTE }))
    : matches;
}

/** Each way to split the words into a town and what follows it, the longest town first. */
function leadingTowns({ parts }: Reading): { town: string[]; rest: string[] }[] {
  const words = parts.flat();
  return words
    .slice(1, MAX_LEADING_CITY_WORDS + 1)
    .map((_, index) => ({ town: words.slice(0, index + 1), rest: words.slice(index + 1) }))
    .reverse();
}

/** "Nashville Ryman". */
async function matchCityThenVenue(search: Search, reading: Reading): Promise<Match[]> {
  const turned = leadingTowns(reading).map(({ town, rest }) => ({
    parts: [rest, town],
    regions: reading.regions,
  }));
  return firstMatches(search, turned, async (_, each) =>
    (await matchAddress(search, each)).filter(({ entry }) => entry.kind === 'venue'),
  );
}

/** "Malibu Beach", "Central Park Zoo". Before less generic words, as in "Hoover Dam", only a big city will do. */
async function matchLeadingTown(search: Search, reading: Reading): Promise<Match[]> {
  const bigCity = reading.regions ? MIN_STREET_CITY_POPULATION : MIN_NAMESAKE_POPULATION;
  for (const { town, rest } of leadingTowns(reading)) {
    const minWeight = areGeneric(rest) ? 0 : bigCity;
    const towns = (await matchKey(search, keyOf(town), reading.regions)).filter(
      ({ entry }) => entry.kind !== 'airport' && entry.weight >= minWeight,
    );
    if (towns.length > 0 && !areGeneric(town))
      return ranked(towns).map((match) => ({ ...match, note: TOWN_NOTE }));
  }
  return [];
}

/** Best first. Each way of reading the text is tried only when the surer ones found nothing. */
export async function matchText(search: Search, text: string): Promise<Match[]> {
  const readings = readingsOf(text);
  const names = readings.filter(hasName);
  const [asTyped] = readings;
  const direct = await Promise.all([
    matchZipStart(search, asTyped),
    ...names.map((reading) => matchName(search, reading)),
  ]);
  if (direct.flat().length > 0) return notedIfRegion(ranked(direct.flat()), readings);

  await refuseOtherCountries(search, readings);
  const halfTyped = asTyped.regions ? [] : await matchHalfTypedRegion(search, asTyped);
  if (halfTyped.length > 0) return ranked(halfTyped);

  // Once a ZIP or a region is given, no reading may ignore it. "Madison, New York" has two that respect it.
  const qualified = readings.filter(({ regions }) => regions).reverse();
  const mended = await firstMatches(search, names, (_, { parts, regions }) =>
    parts.length > 1 ? Promise.resolve([]) : matchSlip(search, parts[0], regions),
  );
  if (mended.length > 0) return mended;
  const addresses = qualified.length > 0 ? qualified : readings.slice(-1);
  const address = await firstMatches(search, addresses, matchAddress);
  if (address.length > 0) return address;
  const stateAsCity = qualified.length > 0 ? await matchStateAsCity(search, readings) : [];
  if (stateAsCity.length > 0) return stateAsCity;
  const venues = await firstMatches(search, addresses, matchCityThenVenue);
  return venues.length > 0 ? venues : firstMatches(search, addresses, matchLeadingTown);
}

/** "350 5th Ave, New York" and "Kennedy Center, Washington" end with a city that is also a state. */
async function matchStateAsCity(search: Search, readings: Reading[]): Promise<Match[]> {
  const unqualified = readings.filter(({ regions }) => !regions).slice(-1);
  const matches = await firstMatches(search, unqualified, matchAddress);
  // After nothing but a street, as in "100 Main St, Norfolk", there is no other city that it could be.
  const [{ parts }] = readings;
  const followsStreet = parts.length === 2 && parts[1].length === 1 && isNumber(parts[0][0]);
  const minWeight = followsStreet ? MIN_STREET_CITY_POPULATION : MIN_NAMESAKE_POPULATION;
  return matches.filter(({ entry }) => entry.kind !== 'city' || entry.weight >= minWeight).slice(0, 1);
}
