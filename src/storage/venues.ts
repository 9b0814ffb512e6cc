import { advisorySchema } from '@/core/advisory/advisory';
import { venueSchema, type Venue } from '@/core/advisory/venue';
import { EMPTY_SURVEY, surveySchema } from '@/core/survey/survey';
import { putRows } from './rows';
import { parseColumn, StorageError, type Database } from './store';
import { summarise } from './summaries';

export const MAX_SAVED = 200;

/** A venue as stored, which undo can put back even when it is damaged. */
export type VenueRow = Record<
  'id' | 'name' | 'surroundings' | 'run_at' | 'edited_at' | 'summary' | 'survey' | 'advisory',
  string
>;

/** All but its advisory, which is large and has a table of its own. */
export type OwnRow = Omit<VenueRow, 'advisory'>;

export type NewVenueRow = OwnRow & { advisory: string | Uint8Array };

export interface StoredVenue extends Venue {
  /** Its survey could not be read, and stands empty here. */
  surveyDamaged: boolean;
}

export function readVenueRow(db: Database, id: string): Promise<VenueRow | null> {
  return db.getFirstAsync<VenueRow>('SELECT * FROM venues LEFT JOIN advisories USING (id) WHERE id = ?', id);
}

/** Adds the venues, or replaces those with their ids, with no regard to the limit. */
export async function writeVenueRows(db: Database, rows: readonly NewVenueRow[]): Promise<void> {
  await putRows(
    db,
    'venues',
    rows.map(({ advisory: _, ...own }) => own),
  );
  await putRows(
    db,
    'advisories',
    rows.map(({ id, advisory }) => ({ id, advisory })),
  );
}

export function ownPartFromRow(row: OwnRow): Omit<StoredVenue, 'advisory'> {
  const survey = parseColumn(surveySchema, row.survey);
  return {
    id: row.id,
    name: row.name,
    surroundings: venueSchema.shape.surroundings.safeParse(row.surroundings).data ?? 'open',
    editedAt: row.edited_at,
    survey: survey ?? EMPTY_SURVEY,
    surveyDamaged: !survey,
  };
}

/** Undefined when the advisory itself is damaged. */
export function venueFromRow(row: VenueRow): StoredVenue | undefined {
  const advisory = parseColumn(advisorySchema, row.advisory);
  return advisory && { ...ownPartFromRow(row), advisory };
}

export async function readVenue(db: Database, id: string): Promise<StoredVenue> {
  const row = await readVenueRow(db, id);
  if (!row) throw new StorageError('This advisory isn’t saved on this device.');
  const venue = venueFromRow(row);
  if (!venue)
    throw new StorageError(
      'This advisory is damaged. Delete it, then restore a backup or run the place again.',
    );
  return venue;
}

async function countSaved(db: Database): Promise<number> {
  return (await db.getFirstAsync<{ count: number }>('SELECT count(*) AS count FROM venues'))?.count ?? 0;
}

export function ownRowOf(venue: Omit<Venue, 'advisory'>, runAt: string, summary: string): OwnRow {
  return {
    id: venue.id,
    name: venue.name,
    surroundings: venue.surroundings,
    run_at: runAt,
    edited_at: venue.editedAt,
    summary,
    survey: JSON.stringify(surveySchema.parse(venue.survey)),
  };
}

const ownPartOf = (venue: Venue): OwnRow =>
  ownRowOf(venue, venue.advisory.createdAt, JSON.stringify(summarise(venue)));

export function rowFromVenue(venue: Venue): VenueRow {
  return { ...ownPartOf(venue), advisory: JSON.stringify(venue.advisory) };
}

export class SavedFullError extends StorageError {}

/** Run it in a transaction, which the limit then rolls back. */
export async function checkSavedCount(db: Database): Promise<void> {
  if ((await countSaved(db)) > MAX_SAVED) {
    throw new SavedFullError(
      `You have ${MAX_SAVED} saved advisories, the limit. Delete an old one to keep this.`,
    );
  }
}

export async function addVenueRow(db: Database, row: VenueRow): Promise<void> {
  await writeVenueRows(db, [row]);
  await checkSavedCount(db);
}

/** Writes what differs from `before`. A survey that could not be read stays as it is until the user makes a new one. */
export async function updateVenue(db: Database, before: StoredVenue, venue: Venue): Promise<void> {
  const stored = await db.getFirstAsync<Pick<VenueRow, 'survey'>>(
    'SELECT survey FROM venues WHERE id = ?',
    venue.id,
  );
  if (!stored) throw new StorageError('Save this advisory first.');
  const row = { ...ownPartOf(venue), ...(venue.survey === before.survey && stored) };
  if (venue.advisory === before.advisory) await putRows(db, 'venues', [row]);
  else await writeVenueRows(db, [{ ...row, advisory: JSON.stringify(venue.advisory) }]);
}

export async function deleteVenue(db: Database, id: string): Promise<void> {
  await db.runAsync('DELETE FROM venues WHERE id = ?', id);
  await db.runAsync('DELETE FROM advisories WHERE id = ?', id);
}
