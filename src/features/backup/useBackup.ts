import { useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState } from 'react';
import { checkBackupSize, readBackup, writeBackup } from '@/core/exchange/backup/backup';
import { countOf } from '@/core/base/format';
import type { Job } from '@/core/plan/job';
import { finish } from '@/core/base/steps';
import { pickFiles } from '@/services/files';
import { collectBackup, mergeBackup, type MergeResult } from '@/storage/backup';
import { notify, notifyError } from '@/ui/toast';
import { newIdentity } from '@/state/identity';
import { fileName, sendFile } from '@/state/sendFile';
import { useSteps } from '@/state/useSteps';
import { useStore } from '@/state/useStore';

const MIME_TYPE = 'application/json';

/** One advisory with its site findings and plan, and none of the sender's gear list or settings. */
export function sendJob(job: Job): Promise<void> {
  const content = finish(writeBackup({ settings: {}, gear: [], jobs: [job] }, new Date().toISOString()));
  return sendFile({ name: fileName(job.advisory.name, 'micplan.json'), mimeType: MIME_TYPE, content });
}

function describeMerge({ gearAdded, jobs }: MergeResult): string {
  const advisories = (outcome: string): number => jobs.filter((job) => job.outcome === outcome).length;
  const parts: [number, string, string, string][] = [
    [advisories('added'), 'advisory', 'advisories', 'added'],
    [advisories('completed'), 'advisory', 'advisories', 'completed'],
    [advisories('copied'), 'advisory', 'advisories', 'kept beside your differing version'],
    [gearAdded, 'gear item', 'gear items', 'added'],
  ];
  const told = parts.flatMap(([count, one, many, what]) =>
    count > 0 ? `${countOf(count, one, many)} ${what}` : [],
  );
  return told.join(', ') || 'Everything in that file is already here';
}

interface BackupActions {
  progress: number | null;
  backUp(): Promise<void>;
  /** Takes a backup or a colleague's advisory. */
  importFile(): Promise<void>;
}

export function useBackup(): BackupActions {
  const store = useStore();
  const client = useQueryClient();
  const { progress, run } = useSteps();
  // The database's part of the work, in tenths so that it seldom redraws.
  const [stored, setStored] = useState<number | null>(null);
  const onProgress = (share: number): void => setStored(Math.floor(share * 10) / 10);
  const whenDone = (): void => setStored(null);

  async function backUp(): Promise<void> {
    const now = new Date().toISOString();
    const { backup, damaged } = await store.read((db) => collectBackup(db, onProgress)).finally(whenDone);
    const content = await run(writeBackup(backup, now));
    if (content === undefined) return;
    await sendFile({ name: `micplan-backup-${now.slice(0, 10)}.json`, mimeType: MIME_TYPE, content });
    if (damaged > 0)
      notifyError(`The backup leaves out what couldn’t be read: ${countOf(damaged, 'damaged record')}.`);
  }

  async function importFile(): Promise<void> {
    const [file] = await pickFiles(false);
    if (!file) return;
    checkBackupSize(file.size);
    const { legacyHookDecode } = await import('@exodus/bytes/encoding-lite.js');
    const backup = await run(readBackup(legacyHookDecode(await file.bytes())));
    if (!backup) return;
    const result = await store
      .write((db) => mergeBackup(db, backup, () => newIdentity().id, onProgress))
      .finally(whenDone);
    await client.invalidateQueries({ predicate: ({ queryKey }) => queryKey[0] !== 'store' });
    notify(describeMerge(result));
    if (result.jobs.length === 1 && backup.gear.length === 0)
      router.navigate(`/advisory/${result.jobs[0].id}`);
  }

  return { progress: progress ?? stored, backUp, importFile };
}
