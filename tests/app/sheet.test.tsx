import { screen, waitFor } from '@testing-library/react-native';
import { printAsync, printToFileAsync } from 'expo-print';
import { outlookOf } from '@/core/outlook/outlook';
import { makePlan } from '@/core/plan/makePlan';
import { finish } from '@/core/base/steps';
import { EMPTY_SURVEY } from '@/core/survey/survey';
import { openApp, seedGear, seedJob, seedSettings, tap, wait } from './support/app';
import { device } from './support/device';

jest.mock('expo-print', () => ({ printAsync: jest.fn(), printToFileAsync: jest.fn() }));

const PDF_URI = 'file:///cache/Print/made.pdf';
const printed = () => printToFileAsync.mock.lastCall[0];
const pagesIn = (html) => html.match(/<svg /g).length;

beforeEach(() => {
  printAsync.mockReset().mockResolvedValue(undefined);
  // The phone's renderer cannot run here, so its "PDF" is the HTML that it was given.
  printToFileAsync.mockReset().mockImplementation(async ({ html }) => {
    device.files.set(PDF_URI, html);
    return { uri: PDF_URI, numberOfPages: 1 };
  });
});

async function openSheet(place = 'Los Angeles', fields = {}) {
  const { id } = await seedJob(place, fields);
  await openApp(`/advisory/${id}/sheet`);
  await screen.findByRole('img', { name: /^Preview of/ });
}

test('offline, Share/Save makes one Letter page and shares it under the place’s name', async () => {
  device.online = false;
  await seedGear('shure-ulx-d-g50', { nickname: `José's <lav>` });
  await openSheet();
  await tap('Share/Save');
  await waitFor(() => expect(device.shared).toHaveLength(1));
  const [{ name, mimeType, content }] = device.shared;
  expect([name, mimeType]).toEqual(['los-angeles-ca-cheat-sheet.pdf', 'application/pdf']);
  expect(Buffer.from(content).toString()).toBe(printed().html);
  expect(printed()).toMatchObject({ width: 612, height: 792, textZoom: 100 });
  expect(pagesIn(printed().html)).toBe(1);
  expect(printed().html).toContain('s &lt;lav&gt; · ULX-D G50');
});

test('Print sends the PDF, on the chosen paper', async () => {
  await openSheet();
  await tap('A4', 'radio');
  await wait();
  await tap('Print');
  await waitFor(() => expect(printAsync).toHaveBeenCalledWith({ uri: PDF_URI }));
  expect(printed()).toMatchObject({ width: 595, height: 842 });
});

test('closing the print dialog is no error, but a failure is shown', async () => {
  await openSheet();
  printAsync.mockRejectedValueOnce(
    Object.assign(new Error('Printing did not complete'), { code: 'ERR_PRINT_INCOMPLETE' }),
  );
  await tap('Print');
  await waitFor(() => expect(printAsync).toHaveBeenCalledTimes(1));
  await expect(screen.findByText(/did not complete/, {}, { timeout: 500 })).rejects.toThrow();
  printToFileAsync.mockRejectedValueOnce(new Error('The disk is full'));
  await tap('Share/Save');
  expect(await screen.findByText(/The disk is full/)).toBeTruthy();
  expect(device.shared).toEqual([]);
});

test('the sheet can be read as text, and names the estimate and limit of the settings', async () => {
  await seedSettings({ model: 'terrain', licensed: true });
  await openSheet();
  await tap('Read as text', 'switch');
  expect(await screen.findByText('Estimate: Terrain')).toBeTruthy();
  expect(screen.getByText(/250 mW.*Part 74 licence/)).toBeTruthy();
  expect(screen.getByText(/^Ch: 37 · MHz: 608–614 · Rating: Avoid/)).toBeTruthy();
});

test('a plan too big for the sheet is offered as its own list', async () => {
  const gear = [await seedGear('shure-axient-digital-g57', { quantity: 64 })];
  const viewpoint = { model: 'terrain', indoors: false, licensed: false, units: 'km' };
  const outlooks = [outlookOf(await seedJob('Marfa'), EMPTY_SURVEY, viewpoint)];
  const plan = finish(
    makePlan({ outlooks, gear, insideContours: false, createdAt: new Date().toISOString() }),
  );
  await openSheet('Marfa', { plan });
  const offered = screen.getByText(/^Frequency list · \d pages$/);
  await tap('Share list');
  await waitFor(() => expect(device.shared.map(({ name }) => name)).toEqual(['marfa-tx-frequency-list.pdf']));
  expect(offered).toHaveTextContent(`Frequency list · ${pagesIn(printed().html)} pages`);
  expect(printed().html).toContain(plan.units[63].name);
});
