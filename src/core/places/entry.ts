// The gazetteer's files are strings of lines, which are searched without being parsed. They are kept ASCII,
// because one accent would make Hermes store a whole file at two bytes a character.
import type { LatLon } from '../base/geo';
import type { Place } from './place';
import { REGION_BY_CODE } from './regions';

const STEPS_PER_DEGREE = 1e4;
const STEPS_PER_LOG_WEIGHT = 50;
const RADIX = 36;
const KINDS: Place['kind'][] = ['city', 'zip', 'airport', 'venue'];

/** The region of a large city in a country that isn't covered. It is listed only to be recognised. */
export const ABROAD = '--';
/** Ends a key made from the middle of a name, so that it never counts as a whole name. */
export const MID_NAME_MARK = '~';

export interface Entry extends LatLon {
  key: string;
  region: string;
  name: string;
  kind: Place['kind'];
  /** A population, or its like for a venue or an airport. */
  weight: number;
}

export function escapeName(name: string): string {
  return name.replace(/[^ -~]+|[%|]/g, encodeURIComponent);
}

/** Most towns are named by their key with a capital, so their name is not stored. */
function impliedName(key: string, kind: Place['kind']): string {
  return kind === 'zip' ? '' : key[0].toUpperCase() + key.slice(1);
}

export function formatEntry({ key, region, name, lat, lon, weight, kind }: Entry): string {
  const numbers = [
    lat * STEPS_PER_DEGREE,
    -lon * STEPS_PER_DEGREE,
    Math.round(Math.log(weight) * STEPS_PER_LOG_WEIGHT) * KINDS.length + KINDS.indexOf(kind),
  ];
  const storedName = name === impliedName(key, kind) ? '' : escapeName(name);
  return [key, region, storedName, ...numbers.map((value) => Math.round(value).toString(RADIX))].join('|');
}

export function parseEntry(line: string): Entry {
  const [key, region, name, north, west, rank] = line.split('|');
  const weightAndKind = parseInt(rank, RADIX);
  const kind = KINDS[weightAndKind % KINDS.length];
  return {
    key,
    region,
    name: decodeURIComponent(name) || impliedName(key, kind),
    lat: parseInt(north, RADIX) / STEPS_PER_DEGREE,
    lon: -parseInt(west, RADIX) / STEPS_PER_DEGREE,
    weight: Math.exp(Math.floor(weightAndKind / KINDS.length) / STEPS_PER_LOG_WEIGHT),
    kind,
  };
}

/** The same for every name that a place is filed under. */
export function idOf({ kind, key, name, lat, lon }: Entry): string {
  return kind === 'zip' ? `zip:${key}` : `${kind}:${lat},${lon}:${name}`;
}

/** The entry as a suggestion, or nothing when it is abroad. */
export function placeOf(entry: Entry, note?: string): Place | undefined {
  const region = REGION_BY_CODE.get(entry.region);
  if (!region) return undefined;
  const { code, name, country } = region;
  const where = { US: code, CA: `${code}, Canada`, UK: `${name}, UK`, MX: `${name}, Mexico` }[country];
  const { kind, lat, lon } = entry;
  const parts = [kind === 'zip' ? entry.key : '', entry.name, where.replace(/^Mexico( City)?, /, '')];
  const label = parts.filter(Boolean).join(', ');
  return { id: idOf(entry), label, lat, lon, country, source: 'geocoder', kind, ...(note && { note }) };
}
