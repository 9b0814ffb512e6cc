import { useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import type { ImportPlan } from '@/core/exchange/backup/importPlan';
import { pickFiles } from '@/services/files';
import type { PickedFile } from '@/services/fileTypes';
import { refreshAll } from '@/state/query';
import { useSteps } from '@/state/useSteps';
import { useStore } from '@/state/useStore';
import { notify, notifyWithUndo } from '@/ui/toast';
import { ImportDialog } from './ImportDialog';
import type { Preview } from './transfer';
import { describeImport } from './wording';

interface BackupActions {
  progress: number | null;
  backUp(): Promise<void>;
  /** Previews a backup, or what a colleague sent. */
  importFile(): Promise<void>;
  /** Likewise, for a file that is already at hand. */
  openFile(file: PickedFile): Promise<void>;
  /** For the calling screen to render. */
  dialog: ReactElement | null;
}

export function useBackup(): BackupActions {
  const store = useStore();
  const client = useQueryClient();
  const { progress, run } = useSteps();
  const [storeProgress, setStoreProgress] = useState<number | null>(null);
  const [preview, setPreview] = useState<Preview>();
  const whenDone = (): void => setStoreProgress(null);

  async function backUp(): Promise<void> {
    await (await import('./transfer')).sendBackup(store, setStoreProgress).finally(whenDone);
  }

  async function importFile(): Promise<void> {
    const [file] = await pickFiles(false);
    if (file) await openFile(file);
  }

  async function openFile(file: PickedFile): Promise<void> {
    const found = await (await import('./transfer')).previewOf(store, file, run);
    if (!found) return;
    const { entries, changes } = found.planFor(new Map());
    const isAllHere =
      entries.every(({ standing }) => standing === 'same') && Object.keys(changes.settings).length === 0;
    if (isAllHere) notify('Everything in that file is already here');
    else setPreview(found);
  }

  async function take(plan: ImportPlan): Promise<void> {
    const { applyImport } = await import('./transfer');
    const undo = await store.write((db) => applyImport(db, plan.changes, setStoreProgress)).finally(whenDone);
    await refreshAll(client);
    setPreview(undefined);
    const isOneVenue = plan.entries.filter(({ kind }) => kind !== 'show').length === 1;
    const opened = isOneVenue ? plan.changes.venues[0] : undefined;
    notifyWithUndo(describeImport(plan), async () => {
      await store.write(undo);
      if (opened && router.canDismiss()) router.dismissAll();
      await refreshAll(client);
    });
    if (opened) router.navigate(`/advisory/${opened.id}`);
  }

  return {
    backUp,
    importFile,
    openFile,
    progress: preview ? null : (progress ?? storeProgress),
    dialog: preview ? (
      <ImportDialog
        preview={preview}
        progress={storeProgress}
        onImport={take}
        onClose={() => setPreview(undefined)}
      />
    ) : null,
  };
}
