import { readFileSync } from 'node:fs';
import fc from 'fast-check';
import { scanOf } from '../../../tests/support/advisories';
import { upgradedSurveySchema } from '../exchange/backup/version1/upgradeSurvey';
import { mergedTrace } from '../scans/mergedTrace';
import { findingsOf } from './findings';
import {
  EMPTY_SURVEY,
  MAX_SCAN_FILES,
  surveySchema,
  withoutScan,
  withScanConfirmed,
  withScans,
} from './survey';

const [JAN, FEB, MAR] = [0, 1, 2].map((month) => new Date(2026, month, 5, 12).toISOString());
const STRONG = [14, 21];

/** TV 14 to 21, with both strong stations and whatever else is asked for. */
const sound = (scannedAt, heights = {}, options = {}) =>
  scanOf(
    { highKhz: 518_000, stepKhz: 200, occupied: { 14: 30, 21: 30, ...heights }, ...options },
    { scannedAt },
  );
const deaf = (scannedAt, occupied = []) => sound(scannedAt, {}, { occupied });
const found = (scans, marks = []) => findingsOf({ ...EMPTY_SURVEY, scans, marks }, STRONG);
const having = (state, { channels }) =>
  [...channels.keys()].filter((each) => channels.get(each).state === state);
const carriersOf = ({ carriers }) => carriers.map(({ frequencyKhz }) => frequencyKhz);

describe('days', () => {
  const january = sound(JAN, { 16: 30, 19: 30 }, { carriersKhz: [479_000, 509_000] });

  test('a later day replaces the channels that it measured, with their carriers and their line', () => {
    const march = sound(MAR, { 17: 30 }, { highKhz: 500_000 });
    const findings = found([march, january]);
    expect(having('busy', findings)).toEqual([14, 17, 19, 21]);
    expect([16, 19].map((channel) => findings.channels.get(channel).foundAt)).toEqual([MAR, JAN]);
    expect(carriersOf(findings)).toEqual([509_000]);
    expect(mergedTrace([march, january]).points.find(({ khz }) => khz === 485_000).level).toBeLessThan(-100);
  });

  test('files of one day merge', () => {
    const evening = new Date(2026, 0, 5, 23).toISOString();
    const findings = found([january, sound(evening, { 17: 30 })]);
    expect(having('busy', findings)).toEqual([14, 16, 17, 19, 21]);
    expect(carriersOf(findings)).toEqual([479_000, 509_000]);
  });

  test('a later doubt ends a clear, and leaves a busy', () => {
    const faint = sound(MAR, { 16: 4, 17: 4 }, { noiseDb: 0.3, shaped: false });
    const { channels, measurements } = found(
      [january, faint],
      [{ channel: 17, state: 'clear', markedAt: FEB }],
    );
    expect([channels.get(16).state, channels.get(17)]).toEqual(['busy', undefined]);
    expect(measurements.get(17)).toBe('−101 dBm, unsure');
  });

  test('a file too coarse to judge replaces nothing, and says why', () => {
    const coarse = sound(MAR, {}, { stepKhz: 2000, shaped: false });
    const findings = found([january, coarse]);
    expect(having('clear', findings)).toEqual([15, 17, 18, 20]);
    expect([...findings.scanProblems]).toEqual([[coarse.id, expect.stringContaining('too coarse')]]);
  });

  test('the order of files never matters', () => {
    const files = [january, sound(JAN, { 17: 30 }), sound(FEB, { 18: 30 }), deaf(FEB), deaf(MAR, [15])];
    const property = fc.property(fc.shuffledSubarray(files), (some) => {
      const [shuffled, inOrder] = [found(some), found(files.filter((file) => some.includes(file)))];
      expect([shuffled.channels, shuffled.carriers]).toEqual([inOrder.channels, inOrder.carriers]);
    });
    fc.assert(property, { seed: 2, numRuns: 30 });
  });

  test.each([
    [16, 'clear', JAN, 'busy', 'scan'],
    [16, 'clear', FEB, 'busy', 'scan'],
    [16, 'clear', MAR, 'clear', 'mark'],
    [17, 'busy', JAN, 'clear', 'scan'],
    [17, 'busy', FEB, 'busy', 'mark'],
    [30, 'clear', JAN, 'clear', 'mark'],
  ])('beside February’s scan, TV %i marked %s at %s is %s', (channel, marked, markedAt, state, source) => {
    const { channels } = found([sound(FEB, { 16: 30 })], [{ channel, state: marked, markedAt }]);
    expect(channels.get(channel)).toMatchObject({ state, source });
  });
});

describe('a deaf file', () => {
  const good = sound(JAN, { 16: 30 }, { carriersKhz: [479_000] });

  test.each([JAN, MAR])('of %s changes nothing that a good one found', (day) => {
    expect(found([good, deaf(day)])).toEqual({ ...found([good]), doubtedScanIds: [deaf(day).id] });
  });

  test.each([JAN, MAR])('of %s changes nothing when its noise reads high either', (day) => {
    const loud = sound(day, {}, { occupied: [], floorDbm: -60 });
    expect(found([good, loud])).toEqual({ ...found([good]), doubtedScanIds: [loud.id] });
  });

  test('counts once it is confirmed', () => {
    const { scans } = withScanConfirmed(withScans(EMPTY_SURVEY, [good, deaf(MAR)]), deaf(MAR).id);
    expect(having('busy', found(scans))).toEqual([]);
  });

  test('is believed where it heard television', () => {
    expect(having('busy', found([good, deaf(MAR, [18])]))).toEqual([14, 16, 18, 21]);
  });

  test('is found out when it comes in pieces', () => {
    const pieces = [470_000, 473_000].map((lowKhz) => scanOf({ lowKhz, highKhz: lowKhz + 3000 }));
    expect(found(pieces)).toMatchObject({ channels: new Map(), doubtedScanIds: pieces.map(({ id }) => id) });
  });
});

test('the same file twice is one file, and a venue keeps only so many', () => {
  const survey = withScans(EMPTY_SURVEY, [sound(JAN), { ...sound(MAR), name: 'copy.csv' }]);
  expect(survey.scans).toEqual([sound(JAN)]);
  expect(withoutScan(survey, survey.scans[0].id)).toEqual(EMPTY_SURVEY);
  const many = Array.from({ length: MAX_SCAN_FILES }, (_, index) => ({ ...survey.scans[0], id: `${index}` }));
  expect(() => withScans(survey, many)).toThrow(`at most ${MAX_SCAN_FILES} scan files`);
});

describe('a version 1 survey', () => {
  const { jobs } = JSON.parse(readFileSync('tests/fixtures/backup-v1.json', 'utf8'));
  const old = jobs.map(({ survey }) => survey).find(({ scan }) => scan);
  const upgraded = (scan) =>
    surveySchema.parse(upgradedSurveySchema.parse({ ...old, scan: { ...old.scan, ...scan } }));

  test('keeps its scan, marks and note', () => {
    const survey = upgraded({});
    const scans = [{ name: 'scan.csv', scannedAt: old.scan.importedAt }];
    expect(survey).toMatchObject({ scans, marks: old.marks, note: old.note });
    const findings = findingsOf({ ...survey, marks: [] }, [22]);
    expect(having('busy', findings)).toEqual([22, 29, 32]);
    expect(having('clear', findings)).toEqual(old.scan.sources[0].clear);
    expect(findings.carriers).toEqual(old.scan.reading.carriers);
  });

  test('keeps what its merged trace cannot show', () => {
    const survey = upgraded({
      sources: [...old.scan.sources, { name: 'deaf.csv', format: '', note: '', television: [], clear: [22] }],
      reading: { ...old.scan.reading, channels: [{ channel: 18, state: 'occupied' }] },
    });
    expect(survey.scans[0].name).toBe('scan.csv and deaf.csv');
    const findings = findingsOf(survey, [22]);
    expect([having('busy', findings), having('clear', findings)]).toEqual([[15, 18, 22, 29, 32], []]);
  });

  test('is refused if its trace is damaged', () => {
    expect(() => upgraded({ trace: 'AAAA' })).toThrow('trace');
  });
});
