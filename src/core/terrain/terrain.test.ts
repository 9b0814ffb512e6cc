import fc from 'fast-check';
import { realData } from '../../../tests/support/data';
import { buildTerrain } from '../../../tools/terrain/buildTerrain';
import { groundOf, readGrids } from '../../../tools/terrain/grids';
import { DataError } from '../base/dataSource';
import { destination } from '../base/geo';
import { decodeHeights, encodeHeights } from './heightText';
import { groundAtM, groundBetweenM, loadTerrain } from './terrain';

const DENVER = { lat: 39.74, lon: -104.98 };
const between = (min, max) => fc.integer({ min: min * 100, max: max * 100 }).map((value) => value / 100);

test('any heights survive as text that JSON need not escape', () => {
  fc.assert(
    fc.property(fc.int16Array(), (heightsM) => {
      const text = encodeHeights(heightsM);
      expect(JSON.stringify(text)).toBe(`"${text}"`);
      expect(decodeHeights(text)).toEqual(heightsM);
    }),
    { seed: 1 },
  );
});

test('tiles give the ground of the source grids, out to the edge of the radius', async () => {
  const sourceM = groundOf(readGrids());
  const lower48 = fc.record({ lat: between(26, 49), lon: between(-124, -68) });
  const alaska = fc.record({ lat: between(55, 70), lon: between(-170, -135) });
  await fc.assert(
    fc.asyncProperty(fc.oneof(lower48, alaska), between(0, 360), async (centre, heading) => {
      const edge = destination(centre, heading, 160);
      const groundM = groundBetweenM(await loadTerrain(realData, centre, 160), edge, centre, 7);
      expect(groundM[0]).toBeCloseTo(sourceM(edge), 3);
      expect(groundM[7]).toBeCloseTo(sourceM(centre), 3);
    }),
    { seed: 1, numRuns: 200 },
  );
});

test('a path crosses 180° the short way', async () => {
  const island = { north: 54, west: -180, rows: 49, cols: 25, cellsPerDegree: 12 };
  const files = buildTerrain([{ ...island, heightsM: new Int16Array(49 * 25).fill(100) }]);
  const west = { lat: 52, lon: 179.25 };
  const terrain = await loadTerrain(async (name) => files[name.replace('terrain/', '')], west, 160);
  expect(groundBetweenM(terrain, west, { lat: 52, lon: -179.25 }, 3)).toEqual([0, 0, 100, 100]);
});

test('Guam has no grid, so it is flat', async () => {
  const guam = { lat: 13.47, lon: 144.75 };
  expect(groundAtM(await loadTerrain(realData, guam, 160), guam)).toBe(0);
});

test.each([
  ['missing', () => Promise.reject(new Error('404'))],
  ['cut short', (text) => text.slice(0, -5)],
  ['garbled', (text) => ` ${text.slice(1)}`],
])('a tile that is %s is an error, never flat ground', async (_, damage) => {
  const data = async (name) => (name === 'terrain/39_-105' ? damage(await realData(name)) : realData(name));
  await expect(loadTerrain(data, DENVER, 160)).rejects.toThrow(DataError);
});

test('the tiles add at most 2 MB to the app', () => {
  expect(JSON.stringify(buildTerrain()).length).toBeLessThan(2e6);
});
