import { gearItemSchema, type GearItem } from '@/core/gear/gearItem';
import { putRows, type Row } from './rows';
import { parseColumn, type Database } from './store';

export interface GearList {
  /** Oldest first. */
  items: GearItem[];
  /** Rows that could not be read. They stay in the database until the user deletes them. */
  damagedIds: string[];
}

export async function listGear(db: Database): Promise<GearList> {
  const rows = await db.getAllAsync<{ id: string; item: string }>(
    'SELECT id, item FROM gear_items ORDER BY created_at, id',
  );
  const list: GearList = { items: [], damagedIds: [] };
  for (const row of rows) {
    const item = parseColumn(gearItemSchema, row.item);
    if (item) list.items.push(item);
    else list.damagedIds.push(row.id);
  }
  return list;
}

export function rowFromGear(item: GearItem): Row {
  return { id: item.id, created_at: item.createdAt, item: JSON.stringify(gearItemSchema.parse(item)) };
}

/** Adds the item, or replaces the one with its id. */
export async function writeGear(db: Database, item: GearItem): Promise<void> {
  await putRows(db, 'gear_items', [rowFromGear(item)]);
}

export async function deleteGear(db: Database, id: string): Promise<void> {
  await db.runAsync('DELETE FROM gear_items WHERE id = ?', id);
}
