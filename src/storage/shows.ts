import * as z from 'zod';
import { showSchema, type Show } from '@/core/plan/show';
import { gearIdsOf } from '@/core/plan/shows';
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

export function entryOf(show: Show): ShowEntry {
  const { id, revisedAt } = show;
  return { id, revisedAt, ...summarySchema.parse({ ...show, gearIds: [...gearIdsOf(show)] }) };
}

/** The latest revised first. */
export async function listShows(db: Database): Promise<ShowEntry[]> {
  const rows = await db.getAllAsync<Omit<ShowRow, 'show'>>(
    'SELECT id, revised_at, summary FROM shows ORDER BY revised_at DESC, rowid DESC',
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

export async function writeShowRow(db: Database, row: ShowRow): Promise<void> {
  await db.runAsync('INSERT OR REPLACE INTO shows (id, revised_at, summary, show) VALUES (?, ?, ?, ?)', [
    row.id,
    row.revised_at,
    row.summary,
    row.show,
  ]);
}

/** Adds the show or replaces the one with its id, after checking that it will read back. */
export function writeShow(db: Database, show: Show): Promise<void> {
  const { id, revisedAt, ...summary } = entryOf(show);
  return writeShowRow(db, {
    id,
    revised_at: revisedAt,
    summary: JSON.stringify(summary),
    show: JSON.stringify(showSchema.parse(show)),
  });
}

export async function deleteShow(db: Database, id: string): Promise<void> {
  await db.runAsync('DELETE FROM shows WHERE id = ?', id);
}

/** The readable shows that use a gear item, the latest revised first. */
export async function readShowsUsing(db: Database, gearId: string, limit = Infinity): Promise<Show[]> {
  const shows: Show[] = [];
  for (const { id } of (await listShows(db))
    .filter(({ gearIds }) => gearIds.includes(gearId))
    .slice(0, limit)) {
    const show = parseColumn(showSchema, (await readShowRow(db, id))?.show ?? '');
    if (show) shows.push(show);
  }
  return shows;
}
