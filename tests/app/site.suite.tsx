import { fireEvent, screen, within } from '@testing-library/react-native';
import { scanOf } from '../support/advisories';
import { scanCsv } from '../support/scans';
import { channel, openApp, seedVenue, tap, type, wait } from './support/app';
import { device } from './support/device';
import { disk } from './support/sqlite';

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
  expect(await screen.findByText('Clear and allowed: TV 17')).toBeTruthy();
  expect(screen.getByText(/^Clear, but inside a TV area: TV 21, /)).toBeTruthy();
  await tap('Export');
  await tap('Workbench CSV');
  await wait();
  expect(device.shared[0].content).toMatch(/^470\.000,-10\d\.\d\s+470\.100,/);

  await openApp(`/advisory/${id}`);
  expect((await channel(17)).getByText('Recommended')).toBeTruthy();
  expect((await channel(17)).getByText('Scan: −105 dBm, clear')).toBeTruthy();
  expect((await channel(19)).getByText('Occupied in the scan')).toBeTruthy();
  expect(screen.getByText('TV 17: full reach')).toBeTruthy();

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
  await importScans((await seedVenue('Los Angeles')).id, march, dated('2026-01-05', [18, 35]), march);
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
  expect(disk.rows(`SELECT survey ->> 'scans' AS scans FROM venues`)).toEqual([{ scans: '[]' }]);
});

test('a scan of another band says why it cannot be attached', async () => {
  await importScans((await seedVenue('Boise')).id, scanCsv({ lowKhz: 900_000, highKhz: 905_000 }));
  expect(await screen.findByText(/covers 900–905 MHz, which measures none of the channels/)).toBeTruthy();
});

test('a pasted scan that may be deaf clears nothing until it is confirmed', async () => {
  const { id } = await seedVenue('Los Angeles');
  device.clipboard = scanCsv({ stepKhz: 100 });
  await openApp(`/advisory/${id}/site`);
  await tap('Paste');
  await screen.findByText('Was the antenna connected?');
  expect(screen.getByLabelText('Mark TV 17: Short reach')).toBeTruthy();
  await tap('The scan is sound');
  expect(await screen.findByLabelText('Mark TV 17: Full reach')).toBeTruthy();
});

const noteOf = (text) => ({ text, writtenAt: EARLIER });
const markOf = (channel, state) => ({ channel, state, markedAt: EARLIER });
const storedSurvey = (id) => JSON.parse(disk.rows('SELECT survey FROM venues WHERE id = ?', [id])[0].survey);

test('a mark and a note are kept, the note even when the user leaves at once, and it shows with its date', async () => {
  const { id } = await seedVenue('Los Angeles');
  await openApp(`/advisory/${id}`);
  await tap('On site');
  await tap(/^Mark TV 17/);
  await tap('Busy', 'radio');
  await screen.findByText('Marked busy on site');
  await tap('Done');
  await type('Note on the venue', 'LED wall upstage');
  await tap('Back');
  await wait();
  await openApp(`/advisory/${id}`);
  expect((await channel(17)).getByText('Marked busy on site')).toBeTruthy();
  expect(screen.getByText(/^Note of \d+ \w+ \d{4}: LED wall upstage$/)).toBeTruthy();
});

test('a note is saved while typing goes on, and a failed save keeps the text', async () => {
  const { id } = await seedVenue('Boise');
  await openApp(`/advisory/${id}/site`);
  const field = await screen.findByLabelText('Note on the venue');
  await wait();
  for (const text of ['Ask', 'Ask for', 'Ask for Sam']) {
    fireEvent.changeText(field, text);
    await wait(200);
  }
  expect(storedSurvey(id).note.text).toBe('Ask for Sam');

  disk.beforeStatement = (sql) => {
    if (sql === 'COMMIT') throw new Error('disk I/O error');
  };
  await type('Note on the venue', 'Ask for Sam at six');
  await screen.findByText(/couldn’t be saved/);
  expect(screen.getByDisplayValue('Ask for Sam at six')).toBeTruthy();
  disk.beforeStatement = undefined;
  await tap('Back');
  await wait();
  expect(storedSurvey(id).note.text).toBe('Ask for Sam at six');
});

test('a note that can’t be stored waits through restarts until it can', async () => {
  const { id } = await seedVenue('Boise');
  await openApp(`/advisory/${id}/site`);
  disk.beforeStatement = (sql) => sql === 'COMMIT' && Promise.reject(new Error('disk is full'));
  await type('Note on the venue', 'Ask for Sam');
  await screen.findByText(/out of storage/);
  await openApp();
  expect(storedSurvey(id).note).toBeNull();
  disk.beforeStatement = undefined;
  await openApp();
  expect(storedSurvey(id).note?.text).toBe('Ask for Sam');
});

test('findings from within 1 km are listed beside the venue’s own, and taken one by one', async () => {
  const marks = [markOf(22, 'clear'), markOf(34, 'clear')];
  await seedVenue('Bridgestone Arena', {
    name: 'Arena',
    survey: { scans: [], marks, note: noteOf('LED wall') },
  });
  await seedVenue('Music City Center', {
    name: 'Center',
    survey: { scans: [], marks: [], note: noteOf('Hall B') },
  });
  await seedVenue('BNA', { survey: { scans: [], marks, note: noteOf('Too far') } });
  const own = { scans: [], marks: [markOf(22, 'busy')], note: noteOf('Alley door') };
  const { id } = await seedVenue('Ryman Auditorium', { survey: own });
  await openApp(`/advisory/${id}`);
  await tap('4 findings from nearby venues');
  const nearby = within(await screen.findByTestId('nearby'));
  expect(screen.getByTestId('nearby')).toHaveTextContent(
    /Arena0.2 km.*TV 22 clearMarked 1 Dec 2026Marked busy here/,
  );
  expect(nearby.queryByLabelText(/^Take TV 22/)).toBeNull();
  expect(storedSurvey(id)).toEqual(own);

  await tap('Take TV 34 clear from Arena');
  await screen.findByLabelText('Mark TV 34: Full reach, marked clear');
  await tap('Undo');
  await nearby.findByText('TV 34 clear');
  expect(storedSurvey(id)).toEqual(own);

  await type('Note on the venue', 'Alley door. LED wall too');
  await tap('Take Note of 1 Dec 2026 from Center');
  await screen.findByDisplayValue('Alley door. LED wall too\n\nCenter, 1 Dec 2026: Hall B');
  expect(nearby.getByText('LED wall')).toBeTruthy();
  await wait(1000);
  expect(storedSurvey(id).note.text).toMatch(/too\n\nCenter/);
  await tap('Undo');
  expect(await screen.findByDisplayValue('Alley door. LED wall too')).toBeTruthy();
});

test('a neighbour’s later scan overrules the venue’s own mark only after a question', async () => {
  const scans = [scanOf(SOUND)];
  await seedVenue('34.050, -118.24', { name: 'Annex', survey: { scans, marks: [], note: null } });
  const { id } = await seedVenue('34.058, -118.24', {
    survey: { scans: [], marks: [markOf(17, 'busy')], note: null },
  });
  await openApp(`/advisory/${id}/site`);
  await screen.findByText(/^Scanned 6 Jan 2027 · TV 17 clear · TV 18–19, 22.* busy$/);
  await tap('Take scan.csv from Annex');
  await screen.findByText('This scan from Annex disagrees on TV 17.');
  expect(storedSurvey(id).scans).toEqual([]);
  await tap('Take it anyway');
  expect(await screen.findByLabelText('Remove scan.csv from Annex')).toBeTruthy();
});
