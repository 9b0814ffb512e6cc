import { tileIndexOf, tileName } from '@/core/base/tileIndex';
import { encodeHeights } from '@/core/terrain/heightText';
import { TERRAIN_TILE_DEG, type Terrain } from '@/core/terrain/terrain';
import type { DataFiles } from '../dataFiles';
import { readGrids } from './grids';

/** Deals a grid's cells out to their tiles. A tile that is all sea is never made. */
function addToTiles(tiles: Map<string, Int16Array>, grid: Terrain): void {
  const { north, west, rows, cols, cellsPerDegree, heightsM } = grid;
  const side = TERRAIN_TILE_DEG * cellsPerDegree;
  for (let row = 0; row < rows; row++) {
    const cellsNorth = Math.round(north * cellsPerDegree) - row;
    const tilesNorth = Math.floor(cellsNorth / side);
    const tileRow = side - 1 - (cellsNorth - tilesNorth * side);
    for (let col = 0; col < cols; col++) {
      if (heightsM[row * cols + col] === 0) continue;
      const cellsEast = Math.round(west * cellsPerDegree) + col;
      const tilesEast = Math.floor(cellsEast / side);
      const name = tileName({ lat: tilesNorth * TERRAIN_TILE_DEG, lon: tilesEast * TERRAIN_TILE_DEG });
      const tile = tiles.get(name) ?? new Int16Array(side * side);
      tile[tileRow * side + cellsEast - tilesEast * side] = heightsM[row * cols + col];
      tiles.set(name, tile);
    }
  }
}

export function buildTerrain(grids: readonly Terrain[] = readGrids()): DataFiles {
  const tiles = new Map<string, Int16Array>();
  for (const grid of grids) addToTiles(tiles, grid);
  return {
    manifest: { cellsPerDegree: grids[0].cellsPerDegree, tiles: tileIndexOf([...tiles.keys()]) },
    ...Object.fromEntries([...tiles].map(([name, heightsM]) => [name, encodeHeights(heightsM)])),
  };
}
