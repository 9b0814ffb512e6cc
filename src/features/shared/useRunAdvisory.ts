import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useRef } from 'react';
import type { Advisory } from '@/core/advisory/advisory';
import type { Place } from '@/core/places/place';
import { EMPTY_SURVEY } from '@/core/survey/survey';
import { bundledData } from '@/services/bundledData';
import { messageOf } from '@/ui/toast';
import { newIdentity } from './identity';
import { useAddJob } from './useJob';
import { withDeadline } from './withDeadline';

const TIMEOUT_MS = 15_000;

async function runInTime(place: Place): Promise<Advisory> {
  // A source of its own for each run, so that Retry never waits on a read that hung in the run before.
  const run = import('@/core/advisory/runAdvisory').then(({ runAdvisory }) =>
    runAdvisory((name) => bundledData(name), place, newIdentity()),
  );
  try {
    return await withDeadline(run, TIMEOUT_MS, 'The transmitter data gave no answer in 15 s');
  } catch (error) {
    throw new Error(`${messageOf(error)}. Nothing was saved.`);
  }
}

export interface RunRequest {
  place: Place;
  /** Keeps the name that the user gave an earlier run. */
  name?: string;
}

type Runner = UseMutationResult<void, Error, RunRequest> & { start(request: RunRequest): void };

/** Runs a place, saves the result and opens it. `start` is ignored while a run is under way. */
export function useRunAdvisory(onSuccess?: (request: RunRequest) => void): Runner {
  const addJob = useAddJob();
  const running = useRef(false);
  const mutation = useMutation({
    mutationFn: async ({ place, name }: RunRequest) => {
      const advisory = await runInTime(place);
      await addJob({
        advisory: { ...advisory, name: name ?? advisory.name },
        survey: EMPTY_SURVEY,
        plan: null,
      });
      router.push(`/advisory/${advisory.id}`);
    },
    onSuccess: (_, request) => onSuccess?.(request),
    onSettled: () => {
      running.current = false;
    },
  });
  function start(request: RunRequest): void {
    if (running.current) return;
    running.current = true;
    mutation.mutate(request);
  }
  return { ...mutation, start };
}
