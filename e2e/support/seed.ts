import type { Page } from '@playwright/test';
import { applyImport } from '@/storage/imports';
import { disk } from '../../tests/app/support/sqlite';
import { newDevice } from '../../tests/support/devices';
import { asBrowserFile } from '../../tests/support/fixtures';
import { recordsOf, type Seed } from './backups';

/** Goes to a page of the app's origin that does not open the database. */
export const leaveApp = (page: Page) => page.goto('/icons/icon-192.png');

export async function putDatabaseFile(page: Page, bytes: Buffer) {
  await leaveApp(page);
  await page.evaluate(async (bytes) => {
    const files = await navigator.storage.getDirectory();
    if (!(await files.keys().next()).done) throw new Error('The app has a database already: use restore().');
    const pool = await files.getDirectoryHandle('expo-sqlite', { create: true });
    const file = await (await pool.getFileHandle('database', { create: true })).createWritable();
    await file.write(bytes);
    await file.close();
  }, new Uint8Array(bytes));
}

/** Gives the browser saved work before the app first starts. Returns each advisory's path. */
export async function seed(page: Page, contents: Seed) {
  const records = await recordsOf(contents);
  await (await newDevice()).run((db) => applyImport(db, { ...records, lineage: [] }));
  await putDatabaseFile(page, asBrowserFile(disk.db.export()));
  return records.venues.map(({ id }) => `/advisory/${id}`);
}
