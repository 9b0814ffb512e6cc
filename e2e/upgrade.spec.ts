import { readFileSync } from 'node:fs';
import { fixture } from '../tests/support/fixtures';
import { control, download, tap, text, upload } from './support/actions';
import { putDatabaseFile } from './support/seed';
import { expect, expectAccessible, ONE_SIZE, photograph, test } from './support/test';

const restore = (page, buffer) =>
  upload(page, 'Restore', { name: 'old.json', mimeType: 'application/json', buffer });

test(
  'a browser that ran version 1 opens with everything, and loads the upgrade only that once',
  ONE_SIZE,
  async ({ page }) => {
    await putDatabaseFile(page, fixture('browser-v1-opfs.gz'));
    const loadsUpgrade = () =>
      page.evaluate(async () => {
        const scripts = performance.getEntriesByType('resource').filter(({ name }) => name.endsWith('.js'));
        const sources = await Promise.all(scripts.map(async ({ name }) => (await fetch(name)).text()));
        return sources.some((source) => source.includes('advisoryId:'));
      });

    await page.goto('/saved');
    for (const name of ['Canyon shoot', 'Marfa, TX', 'Tonopah, NV', 'Havre, MT'])
      await expect(text(page, name)).toBeVisible();
    await tap(page, /^Canyon shoot.*Indoors/);
    await expect(text(page, /LED wall/)).toBeVisible();
    await expect(control(page, 'Indoors', 'radio')).toBeChecked();
    expect(await loadsUpgrade()).toBe(true);
    await tap(page, 'Plan');
    await expect(control(page, /^Anna, 512.250 MHz.*locked/)).toBeVisible();
    await photograph(page, 'plan');

    await page.goto('/about');
    await expect(control(page, /Part 74/, 'switch')).toBeChecked();
    expect(await loadsUpgrade()).toBe(false);
    const backup = fixture('browser-v1-backup.json.gz');
    await restore(page, backup);
    await expect(text(page, 'Everything in that file is already here')).toBeVisible();

    const edited = JSON.parse(String(backup).replace('LED wall', 'Video wall'));
    edited.settings.units = 'mi';
    edited.jobs.push(...JSON.parse(String(fixture('backup-v1.json'))).jobs);
    await page.reload();
    await restore(page, Buffer.from(JSON.stringify(edited)));
    await expect(text(page, 'New: 2 venues and 1 plan')).toBeVisible();
    await expectAccessible(page);
    await photograph(page, 'preview');
    await page.emulateMedia({ colorScheme: 'dark' });
    await photograph(page, 'preview-dark');
    await tap(page, 'Import now');
    await expect(text(page, 'Imported 3 venues and 2 plans')).toBeVisible();
  },
);

test('a backup goes through the browser’s database and comes out the same', ONE_SIZE, async ({ page }) => {
  const backup = fixture('backup-v2.json.gz');
  await page.goto('/about');
  await restore(page, backup);
  await tap(page, 'Import now');
  await expect(text(page, /^Imported/)).toBeVisible();
  await page.reload();
  const { createdAt, lineage, ...records } = JSON.parse(String(backup));
  expect(JSON.parse(readFileSync((await download(page, 'Back up')).path, 'utf8'))).toMatchObject(records);
  await page.goto(`/advisory/${records.venues[0].id}`);
  await expect(control(page, 'Indoors', 'radio')).toBeChecked();
});
