import { useQueryClient, useSuspenseQuery } from '@tanstack/react-query';
import type { GearItem } from '@/core/gear/gearItem';
import { deleteGear, listGear, writeGear, type GearList } from '@/storage/gear';
import type { Database, Store } from '@/storage/store';
import type { Query } from './query';
import { useStore } from './useStore';

export const gearQuery = (store: Store): Query<GearList> => ({
  queryKey: ['gear'],
  queryFn: () => store.read(listGear),
  gcTime: Infinity,
});

/** Read before the first screen, so it never waits. */
export function useGear(): GearList {
  return useSuspenseQuery(gearQuery(useStore())).data;
}

interface GearActions {
  /** Adds the item, or replaces the one with its id. */
  save(item: GearItem): Promise<void>;
  remove(id: string): Promise<void>;
}

export function useGearActions(): GearActions {
  const store = useStore();
  const client = useQueryClient();
  async function write(work: (db: Database) => Promise<void>): Promise<void> {
    await store.write(work);
    await client.invalidateQueries(gearQuery(store));
  }
  return {
    save: (item) => write((db) => writeGear(db, item)),
    remove: (id) => write((db) => deleteGear(db, id)),
  };
}
