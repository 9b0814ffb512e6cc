import { readFileSync } from 'node:fs';
import { PDFDocument } from '@cantoo/pdf-lib';
import { scanCsv } from '../tests/support/scans';
import { byId, control, download, fill, scout, tap, text, upload } from './support/actions';
import { seed } from './support/seed';
import { expect, photograph, test } from './support/test';

const pagesOf = async ({ path }) => (await PDFDocument.load(readFileSync(path))).getPageCount();
const frequenciesOf = async (page) =>
  (
    await page
      .getByTestId(/^unit-/)
      .filter({ visible: true })
      .allInnerTexts()
  ).map((row) => row.match(/\d{3}\.\d{3}/)[0]);

test('a first sheet with frequencies takes at most 15 taps, and the next place at most 5', async ({
  page,
}) => {
  await page.addInitScript(() => {
    window.taps = 0;
    addEventListener('pointerdown', () => (window.taps += 1), true);
  });
  const tapsSoFar = () => page.evaluate(() => window.taps);
  async function typeInto(label, value) {
    await control(page, label, 'textbox').click();
    await fill(page, label, value);
  }
  async function shareSheetFor(query, suggestion) {
    await typeInto('Where is the job?', query);
    await tap(page, suggestion);
    await tap(page, 'Plan');
    await expect(byId(page, 'unit-ULX-D G50 #4')).toContainText(/\d{3}\.\d{3}/);
    await tap(page, 'Cheat sheet');
    expect(await pagesOf(await download(page, 'Share/Save'))).toBe(1);
  }

  await page.goto('/');
  await tap(page, 'Add your gear');
  await typeInto(/Search/, 'ulxd g50');
  await tap(page, /ULX-D G50/);
  await typeInto('Quantity', '4');
  await tap(page, 'Add to my gear');
  await shareSheetFor('Boise', /^Boise, ID/);
  expect(await tapsSoFar()).toBeLessThanOrEqual(15);
  await page.goto('/');
  await shareSheetFor('90028', /^90028/);
  expect(await tapsSoFar()).toBeLessThanOrEqual(5);
});

test.describe('with no signal', () => {
  test.use({ serviceWorkers: 'allow' });

  test('a bag covers two Los Angeles locations with one plan, and a colleague gets it', async ({
    page,
    context,
    browser,
    baseURL,
  }) => {
    const gear = [
      ['lectrosonics-wideband-hybrid-a1', 'Lav', 8],
      ['lectrosonics-wideband-hybrid-b1-us', 'Boom', 2],
      ['sound-devices-a20-mini-spectraband', 'Hop', 2],
      ['lectrosonics-duet-a1b1-us', 'IFB', 2],
    ];
    await seed(page, { gear });
    await expect(text(page, /^Ready offline/)).toBeVisible({ timeout: 150_000 });
    await context.setOffline(true);
    await tap(page, 'Scout', 'tab');
    await photograph(page, '1-offline');
    await tap(page, 'Search on this device');
    await scout(page, '4000 Warner Blvd., Burbank, CA 91522', /^91522/);
    await photograph(page, '2-burbank');
    await tap(page, 'Back');
    await scout(page, 'Paramount', /^Paramount (Pictures|Studios)/);
    await tap(page, 'Plan');
    await expect(text(page, /of 14 units/)).toBeVisible();
    await photograph(page, '3-first-plan');
    await tap(page, /^Other locations/);
    await tap(page, /^91522/, 'checkbox');
    await tap(page, 'Plan for these places');
    await expect(text(page, /Also planned for 91522/)).toBeVisible();
    await tap(page, 'Plan the rest on the quietest channels');
    await expect(text(page, /14 of 14 units/)).toBeVisible();
    await photograph(page, '4-whole-plan');
    const planned = await frequenciesOf(page);
    await tap(page, 'Cheat sheet');
    const sheet = await download(page, 'Share/Save');
    expect(await pagesOf(sheet)).toBe(1);
    await test.info().attach('sheet.pdf', { path: sheet.path });
    await tap(page, 'Back');
    await tap(page, 'Back');
    const sent = await download(page, 'Send to a colleague’s app');

    const colleague = await browser.newPage({ baseURL, serviceWorkers: 'block' });
    await colleague.goto('/saved');
    await upload(colleague, 'Import', sent.path);
    await tap(colleague, 'Plan');
    await expect.poll(() => frequenciesOf(colleague)).toEqual(planned);
    await colleague.close();
  });
});

test('a tour compares three cities, and still gets frequencies in Denver', async ({ page }) => {
  const gear = [
    ['shure-axient-digital-g57-plus', 'Mic', 24],
    ['shure-psm1000-g10', 'IEM', 12],
  ];
  await seed(page, { gear, places: ['Nashville', 'Boise', 'Denver'] });
  await tap(page, 'Saved', 'tab');
  await tap(page, 'Compare');
  for (const place of [/Nashville/, /Boise/, /Denver/]) await tap(page, place, 'checkbox');
  await tap(page, 'Compare 3');
  await expect(text(page, 'UHF is full here')).toBeVisible();
  await photograph(page, '1-compare');
  await tap(page, /^Denver/, 'link');
  await expect(byId(page, 'answer')).toContainText('614–616 MHz: 20 mW EIRP');
  await photograph(page, '2-denver');
  await tap(page, 'Plan');
  await expect(text(page, 'Licensees’ exceptions')).toBeVisible();
  await photograph(page, '3-what-fits');
  await tap(page, 'Plan the rest on the quietest channels');
  await expect(text(page, /36 of 36 units/)).toBeVisible();
  await expect(byId(page, 'unit-IEM 1')).toContainText('Inside contour');
  await photograph(page, '4-the-rest');
  await tap(page, 'Cheat sheet');
  const sheet = await download(page, 'Share/Save');
  expect(await pagesOf(sheet)).toBe(1);
  await test.info().attach('sheet.pdf', { path: sheet.path });
});

test('a US kit going to London learns what it may use, and gets no US ratings', async ({ page }) => {
  const gear = [
    ['lectrosonics-wideband-hybrid-a1', 'Lav', 8],
    ['lectrosonics-digital-941', 'Boom', 2],
  ];
  await seed(page, { gear });
  await tap(page, 'Scout', 'tab');
  await fill(page, 'Where is the job?', 'London');
  await tap(page, /^London, England/);
  await tap(page, 'Switch country');
  await expect(text(page, 'Can’t be used here')).toBeVisible();
  await expect(text(page, /Needs a licence/i)).toBeVisible();
  await photograph(page, 'london');
  await page.goto('/saved');
  await expect(text(page, 'Run your first location from Scout.')).toBeVisible();
});

test('a scan dropped on the page is imported', async ({ page }) => {
  const [path] = await seed(page, { places: ['Los Angeles'] });
  await page.goto(`${path}/site`);
  await expect(text(page, /drop files here/)).toBeVisible();
  const dataTransfer = await page.evaluateHandle(
    (content) => {
      const transfer = new DataTransfer();
      transfer.items.add(new File([content], 'dropped.csv'));
      return transfer;
    },
    scanCsv({ occupied: [18, 35] }),
  );
  await page.dispatchEvent('body', 'dragover', { dataTransfer });
  await expect(text(page, 'Drop to import')).toBeVisible();
  await page.dispatchEvent('body', 'drop', { dataTransfer });
  await expect(text(page, 'Occupied: TV 18, 35')).toBeVisible();
});
