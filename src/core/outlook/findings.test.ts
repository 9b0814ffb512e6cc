import fc from 'fast-check';
import {
  LOS_ANGELES,
  marked,
  rowOf,
  scanOf,
  surveyed,
  venueAt,
  view,
} from '../../../tests/support/advisories';
import { channelsBetween } from '../regions/bandPlans';

let venue;
beforeAll(async () => {
  venue = await venueAt(LOS_ANGELES);
});

const ON_AIR = [18, ...channelsBetween(22, 36)];
const found = (survey, viewpoint = {}) => view(surveyed(venue, survey), viewpoint);

test('a scan overrules the estimate, but not restrictions or the contour rule', () => {
  const before = JSON.stringify(venue);
  const outlook = found({ scans: [scanOf({ occupied: [19, ...ON_AIR] })] });
  expect(rowOf(outlook, 17)).toMatchObject({
    rating: 'Recommended',
    estimatedRating: 'Avoid',
    measurement: '−105 dBm, clear',
  });
  expect(rowOf(outlook, 19)).toMatchObject({ rating: 'Avoid', reason: 'Occupied in the scan' });
  expect(rowOf(outlook, 14)).toMatchObject({ rating: 'Avoid', finding: null });
  expect(rowOf(outlook, 21)).toMatchObject({
    rating: 'Caution',
    reason: expect.stringContaining('service area'),
  });
  expect(outlook.best.map(({ channel, reach, permission }) => [channel, reach, permission])).toEqual([
    [17, 'full', 'allowed'],
    [21, 'full', 'inside'],
  ]);
  expect(JSON.stringify(venue)).toBe(before);
});

test('a channel that the scan did not reach keeps its estimate', () => {
  const outlook = found({ scans: [scanOf({ occupied: [18], highKhz: 500_000 })] });
  expect(rowOf(outlook, 19)).toEqual(rowOf(view(venue), 19));
});

test.each([
  ['a scan with its antenna off', [{}]],
  ['a deaf file beside a sound one', [{ highKhz: 530_000 }, { lowKhz: 530_000, occupied: [25, 28, 31] }]],
])('%s improves nothing until it is confirmed', (_, files) => {
  const scans = files.map((file) => scanOf(file));
  const doubted = found({ scans });
  expect([doubted.findings.doubtedScanIds.length > 0, rowOf(doubted, 17).rating]).toEqual([true, 'Avoid']);
  const confirmed = found({ scans: scans.map((scan) => ({ ...scan, confirmed: true })) });
  expect([confirmed.findings.doubtedScanIds.length > 0, rowOf(confirmed, 17).rating]).toEqual([
    false,
    'Recommended',
  ]);
});

test('busy from either source outweighs clear from the other', () => {
  const survey = {
    scans: [scanOf({ occupied: [19, ...ON_AIR] })],
    marks: [...marked('busy', 17), ...marked('clear', 19)],
  };
  expect([17, 19].map((channel) => rowOf(found(survey), channel).rating)).toEqual(['Avoid', 'Avoid']);
});

test('a clear mark leaves the public-safety fringe at Caution, and out of the ranking', async () => {
  const outlook = view(surveyed(await venueAt({ lat: 35.3, lon: -118.24 }), { marks: marked('clear', 15) }));
  expect(rowOf(outlook, 15)).toMatchObject({
    rating: 'Caution',
    reason: expect.stringContaining('public safety'),
  });
  expect(outlook.best.map(({ channel }) => channel)).not.toContain(15);
});

test('no set of marks recommends anything but the two lawful channels', () => {
  const marks = fc.uniqueArray(fc.integer({ min: 7, max: 51 })).map((all) => marked('clear', ...all));
  fc.assert(
    fc.property(marks, fc.constantFrom('worstCase', 'terrain'), (marks, model) => {
      const { rows, vhfRows } = found({ marks }, { model });
      const recommended = [...rows, ...vhfRows]
        .filter((row) => row.rating === 'Recommended')
        .map((row) => row.channel);
      expect(recommended).toEqual(
        [17, 19].filter((channel) => marks.some((each) => each.channel === channel)),
      );
    }),
    { seed: 6 },
  );
});

test('a busy channel is never better than half reach', () => {
  const outlook = view({ ...surveyed(venue, { marks: marked('busy', 17) }), surroundings: 'indoors' });
  expect([rowOf(outlook, 17).reach, outlook.answer.sentence]).toEqual(['half', 'TV 19: full reach']);
});
