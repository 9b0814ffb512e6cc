export const EARTH_RADIUS_KM = 6371;
export const RADIANS_PER_DEGREE = Math.PI / 180;
export const KM_PER_DEGREE = EARTH_RADIUS_KM * RADIANS_PER_DEGREE;

export interface LatLon {
  lat: number;
  lon: number;
}

/** Brings a longitude into [−180, 180). */
export function wrapLon(lon: number): number {
  return lon - 360 * Math.floor((lon + 180) / 360);
}

/** Great-circle distance, by the haversine formula. */
export function distanceKm(from: LatLon, to: LatLon): number {
  const halfLat = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2);
  const halfLon = Math.sin(((to.lon - from.lon) * RADIANS_PER_DEGREE) / 2);
  const narrowing = Math.cos(from.lat * RADIANS_PER_DEGREE) * Math.cos(to.lat * RADIANS_PER_DEGREE);
  const haversine = halfLat * halfLat + narrowing * halfLon * halfLon;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** Initial bearing, clockwise from true north, in [0, 360). */
export function bearingDeg(from: LatLon, to: LatLon): number {
  const fromLat = from.lat * RADIANS_PER_DEGREE;
  const toLat = to.lat * RADIANS_PER_DEGREE;
  const deltaLon = (to.lon - from.lon) * RADIANS_PER_DEGREE;
  const east = Math.sin(deltaLon) * Math.cos(toLat);
  const north =
    Math.cos(fromLat) * Math.sin(toLat) - Math.sin(fromLat) * Math.cos(toLat) * Math.cos(deltaLon);
  return (Math.atan2(east, north) / RADIANS_PER_DEGREE + 360) % 360;
}

/** The point reached by following a great circle from `from`. */
export function destination(from: LatLon, headingDeg: number, lengthKm: number): LatLon {
  const arc = lengthKm / EARTH_RADIUS_KM;
  const heading = headingDeg * RADIANS_PER_DEGREE;
  const sinFrom = Math.sin(from.lat * RADIANS_PER_DEGREE);
  const cosFrom = Math.cos(from.lat * RADIANS_PER_DEGREE);
  const sinLat = sinFrom * Math.cos(arc) + cosFrom * Math.sin(arc) * Math.cos(heading);
  const deltaLon = Math.atan2(Math.sin(heading) * Math.sin(arc) * cosFrom, Math.cos(arc) - sinFrom * sinLat);
  return {
    lat: Math.asin(sinLat) / RADIANS_PER_DEGREE,
    lon: wrapLon(from.lon + deltaLon / RADIANS_PER_DEGREE),
  };
}

/** South-west corners of the square tiles, `sizeDeg` on a side, that a circle may touch. */
export function tilesAround(centre: LatLon, radiusKm: number, sizeDeg: number): LatLon[] {
  const latReach = radiusKm / KM_PER_DEGREE;
  // A circle is widest in longitude poleward of its centre, so this is an arcsine and not a plain ratio.
  const sinReach = Math.sin(radiusKm / EARTH_RADIUS_KM) / Math.cos(centre.lat * RADIANS_PER_DEGREE);
  const lonReach = sinReach < 1 ? Math.asin(sinReach) / RADIANS_PER_DEGREE : 180;
  const snap = (degrees: number): number => Math.floor(degrees / sizeDeg) * sizeDeg;
  const west = snap(centre.lon - lonReach);
  const east = Math.min(centre.lon + lonReach, west + 360 - sizeDeg);
  const corners: LatLon[] = [];
  for (let lat = snap(centre.lat - latReach); lat <= centre.lat + latReach; lat += sizeDeg) {
    for (let lon = west; lon <= east; lon += sizeDeg) corners.push({ lat, lon: wrapLon(lon) });
  }
  return corners;
}
