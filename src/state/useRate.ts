import { useMemo } from 'react';
import type { Advisory } from '@/core/advisory/advisory';
import { runAdvisory } from '@/core/advisory/runAdvisory';
import type { DataSource } from '@/core/base/dataSource';
import { messageOf } from '@/core/base/errors';
import { remembered } from '@/core/base/remembered';
import type { Place } from '@/core/places/place';
import { newIdentity } from './identity';
import { useData } from './useData';
import { withDeadline } from './withDeadline';

const TIMEOUT_MS = 15_000;

type Rate = (place: Place) => Promise<Advisory>;

/** The files read and the places rated so far. A source remembers its reads, so this needs one of its own. */
function emptyMemory(data: DataSource): { source: DataSource; runs: WeakMap<Place, Promise<Advisory>> } {
  return { source: (name) => data(name), runs: new WeakMap() };
}

function raterOver(data: DataSource): Rate {
  let memory = emptyMemory(data);
  return async (place) => {
    const run = remembered(memory.runs, place, () => runAdvisory(memory.source, place, newIdentity()));
    try {
      const advisory = await withDeadline(run, TIMEOUT_MS, 'The transmitter data gave no answer in 15 s.');
      return { ...advisory, ...newIdentity() };
    } catch (error) {
      // Retry must never wait on a read that hung.
      memory = emptyMemory(data);
      throw new Error(`${messageOf(error)} Nothing was saved.`);
    }
  };
}

/** Gives a new advisory for a place, and saves nothing. Asking again for the same place is instant. */
export function useRate(): Rate {
  const data = useData();
  return useMemo(() => raterOver(data), [data]);
}
