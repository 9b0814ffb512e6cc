import { geoClipRectangle, type GeoStream } from 'd3-geo';
import type { LatLon } from '@/core/base/geo';
import { distanceToLineKm, ringContains, type Line, type Point, type Ring } from '@/core/outlines/lines';

export interface Box {
  west: number;
  south: number;
  east: number;
  north: number;
}

export const latLonOf = ([lon, lat]: Point): LatLon => ({ lat, lon });

export const middleOf = (from: Point, to: Point): Point => [(from[0] + to[0]) / 2, (from[1] + to[1]) / 2];

const boxes = new WeakMap<Line, Box>();

function boxOf(line: Line): Box {
  let box = boxes.get(line);
  if (!box) {
    const [lons, lats] = [0, 1].map((axis) => line.map((point) => point[axis]));
    box = {
      west: Math.min(...lons),
      south: Math.min(...lats),
      east: Math.max(...lons),
      north: Math.max(...lats),
    };
    boxes.set(line, box);
  }
  return box;
}

export function boxAt({ lat, lon }: LatLon, sizeDeg: number, marginDeg = 0): Box {
  const reach = sizeDeg + marginDeg;
  return { west: lon - marginDeg, south: lat - marginDeg, east: lon + reach, north: lat + reach };
}

export function mayTouch(line: Line, box: Box): boolean {
  const { west, south, east, north } = boxOf(line);
  return west <= box.east && east >= box.west && south <= box.north && north >= box.south;
}

export function anyHolds(rings: Ring[], point: Point): boolean {
  const spot = latLonOf(point);
  return rings.some((ring) => mayTouch(ring, boxAt(spot, 0)) && ringContains(ring, spot));
}

/** Twice the area on a flat map, positive when the ring runs clockwise. */
export function clockwiseArea(ring: Ring): number {
  return ring
    .slice(1)
    .reduce((sum, to, index) => sum + (to[0] - ring[index][0]) * (to[1] + ring[index][1]), 0);
}

/** Douglas–Peucker. */
export function simplifyLine(line: Line, toleranceKm: number): Line {
  const ends = [line[0], line[line.length - 1]];
  let furthest = 0;
  let furthestKm = toleranceKm;
  for (let index = 1; index < line.length - 1; index++) {
    const km = distanceToLineKm(ends, latLonOf(line[index]));
    if (km > furthestKm) [furthest, furthestKm] = [index, km];
  }
  if (furthest === 0) return ends;
  const halves = [line.slice(0, furthest + 1), line.slice(furthest)].map((half) =>
    simplifyLine(half, toleranceKm),
  );
  return [...halves[0], ...halves[1].slice(1)];
}

/** Keeps an island that is smaller than the tolerance, by simplifying it less. */
export function simplifyRing(ring: Ring, toleranceKm: number): Ring {
  if (toleranceKm < 0.05) return ring;
  const simplified = simplifyLine(ring, toleranceKm);
  return clockwiseArea(simplified) > 0 ? simplified : simplifyRing(ring, toleranceKm / 2);
}

// d3's clipper works on a screen, where y runs down.
function clip(box: Box, draw: (stream: GeoStream) => void): Line[] {
  const pieces: Line[] = [];
  const ignore = (): void => undefined;
  const sink: GeoStream = {
    lineStart: () => void pieces.push([]),
    point: (x, y) => void pieces[pieces.length - 1].push([x, -y]),
    lineEnd: ignore,
    polygonStart: ignore,
    polygonEnd: ignore,
  };
  draw(geoClipRectangle(box.west, -box.north, box.east, -box.south)(sink));
  return pieces.filter((piece) => piece.length > 1);
}

function trace(stream: GeoStream, line: Line): void {
  stream.lineStart();
  for (const [lon, lat] of line) stream.point(lon, -lat);
  stream.lineEnd();
}

export function clipLines(lines: Line[], box: Box): Line[] {
  return lines
    .filter((line) => mayTouch(line, box))
    .flatMap((line) => clip(box, (stream) => trace(stream, line)));
}

export function clipRings(rings: Ring[], box: Box): Ring[] {
  return rings
    .filter((ring) => mayTouch(ring, box))
    .flatMap((ring) =>
      clip(box, (stream) => {
        stream.polygonStart();
        trace(stream, ring.slice(0, -1));
        stream.polygonEnd();
      }),
    )
    .map((open) => [...open, open[0]]);
}

/** The stretches of a line whose segments pass a test. */
export function stretchesOf(line: Line, keeps: (from: Point, to: Point, index: number) => boolean): Line[] {
  const stretches: Line[] = [];
  let isOpen = false;
  line.slice(1).forEach((to, index) => {
    const isKept = keeps(line[index], to, index);
    if (isKept && !isOpen) stretches.push([line[index]]);
    if (isKept) stretches[stretches.length - 1].push(to);
    isOpen = isKept;
  });
  return stretches;
}
