import { advisorySchema } from '@/core/advisory/advisory';
import { venueSchema, type Venue } from '@/core/advisory/venue';
import { EMPTY_SURVEY, surveySchema } from '@/core/survey/survey';
import { parseColumn, StorageError, type Database } from './store';
import { summarise } from './summaries';

export const MAX_SAVED = 200;

/** A venue as stored, which undo can put back even when it is damaged. */
export type VenueRow = Record<
  'id' | 'name' | 'surroundings' | 'run_at' | 'edited_at' | 'summary' | 'survey' | 'advisory',
  string
>;

export interface StoredVenue extends Venue {
  /** Its survey could not be read, and stands empty here. */
  surveyDamaged: boolean;
}

export function readVenueRow(db: Database, id: string): Promise<VenueRow | null> {
  return db.getFirstAsync<VenueRow>('SELECT * FROM venues LEFT JOIN advisories USING (id) WHERE id = ?', id);
}

async function writeOwnPart(db: Database, row: Omit<VenueRow, 'advisory'>): Promise<void> {
  await db.runAsync(
    'INSERT OR REPLACE INTO venues (id, name, surroundings, run_at, edited_at, summary, survey) VALUES (?, ?, ?, ?, ?, ?, ?)',
    [row.id, row.name, row.surroundings, row.run_at, row.edited_at, row.summary, row.survey],
  );
}

/** Adds the venue, or replaces the one with its id, with no regard to the limit. */
export async function writeVenueRow(db: Database, row: VenueRow): Promise<void> {
  await writeOwnPart(db, row);
  await db.runAsync('INSERT OR REPLACE INTO advisories (id, advisory) VALUES (?, ?)', row.id, row.advisory);
}

/** Undefined when the advisory itself is damaged. */
export function venueFromRow(row: VenueRow): StoredVenue | undefined {
  const advisory = parseColumn(advisorySchema, row.advisory);
  if (!advisory) return undefined;
  const survey = parseColumn(surveySchema, row.survey);
  return {
    id: row.id,
    name: row.name,
    surroundings: venueSchema.shape.surroundings.catch('open').parse(row.surroundings),
    editedAt: row.edited_at,
    advisory,
    survey: survey ?? EMPTY_SURVEY,
    surveyDamaged: !survey,
  };
}

export async function readVenue(db: Database, id: string): Promise<StoredVenue> {
  const row = await readVenueRow(db, id);
  if (!row) throw new StorageError('This advisory isn’t saved on this device.');
  const venue = venueFromRow(row);
  if (!venue) throw new StorageError('This advisory is damaged. Run the place again, or restore a backup.');
  return venue;
}

export async function countSaved(db: Database): Promise<number> {
  return (await db.getFirstAsync<{ count: number }>('SELECT count(*) AS count FROM venues'))?.count ?? 0;
}

function ownPartOf(venue: Venue): Omit<VenueRow, 'advisory'> {
  return {
    id: venue.id,
    name: venue.name,
    surroundings: venue.surroundings,
    run_at: venue.advisory.createdAt,
    edited_at: venue.editedAt,
    summary: JSON.stringify(summarise(venue)),
    survey: JSON.stringify(surveySchema.parse(venue.survey)),
  };
}

export function rowFromVenue(venue: Venue): VenueRow {
  return { ...ownPartOf(venue), advisory: JSON.stringify(venue.advisory) };
}

export function writeVenue(db: Database, venue: Venue): Promise<void> {
  return writeVenueRow(db, rowFromVenue(venue));
}

export class SavedFullError extends StorageError {}

/** Run it in a transaction, which the limit then rolls back. */
export async function addVenueRow(db: Database, row: VenueRow): Promise<void> {
  await writeVenueRow(db, row);
  if ((await countSaved(db)) > MAX_SAVED) {
    throw new SavedFullError(
      `You have ${MAX_SAVED} saved advisories, the limit. Delete an old one to keep this.`,
    );
  }
}

/** Writes what differs from `before`. A survey that could not be read stays as it is until the user makes a new one. */
export async function updateVenue(db: Database, before: StoredVenue, venue: Venue): Promise<void> {
  const stored = await db.getFirstAsync<Pick<VenueRow, 'survey'>>(
    'SELECT survey FROM venues WHERE id = ?',
    venue.id,
  );
  if (!stored) throw new StorageError('Save this advisory first.');
  const row = { ...ownPartOf(venue), ...(venue.survey === before.survey && stored) };
  if (venue.advisory === before.advisory) await writeOwnPart(db, row);
  else await writeVenueRow(db, { ...row, advisory: JSON.stringify(venue.advisory) });
}

export async function deleteVenue(db: Database, id: string): Promise<void> {
  await db.runAsync('DELETE FROM venues WHERE id = ?', id);
  await db.runAsync('DELETE FROM advisories WHERE id = ?', id);
}
