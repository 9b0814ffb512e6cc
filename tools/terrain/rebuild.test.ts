import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
// The package's entry point needs an ES module that jest can't load; its writer does not.
import { writeGeotiff } from '../../node_modules/geotiff/dist-node/geotiffwriter';
import { groundAtM, loadTerrain } from '@/core/terrain/terrain';
import { runTool, scratchFolder } from '../../tests/support/tool';
import { buildTerrain } from './buildTerrain';
import { readGrids, writeGrids } from './grids';

const folder = scratchFolder();
const image = join(folder, 'relief.tif');
const rebuild = (...args) => runTool('terrain/rebuild.ts', ...args, '--folder', folder);
const region = (name, north, west) => ({
  name,
  north,
  west,
  rows: 5,
  cols: 5,
  cellsPerDegree: 2,
  heightsM: new Int16Array(25),
});

/** A tilted plain between 110° and 100° W, deep water at both ends, and a hollow 80 m deep between. */
function reliefM(lat, lon) {
  if (lon < -120 || lon > -100) return -300;
  return lon < -110 ? -80 : 2000 + 100 * (lat - 40) + 40 * (lon + 105);
}

beforeAll(() => {
  const [width, height, stepDeg] = [480, 200, 0.1];
  const pixels = new Float32Array(width * height).map((_, at) =>
    reliefM(50 - (Math.floor(at / width) + 0.5) * stepDeg, -128 + ((at % width) + 0.5) * stepDeg),
  );
  const placement = {
    GeographicTypeGeoKey: 4326,
    ModelTiepoint: [0, 0, 0, -128, 50, 0],
    ModelPixelScale: [stepDeg, stepDeg, 0],
  };
  writeFileSync(image, new Uint8Array(writeGeotiff(pixels, { width, height, ...placement })));
});

test('new grids at a new cell size reach the app, with water at its surface and Death Valley dry', async () => {
  writeGrids(folder, [
    region('plain', 41, -106),
    region('sea', 35, -128),
    region('valley', 37, -118),
    region('lake', 49, -89),
  ]);
  expect(await rebuild(image, '--cells-per-degree', '5')).toMatchObject({ failed: false, stderr: '' });

  const files = buildTerrain(readGrids(folder));
  const data = async (name) => files[name.replace('terrain/', '')];
  const groundM = async (lat, lon) => groundAtM(await loadTerrain(data, { lat, lon }, 10), { lat, lon });
  expect(files.manifest.cellsPerDegree).toBe(5);
  expect(await groundM(39.93, -104.31)).toBeCloseTo(reliefM(39.93, -104.31));
  expect(await groundM(34, -127)).toBe(0);
  expect(await groundM(36.25, -116.83)).toBeCloseTo(-80);
  expect(await groundM(47.7, -87.5)).toBeCloseTo(183);
});

test.each([
  ['does not cover the region alaska', () => [image]],
  ['as a GeoTIFF', () => [join(folder, 'index.json')]],
  ['whole number from 1 to 120', () => [image, '--cells-per-degree', '2.5']],
])('refuses with "%s" and leaves the grids alone', async (message, args) => {
  const grids = [region('plain', 41, -106), region('alaska', 62, -150)];
  writeGrids(folder, grids);
  expect(await rebuild(...args())).toMatchObject({ failed: true, stderr: expect.stringContaining(message) });
  expect(readGrids(folder)).toEqual(grids);
});
