import { screen, waitFor, within } from '@testing-library/react-native';
import { PixelRatio, Platform } from 'react-native';
import Svg from 'react-native-svg';
import { planned, reviewAt } from '../support/plan';
import { openApp, seedGear, seedSettings, seedShow, seedVenue, tap, wait } from './support/app';
import { device } from './support/device';
import { disk } from './support/sqlite';

const printed = () => device.rendered.at(-1);
const pagesIn = (html) => html.match(/<svg /g).length;

async function openSheet() {
  const { id } = await seedVenue('Los Angeles');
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
  expect(await screen.findByText(/Rating: Terrain$/)).toBeTruthy();
  expect(screen.getByText(/250 mW.*Part 74 licence/)).toBeTruthy();
  expect(screen.getByText(/^TV: 37 · MHz: 608–614 · Reach: Barred · Rating: Avoid/)).toBeTruthy();
});

test('the sheet has the venue’s latest plan, or the one that the address names, whose list is offered if it is too long', async () => {
  const gear = [
    await seedGear('shure-ulx-d-g50', { quantity: 60 }),
    await seedGear('shure-ulx-d-h50', { quantity: 60 }),
  ];
  const lavs = await seedGear('lectrosonics-wideband-hybrid-a1', { quantity: 2 });
  const venue = await seedVenue('Marfa');
  const long = planned(venue, gear);
  await seedShow(long.show);
  await seedShow({
    ...planned(venue, [lavs]).show,
    id: 'latest',
    revision: 7,
    revisedAt: '2027-02-01T12:00:00.000Z',
  });
  await openApp(`/advisory/${venue.id}/sheet`);
  await tap('Read as text', 'switch');
  expect(await screen.findByText(/^2 of 2 tuned · Rev 7/)).toBeTruthy();

  await openApp(`/advisory/${venue.id}/sheet?show=${long.show.id}&stop=${long.stopId}`);
  await tap('Share list');
  await waitFor(() => expect(device.shared.map(({ name }) => name)).toEqual(['marfa-tx-frequency-list.pdf']));
  expect(screen.getByText(`Frequency list · ${pagesIn(printed().html)} pages`)).toBeTruthy();
  expect(printed().html).toContain(reviewAt(long).groups[1].lines[59].name);
});

test('no sheet is offered while its plan can’t be had', async () => {
  const venue = await seedVenue('Marfa');
  const { show } = planned(venue, [await seedGear('shure-ulx-d-g50')]);
  await seedShow(show);
  async function expectRefused(query) {
    await openApp(`/advisory/${venue.id}/sheet${query}`);
    expect(await screen.findByText('Couldn’t make the cheat sheet')).toBeTruthy();
    expect(screen.queryByText('Share/Save')).toBeNull();
  }
  await expectRefused(`?show=${show.id}&stop=gone`);
  disk.rows("UPDATE shows SET show = '{'");
  await expectRefused('');
});
