import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { CHROMIUM } from '../tools/chromium';
import { byId, control, download, restartInSaved, scout, tap, text } from './support/actions';
import { restore } from './support/backups';
import { leaveApp } from './support/seed';
import { expect, expectAccessible, photograph, test } from './support/test';

test.skip(({ hasTouch }) => !hasTouch, 'Storage is the same at every size');

const MAY_ERASE = /^This browser may erase your work/;
const NOT_KEPT = /nothing will be kept/;

/** The names of SQLite's files, after deleting all but the `keep` largest. */
const poolFiles = (page, keep = Infinity) =>
  page.evaluate(async (keep) => {
    const pool = await (await navigator.storage.getDirectory()).getDirectoryHandle('expo-sqlite');
    const files = await Array.fromAsync(pool.values(), (handle) => handle.getFile());
    files.sort((a, b) => b.size - a.size);
    for (const { name } of files.splice(keep)) await pool.removeEntry(name);
    return files.map(({ name }) => name);
  }, keep);

const runFirstInWorker = (page, script) =>
  page.route('**/worker-*.js', async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, body: script + (await response.text()) });
  });

/** Chromium's private windows have files, so this gives the refusal of Safari's or Firefox's, in workers too. */
async function refuseFiles(page, name) {
  const script = `navigator.storage.getDirectory = () => Promise.reject(new DOMException('No', '${name}'));`;
  await page.addInitScript(script);
  await runFirstInWorker(page, script);
}

test('the app starts after its very first load was cut short', async ({ page }) => {
  // The worker stalls as it goes to make its second file, and the user leaves.
  const stall = `{
    const make = FileSystemDirectoryHandle.prototype.getFileHandle;
    let made = 0;
    FileSystemDirectoryHandle.prototype.getFileHandle = function (...given) {
      return ++made > 1 ? new Promise(() => {}) : make.apply(this, given);
    };
  }`;
  await runFirstInWorker(page, stall);
  await page.goto('/');
  await expect(async () => expect(await poolFiles(page)).toHaveLength(1)).toPass();
  await leaveApp(page);
  await page.unrouteAll();

  await page.goto('/');
  await expect(text(page, 'Where is the job?')).toBeVisible();
  await scout(page, 'Boise', /^Boise, ID/);
  await restartInSaved(page, 'Boise, ID');
});

test('saved work in a pool that is short of files is kept, and can be added to', async ({ page }) => {
  await restore(page, { places: ['Boise', 'Denver'] });
  await leaveApp(page);
  await expect(async () => expect(await poolFiles(page, 1)).toHaveLength(1)).toPass();
  await page.goto('/');
  await scout(page, 'Tulsa', /^Tulsa, OK/);
  await restartInSaved(page, 'Tulsa, OK');
  for (const name of ['Boise, ID', 'Denver, CO']) await expect(text(page, name)).toBeVisible();
});

test('a private window works from memory, can back up, and says that nothing will be kept', async ({
  page,
}) => {
  await refuseFiles(page, 'SecurityError');
  await restore(page, { gear: [['shure-ulx-d-g50']], places: ['Boise'] });
  await expect(text(page, NOT_KEPT)).toBeVisible();
  expect((await download(page, 'Back up')).name).toMatch(/^micplan-backup/);
  await tap(page, 'Scout', 'tab');
  await scout(page, 'Tulsa', /^Tulsa, OK/);
  await expect(byId(page, 'channel-14')).toBeVisible();
  await photograph(page, 'private');
  await page.goto('/saved');
  await expect(control(page, 'Go to Scout')).toBeVisible();
  await expect(text(page, NOT_KEPT)).toBeVisible();
});

test('saved work that fails to open is never replaced by an empty app', async ({ page, context }) => {
  await restore(page, { places: ['Boise', 'Denver'] });
  // Safari gives the same error for a passing fault as for a private window.
  await refuseFiles(page, 'UnknownError');
  await page.goto('/saved');
  await expect(text(page, 'Your saved data didn’t open')).toBeVisible();
  await Promise.all([page.waitForEvent('load'), tap(page, 'Retry')]);
  await page.close();
  const reopened = await context.newPage();
  await reopened.goto('/saved');
  await expect(text(reopened, 'Boise, ID')).toBeVisible();
});

test('with site data blocked in the browser’s settings, the app names the setting', async ({
  playwright,
  baseURL,
  viewport,
}) => {
  const profile = test.info().outputPath('profile');
  mkdirSync(join(profile, 'Default'), { recursive: true });
  const blocked = { profile: { default_content_setting_values: { cookies: 2 } } };
  writeFileSync(join(profile, 'Default/Preferences'), JSON.stringify(blocked));
  const browser = await playwright.chromium.launchPersistentContext(profile, {
    ...CHROMIUM,
    baseURL,
    viewport,
  });
  try {
    const page = await browser.newPage();
    await page.goto('/');
    await expect(text(page, /On-device site data/)).toBeVisible();
    await photograph(page, 'blocked');
  } finally {
    await browser.close();
  }
});

test('when the browser won’t promise to keep saved work, the app offers a backup and the Home Screen', async ({
  page,
}) => {
  await page.goto('/saved');
  await expect(control(page, 'Go to Scout')).toBeVisible();
  expect(await page.evaluate(() => navigator.storage.persist())).toBe(false);
  await expect(text(page, MAY_ERASE)).toBeHidden();

  await restore(page, { places: ['Boise', 'Denver'] });
  await expect(text(page, MAY_ERASE)).toBeVisible();
  await photograph(page, 'about');
  await page.goto('/saved');
  await tap(page, MAY_ERASE);
  await expect(text(page, /browser’s menu/)).toBeVisible();
  await expectAccessible(page);
  await photograph(page, 'offer');
  expect((await download(page, 'Back up now')).name).toMatch(/^micplan-backup/);
  await page.evaluate(() => {
    const prompt = async () => (document.title = 'Asked to install');
    dispatchEvent(Object.assign(new Event('beforeinstallprompt'), { prompt }));
  });
  await tap(page, 'Add to Home Screen');
  await expect(page).toHaveTitle('Asked to install');

  await page.evaluate(() => {
    navigator.storage.persist = async () => true;
    dispatchEvent(new Event('appinstalled'));
  });
  await expect(text(page, MAY_ERASE)).toBeHidden();
});

test('in Safari the offer says that the Home Screen app starts empty', async ({ page }) => {
  await page.addInitScript(() => (navigator.standalone = false));
  await page.goto('/about');
  await tap(page, MAY_ERASE);
  await expect(text(page, /seven days/)).toBeVisible();
  await expect(text(page, /starts empty/)).toBeVisible();
  await photograph(page, 'safari');
});
