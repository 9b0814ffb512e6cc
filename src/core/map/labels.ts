import { RADIANS_PER_DEGREE } from '../base/geo';
import type { Basemap } from './basemap';
import { ORIGIN, type Box, type Point } from './camera';
import { MARKER_SIZE, PIN_RISE, type Marker } from './markers';
import type { DistanceRing } from './rings';
import type { Zone } from './zones';

// Sizes are in screen points. A character's width is a generous mean for the label type.
export const LABEL_HEIGHT = 18;
const CHARACTER_WIDTH = 7;
const LABEL_PADDING = 8;
const MARKER_REACH = MARKER_SIZE / 2 - 4;
/** Clear ground kept round a city's name, so that names thin out as the map zooms out. */
const CITY_AIR = 10;
/** A ring of this radius may run out of view, so it is named on both sides. */
const WIDE_RING = 180;
/** A zone is named near the pin, and above or below it rather than beside it, where a phone has no room. */
const SIDEWAYS_COST = 0.5;
const BEARINGS_DEG = [0, 180, 20, 340, 160, 200, 45, 315, 135, 225, 70, 290, 110, 250, 90, 270];

/** Its position is that of its middle, in km. */
export interface Label extends Point {
  key: string;
  kind: 'ring' | 'zone' | 'callsign' | 'city';
  text: string;
  width: number;
}

export interface Labelled {
  basemap: Basemap;
  markers: Marker[];
  rings: DistanceRing[];
  zones: Zone[];
}

function around({ x, y }: Point, radiusKm: number): Point[] {
  return BEARINGS_DEG.map((bearing) => ({
    x: x + radiusKm * Math.sin(bearing * RADIANS_PER_DEGREE),
    y: y - radiusKm * Math.cos(bearing * RADIANS_PER_DEGREE),
  }));
}

/** Names what there is room to name, most important first. It covers the whole map, so a pan moves no label. */
export function placeLabels({ basemap, markers, rings, zones }: Labelled, scale: number): Label[] {
  const boxAt = ({ x, y }: Point, halfWidth: number, halfHeight = halfWidth): Box => ({
    left: x * scale - halfWidth,
    right: x * scale + halfWidth,
    top: y * scale - halfHeight,
    bottom: y * scale + halfHeight,
  });
  const taken = [
    boxAt({ x: 0, y: -PIN_RISE / scale }, PIN_RISE),
    ...markers.map((marker) => boxAt(marker, MARKER_REACH)),
  ];
  const isFree = ({ left, top, right, bottom }: Box): boolean => {
    for (let index = 0; index < taken.length; index++) {
      const box = taken[index];
      if (box.left < right && left < box.right && box.top < bottom && top < box.bottom) return false;
    }
    return true;
  };
  const labels: Label[] = [];

  function place(kind: Label['kind'], id: string | number, text: string, spots: Point[]): void {
    const width = text.length * CHARACTER_WIDTH + LABEL_PADDING;
    const spot = spots.find((each) => isFree(boxAt(each, width / 2, LABEL_HEIGHT / 2)));
    if (!spot) return;
    const air = kind === 'city' ? CITY_AIR : 0;
    taken.push(boxAt(spot, width / 2 + air, LABEL_HEIGHT / 2 + air));
    labels.push({ key: `${kind} ${id}`, kind, text, width, x: spot.x, y: spot.y });
  }

  const stepKm = (MARKER_REACH + LABEL_HEIGHT / 2 + 1) / scale;
  const belowOrAbove = ({ x, y }: Point): Point[] => [stepKm, -stepKm].map((step) => ({ x, y: y + step }));
  zones.forEach((zone, index) => {
    const edge = around(basemap.projection.point(zone), zone.radiusKm);
    const remoteness = ({ x, y }: Point): number => Math.hypot(x, y) + SIDEWAYS_COST * Math.abs(x);
    edge.sort((a, b) => remoteness(a) - remoteness(b));
    place('zone', index, `Public safety ${zone.channels.join(', ')}`, edge);
  });
  for (const { label, radiusKm } of [...rings].reverse()) {
    const spots = around(ORIGIN, radiusKm);
    const sides =
      radiusKm * scale < WIDE_RING
        ? [spots]
        : [spots.filter(({ y }) => y < 0), spots.filter(({ y }) => y >= 0)];
    sides.forEach((side, index) => place('ring', `${label} ${index}`, label, side));
  }
  for (const marker of markers) {
    if (marker.stations.length > 1) continue;
    place('callsign', marker.key, marker.stations[0].callsign, belowOrAbove(marker));
  }
  basemap.cities.forEach((city, index) => place('city', index, city.name, [city]));
  return labels;
}
