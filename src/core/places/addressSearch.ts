// There are no streets in the gazetteer. An address resolves to a venue named in it, or to its ZIP or city.
import { distanceKm } from '../base/geo';
import { ABROAD, type Entry } from './entry';
import { keyOf } from './fold';
import { areGeneric } from './genericWords';
import { matchKey, matchSlip, matchStart, ranked, type Match, type Search } from './nameSearch';
import { dropLastWords, endingsOf, isZip, type Parts, type Reading } from './query';
import { zipsStarting } from './shards';

const MAX_CITY_WORDS = 5;
/** How far a venue, a district or a ZIP may lie from the city that it is written with. */
const SAME_AREA_KM = 60;
/** Loop, Lane and Boulevard are villages. With no comma or state to mark it, a city must be this big. */
const MIN_UNMARKED_POPULATION = 25_000;
const MIN_VENUE_LETTERS = 3;
const MAX_VENUES_COMPARED = 40;

const ZIP_NOTE = 'Address placed at the center of its ZIP code';
const CITY_NOTE = 'Address placed at the center of its city';
const NO_STATE_NOTE = 'It names no state or country, so check that this is the right one';

interface Cities {
  matches: Match[];
  /** The words before the city. */
  lead: Parts;
}

export const isNumber = (word: string): boolean => /^\d+$/.test(word);
const isNear = (a: Entry, b: Entry): boolean => distanceKm(a, b) <= SAME_AREA_KM;

/** The cities that the words may end with. */
async function closingCities(search: Search, { parts, regions, zip }: Reading): Promise<Cities | undefined> {
  const endings = endingsOf(parts, MAX_CITY_WORDS);
  for (const ending of endings) {
    const lead = dropLastWords(parts, ending.length);
    const isWholePart = lead.length < parts.length;
    // In "100 Washington Ct" the name is a street's. A Mexican postcode stands in the same place.
    const before = isWholePart ? [] : lead[lead.length - 1];
    if (before.length === 1 && isNumber(before[0]) && parts.length === 1 && !isZip(before[0])) continue;
    const minWeight = isWholePart || regions ? 0 : MIN_UNMARKED_POPULATION;
    const matches = (await matchKey(search, keyOf(ending), regions)).filter(
      ({ entry }) => entry.kind === 'city' && entry.weight >= minWeight,
    );
    if (matches.length > 0) return { matches: ranked(matches), lead };
  }
  if (!regions || zip || parts.length < 2) return undefined;
  const matches = await matchSlip(search, parts[parts.length - 1], regions);
  return matches.length > 0 ? { matches, lead: parts.slice(0, -1) } : undefined;
}

/** The venue, airport, district or ZIP that the text opens with, if it lies in one of the areas. */
async function openingPlaces(search: Search, lead: Parts, areas: Match[]): Promise<Match[]> {
  const first = lead[0] ?? [];
  const houseNumberAt = first.findIndex((word, at) => at > 0 && isNumber(word));
  const candidates: Match[] = [];
  if (first.length === 1 && isZip(first[0])) {
    const zips = lead.length === 1 ? await zipsStarting(search.data, first[0], 1) : [];
    candidates.push(...zips.map((entry) => ({ entry, score: entry.weight })));
  }
  const names = [lead.flat(), first, first.slice(0, Math.max(0, houseNumberAt))];
  for (const words of new Map(names.map((name) => [keyOf(name), name])).values()) {
    if (keyOf(words).length < MIN_VENUE_LETTERS || words.every(isNumber)) continue;
    const started = areGeneric(words) ? [] : await matchStart(search, words, undefined, MAX_VENUES_COMPARED);
    candidates.push(...(await matchKey(search, keyOf(words))));
    candidates.push(...started.filter(({ entry }) => entry.kind !== 'city'));
  }
  return ranked(candidates).filter(({ entry }) => areas.some((area) => isNear(entry, area.entry)));
}

async function zipOf({ data }: Search, { zip, regions }: Reading): Promise<Entry | undefined> {
  const [entry] = zip ? await zipsStarting(data, zip, 1) : [];
  return entry && (regions?.some(({ code }) => code === entry.region) ?? true) ? entry : undefined;
}

export async function matchAddress(search: Search, reading: Reading): Promise<Match[]> {
  const [zip, cities] = await Promise.all([zipOf(search, reading), closingCities(search, reading)]);
  const lead = cities?.lead ?? reading.parts;
  // Other countries have five-digit postcodes too, and digits get mistyped: a ZIP must agree with its city.
  const zipAgrees =
    zip && (!cities || cities.matches.some(({ entry }) => isNear(entry, zip) || entry.name === zip.name));
  const areas = zipAgrees ? [{ entry: zip, score: zip.weight }] : (cities?.matches ?? []);
  if (areas.length === 0) return [];

  const named = await openingPlaces(search, lead, areas);
  const venues = named.filter(({ entry }) => entry.kind !== 'city' || !zipAgrees);
  if (venues.length > 0) return venues;
  if (areas[0].entry.region === ABROAD) return [areas[0]];
  if (zipAgrees) return [{ ...areas[0], note: lead.length > 0 ? ZIP_NOTE : undefined }];
  const doubt = !reading.regions && areas.length > 1 && NO_STATE_NOTE;
  return areas.map((area) => ({ ...area, note: [area.note, CITY_NOTE, doubt].filter(Boolean).join('. ') }));
}
