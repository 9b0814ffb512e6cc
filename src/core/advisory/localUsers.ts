// Channels that belong to someone other than a broadcaster in some places. TV data makes them look the cleanest.
import ZONES from '../../../data/public-safety.json';
import { bearingDeg, distanceKm, type LatLon } from '../base/geo';
import { channelRangeKhz } from '../regions/channels';
import type { PublicSafetyUser } from './advisory';

/** Northern edges, west to east, of the areas that protect offshore radio in the Gulf (47 CFR 74.709(e)). */
// prettier-ignore
const GULF_EDGES: Partial<Record<number, [lat: number, lon: number][]>> = {
  15: [[28, -98.5], [30.5, -96], [30.5, -92]],
  16: [[29.5, -96.5], [31, -95], [31, -86.667]],
  17: [[29.5, -96], [31.5, -94], [31, -86.5]],
};

/** Public-safety users whose zone, or the fringe around it, reaches the place. Nearest first. */
export function publicSafetyUsersAt(place: LatLon): PublicSafetyUser[] {
  return ZONES.filter((zone) => distanceKm(place, zone) <= zone.fringeKm)
    .flatMap(({ area, lat, lon, radiusKm, channels }) =>
      channels.map((channel): PublicSafetyUser => {
        const [lowKhz, highKhz] = channelRangeKhz(channel);
        return {
          id: `public-safety-${channel}-${area.replace(/\W+/g, '-').toLowerCase()}`,
          callsign: 'Public safety',
          service: 'Other',
          status: 'licensed',
          channel,
          freqLowMHz: lowKhz / 1000,
          freqHighMHz: highKhz / 1000,
          erpKw: 0,
          haatM: null,
          lat,
          lon,
          area,
          radiusKm,
          distanceKm: distanceKm(place, { lat, lon }),
          bearingDeg: bearingDeg(place, { lat, lon }),
        };
      }),
    )
    .sort((a, b) => a.distanceKm - b.distanceKm);
}

/** Channel 17 is not a broadcast channel anywhere in the state (47 CFR 73.603(d)). */
export function isClosedInHawaii(channel: number, { lat, lon }: LatLon): boolean {
  return channel === 17 && lat > 18 && lat < 29 && lon > -179 && lon < -154;
}

export function isSharedWithGulfRadio(channel: number, { lat, lon }: LatLon): boolean {
  const edge = GULF_EDGES[channel] ?? [];
  return edge.slice(1).some(([eastLat, eastLon], index) => {
    const [westLat, westLon] = edge[index];
    const along = (lon - westLon) / (eastLon - westLon);
    return along >= 0 && along <= 1 && lat <= westLat + along * (eastLat - westLat);
  });
}
