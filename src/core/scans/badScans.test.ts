import { gzipSync } from 'node:zlib';
import fc from 'fast-check';
import {
  POINTS,
  lines,
  PLAIN,
  UNSIGNED,
  WSM_RELATIVE,
  RTL_POWER,
  CUMULATIVE,
  sdb2,
  sdb3,
} from '../../../tests/support/scanFiles';
import { scanCsv } from '../../../tests/support/scans';
import { InputError } from '../base/errors';
import { finish } from '../base/steps';
import { checkScanSize, MAX_SCAN_BYTES } from './limits';
import { readScan } from './readScan';
import { scanFileSchema } from './scanFile';
import { summariseScan } from './summariseScan';
import { toScanFile } from './toScanFiles';

const NOW = '2027-01-06T12:00:00.000Z';
const read = (input) => finish(readScan(input, 'scan.csv'));

test.each([
  [`${PLAIN}500.250.000,-90\n`, 'scan.csv: Line 482: "500.250.000" is not a frequency.'],
  ['500.250.000,-90.5\n500.275.000,-91\n', 'Line 1: "500.250.000"'],
  [`${PLAIN}482.025,loud\n`, 'Line 482: "loud" is not a signal level'],
  [`${PLAIN}482025,-90\n`, 'Line 482: "482025" is not in the same unit'],
  [`${scanCsv().replace(/\n/g, '\r\n')}1.2.3,-90`, 'Line 5522:'],
  [sdb2([-99, 'x', -80]), 'Line 6: "x"'],
  [sdb2([-99, -80]), '2 levels for 3 frequencies'],
  [sdb3([1, 2, 3]).toString(), 'pick it instead of pasting it'],
  [sdb3([1, 2, 3, 4]), 'damaged'],
  [UNSIGNED, 'no minus signs'],
  [`Freq,RSSI\n${UNSIGNED}`, 'no minus signs'],
  [`MHz,dBm\n${UNSIGNED}`, 'no minus signs'],
  [`# Hz S RI R 50\n${lines((khz) => `${khz * 1000} 0.5 -0.25`)}`, 'S-parameters'],
  [
    `Sweep,${POINTS.map(([khz]) => khz)}\n${[0, 1, 2].map((sweep) => `${sweep},${POINTS.map(([, level]) => level)}\n`).join('')}`,
    'run along a row',
  ],
  [WSM_RELATIVE.replace(/^47\d+/gm, ''), 'not a scan'],
  ['', 'it is empty'],
  [lines((khz) => `${khz},${Array(1100).fill(-105)},-60`, POINTS.slice(0, 12)), 'over 1,024 columns'],
  [`${PLAIN}482.025,${Array(1024).fill(-105)}\n`, 'over 1,024 columns'],
  [Buffer.from('"RFExplorer PC Client - Format v001\0\0'), 'export it as CSV'],
  ['<ANRITSU>\nP_0=-99 , 470 MHz\nP_1=-98\nP_2=-99 , 471 MHz\n', 'Line 3: "P_1=-98"'],
  ['Dear all,\nthe call is at 6.', 'not a scan'],
  ['476.350\n477.125\n501.900\n', 'not a scan'],
  ['476,35\n477,1\n501,9\n', 'not a scan'],
  ['Boom,476.350,-20\nLav,477.125,-30\n', 'not a scan'],
  ['<html><body>Not found</body></html>', 'no Workbench scan data'],
  ['470,-140\n471,-inf\n472,-140\n', 'no measured levels'],
  ['1,'.repeat(600_000), 'over a million characters'],
])('refuses bad input (%#)', (input, message) => {
  expect(() => read(input)).toThrow(InputError);
  expect(() => read(input)).toThrow(message);
});

test('refuses a file past the limit before reading any of it', () => {
  expect(MAX_SCAN_BYTES).toBeGreaterThanOrEqual(50e6);
  expect(() => checkScanSize(MAX_SCAN_BYTES, 'big.csv')).not.toThrow();
  expect(() => readScan(new Uint8Array(MAX_SCAN_BYTES + 1), 'big.csv').next()).toThrow('at most 64 MB');
});

test('says to export a compressed .rfe file as CSV', () => {
  expect(() => finish(readScan(gzipSync('sweeps'), 'Stage.RFE'))).toThrow('export it as CSV');
});

test('damaged files give a storable scan or an InputError', () => {
  const samples = [scanCsv({ highKhz: 482_000, stepKhz: 500 }), WSM_RELATIVE, RTL_POWER, CUMULATIVE];
  const files = [...samples, sdb2([-99, -98, -80]), sdb3([-995, -900, -800])].map((file) =>
    Buffer.from(file),
  );
  const token = fc.constantFrom(...', ; \n \r " - . 0 e999 9999999 < > </v> nan \t'.split(' '), ' ', '');
  const insert = fc.oneof(
    token.map((text) => Buffer.from(text)),
    fc.uint8Array({ maxLength: 4 }),
  );
  const edits = fc.array(fc.tuple(fc.integer({ min: 0, max: 9999 }), fc.nat(12), insert), { maxLength: 6 });
  fc.assert(
    fc.property(fc.constantFrom(...files), edits, (file, changes) => {
      const damaged = changes.reduce((bytes, [where, cut, added]) => {
        const at = where % (bytes.length + 1);
        return Buffer.concat([bytes.subarray(0, at), added, bytes.subarray(at + cut)]);
      }, file);
      try {
        const trace = read(damaged);
        expect([...trace.levels, ...trace.frequenciesHz].every(Number.isFinite)).toBe(true);
        scanFileSchema.parse(toScanFile(trace, NOW));
        expect(summariseScan([trace], NOW).floorDbm).not.toBeNaN();
      } catch (error) {
        if (!(error instanceof InputError)) throw error;
      }
    }),
    { seed: 6, numRuns: Number(process.env.FUZZ_RUNS ?? 500) },
  );
});
