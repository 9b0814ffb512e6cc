import { advisorySchema } from '@/core/advisory/advisory';
import type { Job } from '@/core/plan/job';
import { planSchema } from '@/core/plan/plan';
import { EMPTY_SURVEY, surveySchema } from '@/core/survey/survey';
import { parseColumn, StorageError, type Database } from './store';
import { summarise } from './summaries';

export const MAX_SAVED = 200;

/** A row as stored, which undo can put back even when it is damaged. */
export type JobRow = Record<'id' | 'name' | 'created_at' | 'summary' | 'survey' | 'advisory', string> & {
  plan: string | null;
};

export interface StoredJob extends Job {
  /** Parts that could not be read, and stand empty here. */
  damaged: ('survey' | 'plan')[];
}

export type JobChange = Partial<Pick<Job, 'survey' | 'plan'>>;

export function readRow(db: Database, id: string): Promise<JobRow | null> {
  return db.getFirstAsync<JobRow>('SELECT * FROM advisories WHERE id = ?', id);
}

async function writeRow(db: Database, row: JobRow): Promise<void> {
  await db.runAsync(
    'INSERT OR REPLACE INTO advisories (id, name, created_at, summary, plan, survey, advisory) VALUES (?, ?, ?, ?, ?, ?, ?)',
    [row.id, row.name, row.created_at, row.summary, row.plan, row.survey, row.advisory],
  );
}

/** Undefined when the advisory itself is damaged. */
export function jobFromRow(row: JobRow): StoredJob | undefined {
  const advisory = parseColumn(advisorySchema, row.advisory);
  if (!advisory) return undefined;
  const survey = parseColumn(surveySchema, row.survey);
  const plan = row.plan === null ? null : parseColumn(planSchema, row.plan);
  return {
    advisory: { ...advisory, name: row.name },
    survey: survey ?? EMPTY_SURVEY,
    plan: plan ?? null,
    damaged: [...(survey ? [] : ['survey' as const]), ...(plan === undefined ? ['plan' as const] : [])],
  };
}

export async function readJob(db: Database, id: string): Promise<StoredJob> {
  const row = await readRow(db, id);
  if (!row) throw new StorageError('This advisory isn’t saved on this device.');
  const job = jobFromRow(row);
  if (!job) throw new StorageError('This advisory is damaged. Run the place again, or restore a backup.');
  return job;
}

export async function countSaved(db: Database): Promise<number> {
  return (await db.getFirstAsync<{ count: number }>('SELECT count(*) AS count FROM advisories'))?.count ?? 0;
}

export function rowFromJob(job: Job): JobRow {
  return {
    id: job.advisory.id,
    name: job.advisory.name,
    created_at: job.advisory.createdAt,
    summary: JSON.stringify(summarise(job)),
    plan: job.plan && JSON.stringify(job.plan),
    survey: JSON.stringify(job.survey),
    advisory: JSON.stringify(job.advisory),
  };
}

/** Adds the job, or replaces the one with its id, with no regard to the limit. */
export function writeJob(db: Database, job: Job): Promise<void> {
  return writeRow(db, rowFromJob(job));
}

export class SavedFullError extends StorageError {}

/** Run it in a transaction, which the limit then rolls back. */
export async function addRow(db: Database, row: JobRow): Promise<void> {
  await writeRow(db, row);
  if ((await countSaved(db)) > MAX_SAVED) {
    throw new SavedFullError(
      `You have ${MAX_SAVED} saved advisories, the limit. Delete an old one to keep this.`,
    );
  }
}

/** Writes only the changed parts, after checking that they will read back. */
export async function changeJob(db: Database, job: Job, change: JobChange): Promise<void> {
  const { id } = job.advisory;
  const summary = JSON.stringify(summarise({ ...job, ...change }));
  const { changes } = await db.runAsync('UPDATE advisories SET summary = ? WHERE id = ?', summary, id);
  if (changes === 0) throw new StorageError('Save this advisory first.');
  if (change.survey) {
    const survey = JSON.stringify(surveySchema.parse(change.survey));
    await db.runAsync('UPDATE advisories SET survey = ? WHERE id = ?', survey, id);
  }
  if (change.plan !== undefined) {
    const plan = change.plan && JSON.stringify(planSchema.parse(change.plan));
    await db.runAsync('UPDATE advisories SET plan = ? WHERE id = ?', plan, id);
  }
}

export async function renameJob(db: Database, id: string, name: string): Promise<void> {
  await db.runAsync('UPDATE advisories SET name = ? WHERE id = ?', name, id);
}

export async function deleteJob(db: Database, id: string): Promise<void> {
  await db.runAsync('DELETE FROM advisories WHERE id = ?', id);
}
