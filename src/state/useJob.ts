import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import type { Job } from '@/core/plan/job';
import {
  addRow,
  rowFromJob,
  changeJob,
  readJob,
  SavedFullError,
  type JobChange,
  type StoredJob,
} from '@/storage/jobs';
import type { Store } from '@/storage/store';
import { listSaved, type SavedEntry } from '@/storage/summaries';
import { messageOf, notify } from '@/ui/toast';
import type { Query } from './query';
import { useStore } from './useStore';

export interface OpenJob extends StoredJob {
  /** Set while the result is only in memory, because saving it failed or Saved is full. */
  unsaved?: { message: string; isFull: boolean };
}

export const SAVED_KEY = ['saved'];

export const jobQuery = (store: Store, id: string): Query<OpenJob> => ({
  queryKey: ['job', id],
  queryFn: () => store.read((db) => readJob(db, id)),
});

export function useJob(id: string): UseQueryResult<OpenJob> {
  return useQuery(jobQuery(useStore(), id));
}

export function useSavedList(): UseQueryResult<SavedEntry[]> {
  const store = useStore();
  return useQuery({ queryKey: SAVED_KEY, queryFn: () => store.read(listSaved) });
}

/** Saves a new job. It can be opened at once, and even if saving fails, when it says why. */
export function useAddJob(): (job: Job) => Promise<OpenJob['unsaved']> {
  const store = useStore();
  const client = useQueryClient();
  return async (job) => {
    const { queryKey } = jobQuery(store, job.advisory.id);
    client.setQueryData<OpenJob>(queryKey, (open) => open ?? { ...job, damaged: [] });
    const unsaved = await store
      .write((db) => addRow(db, rowFromJob(job)))
      .then(
        () => undefined,
        (error: unknown) => ({ message: messageOf(error), isFull: error instanceof SavedFullError }),
      );
    client.setQueryData<OpenJob>(queryKey, (open) =>
      open && open.unsaved !== unsaved ? { ...open, unsaved } : open,
    );
    void client.invalidateQueries({ queryKey: SAVED_KEY });
    return unsaved;
  };
}

/** Tries again to save a result that is only in memory. Rejects with the reason if it still cannot. */
export function useSaveNow(): (job: Job) => Promise<void> {
  const addJob = useAddJob();
  return async (job) => {
    const unsaved = await addJob(job);
    if (unsaved) throw new Error(unsaved.message);
    notify('Saved');
  };
}

/** Changes a job's survey or plan. `edit` gets the latest job, so quick changes never undo each other. */
export function useChangeJob(id: string): (edit: (job: Job) => JobChange) => Promise<void> {
  const store = useStore();
  const client = useQueryClient();
  const { queryKey } = jobQuery(store, id);
  return async (edit) => {
    const changed = await store.write(async (db): Promise<OpenJob> => {
      const job = client.getQueryData<OpenJob>(queryKey) ?? (await readJob(db, id));
      const change = edit(job);
      await changeJob(db, job, change);
      return { ...job, ...change, damaged: job.damaged.filter((part) => !(part in change)) };
    });
    client.setQueryData(queryKey, changed);
    void client.invalidateQueries({ queryKey: SAVED_KEY });
  };
}
