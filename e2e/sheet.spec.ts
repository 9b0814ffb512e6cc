import { readFileSync } from 'node:fs';
import { PDFDocument } from '@cantoo/pdf-lib';
import type { Page } from '@playwright/test';
import { control, download, tap, text } from './support/actions';
import { seed } from './support/seed';
import { expect, expectAccessible, test } from './support/test';

const NAME = `José's <lav> & "boom" 🎤`;
const PREVIEW = /^Preview of Los Angeles/;

async function sizesOf(bytes: Uint8Array) {
  const pages = (await PDFDocument.load(bytes)).getPages();
  return pages.map((page) => [Math.round(page.getWidth()), Math.round(page.getHeight())]);
}

async function openSheet(page: Page) {
  const [path] = await seed(page, {
    gear: [['lectrosonics-wideband-hybrid-a1', NAME, 4]],
    places: ['los angeles'],
  });
  await page.goto(`${path}/sheet`);
  await expect(control(page, PREVIEW, 'img')).toContainText(NAME);
}

test('the preview fits, zooms and reads as text, and Share/Save downloads one page', async ({ page }) => {
  await openSheet(page);
  const previewWidth = async () => (await control(page, PREVIEW, 'img').boundingBox()).width;
  expect(await previewWidth()).toBeLessThan(page.viewportSize().width);
  await tap(page, 'Zoom in');
  await expect.poll(previewWidth).toBeGreaterThan(1000);
  await expectAccessible(page);
  await tap(page, 'Read as text', 'switch');
  await expect(text(page, /^TV: 17 · .*Reach: Short reach · Rating: Avoid/)).toBeVisible();

  const letter = await download(page, 'Share/Save');
  expect(letter.name).toBe('los-angeles-ca-cheat-sheet.pdf');
  expect(await sizesOf(readFileSync(letter.path))).toEqual([[612, 792]]);
  await tap(page, 'A4', 'radio');
  expect(await sizesOf(readFileSync((await download(page, 'Share/Save')).path))).toEqual([[595, 842]]);
});

test('Print prints the sheet alone, which Chromium sets on one page', async ({ page, context }) => {
  await page.addInitScript(() => {
    window.print = () =>
      Object.assign(window.top, { printedHtml: `<!DOCTYPE html>${document.documentElement.outerHTML}` });
  });
  await openSheet(page);
  for (const [paper, width, height] of [
    ['Letter', 612, 792],
    ['A4', 595, 842],
  ] as const) {
    await tap(page, paper, 'radio');
    await tap(page, 'Print');
    const printedHtml = () => page.evaluate(() => window.printedHtml ?? '');
    await expect.poll(printedHtml).toContain(`${width}pt`);
    const printout = await context.newPage();
    await printout.setContent(await printedHtml());
    await expect(printout.locator('body')).toContainText(NAME);
    await expect(printout.locator('body')).not.toContainText('Share/Save');
    expect(await sizesOf(await printout.pdf({ preferCSSPageSize: true }))).toEqual([[width, height]]);
    await printout.close();
  }
});
