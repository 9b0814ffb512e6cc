import type { GeoTIFFImage } from 'geotiff';
import { InputError } from '@/core/base/errors';
import type { Grid } from './grids';
import { floorM } from './waterSurface';

/** A pixel along one axis, and how much of it a cell covers. */
type Overlap = [pixel: number, share: number];

/** For each of `cells` cells, `size` pixels wide, the pixels under it. The first is centred at `centre`. */
function overlaps(centre: number, size: number, cells: number, pixels: number): Overlap[][] {
  return Array.from({ length: cells }, (_, cell) => {
    const start = Math.max(centre + (cell - 0.5) * size, 0);
    const end = Math.min(centre + (cell + 0.5) * size, pixels);
    const under: Overlap[] = [];
    for (let pixel = Math.floor(start); start < end && pixel < end; pixel++) {
      under.push([pixel, (Math.min(end, pixel + 1) - Math.max(start, pixel)) / (end - start)]);
    }
    return under;
  });
}

/** The same region at another cell size, each cell the mean surface height of the image beneath it. */
export async function resample(image: GeoTIFFImage, region: Grid, cellsPerDegree: number): Promise<Grid> {
  const [imageWest, imageNorth] = image.getOrigin();
  const [lonStep, latStep] = image.getResolution().map(Math.abs);
  const [rows, cols] = [region.rows, region.cols].map(
    (cells) => Math.ceil(((cells - 1) * cellsPerDegree) / region.cellsPerDegree) + 1,
  );
  // Tiles need cell centres on whole multiples of the cell size.
  const north = Math.round(region.north * cellsPerDegree) / cellsPerDegree;
  const west = Math.round(region.west * cellsPerDegree) / cellsPerDegree;
  const down = overlaps(
    (imageNorth - north) / latStep,
    1 / cellsPerDegree / latStep,
    rows,
    image.getHeight(),
  );
  const across = overlaps((west - imageWest) / lonStep, 1 / cellsPerDegree / lonStep, cols, image.getWidth());
  if ([...down, ...across].some((under) => under.length === 0)) {
    throw new InputError(
      `The image does not cover the region ${region.name} in degrees of latitude and longitude`,
    );
  }

  const [xs, ys] = [across, down].map((axis) => axis.flat().map(([pixel]) => pixel));
  const [left, top, right, bottom] = [xs[0], ys[0], xs[xs.length - 1] + 1, ys[ys.length - 1] + 1];
  const pixelsM = await image.readRasters({
    window: [left, top, right, bottom],
    samples: [0],
    interleave: true,
  });
  const surfaceM = (x: number, y: number): number =>
    Math.max(
      pixelsM[(y - top) * (right - left) + x - left] || 0,
      floorM(imageNorth - (y + 0.5) * latStep, imageWest + (x + 0.5) * lonStep),
    );
  const heightsM = new Int16Array(rows * cols).map((_, cell) => {
    let meanM = 0;
    for (const [y, yShare] of down[Math.floor(cell / cols)]) {
      for (const [x, xShare] of across[cell % cols]) meanM += xShare * yShare * surfaceM(x, y);
    }
    return Math.round(meanM);
  });
  return { name: region.name, north, west, rows, cols, cellsPerDegree, heightsM };
}
