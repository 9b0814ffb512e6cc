import Supercluster from 'supercluster';
import type { Station } from '../advisory/advisory';
import { KM_PER_DEGREE } from '../base/geo';
import { boxAround, framing, MAX_SCALE, MIN_SCALE, type Camera, type Point, type Size } from './camera';
import type { Projection } from './projection';

/** The side of a marker's touch target, in screen points. No two targets overlap. */
export const MARKER_SIZE = 44;
/** The pin stands on the place, and its middle is this far above it. */
export const PIN_RISE = 13;
/** How far a marker's middle keeps from the pin's, so that both can be read. */
const PIN_CLEARANCE = 30;
/** Masts this close are one site, such as an antenna farm, and zooming would not part their stations. */
const SITE_SPAN_KM = 3;

interface Mast extends Point {
  stations: Station[];
}

/** One station, or a cluster. */
export interface Marker extends Mast {
  key: string;
  masts: Point[];
}

function mastsOf(stations: Station[], projection: Projection): Mast[] {
  const masts = new Map<string, Mast>();
  for (const station of stations) {
    const site = `${station.lat},${station.lon}`;
    const mast = masts.get(site) ?? { ...projection.point(station), stations: [] };
    mast.stations.push(station);
    masts.set(site, mast);
  }
  return [...masts.values()];
}

function markerOf(masts: Mast[], scale: number): Marker {
  const stations = masts.flatMap((mast) => mast.stations);
  const mean = (axis: keyof Point): number =>
    masts.reduce((sum, mast) => sum + mast[axis] * mast.stations.length, 0) / stations.length;
  const x = mean('x');
  const riseKm = PIN_RISE / scale;
  const y = mean('y') + riseKm;
  const reachKm = Math.max(Math.hypot(x, y), PIN_CLEARANCE / scale);
  const angle = Math.atan2(y, x);
  return {
    key: stations[0].id,
    stations,
    masts,
    x: reachKm * Math.cos(angle),
    y: reachKm * Math.sin(angle) - riseKm,
  };
}

/** Cluster centres can end up nearer than the cluster radius. The bigger one takes in the other. */
function withoutOverlaps(markers: Marker[], scale: number): Marker[] {
  const sideKm = MARKER_SIZE / scale;
  const kept: Marker[] = [];
  for (const marker of markers.sort((a, b) => b.stations.length - a.stations.length)) {
    const host = kept.find(({ x, y }) => Math.abs(x - marker.x) < sideKm && Math.abs(y - marker.y) < sideKm);
    if (host) {
      host.stations.push(...marker.stations);
      host.masts = [...host.masts, ...marker.masts];
    } else kept.push(marker);
  }
  return kept;
}

/** Indexes the stations once, and gives the markers for any scale. Each station is in exactly one. */
export function clusterStations(stations: Station[], projection: Projection): (scale: number) => Marker[] {
  const zoomAt = (scale: number): number => Math.log2(scale / MIN_SCALE);
  const index = new Supercluster<Mast>({
    radius: MARKER_SIZE,
    extent: MIN_SCALE * 360 * KM_PER_DEGREE,
    maxZoom: zoomAt(MAX_SCALE),
  });
  // Supercluster works in Mercator. Laid on the equator, the plane is free of its stretch and of its seam at 180°.
  index.load(
    mastsOf(stations, projection).map((mast) => ({
      type: 'Feature',
      properties: mast,
      geometry: { type: 'Point', coordinates: [mast.x / KM_PER_DEGREE, mast.y / KM_PER_DEGREE] },
    })),
  );
  return (scale) => {
    const markers = index.getClusters([-180, -90, 180, 90], zoomAt(scale)).map(({ properties }) => {
      const masts =
        'cluster_id' in properties
          ? index.getLeaves(properties.cluster_id, Infinity).map((leaf) => leaf.properties)
          : [properties];
      return markerOf(masts, scale);
    });
    return withoutOverlaps(markers, scale);
  };
}

/** The closer view in which a cluster comes apart, if there is one. */
export function cameraThatSplits({ masts }: Marker, scale: number, size: Size): Camera | undefined {
  const { left, top, right, bottom } = boxAround(masts);
  const spanKm = Math.hypot(right - left, bottom - top);
  if (spanKm <= SITE_SPAN_KM || scale >= MAX_SCALE) return undefined;
  const camera = framing(boxAround(masts, spanKm / 4), size);
  return { ...camera, scale: Math.min(MAX_SCALE, Math.max(camera.scale, 2 * scale)) };
}
