// What leaves the device: everything for a backup, or some venues and shows for a colleague.
import * as z from 'zod';
import { advisorySchema } from '@/core/advisory/advisory';
import { venueSchema, type Venue } from '@/core/advisory/venue';
import { knownSettings, type OutgoingBackup } from '@/core/exchange/backup/backup';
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
import { batchesOf, readRows } from './rows';
import { readChangedSettings } from './settings';
import { readAllShows, readShow } from './shows';
import { parseColumn, type Database } from './store';
import { ownPartFromRow, type OwnRow, type VenueRow } from './venues';

export type OnProgress = (share: number) => void;
export type Outgoing = Required<OutgoingBackup>;
type Leaving = OutgoingBackup['venues'][number] & { runAt: string; surveyDamaged?: boolean };

const quickAdvisorySchema = z.compile(advisorySchema);

/** Each advisory goes as its stored text. It is checked first, as one bad record would get the whole file refused. */
async function withAdvisories(db: Database, rows: OwnRow[], onProgress?: OnProgress): Promise<Leaving[]> {
  const venues: Leaving[] = [];
  for (const batch of batchesOf(rows)) {
    onProgress?.(venues.length / rows.length);
    const stored = await readRows<Pick<VenueRow, 'id' | 'advisory'>>(
      db,
      'advisories',
      batch.map(({ id }) => id),
    );
    for (const row of batch) {
      const advisory = stored.find(({ id }) => id === row.id)?.advisory ?? '';
      if (parseColumn(quickAdvisorySchema, advisory))
        venues.push({ ...ownPartFromRow(row), advisory, runAt: row.run_at });
    }
  }
  return venues;
}

async function withLineage(
  db: Database,
  backup: Omit<OutgoingBackup, 'venues'> & { venues: Leaving[] },
): Promise<Outgoing> {
  const lineageOf = lineageFinder(await listLineage(db));
  const lineage = [
    ...backup.gear.map((item) => withVersion(lineageOf(item.id), gearVersion(item))),
    ...backup.venues.map((venue) => withVersion(lineageOf(venue.id), venueVersion(venue, venue.runAt))),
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
  const rows = await db.getAllAsync<OwnRow>('SELECT * FROM venues ORDER BY run_at DESC, id');
  const venues = await withAdvisories(db, rows, onProgress);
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
  const venues = await withAdvisories(
    db,
    await readRows<OwnRow>(
      db,
      'venues',
      ids.filter((id) => id !== open?.id),
    ),
  );
  if (open) venues.unshift({ ...venueSchema.parse(open), runAt: open.advisory.createdAt });
  return withLineage(db, { settings: {}, gear: [], shows, venues });
}
