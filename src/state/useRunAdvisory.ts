import { router } from 'expo-router';
import { useCallback, useRef } from 'react';
import type { Advisory } from '@/core/advisory/advisory';
import { venueOf } from '@/core/advisory/venue';
import type { Place } from '@/core/places/place';
import { findUntouchedAt } from '@/storage/summaries';
import { useRate } from './useRate';
import { useStore } from './useStore';
import { useAddVenue, useChangeVenue } from './useVenue';

export interface RunRequest {
  place: Place;
  /** Runs a saved venue again: its advisory is renewed, and it keeps the rest. */
  venueId?: string;
}

export interface Runner {
  /** Rates a place, saves the result and only then opens it. While a run is under way it gives false instead. */
  run(request: RunRequest): Promise<boolean>;
  /** Rates a place so that `run` need not, unless that would hold up a run. Nothing is saved. */
  rateAhead(place: Place): Promise<Advisory | undefined>;
}

export function useRunAdvisory(): Runner {
  const rate = useRate();
  const store = useStore();
  const addVenue = useAddVenue();
  const changeVenue = useChangeVenue();
  const running = useRef(false);

  async function run({ place, venueId }: RunRequest): Promise<boolean> {
    if (running.current) return false;
    running.current = true;
    try {
      const advisory = await rate(place);
      const id = venueId ?? (await store.read((db) => findUntouchedAt(db, place))) ?? advisory.id;
      await (venueId ? changeVenue(id, () => ({ advisory })) : addVenue({ ...venueOf(advisory), id }));
      router.push(`/advisory/${id}`);
      return true;
    } finally {
      running.current = false;
    }
  }

  const rateAhead = useCallback(async (place: Place) => (running.current ? undefined : rate(place)), [rate]);
  return { run, rateAhead };
}
