import { skipToken, useQueries, useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import { unique } from '@/core/base/lists';
import type { GearItem } from '@/core/gear/gearItem';
import { reviewInSteps, reviewOf, type Review } from '@/core/plan/review/review';
import type { Frequencies, Show } from '@/core/plan/show';
import { leavesOn, revised, withGearEdits } from '@/core/plan/shows';
import type { Today } from '@/core/plan/today';
import { pause } from '@/services/pause';
import { listShows, readShow, readShowsUsing, writeShow, type ShowEntry } from '@/storage/shows';
import { StorageError, type Store } from '@/storage/store';
import { notifyError } from '@/ui/toast';
import type { Query } from './query';
import { useGear } from './useGear';
import { useSettings } from './useSettings';
import { inSlices } from './useSteps';
import { useStore } from './useStore';
import { venueQuery, type OpenVenue } from './useVenue';

export const SHOWS_KEY = ['shows'];
/** A unit that the last plan left out is still on its frequency from an earlier one. */
const PLANS_LOOKED_BACK = 8;

/** Reading and reviewing more than this many without a pause would hold up a tap. */
const MOST_VENUES_AT_ONCE = 4;

export const showQuery = (store: Store, id: string): Query<Show> => ({
  queryKey: ['show', id],
  queryFn: () => store.read((db) => readShow(db, id)),
});

export function useShowList(): UseQueryResult<ShowEntry[]> {
  const store = useStore();
  return useQuery({ queryKey: SHOWS_KEY, queryFn: () => store.read(listShows) });
}

/** The shows that stop at a venue. The first is the one that Plan opens: the latest revised. */
export function showsAt(
  entries: readonly ShowEntry[],
  venueId: string,
): { entry: ShowEntry; stopId: string }[] {
  return entries.flatMap((entry) => {
    const stop = entry.stops.find((each) => each.venueId === venueId);
    return stop ? { entry, stopId: stop.id } : [];
  });
}

interface ShowActions {
  /** Stores a show exactly as it is. */
  put(show: Show): Promise<void>;
  /** Stores a changed show under its next revision number. */
  save(show: Show): Promise<void>;
  /** What this gear's units were given in their last plan. */
  lastFrequencies(gear: readonly GearItem[]): Promise<Frequencies>;
}

export function useShowActions(): ShowActions {
  const store = useStore();
  const client = useQueryClient();

  async function put(show: Show): Promise<void> {
    const query = showQuery(store, show.id);
    client.setQueryData(query.queryKey, show);
    try {
      await store.write((db) => writeShow(db, show));
    } catch (error) {
      await client.invalidateQueries(query);
      throw error;
    }
    await client.invalidateQueries({ queryKey: SHOWS_KEY });
  }

  function save(show: Show): Promise<void> {
    const before = client.getQueryData<Show>(showQuery(store, show.id).queryKey);
    return put(before ? revised(before, show, new Date().toISOString()) : show);
  }

  async function lastFrequencies(gear: readonly GearItem[]): Promise<Frequencies> {
    const [gearIds, now] = [gear.map(({ id }) => id), new Date().toISOString()];
    const shows = await store.read((db) => readShowsUsing(db, gearIds, PLANS_LOOKED_BACK));
    return Object.assign(
      {},
      ...shows.reverse().flatMap((show) => gearIds.map((id) => leavesOn(show, id, now))),
    );
  }

  return { put, save, lastFrequencies };
}

export interface OpenShow {
  show: Show;
  today: Today;
  review: Review;
}

/** A venue that is gone or damaged is left out, and the review says so. Any other failure to read one is the show's. */
function combineVenues(results: UseQueryResult<OpenVenue>[]): {
  venues: OpenVenue[] | undefined;
  error: Error | null;
} {
  const error =
    results.find((result) => result.error && !(result.error instanceof StorageError))?.error ?? null;
  const isReady = !error && results.every(({ isPending }) => !isPending);
  return {
    error,
    venues: isReady ? results.flatMap((result) => (result.isSuccess ? result.data : [])) : undefined,
  };
}

function afterPause<Value>(query: Query<Value>): Query<Value> {
  return { ...query, queryFn: () => pause().then(query.queryFn) };
}

/** A show with today's venues, gear and settings, and its review. With no id it stays empty. */
export function useOpenShow(id: string | undefined): { open: OpenShow | undefined; error: Error | null } {
  const store = useStore();
  const { data: stored, error } = useQuery({ ...showQuery(store, id ?? ''), enabled: id !== undefined });
  const venueIds = unique(stored?.stops.flatMap(({ venueId }) => venueId ?? []) ?? []);
  const isLong = venueIds.length > MOST_VENUES_AT_ONCE;
  const { venues, error: venueError } = useQueries({
    queries: venueIds
      .map((each) => venueQuery(store, each))
      .map((query) => (isLong ? afterPause(query) : query)),
    combine: combineVenues,
  });
  const { items: gear } = useGear();
  const { licensed } = useSettings();
  const show = useMemo(() => stored && withGearEdits(stored, gear), [stored, gear]);
  const put = useEffectEvent(useShowActions().put);
  useEffect(() => {
    if (show && show !== stored) put(show).catch(notifyError);
  }, [show, stored]);
  const today = useMemo(() => venues && { venues, gear, licensed }, [venues, gear, licensed]);
  // A review remembers its stops, so only a long show's first one must be made in slices.
  const { isPending } = useQuery({
    queryKey: ['firstReview', id],
    queryFn: isLong && show && today ? () => inSlices(reviewInSteps(show, today)) : skipToken,
    gcTime: 0,
  });
  const [wasOpen, setWasOpen] = useState(false);
  const waits = isLong && isPending && !wasOpen;
  const open = useMemo(
    () => (show && today && !waits ? { show, today, review: reviewOf(show, today) } : undefined),
    [show, today, waits],
  );
  if (open && !wasOpen) setWasOpen(true);
  return { open, error: error ?? venueError };
}
