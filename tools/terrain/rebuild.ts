// Rebuilds the grids in `data/terrain` from NOAA's ETOPO 2022. Untried on the real file.
import { Command } from 'commander';
import { fromFile } from 'geotiff';
import { InputError } from '@/core/base/errors';
import { readGrids, TERRAIN_FOLDER, writeGrids, type Grid } from './grids';
import { resample } from './resample';

/** The image's own 30 arc-seconds, about 1 km. */
const MAX_CELLS_PER_DEGREE = 120;

async function rebuild(path: string, options: { cellsPerDegree?: string; folder: string }): Promise<void> {
  const regions = readGrids(options.folder);
  const cellsPerDegree = Number(options.cellsPerDegree ?? regions[0].cellsPerDegree);
  if (!Number.isInteger(cellsPerDegree) || cellsPerDegree < 1 || cellsPerDegree > MAX_CELLS_PER_DEGREE) {
    throw new InputError(`--cells-per-degree must be a whole number from 1 to ${MAX_CELLS_PER_DEGREE}`);
  }
  const tiff = await fromFile(path).catch((cause: Error) => {
    throw new InputError(`Can't read ${path} as a GeoTIFF: ${cause.message}`, { cause });
  });
  const image = await tiff.getImage();
  const grids: Grid[] = [];
  for (const region of regions) {
    const grid = await resample(image, region, cellsPerDegree);
    console.log(`${grid.name}: ${grid.rows} × ${grid.cols} cells`);
    grids.push(grid);
  }
  await tiff.close();
  writeGrids(options.folder, grids);
}

new Command('npm run data:terrain --')
  .description('Rebuild the elevation grids from an ETOPO 2022 surface GeoTIFF.')
  .argument('<geotiff>')
  .option('--cells-per-degree <count>', '24 is about 4 km and 120 about 1 km (default: as it is now)')
  .option('--folder <path>', 'the grids to rewrite', TERRAIN_FOLDER)
  .action(rebuild)
  .parseAsync()
  .catch((error: Error) => {
    console.error(error.message);
    process.exitCode = 1;
  });
