import { lineageSchema, type Lineage } from '@/core/exchange/backup/versions';
import { putRows } from './rows';
import { parseColumn, type Database } from './store';

/** A damaged one is as good as none: an import then keeps both versions. */
export async function listLineage(db: Database): Promise<Lineage[]> {
  const rows = await db.getAllAsync<{ lineage: string }>('SELECT lineage FROM lineage');
  return rows.flatMap((row) => parseColumn(lineageSchema, row.lineage) ?? []);
}

export function writeLineage(db: Database, all: readonly Lineage[]): Promise<void> {
  return putRows(
    db,
    'lineage',
    all.map((lineage) => ({ id: lineage.id, lineage: JSON.stringify(lineage) })),
  );
}
