import { knownSettings, type Backup } from '@/core/exchange/backup/backup';
import { countOf } from '@/core/base/format';
import type { GearItem } from '@/core/gear/gearItem';
import type { Job } from '@/core/plan/job';
import { mergeSurveys } from '@/core/survey/survey';
import { listGear, writeGear } from './gear';
import { countSaved, jobFromRow, MAX_SAVED, readRow, writeJob, type StoredJob } from './jobs';
import { readChangedSettings, writeSettings } from './settings';
import { StorageError, type Database } from './store';
import { listSaved, parseSummary } from './summaries';

const COPY_SUFFIX = ' (imported)';
const MAX_COPY_STEM = 100;

type OnProgress = (share: number) => void;

async function readIfWhole(db: Database, id: string): Promise<StoredJob | undefined> {
  const row = await readRow(db, id);
  return row ? jobFromRow(row) : undefined;
}

/** All that can be read, with a count of the records that are damaged in whole or part. */
export async function collectBackup(
  db: Database,
  onProgress?: OnProgress,
): Promise<{ backup: Backup; damaged: number }> {
  const { items, damagedIds } = await listGear(db);
  const backup: Backup = { settings: knownSettings(await readChangedSettings(db)), gear: items, jobs: [] };
  let damaged = damagedIds.length;
  const saved = await listSaved(db);
  for (const [index, { id }] of saved.entries()) {
    onProgress?.(index / saved.length);
    const job = await readIfWhole(db, id);
    if (job) backup.jobs.push(job);
    if (!job || job.damaged.length > 0) damaged += 1;
  }
  return { backup, damaged };
}

const same = (a: unknown, b: unknown): boolean => JSON.stringify(a) === JSON.stringify(b);
const workOf = ({ survey, plan }: Job): unknown => [survey, plan];

function isSameGear(a: GearItem, b: GearItem): boolean {
  const essence = ({ block, nickname, quantity, kind }: GearItem): unknown => [
    block,
    nickname,
    quantity,
    kind,
  ];
  return a.id === b.id || same(essence(a), essence(b));
}

/** `own` with its gaps filled from `other`. */
function filled(own: Job, other: Job): Job {
  return {
    advisory: own.advisory,
    survey: mergeSurveys(own.survey, other.survey),
    plan: own.plan ?? other.plan,
  };
}

export interface MergeResult {
  gearAdded: number;
  /** For each advisory in the file, the saved one that now holds it. */
  jobs: { id: string; outcome: 'added' | 'completed' | 'copied' | 'unchanged' }[];
}

async function mergeJob(
  db: Database,
  incoming: Job,
  newId: () => string,
): Promise<MergeResult['jobs'][number]> {
  const { id, createdAt, name, place } = incoming.advisory;
  // Copies of one run share its time and place.
  const rows = await db.getAllAsync<{ id: string; summary: string }>(
    'SELECT id, summary FROM advisories WHERE id = ? OR created_at = ? ORDER BY id = ? DESC',
    [id, createdAt, id],
  );
  let isTaken = false;
  for (const row of rows) {
    const own = await readIfWhole(db, row.id);
    isTaken ||= own?.advisory.id === id;
    if (!own || !same(own.advisory.place, place)) continue;
    const merged = filled(own, incoming);
    if (!same(workOf(merged), workOf(filled(incoming, own)))) continue;
    const isListable = parseSummary(row.summary) !== undefined;
    if (isListable && same(workOf(merged), workOf(own))) return { id: row.id, outcome: 'unchanged' };
    await writeJob(db, merged);
    return { id: row.id, outcome: 'completed' };
  }
  // Two versions that disagree are both kept, since only the user knows which is right.
  const identity = isTaken ? { id: newId(), name: name.slice(0, MAX_COPY_STEM) + COPY_SUFFIX } : { id, name };
  await writeJob(db, { ...incoming, advisory: { ...incoming.advisory, ...identity } });
  return { id: identity.id, outcome: isTaken ? 'copied' : 'added' };
}

/** Adds what the device lacks and replaces nothing that it can read. Run it in one transaction. */
export async function mergeBackup(
  db: Database,
  backup: Backup,
  newId: () => string,
  onProgress: OnProgress,
): Promise<MergeResult> {
  const result: MergeResult = { gearAdded: 0, jobs: [] };
  await writeSettings(db, { ...backup.settings, ...knownSettings(await readChangedSettings(db)) });
  const { items } = await listGear(db);
  for (const item of backup.gear.filter((each) => !items.some((own) => isSameGear(own, each)))) {
    await writeGear(db, item);
    result.gearAdded += 1;
  }
  for (const job of backup.jobs) {
    onProgress(result.jobs.length / backup.jobs.length);
    result.jobs.push(await mergeJob(db, job, newId));
  }
  const excess = (await countSaved(db)) - MAX_SAVED;
  if (excess > 0) {
    const toDelete = countOf(excess, 'saved advisory', 'saved advisories');
    throw new StorageError(
      `That would pass the limit of ${MAX_SAVED}. Delete ${toDelete} first. Nothing was changed.`,
    );
  }
  return result;
}
