// The source grids in `data/terrain`: an index, and for each region gzipped little-endian 16-bit heights.
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import * as z from 'zod';
import type { LatLon } from '@/core/base/geo';
import { groundAtM, type Terrain } from '@/core/terrain/terrain';

const FOLDER = join(__dirname, '../../data/terrain');

const indexSchema = z.object({
  cellsPerDegree: z.int().positive(),
  regions: z.array(
    z.object({ name: z.string(), north: z.number(), west: z.number(), rows: z.int(), cols: z.int() }),
  ),
});

export function readGrids(): Terrain[] {
  const index = indexSchema.parse(JSON.parse(readFileSync(join(FOLDER, 'index.json'), 'utf8')));
  return index.regions.map((region) => {
    const bytes = new Uint8Array(gunzipSync(readFileSync(join(FOLDER, `${region.name}.i16.gz`))));
    if (bytes.length !== 2 * region.rows * region.cols) {
      throw new Error(`The grid ${region.name} is not the size that index.json gives`);
    }
    return { ...region, cellsPerDegree: index.cellsPerDegree, heightsM: new Int16Array(bytes.buffer) };
  });
}

/** The ground anywhere: zero outside every region. */
export function groundOf(grids: readonly Terrain[]): (point: LatLon) => number {
  return (point) => grids.reduce((heightM, grid) => heightM || groundAtM(grid, point), 0);
}
