import fc from 'fast-check';
import { realData as data } from '../../../tests/support/data';
import { publicSafetyUsersOf, stationsOf } from '../advisory/advisory';
import { runAdvisory } from '../advisory/runAdvisory';
import { destination, RADIANS_PER_DEGREE } from '../base/geo';
import { ringContains } from '../outlines/lines';
import { gazetteerGeocoder } from '../places/gazetteerGeocoder';
import { pathProfile } from '../propagation/terrainLevel';
import { loadTerrain } from '../terrain/terrain';
import { loadBasemap } from './basemap';
import { boxAround, dragged, framing, MAP_RADIUS_KM, MAX_SCALE, MIN_SCALE, toScreen, zoomed } from './camera';
import { describeContour, describePath, describeStation, formatHeight } from './explainStation';
import { findCallsign } from './findCallsign';
import { placeLabels } from './labels';
import { cameraThatSplits, clusterStations, MARKER_SIZE } from './markers';
import { projectionAt } from './projection';
import { ringsAt } from './rings';
import { zonesOf } from './zones';

const PHONE = { width: 360, height: 600 };
const SEEDED = { seed: 3, numRuns: 40 };
const number = (min, max) => fc.double({ min, max, noNaN: true });
const scales = number(MIN_SCALE, MAX_SCALE);
const pairs = (items) => items.flatMap((a, index) => items.slice(index + 1).map((b) => [a, b]));

async function advisoryAt(query) {
  const [place] = await gazetteerGeocoder(data).search(query, 'US');
  return runAdvisory(data, place, { id: 'test', createdAt: '2027-01-01T00:00:00Z' });
}

const ringsOf = (path) =>
  path
    .split('M')
    .slice(1)
    .map((ring) => ring.replace('Z', '').split('L'))
    .map((points) => [...points, points[0]].map((point) => point.split(',').map(Number)));

describe('the plane', () => {
  test('keeps distance and bearing from the place, at any latitude and across 180°', () => {
    const lons = fc.oneof(number(-180, 180), fc.constantFrom(179.9, -179.9));
    fc.assert(
      fc.property(number(-15, 72), lons, number(0, 360), number(1, 300), (lat, lon, bearing, km) => {
        const { x, y } = projectionAt({ lat, lon }).point(destination({ lat, lon }, bearing, km));
        expect(x).toBeCloseTo(km * Math.sin(bearing * RADIANS_PER_DEGREE), 3);
        expect(y).toBeCloseTo(-km * Math.cos(bearing * RADIANS_PER_DEGREE), 3);
      }),
      SEEDED,
    );
  });

  test.each([
    ['Anchorage', [61.22, -149.9], [61.6, -149.1], [59.2, -149]],
    ['Guam', [13.47, 144.75], [13.35, 144.72], [13.5, 144.2]],
    ['Adak, looking west across 180°', [51.87, -176.65], [51.95, 179.6], [52.6, 179.9]],
    ['Chicago', [41.88, -87.63], [41.9, -88.3], [42.5, -87]],
  ])('has land and water in their places at %s', async (_, place, land, water) => {
    const at = ([lat, lon]) => ({ lat, lon });
    const basemap = await loadBasemap(data, at(place));
    const rings = ringsOf(basemap.land);
    const isLand = (position) => {
      const { x, y } = basemap.projection.point(at(position));
      return rings.some((ring) => ringContains(ring, { lon: x, lat: y }));
    };
    expect([isLand(land), isLand(water)]).toEqual([true, false]);
    expect(rings.flat().filter(([x, y]) => Math.hypot(x, y) > MAP_RADIUS_KM + 1)).toEqual([]);
  });
});

describe('the camera', () => {
  test('zooms about the point under the fingers', () => {
    fc.assert(
      fc.property(scales, number(0.2, 5), number(-40, 40), (scale, factor, offset) => {
        const camera = zoomed({ x: 0, y: 0, scale }, factor, { x: offset, y: 0 });
        expect(toScreen({ x: offset / scale, y: 0 }, camera, PHONE).x).toBeCloseTo(180 + offset);
      }),
      SEEDED,
    );
  });

  test('cannot be dragged off the map', () => {
    expect(dragged({ x: 0, y: 0, scale: 1 }, { x: -5000, y: 0 }).x).toBeCloseTo(MAP_RADIUS_KM);
  });

  test('frames a box above what covers the view', () => {
    const camera = framing(boxAround([{ x: 10, y: 10 }], 50), { width: 1000, height: 600 }, 200);
    expect([-40, 60].map((y) => Math.round(toScreen({ x: 0, y }, camera, PHONE).y))).toEqual([16, 384]);
  });
});

test('rings fall on round distances in the user’s units', () => {
  expect(ringsAt(1, 'km', 160).map(({ label }) => label)).toEqual(['40 km', '80 km', '120 km', '160 km']);
  expect(ringsAt(1, 'mi', 160)[1]).toEqual({ label: '50 mi', radiusKm: expect.closeTo(80.47, 2) });
});

describe.each(['Los Angeles', 'Richfield, UT', 'Anchorage'])('around %s', (query) => {
  let stations, basemap, markersAt, zones;
  beforeAll(async () => {
    const advisory = await advisoryAt(query);
    stations = stationsOf(advisory);
    zones = zonesOf(publicSafetyUsersOf(advisory));
    basemap = await loadBasemap(data, advisory.place);
    markersAt = clusterStations(stations, basemap.projection);
  });

  test('each station is in one marker, and no two markers overlap', () => {
    const ids = (list) => list.map(({ id }) => id).sort();
    fc.assert(
      fc.property(scales, (scale) => {
        const markers = markersAt(scale);
        expect(ids(markers.flatMap((marker) => marker.stations))).toEqual(ids(stations));
        const gaps = pairs(markers).map(([a, b]) => Math.max(Math.abs(a.x - b.x), Math.abs(a.y - b.y)));
        expect(Math.min(...gaps) * scale).toBeGreaterThanOrEqual(MARKER_SIZE - 1e-6);
      }),
      SEEDED,
    );
  });

  test('five taps at most reach any station, or the list of its site', () => {
    const tapsTo = (station, scale) => {
      const marker = markersAt(scale).find((each) => each.stations.includes(station));
      const closer = cameraThatSplits(marker, scale, PHONE);
      return closer ? 1 + tapsTo(station, closer.scale) : 1;
    };
    expect(Math.max(...stations.map((station) => tapsTo(station, 1)))).toBeLessThanOrEqual(5);
  });

  test('no two labels overlap', () => {
    fc.assert(
      fc.property(scales, (scale) => {
        const rings = ringsAt(scale, 'km', 160);
        const labels = placeLabels({ basemap, markers: markersAt(scale), rings, zones }, scale);
        const overlaps = ([a, b]) =>
          Math.abs(a.x - b.x) * scale < (a.width + b.width) / 2 && Math.abs(a.y - b.y) * scale < 17;
        expect(labels.length).toBeGreaterThan(0);
        expect(pairs(labels).filter(overlaps)).toEqual([]);
      }),
      SEEDED,
    );
  });
});

describe('in Los Angeles', () => {
  let advisory, terrain;
  const station = (test) => stationsOf(advisory).find(test);
  const pathOf = (from, units = 'km') => describePath(pathProfile(terrain, advisory.place, from), units);
  beforeAll(async () => {
    advisory = await advisoryAt('Los Angeles');
    terrain = await loadTerrain(data, advisory.place, advisory.radiusKm);
  });

  test('the city’s and the county’s public-safety channels are one zone', () => {
    expect(zonesOf(publicSafetyUsersOf(advisory)).map(({ channels }) => channels)).toEqual([
      [14, 15, 16, 20],
    ]);
  });

  test('Mount Wilson is in sight, and the farthest station is hidden', () => {
    expect(pathOf(station(({ callsign }) => callsign === 'KTLA'))).toMatch(/^No hill/);
    expect(pathOf(stationsOf(advisory).pop())).toMatch(/\d km from you rises \d+ m above the sight line/);
  });

  test('a contour is inside up to 4 km past its edge, and a permit or a VHF station has none', () => {
    const built = station(({ contourKm }) => contourKm !== null);
    const title = (each) => describeContour(each, 'km').title;
    expect(title({ ...built, distanceKm: built.contourKm + 3.9 })).toMatch('Probably inside');
    expect(title({ ...built, distanceKm: built.contourKm + 4.1 })).toMatch('Probably outside');
    expect(title(station(({ status }) => status === 'cp'))).toBe('A permit has no contour');
    expect(title(station(({ channel, status }) => channel < 14 && status === 'licensed'))).toMatch(
      'unchecked',
    );
  });

  test('with miles chosen, no sentence on any station has kilometres or metres', () => {
    expect(formatHeight(304.8, 'mi')).toBe('1000 ft');
    for (const each of stationsOf(advisory)) {
      const words = [
        describeStation(each, 'mi'),
        describeContour(each, 'mi').detail,
        pathOf(each, 'mi'),
      ].join();
      expect(words).toMatch(/\d mi\b/);
      expect(words).not.toMatch(/\d k?m\b/);
    }
  });

  test.each([
    ['ktla', 'KTLA'],
    ['KTLA-TV', 'KTLA'],
    [' ktla tv ', 'KTLA'],
    ['KTLA 5', 'KTLA'],
    ['kabc', 'KABC-TV'],
    ['Kabc–DT', 'KABC-TV'],
    ['ksmv', 'KSMV-LD'],
    ['WNBC', undefined],
    ['.*', undefined],
  ])('the call sign "%s" finds %s', (text, callsign) => {
    expect(findCallsign(stationsOf(advisory), text)[0]?.callsign).toBe(callsign);
  });

  test('every station is found at each letter of each of its call signs, shared ones too', () => {
    const stations = stationsOf(advisory);
    expect(stations.some(({ sharedWith }) => sharedWith.length > 0)).toBe(true);
    const missed = stations.flatMap((each) =>
      [each.callsign, ...each.sharedWith]
        .flatMap((callsign) => [...callsign].map((_, at) => callsign.slice(0, at + 1).toLowerCase()))
        .filter((typed) => !findCallsign(stations, typed).includes(each)),
    );
    expect(missed).toEqual([]);
  });

  test('a whole call sign comes before a longer one, and a licence before its permit', () => {
    const base = station(({ callsign }) => callsign === 'KTLA');
    const stations = [
      { ...base, callsign: 'KGOT' },
      { ...base, callsign: 'KGO-TV', status: 'cp' },
      { ...base, callsign: 'KGO-TV' },
    ];
    expect(findCallsign(stations, 'kgo')).toEqual([...stations].reverse());
  });
});
