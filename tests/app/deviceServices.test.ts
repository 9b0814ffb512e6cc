// Our calls go through each Expo module's real JavaScript, down to a stand-in for its native side.
import { Platform } from 'react-native';
import { copyText, readClipboard } from '@/services/clipboard';
import { pickFiles, shareFile } from '@/services/files';
import { makePdf, printPages } from '@/services/print';
import { device } from './support/device';

const pages = [{ title: 'Café', width: 612, height: 792, steps: [], transcript: [] }];

afterEach(() => jest.restoreAllMocks());

test('the share sheet gets text and bytes under their names, and a refusal is put plainly', async () => {
  const csv = { name: 'plan.csv', mimeType: 'text/csv', content: 'José,470.125' };
  const files = [
    csv,
    { ...csv, content: 'Ana' },
    { name: 'sheet #2.pdf', mimeType: 'application/pdf', content: Uint8Array.of(0, 255) },
  ];
  // Closing the sheet gives the same result as sending, so we never claim more than an offer.
  for (const file of files) expect(await shareFile(file)).toBe('offered');

  for (const refusals of [{ shareAsync: 'ERR_SHARING_IN_PROGRESS' }, { write: 'ERR_UNEXPECTED' }]) {
    device.refusals = refusals;
    await expect(shareFile(csv)).rejects.toThrow(/^Couldn’t share the file/);
  }
  expect(device.shared).toEqual(files);
});

test('picked files can be read; cancelling gives none, and a refusal is put plainly', async () => {
  device.toPick = [
    { name: 'Stage 4 – 100%.csv', content: '470,-90', lastModified: Date.UTC(2026, 10, 3, 12) },
    { name: 'undated.sdb3', content: Uint8Array.of(0, 255), lastModified: 0 },
  ];
  const [scan, undated] = await pickFiles(true);
  expect(scan).toMatchObject({ name: 'Stage 4 – 100%.csv', size: 7, modifiedAt: '2026-11-03T12:00:00.000Z' });
  expect(Buffer.from(await scan.bytes()).toString()).toBe('470,-90');
  expect([undated.modifiedAt, ...(await undated.bytes())]).toEqual([undefined, 0, 255]);

  expect(await pickFiles(false)).toEqual([]);
  device.files.clear();
  await expect(undated.bytes()).rejects.toThrow(/^Couldn’t read undated.sdb3/);
  device.refusals.getDocumentAsync = 'ERR_FAILED_TO_READ_DOCUMENT';
  await expect(pickFiles(false)).rejects.toThrow(/^Couldn’t open that file/);
});

test('the clipboard keeps text as it is, reads empty when declined, and a refusal is put plainly', async () => {
  expect(await readClipboard()).toBe('');
  await copyText('<b>José</b>\n470.125');
  expect(await readClipboard()).toBe('<b>José</b>\n470.125');

  device.refusals = { getStringAsync: 'ERR_NO_PERMISSION', setStringAsync: 'ERR_CLIPBOARD_UNAVAILABLE' };
  await expect(readClipboard()).rejects.toThrow(/^Couldn’t read the clipboard/);
  await expect(copyText('lost')).rejects.toThrow(/^Couldn’t copy/);
});

test('a PDF can be read and printed; closing the dialog is no error, and a failure is', async () => {
  const pdf = Buffer.from(await makePdf(pages)).toString();
  expect(device.rendered).toMatchObject([{ html: pdf, width: 612, height: 792, textZoom: 100 }]);

  device.refusals.print = 'ERR_PRINT_INCOMPLETE';
  await printPages(pages);
  device.refusals.print = 'ERR_PRINTING_JOB_FAILED';
  await expect(printPages(pages)).rejects.toThrow(/^Couldn’t print/);
  device.refusals = {};
  await printPages(pages);
  expect(device.printed).toEqual([pdf]);
});

test('in Expo Go on Android, nothing is read from the folders that it bars', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  device.toPick = [{ name: 'Stage 4 – 100%.csv', content: '470,-90' }];
  const [scan] = await pickFiles(false);
  expect(Buffer.from(await scan.bytes()).toString()).toBe('470,-90');
  expect(Buffer.from(await makePdf(pages)).toString()).toBe(device.rendered[0].html);
  expect([...device.files.keys()]).toEqual([expect.stringMatching(/^content:/), 'file:///cache/Print/1.pdf']);
});
