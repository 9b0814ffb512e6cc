import { useQueryClient } from '@tanstack/react-query';
import { addRow, deleteJob, readRow } from '@/storage/jobs';
import { notifyWithUndo } from '@/ui/toast';
import { jobQuery, SAVED_KEY } from '../shared/useJob';
import { useStore } from '../shared/useStore';

/** Deletes an advisory with its plan and site findings, and offers to put it back. */
export function useDeleteSaved(): (id: string) => Promise<void> {
  const store = useStore();
  const client = useQueryClient();
  return async (id) => {
    const refresh = (): Promise<unknown> =>
      Promise.all([
        client.resetQueries(jobQuery(store, id)),
        client.invalidateQueries({ queryKey: SAVED_KEY }),
      ]);
    const row = await store.write(async (db) => {
      const before = await readRow(db, id);
      await deleteJob(db, id);
      return before;
    });
    await refresh();
    if (row)
      notifyWithUndo(`Deleted “${row.name}”`, () => store.write((db) => addRow(db, row)).then(refresh));
  };
}
