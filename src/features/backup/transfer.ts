// The work behind Back up, Send and Import. Screens load it when it is first used.
import type { Venue } from '@/core/advisory/venue';
import { countOf } from '@/core/base/format';
import { writeBackup } from '@/core/exchange/backup/backup';
import { importPlanner, isEmptyDevice, type ImportPlan } from '@/core/exchange/backup/importPlan';
import { checkBackupSize, openBackup } from '@/core/exchange/backup/readBackup';
import type { Choices } from '@/core/exchange/backup/settle';
import { dayOf } from '@/core/scans/days';
import type { PickedFile } from '@/services/fileTypes';
import { fileName, sendFile } from '@/state/sendFile';
import type { StepRunner } from '@/state/useSteps';
import { collectBackup, collectParcel, type OnProgress, type Outgoing } from '@/storage/backup';
import { readHoldings } from '@/storage/imports';
import { writeLineage } from '@/storage/lineage';
import type { Store } from '@/storage/store';
import { MAX_SAVED } from '@/storage/venues';
import { notifyError } from '@/ui/toast';

export { applyImport } from '@/storage/imports';

async function send(store: Store, backup: Outgoing, name: string): Promise<void> {
  // A full disk must not stop a backup. Without its lineage, a record that comes back edited is kept beside ours.
  store.write((db) => writeLineage(db, backup.lineage)).catch(() => undefined);
  await sendFile({
    name,
    mimeType: 'application/json',
    content: writeBackup(backup, new Date().toISOString()),
  });
}

export async function sendBackup(store: Store, onProgress: OnProgress): Promise<void> {
  const { backup, damaged } = await store.read((db) => collectBackup(db, onProgress));
  await send(store, backup, `micplan-backup-${dayOf(new Date())}.json`);
  if (damaged > 0)
    notifyError(`The backup leaves out what couldn’t be read: ${countOf(damaged, 'damaged record')}.`);
}

export async function sendParcel(store: Store, showIds: readonly string[], venue?: Venue): Promise<void> {
  const parcel = await store.read((db) => collectParcel(db, showIds, venue));
  const [show] = parcel.shows;
  await send(store, parcel, fileName(venue?.name ?? show.name ?? show.stops[0].label, 'micplan.json'));
}

export interface Preview {
  planFor(choices: Choices): ImportPlan;
  isDeviceEmpty: boolean;
}

/** Undefined when the user left before the file was read. */
export async function previewOf(
  store: Store,
  file: PickedFile,
  run: StepRunner['run'],
): Promise<Preview | undefined> {
  checkBackupSize(file.size);
  const backup = await run(await openBackup(await file.bytes(), MAX_SAVED));
  if (!backup) return undefined;
  const device = await store.read(readHoldings);
  return { planFor: importPlanner(backup, device), isDeviceEmpty: isEmptyDevice(device) };
}
