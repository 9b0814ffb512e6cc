import { readFileSync } from 'node:fs';
import type { Page } from '@playwright/test';
import { scanCsv } from '../tests/support/scans';
import { byId, control, download, fill, tap, text, upload } from './support/actions';
import { seed } from './support/seed';
import { expect, expectAccessible, test } from './support/test';

const LAVS = 'lectrosonics-wideband-hybrid-a1';
const NAMES = ['Lav 1', 'Lav 2', 'Lav 3', 'Lav 4', 'Boom 1', 'Boom 2'];

const frequencies = (page: Page) =>
  Promise.all(
    NAMES.map(async (name) => (await byId(page, `unit-${name}`).innerText()).match(/\d{3}\.\d{3}/)[0]),
  );

async function planKit(page: Page) {
  const [path] = await seed(page, {
    gear: [
      [LAVS, 'Lav', 4],
      ['lectrosonics-single-block-block-21', 'Boom', 2],
    ],
    places: ['los angeles'],
  });
  await page.goto(path);
  await tap(page, 'Plan');
  await tap(page, 'Plan the rest on the quietest channels');
  return frequencies(page);
}

const offline = test.extend({ serviceWorkers: 'allow' });

offline(
  'plans a kit, swaps one frequency, reloads offline and exports the plan',
  async ({ page, context }) => {
    await page.goto('/about');
    test.skip(await page.evaluate('__DEV__'), 'Only an exported build has the offline copy');
    await expect(text(page, /^Ready offline/)).toBeVisible({ timeout: 150_000 });
    const before = await planKit(page);
    await byId(page, 'unit-Lav 2').click();
    await tap(page, 'Mark bad and replace');
    await expect(text(page, /Tune Lav 2 to/)).toBeVisible();
    const after = await frequencies(page);
    expect(NAMES.filter((_, index) => after[index] !== before[index])).toEqual(['Lav 2']);

    await context.setOffline(true);
    await page.reload();
    expect(await frequencies(page)).toEqual(after);
    await tap(page, 'Share');
    const csv = readFileSync((await download(page, /^CSV/)).path, 'utf8');
    NAMES.forEach((name, index) => expect(csv).toContain(`${name},${after[index]},Block `));
    expect(csv).toMatch(/Boom 1,.*inside contour/);
    expect(csv).not.toContain(before[1]);
    const list = await download(page, /^Workbench frequencies/);
    expect(list.name).toBe('los-angeles-ca-workbench-INSIDE-CONTOUR.txt');
    expect(readFileSync(list.path, 'utf8').split('\r\n').slice(0, NAMES.length)).toEqual(after);
  },
);

test('a scan moves the plan off a busy channel and a narrow carrier, once the user agrees', async ({
  page,
}) => {
  const before = await planKit(page);
  const [lavKhz, boomKhz] = [before[0], before[4]].map((mhz) => Math.round(Number(mhz) * 1000));
  const busyChannel = 14 + Math.floor((boomKhz - 470_000) / 6000);
  await tap(page, 'Back');
  await tap(page, 'On site');
  const buffer = Buffer.from(scanCsv({ occupied: [busyChannel, 35], carriersKhz: [lavKhz] }));
  await upload(page, 'Import scan', { name: 'site.csv', mimeType: 'text/csv', buffer });
  await expect(text(page, 'Scan attached')).toBeVisible();
  await tap(page, 'Back');
  await tap(page, 'Plan');
  await expect(text(page, /^No longer safe: Lav 1, Boom 1 and Boom 2/)).toBeVisible();
  expect(await frequencies(page)).toEqual(before);

  await tap(page, /^Move only/);
  await expect(text(page, /^New frequencies for/)).toBeVisible();
  await expect(byId(page, 'unit-Boom 1')).not.toContainText(`TV ${busyChannel}`);
  const after = await frequencies(page);
  expect(NAMES.filter((_, index) => after[index] !== before[index])).toEqual(['Lav 1', 'Boom 1', 'Boom 2']);
  await expect(byId(page, 'unit-Boom 1')).toContainText('Clear in your scan');
});

test('the tools of the day work, and are accessible', async ({ page }) => {
  const before = await planKit(page);
  await tap(page, 'Others');
  await fill(page, 'Frequencies', `News crew ${before[0]}`);
  await expectAccessible(page);
  await tap(page, 'Add to the plan');
  await expect(text(page, /on the same frequency/)).toBeVisible();
  await expectAccessible(page);
  await tap(page, 'Move only Lav 1');
  await expect(text(page, /^Tune Lav 1 to/)).toBeVisible();
  expect((await frequencies(page)).slice(1)).toEqual(before.slice(1));

  for (const [opener, closer] of [
    [/^Lav 3/, 'Done'],
    ['Check', 'Close'],
    ['Share', 'Close'],
    ['Choose gear', 'Cancel'],
  ]) {
    await tap(page, opener);
    await expect(control(page, closer)).toBeVisible();
    await expectAccessible(page);
    await tap(page, closer);
  }
});

test('a long search shows progress and can be cancelled', async ({ page }) => {
  const gear = Array.from({ length: 6 }, (_, index) => [LAVS, `Rack ${'ABCDEF'[index]}`, 64]);
  const [path] = await seed(page, { gear, places: ['casper'] });
  const session = await page.context().newCDPSession(page);
  await page.goto(`${path}/plan`);
  const first = await byId(page, 'unit-Rack A 1').innerText();
  await session.send('Emulation.setCPUThrottlingRate', { rate: 12 });
  await tap(page, /^Plan again/);
  await expect(page.getByRole('progressbar')).toBeVisible();
  await tap(page, 'Cancel');
  await expect(page.getByRole('progressbar')).toBeHidden();
  await expect(control(page, 'Undo')).toBeHidden();
  expect(await byId(page, 'unit-Rack A 1').innerText()).toBe(first);
});
