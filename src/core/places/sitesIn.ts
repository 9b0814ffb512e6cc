// The venue, airport or district that is written with a town or a ZIP. It counts only if it lies there.
import { distanceKm } from '../base/geo';
import type { Entry } from './entry';
import { foldWords, keyOf } from './fold';
import { areGeneric } from './genericWords';
import { METROPOLIS_POPULATION, type Locality } from './localities';
import { matchKey, matchStart, ranked, type Match, type Search } from './nameSearch';
import { REGION_BY_CODE } from './regions';
import { isNumber, runsOf, textsOf, type Word } from './words';

/** This near a town's or a ZIP's centre, it doesn't matter which town a venue is listed under. */
const NEXT_DOOR_KM = 5;
const SAME_ZIP_KM = 15;
/** A stadium in the suburbs is written with its big city, as in "SoFi Stadium, Los Angeles". */
const METROPOLIS_KM = 40;
/** One in open country goes by any small town near it, as in "The Gorge Amphitheatre, Quincy". */
const COUNTRYSIDE_KM = 20;
const SMALL_TOWN_POPULATION = 20_000;
const MIN_NAME_LETTERS = 3;
const MAX_NAMES = 12;
const MAX_SITES_COMPARED = 100;
const CONNECTORS = new Set(['at', 'in', 'to', 'is']);

type Where = Pick<Locality, 'towns' | 'zip'>;

const nameKey = (name: string): string => keyOf(foldWords(name));

function isListedUnder(site: Entry, area: Entry): boolean {
  const town = nameKey(site.name.slice(site.name.lastIndexOf(',') + 1));
  return site.region === area.region && (town === area.key || town === nameKey(area.name));
}

function liesIn(site: Entry, { towns, zip }: Where): boolean {
  const areas = [...(zip ? [zip] : []), ...towns.map(({ entry }) => entry)];
  const ownTownKm = zip ? SAME_ZIP_KM : METROPOLIS_KM;
  const reachKm = areas.some((area) => isListedUnder(site, area)) ? ownTownKm : NEXT_DOOR_KM;
  return (zip ? [zip] : areas).some((area) => distanceKm(site, area) <= reachKm);
}

function surroundingsKm(town: Entry, site: Entry): number {
  if (town.weight >= METROPOLIS_POPULATION) return METROPOLIS_KM;
  return town.weight < SMALL_TOWN_POPULATION && town.region === site.region ? COUNTRYSIDE_KM : 0;
}

function liesAround(site: Entry, { towns, zip }: Where): boolean {
  return !zip && towns.some(({ entry }) => distanceKm(site, entry) <= surroundingsKm(entry, site));
}

/** "The Fillmore" is the Fillmore Auditorium, but "Set" is not Seton Hall. */
function hasWholeWords({ name, kind }: Entry, key: string): boolean {
  const words = foldWords(name).map((word) => keyOf([word]));
  const spellsKey = (from: number): boolean =>
    words.some((_, to) => words.slice(from, to + 1).join('') === key);
  return kind !== 'city' && words.some((_, from) => spellsKey(from));
}

/** What may be a name: all the words, each part without its street, and what stands between numbers and "at". */
export function namesIn(words: Word[]): string[][] {
  const runs = [
    words,
    ...runsOf(words),
    ...runsOf(words, ({ inStreet }) => inStreet),
    ...runsOf(words, ({ text, inStreet }) => inStreet || /^\d/.test(text) || CONNECTORS.has(text)),
  ].map(textsOf);
  const names = runs.filter((name) => keyOf(name).length >= MIN_NAME_LETTERS && !name.every(isNumber));
  return [...new Map(names.map((name) => [keyOf(name), name])).values()].slice(-MAX_NAMES);
}

async function sitesNamed(search: Search, name: string[], where: Where): Promise<Match[]> {
  const key = keyOf(name);
  const whole = ranked(await matchKey(search, key));
  const within = whole.filter(({ entry }) => liesIn(entry, where));
  if (within.length > 0) return within;

  const areas = where.zip ? [where.zip] : where.towns.map(({ entry }) => entry);
  const regions = areas.flatMap(({ region }) => REGION_BY_CODE.get(region) ?? []);
  // "Hollywood, Los Angeles" is the district, and not the start of Hollywood Bowl.
  const districts = whole.filter(
    ({ entry }) =>
      entry.kind === 'city' &&
      areas.some((area) => area.region === entry.region && distanceKm(entry, area) <= METROPOLIS_KM),
  );
  if (districts.length > 0) return districts.filter(({ entry }) => liesAround(entry, where));

  const started = areGeneric(name) ? [] : await matchStart(search, name, regions, MAX_SITES_COMPARED);
  const partly = ranked(started).filter(({ entry }) => hasWholeWords(entry, key));
  const partlyWithin = partly.filter(({ entry }) => liesIn(entry, where));
  if (partlyWithin.length > 0) return partlyWithin;
  // A name that several venues bear, such as Fox Theatre, is likely to be yet another one's.
  return whole.filter(({ entry }) => whole.length === 1 && liesAround(entry, where));
}

/** The places that the words name there. A venue comes before a district, which says less than a ZIP does. */
export async function sitesIn(search: Search, words: Word[], where: Where): Promise<Match[]> {
  const named = await Promise.all(namesIn(words).map((name) => sitesNamed(search, name, where)));
  const venues = named.map((matches) => matches.filter(({ entry }) => entry.kind !== 'city'));
  return [...venues, ...(where.zip ? [] : named)].find((matches) => matches.length > 0) ?? [];
}
