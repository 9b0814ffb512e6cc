import { readFileSync } from 'node:fs';
import fc from 'fast-check';
import {
  POINTS,
  lines,
  mhz,
  comma,
  group,
  PLAIN,
  UNSIGNED,
  WSM_RELATIVE,
  RTL_POWER,
  SOAPY_POWER,
  RF_EXPLORER,
  CUMULATIVE,
  sdb2,
  sdb3,
} from '../../../tests/support/scanFiles';
import { scanCsv } from '../../../tests/support/scans';
import { formatDate } from '../base/format';
import { finish } from '../base/steps';
import { readScan } from './readScan';
import { summariseScan } from './summariseScan';
import { toScanFile } from './toScanFiles';

const NOW = '2027-01-06T12:00:00.000Z';
const read = (input) => finish(readScan(input, 'scan.csv'));
const pairs = (trace) =>
  Array.from(trace.levels, (level: number, i) => [
    Math.round(trace.frequenciesHz[i] / 1000),
    +level.toFixed(2),
  ]);

test.each([
  ['MHz', PLAIN],
  ['kHz', lines((khz, level) => `${khz},${level}`)],
  ['Hz with padding and trailing commas', lines((khz, level) => `${khz * 1000},  ${level},`)],
  ['tabs and CRLF', PLAIN.replace(/,/g, '\t').replace(/\n/g, '\r\n')],
  ['bare carriage returns', PLAIN.replace(/\n/g, '\r')],
  ['spaces', lines((khz, level) => `  ${mhz(khz)}   ${level}`)],
  ['semicolons and decimal commas', lines((khz, level) => `${comma(khz / 1000)};${comma(level)}`)],
  ['commas for both', lines((khz, level) => `${comma(mhz(khz))},${comma(level.toFixed(1))}`)],
  ['commas for both, with no zero fractions', lines((khz, level) => `${comma(khz / 1000)},${comma(level)}`)],
  ['commas for both, in Hz', `Hz,dBm\n${lines((khz, level) => `${khz * 1000},${comma(level)}`)}`],
  [
    'an RF Explorer sweep with commas for both',
    `${RF_EXPLORER}Sweep,Date,Time,Milliseconds,${POINTS.map(([khz]) => comma(`0${mhz(khz)}`))}\n` +
      `0,2016-05-28,10:00:00,.282,${POINTS.map(([, level]) => comma(level))}\n`,
  ],
  ['units in their own columns', lines((khz, level) => `${khz * 1000},Hz,${level},dBm`)],
  ['dBuV in its own column', lines((khz, level) => `${khz * 1000},Hz,${level + 107},dBuV`)],
  [
    'dBuV named in a preamble',
    `x-Unit;Hz;\ny-Unit;dBuV;\nValues;481;\n${lines((khz, level) => `${khz * 1000};${level + 107};`)}`,
  ],
  ...[
    ['seconds since 1970', (i) => 1_700_000_000 + i],
    ['milliseconds since 1970', (i) => 1_700_000_000_000 + i * 500],
    ['one time for the sweep', () => 1_700_000_000],
    ['elapsed milliseconds', (i) => i * 13],
    ['a date in words', () => 'Jan 6 2026 10:00:00'],
  ].map(([clock, timeAt]: [string, (row: number) => unknown]) => [
    `a first column of ${clock}`,
    lines((khz, level, i) => `${timeAt(i)},${mhz(khz)},${level}`),
  ]),
  ['tinySA traces parted by spaces', lines((khz, level) => `${khz * 1000}, ${level - 9} ${level} 0.00`)],
  ['those traces saved by a spreadsheet', lines((khz, level) => `"${khz}E3";"${level - 9} ${level} "`)],
  ['a column for each of 100 sweeps', lines((khz, level) => `${khz},${Array(99).fill(level - 9)},${level}`)],
  ['quotes and grouped Hz', lines((khz, level) => `"${group(khz * 1000, ',')}","${level}"`)],
  ['Hz grouped by points', lines((khz, level) => `${group(khz * 1000, '.')};${comma(level)}`)],
  ['kHz grouped by spaces', lines((khz, level) => `${group(khz, '\u202f')};${comma(level)}`)],
  [
    'scientific notation',
    lines((khz, level) => `${(khz * 1000).toExponential(6)},${level.toExponential(4)}`),
  ],
  ['a Unicode minus', Buffer.from(PLAIN.replace(/-/g, '−'))],
  ['units in the cells', lines((khz, level) => `${mhz(khz)} MHz,${level} dBm`)],
  ['full-width digits', PLAIN.replace(/[-.\d]/g, (c) => String.fromCharCode(c.charCodeAt(0) + 0xfee0))],
  ['UTF-16', Buffer.from(`\ufeff${PLAIN}`, 'utf16le')],
  ['a pasted byte-order mark', `\ufeff${PLAIN}`],
  [
    'a sep line, a title and a footer',
    `sep=,\n"Stage 4\nPoints,481\n\nFrequency (MHz),Level\n${PLAIN}End,\n`,
  ],
  [
    'TTi lines that hold numbers',
    `Model Type: PSA2702,\nFixed Offset: Off,-010.0dB,\nGraticule Shift: 08,\n${PLAIN}`,
  ],
  ['rows out of order', lines((khz, level) => `${khz},${level}`, [...POINTS].reverse())],
  ['repeated sweeps', lines((khz, level) => `${mhz(khz)},${level - 5}`) + PLAIN],
  ['row numbers', lines((khz, level, i) => `${i + 1},${khz},${level}`)],
  ['level before frequency', `dBm,GHz\n${lines((khz, level) => `${level},${khz / 1e6}`)}`],
  ['tinySA traces', lines((khz, level) => `${khz * 1000}, ${level - 9}, ${level}, 0.00`)],
  [
    'dBµV',
    Buffer.from(`Frequency,Level (dBµV)\n${lines((khz, level) => `${mhz(khz)},${level + 107}`)}`, 'latin1'),
  ],
  ...[
    ['Power (mW)', (dbm) => 10 ** (dbm / 10)],
    ['Level [W]', (dbm) => 10 ** (dbm / 10 - 3)],
    ['power_pW', (dbm) => 10 ** (dbm / 10 + 9)],
    ['Amplitude (V)', (dbm) => 10 ** ((dbm - 13) / 20)],
    ['Level (µV)', (dbm) => 10 ** ((dbm + 107) / 20)],
    ['Level V', (dbm) => dbm],
  ].map(([heading, convert]: [string, (dbm: number) => number]) => [
    `levels headed ${heading}`,
    `Frequency (MHz),${heading}\n${lines((khz, level) => `${mhz(khz)},${convert(level).toPrecision(6)}`)}483,${heading === 'Level V' ? '' : 0}\n`,
  ]),
  ['a last row cut inside its level', `${PLAIN}482.025,-1`],
  ['a last row cut inside its frequency', `${PLAIN}48`],
  ['missing values', `${PLAIN}483,-inf\n484,-1.#J\n485,-140\n486,NaN\n487,\n488,#N/A\n489,#DIV/0!\n`],
])('reads %s', (_, input) => {
  const trace = read(input);
  expect(pairs(trace)).toEqual(POINTS);
  expect(trace.calibrated).toBe(true);
});

test.each([
  ['Sennheiser WSM CSV', WSM_RELATIVE, false, 'One trace', [470000, 0, 470025, 20, 470050, 1]],
  [
    'Sennheiser WSM CSV',
    WSM_RELATIVE.replace('dB', 'dBm'),
    false,
    'One trace',
    [470000, 0, 470025, 20, 470050, 1],
  ],
  [
    'Frequency and level CSV',
    SOAPY_POWER,
    false,
    'One trace',
    [470000, -99, 470100, -98, 470200, -97, 470300, -80],
  ],
  [
    'Frequency and level CSV',
    '470,-99,-90,nan\n471,-80,-98,nan\n',
    true,
    '2 traces',
    [470000, -90, 471000, -80],
  ],
  [
    'Workbench .sdb3',
    Buffer.from(
      sdb3([-995, -1400, -800])
        .toString('latin1')
        .replace('@Swp', '\xff'.repeat(4))
        .replace('-1400', '-9999'),
      'latin1',
    ),
    true,
    'One sweep',
    [470000, -99.5, 470050, -80],
  ],
  ['rtl_power', RTL_POWER, false, '2 sweeps', [470200, -20, 470400, -19]],
  [
    'hackrf_sweep',
    '"Jun 17, 2026", 3:55 PM, 470000000, 472000000, 1000000.00, 20, -70, -60\nDone: 1 sweep in 0.1 s\n',
    false,
    'One sweep',
    [470500, -70, 471500, -60],
  ],
  ['RF Explorer cumulative CSV', CUMULATIVE, true, '2 sweeps', [470000, -99, 470500, -90.5]],
  ['RF Explorer cumulative CSV', `${RF_EXPLORER}0,-99,-90\n`, true, 'One sweep', [470000, -99, 470500, -90]],
  [
    'QSpectrumAnalyzer CSV',
    'x0000,y0000,x0001,y0001\n470e6,-99,480e6,-80\n471e6,-98,,\n',
    false,
    '2 traces',
    [470000, -99, 471000, -98, 480000, -80],
  ],
  ['Workbench .sdb2', sdb2([-99, -140, -80], [-90, -140, -85]), true, '2 traces', [470000, -90, 470050, -80]],
  [
    'Workbench .sdb2',
    sdb2([-99, -98, -104]).split('04</v>')[0],
    true,
    'One trace',
    [470000, -99, 470025, -98],
  ],
  [
    'Workbench .sdb3',
    sdb3([-995, -1400, -800], [-900, -1400, -850]),
    true,
    '2 sweeps',
    [470000, -90, 470050, -80],
  ],
])('reads %s (%#)', (format, input, calibrated, note, expected) => {
  const trace = read(input);
  expect(trace).toMatchObject({ format, calibrated, note: expect.stringContaining(note) });
  expect(pairs(trace).flat()).toEqual(expected);
});

test.each(['anritsu.spa', 'tinysa-two-traces.csv'])('%s has television on 16 and 19 only', (name) => {
  const summary = summariseScan([read(readFileSync(`tests/fixtures/scans/${name}`))], NOW);
  expect(summary).toMatchObject({ points: 241, lowMHz: 470, highMHz: 518, calibrated: true });
  const having = (state) => summary.channels.flatMap((row) => (row.state === state ? row.channel : []));
  expect(having('occupied')).toEqual([16, 19]);
  expect(having('clear')).toEqual([14, 15, 17, 18, 20, 21]);
});

test('reads the last of 1,024 columns', () => {
  const wide = lines((khz) => `${khz},${Array(1022).fill(-105)},-60`, POINTS.slice(0, 12));
  expect([...read(wide).levels]).toEqual(Array(12).fill(-60));
});

test.each([
  ['Date/Time;2026-03-09 23:30:00', undefined, '9 Mar 2026'],
  ['Date/Time;09-03-2026 02-44-57 PM', [2026, 10, 1], '9 Mar 2026'],
  ['DATE=2026-03-09-01-14-30-00', undefined, '9 Mar 2026'],
  ['Saved Mon Mar 9 2026', undefined, '9 Mar 2026'],
  ['Date;9 March 2026', undefined, '9 Mar 2026'],
  ['For the gala of 2026-12-31\nDate: 3/9/2026', undefined, '9 Mar 2026'],
  ['Date: 3/9/2026', [2026, 8, 3], '3 Sep 2026'],
  ['Date: 23/9/2026', undefined, '23 Sep 2026'],
  ['Date: 2031-01-01', [2026, 8, 3], '3 Sep 2026'],
  ['Date: 2000-01-01', [2026, 8, 3], '3 Sep 2026'],
  ['Date: 2026-02-30', undefined, '6 Jan 2027'],
  ['Calibration date: 2019-05-01', [2026, 8, 3], '3 Sep 2026'],
  ['Stage left', [2031, 0, 1], '6 Jan 2027'],
])('a file headed %j, modified %j, is of %s', (heading, modified: [number, number, number], day) => {
  const modifiedAt = modified && new Date(...modified).toISOString();
  const trace = read(`${heading}\n470,-99\n470.1,-98\n470.2,-99\n`);
  expect(formatDate(toScanFile({ ...trace, modifiedAt }, NOW).scannedAt)).toBe(day);
});

test('says how many rows inside the table had no frequency', () => {
  const damaged = PLAIN.replace('475.000', '').replace('476.000', 'error');
  expect(read(`${damaged}Peak,-60\n`).note).toBe('One trace. Skipped 2 rows with no frequency');
  expect(read(`${PLAIN}\nFrequency,Level\n${PLAIN}Peak,-60\n`).note).toBe('One trace');
});

test('tells row numbers from whole megahertz when every level is whole', () => {
  const whole = POINTS.map(([khz, level]): [number, number] => [khz, Math.round(level)]);
  expect(pairs(read(lines((khz, level, i) => `${i + 1},${khz},${level}`, whole)))).toEqual(whole);
  expect(pairs(read(lines((khz, level) => `${comma(mhz(khz))},${level}`, whole)))).toEqual(whole);
});

test('reads high positive levels once their heading says dB', () => {
  expect(pairs(read(`MHz,dB\n${UNSIGNED}`))).toEqual(POINTS.map(([khz, level]) => [khz, -level]));
});

test('takes unlabelled levels that cannot be dBm as relative', () => {
  expect(read(scanCsv({ floorDbm: 5, highKhz: 480_000 })).calibrated).toBe(false);
});

test('reports progress that rises to 1, and splits no character between pieces', () => {
  const bytes = Buffer.from(scanCsv({ stepKhz: 5 }).replace(/-/g, '−'));
  const progress = [...readScan(bytes, 'scan.csv')];
  expect(progress.length).toBeGreaterThan(bytes.length / 20_000);
  expect(progress).toEqual([...progress].sort((a, b) => a - b));
  expect(progress.pop()).toBe(1);
  expect(read(bytes).levels).toHaveLength(27_601);
});

test('the order of rows never matters', () => {
  fc.assert(
    fc.property(fc.shuffledSubarray(POINTS, { minLength: POINTS.length }), (shuffled) => {
      expect(pairs(read(lines((khz, level) => `${khz},${level}`, shuffled)))).toEqual(POINTS);
    }),
    { seed: 1, numRuns: 15 },
  );
});
