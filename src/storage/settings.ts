import * as z from 'zod';
import { settingsSchema, type Settings } from '@/core/outlook/settings';
import { parseColumn, type Database } from './store';

/** Only the settings that the user has changed. */
export async function readChangedSettings(db: Database): Promise<Record<string, unknown>> {
  const rows = await db.getAllAsync<{ key: string; value: string }>('SELECT key, value FROM settings');
  return Object.fromEntries(rows.map(({ key, value }) => [key, parseColumn(z.unknown(), value)]));
}

export async function readSettings(db: Database): Promise<Settings> {
  return settingsSchema.parse(await readChangedSettings(db));
}

export async function writeSettings(db: Database, changes: Partial<Settings>): Promise<void> {
  for (const [key, value] of Object.entries(changes)) {
    await db.runAsync(
      'INSERT OR REPLACE INTO settings (key, value) VALUES (?, ?)',
      key,
      JSON.stringify(value),
    );
  }
}
