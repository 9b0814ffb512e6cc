import fc from 'fast-check';
import { distanceKm } from '@/core/base/geo';
import { transmittersOf } from './buildStations';
import { contourRadiusKm } from './contour';
import { mergeShared } from './merge';
import { readTable, rowId } from './table';

const { rows } = readTable();
const all = transmittersOf(rows);
const host = {
  ...rows[0],
  facility: '2',
  callsign: 'KBIG',
  kind: 'full-power',
  status: 'licensed',
  source: 'fcc',
  channel: 20,
  erpKw: 500,
  haatM: 300,
  antennaM: null,
  lat: 37.69,
  lon: -97.34,
};
const guest = { ...host, facility: '1', callsign: 'KWEE-CD', kind: 'class-a', lat: 37.6901 };

test('ids are unique, and do not depend on the order of the table', () => {
  const ids = all.map(({ id }) => id).sort();
  expect(new Set(ids).size).toBe(all.length);
  const reversed = rows.filter(({ channel }) => channel >= 7).reverse();
  expect(mergeShared(reversed).map(rowId).sort()).toEqual(ids);
});

test('every filing is covered by a transmitter at least as strong, and every licence by a licence', () => {
  const onChannel = {};
  for (const one of all) (onChannel[one.channel] ??= []).push(one);
  const covers = (row) => (one) =>
    one.erpKw >= row.erpKw &&
    (one.haatM ?? -Infinity) >= (row.haatM ?? -Infinity) &&
    (one.status === 'licensed' || row.status === 'cp') &&
    distanceKm(one, row) <= 0.2;
  expect(rows.filter((row) => row.channel >= 7 && !onChannel[row.channel].some(covers(row)))).toEqual([]);
});

test('licensed UHF stations alone have a contour, and a 160 km search finds every one that matters', () => {
  const isWrong = ({ status, channel, contourKm }) =>
    status === 'licensed' && channel >= 14 ? !(contourKm > 0 && contourKm + 4 <= 160) : contourKm !== null;
  expect(all.filter(isWrong)).toEqual([]);
});

test('stations on one transmitter count once, at the greatest power and height', () => {
  expect(transmittersOf([{ ...guest, haatM: 320 }, host, { ...host, erpKw: 90 }])).toMatchObject([
    { callsign: 'KBIG', service: 'TV', sharedWith: ['KWEE-CD'], erpKw: 500, haatM: 320 },
  ]);
});

test('a permit at a licensed transmitter counts only if it is stronger or higher', () => {
  const statuses = (change) =>
    transmittersOf([{ ...host, status: 'cp', ...change }, host]).map((one) => `${one.status} ${one.erpKw}`);
  expect(statuses({})).toEqual(['licensed 500']);
  expect(statuses({ erpKw: 900 })).toEqual(['licensed 500', 'cp 900']);
  expect(statuses({ haatM: 400 })).toEqual(['licensed 500', 'cp 500']);
});

test('a height is the filed one, or follows from the HAAT, a neighbour or the ground', () => {
  const unfiled = { ...guest, haatM: null };
  const [byHaat, filed, neighbour, lone] = transmittersOf([
    { ...host, erpKw: 900 },
    { ...unfiled, erpKw: 800, channel: 21, antennaM: 450 },
    { ...unfiled, erpKw: 700, channel: 22 },
    { ...unfiled, erpKw: 600, channel: 23, lat: 37.75 },
  ]);
  // Wichita stands about 400 m above the sea.
  expect(byHaat).toMatchObject({ antennaBasis: 'haat', antennaM: expect.closeTo(700, -1.5) });
  expect(filed).toMatchObject({ antennaBasis: 'filed', antennaM: 450, haatM: null });
  expect(neighbour).toMatchObject({ antennaBasis: 'estimated', antennaM: byHaat.antennaM });
  expect(lone).toMatchObject({ antennaBasis: 'estimated', antennaM: expect.closeTo(550, -1.5) });
});

test('a contour never shrinks with more power or height', () => {
  const erpKw = fc.double({ min: 0.001, max: 1000, noNaN: true });
  const haatM = fc.integer({ min: -500, max: 2000 });
  fc.assert(
    fc.property(erpKw, haatM, (erp, haat) => {
      expect(contourRadiusKm(erp * 1.1, haat)).toBeGreaterThan(contourRadiusKm(erp, haat));
      expect(contourRadiusKm(erp, haat + 50)).toBeGreaterThanOrEqual(contourRadiusKm(erp, haat));
    }),
    { seed: 1 },
  );
});
