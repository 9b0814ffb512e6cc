import { mkdtempSync, rmSync, truncateSync, utimesSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { MAX_SCAN_BYTES } from '@/core/scans/limits';
import { micplan } from '../../../tests/support/cli';
import { scanCsv } from '../../../tests/support/scans';

const folder = mkdtempSync(join(tmpdir(), 'micplan-scan-'));
afterAll(() => rmSync(folder, { recursive: true }));

function file(name, text) {
  writeFileSync(join(folder, name), text);
  return join(folder, name);
}

const low = file('low.sdb2', scanCsv({ highKhz: 530_000, occupied: [20], noiseDb: 0 }));
const high = file('high.csv', scanCsv({ lowKhz: 530_025, carriersKhz: [550_000], noiseDb: 0 }));

test('prints the JSON of a scan, whatever its name', () => {
  const scan = micplan('scan', low, '--json').json();
  expect(scan).toMatchObject({
    points: 2401,
    lowMHz: 470,
    highMHz: 530,
    peakDbm: -62,
    peakMHz: 506.3,
    calibrated: true,
  });
  expect(scan.channels).toEqual(
    expect.arrayContaining([
      { channel: 14, medianDbm: -105, state: 'clear' },
      { channel: 20, medianDbm: -70, state: 'occupied' },
      { channel: 30, medianDbm: null, state: 'unmeasured' },
    ]),
  );
});

test('merges files into a table, and writes exports that read back', () => {
  const [workbench, wsm] = ['wwb.csv', 'wsm.csv'].map((name) => join(folder, name));
  const { stdout } = micplan('scan', low, high, '--workbench', workbench, '--wsm', wsm);
  expect(stdout).toMatch(/20 +506–512 MHz +−70 dBm +occupied/);
  expect(stdout).toMatch(/550\.000 MHz +225 kHz +−65 dBm/);
  for (const path of [workbench, wsm]) expect(micplan('scan', path, '--json').json().points).toBe(5521);
});

test('files merge whenever they were saved, and only a later day written in one overrules another', () => {
  const occupiedIn = (...paths) =>
    micplan('scan', ...paths, '--json')
      .json()
      .channels.flatMap(({ channel, state }) => (state === 'occupied' ? channel : []));
  const sweep = (channel) => scanCsv({ highKhz: 530_000, occupied: [channel], stepKhz: 200 });
  const old = file('old.csv', sweep(15));
  utimesSync(old, new Date('2020-01-05'), new Date('2020-01-05'));
  const january = file('january.csv', `Date: 2020-01-05\n${sweep(16)}`);
  const march = file('march.csv', `Date: 2020-03-05\n${sweep(17)}`);
  expect(occupiedIn(low, old)).toEqual([15, 20]);
  expect(occupiedIn(low, march, january)).toEqual([17, 20]);
});

test('reads a scan of another band', () => {
  const path = file('ism.csv', scanCsv({ lowKhz: 902_000, highKhz: 928_000 }));
  expect(micplan('scan', path).stdout).toMatch('It measures no TV channel');
});

test('names what is wrong', () => {
  const huge = file('huge.csv', '');
  truncateSync(huge, MAX_SCAN_BYTES + 1);
  for (const [path, message] of [
    [huge, 'at most 64 MB'],
    [join(folder, 'none.csv'), 'There is no file'],
    [file('bad.csv', '470.000,-99\n500.250.000,-98\n'), 'bad.csv: Line 2: "500.250.000"'],
  ]) {
    expect(micplan('scan', path)).toMatchObject({
      status: 1,
      stdout: '',
      stderr: expect.stringContaining(message),
    });
  }
});
