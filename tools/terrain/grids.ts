// The source grids in `data/terrain`: an index, and for each region gzipped little-endian 16-bit heights.
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync, gzipSync } from 'node:zlib';
import * as z from 'zod';
import type { LatLon } from '@/core/base/geo';
import { groundAtM, type Terrain } from '@/core/terrain/terrain';

export const TERRAIN_FOLDER = join(__dirname, '../../data/terrain');

const indexSchema = z.object({
  cellsPerDegree: z.int().positive(),
  regions: z.array(
    z.object({ name: z.string(), north: z.number(), west: z.number(), rows: z.int(), cols: z.int() }),
  ),
});

export type Grid = Terrain & { name: string };

export function readGrids(folder = TERRAIN_FOLDER): Grid[] {
  const index = indexSchema.parse(JSON.parse(readFileSync(join(folder, 'index.json'), 'utf8')));
  return index.regions.map((region) => {
    const bytes = new Uint8Array(gunzipSync(readFileSync(join(folder, `${region.name}.i16.gz`))));
    if (bytes.length !== 2 * region.rows * region.cols) {
      throw new Error(`The grid ${region.name} is not the size that index.json gives`);
    }
    return { ...region, cellsPerDegree: index.cellsPerDegree, heightsM: new Int16Array(bytes.buffer) };
  });
}

export function writeGrids(folder: string, grids: readonly Grid[]): void {
  for (const { name, heightsM } of grids) writeFileSync(join(folder, `${name}.i16.gz`), gzipSync(heightsM));
  // Parsing drops everything but the index's own fields.
  const index = indexSchema.parse({ cellsPerDegree: grids[0].cellsPerDegree, regions: grids });
  writeFileSync(join(folder, 'index.json'), `${JSON.stringify(index, null, 2)}\n`);
}

/** The ground anywhere: zero outside every region. */
export function groundOf(grids: readonly Terrain[]): (point: LatLon) => number {
  return (point) => grids.reduce((heightM, grid) => heightM || groundAtM(grid, point), 0);
}
