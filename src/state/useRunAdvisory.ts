import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useCallback, useRef } from 'react';
import type { Advisory } from '@/core/advisory/advisory';
import { venueOf } from '@/core/advisory/venue';
import type { DataSource } from '@/core/base/dataSource';
import { outlookOf } from '@/core/outlook/outlook';
import type { Place } from '@/core/places/place';
import { findUntouchedAt } from '@/storage/summaries';
import { messageOf } from '@/core/base/errors';
import { newIdentity } from './identity';
import { useData } from './useData';
import { useGear } from './useGear';
import { useViewpoint } from './useOutlook';
import { useStore } from './useStore';
import { useAddVenue, useChangeVenue } from './useVenue';
import { withDeadline } from './withDeadline';

const TIMEOUT_MS = 15_000;

export interface RunRequest {
  place: Place;
  /** Runs a saved venue again: its advisory is renewed, and it keeps the rest. */
  venueId?: string;
}

type Runner = UseMutationResult<void, Error, RunRequest> & {
  /** Runs a place, saves the result and opens it. It is ignored while a run is under way. */
  start(request: RunRequest): void;
  /** Works out a place that the user is likely to pick, so that picking it is instant. Nothing is saved. */
  prepare(place: Place): void;
};

export async function rate(data: DataSource, place: Place): Promise<Advisory> {
  const { runAdvisory } = await import('@/core/advisory/runAdvisory');
  // A source remembers its reads. With its own, a Retry never waits on a read that hung.
  return runAdvisory((name) => data(name), place, newIdentity());
}

export function inTime(rating: Promise<Advisory>): Promise<Advisory> {
  return withDeadline(rating, TIMEOUT_MS, 'The transmitter data gave no answer in 15 s.').catch(
    (error: unknown) => {
      throw new Error(`${messageOf(error)} Nothing was saved.`);
    },
  );
}

export function useRunAdvisory(onSuccess?: (request: RunRequest) => void): Runner {
  const data = useData();
  const store = useStore();
  const addVenue = useAddVenue();
  const changeVenue = useChangeVenue();
  const viewpoint = useViewpoint();
  const { items } = useGear();
  const running = useRef(false);
  const prepared = useRef<{ place: Place; advisory: Promise<Advisory> }>(null);

  async function run({ place, venueId }: RunRequest): Promise<void> {
    const rating = prepared.current?.place === place ? prepared.current.advisory : rate(data, place);
    prepared.current = null;
    const advisory = { ...(await inTime(rating)), ...newIdentity() };
    const id = venueId ?? (await store.read((db) => findUntouchedAt(db, place))) ?? advisory.id;
    const saving = venueId ? changeVenue(id, () => ({ advisory })) : addVenue({ ...venueOf(advisory), id });
    router.push(`/advisory/${id}`);
    await saving;
  }

  const mutation = useMutation({
    mutationFn: run,
    onSuccess: (_, request) => onSuccess?.(request),
    onSettled: () => {
      running.current = false;
    },
  });
  const { mutate } = mutation;
  const start = useCallback(
    (request: RunRequest): void => {
      if (running.current) return;
      running.current = true;
      mutate(request);
    },
    [mutate],
  );
  const prepare = useCallback(
    (place: Place): void => {
      prepared.current = { place, advisory: rate(data, place) };
      prepared.current.advisory
        // The first outlook is much the slowest: it loads the rules, and finds the channels that each item tunes.
        .then((advisory) => outlookOf(venueOf(advisory), viewpoint, items))
        // A failure matters only if the user picks this place, and is shown then.
        .catch(() => undefined);
    },
    [data, viewpoint, items],
  );
  return { ...mutation, start, prepare };
}
