import { screen } from '@testing-library/react-native';
import { getStringAsync } from 'expo-clipboard';
import { scanCsv } from '../support/scans';
import { channel, openApp, seedVenue, tap, type, wait } from './support/app';
import { device } from './support/device';
import { disk } from './support/sqlite';

jest.mock('expo-clipboard', () => ({ getStringAsync: jest.fn() }));

const SOUND = scanCsv({ occupied: [18, 19, 22, 25, 28, 31, 35], stepKhz: 100 });
const EARLIER = '2026-12-01T12:00:00.000Z';

async function importScans(id, ...contents) {
  device.toPick = contents.map((content, index) => ({ name: `scan${index + 1}.csv`, content }));
  await openApp(`/advisory/${id}/site`);
  await tap('Import scan');
}

test('a scan shows beside the estimate and overrules it, and removing it brings the estimate back', async () => {
  const { id } = await seedVenue('Los Angeles');
  const stored = disk.rows('SELECT advisory FROM advisories');
  await importScans(id, SOUND);
  await screen.findByText('Scan attached');
  await tap('Export');
  await tap('Workbench CSV');
  await wait();
  expect(device.shared[0].content).toMatch(/^470\.000,-10\d\.\d\s+470\.100,/);

  await openApp(`/advisory/${id}`);
  expect((await channel(17)).getByText('Recommended')).toBeTruthy();
  expect((await channel(17)).getByText('Scan: −105 dBm, clear. Estimate: Avoid, est. −67 dBm')).toBeTruthy();
  expect((await channel(19)).getByText('Occupied in your scan')).toBeTruthy();
  expect(screen.getByText('1 channel found clear')).toBeTruthy();

  await tap('On site');
  await tap('Remove scan1.csv');
  await screen.findByText('scan1.csv removed');
  await tap('Back');
  expect(await (await channel(17)).findByText('Avoid')).toBeTruthy();
  expect(disk.rows('SELECT advisory FROM advisories')).toEqual(stored);
});

test('each file keeps its date, the later one counts, and one is removed alone and comes back on Undo', async () => {
  const dated = (day, occupied) => `Date,${day}\n${scanCsv({ occupied, stepKhz: 200 })}`;
  const march = dated('2026-03-02', [17, 18, 35]);
  await importScans((await seedJob('Los Angeles')).id, march, dated('2026-01-05', [18, 35]), march);
  expect(await screen.findAllByText(/2026 · TV 14–36/)).toHaveLength(2);
  expect(screen.getByText('Occupied: TV 17–18, 35')).toBeTruthy();
  await tap('Remove scan1.csv');
  await screen.findByText('Occupied: TV 18, 35');
  expect(screen.getByText(/^5 Jan 2026/)).toBeTruthy();
  await tap('Undo');
  expect(await screen.findByText(/^2 Mar 2026/)).toBeTruthy();
});

test.each([
  ['no scan', 'Dear crew,\nlunch is at one.\n', /scan2\.csv/],
  ['ambiguous', '500.000.000,-100\n500.250.000,-99\n500.500.000,-98\n', /scan2\.csv.*[Ll]ine 1/],
])('when one file is %s, it is named and nothing is attached', async (_, content, message) => {
  await importScans((await seedVenue('Boise')).id, SOUND, content);
  expect(await screen.findByText(message)).toBeTruthy();
  await screen.findByText('Nothing was imported');
  expect(disk.rows(`SELECT survey ->> 'scans' AS scans FROM advisories`)).toEqual([{ scans: '[]' }]);
});

test('a scan of another band says why it cannot be attached', async () => {
  await importScans((await seedVenue('Boise')).id, scanCsv({ lowKhz: 900_000, highKhz: 905_000 }));
  expect(await screen.findByText(/covers 900–905 MHz, which measures none of the channels/)).toBeTruthy();
});

test('a pasted scan that may be deaf clears nothing until it is confirmed', async () => {
  const { id } = await seedVenue('Los Angeles');
  jest.mocked(getStringAsync).mockResolvedValue(scanCsv({ stepKhz: 100 }));
  await openApp(`/advisory/${id}/site`);
  await tap('Paste');
  await screen.findByText('Was the antenna connected?');
  expect(screen.getByLabelText('Mark channel 17, no mark, Avoid')).toBeTruthy();
  await tap('The scan is sound');
  expect(await screen.findByLabelText('Mark channel 17, no mark, Recommended')).toBeTruthy();
});

test('a mark and a note are kept, the note even when the user leaves at once', async () => {
  const { id } = await seedVenue('Los Angeles');
  await openApp(`/advisory/${id}`);
  await tap('On site');
  await tap(/Mark channel 17/);
  await tap('Busy', 'radio');
  await screen.findByText('You marked it busy');
  await tap('Done');
  await type('Note on the venue', 'LED wall upstage');
  await tap('Back');
  await wait();
  await openApp(`/advisory/${id}`);
  expect((await channel(17)).getByText('You marked it busy')).toBeTruthy();
  expect(screen.getByText(/LED wall upstage/)).toBeTruthy();
  expect(screen.queryByTestId('best-17')).toBeNull();
});

test('a later advisory within 1 km offers the earlier findings with their date', async () => {
  const marks = [{ channel: 17, state: 'busy', markedAt: EARLIER }];
  await seedVenue('34.050, -118.24', { createdAt: EARLIER, survey: { scans: [], marks, note: null } });
  const [far, near] = [await seedVenue('34.060, -118.24'), await seedVenue('34.058, -118.24')];
  await openApp(`/advisory/${far.id}`);
  await channel(17);
  await wait();
  expect(screen.queryByText('You have been here before')).toBeNull();
  await openApp(`/advisory/${near.id}`);
  await screen.findByText('1 channel mark, made 1 Dec 2026');
  expect((await channel(17)).queryByText('You marked it busy')).toBeNull();
  await tap('Use these findings');
  expect(await screen.findByText('You marked it busy')).toBeTruthy();
});

test('an accepted earlier note is not wiped by a box that the user had emptied', async () => {
  const note = { text: 'Ask for Sam', writtenAt: EARLIER };
  await seedVenue('Boise', { createdAt: EARLIER, survey: { scans: [], marks: [], note } });
  await openApp(`/advisory/${(await seedVenue('Boise')).id}/site`);
  await type('Note on the venue', 'x');
  await type('Note on the venue', '');
  await tap('Use these findings');
  await screen.findByDisplayValue('Ask for Sam');
  await tap('Back');
  await wait(1000);
  expect(disk.rows(`SELECT DISTINCT survey ->> '$.note.text' AS text FROM advisories`)).toEqual([
    { text: note.text },
  ]);
});
