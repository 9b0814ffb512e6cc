import { useQueryClient } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { checkBackupSize, readBackup, writeBackup } from '@/core/exchange/backup/backup';
import { pickFiles } from '@/services/files';
import { sendFile } from '@/state/sendFile';
import { useSteps } from '@/state/useSteps';
import { useStore } from '@/state/useStore';
import { addMissing, collectBackup } from '@/storage/backup';
import { notify } from '@/ui/toast';

interface BackupActions {
  progress: number | null;
  backUp(): Promise<void>;
  /** Takes a backup, or what a colleague sent. */
  importFile(): Promise<void>;
  /** For the calling screen to render. */
  dialog: ReactElement | null;
}

export function useBackup(): BackupActions {
  const store = useStore();
  const client = useQueryClient();
  const { progress, run } = useSteps();

  async function backUp(): Promise<void> {
    const now = new Date().toISOString();
    const content = writeBackup(await store.read(collectBackup), now);
    await sendFile({
      name: `micplan-backup-${now.slice(0, 10)}.json`,
      mimeType: 'application/json',
      content,
    });
  }

  async function importFile(): Promise<void> {
    const [file] = await pickFiles(false);
    if (!file) return;
    checkBackupSize(file.size);
    const { legacyHookDecode } = await import('@exodus/bytes/encoding-lite.js');
    const backup = await run(readBackup(legacyHookDecode(await file.bytes())));
    if (!backup) return;
    await store.write((db) => addMissing(db, backup));
    await client.invalidateQueries({ predicate: ({ queryKey }) => queryKey[0] !== 'store' });
    notify('Imported');
  }

  return { progress, backUp, importFile, dialog: null };
}
