import type { LatLon } from '../base/geo';
import type { Country } from '../regions/countries';
import { distanceToLineKm, ringContains, type Ring } from './lines';

/** Water within 12 nautical miles counts as the nearest shore's, which also covers piers and islets. */
export const TERRITORIAL_SEA_KM = 22;

export interface Area {
  /** Null is any country that isn't covered. */
  country: Country | null;
  ring: Ring;
}

/** The country of the first area that holds the point, or else of the nearest shore. */
export function countryAmong(areas: Area[], point: LatLon): Country | null {
  const holder = areas.find(({ ring }) => ringContains(ring, point));
  if (holder) return holder.country;
  let nearest: Country | null = null;
  let nearestKm = TERRITORIAL_SEA_KM;
  for (const { country, ring } of areas) {
    const km = distanceToLineKm(ring, point);
    if (km < nearestKm) [nearest, nearestKm] = [country, km];
  }
  return nearest;
}
