import { readFileSync } from 'node:fs';
import { PDFDocument } from '@cantoo/pdf-lib';
import { bruteForceConflicts, profileOf } from '../tests/support/coordination';
import { scanCsv } from '../tests/support/scans';
import { byId, control, download, fill, scout, tap, text, upload } from './support/actions';
import { restore } from './support/backups';
import { seed } from './support/seed';
import { expect, photograph, test } from './support/test';

const pagesOf = async ({ path }) => (await PDFDocument.load(readFileSync(path))).getPageCount();
const frequenciesOf = async (page) =>
  (await page.getByTestId('unit').filter({ visible: true }).allInnerTexts()).map(
    (row) => row.match(/\d{3}\.\d{3}/)?.[0],
  );
/** Wireless Workbench's Standard figures for a PSM1000. */
const PSM1000 = profileOf(350, 250, 50);

test('from “P10T” and an address, a sheet whose plan passes Workbench’s profile takes at most 15 taps, and the next place 5', async ({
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
  async function planAt(query, suggestion) {
    await typeInto('Where is the job?', query);
    await tap(page, suggestion);
    await tap(page, 'Plan');
    await expect(byId(page, 'plan-state')).toContainText('8 of 8 tuned');
    const planned = await frequenciesOf(page);
    const carriers = planned.map((mhz) => ({ frequencyKhz: Math.round(mhz * 1000), profile: PSM1000 }));
    expect(
      carriers.filter(({ frequencyKhz }) => frequencyKhz > 470_000 && frequencyKhz < 542_000),
    ).toHaveLength(8);
    expect(bruteForceConflicts(carriers)).toEqual([]);
    return planned;
  }

  await page.goto('/');
  await tap(page, 'Add your gear');
  await typeInto(/Search/, 'P10T');
  await tap(page, /PSM1000 G10\b/);
  await typeInto('Quantity', '8');
  await tap(page, 'Add to my gear');
  const planned = await planAt('3600 Denali St, Anchorage, AK 99503', /Anchorage, AK/);
  await tap(page, 'Cheat sheet');
  for (const words of ['Anchorage, AK', ...planned])
    await expect(control(page, /^Preview of/, 'img')).toContainText(words);
  expect(await pagesOf(await download(page, 'Share/Save'))).toBe(1);
  expect(await tapsSoFar()).toBeLessThanOrEqual(15);
  await page.goto('/');
  await planAt('83702', /^83702/);
  await tap(page, 'Cheat sheet');
  expect(await pagesOf(await download(page, 'Share/Save'))).toBe(1);
  expect(await tapsSoFar()).toBeLessThanOrEqual(5);
  await tap(page, 'Back');
  await tap(page, 'Share');
  expect(await pagesOf(await download(page, 'PDF'))).toBe(1);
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
    await restore(page, { gear });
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
    await expect(byId(page, 'plan-state')).toContainText('of 14 tuned');
    await photograph(page, '3-first-plan');
    await tap(page, 'Settings');
    await tap(page, /^Add more stops/);
    await tap(page, /^91522/, 'checkbox');
    await tap(page, 'Find the stops');
    await tap(page, 'Add 1 stop');
    await tap(page, /^Inside TV areas/, 'switch');
    await expect(page.getByTestId(/^stop-/)).toContainText(Array(2).fill('of 14 inside TV areas'));
    await tap(page, /91522/, 'link');
    await expect(byId(page, 'plan-state')).toContainText('2 of 14 inside TV areas');
    await photograph(page, '4-whole-plan');
    const planned = await frequenciesOf(page);
    expect(planned.filter(Boolean)).toHaveLength(14);
    await tap(page, 'Share');
    const sent = await download(page, 'Send to a colleague’s app');
    await tap(page, 'Close');
    await tap(page, 'Cheat sheet');
    const sheet = await download(page, 'Share/Save');
    expect(await pagesOf(sheet)).toBe(1);
    await test.info().attach('sheet.pdf', { path: sheet.path });

    const colleague = await browser.newPage({ baseURL, serviceWorkers: 'block' });
    await colleague.goto('/saved');
    await upload(colleague, 'Import', sent.path);
    await tap(colleague, 'Import now');
    await tap(colleague, /^91522/);
    await tap(colleague, 'Plan');
    await expect.poll(() => frequenciesOf(colleague)).toEqual(planned);
    await colleague.close();
  });
});

test('a tour compares three cities, and still gets frequencies in Denver', async ({ page, hasTouch }) => {
  const gear = [
    ['shure-axient-digital-g57-plus', 'Mic', 24],
    ['shure-psm1000-g10', 'IEM', 12],
  ];
  await restore(page, { gear, places: ['Nashville', 'Boise', 'Denver'] });
  await tap(page, 'Saved', 'tab');
  await tap(page, 'Compare');
  for (const place of [/Nashville/, /Boise/, /Denver/]) await tap(page, place, 'checkbox');
  await tap(page, 'Compare 3');
  await expect(page.getByTestId('fit')).toContainText(Array(3).fill('of 36 units fit'));
  await expect(byId(page, 'compare-Denver, CO')).toContainText('Only 614–616 MHz at 20 mW is allowed');
  await photograph(page, '1-compare');
  await tap(page, /^Denver/, 'link');
  await expect(byId(page, 'answer')).toContainText('614–616 MHz at 20 mW');
  await photograph(page, '2-denver');
  await tap(page, 'Plan');
  await expect(byId(page, 'plan-state')).toContainText('need a choice');
  if (hasTouch) await tap(page, 'See options');
  await expect(control(page, /^Inside TV areas: 36 of 36/)).toContainText(/licen[sc]/i);
  await photograph(page, '3-what-fits');
  await tap(page, /^Inside TV areas: 36 of 36/);
  await expect(byId(page, 'plan-state')).toContainText('of 36 inside TV areas');
  await expect(control(page, /^Mic \d+,.*Inside TV area/)).toBeVisible();
  await expect.poll(async () => (await frequenciesOf(page)).filter(Boolean).length).toBe(36);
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
  await page.goto('/');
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
