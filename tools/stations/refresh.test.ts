import { copyFileSync, readFileSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:http';
import { join } from 'node:path';
import { scratchFolder, tool } from '../../tests/support/tool';
import { readTable, TABLE_PATH } from './table';

const folder = scratchFolder();
const table = join(folder, 'transmitters.csv');
const { rows } = readTable();
const fccRows = rows.filter(({ source }) => source === 'fcc');
const SERVICES = { 'full-power': 'DTV', 'class-a': 'DCA', 'low-power': 'LPD', translator: 'LPT' };

function coordinate(degrees, letters) {
  const seconds = Math.round(Math.abs(degrees) * 3600 * 1e4) / 1e4;
  return [
    letters[degrees < 0 ? 1 : 0],
    Math.floor(seconds / 3600),
    Math.floor(seconds / 60) % 60,
    (seconds % 60).toFixed(4),
  ];
}

/** A table row as the TV Query prints it. */
function lineOf(row) {
  const pieces = Object.assign(new Array(42).fill('-'), {
    0: '',
    1: row.callsign,
    3: row.service ?? SERVICES[row.kind],
    4: row.channel,
    41: '',
    9: { cp: 'CP', licensed: 'LIC' }[row.status] ?? row.status,
    10: row.city,
    11: row.state,
    12: row.country,
    14: `${row.erpKw} kW`,
    16: row.haatM ?? '0.0',
    18: row.facility,
    31: `${row.antennaM ?? '0.'} m`,
  });
  pieces.splice(19, 8, ...coordinate(row.lat, 'NS'), ...coordinate(row.lon, 'EW'));
  return `${pieces.join(' |').trimStart()}\n`;
}

const queryOf = (some) => some.map(lineOf).join('');
const wholeQuery = queryOf(fccRows);
const withKtla = (change) => fccRows.map((row) => (row.callsign === 'KTLA' ? { ...row, ...change } : row));
const ktla = () => readTable(table).rows.find(({ callsign }) => callsign === 'KTLA');
const run = tool('stations/refresh.ts');
const refresh = (...args) => run('--table', table, ...args);

function refreshFromCopy(text, dateArgs = ['--date', '2025-01-02']) {
  writeFileSync(join(folder, 'copy.txt'), text);
  return refresh('--from', join(folder, 'copy.txt'), ...dateArgs);
}

/** Gives each request the next answer, and the last one from then on. */
async function refreshFromServer(answers, ...args) {
  const agents = [];
  const server = createServer((request, response) => {
    answers[Math.min(agents.push(request.headers['user-agent']), answers.length) - 1](response);
  });
  await new Promise((listening) => server.listen(0, '127.0.0.1', listening));
  const result = await refresh('--url', `http://127.0.0.1:${server.address().port}/`, ...args);
  server.closeAllConnections();
  server.close();
  return { ...result, agents };
}

const send =
  (body, status = 200) =>
  (response) =>
    response.writeHead(status).end(body);
const hangUp = (response) => response.write(wholeQuery.slice(0, 1e5), () => response.destroy());
const stall = (response) => response.write(wholeQuery.slice(0, 1e5));

function expectRefused(result, message) {
  expect(result).toMatchObject({ failed: true, stderr: expect.stringMatching(message) });
  expect(readFileSync(table).equals(readFileSync(TABLE_PATH))).toBe(true);
}

beforeEach(() => copyFileSync(TABLE_PATH, table));

test('a download outlasts a busy server and a dropped connection, and the same data changes only the date', async () => {
  const result = await refreshFromServer([send('Busy', 503), hangUp, send(wholeQuery)]);
  expect(result.stdout).toContain('Added: 0\nRemoved: 0\nChanged: 0');
  expect(result.stderr).toContain('1 MB');
  expect(result.agents).toEqual(new Array(3).fill(expect.stringMatching(/^micplan\/\d/)));
  expect(Date.now() - Date.parse(readTable(table).dataSnapshot)).toBeLessThan(25 * 3600e3);
  expect(readTable(table).rows).toEqual(rows);
});

test('a server that always stalls runs into --timeout, and leaves the table alone', async () => {
  expectRefused(await refreshFromServer([stall], '--timeout', '0.1'), /download failed.*timeout/);
});

test.each([
  ['a refusal', send('Forbidden', 403), /download failed.*403/],
  ['a dropped connection', hangUp, /download failed/],
  ['an error page sent as a success', send('<html>Down for maintenance</html>'), /no TV Query rows/],
  ['an empty answer', send(''), /no TV Query rows/],
])('%s leaves the table alone', async (_, answer, message) => {
  expectRefused(await refreshFromServer([answer]), message);
});

test.each([
  ['ends in mid-line', wholeQuery.slice(0, -40), /Line \d+ .* cut off/],
  ['is half there', queryOf(fccRows.slice(0, 4000)), /too few rows: 4000/],
  ['lacks a channel', queryOf(fccRows.filter(({ channel }) => channel !== 36)), /on channel 36: 0/],
  ['lacks a state', queryOf(fccRows.filter(({ state }) => state !== 'WY')), /in WY: 0/],
  ['has no country in its place', wholeQuery.replaceAll('|US ', '|12 '), /country from "12"/],
  ['gives power in another unit', wholeQuery.replaceAll(' kW', ' W'), /Line 1 .*erpKw from ".* W"/],
])('a copy that %s leaves the table alone', async (_, text, message) => {
  expectRefused(await refreshFromCopy(text), message);
});

test.each([[[]], [['--date', '01/02/2025']], [['--date', '2025-02-30']], [['--date', '2999-01-01']]])(
  'a saved copy needs a real date, not %j',
  async (dateArgs) => expectRefused(await refreshFromCopy(wholeQuery, dateArgs), /YYYY-MM-DD/),
);

test('it reports what changed, and keeps Canada, Mexico and filed heights', async () => {
  const [gone, ...rest] = withKtla({ antennaM: 1880 });
  const sample = { ...rest[0], facility: '1', country: 'US', channel: 21 };
  const { stdout } = await refreshFromCopy(
    queryOf([
      ...rest,
      { ...sample, callsign: 'WSMP', service: 'TX' },
      { ...sample, callsign: 'WAPP', status: 'APP' },
      { ...sample, callsign: 'WOLD', channel: 43 },
      { ...sample, callsign: 'NUEVO', country: 'MX' },
    ]),
  );
  expect(stdout).toContain(`Added: 1 (WSMP on 21)\nRemoved: 1 (${gone.callsign} on ${gone.channel})`);
  expect(stdout).toContain('Changed: 1 (KTLA on 35)\nLeft out: 3');
  expect(stdout).toContain('Unknown FCC service TX');
  expect(readTable(table).dataSnapshot).toBe('2025-01-02');

  expect((await refreshFromCopy(queryOf(withKtla({ antennaM: null })))).failed).toBe(false);
  expect(ktla().antennaM).toBe(1880);
  const borderRows = (all) => all.filter(({ source }) => source !== 'fcc');
  expect(new Set(borderRows(rows).map(({ country }) => country))).toEqual(new Set(['CA', 'MX']));
  expect(borderRows(readTable(table).rows)).toEqual(borderRows(rows));
});

test('a station with an unreadable row is reported and not lost', async () => {
  const before = ktla();
  const { stdout } = await refreshFromCopy(queryOf(withKtla({ status: 'XYZ' })));
  expect(stdout).toMatch(/Line \d+ \(KTLA\): can't read status from "XYZ"/);
  expect(ktla()).toEqual(before);
});
