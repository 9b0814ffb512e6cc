import * as z from 'zod';
import { readData, type DataSource } from '../base/dataSource';
import { tilesAround, type LatLon } from '../base/geo';
import type { Country } from '../regions/countries';
import { countryAmong, TERRITORIAL_SEA_KM, type Area } from './areas';
import { decodeLine, distanceToLineKm } from './lines';
import { readOutlineTiles, type OutlineTile } from './outlineTiles';
import { tileName } from '../base/tileIndex';

export const MEXICO_CELL_DEG = 2;

/** A line of text for every cell that Mexico's outline crosses: the cell's name, then lines. */
const cellsSchema = z.string();

function areasOf(tiles: OutlineTile[]): Area[] {
  return tiles
    .flatMap((tile) => tile.areas)
    .flatMap(({ country, rings }) => rings.map((ring) => ({ country, ring: decodeLine(ring) })));
}

/** The country at a point, or null outside all four. Within a few hundred metres of a border it can be wrong. */
export async function countryAt(data: DataSource, point: LatLon): Promise<Country | null> {
  const [own, around] = await Promise.all([
    readOutlineTiles(data, point, 0),
    readOutlineTiles(data, point, TERRITORIAL_SEA_KM),
  ]);
  return countryAmong(areasOf([...own, ...around.filter((tile) => !own.includes(tile))]), point);
}

function linesIn(cells: string, cell: LatLon): string[] {
  const at = cells.indexOf(`\n${tileName(cell)} `);
  return at < 0
    ? []
    : cells
        .slice(at, cells.indexOf('\n', at + 1))
        .split(' ')
        .slice(1);
}

/** Whether Mexico's border or coast is within reach of a point in the US, to about 2 km. */
export async function isNearMexico(data: DataSource, point: LatLon, radiusKm: number): Promise<boolean> {
  const cells = await readData(data, 'outlines/mexico', cellsSchema);
  return tilesAround(point, radiusKm, MEXICO_CELL_DEG).some((cell) =>
    linesIn(cells, cell).some((line) => distanceToLineKm(decodeLine(line), point) <= radiusKm),
  );
}
