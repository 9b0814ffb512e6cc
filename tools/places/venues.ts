import * as z from 'zod';
import { distanceKm } from '@/core/base/geo';
import { REGION_BY_CODE } from '@/core/places/regions';
import { allCities, nameKey, SMALLEST_POPULATION } from './cities';
import { readTable } from './packageFiles';
import type { Site } from './sites';

/** The population that our own venues rank alongside. */
const OWN_WEIGHT = 50_000;
/** The public list has old names and demolished halls, so it ranks below ours and below any town. */
const MAJOR_SPORTS_WEIGHT = 320;
/** Of the many Orpheum Theatres, the one in the biggest town comes first. */
const WEIGHT_PER_LOG_POPULATION = 18;
const SAME_VENUE_KM = 3;

const sharedColumns = {
  name: z.string().min(1),
  state: z.string().refine((code) => REGION_BY_CODE.has(code)),
  lat: z.coerce.number().min(-90).max(90),
  lon: z.coerce.number().min(-180).max(180),
};
const ownSchema = z.object({ ...sharedColumns, city: z.string().min(1), other_names: z.string() });
const publicSchema = z.object({
  ...sharedColumns,
  town: z.string().min(1),
  source: z.enum(['Wikipedia', 'HIFLD']),
});

/** The list is model-compiled. Positions are approximate, and a test checks each against its city. */
function ownVenues(): Site[] {
  return readTable<unknown>('data/venues.csv', { header: true }).map((row) => {
    const { state, other_names, ...venue } = ownSchema.parse(row);
    const otherNames = other_names.split(';').filter(Boolean);
    return { ...venue, kind: 'venue', region: state, otherNames, weight: OWN_WEIGHT };
  });
}

function publicVenues(): Site[] {
  const smallestFirst = [...allCities()].reverse();
  const populations = new Map(
    smallestFirst.map((city) => [nameKey(city.name) + city.region, city.population]),
  );
  return readTable<unknown>('data/public-venues.csv', { header: true }).map((row) => {
    const { name, town, state, lat, lon, source } = publicSchema.parse(row);
    const population = populations.get(nameKey(town) + state) ?? SMALLEST_POPULATION;
    return {
      kind: 'venue',
      // The town tells namesakes apart, so "Memorial Stadium (Indiana)" needs no brackets.
      name: name.replace(/ \(.*\)$/, ''),
      city: town,
      region: state,
      lat,
      lon,
      otherNames: [],
      weight: source === 'HIFLD' ? MAJOR_SPORTS_WEIGHT : WEIGHT_PER_LOG_POPULATION * Math.log1p(population),
    };
  });
}

/** Both lists, with a venue that is in both kept once. */
export function allVenues(): Site[] {
  const byName = new Map<string, Site[]>();
  const venues = [...ownVenues(), ...publicVenues()].sort((a, b) => b.weight - a.weight);
  return venues.filter((venue) => {
    const isSame = (other: Site): boolean =>
      (other.city === venue.city && other.region === venue.region) ||
      distanceKm(other, venue) < SAME_VENUE_KM;
    const kept = venue.weight < OWN_WEIGHT && byName.get(nameKey(venue.name))?.find(isSame);
    if (kept) {
      kept.otherNames.push(venue.name);
      return false;
    }
    for (const key of [venue.name, `${venue.name} ${venue.city}`, ...venue.otherNames].map(nameKey))
      byName.set(key, [...(byName.get(key) ?? []), venue]);
    return true;
  });
}
