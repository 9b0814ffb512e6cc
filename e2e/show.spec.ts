import { readFileSync } from 'node:fs';
import { PDFDocument } from '@cantoo/pdf-lib';
import { byId, control, download, fill, tap, text } from './support/actions';
import { seed } from './support/seed';
import { expect, expectAccessible, ONE_SIZE, photograph, test } from './support/test';

const WEEK =
  'Atlanta shoot\nMon 3/9/37 Atlanta\nTue 3/10 Marietta\nWed 3/11 OFF\nThu 3/12 Decatur\nFri 3/13 Fayetteville\nSat 3/14 Covington';

test('a week around Atlanta is pasted, checked, planned and shared', async ({ page }) => {
  await seed(page, {
    gear: [
      ['lectrosonics-wideband-hybrid-a1', 'Lav', 8],
      ['lectrosonics-wideband-hybrid-b1-us', 'Hop', 2],
    ],
  });
  await page.goto('/saved');
  await tap(page, 'Add');
  await tap(page, /^Plan several places/);
  await fill(page, 'Itinerary', WEEK);
  await photograph(page, 'list');
  await tap(page, 'Find the stops');
  await expect(text(page, '5 stops found')).toBeVisible();
  for (const town of ['Decatur, GA', 'Fayetteville, GA', 'Covington, GA'])
    await expect(text(page, town)).toBeVisible();
  await tap(page, 'Indoors', 'radio');
  await expectAccessible(page);
  await photograph(page, 'check');
  await tap(page, 'Plan 5 stops');
  await expect(byId(page, 'stop-Atlanta, GA')).toContainText(/Hard stop\. (Rent|No other band)/);
  await photograph(page, 'show');

  await tap(page, /^Inside TV areas/, 'switch');
  await expect(byId(page, 'stop-Marietta, GA')).toContainText('10 of 10 inside TV areas');
  await expect(text(page, /^One set saves/)).toBeVisible();
  await photograph(page, 'inside');
  await tap(page, 'Share');
  const { path } = await download(page, /^PDF/);
  expect((await PDFDocument.load(readFileSync(path))).getPageCount()).toBe(6);
  await tap(page, 'Close');

  await page.reload();
  await tap(page, /\d retune/, 'link');
  await expect(page).toHaveURL(/\/plan\?show=.+&stop=/);
  await expect(text(page, /retune \d/i)).toBeVisible();
  await tap(page, 'Back');
  await expect(control(page, 'Add stops')).toBeVisible();
  if (await control(page, 'Frequencies').isVisible()) await tap(page, 'Frequencies');
  await expect(control(page, /GA, retune to/, 'img')).toBeVisible();
  await expectAccessible(page);
  await photograph(page, 'grid');
});

test(
  'a dropped itinerary is read, and the list outlives a visit to another screen',
  ONE_SIZE,
  async ({ page }) => {
    await seed(page, { gear: [['shure-ulx-d-g50']] });
    await page.goto('/show/new');
    await fill(page, 'Itinerary', '2/30 Boise');
    await tap(page, 'Find the stops');
    await expect(text(page, /“2\/30” isn’t a date/)).toBeVisible();
    const dataTransfer = await page.evaluateHandle(() => {
      const dropped = new DataTransfer();
      dropped.items.add(new File(['City;Date\nBoise;3/12\nToronto;3/14'], 'dates.csv'));
      return dropped;
    });
    await page.dispatchEvent('body', 'drop', { dataTransfer });
    await tap(page, /^Toronto/);
    await tap(page, 'Region Rules');
    await expect(page).toHaveURL(/rules\/CA/);
    await tap(page, 'Back');
    await expect(text(page, '1 of 2 stops can be planned')).toBeVisible();
  },
);
