import fc from 'fast-check';
import { realData } from '../../../tests/support/data';
import { destination } from '../base/geo';
import { channelCentreMHz } from '../regions/channels';
import { findTransmitters } from '../stations/lookup';
import { loadTerrain } from '../terrain/terrain';
import { pathProfile, terrainLevelsDbm } from './terrainLevel';
import { worstCaseDbm } from './worstCase';

const OPEN_SEA = { lat: 30, lon: -140 };
const LOOKOUT_MOUNTAIN = { lat: 39.7328, lon: -105.2361, channel: 25, erpKw: 1000, antennaM: 2340 };

async function estimate(receiver, transmitter) {
  const terrain = await loadTerrain(realData, receiver, 160);
  const [levelDbm] = terrainLevelsDbm(terrain, receiver, [transmitter]);
  return { levelDbm, ...pathProfile(terrain, receiver, transmitter) };
}

test('the worst case is free space less 10 dB, from no nearer than 100 m', () => {
  expect(worstCaseDbm(1000, 25, 100)).toBeCloseTo(90 - (32.44 + 40 + 54.632) - 10, 2);
  expect(worstCaseDbm(1, 7, 0)).toBe(worstCaseDbm(1, 7, 0.1));
});

test('over the sea a station sinks below the horizon', async () => {
  const at = (km) =>
    estimate(destination(OPEN_SEA, 0, km), { ...OPEN_SEA, channel: 25, erpKw: 1000, antennaM: 400 });
  const [near, far] = [await at(10), await at(150)];
  expect(near).toMatchObject({ lineOfSight: true, antennaM: 400, receiverM: 2 });
  expect(near.levelDbm).toBeCloseTo(worstCaseDbm(1000, 25, 10) + 12.2, 1);
  expect(far.lineOfSight).toBe(false);
  expect(far.levelDbm).toBeLessThan(worstCaseDbm(1000, 25, 150) - 30);
  // The bulge at mid-path is 75² km² over twice the effective radius of 8,931 km.
  expect(Math.max(...far.groundM)).toBeCloseTo(315, 0);
});

test('the Rockies hide a station that the plains receive', async () => {
  const east = await estimate(destination(LOOKOUT_MOUNTAIN, 90, 25), LOOKOUT_MOUNTAIN);
  const west = await estimate(destination(LOOKOUT_MOUNTAIN, 270, 60), LOOKOUT_MOUNTAIN);
  expect([east.lineOfSight, west.lineOfSight]).toEqual([true, false]);
  expect(east.groundM[0]).toBeGreaterThan(east.groundM.at(-1));
  expect(west.levelDbm).toBeLessThan(east.levelDbm - 40);
});

test('any path, even of no length or from a buried antenna, gives a level no stronger than free space', async () => {
  const lengths = fc.oneof(
    fc.constantFrom(0, 0.001),
    fc.integer({ min: 1, max: 1600 }).map((tenths) => tenths / 10),
  );
  const stations = fc.record({
    channel: fc.integer({ min: 7, max: 36 }),
    antennaM: fc.integer({ min: -100, max: 4000 }),
  });
  await fc.assert(
    fc.asyncProperty(
      fc.constantFrom(OPEN_SEA, LOOKOUT_MOUNTAIN),
      lengths,
      fc.nat(359),
      stations,
      async (site, km, heading, station) => {
        const { levelDbm, lengthKm } = await estimate(destination(site, heading, km), {
          ...site,
          ...station,
          erpKw: 1,
        });
        const freeSpaceDb = 32.4 + 20 * Math.log10(lengthKm * channelCentreMHz(station.channel));
        expect(levelDbm).toBeLessThanOrEqual(62.15 - freeSpaceDb + 1e-9);
        expect(levelDbm).toBeGreaterThan(-250);
      },
    ),
    { seed: 1, numRuns: 500 },
  );
});

test('sharing the work on a mast changes no level', async () => {
  const provo = { lat: 40.23, lon: -111.66 };
  const { transmitters } = await findTransmitters(realData, provo, 160);
  const terrain = await loadTerrain(realData, provo, 160);
  expect(transmitters.length).toBeGreaterThan(100);
  expect(terrainLevelsDbm(terrain, provo, transmitters)).toEqual(
    transmitters.flatMap((one) => terrainLevelsDbm(terrain, provo, [one])),
  );
});
