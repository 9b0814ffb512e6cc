// Moves version 1's rows into today's tables. What can't be read goes across as it is, for a backup to mend.
import { advisorySchema } from '@/core/advisory/advisory';
import type { PlannedVenue } from '@/core/exchange/backup/version1/upgrade';
import { EMPTY_SURVEY } from '@/core/survey/survey';
import { rowFromGear } from './gear';
import { batchesOf, putRows } from './rows';
import { readChangedSettings } from './settings';
import { rowFromShow, type ShowRow } from './shows';
import { parseColumn, type Database } from './store';
import { ownRowOf, rowFromVenue, writeVenueRows, type VenueRow } from './venues';

type JobRow = Record<'id' | 'name' | 'created_at' | 'survey' | 'advisory', string> & { plan: string | null };

export async function moveRows(db: Database): Promise<void> {
  // Lazy here as for backups, or Metro would count it as shared code, which loads at every start.
  const v1 = await import('@/core/exchange/backup/version1/upgrade');
  const settings = await readChangedSettings(db);
  const planned: PlannedVenue[] = [];
  const damagedShows: ShowRow[] = [];

  function venueRowOf(job: JobRow): VenueRow {
    const { id, name, created_at: createdAt } = job;
    const advisory = parseColumn(advisorySchema, job.advisory);
    const survey = parseColumn(v1.upgradedSurveySchema, job.survey);
    const venue = v1.upgradeVenue({ id, name, createdAt }, survey ?? EMPTY_SURVEY, settings);
    const row = advisory
      ? rowFromVenue({ ...venue, advisory })
      : { ...ownRowOf(venue, createdAt, ''), advisory: job.advisory };
    return survey ? row : { ...row, survey: job.survey };
  }

  function notePlan({ id, name, created_at, plan: text }: JobRow): void {
    if (text === null) return;
    const plan = parseColumn(v1.planSchema, text);
    if (plan) planned.push({ id, name, plan });
    else damagedShows.push({ ...rowFromShow(v1.emptyShowAt({ id, name }, created_at)), show: text });
  }

  // Each batch frees its pages for the next, so the file hardly grows.
  for (const batch of batchesOf(
    await db.getAllAsync<{ row: number }>('SELECT rowid AS row FROM jobs ORDER BY rowid'),
  )) {
    const { row: last } = batch[batch.length - 1];
    const jobs = await db.getAllAsync<JobRow>('SELECT * FROM jobs WHERE rowid <= ?', last);
    await db.runAsync('DELETE FROM jobs WHERE rowid <= ?', last);
    await writeVenueRows(db, jobs.map(venueRowOf));
    jobs.forEach(notePlan);
  }

  const gearRows = await db.getAllAsync<{ item: string }>('SELECT item FROM gear_items');
  const items = gearRows.flatMap(({ item }) => parseColumn(v1.upgradedGearSchema, item) ?? []);
  const { gear, shows } = v1.upgradePlans(items, planned);
  await putRows(db, 'gear_items', gear.map(rowFromGear));
  await putRows(db, 'shows', [...shows.map(rowFromShow), ...damagedShows]);
}
