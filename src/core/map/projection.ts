import { geoAzimuthalEquidistant, geoCircle, geoPath, type GeoPermissibleObjects } from 'd3-geo';
import { EARTH_RADIUS_KM, KM_PER_DEGREE, type LatLon } from '../base/geo';
import { MAP_RADIUS_KM, type Point } from './camera';

const CIRCLE_STEP_DEG = 2;

/** From the globe to the map's plane. Distance and bearing from the place are true, at any latitude. */
export interface Projection {
  point: (position: LatLon) => Point;
  /** SVG path data in km, cut to the map's disc. */
  path: (shape: GeoPermissibleObjects) => string;
  circle: (centre: LatLon, radiusKm: number) => string;
}

export function projectionAt(place: LatLon): Projection {
  const project = geoAzimuthalEquidistant()
    .rotate([-place.lon, -place.lat])
    .scale(EARTH_RADIUS_KM)
    .translate([0, 0])
    .clipAngle(MAP_RADIUS_KM / KM_PER_DEGREE)
    .precision(0);
  const draw = geoPath(project).digits(2);
  const path: Projection['path'] = (shape) => draw(shape) ?? '';
  return {
    path,
    point: ({ lat, lon }) => {
      const [x, y] = project([lon, lat]) as [number, number];
      return { x, y };
    },
    circle: ({ lat, lon }, radiusKm) =>
      path(
        geoCircle()
          .center([lon, lat])
          .radius(radiusKm / KM_PER_DEGREE)
          .precision(CIRCLE_STEP_DEG)(),
      ),
  };
}
