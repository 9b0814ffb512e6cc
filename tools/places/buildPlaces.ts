import { ABROAD, formatEntry, MID_NAME_MARK, type Entry } from '@/core/places/entry';
import { foldWords, keyOf } from '@/core/places/fold';
import { SITE_WORDS } from '@/core/places/genericWords';
import { REGION_BY_CODE } from '@/core/places/regions';
import { nameShardOf, zipShardOf } from '@/core/places/shards';
import type { DataFiles } from '../dataFiles';
import { allCities, countryNames, nameKey, SMALLEST_POPULATION, TERRITORIES, type City } from './cities';
import { NICKNAMES, OTHER_COUNTRY_NAMES } from './nicknames';
import { allAirports, type Site } from './sites';
import { allVenues } from './venues';
import { allZips, type Zip } from './zips';

const BEST_KNOWN_WEIGHT = 40_000;
/** A match in the middle of a name ranks below one at its start. */
const MID_NAME_HANDICAP = 5;

function cityEntries({ name, region, lat, lon, population }: City): Entry[] {
  const ownName = region === ABROAD ? name.split(',')[0] : name;
  return [ownName, ...(NICKNAMES[`${name} ${region}`] ?? [])].map((each) => ({
    key: nameKey(each),
    name,
    region,
    lat,
    lon,
    weight: population,
    kind: 'city',
  }));
}

/** Towns that only the postal list names, at one of their ZIPs. They rank by how many ZIPs they have. */
function postalTowns(zips: Zip[], known: Entry[]): City[] {
  const listed = new Set(known.map(({ key, region }) => `${key} ${region}`));
  const towns = new Map<string, City>();
  for (const { city, region, lat, lon } of [...zips].sort(
    (a, b) => Number(b.isCensus) - Number(a.isCensus),
  )) {
    const key = `${nameKey(city)} ${region}`;
    if (!city || listed.has(key)) continue;
    const town = towns.get(key) ?? { name: city, region, lat, lon, population: 0, isDistrict: false };
    towns.set(key, { ...town, population: town.population + SMALLEST_POPULATION / 2 });
  }
  return [...towns.values()];
}

function siteEntries({ kind, name, code, city, region, lat, lon, otherNames, weight }: Site): Entry[] {
  const title = code ? `${name} (${code})` : name;
  const entry = { kind, name: city ? `${title}, ${city}` : title, region, lat, lon };
  const words = foldWords(name);
  const isFoundByMiddle = REGION_BY_CODE.get(region)?.country === 'US' || weight >= BEST_KNOWN_WEIGHT;
  const middles = words
    .map((_, index) => words.slice(index))
    .filter(
      ([word], index) => isFoundByMiddle && index > 0 && word.length > 2 && !SITE_WORDS.has(keyOf([word])),
    );
  return [
    ...[...new Set([title, ...otherNames].map(nameKey))].map((key) => ({ ...entry, key, weight })),
    ...middles.map((rest) => ({
      ...entry,
      key: keyOf(rest) + MID_NAME_MARK,
      weight: weight / MID_NAME_HANDICAP,
    })),
  ];
}

function zipEntry({ zip, city, region, lat, lon }: Zip): Entry {
  return { key: zip, name: city, region, lat, lon, weight: 1, kind: 'zip' };
}

const fileOf = (lines: Iterable<string>): string => `\n${[...lines].join('\n')}\n`;

function sharded(entries: Entry[], shardOf: (key: string) => string): DataFiles {
  const shards: Record<string, string[]> = {};
  for (const entry of entries) (shards[shardOf(entry.key)] ??= []).push(formatEntry(entry));
  return Object.fromEntries(Object.entries(shards).map(([shard, lines]) => [shard, fileOf(lines)]));
}

function otherCountries(): string[] {
  const covered = ['US', 'CA', 'GB', 'MX', ...TERRITORIES];
  const names = [...countryNames()].filter(([code]) => !covered.includes(code)).map(([, name]) => name);
  return [...names, ...OTHER_COUNTRY_NAMES].map(nameKey);
}

export function buildPlaces(): DataFiles {
  const zips = allZips(allCities());
  const cities = allCities().flatMap(cityEntries);
  const names = [
    ...cities,
    ...postalTowns(zips, cities).flatMap(cityEntries),
    ...[...allVenues(), ...allAirports()].flatMap(siteEntries),
  ]
    .filter(({ key }) => key !== '')
    .sort((a, b) => b.weight - a.weight);
  const bestKnown = names.filter(({ weight, region }) => weight >= BEST_KNOWN_WEIGHT && region !== ABROAD);
  return {
    ...sharded(names, nameShardOf),
    ...sharded(zips.map(zipEntry), zipShardOf),
    'best-known': fileOf(new Set(bestKnown.map(({ key }) => `${key}|`))),
    'other-countries': fileOf(otherCountries()),
  };
}
