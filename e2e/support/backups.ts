import { randomUUID } from 'node:crypto';
import { expect, type Page } from '@playwright/test';
import { diskData } from '../../src/cli/diskData';
import { runAdvisory } from '../../src/core/advisory/runAdvisory';
import { writeBackup } from '../../src/core/exchange/backup/backup';
import { gearItemFrom, loadCatalogue } from '../../src/core/gear/catalogue';
import type { GearItem } from '../../src/core/gear/gearItem';
import type { Show } from '../../src/core/plan/show';
import { gazetteerGeocoder } from '../../src/core/places/gazetteerGeocoder';
import { venueOf, type Venue } from '../../src/core/advisory/venue';
import { tap, text, upload } from './actions';

const data = diskData('public/data');

export interface Seed {
  /** Catalogue id, and optionally nickname, quantity and kind. */
  gear?: [id: string, nickname?: string, quantity?: number, kind?: 'mic' | 'iem'][];
  /** What to search for, and optionally what the user added to the venue. */
  places?: (string | ({ query: string } & Partial<Pick<Venue, 'name' | 'surroundings' | 'survey'>>))[];
  settings?: object;
  shows?: (venues: Venue[], gear: GearItem[]) => Show[];
}

export async function recordsOf({ gear = [], places = [], settings = {}, shows = () => [] }: Seed) {
  let clock = Date.now() - 86_400_000;
  const identity = () => ({ id: randomUUID(), createdAt: new Date((clock += 1000)).toISOString() });
  const catalogue = await loadCatalogue(data);
  const items = gear.map(([id, nickname, quantity, kind]) => {
    const block = catalogue.find((each) => each.id === id);
    if (!block) throw new Error(`No gear has the id ${id}`);
    return gearItemFrom(block, { ...identity(), nickname, quantity, kind });
  });
  const venues = [];
  for (const each of places) {
    const { query, ...fields } = typeof each === 'string' ? { query: each } : each;
    const [place] = await gazetteerGeocoder(data).search(query, 'US');
    venues.push({ ...venueOf(await runAdvisory(data, place, identity())), ...fields });
  }
  return { settings, gear: items, venues, shows: shows(venues, items) };
}

export async function backupOf(contents: Seed) {
  const buffer = Buffer.from(writeBackup(await recordsOf(contents), new Date().toISOString()));
  return { name: 'backup.json', mimeType: 'application/json', buffer };
}

/** Fills a fresh app by restoring a backup, as a user would, and stays on About. */
export async function restore(page: Page, contents: Seed) {
  await page.goto('/about');
  await upload(page, 'Restore', await backupOf(contents));
  await tap(page, 'Import now');
  await expect(text(page, /^Imported/)).toBeVisible({ timeout: 120_000 });
}
