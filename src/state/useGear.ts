import { useQueryClient } from '@tanstack/react-query';
import { createContext } from 'react';
import type { GearItem } from '@/core/gear/gearItem';
import { withOwnGear } from '@/core/plan/shows';
import { deleteGear, listGear, writeGear, type GearList } from '@/storage/gear';
import { readShowsUsing, writeShow } from '@/storage/shows';
import type { Store } from '@/storage/store';
import type { Query } from './query';
import { useProvided } from './useProvided';
import { useStore } from './useStore';

export const gearQuery = (store: Store): Query<GearList> => ({
  queryKey: ['gear'],
  queryFn: () => store.read(listGear),
  gcTime: Infinity,
});

export const GearContext = createContext<GearList | null>(null);

export function useGear(): GearList {
  return useProvided(GearContext);
}

interface GearActions {
  /** Adds the item, or replaces the one with its id. */
  save(item: GearItem): Promise<void>;
  /** The plans that use the item keep it as their own. */
  remove(id: string): Promise<void>;
}

export function useGearActions(): GearActions {
  const store = useStore();
  const client = useQueryClient();
  return {
    async save(item) {
      await store.write((db) => writeGear(db, { ...item, editedAt: new Date().toISOString() }));
      await client.invalidateQueries(gearQuery(store));
    },
    async remove(id) {
      const leaving =
        client.getQueryData<GearList>(gearQuery(store).queryKey)?.items.filter((item) => item.id === id) ??
        [];
      await store.write(async (db) => {
        for (const show of await readShowsUsing(db, [id])) await writeShow(db, withOwnGear(show, leaving));
        await deleteGear(db, id);
      });
      await client.resetQueries({ queryKey: ['show'] });
      await client.invalidateQueries(gearQuery(store));
    },
  };
}
