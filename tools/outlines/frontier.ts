// The two atlases draw the US border up to a few km apart, and the Census line is the better. So each stretch
// of it that faces Canada or Mexico gets a strip of that country laid along its far side, closing the gap.
import { bearingDeg, destination, distanceKm } from '@/core/base/geo';
import { distanceToLineKm, type Line, type Point, type Ring } from '@/core/outlines/lines';
import type { Atlases } from './atlases';
import { anyHolds, boxAt, clockwiseArea, latLonOf, mayTouch, middleOf, stretchesOf } from './geometry';

export const NEIGHBOURS = ['CA', 'MX'] as const;
type Neighbour = (typeof NEIGHBOURS)[number];
const STRIP_KM = 3;

export interface Frontier {
  strips: Record<Neighbour, Ring[]>;
  borders: Line[];
  coasts: Line[];
}

/** A point moved out of a clockwise ring, square to one of its segments. */
function outward(point: Point, from: Point, to: Point): Point {
  const { lat, lon } = destination(latLonOf(point), bearingDeg(latLonOf(from), latLonOf(to)) - 90, STRIP_KM);
  return [lon, lat];
}

/** A block along each segment, and a wedge where the line bends away from the blocks. */
function stripAlong(line: Line): Ring[] {
  const pieces = line.slice(1).flatMap((to, index): Ring[] => {
    const [from, next] = [line[index], line[index + 2]];
    const block = [from, outward(from, from, to), outward(to, from, to), to, from];
    return next ? [block, [to, outward(to, from, to), outward(to, to, next), to]] : [block];
  });
  return pieces.filter(
    (ring) => clockwiseArea(ring) > 0 && distanceKm(latLonOf(ring[1]), latLonOf(ring[2])) > 0.1,
  );
}

export function findFrontier({ census, borders }: Atlases, land: Record<Neighbour, Ring[]>): Frontier {
  const neighbourFacing = (from: Point, to: Point): Neighbour | undefined => {
    const probe = outward(middleOf(from, to), from, to);
    return NEIGHBOURS.find((neighbour) => anyHolds(land[neighbour], probe));
  };
  const facing = census.map((ring) => ring.slice(1).map((to, index) => neighbourFacing(ring[index], to)));
  const stretchesFacing = (neighbour?: Neighbour): Line[] =>
    census.flatMap((ring, at) => stretchesOf(ring, (_from, _to, index) => facing[at][index] === neighbour));

  const [canadian, mexican] = NEIGHBOURS.map(stretchesFacing);
  const onLand = [...canadian, ...mexican];
  const isDrawn = (point: Point): boolean =>
    onLand.some(
      (line) =>
        mayTouch(line, boxAt(latLonOf(point), 0, 0.2)) &&
        distanceToLineKm(line, latLonOf(point)) < 2 * STRIP_KM,
    );
  return {
    strips: { CA: canadian.flatMap(stripAlong), MX: mexican.flatMap(stripAlong) },
    // Natural Earth supplies the rest: across the Great Lakes, and between other countries.
    borders: [
      ...onLand,
      ...borders.flatMap((line) => stretchesOf(line, (from, to) => !isDrawn(middleOf(from, to)))),
    ],
    coasts: stretchesFacing(undefined),
  };
}
