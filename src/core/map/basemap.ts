import type { DataSource } from '../base/dataSource';
import { distanceKm, type LatLon } from '../base/geo';
import type { Line } from '../outlines/lines';
import { loadMapOutlines } from '../outlines/mapOutlines';
import { MAP_RADIUS_KM, type Point } from './camera';
import { projectionAt, type Projection } from './projection';

const LONGEST_STEP_DEG = 0.5;

interface City extends Point {
  name: string;
}

/** The ground around one place, projected once. Each layer is SVG path data in km. */
export interface Basemap extends Record<'land' | 'coasts' | 'borders' | 'states' | 'counties', string> {
  projection: Projection;
  /** Biggest first. */
  cities: City[];
}

/** A border along a parallel is stored as one long step, which would be drawn kilometres off its curve. */
function inShortSteps(line: Line): Line {
  const points = [line[0]];
  for (let index = 1; index < line.length; index++) {
    const from = line[index - 1];
    const to = line[index];
    const steps = Math.ceil(Math.abs(to[0] - from[0]) / LONGEST_STEP_DEG);
    for (let step = 1; step < steps; step++) {
      points.push([
        from[0] + ((to[0] - from[0]) * step) / steps,
        from[1] + ((to[1] - from[1]) * step) / steps,
      ]);
    }
    points.push(to);
  }
  return points;
}

export async function loadBasemap(data: DataSource, place: LatLon): Promise<Basemap> {
  const outlines = await loadMapOutlines(data, place, MAP_RADIUS_KM);
  const projection = projectionAt(place);
  const lines = (layer: Line[]): string =>
    projection.path({ type: 'MultiLineString', coordinates: layer.map(inShortSteps) });
  return {
    projection,
    land: projection.path({
      type: 'MultiPolygon',
      coordinates: outlines.land.map((ring) => [inShortSteps(ring)]),
    }),
    coasts: lines(outlines.coasts),
    borders: lines(outlines.borders),
    states: lines(outlines.states),
    counties: lines(outlines.counties),
    cities: outlines.cities
      .filter((city) => distanceKm(place, city) < MAP_RADIUS_KM)
      .map((city) => ({ name: city.name, ...projection.point(city) })),
  };
}
