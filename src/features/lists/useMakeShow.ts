import { useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import { venueOf } from '@/core/advisory/venue';
import { countOf } from '@/core/base/format';
import type { FrequencyFile } from '@/core/exchange/lists/frequencyFile';
import type { GearFound } from '@/core/exchange/takeIn/asGear';
import { asShow, withWhatWasKnown } from '@/core/exchange/takeIn/asShow';
import { busyChannelsOf, withMarks } from '@/core/exchange/takeIn/busyChannels';
import { stopOf, type At } from '@/core/plan/today';
import { newIdentity } from '@/state/identity';
import { refreshAll } from '@/state/query';
import { useRate } from '@/state/useRate';
import { useStore } from '@/state/useStore';
import { venueQuery, type OpenVenue } from '@/state/useVenue';
import { applyImport } from '@/storage/imports';
import { dismissToasts, notifyWithUndo } from '@/ui/toast';
import type { VenueChoice } from './useVenueChoice';

interface Request {
  file: FrequencyFile;
  gear: readonly GearFound[];
  choice: VenueChoice;
  marksBusy: boolean;
}

function planHref(at: Pick<At, 'show' | 'stopId'>): string {
  return `/advisory/${stopOf(at).venueId}/plan?${new URLSearchParams({ show: at.show.id, stop: at.stopId })}`;
}

/** Stores a file's gear, venue and show in one transaction, with one Undo, and opens its plan in place of `over`. */
export function useMakeShow(onStored: () => void, over?: At): (request: Request) => Promise<void> {
  const rate = useRate();
  const store = useStore();
  const client = useQueryClient();

  async function venueFor(choice: VenueChoice): Promise<OpenVenue> {
    if ('venueId' in choice) return client.fetchQuery(venueQuery(store, choice.venueId));
    return { ...venueOf(await rate(choice.place)), surveyDamaged: false };
  }

  return async ({ file, gear: found, choice, marksBusy }) => {
    const venue = await venueFor(choice);
    const editedAt = new Date().toISOString();
    const busy = marksBusy ? busyChannelsOf(file, venue) : [];
    const marked = { ...venue, editedAt, survey: withMarks(venue.survey, busy, 'busy', editedAt) };
    const venues = 'place' in choice || venue.unsaved || busy.length > 0 ? [marked] : [];
    const gear = found.flatMap(({ item, before }) => (item === before ? [] : { ...item, editedAt }));
    const fresh = asShow(file, found, venue, newIdentity);
    const show = over ? withWhatWasKnown(fresh, file, over) : fresh;

    const undo = await store.write((db) =>
      applyImport(db, { settings: {}, lineage: [], gear, venues, shows: [show] }),
    );
    onStored();
    await refreshAll(client);
    router[over ? 'replace' : 'push'](planHref({ show, stopId: show.stops[0].id }));
    notifyWithUndo(`Opened ${countOf(show.units.length, 'unit')} as your show`, async () => {
      await store.write(undo);
      dismissToasts(({ topic }) => topic === show.id);
      if (over) router.dismissTo(planHref(over));
      else if (router.canDismiss()) router.dismissAll();
      await refreshAll(client);
    });
  };
}
