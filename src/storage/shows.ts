import * as z from 'zod';
import type { GearItem } from '@/core/gear/gearItem';
import { showSchema, type Show } from '@/core/plan/show';
import { gearIdsOf, withGearEdits } from '@/core/plan/shows';
import { putRows } from './rows';
import { parseColumn, StorageError, type Database } from './store';

/** A show as stored, which undo can put back even when it is damaged. */
export type ShowRow = Record<'id' | 'revised_at' | 'summary' | 'show', string>;

const summarySchema = z.object({
  name: z.string().nullable(),
  gearIds: z.array(z.string()),
  stops: z.array(showSchema.shape.stops.element.pick({ id: true, venueId: true, label: true, date: true })),
});

/** The little that lists need, so that they never load whole plans. */
export interface ShowEntry extends z.infer<typeof summarySchema> {
  id: string;
  revisedAt: string;
}

function entryOf(show: Show): ShowEntry {
  const { id, revisedAt } = show;
  return { id, revisedAt, ...summarySchema.parse({ ...show, gearIds: [...gearIdsOf(show)] }) };
}

/** The latest revised first, and a show before its imported copy of the same age. */
export async function listShows(db: Database): Promise<ShowEntry[]> {
  const rows = await db.getAllAsync<Omit<ShowRow, 'show'>>(
    `SELECT id, revised_at, summary FROM shows LEFT JOIN lineage USING (id)
     ORDER BY revised_at DESC, iif(json_valid(lineage), lineage ->> 'copyOf', NULL) IS NOT NULL, shows.rowid DESC`,
  );
  return rows.flatMap((row) => {
    const summary = parseColumn(summarySchema, row.summary);
    return summary ? { ...summary, id: row.id, revisedAt: row.revised_at } : [];
  });
}

export function readShowRow(db: Database, id: string): Promise<ShowRow | null> {
  return db.getFirstAsync<ShowRow>('SELECT * FROM shows WHERE id = ?', id);
}

export async function readShow(db: Database, id: string): Promise<Show> {
  const row = await readShowRow(db, id);
  if (!row) throw new StorageError('This plan isn’t saved on this device.');
  const show = parseColumn(showSchema, row.show);
  if (!show) throw new StorageError('This plan is damaged. Restore a backup, or delete it and plan again.');
  return show;
}

/** Every show, under the revision that opening it with this gear would give it. */
export async function readAllShows(
  db: Database,
  gear: readonly GearItem[],
): Promise<{ shows: Show[]; damagedIds: string[] }> {
  const shows: Show[] = [];
  const damagedIds: string[] = [];
  for (const row of await db.getAllAsync<Pick<ShowRow, 'id' | 'show'>>(
    'SELECT id, show FROM shows ORDER BY rowid',
  )) {
    const show = parseColumn(showSchema, row.show);
    if (show) shows.push(withGearEdits(show, gear));
    else damagedIds.push(row.id);
  }
  return { shows, damagedIds };
}

export function rowFromShow(show: Show): ShowRow {
  const { id, revisedAt, ...summary } = entryOf(show);
  return {
    id,
    revised_at: revisedAt,
    summary: JSON.stringify(summary),
    show: JSON.stringify(showSchema.parse(show)),
  };
}

export function writeShowRow(db: Database, row: ShowRow): Promise<void> {
  return putRows(db, 'shows', [row]);
}

/** Adds the show or replaces the one with its id, after checking that it will read back. */
export function writeShow(db: Database, show: Show): Promise<void> {
  return writeShowRow(db, rowFromShow(show));
}

export async function deleteShow(db: Database, id: string): Promise<void> {
  await db.runAsync('DELETE FROM shows WHERE id = ?', id);
}

/** The readable shows that use any of the gear, the latest revised first: so many for each item at most. */
export async function readShowsUsing(
  db: Database,
  gearIds: readonly string[],
  limit = Infinity,
): Promise<Show[]> {
  const entries = await listShows(db);
  const wanted = new Set(
    gearIds.flatMap((gearId) => entries.filter((entry) => entry.gearIds.includes(gearId)).slice(0, limit)),
  );
  const shows: Show[] = [];
  for (const { id } of entries.filter((entry) => wanted.has(entry))) {
    const show = parseColumn(showSchema, (await readShowRow(db, id))?.show ?? '');
    if (show) shows.push(show);
  }
  return shows;
}
