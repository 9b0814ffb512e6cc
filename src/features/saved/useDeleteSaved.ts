import { useQueryClient } from '@tanstack/react-query';
import { addVenueRow, deleteVenue, readVenueRow, type VenueRow } from '@/storage/venues';
import { notifyWithUndo, UNDO_MS } from '@/ui/toast';
import { venueQuery, SAVED_KEY } from '@/state/useVenue';
import { useStore } from '@/state/useStore';

/** Deletes in quick succession share one Undo. */
let recent = { rows: [] as VenueRow[], at: 0 };

/** Deletes an advisory with its plan and site findings, and offers to put it back. */
export function useDeleteSaved(): (id: string) => Promise<void> {
  const store = useStore();
  const client = useQueryClient();

  async function refresh(rows: VenueRow[]): Promise<void> {
    for (const { id } of rows) void client.resetQueries(venueQuery(store, id));
    await client.invalidateQueries({ queryKey: SAVED_KEY });
  }

  async function restore(rows: VenueRow[]): Promise<void> {
    recent = { rows: [], at: 0 };
    await store.write(async (db) => {
      for (const row of rows) await addVenueRow(db, row);
    });
    await refresh(rows);
  }

  return async (id) => {
    const row = await store.write(async (db) => {
      const before = await readVenueRow(db, id);
      await deleteVenue(db, id);
      return before;
    });
    if (!row) return;
    const rows = [...(Date.now() - recent.at < UNDO_MS ? recent.rows : []), row];
    recent = { rows, at: Date.now() };
    notifyWithUndo(
      rows.length > 1 ? `Deleted ${rows.length} advisories` : `Deleted “${row.name}”`,
      () => restore(rows),
      'deleted advisories',
    );
    await refresh([row]);
  };
}
