// What comes to the device from a file.
import { utf8toStringLoose } from '@exodus/bytes/utf8.js';
import type { Holdings, ImportPlan } from '@/core/exchange/backup/importPlan';
import { isPacked, type FileVenue } from '@/core/exchange/backup/venueLines';
import { venueVersion } from '@/core/exchange/backup/versions';
import type { OnProgress } from './backup';
import { listGear, rowFromGear } from './gear';
import { listLineage, writeLineage } from './lineage';
import { batchesOf, deleteRows, putRows, readRows, type Row, type Table } from './rows';
import { readSettings, writeSettings } from './settings';
import { readAllShows, rowFromShow } from './shows';
import type { Database } from './store';
import { parseSummary } from './summaries';
import {
  checkSavedCount,
  ownPartFromRow,
  ownRowOf,
  rowFromVenue,
  writeVenueRows,
  type OwnRow,
  type NewVenueRow,
  venueFromRow,
} from './venues';

/** It loads no advisory: SQLite says whether each is still JSON. */
export async function readHoldings(db: Database): Promise<Holdings> {
  const { items: gear, damagedIds: damagedGearIds } = await listGear(db);
  const { shows, damagedIds: damagedShowIds } = await readAllShows(db, gear);
  const rows = await db.getAllAsync<OwnRow & { is_json: number | null }>(
    'SELECT venues.*, json_valid(advisory) AS is_json FROM venues LEFT JOIN advisories USING (id)',
  );
  const venues = rows.map((row) => {
    const venue = ownPartFromRow(row);
    return {
      id: row.id,
      name: row.name,
      version: venue.surveyDamaged ? null : venueVersion(venue, row.run_at),
      isDamaged: venue.surveyDamaged || !row.is_json || !parseSummary(row.summary),
    };
  });
  const [settings, lineage] = [await readSettings(db), await listLineage(db)];
  return { settings, gear, venues, shows, lineage, damagedGearIds, damagedShowIds };
}

/** A summary takes long to work out from scans, so the file's serves unless it can't be read. */
function rowOf(venue: FileVenue): NewVenueRow {
  if (!isPacked(venue)) return rowFromVenue(venue);
  const row = ownRowOf(venue, venue.index.runAt, venue.index.summary);
  const unpacked =
    !parseSummary(row.summary) && venueFromRow({ ...row, advisory: utf8toStringLoose(venue.advisory) });
  // A copy, since a view would take the whole file with it to the database's thread.
  return { ...(unpacked ? rowFromVenue(unpacked) : row), advisory: venue.advisory.slice() };
}

export type Undo = (db: Database) => Promise<void>;

async function undoOf(
  { settings, gear, venues, shows, lineage }: ImportPlan['changes'],
  db: Database,
): Promise<Undo> {
  const records = { gear_items: gear, venues, advisories: venues, shows, lineage };
  const before: { table: Table; ids: string[]; rows: Row[] }[] = [];
  for (const table of Object.keys(records) as (keyof typeof records)[]) {
    const ids = records[table].map(({ id }) => id);
    before.push({ table, ids, rows: await readRows(db, table, ids) });
  }
  const earlierSettings = Object.entries(await readSettings(db)).filter(([key]) => key in settings);
  return async (later) => {
    await writeSettings(later, Object.fromEntries(earlierSettings));
    for (const { table, ids, rows } of before) {
      await deleteRows(later, table, ids);
      await putRows(later, table, rows);
    }
  };
}

/** Run it in one transaction, and likewise what it returns. */
export async function applyImport(
  db: Database,
  changes: ImportPlan['changes'],
  onProgress?: OnProgress,
): Promise<Undo> {
  const undo = await undoOf(changes, db);
  const batches = batchesOf(changes.venues);
  for (const [index, venues] of batches.entries()) {
    onProgress?.(index / batches.length);
    await writeVenueRows(db, venues.map(rowOf));
  }
  await checkSavedCount(db);
  await putRows(db, 'gear_items', changes.gear.map(rowFromGear));
  await putRows(db, 'shows', changes.shows.map(rowFromShow));
  await writeLineage(db, changes.lineage);
  await writeSettings(db, changes.settings);
  return undo;
}
