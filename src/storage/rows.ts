// Many rows to a statement, since each statement is three trips to the database's thread.
import type { Database } from './store';

export type Table = 'venues' | 'advisories' | 'shows' | 'gear_items' | 'lineage' | 'settings';
/** Every column is text, which may be given as UTF-8. */
export type Row = Record<string, string | Uint8Array>;

/** A few megabytes of advisories, and far below SQLite's limit on values. */
const BATCH_SIZE = 25;

export function batchesOf<Item>(items: readonly Item[]): Item[][] {
  return Array.from({ length: Math.ceil(items.length / BATCH_SIZE) }, (_, index) =>
    items.slice(index * BATCH_SIZE, (index + 1) * BATCH_SIZE),
  );
}

/** Adds the rows, or replaces those with their keys. All have the same columns. */
export async function putRows(db: Database, table: Table, rows: readonly Row[]): Promise<void> {
  for (const batch of batchesOf(rows)) {
    const columns = Object.keys(batch[0]);
    const values = batch.map(() => `(${columns.map(() => 'CAST(? AS TEXT)').join()})`).join();
    await db.runAsync(
      `INSERT OR REPLACE INTO ${table} (${columns.join()}) VALUES ${values}`,
      batch.flatMap((row) => columns.map((column) => row[column])),
    );
  }
}

const AMONG_IDS = 'id IN (SELECT value FROM json_each(?))';

export function readRows<Found = Row>(db: Database, table: Table, ids: readonly string[]): Promise<Found[]> {
  return db.getAllAsync<Found>(
    `SELECT * FROM ${table} WHERE ${AMONG_IDS} ORDER BY rowid`,
    JSON.stringify(ids),
  );
}

export async function deleteRows(db: Database, table: Table, ids: readonly string[]): Promise<void> {
  await db.runAsync(`DELETE FROM ${table} WHERE ${AMONG_IDS}`, JSON.stringify(ids));
}
