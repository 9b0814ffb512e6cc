import { readFileSync } from 'node:fs';
import { readTable } from '../../tools/stations/table';
import { readTvQuery } from '../../tools/stations/tvQuery';
import { referencePath } from '../support/data';

const read = (name) => readTvQuery(readFileSync(referencePath(`fcc/samples/${name}.txt`)));

test("the FCC's own rows for Rhode Island are read, less the two applications", () => {
  const { rows, leftOut, unreadable } = read('tvq_ri');
  expect([rows.length, leftOut, unreadable]).toEqual([17, 2, []]);
  expect(rows.filter(({ status }) => status === 'cp')).toHaveLength(9);
  expect(rows.every(({ antennaM }) => antennaM > 0)).toBe(true);
  const permit = rows.find(({ callsign }) => callsign === 'W36GA-D');
  expect(permit).toMatchObject({ kind: 'low-power', erpKw: 0.25, haatM: null });
});

test('a row read from the query equals the same station in the table', () => {
  const isWjar = ({ callsign }) => callsign === 'WJAR';
  const { antennaM: _, ...inTable } = readTable().rows.find(isWjar);
  expect(read('tvq_ri').rows.find(isWjar)).toMatchObject(inTable);
});

test('a radius query is read too, and temporary authority counts as a licence', () => {
  expect(read('tvq_denver_radius').rows.map(({ channel, status }) => `${channel} ${status}`)).toEqual([
    '2 licensed',
    '3 cp',
    '34 licensed',
    '35 licensed',
    '35 licensed',
  ]);
});
