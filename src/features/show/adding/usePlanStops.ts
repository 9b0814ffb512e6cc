import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import { runAdvisory } from '@/core/advisory/runAdvisory';
import { recordNameSchema, venueOf, type Venue } from '@/core/advisory/venue';
import { countOf } from '@/core/base/format';
import { stopFor, stopName } from '@/core/exchange/itinerary/matchStops';
import type { Show, Stop } from '@/core/plan/show';
import { newShow, revised } from '@/core/plan/shows';
import { planTour } from '@/core/plan/tour/planTour';
import { addStops, knowing } from '@/core/plan/tour/stops';
import { dayOf } from '@/core/scans/days';
import { pause } from '@/services/pause';
import { newIdentity } from '@/state/identity';
import { useData } from '@/state/useData';
import { useGear } from '@/state/useGear';
import { useSettings } from '@/state/useSettings';
import { showQuery, SHOWS_KEY, showsAt, useShowActions, type OpenShow } from '@/state/useShow';
import { useShowEditor } from '@/state/useShowEditor';
import { useStore } from '@/state/useStore';
import { SAVED_KEY, venueQuery } from '@/state/useVenue';
import { listShows, writeShow } from '@/storage/shows';
import type { SavedEntry } from '@/storage/summaries';
import {
  addVenueRow,
  deleteVenue,
  readVenueRow,
  rowFromVenue,
  type StoredVenue,
  type VenueRow,
} from '@/storage/venues';
import { byNewVenue, savedOf, type Draft, type DraftStop, type Found } from './draft';

/** The share of the progress bar that finding the stations takes. */
const RATING_SHARE = 0.25;

interface NewVenue {
  venue: StoredVenue;
  row: VenueRow;
  stops: DraftStop[];
}

interface StopPlanner {
  /** The share done, or null when nothing is running. */
  progress: number | null;
  /** Resolves to the show's id once it is stored with its new venues, or to undefined when cancelled, which stores nothing. */
  plan(draft: Draft, found: Found): Promise<string | undefined>;
  cancel(): void;
}

export function usePlanStops(open: OpenShow | undefined, entries: SavedEntry[]): StopPlanner {
  const [data, store, client] = [useData(), useStore(), useQueryClient()];
  const { items: gear } = useGear();
  const { licensed } = useSettings();
  const { lastFrequencies } = useShowActions();
  const [blank] = useState(() => newShow({ ...newIdentity(), stops: [], gear: [] }));
  const editor = useShowEditor(open?.show ?? blank);
  const [rated, setRated] = useState<number | null>(null);
  const job = useRef<AbortController>(null);
  useEffect(() => () => job.current?.abort(), []);

  async function rate({ surroundings }: Draft, found: Found, signal: AbortSignal): Promise<NewVenue[]> {
    const [wanted, made] = [byNewVenue(found.stops, entries), [] as NewVenue[]];
    for (const stops of wanted) {
      await pause();
      if (signal.aborted || !stops[0].place) break;
      setRated(made.length / wanted.length);
      const advisory = await runAdvisory(data, stops[0].place, newIdentity());
      const venue = { ...venueOf(advisory), name: stopName(stops[0]), surroundings, surveyDamaged: false };
      await pause();
      made.push({ venue, row: rowFromVenue(venue), stops });
    }
    return made;
  }

  async function startOf({ leftGearIds }: Draft, { title }: Found): Promise<Show> {
    if (open) return open.show;
    const taken = gear.filter(({ id }) => !leftGearIds.includes(id));
    const show = newShow({
      ...newIdentity(),
      stops: [],
      gear: taken,
      arrivals: await lastFrequencies(taken),
    });
    return { ...show, name: recordNameSchema.safeParse(title).data ?? null };
  }

  async function stopsOf(found: Found, made: NewVenue[]): Promise<{ stops: Stop[]; venues: Venue[] }> {
    const shows = await store.read(listShows);
    const [stops, venues]: [Stop[], Venue[]] = [[], [...(open?.today.venues ?? [])]];
    for (const each of found.stops) {
      const saved = savedOf(each, entries);
      const venue = saved
        ? await client.fetchQuery(venueQuery(store, saved.id))
        : made.find((own) => own.stops.includes(each))?.venue;
      const last = showsAt(shows, saved?.id ?? '').at(0);
      // A damaged plan has nothing to pass on.
      const earlier =
        last && (await client.fetchQuery(showQuery(store, last.entry.id)).catch(() => undefined));
      stops.push(
        knowing(
          stopFor(newIdentity().id, each, venue),
          earlier?.stops.find(({ id }) => id === last?.stopId),
        ),
      );
      if (venue) venues.push(venue);
      if (saved) await pause();
    }
    return { stops, venues };
  }

  async function write(show: Show, made: NewVenue[]): Promise<void> {
    await store.write(async (db) => {
      for (const { row } of made) await addVenueRow(db, row);
      await writeShow(db, show);
    });
    for (const { venue } of made) client.setQueryData(venueQuery(store, venue.id).queryKey, venue);
    for (const queryKey of [SAVED_KEY, SHOWS_KEY]) void client.invalidateQueries({ queryKey });
  }

  /** Undo takes the new venues away too, but for those that have been edited or used since. */
  async function discard(showId: string, made: NewVenue[]): Promise<void> {
    await store.write(async (db) => {
      const others = (await listShows(db)).filter(({ id }) => id !== showId);
      for (const { row } of made) {
        const isAsMade = (await readVenueRow(db, row.id))?.edited_at === row.edited_at;
        if (isAsMade && showsAt(others, row.id).length === 0) await deleteVenue(db, row.id);
      }
    });
    void client.invalidateQueries({ queryKey: SAVED_KEY });
  }

  async function work(draft: Draft, found: Found, signal: AbortSignal): Promise<string | undefined> {
    const made = await rate(draft, found, signal);
    const [start, { stops, venues }] = [await startOf(draft, found), await stopsOf(found, made)];
    if (signal.aborted) return undefined;
    setRated(1);
    const show = await editor.run(
      planTour(addStops(start, stops), { venues, gear, licensed }, dayOf(new Date())),
    );
    if (!show) return undefined;
    if (!open) await write(show, made);
    else {
      await editor.apply(show, `Added ${countOf(show.stops.length - start.stops.length, 'stop')}`, {
        make: () => write(revised(start, show, new Date().toISOString()), made),
        undo: () => discard(show.id, made),
      });
    }
    return show.id;
  }

  return {
    progress:
      rated === null
        ? null
        : RATING_SHARE * rated + (1 - RATING_SHARE) * (editor.progress ?? Math.floor(rated)),
    plan(draft, found) {
      const { signal } = (job.current = new AbortController());
      setRated(0);
      return work(draft, found, signal).finally(() => signal.aborted || setRated(null));
    },
    cancel() {
      job.current?.abort();
      editor.cancel();
      setRated(null);
    },
  };
}
