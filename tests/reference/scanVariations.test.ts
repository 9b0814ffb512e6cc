// Real scans as another instrument would have given them: at another gain, step, noise or range.
import { readFileSync } from 'node:fs';
import fc from 'fast-check';
import { finish } from '@/core/base/steps';
import { channelsBetween } from '@/core/regions/bandPlans';
import { pointsOf } from '@/core/scans/bins';
import { judgeScan } from '@/core/scans/judgeScan';
import { readScan } from '@/core/scans/readScan';
import { referencePath } from '../support/data';
import { noiseSource } from '../support/scans';

const RUNS = { seed: 10, numRuns: Number(process.env.FUZZ_RUNS ?? 500) / 10 };
const BEFORE_REPACK = [31, 32, 34, 35, 36, 38, 39, 40, 41];

/** Each file, its television, and its other channels that are not clear. All are model-labelled. */
const FILES: [string, number[], number[]][] = [
  ['rtlsdr-peak-held.csv', [14, 19, ...channelsBetween(27, 32), 34], [15, 16, 20, 21, 33]],
  ['wwb7-ulxd-g50.sdb3', [14, ...channelsBetween(18, 24)], []],
  ['wwb6-ulxd.sdb2', BEFORE_REPACK, []],
  ['wwb-import-mhz.csv', BEFORE_REPACK, []],
];

const pointsIn = (name) =>
  pointsOf(finish(readScan(readFileSync(referencePath(`scans/formats/${name}`)), name)).bins);

const variations = fc.record({
  gainDb: fc.integer({ min: -20, max: 50 }),
  stepKhz: fc.constantFrom(50, 100, 200, 350, 400, 600, 1000),
  noiseDb: fc.constantFrom(0, 0.5, 1, 2),
  calibrated: fc.boolean(),
  seed: fc.nat(99_999),
});

function judgeVaried(points, { gainDb, stepKhz, noiseDb, calibrated, seed }) {
  const noise = noiseSource(seed);
  const varied = [];
  let next = 1;
  for (let khz = points[0].khz + ((seed * 25) % stepKhz); khz <= points.at(-1).khz; khz += stepKhz) {
    while (points[next].khz < khz) next++;
    const [low, high] = [points[next - 1], points[next]];
    const level = low.level + ((high.level - low.level) * (khz - low.khz)) / (high.khz - low.khz);
    varied.push({ khz, level: level + gainDb + noise() * noiseDb });
  }
  const { channels } = judgeScan(varied, calibrated);
  const having = (state) => channels.flatMap((row) => (row.state === state ? row.channel : []));
  return { occupied: having('occupied'), clear: having('clear') };
}

test.each(FILES)('%s shows its television at any gain, step and noise', (name, television, notClear) => {
  const points = pointsIn(name);
  const property = fc.property(variations, (variation) => {
    const { occupied, clear } = judgeVaried(points, variation);
    // Five points to a channel can leave a station 10 dB up in doubt.
    if (variation.stepKhz < 1000) expect(occupied).toEqual(expect.arrayContaining(television));
    expect(clear.filter((channel) => [...television, ...notClear].includes(channel))).toEqual([]);
  });
  fc.assert(property, RUNS);
});

test.each(FILES)('no stretch of %s calls television clear', (name, television) => {
  const points = pointsIn(name);
  const cut = fc.nat(40).map((part) => Math.floor((part * points.length) / 40));
  const property = fc.property(variations, cut, cut, (variation, a, b) => {
    fc.pre(a !== b);
    const { clear } = judgeVaried(points.slice(Math.min(a, b), Math.max(a, b)), variation);
    expect(clear.filter((channel) => television.includes(channel))).toEqual([]);
  });
  fc.assert(property, RUNS);
});

test.each([
  ['wwb7-ulxd-g50.sdb3', 514_000, 532_000, { gainDb: -14, calibrated: true }],
  ['rtlsdr-peak-held.csv', 569_000, 590_000, { gainDb: -16, calibrated: true }],
  ['rtlsdr-peak-held.csv', 548_600, 568_000, { gainDb: 0, calibrated: false }],
])('the stations of %s from %i to %i kHz are no floor', (name, lowKhz, highKhz, variation) => {
  const points = pointsIn(name).filter(({ khz }) => khz >= lowKhz && khz <= highKhz);
  for (const stepKhz of [50, 100, 200, 400, 600, 1000]) {
    for (let seed = 0; seed < 5; seed++) {
      expect(judgeVaried(points, { ...variation, stepKhz, noiseDb: seed / 4, seed }).clear).toEqual([]);
    }
  }
});

test.each([400, 600, 1000])('a row of stations at one level is not clear in steps of %i kHz', (stepKhz) => {
  const points = pointsIn('rtlsdr-peak-held.csv').filter(({ khz }) => khz >= 548_000 && khz <= 572_000);
  for (let seed = 0; seed < 40; seed++) {
    const { clear } = judgeVaried(points, { gainDb: 40, stepKhz, noiseDb: 1, calibrated: false, seed });
    expect(clear).toEqual([]);
  }
});

test.each([
  ['tti-psa2702.csv', channelsBetween(14, 23)],
  ['wwb7-ulxd-g50.sdb3', [15, 16, 17]],
  ['wwb6-ulxd.sdb2', [33, 37]],
])('the empty channels of %s are never occupied, and mostly clear', (name, empty) => {
  const points = pointsIn(name);
  const results = fc.sample(variations, RUNS).map((variation) => judgeVaried(points, variation));
  const count = (state) =>
    results.flatMap((each) => each[state]).filter((each) => empty.includes(each)).length;
  expect(count('occupied')).toBe(0);
  expect(count('clear')).toBeGreaterThan((empty.length * results.length) / 2);
});
