// What leaves the device: everything for a backup, or some venues and shows for a colleague.
import { utf8fromStringLoose } from '@exodus/bytes/utf8.js';
import { venueSchema, type Venue } from '@/core/advisory/venue';
import { unique } from '@/core/base/lists';
import { knownSettings, type Backup } from '@/core/exchange/backup/backup';
import { runAtOf, type FileVenue, type PackedVenue } from '@/core/exchange/backup/venueLines';
import {
  gearVersion,
  lineageFinder,
  showVersion,
  venueVersion,
  withVersion,
} from '@/core/exchange/backup/versions';
import { withGearEdits, withOwnGear } from '@/core/plan/shows';
import { listGear } from './gear';
import { listLineage } from './lineage';
import { batchesOf } from './rows';
import { readChangedSettings } from './settings';
import { readAllShows, readShow } from './shows';
import type { Database } from './store';
import { ownPartFromRow, type VenueRow } from './venues';

export type OnProgress = (share: number) => void;
export type Outgoing = Required<Backup>;

/** Those whose advisory is still JSON, and so can't spoil the file. */
async function readPacked(
  db: Database,
  ids: readonly string[],
  onProgress?: OnProgress,
): Promise<(PackedVenue & { surveyDamaged: boolean })[]> {
  const venues = [];
  for (const batch of batchesOf(ids)) {
    onProgress?.(venues.length / ids.length);
    const rows = await db.getAllAsync<VenueRow>(
      `SELECT venues.*, advisory FROM json_each(?) AS wanted
       CROSS JOIN venues ON venues.id = wanted.value CROSS JOIN advisories ON advisories.id = venues.id
       WHERE json_valid(advisory)`,
      JSON.stringify(batch),
    );
    for (const row of rows) {
      venues.push({
        ...ownPartFromRow(row),
        // Read as text: on the web, expo-sqlite gives a blob as a view of memory that SQLite goes on to reuse.
        advisory: utf8fromStringLoose(row.advisory),
        index: { runAt: row.run_at, summary: row.summary },
      });
    }
  }
  return venues;
}

async function withLineage(db: Database, backup: Backup): Promise<Outgoing> {
  const lineageOf = lineageFinder(await listLineage(db));
  const lineage = [
    ...backup.gear.map((item) => withVersion(lineageOf(item.id), gearVersion(item))),
    ...backup.venues.map((venue) => withVersion(lineageOf(venue.id), venueVersion(venue, runAtOf(venue)))),
    ...backup.shows.map((show) => withVersion(lineageOf(show.id), showVersion(show, backup.gear))),
  ];
  return { ...backup, lineage };
}

/** All that can be read, with a count of the records that are damaged in whole or part. */
export async function collectBackup(
  db: Database,
  onProgress?: OnProgress,
): Promise<{ backup: Outgoing; damaged: number }> {
  const settings = knownSettings(await readChangedSettings(db));
  const { items: gear, damagedIds: damagedGearIds } = await listGear(db);
  const { shows, damagedIds: damagedShowIds } = await readAllShows(db, gear);
  const rows = await db.getAllAsync<{ id: string }>('SELECT id FROM venues ORDER BY run_at DESC, id');
  const venues = await readPacked(
    db,
    rows.map(({ id }) => id),
    onProgress,
  );
  const wholeCount = venues.filter(({ surveyDamaged }) => !surveyDamaged).length;
  return {
    backup: await withLineage(db, { settings, gear, shows, venues }),
    damaged: damagedGearIds.length + damagedShowIds.length + rows.length - wholeCount,
  };
}

/** The shows with their venues, and their gear as their own. `open` goes as it is given, so it need not be saved. */
export async function collectParcel(
  db: Database,
  showIds: readonly string[],
  open?: Venue,
): Promise<Outgoing> {
  const { items } = await listGear(db);
  const shows = [];
  for (const id of showIds) shows.push(withOwnGear(withGearEdits(await readShow(db, id), items), items));
  const ids = shows.flatMap(({ stops }) => stops.flatMap(({ venueId }) => venueId ?? []));
  const venues: FileVenue[] = await readPacked(
    db,
    unique(ids).filter((id) => id !== open?.id),
  );
  if (open) venues.unshift(venueSchema.parse(open));
  return withLineage(db, { settings: {}, gear: [], shows, venues });
}
