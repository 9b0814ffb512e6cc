import * as z from 'zod';
import { readData, type DataSource } from '../base/dataSource';
import { KM_PER_DEGREE, tilesAround, wrapLon, type LatLon } from '../base/geo';
import { isListed, tileIndexSchema, tileName } from '../base/tileIndex';
import { decodeHeights } from './heightText';

export const TERRAIN_TILE_DEG = 3;

/** Ground heights above sea level, in rows from north to south. */
export interface Terrain {
  /** The centre of the first cell. */
  north: number;
  west: number;
  rows: number;
  cols: number;
  cellsPerDegree: number;
  heightsM: Int16Array;
}

const manifestSchema = z.object({ cellsPerDegree: z.int().positive(), tiles: tileIndexSchema });

export function terrainTileSchema(side: number): z.ZodType<Int16Array> {
  return z
    .string()
    .regex(/^[#-[\]-~]+$/)
    .transform(decodeHeights)
    .refine((heightsM) => heightsM.length === side * side);
}

/** Sea-level ground over a block of tiles. A tile's cells start on its south and west edges. */
function flatTerrain(
  southWest: LatLon,
  tilesHigh: number,
  tilesWide: number,
  cellsPerDegree: number,
): Terrain {
  const rows = tilesHigh * TERRAIN_TILE_DEG * cellsPerDegree;
  const cols = tilesWide * TERRAIN_TILE_DEG * cellsPerDegree;
  const north = southWest.lat + (rows - 1) / cellsPerDegree;
  return { north, west: southWest.lon, rows, cols, cellsPerDegree, heightsM: new Int16Array(rows * cols) };
}

/** The ground within `radiusKm` of a place. Where there is no tile it is flat, at sea level. */
export async function loadTerrain(data: DataSource, centre: LatLon, radiusKm: number): Promise<Terrain> {
  const { cellsPerDegree, tiles } = await readData(data, 'terrain/manifest', manifestSchema);
  // Interpolation reads the next cell out.
  const corners = tilesAround(centre, radiusKm + (2 * KM_PER_DEGREE) / cellsPerDegree, TERRAIN_TILE_DEG);
  const tilesWide = corners.filter(({ lat }) => lat === corners[0].lat).length;
  const terrain = flatTerrain(corners[0], corners.length / tilesWide, tilesWide, cellsPerDegree);
  const side = TERRAIN_TILE_DEG * cellsPerDegree;
  const schema = terrainTileSchema(side);
  await Promise.all(
    corners.map(async (corner, index) => {
      if (!isListed(tiles, corner)) return;
      const tile = await readData(data, `terrain/${tileName(corner)}`, schema);
      const top = terrain.rows - side * (Math.floor(index / tilesWide) + 1);
      const left = side * (index % tilesWide);
      for (let row = 0; row < side; row++) {
        terrain.heightsM.set(tile.subarray(row * side, (row + 1) * side), (top + row) * terrain.cols + left);
      }
    }),
  );
  return terrain;
}

/**
 * Heights at `intervals + 1` evenly spaced points, interpolated between cell centres, and zero off the grid.
 * The line is straight in latitude and longitude, which over 160 km is well within a cell of the great circle.
 */
export function groundBetweenM(terrain: Terrain, from: LatLon, to: LatLon, intervals: number): number[] {
  const { north, west, rows, cols, cellsPerDegree, heightsM } = terrain;
  const halfWidthDeg = cols / cellsPerDegree / 2;
  const firstRow = (north - from.lat) * cellsPerDegree;
  const firstCol = (wrapLon(from.lon - west - halfWidthDeg) + halfWidthDeg) * cellsPerDegree;
  const rowStep = ((from.lat - to.lat) * cellsPerDegree) / intervals;
  const colStep = (wrapLon(to.lon - from.lon) * cellsPerDegree) / intervals;
  const groundM = new Array<number>(intervals + 1).fill(0);
  for (let point = 0; point <= intervals; point++) {
    const row = firstRow + point * rowStep;
    const col = firstCol + point * colStep;
    if (row < 0 || col < 0 || row >= rows - 1 || col >= cols - 1) continue;
    const top = row | 0;
    const left = col | 0;
    const cell = top * cols + left;
    const eastward = col - left;
    const upperM = heightsM[cell] * (1 - eastward) + heightsM[cell + 1] * eastward;
    const lowerM = heightsM[cell + cols] * (1 - eastward) + heightsM[cell + cols + 1] * eastward;
    groundM[point] = upperM + (lowerM - upperM) * (row - top);
  }
  return groundM;
}

export function groundAtM(terrain: Terrain, point: LatLon): number {
  return groundBetweenM(terrain, point, point, 1)[0];
}
