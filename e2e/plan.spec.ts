import { readFileSync } from 'node:fs';
import type { Page } from '@playwright/test';
import { scanCsv } from '../tests/support/scans';
import { byId, control, download, tap, text, upload } from './support/actions';
import { seed } from './support/seed';
import { expect, expectAccessible, photograph, keepNotices, test } from './support/test';

const [A1, B1] = ['lectrosonics-wideband-hybrid-a1', 'lectrosonics-wideband-hybrid-b1'];

const units = (page: Page) => page.getByTestId('unit').filter({ visible: true });

async function frequencies(page: Page) {
  await expect(byId(page, 'unit')).toBeVisible();
  return (await units(page).allInnerTexts()).map((line) => line.match(/\d{3}\.\d{3}/)?.[0]);
}

async function openAdvisory(page: Page, place: string, lavCount: number, hopCount: number) {
  const gear = [
    [A1, 'Lav', lavCount],
    [B1, 'Hop', hopCount],
  ];
  const [path] = await seed(page, { gear, places: [place] });
  await page.goto(path);
}

test('a bag in Burbank arrives at its options, shows ten units at once, and every sheet is accessible', async ({
  page,
  hasTouch,
}) => {
  if (hasTouch) await page.setViewportSize({ width: 390, height: 844 });
  await openAdvisory(page, 'burbank ca', 8, 6);
  await tap(page, /See options/);
  await expect(byId(page, 'option')).toContainText('Swap 6 B1 for A1: 14 of 14');
  await expectAccessible(page);
  if (hasTouch) await tap(page, 'Close');
  await expect(byId(page, 'plan-state')).toHaveText('8 of 14 tuned · 6 need a choice');
  await expect(byId(page, 'plan-state')).toBeInViewport({ ratio: 1 });
  await expect(units(page).nth(9)).toBeInViewport({ ratio: 1 });
  await photograph(page, 'plan');

  if (hasTouch) await tap(page, 'See options');
  await tap(page, /^Swap 6 B1/);
  await expect(byId(page, 'plan-state')).toContainText('14 of 14 tuned');
  for (const [closer, ...openers] of [
    ['Close', /^Lav 1,/],
    ['Close', 'Share'],
    ['Close', 'Settings', /^Spacing/],
    ['Cancel', 'Settings', /^Gear in this plan/],
    ['Back', 'Tune'],
  ]) {
    for (const opener of openers) {
      await tap(page, opener);
      await expectAccessible(page);
    }
    await tap(page, closer);
  }
  await tap(page, 'Undo the last edit');
  await expect(byId(page, 'plan-state')).toHaveText('8 of 14 tuned · 6 need a choice');

  // A toast stands above a dialog, clear of its buttons.
  await tap(page, /^Lav 1,/);
  await keepNotices(page);
  await tap(page, /^Lock/, 'switch');
  const toast = await page.getByRole('dialog').getByRole('button', { name: 'Undo' }).boundingBox();
  expect(toast.y + toast.height).toBeLessThan((await control(page, 'Close').boundingBox()).y);
  await photograph(page, 'toast-over-dialog');
});

const offline = test.extend({ serviceWorkers: 'allow' });

offline('plans offline, replaces one frequency, restarts and exports the plan', async ({ page, context }) => {
  const gear = [
    [A1, 'Lav', 3],
    [B1, 'Hop', 2],
  ];
  const [path] = await seed(page, { gear, places: ['moab'] });
  await page.goto('/about');
  test.skip(await page.evaluate('__DEV__'), 'Only an exported build has the offline copy');
  await expect(text(page, /^Ready offline/)).toBeVisible({ timeout: 150_000 });
  await page.goto(path);
  await context.setOffline(true);
  await tap(page, 'Plan');
  const before = await frequencies(page);
  await tap(page, /^Lav 2,/);
  await tap(page, 'Mark bad');
  await expect(text(page, /Retune Lav 2 to/)).toBeVisible();
  const after = await frequencies(page);
  expect(before.filter((mhz, index) => mhz !== after[index])).toEqual([before[1]]);

  await page.reload();
  expect(await frequencies(page)).toEqual(after);
  await tap(page, 'Share');
  const csv = readFileSync((await download(page, 'CSV')).path, 'utf8');
  expect(csv).toContain(`Lav 2,${after[1]},Block `);
  expect(csv).not.toContain(before[1]);
  const labels = await download(page, 'Labels');
  expect(labels.name).toMatch(/^moab-ut-labels-rev2-.*\.pdf$/);
  expect(readFileSync(labels.path, 'latin1')).toMatch(/^%PDF/);
});

test('a signal in a scan marks its unit, which alone moves, once the user agrees', async ({ page }) => {
  await openAdvisory(page, 'moab', 1, 2);
  await tap(page, 'Plan');
  const before = await frequencies(page);
  await tap(page, 'Back');
  await tap(page, 'On site');
  const buffer = Buffer.from(
    scanCsv({ occupied: [15], carriersKhz: [Math.round(Number(before[0]) * 1000)] }),
  );
  await upload(page, 'Import scan', { name: 'site.csv', mimeType: 'text/csv', buffer });
  await expect(text(page, /^Plans avoid/)).toBeVisible();
  await tap(page, 'Back');
  await tap(page, 'Plan');
  await expect(byId(page, 'unit')).toContainText('Signal');
  expect(await frequencies(page)).toEqual(before);
  await expectAccessible(page);

  await tap(page, 'Move 1 unit');
  await expect(byId(page, 'plan-state')).toHaveText('3 of 3 tuned');
  const after = await frequencies(page);
  expect(before.filter((mhz, index) => mhz !== after[index])).toEqual([before[0]]);
});

/** However fast this machine is, each step of long work uses up a slice, and after a few the work waits to be resumed. */
async function holdLongWork(page: Page) {
  const resume = await page.evaluateHandle(() => {
    const [now, post] = [Date.now, MessagePort.prototype.postMessage];
    const { promise: resumed, resolve } = Promise.withResolvers();
    let [aheadMs, pauses] = [0, 0];
    Date.now = () => now() + (aheadMs += 20);
    MessagePort.prototype.postMessage = function (message, ...rest) {
      const send = () => post.call(this, message, ...rest);
      if (message === 'resume' && ++pauses > 3) resumed.then(send);
      else send();
    };
    return () => resolve(void (Date.now = now));
  });
  return () => resume.evaluate((call) => call());
}

test('a long search shows progress, takes taps and can be stopped', async ({ page }) => {
  await openAdvisory(page, 'casper', 64, 64);
  await tap(page, 'Plan');
  const [first] = await frequencies(page);
  await tap(page, 'Settings');
  await expect(control(page, 'Plan again')).toBeVisible();
  const resume = await holdLongWork(page);
  await tap(page, 'Plan again');
  await expect(control(page, 'Finding frequencies', 'progressbar')).toBeVisible();
  await tap(page, 'Stop');
  await resume();
  await expect(control(page, 'Finding frequencies', 'progressbar')).toBeHidden();
  await expect(text(page, /Rev 1,/)).toBeVisible();
  expect((await frequencies(page))[0]).toBe(first);
});
