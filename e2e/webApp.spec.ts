import { readFileSync } from 'node:fs';
import { CHROMIUM } from '../tools/chromium';
import { serveWeb } from '../tools/webServer';
import { byId, control, download, fill, restartInSaved, scout, tap, text, upload } from './support/actions';
import { backupOf, restore } from './support/backups';
import { seed } from './support/seed';
import { expect, ONE_SIZE, photograph, keepNotices, test } from './support/test';

/** These tests have a server of their own, so that they can really take it away. */
const hosted = test.extend({
  // Only the whole browser says whether an app can be installed.
  launchOptions: [CHROMIUM, { scope: 'worker' }],
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern
  server: async ({}, provide) => {
    const server = await serveWeb(0);
    await provide(server);
    server.close();
  },
  baseURL: ({ server }, provide) => provide(`http://127.0.0.1:${server.address().port}`),
});

hosted.describe('installed', () => {
  hosted.use({ serviceWorkers: 'allow' });

  hosted(
    'with the network off, deep links, reloads, a new place, the map and the PDF all work',
    ONE_SIZE,
    async ({ page, context, server }) => {
      await page.goto('/about');
      await expect(text(page, /^Ready offline/)).toBeVisible({ timeout: 150_000 });
      const devTools = await context.newCDPSession(page);
      const { errors, data } = await devTools.send('Page.getAppManifest');
      expect([errors, JSON.parse(data).display]).toEqual([[], 'standalone']);
      const { installabilityErrors } = await devTools.send('Page.getInstallabilityErrors');
      // A test's browser context counts as a private window, which is the only thing in the way.
      expect(installabilityErrors.filter(({ errorId }) => errorId !== 'in-incognito')).toEqual([]);

      server.close();
      server.closeAllConnections();
      await page.goto('/note/repack');
      await expect(text(page, /600 MHz/)).toBeVisible();
      await page.goto('/');
      await context.setOffline(true);
      await tap(page, 'Search on this device');
      await scout(page, 'Ryman', /^Ryman Auditorium/);
      await context.setOffline(false);
      await restartInSaved(page, 'Ryman Auditorium');
      await tap(page, /^Ryman Auditorium/);
      await expect(page).toHaveURL(/advisory/);
      await page.reload();
      await tap(page, 'Map');
      await expect(byId(page, 'map')).toBeVisible();
      await tap(page, 'Back');
      await tap(page, 'Cheat sheet');
      expect(readFileSync((await download(page, 'Share/Save')).path, 'latin1')).toMatch(/^%PDF-/);
    },
  );
});

test(
  'a second tab explains itself, and carries on when the first closes',
  ONE_SIZE,
  async ({ page, context }) => {
    await restore(page, { places: ['Boise', 'Denver'] });
    const second = await context.newPage();
    await second.goto('/saved');
    await expect(text(second, 'Open in another tab')).toBeVisible();
    await page.close();
    await expect(text(second, 'Boise, ID')).toBeVisible();
  },
);

test('the first screen asks for persistent storage, and loads no data or lazy code', async ({ page }) => {
  const paths = [];
  page.on('request', (request) => paths.push(new URL(request.url()).pathname));
  await page.addInitScript(() => {
    navigator.storage.persist = async () => (window.askedToPersist = true);
  });
  await page.goto('/', { waitUntil: 'networkidle' });
  await expect(text(page, 'Where is the job?')).toBeVisible();
  expect(await page.evaluate(() => window.askedToPersist)).toBe(true);
  expect(
    paths.filter((path) => /^\/data\/|drawing|renderPdf|layOutSheet|scanTools|sql-wasm/.test(path)),
  ).toEqual([]);
});

test(
  'a kill in the middle of a restore leaves all of it or none, and what was there before',
  ONE_SIZE,
  async ({ page, context }) => {
    await restore(page, { gear: [['shure-ulx-d-g50']], places: ['Marfa'] });
    const backup = await backupOf({ places: Array(30).fill('Salt Lake City') });
    // Holds back the database worker's second batch of advisories, so the transaction is open when the tab dies.
    await page.evaluate(() => {
      const post = Worker.prototype.postMessage;
      let inserts = 0;
      Worker.prototype.postMessage = function (message, ...rest) {
        if (String(message?.data?.source).includes('INTO advisories') && ++inserts === 2)
          document.title = 'mid-save';
        else post.call(this, message, ...rest);
      };
    });
    await upload(page, 'Restore', backup);
    await tap(page, 'Import now');
    await expect(page).toHaveTitle('mid-save');
    await page.close();
    const reopened = await context.newPage();
    await reopened.goto('/saved');
    await expect(text(reopened, /^1 of 200 saved/)).toBeVisible();
    await tap(reopened, /^Marfa, TX/);
    await expect(byId(reopened, 'channel-14')).toBeVisible();
  },
);

test('a swipe deletes a saved advisory, and Undo brings it back', async ({ page }) => {
  await seed(page, { places: ['Boise', 'Denver'] });
  await page.goto('/saved');
  await keepNotices(page);
  const { x, y, width } = await byId(page, 'saved-Boise, ID').boundingBox();
  await page.mouse.move(x + width - 20, y + 30);
  await page.mouse.down();
  await page.mouse.move(x + width - 260, y + 30, { steps: 15 });
  await page.mouse.up();
  await expect(text(page, /^1 of 200 saved/)).toBeVisible();
  await tap(page, 'Undo');
  await expect(byId(page, 'saved-Boise, ID')).toBeVisible();
  await expect(page).toHaveURL('/saved');
});

test('notices appear in a live region that was already there, beside a pending Undo, and swipe away', async ({
  page,
  hasTouch,
}) => {
  test.skip(!hasTouch, 'The same at every size');
  await seed(page, { places: ['Boise', 'Denver'] });
  await page.goto('/saved');
  const region = await page.locator('[data-testid=toasts][aria-live=polite]:empty').elementHandle();
  await keepNotices(page);
  await tap(page, 'More for Boise, ID');
  await tap(page, 'Delete');
  await tap(page, /^This browser may erase/);
  await download(page, 'Back up now');
  await expect(page.getByRole('dialog').getByText(/^Downloaded/)).toBeInViewport({ ratio: 1 });
  await tap(page, 'Close');
  await expect.poll(() => region.textContent()).toMatch(/^Downloaded.*Deleted “Boise, ID”Undo$/);
  await expect(control(page, 'Undo')).toBeInViewport();
  await photograph(page, 'notices');
  await tap(page, 'Undo');

  await tap(page, 'More for Boise, ID');
  await tap(page, 'Delete');
  await text(page, /^Deleted/).hover();
  await page.mouse.down();
  await page.mouse.move(150, 775, { steps: 20 });
  await page.mouse.up();
  await expect(control(page, 'Undo')).toBeHidden();
});

test('the browser’s Back leaves nothing of an advisory that was built ahead @oneSize', async ({ page }) => {
  await seed(page, { places: [{ query: 'Denver', name: 'Boise crew' }] });
  await page.goto('/');
  await fill(page, 'Where is the job?', 'Boise');
  await expect(page.getByTestId('answer')).toBeAttached();
  await tap(page, /^Boise crew/);
  await tap(page, 'Save');
  await expect(page.getByRole('dialog')).toBeVisible();
  await page.goBack();
  await expect(page.getByRole('dialog')).toBeHidden();
  await page.goForward();
  await expect(control(page, 'Boise crew', 'heading')).toBeVisible();
});

test('the main job works by keyboard alone', async ({ page }) => {
  async function press(target, key) {
    await expect(target).toBeVisible();
    for (
      let tabs = 0;
      tabs < 60 && !(await target.evaluate((node) => node === document.activeElement));
      tabs++
    ) {
      await page.keyboard.press('Tab');
    }
    await expect(target).toBeFocused();
    await page.keyboard.press(key);
  }
  await page.goto('/');
  await fill(page, 'Where is the job?', 'Boise');
  await expect(text(page, 'Suggestions')).toBeVisible();
  await page.keyboard.press('Enter');
  await press(control(page, 'Indoors', 'radio'), 'Space');
  await press(control(page, 'Terrain', 'switch'), 'Space');
  await expect(text(page, /^Rated by terrain, indoors/i)).toBeVisible();
});

test('a double tap on Delete takes one advisory, and deletes in a row share one Undo', async ({ page }) => {
  await seed(page, { places: ['Boise', 'Denver', 'Tulsa', 'Reno'] });
  await page.goto('/saved');
  await keepNotices(page);
  await tap(page, 'More for Reno, NV');
  const { x, y } = await control(page, 'Delete').boundingBox();
  // The page's clock stands still, so the second tap is in time however slow this machine is.
  await page.clock.setFixedTime(Date.now());
  await page.mouse.click(x + 10, y + 10);
  await expect(text(page, /^3 of 200 saved/)).toBeVisible();
  await page.mouse.click(x + 10, y + 10);
  await tap(page, 'More for Boise, ID');
  await tap(page, 'Delete');
  await expect(text(page, 'Deleted 2 advisories')).toBeVisible();
  await expect(byId(page, 'saved-Tulsa, OK')).toBeVisible();
  await tap(page, 'Undo');
  await expect(text(page, /^4 of 200 saved/)).toBeVisible();
});
