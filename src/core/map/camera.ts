// The map is a flat plane in km, with the place at its origin, x to the east and y to the south.

/** How far from the place the map is drawn. The outlines reach no further. */
export const MAP_RADIUS_KM = 340;
export const MIN_SCALE = 0.5;
export const MAX_SCALE = 32;
const FRAME_PADDING = 16;

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export interface Box {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

/** The point of the plane at the middle of the view, and the screen points to a km. */
export interface Camera extends Point {
  scale: number;
}

export const ORIGIN: Point = { x: 0, y: 0 };

const limitScale = (scale: number): number => Math.max(MIN_SCALE, Math.min(MAX_SCALE, scale));

function keptOnMap({ x, y, scale }: Camera): Camera {
  const pull = Math.min(1, MAP_RADIUS_KM / Math.hypot(x, y));
  return { x: x * pull, y: y * pull, scale };
}

export function toScreen({ x, y }: Point, camera: Camera, { width, height }: Size): Point {
  return { x: (x - camera.x) * camera.scale + width / 2, y: (y - camera.y) * camera.scale + height / 2 };
}

/** The map follows a drag of this many screen points. */
export function dragged({ x, y, scale }: Camera, drag: Point): Camera {
  return keptOnMap({ x: x - drag.x / scale, y: y - drag.y / scale, scale });
}

/** What lies `offset` screen points from the middle of the view stays where it is. */
export function zoomed(camera: Camera, factor: number, offset = ORIGIN): Camera {
  const scale = limitScale(camera.scale * factor);
  const shift = 1 / camera.scale - 1 / scale;
  return keptOnMap({ x: camera.x + offset.x * shift, y: camera.y + offset.y * shift, scale });
}

export function boxAround(points: Point[], margin = 0): Box {
  const xs = points.map(({ x }) => x);
  const ys = points.map(({ y }) => y);
  return {
    left: Math.min(...xs) - margin,
    top: Math.min(...ys) - margin,
    right: Math.max(...xs) + margin,
    bottom: Math.max(...ys) + margin,
  };
}

/** Shows the whole box, above whatever covers the bottom `covered` points of the view. */
export function framing({ left, top, right, bottom }: Box, { width, height }: Size, covered = 0): Camera {
  const room = (length: number): number => Math.max(1, length - 2 * FRAME_PADDING);
  const scale = limitScale(Math.min(room(width) / (right - left), room(height - covered) / (bottom - top)));
  return { x: (left + right) / 2, y: (top + bottom + covered / scale) / 2, scale };
}

/** Part of the way from one camera to another, along which every point of the map moves in a straight line. */
export function between(from: Camera, to: Camera, part: number): Camera {
  const mix = (a: number, b: number): number => a + (b - a) * part;
  return { x: mix(from.x, to.x), y: mix(from.y, to.y), scale: 1 / mix(1 / from.scale, 1 / to.scale) };
}
