import fc from 'fast-check';
import { realData } from '../../../tests/support/data';
import { dataWithTransmitters } from '../../../tests/support/stations';
import { transmittersOf } from '../../../tools/stations/buildStations';
import { readTable } from '../../../tools/stations/table';
import { DataError } from '../base/dataSource';
import { destination, distanceKm } from '../base/geo';
import { findTransmitters, readSnapshotDate } from './lookup';
import { transmitterSchema } from './transmitter';

const LOS_ANGELES = { lat: 34.05, lon: -118.24 };
const table = readTable();
const all = transmittersOf(table.rows);
const between = (min, max) => fc.integer({ min: min * 1000, max: max * 1000 }).map((value) => value / 1000);
const idsOf = (transmitters) => transmitters.map(({ id }) => id).sort();
const find = async (data, centre, radiusKm = 160) =>
  (await findTransmitters(data, centre, radiusKm)).transmitters;

test('the tiled lookup equals a plain scan of the whole table', async () => {
  const sites = fc.nat(all.length - 1).map((index) => all[index]);
  const remote = fc.constantFrom(
    { lat: 13.47, lon: 144.75 },
    { lat: -14.28, lon: -170.7 },
    { lat: 64.84, lon: -147.72 },
  );
  await fc.assert(
    fc.asyncProperty(
      fc.oneof(sites, sites, remote),
      between(0, 360),
      between(0, 200),
      between(1, 300),
      async (site, heading, awayKm, radiusKm) => {
        const centre = destination(site, heading, awayKm);
        const scanned = all.filter((one) => distanceKm(centre, one) <= radiusKm);
        expect(idsOf(await find(realData, centre, radiusKm))).toEqual(idsOf(scanned));
      },
    ),
    { seed: 1, numRuns: 300 },
  );
});

test('a station just inside the radius is found in the far north and across 180°', async () => {
  await fc.assert(
    fc.asyncProperty(between(-20, 75), between(176, 184), between(0, 360), async (lat, lon, heading) => {
      const centre = destination({ lat, lon }, 0, 0);
      const data = dataWithTransmitters([159.9, 160.1].map((km) => destination(centre, heading, km)));
      expect(idsOf(await find(data, centre))).toEqual(['t1']);
    }),
    { seed: 1, numRuns: 300 },
  );
});

test('every transmitter comes out of its tile whole and valid', async () => {
  const found = new Map((await find(realData, { lat: 35, lon: -140 }, 9000)).map((one) => [one.id, one]));
  expect(found.size).toBe(all.length);
  expect(all.map(({ id }) => transmitterSchema.parse(found.get(id)))).toMatchObject(all);
});

test('Los Angeles has KTLA on 35, and San Diego has Tijuana', async () => {
  expect(await find(realData, LOS_ANGELES)).toContainEqual(
    expect.objectContaining({
      callsign: 'KTLA',
      channel: 35,
      freqLowMHz: 596,
      freqHighMHz: 602,
      status: 'licensed',
    }),
  );
  expect(await find(realData, { lat: 32.72, lon: -117.16 })).toContainEqual(
    expect.objectContaining({ callsign: 'XETV-TDT', country: 'MX' }),
  );
});

test('open sea is empty, and still has the date of the data', async () => {
  const { dataSnapshot } = table;
  expect(await findTransmitters(realData, { lat: 30, lon: -140 }, 160)).toEqual({
    dataSnapshot,
    transmitters: [],
  });
  expect(await readSnapshotDate(realData)).toBe(dataSnapshot);
});

test.each([
  ['missing', () => Promise.reject(new Error('404'))],
  ['empty', () => []],
  ['not a list', () => '<html>'],
  ['cut short', (lines) => lines.map((line) => line.slice(0, 50))],
  ['off the globe', (lines) => lines.map((line) => line.replace('34.', '94.'))],
  ['on no channel', (lines) => lines.map((line) => line.replace('|35|', '|99|'))],
])('a listed tile that is %s fails the lookup, and is read again on a retry', async (_, damage) => {
  let isDamaged = true;
  const data = async (name) =>
    isDamaged && name === 'stations/33_-120' ? damage(await realData(name)) : realData(name);
  await expect(find(data, LOS_ANGELES)).rejects.toThrow(DataError);
  isDamaged = false;
  expect(await find(data, LOS_ANGELES)).toEqual(await find(realData, LOS_ANGELES));
});
