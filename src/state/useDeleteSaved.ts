import { useQueryClient } from '@tanstack/react-query';
import { countOf, listOf } from '@/core/base/format';
import { putBack, takeOutShow, takeOutVenue, type Deleted } from '@/storage/deletion';
import type { Database } from '@/storage/store';
import { notifyWithUndo, toasts } from '@/ui/toast';
import { withDraft } from './unfinished';
import { showQuery, SHOWS_KEY } from './useShow';
import { useStore } from './useStore';
import { SAVED_KEY, venueQuery } from './useVenue';

const TOPIC = 'deleted from Saved';

/** Deletes share one Undo for as long as it shows. */
let recent: Deleted[] = [];

function countDeletes(deletes: Deleted[]): string {
  const venueCount = deletes.flatMap(({ venues }) => venues).length;
  const showCount = deletes.length - venueCount;
  return listOf([
    ...(venueCount > 0 ? [countOf(venueCount, 'advisory', 'advisories')] : []),
    ...(showCount > 0 ? [countOf(showCount, 'show')] : []),
  ]);
}

type Delete = (id: string, name: string) => Promise<void>;

/** Each offers Undo. A venue takes with it the shows that have no other. */
export function useDeleteSaved(): { deleteVenue: Delete; deleteShow: Delete } {
  const store = useStore();
  const client = useQueryClient();

  async function refresh(deletes: Deleted[]): Promise<void> {
    for (const { venues, shows } of deletes) {
      for (const { id } of venues) void client.resetQueries(venueQuery(store, id));
      for (const { id } of shows) void client.resetQueries(showQuery(store, id));
    }
    void client.invalidateQueries({ queryKey: ['show'] });
    await Promise.all([SAVED_KEY, SHOWS_KEY].map((queryKey) => client.invalidateQueries({ queryKey })));
  }

  async function restore(deletes: Deleted[]): Promise<void> {
    await withDraft({ kind: 'saved', deletes }, () =>
      store.write(async (db) => {
        for (const deleted of deletes) await putBack(db, deleted);
      }),
    );
    await refresh(deletes);
  }

  async function remove(name: string, takeOut: (db: Database) => Promise<Deleted>): Promise<void> {
    const deleted = await store.write(takeOut);
    if (deleted.venues.length + deleted.shows.length === 0) return;
    const deletes = [...(toasts.get().messages.some(({ topic }) => topic === TOPIC) ? recent : []), deleted];
    recent = deletes;
    const what = deletes.length > 1 ? countDeletes(deletes) : `“${name}”`;
    notifyWithUndo(`Deleted ${what}`, () => restore(deletes), TOPIC);
    await refresh([deleted]);
  }

  return {
    deleteVenue: (id, name) => remove(name, (db) => takeOutVenue(db, id)),
    deleteShow: (id, name) => remove(name, (db) => takeOutShow(db, id)),
  };
}
