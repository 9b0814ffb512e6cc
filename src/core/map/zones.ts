import type { PublicSafetyUser } from '../advisory/advisory';
import type { LatLon } from '../base/geo';

/** A circle on the ground, and the channels that public safety holds inside it. */
export interface Zone extends LatLon {
  radiusKm: number;
  channels: number[];
}

export function zonesOf(users: PublicSafetyUser[]): Zone[] {
  const zones = new Map<string, Zone>();
  for (const { lat, lon, radiusKm, channel } of users) {
    const circle = `${lat},${lon},${radiusKm}`;
    const channels = [...(zones.get(circle)?.channels ?? []), channel].sort((a, b) => a - b);
    zones.set(circle, { lat, lon, radiusKm, channels });
  }
  return [...zones.values()];
}
