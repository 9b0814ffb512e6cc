import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { PDFDocument } from '@cantoo/pdf-lib';
import { micplan } from '../../../tests/support/cli';
import { scanCsv } from '../../../tests/support/scans';
import { channelAt } from '@/core/regions/channels';
import { channelsBetween } from '@/core/regions/bandPlans';

const folder = mkdtempSync(join(tmpdir(), 'micplan-scout-'));
afterAll(() => rmSync(folder, { recursive: true }));

const LA = '34.05,-118.24';
const scout = (...args) => micplan('scout', ...args, '--json').json();
const rowOf = ({ channels }, number) => channels.find(({ channel }) => channel === number);
const channelsUsed = ({ plan }) =>
  [...new Set(plan.assignments.map(({ frequencyKhz }) => channelAt(frequencyKhz)))].sort();
const pagesOf = async (path) => (await PDFDocument.load(readFileSync(path))).getPageCount();

test('prints the advisory, rated by the chosen model, with the best channels', () => {
  const worst = scout(LA);
  expect(worst).toMatchObject({
    dataSnapshot: '2026-11-15',
    radiusKm: 160,
    place: { country: 'US', source: 'geocoder' },
  });
  expect(worst.channels.map(({ channel }) => channel)).toEqual(channelsBetween(14, 51));
  expect(worst.transmitters.find(({ id }) => id === rowOf(worst, 35).nearestTransmitterId).callsign).toBe(
    'KTLA',
  );
  expect(worst.best.slice(0, 2)).toEqual([17, 19]);
  const [terrain, indoors] = [scout(LA, '--model', 'terrain'), scout(LA, '--model', 'terrain', '--indoors')];
  expect([worst, terrain].map((advisory) => rowOf(advisory, 17).rating)).toEqual(['Avoid', 'Caution']);
  expect(rowOf(terrain, 35).worstSignalDbm - rowOf(indoors, 35).worstSignalDbm).toBeCloseTo(8);
});

test('speaks to people without --json, and takes coordinates south of the equator', () => {
  expect(micplan('scout', 'los', 'angeles').stdout).toMatch(
    /^Los Angeles, CA[^]*TV 17 and 19: short reach[^]*\n35 +596–602 +Inside TV area, no reach +Avoid .*KTLA/,
  );
  expect(scout('-14.28,-170.69').place).toMatchObject({ lat: -14.28, country: 'US' });
});

test('with gear, the best channels are those that it tunes', () => {
  expect(scout(LA, '--gear', 'lectrosonics-single-block-block-21').best.sort()).toEqual(
    channelsBetween(25, 29),
  );
});

test('a plan stays outside the contours unless it is told otherwise', () => {
  const args = ['Denver', '--gear', 'shure-ulx-d-g50:4', '--plan'];
  const strict = scout(...args).plan;
  expect(strict.assignments).toEqual([]);
  expect(strict.unplaced).toEqual(
    Array(4).fill({ name: expect.any(String), group: 'shure-ulx-d-g50', reason: expect.any(String) }),
  );
  expect(scout(...args, '--inside-contours').plan.assignments.map((unit) => unit.insideContour)).toEqual(
    Array(4).fill(true),
  );
});

test('surroundings change reach, and never permission or the worst case', () => {
  const rows = [[], ['--surroundings', 'street'], ['--surroundings', 'indoors'], ['--indoors']].map((flags) =>
    rowOf(scout(LA, ...flags), 17),
  );
  expect(rows.map(({ reach, permission, rating }) => `${reach} ${permission} ${rating}`)).toEqual([
    'short allowed Avoid',
    'half allowed Avoid',
    'full allowed Avoid',
    'full allowed Caution',
  ]);
});

test('each option’s flags, added to the same command, give its plan', () => {
  const args = ['Ryman', '--gear', 'shure-ulx-d-g50:18,shure-slx-j3:2', '--plan'];
  const { options, assignments } = scout(...args).plan;
  expect(assignments.at(-1)).toMatchObject({
    preset: { group: expect.any(String) },
    reach: expect.any(String),
    permission: 'allowed',
  });
  expect(options.map(({ kind }) => kind)).toEqual(['tighter', 'otherBand', 'insideContours']);
  for (const option of options)
    expect(scout(...args, ...option.args).plan.assignments).toHaveLength(option.placed);
});

test('a scan moves the plan, and a deaf one clears nothing until it is trusted', () => {
  const [sound, deaf] = [join(folder, 'sound.csv'), join(folder, 'deaf.csv')];
  writeFileSync(sound, scanCsv({ occupied: [17, 18, 25, 35] }));
  writeFileSync(deaf, scanCsv());
  const args = [LA, '--gear', 'shure-ulx-d-g50:3', '--plan'];
  expect(channelsUsed(scout(...args))).toEqual([17]);
  expect(channelsUsed(scout(...args, '--scan', sound))).toEqual([19]);
  expect(rowOf(scout(LA, '--scan', deaf), 17).rating).toBe('Avoid');
  expect(rowOf(scout(LA, '--scan', deaf, '--trust-scan'), 17).rating).toBe('Recommended');
});

test('--pdf writes one page, and a long plan gets its own list', async () => {
  const path = join(folder, 'sheet.pdf');
  const gear = 'sennheiser-ew-dx-q1-9:64,sennheiser-ew-dx-r1-9:64';
  const { status, stderr } = micplan('scout', 'Marfa', '--gear', gear, '--plan', '--pdf', path);
  expect([status, stderr]).toEqual([0, expect.stringContaining('sheet-frequencies.pdf')]);
  expect(await pagesOf(path)).toBe(1);
  expect(await pagesOf(join(folder, 'sheet-frequencies.pdf'))).toBeGreaterThan(1);
});

test.each([
  [['Toronto'], /is in Canada/],
  [['48.85,2.35'], /outside the US/],
  [['zzzzqqq'], /Couldn't find that place/],
  [[LA, '--gear', 'g50'], /Did you mean/],
  [[LA, '--plan'], /needs --gear/],
  [[LA, '--pdf'], /missing its file name/],
  [[LA, '--pdf', 'absent/sheet.pdf'], /no folder at absent/],
  [[LA, '--model', 'worst-case', '--indoors'], /needs --model terrain/],
  [[LA, '--scan', 'absent.csv'], /no file at absent\.csv/],
])('%j fails on standard error', (args, message) => {
  expect(micplan('scout', ...args, '--json')).toMatchObject({
    status: 1,
    stdout: '',
    stderr: expect.stringMatching(message),
  });
});

test('each warning about gear names its item, and only gear that could comply is offered the flag', () => {
  const { stdout } = micplan('scout', 'Moab', '--gear', 'shure-uhf-r-j5,sennheiser-ew-g3-e,shure-ulx-d-g50');
  expect(stdout).toMatch(/^UHF-R J5: It can tune the US mobile bands.*--compliant\.$/m);
  expect(stdout).toMatch(/^ew G3 E: Nothing that it tunes is open to wireless mics in the US\.$/m);
});
