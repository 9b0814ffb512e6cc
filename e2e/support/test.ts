import { AxeBuilder } from '@axe-core/playwright';
import { test as base, expect, type Page } from '@playwright/test';

export { expect };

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

export async function expectAccessible(page: Page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
  expect(serious.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 240)}`))).toEqual(
    [],
  );
}

/** Leaves a picture among the test's results, for a person to look over. */
export async function photograph(page: Page, name: string) {
  await page.screenshot({ path: base.info().outputPath(`${name}.png`) });
}
