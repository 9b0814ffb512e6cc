import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { Venue } from '@/core/advisory/venue';
import type { Store } from '@/storage/store';
import { listSaved, type SavedEntry } from '@/storage/summaries';
import {
  addVenueRow,
  readVenue,
  rowFromVenue,
  SavedFullError,
  updateVenue,
  type StoredVenue,
} from '@/storage/venues';
import { notify } from '@/ui/toast';
import { messageOf } from '@/core/base/errors';
import type { Query } from './query';
import { useStore } from './useStore';

export interface OpenVenue extends StoredVenue {
  /** Set while it is only in memory, because saving it failed or Saved is full. */
  unsaved?: { message: string; isFull: boolean };
}

export const SAVED_KEY = ['saved'];

export const venueQuery = (store: Store, id: string): Query<OpenVenue> => ({
  queryKey: ['venue', id],
  queryFn: () => store.read((db) => readVenue(db, id)),
});

export function useVenue(id: string): UseQueryResult<OpenVenue> {
  return useQuery(venueQuery(useStore(), id));
}

/**
 * Builds the advisory's screen out of sight. The next `push` or `navigate` to any advisory takes that screen over.
 * `replace` and `dismissTo` would keep its id as well, so they must not lead to an advisory from above the tabs.
 */
export function prefetchAdvisory(id: string): void {
  router.prefetch(`/advisory/${id}`);
}

/** Reads a saved venue and then opens its advisory, with no blank screen between. That screen shows any failure. */
export function useOpenVenue(): (id: string) => Promise<void> {
  const store = useStore();
  const client = useQueryClient();
  return async (id) => {
    await client.prefetchQuery(venueQuery(store, id));
    router.navigate(`/advisory/${id}`);
  };
}

export function useSavedList(enabled = true): UseQueryResult<SavedEntry[]> {
  const store = useStore();
  return useQuery({ queryKey: SAVED_KEY, queryFn: () => store.read(listSaved), enabled });
}

/** Stores a run. Only then do screens see it, and if that failed it says why. */
export function useAddVenue(): (venue: Venue) => Promise<OpenVenue['unsaved']> {
  const store = useStore();
  const client = useQueryClient();
  return async function add(venue) {
    const { queryKey } = venueQuery(store, venue.id);
    const before = client.getQueryData<OpenVenue>(queryKey);
    const unsaved = await store
      .write((db) => addVenueRow(db, rowFromVenue(venue)))
      .then(
        () => undefined,
        (error: unknown) => ({ message: messageOf(error), isFull: error instanceof SavedFullError }),
      );
    const latest = client.getQueryData<OpenVenue>(queryKey);
    // An edit made meanwhile is still only in memory.
    if (latest?.unsaved && latest !== before) return add(latest);
    client.setQueryData<OpenVenue>(queryKey, { ...venue, surveyDamaged: false, unsaved });
    void client.invalidateQueries({ queryKey: SAVED_KEY });
    return unsaved;
  };
}

/** Tries again to save a venue that is only in memory. Rejects with the reason if it still cannot. */
export function useSaveNow(): (venue: Venue) => Promise<void> {
  const addVenue = useAddVenue();
  return async (venue) => {
    const unsaved = await addVenue(venue);
    if (unsaved) throw new Error(unsaved.message);
    notify('Saved');
  };
}

export type VenueChange = Partial<Pick<Venue, 'name' | 'surroundings' | 'survey' | 'advisory'>>;

/**
 * A change shows at once, and is taken back if it cannot be stored. `edit` gets the latest venue, so quick changes
 * never undo each other. An unsaved venue changes in memory, and keeps the change when it is saved.
 */
export function useChangeVenue(): (id: string, edit: (venue: Venue) => VenueChange) => Promise<void> {
  const store = useStore();
  const client = useQueryClient();
  return async (id, edit) => {
    const query = venueQuery(store, id);
    const before: OpenVenue =
      client.getQueryData<OpenVenue>(query.queryKey) ?? (await client.fetchQuery(query));
    const change = edit(before);
    const venue = {
      ...before,
      ...change,
      editedAt: new Date().toISOString(),
      surveyDamaged: before.surveyDamaged && !change.survey,
    };
    client.setQueryData(query.queryKey, venue);
    if (before.unsaved) return;
    try {
      await store.write((db) => updateVenue(db, before, venue));
    } catch (error) {
      await client.invalidateQueries(query);
      throw error;
    }
    void client.invalidateQueries({ queryKey: SAVED_KEY });
  };
}
