import type { Venue } from '@/core/advisory/venue';
import { unique } from '@/core/base/lists';
import { writeBackup } from '@/core/exchange/backup/backup';
import { withOwnGear } from '@/core/plan/shows';
import { fileName, sendFile } from '@/state/sendFile';
import { showsAt } from '@/state/useShow';
import { useStore } from '@/state/useStore';
import { listGear } from '@/storage/gear';
import { listShows, readShow } from '@/storage/shows';
import type { Store } from '@/storage/store';
import { readVenueRow, venueFromRow } from '@/storage/venues';

async function send(store: Store, showIds: string[], given: Venue[]): Promise<void> {
  const backup = await store.read(async (db) => {
    const { items } = await listGear(db);
    const shows = [];
    for (const id of showIds) shows.push(withOwnGear(await readShow(db, id), items));
    const venues = [...given];
    for (const id of unique(shows.flatMap(({ stops }) => stops.flatMap(({ venueId }) => venueId ?? [])))) {
      const row = venues.every((venue) => venue.id !== id) && (await readVenueRow(db, id));
      const venue = row && venueFromRow(row);
      if (venue) venues.push(venue);
    }
    return { settings: {}, gear: [], venues, shows };
  });
  const title = given[0]?.name ?? backup.shows[0].name ?? backup.shows[0].stops[0].label;
  const content = writeBackup(backup, new Date().toISOString());
  await sendFile({ name: fileName(title, 'micplan.json'), mimeType: 'application/json', content });
}

/** Sends a venue, the shows that stop there and their other venues, and none of the sender's Gear or settings. */
export function useSendVenue(): (venue: Venue) => Promise<void> {
  const store = useStore();
  return async (venue) => {
    const showIds = showsAt(await store.read(listShows), venue.id).map(({ entry }) => entry.id);
    await send(store, showIds, [venue]);
  };
}

/** Sends a show with its venues, and its gear as the show's own. */
export function useSendShow(): (showId: string) => Promise<void> {
  const store = useStore();
  return (showId) => send(store, [showId], []);
}
