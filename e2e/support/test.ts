import { readFileSync } from 'node:fs';
import { test as base, expect, type Page } from '@playwright/test';

export { expect };

/** For a test of nothing that the window's size changes, on screens that others visit at both sizes. */
export const ONE_SIZE = { tag: '@oneSize' };

/** Every test also shows that nothing crashed, and that no request left the app's own origin. */
export const test = base.extend({
  context: async ({ context, baseURL }, provide) => {
    const problems: string[] = [];
    context.on('weberror', (error) => problems.push(`Uncaught: ${error.error().message}`));
    context.on('request', (request) => {
      const url = request.url().replace(/^blob:/, '');
      if (!url.startsWith(`${baseURL}/`) && !url.startsWith('data:')) problems.push(`Request to ${url}`);
    });
    await provide(context);
    expect(problems).toEqual([]);
  },
});

const AXE = readFileSync(require.resolve('axe-core/axe.min.js'), 'utf8');

/** By all of axe's rules, or those named. */
export async function expectAccessible(page: Page, runOnly?: string[]) {
  if (await page.evaluate('!window.axe')) await page.evaluate(`${AXE};0`);
  const serious = await page.evaluate(async (runOnly) => {
    const { violations } = await window.axe.run({ runOnly, resultTypes: ['violations'], selectors: false });
    return violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 240)}`));
  }, runOnly);
  expect(serious).toEqual([]);
}

/** Leaves a picture among the test's results, for a person to look over. */
export async function photograph(page: Page, name: string) {
  await page.screenshot({ path: base.info().outputPath(`${name}.png`) });
}

/** Runs axe and takes a picture, then does so in the other theme, where only the colours differ. It stays in that one. */
export async function sweep(page: Page, name: string) {
  const isDark = await page.evaluate(() => matchMedia('(prefers-color-scheme: dark)').matches);
  const [first, second] = isDark ? (['dark', 'light'] as const) : (['light', 'dark'] as const);
  await expectAccessible(page);
  await photograph(page, `${name}-${first}`);
  const title = page.locator('h1').last();
  const ink = await title.evaluate((node) => getComputedStyle(node).color);
  await page.emulateMedia({ colorScheme: second });
  await expect(title).not.toHaveCSS('color', ink);
  await expectAccessible(page, ['color-contrast', 'link-in-text-block']);
  await photograph(page, `${name}-${second}`);
}

/** Drops the timers by which notices lapse, so that one waits however slow this machine is. */
export const keepNotices = (page) =>
  page.evaluate(() => {
    const later = setTimeout;
    window.setTimeout = (work, ms, ...rest) => (ms > 2000 ? 0 : later(work, ms, ...rest));
  });
