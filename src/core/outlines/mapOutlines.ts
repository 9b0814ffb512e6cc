import type { DataSource } from '../base/dataSource';
import type { LatLon } from '../base/geo';
import { decodeLine, type Line, type Ring } from './lines';
import { readOutlineTiles } from './outlineTiles';

interface MapCity extends LatLon {
  name: string;
  population: number;
}

export interface MapOutlines {
  coasts: Line[];
  borders: Line[];
  states: Line[];
  counties: Line[];
  /** Each ring is a polygon of its own. They overlap, so fill them opaque, by the nonzero rule, unstroked. */
  land: Ring[];
  /** Biggest first. */
  cities: MapCity[];
}

/** What a map draws within a circle, and beyond it to the edges of the tiles that it touches. */
export async function loadMapOutlines(
  data: DataSource,
  centre: LatLon,
  radiusKm: number,
): Promise<MapOutlines> {
  const tiles = await readOutlineTiles(data, centre, radiusKm);
  const layer = (name: 'coasts' | 'borders' | 'states' | 'counties'): Line[] =>
    tiles.flatMap((tile) => tile[name]).map(decodeLine);
  return {
    coasts: layer('coasts'),
    borders: layer('borders'),
    states: layer('states'),
    counties: layer('counties'),
    land: tiles
      .flatMap((tile) => tile.areas)
      .flatMap(({ isLand, rings }) => (isLand ? rings.map(decodeLine) : [])),
    cities: tiles
      .flatMap((tile) => tile.cities)
      .map(([name, lat, lon, population]) => ({ name: decodeURIComponent(name), lat, lon, population }))
      .sort((a, b) => b.population - a.population),
  };
}
