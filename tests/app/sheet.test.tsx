import { screen, waitFor, within } from '@testing-library/react-native';
import { PixelRatio, Platform } from 'react-native';
import Svg from 'react-native-svg';
import { outlookOf } from '@/core/outlook/outlook';
import { makePlan } from '@/core/plan/makePlan';
import { finish } from '@/core/base/steps';
import { EMPTY_SURVEY } from '@/core/survey/survey';
import { openApp, seedGear, seedVenue, seedSettings, tap, wait } from './support/app';
import { device } from './support/device';

const printed = () => device.rendered.at(-1);
const pagesIn = (html) => html.match(/<svg /g).length;

async function openSheet(place = 'Los Angeles', fields = {}) {
  const { id } = await seedVenue(place, fields);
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
  await waitFor(() => expect(device.printed).toEqual([printed().html]));
  expect(printed()).toMatchObject({ width: 595, height: 842 });
});

test('a PDF that can’t be made is said so, and nothing is shared', async () => {
  await openSheet();
  device.refusals.printToFileAsync = 'ERR_FILE_NOT_FOUND';
  await tap('Share/Save');
  expect(await screen.findByText(/^Couldn’t make the PDF/)).toBeTruthy();
  expect(device.shared).toEqual([]);
});

test('on the densest Android screen Zoom in is full size, from a bitmap under half the limit', async () => {
  await seedSettings({ paper: 'a4' });
  await openSheet();
  const system = jest.replaceProperty(Platform, 'OS', 'android');
  const density = jest.spyOn(PixelRatio, 'get').mockReturnValue(4);
  await tap('Zoom in');
  density.mockRestore();
  system.restore();
  const preview = screen.getByRole('img', { name: /^Preview of/ });
  const { width, height } = within(preview).UNSAFE_getByType(Svg).props;
  expect(preview).toHaveStyle({ width: 1100 });
  expect(Math.round(height * 4)).toBe(4096);
  expect(width / height).toBeCloseTo(595 / 842);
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
  const outlooks = [outlookOf(await seedVenue('Marfa'), EMPTY_SURVEY, viewpoint)];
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
