import type { Page } from '@playwright/test';
import { byId, control, fill, tap, text, upload } from './support/actions';
import { backupOf } from './support/backups';
import { seed } from './support/seed';
import { expect, expectAccessible, ONE_SIZE, photograph, test } from './support/test';

const MUSICAL = 'tests/fixtures/spring-musical.shw';

async function drop(page: Page, name: string, content: string) {
  const dataTransfer = await page.evaluateHandle(
    (file) => {
      const transfer = new DataTransfer();
      transfer.items.add(new File([file.content], file.name));
      return transfer;
    },
    { name, content },
  );
  await page.dispatchEvent('body', 'drop', { dataTransfer });
}

test('a Workbench show becomes a repaired plan in five taps from launch', async ({ page }) => {
  let taps = 0;
  await page.exposeFunction('countTap', () => taps++);
  await page.addInitScript('addEventListener("pointerdown", () => countTap(), true)');
  await page.goto('/');
  await text(page, /^Saved$/).click();
  await upload(page, 'Import', MUSICAL);
  await expect(control(page, 'Where is the show?', 'textbox')).toBeFocused();
  await page.keyboard.type('Los Angeles');
  await tap(page, /^Los Angeles, CA/);
  await expectAccessible(page);
  await photograph(page, 'own-show');
  await tap(page, 'Open as my show');
  await expect(
    text(page, 'As tuned now: 1 barred, 1 inside TV areas, 2 clashing, 1 short of reach.'),
  ).toBeVisible();
  await tap(page, 'Repair');
  await expect(byId(page, 'plan-state')).toHaveText('5 of 5 tuned');
  await expect(control(page, 'Keep 1, retune 4')).toBeVisible();
  expect(taps).toBe(5);
});

test('Saved tells dropped files apart by their content', ONE_SIZE, async ({ page }) => {
  await page.goto('/saved');
  await expect(control(page, 'Import')).toBeVisible();
  await drop(page, 'list.csv', '%PDF-1.7');
  await expect(text(page, /list.csv is a PDF/)).toBeVisible();
  await drop(page, 'sent.txt', String((await backupOf({ places: ['Wichita, KS'] })).buffer));
  await tap(page, 'Import now');
  await expect(text(page, /^Imported/)).toBeVisible();
});

test('a long list dropped on a plan scrolls to its end, and typed text outlives it', async ({ page }) => {
  const [path] = await seed(page, { gear: [['shure-ulx-d-g50', 'Lav', 4]], places: ['Wichita, KS'] });
  await page.goto(`${path}/plan`);
  await tap(page, 'Others');
  await fill(page, 'Frequencies', 'Pastor 518.200');
  const rows = Array.from({ length: 320 }, (_, index) => `RF ${index + 1},${(470_200 + index * 400) / 1000}`);
  await drop(page, 'house.csv', ['Name,Frequency', ...rows].join('\n'));
  await expect(text(page, /Put the rest in another zone/)).toBeVisible();
  await tap(page, 'Another zone', 'radio');
  await expect(byId(page, 'impact')).toContainText('4 units would have to move');
  await expectAccessible(page);
  expect(await page.getByRole('checkbox').count()).toBeLessThan(120);
  await control(page, /RF 1\b/, 'checkbox').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 5000);
    await expect(control(page, /RF 320\b/, 'checkbox')).toBeInViewport({ timeout: 500 });
  }).toPass({ intervals: [0], timeout: 60_000 });
  await tap(page, /RF 320\b/, 'checkbox');
  await tap(page, 'Add 319 frequencies');
  await tap(page, 'Others (319)');
  await expectAccessible(page);
  await tap(page, 'Add a list');
  await expect(control(page, 'Frequencies', 'textbox')).toHaveValue('Pastor 518.200');
});
