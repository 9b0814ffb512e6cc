import { knownSettings, type Backup } from '@/core/exchange/backup/backup';
import { listGear, writeGear } from './gear';
import { readChangedSettings, writeSettings } from './settings';
import { listShows, readShow, readShowRow, writeShow } from './shows';
import type { Database } from './store';
import { listSaved } from './summaries';
import { addVenueRow, readVenue, readVenueRow, rowFromVenue } from './venues';

export async function collectBackup(db: Database): Promise<Backup> {
  const settings = knownSettings(await readChangedSettings(db));
  const backup: Backup = { settings, gear: (await listGear(db)).items, venues: [], shows: [] };
  for (const { id } of await listSaved(db)) backup.venues.push(await readVenue(db, id));
  for (const { id } of await listShows(db)) backup.shows.push(await readShow(db, id));
  return backup;
}

/** Adds the records that the device lacks. Run it in one transaction. */
export async function addMissing(db: Database, backup: Backup): Promise<void> {
  await writeSettings(db, { ...backup.settings, ...knownSettings(await readChangedSettings(db)) });
  const { items } = await listGear(db);
  for (const item of backup.gear) if (items.every(({ id }) => id !== item.id)) await writeGear(db, item);
  for (const venue of backup.venues)
    if (!(await readVenueRow(db, venue.id))) await addVenueRow(db, rowFromVenue(venue));
  for (const show of backup.shows) if (!(await readShowRow(db, show.id))) await writeShow(db, show);
}
