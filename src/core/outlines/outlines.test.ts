import { geoArea } from 'd3-geo';
import fc from 'fast-check';
import { realData } from '../../../tests/support/data';
import { parseEntry } from '../places/entry';
import { REGION_BY_CODE } from '../places/regions';
import { countryAt, isNearMexico } from './borders';
import { decodeLine, encodeLine, ringContains } from './lines';
import { loadMapOutlines } from './mapOutlines';

test.each([
  ['Detroit', 42.3295, -83.0445, 'US'],
  ['Windsor', 42.317, -83.039, 'CA'],
  ['El Paso', 31.757, -106.488, 'US'],
  ['Juárez', 31.739, -106.487, 'MX'],
  ['San Ysidro', 32.547, -117.035, 'US'],
  ['Tijuana', 32.534, -117.037, 'MX'],
  ['Niagara Falls, NY', 43.086, -79.06, 'US'],
  ['Niagara Falls, ON', 43.091, -79.076, 'CA'],
  ['Laredo', 27.504, -99.507, 'US'],
  ['Nuevo Laredo', 27.492, -99.507, 'MX'],
  ['Nogales, Sonora', 31.326, -110.944, 'MX'],
  ['Point Roberts', 48.974, -123.082, 'US'],
  ['Tsawwassen', 49.01, -123.08, 'CA'],
  ['Key West', 24.5465, -81.7975, 'US'],
  ['Santa Monica Pier', 34.0075, -118.5, 'US'],
  ['Lake Michigan', 43.5, -87, 'US'],
  ['Lake Erie, off Cleveland', 41.8, -81.7, 'US'],
  ['Lake Ontario, off Oshawa', 43.68, -78.7, 'CA'],
  ['Lake Superior, off Marathon', 48.3, -87, 'CA'],
  ['Guam', 13.51, 144.8, 'US'],
  ['Pago Pago', -14.28, -170.69, 'US'],
  ['Apia', -13.83, -171.76, null],
  ['St John', 18.345, -64.714, 'US'],
  ['Tortola', 18.427, -64.62, null],
  ['Attu', 52.85, 173.18, 'US'],
  ['Adak', 51.88, -176.65, 'US'],
  ['Bimini', 25.73, -79.28, null],
  ['Belfast', 54.6, -5.93, 'UK'],
  ['Dublin', 53.35, -6.26, null],
  ['Yellowknife', 62.45, -114.37, 'CA'],
  ['the open Atlantic', 35, -60, null],
])('the country at %s', async (_, lat, lon, country) => {
  expect(await countryAt(realData, { lat, lon })).toBe(country);
});

test('every gazetteer place lies in its own country', async () => {
  const wrong = [];
  for (const shard of '0abcdefghijklmnopqrstuvwxyz') {
    for (const entry of (await realData(`places/names-${shard}`)).trim().split('\n').map(parseEntry)) {
      const country = REGION_BY_CODE.get(entry.region)?.country;
      if (country && (await countryAt(realData, entry)) !== country) wrong.push(entry.name);
    }
  }
  expect(wrong).toEqual([]);
});

test.each([
  ['San Diego', 32.72, -117.16, true],
  ['Tucson', 32.22, -110.97, true],
  ['Brownsville', 25.9, -97.5, true],
  ['Los Angeles', 34.05, -118.24, false],
  ['Seattle', 47.61, -122.33, false],
  ['Guam', 13.47, 144.75, false],
])('whether Mexico is within 160 km of %s', async (_, lat, lon, isNear) => {
  expect(await isNearMexico(realData, { lat, lon }, 160)).toBe(isNear);
});

test('a map has land on both sides of a border, and none at sea', async () => {
  const map = await loadMapOutlines(realData, { lat: 32.72, lon: -117.16 }, 300);
  const isLand = (lat, lon) => map.land.some((ring) => ringContains(ring, { lat, lon }));
  expect([isLand(32.8, -117), isLand(32.4, -116.8), isLand(32.6, -117.6)]).toEqual([true, true, false]);
  expect(map.cities.map(({ name }) => name)).toEqual(expect.arrayContaining(['San Diego', 'Tijuana']));
  for (const layer of [map.coasts, map.borders, map.states, map.counties]) expect(layer).not.toEqual([]);
});

test.each([
  ['Lake Michigan', 42, -87.2, false],
  ['Lake Superior, US side', 47, -91.3, false],
  ['Lake Superior, Canadian side', 48.3, -87, false],
  ['Lake Huron, US side', 44.4, -82.9, false],
  ['Lake Huron, Canadian side', 43.7, -81.95, false],
  ['Georgian Bay', 45.3, -80.9, false],
  ['Lake St Clair', 42.38, -82.6, false],
  ['Lake Erie, US side', 41.8, -81.7, false],
  ['Lake Erie, Canadian side', 42.45, -81.2, false],
  ['Lake Ontario, US side', 43.45, -77.3, false],
  ['Lake Ontario, Canadian side', 43.75, -78.5, false],
  ['Manitoulin Island', 45.68, -82.1, true],
  ['Isle Royale', 48, -88.85, true],
  ['Windsor', 42.28, -83, true],
  ['the Niagara peninsula', 43.02, -79.3, true],
])('whether the map has land at %s', async (_, lat, lon, isLand) => {
  const { land } = await loadMapOutlines(realData, { lat, lon }, 50);
  expect(land.some((ring) => ringContains(ring, { lat, lon }))).toBe(isLand);
});

test.each([
  [42.33, -83.05],
  [47.6, -122.3],
  [31.76, -106.49],
  [48.2, -101.3],
  [58.3, -134.4],
  [52, 179.9],
])('d3 reads every ring of land near %d, %d the right way out', async (lat, lon) => {
  const { land } = await loadMapOutlines(realData, { lat, lon }, 300);
  expect(land).not.toEqual([]);
  expect(land.filter((ring) => geoArea({ type: 'Polygon', coordinates: [ring] }) > 1)).toEqual([]);
});

test('no coast from across 180° is drawn through the continent', async () => {
  expect((await loadMapOutlines(realData, { lat: 48.2, lon: -101.3 }, 300)).coasts).toEqual([]);
});

test('lines survive encoding', () => {
  const degrees = fc.integer({ min: -180_000, max: 180_000 }).map((steps) => steps / 1000);
  fc.assert(
    fc.property(fc.array(fc.tuple(degrees, degrees)), (line) => {
      expect(decodeLine(encodeLine(line))).toEqual(line);
    }),
    { seed: 1 },
  );
});
