import { KM_PER_DEGREE, RADIANS_PER_DEGREE, wrapLon, type LatLon } from '../base/geo';

export type Point = [lon: number, lat: number];
export type Line = Point[];
/** A closed line that runs clockwise round what it holds, as d3-geo expects. */
export type Ring = Point[];

// Lines are stored as text: each step in longitude and latitude is a zigzag integer, five bits to a character.
const STEPS_PER_DEGREE = 1000;
const FIRST_CHARACTER = 63;
const MORE = 32;

export function encodeLine(line: Line): string {
  const previous = [0, 0];
  let text = '';
  line.flat().forEach((degrees, index) => {
    const steps = Math.round(degrees * STEPS_PER_DEGREE);
    const delta = steps - previous[index % 2];
    previous[index % 2] = steps;
    let bits = delta < 0 ? ~(delta << 1) : delta << 1;
    for (; bits >= MORE; bits >>= 5) text += String.fromCharCode(FIRST_CHARACTER + MORE + (bits % MORE));
    text += String.fromCharCode(FIRST_CHARACTER + bits);
  });
  return text;
}

export function decodeLine(text: string): Line {
  let at = 0;
  const nextDelta = (): number => {
    let bits = 0;
    for (let shift = 0, code = MORE; code >= MORE; shift += 5) {
      code = text.charCodeAt(at++) - FIRST_CHARACTER;
      bits |= (code % MORE) << shift;
    }
    return bits & 1 ? ~(bits >> 1) : bits >> 1;
  };
  const line: Line = [];
  for (let lon = 0, lat = 0; at < text.length;) {
    lon += nextDelta();
    lat += nextDelta();
    line.push([lon / STEPS_PER_DEGREE, lat / STEPS_PER_DEGREE]);
  }
  return line;
}

/** The even-odd rule, on a flat map. */
export function ringContains(ring: Ring, { lat, lon }: LatLon): boolean {
  let inside = false;
  for (let index = 1; index < ring.length; index++) {
    const from = ring[index - 1];
    const to = ring[index];
    if (from[1] > lat === to[1] > lat) continue;
    if (lon < from[0] + ((lat - from[1]) / (to[1] - from[1])) * (to[0] - from[0])) inside = !inside;
  }
  return inside;
}

/** The distance to the nearest part of a line, on a flat map that is true within a few hundred km. */
export function distanceToLineKm(line: Line, { lat, lon }: LatLon): number {
  let nearestSquared = Infinity;
  let fromX = 0;
  let fromY = 0;
  for (let index = 0; index < line.length; index++) {
    const point = line[index];
    const x = wrapLon(point[0] - lon) * Math.cos(((point[1] + lat) / 2) * RADIANS_PER_DEGREE);
    const y = point[1] - lat;
    const dx = index > 0 ? fromX - x : 0;
    const dy = index > 0 ? fromY - y : 0;
    const along = Math.max(0, Math.min(1, -(x * dx + y * dy) / (dx * dx + dy * dy || 1)));
    nearestSquared = Math.min(nearestSquared, (x + along * dx) ** 2 + (y + along * dy) ** 2);
    fromX = x;
    fromY = y;
  }
  return Math.sqrt(nearestSquared) * KM_PER_DEGREE;
}
