import fc from 'fast-check';
import { advisoryAt, LOS_ANGELES, rowOf, stationAt, view, WICHITA } from '../../../tests/support/advisories';
import { dataWithTransmitters } from '../../../tests/support/stations';
import { destination } from '../base/geo';
import { advisorySchema, publicSafetyUsersOf, RATINGS, stationsOf } from './advisory';
import { venueOf } from './venue';
import { cautionsOf } from '../outlook/cautions';

const withStations = async (stations, place = WICHITA) => advisoryAt(place, dataWithTransmitters(stations));
const rated = (advisory, viewpoint?, surroundings = 'open') =>
  view({ ...venueOf(advisory), surroundings }, viewpoint);
const ratings = (outlook, ...channels) => channels.map((channel) => rowOf(outlook, channel).rating);
const TERRAIN = { model: 'terrain' };

describe('the worst case', () => {
  test.each([
    [-69, ['Caution', 'Avoid', 'Caution']],
    [-70, ['Caution', 'Avoid', 'Caution']],
    [-70.01, ['Recommended', 'Avoid', 'Recommended']],
    [-85, ['Recommended', 'Avoid', 'Recommended']],
    [-85.01, ['Recommended', 'Caution', 'Recommended']],
    [-100, ['Recommended', 'Caution', 'Recommended']],
    [-100.01, ['Recommended', 'Recommended', 'Recommended']],
  ])('rates 19, 20 and 21 beside a station on 20 at %d dBm', async (levelDbm, expected) => {
    expect(ratings(rated(await withStations([stationAt(WICHITA, 20, levelDbm)])), 19, 20, 21)).toEqual(
      expected,
    );
  });

  test('takes the strongest station alone, counts a permit, and says so in the user’s units', async () => {
    const permit = { ...stationAt(WICHITA, 20, -78), status: 'cp', callsign: 'KNEW' };
    const advisory = await withStations([stationAt(WICHITA, 20, -79, 10), permit]);
    expect(advisory.channels[6]).toMatchObject({
      rating: 'Avoid',
      worstSignalDbm: -78,
      nearestTransmitterId: 't1',
      reason: 'Co-channel station 42 km, est. −78 dBm (KNEW, permit)',
    });
    expect(rowOf(rated(advisory, { units: 'mi' }), 20).reason).toContain('station 26 mi,');
  });

  test('13 is not next to 14', async () => {
    expect(ratings(rated(await withStations([stationAt(WICHITA, 13, -40)])), 12, 14)).toEqual([
      'Caution',
      'Recommended',
    ]);
  });

  test('with no transmitters every open channel is Recommended, with a note', async () => {
    const outlook = rated(await withStations([]));
    expect(outlook.rows.slice(0, 23).map((row) => row.rating)).toEqual(Array(23).fill('Recommended'));
    expect(cautionsOf(outlook, new Date('2027-05-14'))).toEqual([
      expect.stringContaining('may be incomplete'),
    ]);
    expect(cautionsOf(outlook, new Date('2027-05-16'))[1]).toContain('is old');
  });

  test('above 608 MHz, only the usable pieces are Caution', async () => {
    const above = (await withStations([])).channels.slice(23);
    expect(above[0]).toMatchObject({
      rating: 'Avoid',
      reason: 'Reserved for radio astronomy and medical telemetry',
    });
    const usable = above.filter((row) => row.rating !== 'Avoid');
    expect(usable.map((row) => [row.channel, row.freqLowMHz, row.freqHighMHz, row.rating])).toEqual([
      [38, 614, 616, 'Caution'],
      [44, 653, 656, 'Caution'],
      [45, 656, 662, 'Caution'],
      [46, 662, 663, 'Caution'],
    ]);
    for (const { reason } of usable) expect(reason).toContain('limited power / licensed rules');
  });
});

describe('channels that belong to others', () => {
  const CHICAGO = { lat: 41.87447, lon: -87.6395 };

  test.each([
    [129.9, 'Avoid', false],
    [130.1, 'Caution', false],
    [159.9, 'Caution', false],
    [160.1, 'Recommended', true],
  ])('channel 14, %d km from Chicago, is %s', async (lengthKm, rating, suggested) => {
    const outlook = rated(await withStations([], destination(CHICAGO, 225, lengthKm)));
    expect(rowOf(outlook, 14).rating).toBe(rating);
    expect(outlook.best.some(({ channel }) => channel === 14)).toBe(suggested);
  });

  test.each([
    ['Honolulu', { lat: 21.31, lon: -157.86 }, 17, 'Avoid'],
    ['Montauk', { lat: 41.04, lon: -71.95 }, 16, 'Avoid'],
    ['Cleveland', { lat: 41.5, lon: -81.7 }, 15, 'Recommended'],
  ])('at %s', async (_, place, channel, rating) => {
    expect(rowOf(rated(await withStations([], place)), channel).rating).toBe(rating);
  });

  test('downtown Los Angeles has four public-safety channels, KTLA on 35, and 17 and 19 as its best', async () => {
    const advisory = await advisoryAt(LOS_ANGELES);
    const restricted = advisory.channels.filter(
      (row) => /public safety/.test(row.reason) && row.rating === 'Avoid',
    );
    expect(restricted.map((row) => row.channel)).toEqual([14, 15, 16, 20]);
    expect(
      publicSafetyUsersOf(advisory)
        .map((user) => user.channel)
        .sort(),
    ).toEqual([14, 15, 16, 20]);
    expect(advisory.channels[21].reason).toContain('KTLA');
    expect(
      rated(advisory)
        .best.slice(0, 2)
        .map((best) => best.channel),
    ).toEqual([17, 19]);
  });
});

describe('under Terrain', () => {
  const near = { ...destination(WICHITA, 0, 30), erpKw: 100 };

  test('the powers of stations on one channel add, and Indoors takes off the building', async () => {
    const advisory = await withStations([near, { ...near, callsign: 'KTWO' }]);
    const [{ levelsDbm }] = stationsOf(advisory);
    expect(rowOf(rated(advisory, TERRAIN), 20).levelDbm).toBeCloseTo(levelsDbm.terrain + 3.01, 2);
    expect(rowOf(rated(advisory, TERRAIN, 'indoors'), 20).levelDbm).toBeCloseTo(
      levelsDbm.terrain + 3.01 - 8,
      2,
    );
    expect(rowOf(rated(advisory, TERRAIN), 20).reason).toMatch(/about −\d+ dBm/);
  });

  test('a permit alone is Caution at worst, and does not hide a weak station on the air', async () => {
    const permit = { ...near, status: 'cp' };
    expect(
      rated(await withStations([permit]), TERRAIN).best.find(({ channel }) => channel === 20),
    ).toMatchObject({
      rating: 'Caution',
      reach: 'none',
      reason: expect.stringContaining('permit'),
    });
    const [{ levelsDbm }] = stationsOf(await withStations([near]));
    const weak = { ...near, callsign: 'KLOW', erpKw: 100 * 10 ** ((-90 - levelsDbm.terrain) / 10) };
    expect(rowOf(rated(await withStations([permit, weak]), TERRAIN), 20).reason).toContain('−90 dBm (KLOW)');
  });

  test.each([
    [26.1, 'Caution', 'inside'],
    [25.9, 'Recommended', 'allowed'],
  ])(
    '30 km from a faint station whose contour is %d km, the channel is %s',
    async (contourKm, rating, permission) => {
      const outlook = rated(await withStations([{ ...near, erpKw: 1e-6, contourKm }]), TERRAIN);
      expect(rowOf(outlook, 20).rating).toBe(rating);
      expect(outlook.best.find(({ channel }) => channel === 20).permission).toBe(permission);
    },
  );

  test('near a border nothing is better than Caution, and the advisory says why', async () => {
    const outlook = rated(await withStations([], { lat: 32.72, lon: -117.16 }), TERRAIN);
    expect(outlook.rows.filter((row) => row.rating === 'Recommended')).toEqual([]);
    expect(outlook.best.filter(({ reason }) => !reason.includes('border'))).toEqual([]);
    expect(cautionsOf(outlook, new Date('2027-01-06')).join()).toContain('Mexico');
  });

  test('the Gulf’s offshore channels are not called clear in New Orleans', async () => {
    const outlook = rated(await withStations([], { lat: 29.95, lon: -90.07 }), TERRAIN);
    expect(ratings(outlook, 15, 16, 17)).toEqual(['Recommended', 'Caution', 'Caution']);
  });

  test('a strong neighbour counts against a channel', async () => {
    const ranked = rated(await withStations([near])).best.map(({ channel }) => channel);
    expect(ranked.slice(-3)).toEqual([19, 21, 20]);
  });
});

test('anywhere, the advisory is storable and its ranking is honest', async () => {
  const places = fc.record({
    lat: fc.integer({ min: 2500, max: 4900 }),
    lon: fc.integer({ min: -12400, max: -6700 }),
  });
  await fc.assert(
    fc.asyncProperty(places, async ({ lat, lon }) => {
      const advisory = await advisoryAt({ lat: lat / 100, lon: lon / 100 });
      expect(advisorySchema.safeParse(JSON.parse(JSON.stringify(advisory))).error).toBeUndefined();
      const outlook = rated(advisory, TERRAIN);
      const order = ({ best }) =>
        best.map(({ permission, reachShare }) => (permission === 'inside' ? 2 : 1) - reachShare);
      expect(order(rated(advisory))).toEqual(order(outlook).sort((a, b) => a - b));
      for (const row of outlook.best) {
        const { channel, permission } = row;
        expect(row.reason).not.toMatch(/public safety/);
        expect(permission).toBe(row.insideContourOf ? 'inside' : 'allowed');
        const indoors = advisory.indoors.channels[channel - 14];
        expect(RATINGS.indexOf(indoors.rating)).toBeLessThanOrEqual(RATINGS.indexOf(row.rating));
      }
    }),
    { seed: 4, numRuns: 40 },
  );
});
