import { distanceKm } from '@/core/base/geo';
import { terrainLevelsDbm } from '@/core/propagation/terrainLevel';
import { findTransmitters } from '@/core/stations/lookup';
import { loadTerrain } from '@/core/terrain/terrain';
import { antennaFinder } from '../../tools/stations/antennaHeight';
import { readTable } from '../../tools/stations/table';
import { groundOf, readGrids } from '../../tools/terrain/grids';
import { readCsv, realData, referencePath } from '../support/data';

const unpack = (dms) => Math.floor(dms / 1e4) + (Math.floor(dms / 100) % 100) / 60 + (dms % 100) / 3600;

/** Our height less the filed one, sorted, for stations still on their site of the 2017 repack plan. */
function heightErrorsM(basis) {
  const rows = readTable().rows.map((row) => ({ ...row, antennaM: null }));
  const antennaOf = antennaFinder(rows, groundOf(readGrids()));
  const errorsM = readCsv(referencePath('fcc/post_auction_parameters.csv')).flatMap((filed) => {
    const site = { lat: unpack(filed.Lat), lon: -unpack(filed.Lon) };
    const row = rows.find(
      (one) => one.facility === filed.FacID && one.status === 'licensed' && distanceKm(one, site) < 0.3,
    );
    const antenna = row && antennaOf(row);
    return antenna?.antennaBasis === basis ? antenna.antennaM - filed.RCAMSL : [];
  });
  return errorsM.sort((a, b) => a - b);
}

test.each([
  ['haat', 1400, -25, 35],
  ['estimated', 250, -75, 250],
])(
  'nine in ten heights of basis "%s" are close to the filed ones, and err high',
  (basis, count, lowM, highM) => {
    const errorsM = heightErrorsM(basis);
    const percentile = (share) => errorsM[Math.floor(share * errorsM.length)];
    expect(errorsM.length).toBeGreaterThan(count);
    expect(percentile(0.05)).toBeGreaterThan(lowM);
    expect(percentile(0.5)).toBeGreaterThan(0);
    expect(percentile(0.95)).toBeLessThan(highM);
  },
);

test('every licensed Canadian transmitter from TV 7 up is found at its site, at no less than its power', async () => {
  const licensed = readCsv(referencePath('fcc/canada-tv.csv')).filter(({ channel }) => channel >= 7);
  const missed = [];
  for (const row of licensed) {
    const site = { lat: Number(row.lat), lon: Number(row.lon) };
    const { transmitters } = await findTransmitters(realData, site, 0.2);
    const covers = ({ channel, erpKw, status, unconfirmed }) =>
      channel === Number(row.channel) && erpKw >= row.erpKw && status === 'licensed' && !unconfirmed;
    if (!transmitters.some(covers)) missed.push(row.callsign);
  }
  expect(licensed.length).toBeGreaterThan(400);
  expect(missed).toEqual([]);
});

test('every channel seen at a measured site has a station at −100 dBm or more', async () => {
  const seen = readCsv(referencePath('scans/measured-channels.csv')).filter(
    (row) => row.lat && row.seen === 'yes',
  );
  const missed = [];
  for (const row of seen) {
    const site = { lat: Number(row.lat), lon: Number(row.lon) };
    const { transmitters } = await findTransmitters(realData, site, 160);
    const onChannel = transmitters.filter(({ channel }) => channel === Number(row.channel));
    const levelsDbm = terrainLevelsDbm(await loadTerrain(realData, site, 160), site, onChannel);
    if (!levelsDbm.some((levelDbm) => levelDbm >= -100)) missed.push(row);
  }
  expect(seen.length).toBeGreaterThan(50);
  expect(missed).toEqual([]);
});
