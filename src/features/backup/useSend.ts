import type { Venue } from '@/core/advisory/venue';
import { showsAt } from '@/state/useShow';
import { useStore } from '@/state/useStore';
import { listShows } from '@/storage/shows';

/** Sends a venue, the shows that stop there and their other venues, and none of the sender's Gear or settings. */
export function useSendVenue(): (venue: Venue) => Promise<void> {
  const store = useStore();
  return async (venue) => {
    const showIds = showsAt(await store.read(listShows), venue.id).map(({ entry }) => entry.id);
    await (await import('./transfer')).sendParcel(store, showIds, venue);
  };
}

/** Sends a show with its venues, and its gear as the show's own. */
export function useSendShow(): (showId: string) => Promise<void> {
  const store = useStore();
  return async (showId) => (await import('./transfer')).sendParcel(store, [showId]);
}
