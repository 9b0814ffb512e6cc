import fc from 'fast-check';
import { advisoryAt, LOS_ANGELES, NOW, rowOf, scanOf, view } from '../../../tests/support/advisories';
import { channelsBetween } from '../regions/bandPlans';

let advisory;
beforeAll(async () => {
  advisory = await advisoryAt(LOS_ANGELES);
});

const ON_AIR = [18, ...channelsBetween(22, 36)];
const mark = (channel, state) => ({ channel, state, markedAt: NOW });

test('a scan overrules the estimate, but not restrictions or the contour rule', () => {
  const before = JSON.stringify(advisory);
  const outlook = view(advisory, {}, { scans: [scanOf({ occupied: [19, ...ON_AIR] })] });
  expect(rowOf(outlook, 17)).toMatchObject({
    rating: 'Recommended',
    estimatedRating: 'Avoid',
    measurement: '−105 dBm, clear',
  });
  expect(rowOf(outlook, 19)).toMatchObject({ rating: 'Avoid', reason: 'Occupied in your scan' });
  expect(rowOf(outlook, 14)).toMatchObject({ rating: 'Avoid', evidence: null });
  expect(rowOf(outlook, 21)).toMatchObject({
    rating: 'Caution',
    reason: expect.stringContaining('service area'),
  });
  expect(outlook.ranked.map(({ channel, verdict }) => [channel, verdict])).toEqual([
    [17, 'Clear in your scan'],
    [21, 'Clear in your scan, but probably inside KTAV-LD’s service area'],
  ]);
  expect(JSON.stringify(advisory)).toBe(before);
});

test('a channel that the scan did not reach keeps its estimate', () => {
  const outlook = view(advisory, {}, { scans: [scanOf({ occupied: [18], highKhz: 500_000 })] });
  expect(rowOf(outlook, 19)).toEqual(rowOf(view(advisory), 19));
});

test.each([
  ['a scan with its antenna off', [{}]],
  ['a deaf file beside a sound one', [{ highKhz: 530_000 }, { lowKhz: 530_000, occupied: [25, 28, 31] }]],
])('%s improves nothing until it is confirmed', (_, files) => {
  const scans = files.map((file) => scanOf(file));
  const doubted = view(advisory, {}, { scans });
  expect([doubted.findings.doubtedScanIds.length > 0, rowOf(doubted, 17).rating]).toEqual([true, 'Avoid']);
  const confirmed = view(advisory, {}, { scans: scans.map((scan) => ({ ...scan, confirmed: true })) });
  expect([confirmed.findings.doubtedScanIds.length > 0, rowOf(confirmed, 17).rating]).toEqual([
    false,
    'Recommended',
  ]);
});

test('busy from either source outweighs clear from the other', () => {
  const survey = {
    scans: [scanOf({ occupied: [19, ...ON_AIR] })],
    marks: [mark(17, 'busy'), mark(19, 'clear')],
  };
  expect([17, 19].map((channel) => rowOf(view(advisory, {}, survey), channel).rating)).toEqual([
    'Avoid',
    'Avoid',
  ]);
});

test('a clear mark leaves the public-safety fringe at Caution, and out of the ranking', async () => {
  const outlook = view(await advisoryAt({ lat: 35.3, lon: -118.24 }), {}, { marks: [mark(15, 'clear')] });
  expect(rowOf(outlook, 15)).toMatchObject({
    rating: 'Caution',
    reason: expect.stringContaining('public safety'),
  });
  expect(outlook.ranked.map(({ channel }) => channel)).not.toContain(15);
});

test('no set of marks recommends anything but the two lawful channels', () => {
  const marks = fc
    .uniqueArray(fc.integer({ min: 7, max: 51 }))
    .map((all) => all.map((channel) => mark(channel, 'clear')));
  fc.assert(
    fc.property(marks, fc.constantFrom('worstCase', 'terrain'), (marks, model) => {
      const { rows, vhfRows } = view(advisory, { model }, { marks });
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
