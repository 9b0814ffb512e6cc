import { readdirSync, readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';
import { InputError } from '@/core/base/errors';
import { toScanFiles } from '@/core/scans/toScanFiles';
import { readScan } from '@/core/scans/readScan';
import { median } from '@/core/scans/statistics';
import { summariseScan } from '@/core/scans/summariseScan';
import { channelsBetween } from '@/core/regions/bandPlans';
import { finish } from '@/core/base/steps';
import { NOW } from '../support/advisories';
import { readCsv, referencePath } from '../support/data';

function read(name, folder = 'formats') {
  const bytes = readFileSync(referencePath(`scans/${folder}/${name}`));
  return finish(readScan(name.endsWith('.gz') ? gunzipSync(bytes) : bytes, 'scan'));
}

/** The figures on each sample's "Expect" line, read from the samples' own README. */
function expected(name) {
  const section = readFileSync(referencePath('scans/README.md'), 'utf8').split(`### formats/${name}\n`)[1];
  const line = /- Expect: (.*)/.exec(section)[1];
  const figure = (pattern) => Number(pattern.exec(line)?.[1]);
  return {
    points: figure(/(\d+) points/),
    sweeps: figure(/(\d+) sweep/),
    lowMHz: figure(/([\d.]+) to /),
    highMHz: figure(/ to ([\d.]+)/),
    peakDbm: figure(/peak (-[\d.]+)/),
    peakMHz: figure(/(?:at|near) ([\d.]+)/),
    median: figure(/median (-\d+\.\d+)/),
  };
}

const having = (state, trace) =>
  summariseScan([trace], NOW).channels.flatMap((row) => (row.state === state ? [row.channel] : []));

test.each(readdirSync(referencePath('scans/formats')))('%s gives its expected values', (name) => {
  const trace = read(name);
  const summary = summariseScan([trace], NOW);
  const want = expected(name);
  for (const key of ['lowMHz', 'highMHz', 'peakDbm', 'peakMHz'].filter((each) => !Number.isNaN(want[each])))
    expect(summary[key]).toBeCloseTo(want[key], 2);
  if (want.points) expect(summary.points).toBe(want.points);
  if (want.median) expect(Math.abs(median([...trace.levels]) - want.median)).toBeLessThan(0.0051);
  if (want.sweeps) expect(trace.note).toMatch(want.sweeps === 1 ? 'One sweep' : `${want.sweeps} sweeps`);
  expect(summary.calibrated).toBe(!/rtl_power|hackrf|qspectrum/.test(name));
});

test.each([
  ['wwb7-ulxd-g50.sdb3', [14, ...channelsBetween(18, 24)], [15, 16, 17]],
  ['wwb6-ulxd.sdb2', [31, 32, 34, 35, 36, 38, 39, 40, 41], [33, 37]],
  ['wwb-import-mhz.csv', [30, 31, 32, 34, 35, 36, 38, 39, 40, 41], [33, 37]],
  ['tti-psa2702.csv', [], channelsBetween(14, 23)],
  ['qspectrumanalyzer.csv.gz', [], channelsBetween(14, 51)],
  ['wwb-ad600-khz-excerpt.csv', [], []],
])('%s has the right channels occupied and clear', (name, occupied, clear) => {
  const trace = read(name);
  expect([having('occupied', trace), having('clear', trace)]).toEqual([occupied, clear]);
});

test.each([
  ['wwb7-ulxd-g50.sdb3', '2023-07-12'],
  ['wwb6-ulxd.sdb2', '2015-07-01'],
  ['rfexplorer-cumulative.csv', '2013-07-23'],
  ['rtl_power.csv', '2022-08-11'],
  ['hackrf_sweep.csv', '2024-06-17'],
  ['tti-psa2702.csv', undefined],
  ['wsm-layout-converted.csv', undefined],
])('%s is dated %s', (name, day) => {
  expect(read(name).writtenDays[0]).toBe(day);
});

test.each([
  ['tinysa-hz.csv', 'too coarse'],
  ['hackrf_sweep.csv', 'too coarse'],
  ['wwb-ad600-khz-excerpt.csv', 'no TV channel from side to side'],
])('%s says why it clears nothing', (name, why) => {
  expect(summariseScan([read(name)], NOW).sources[0].problem).toMatch(why);
});

test('the .sdb3 gives the published medians', () => {
  const { channels } = summariseScan([read('wwb7-ulxd-g50.sdb3')], NOW);
  const rows = readCsv(referencePath('scans/measured-channels.csv')).filter((row) => row.kind === 'spectrum');
  expect(rows).toHaveLength(11);
  for (const row of rows) {
    expect(channels.find(({ channel }) => channel === Number(row.channel)).medianDbm).toBe(
      Number(row.median_dbm),
    );
  }
});

test.each(['rfexplorer-cumulative.csv', 'rtl_power.csv', 'wsm-layout-converted.csv'])(
  '%s cannot be attached',
  (name) => {
    expect(() => toScanFiles([read(name)], NOW)).toThrow('measures none of the channels');
  },
);

test.each(readdirSync(referencePath('scans/sites')))('%s is no scan', (name) => {
  expect(() => read(name, 'sites')).toThrow(InputError);
});
