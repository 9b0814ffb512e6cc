import * as z from 'zod';
import { ESTIMATES, RATINGS } from '@/core/advisory/advisory';
import { countRatings } from '@/core/outlook/outlook';
import { rowsOf } from '@/core/outlook/rows';
import type { Job } from '@/core/plan/job';
import { placeSchema } from '@/core/places/place';
import { hasFindings, isEmptySurvey } from '@/core/survey/survey';
import { parseColumn, type Database } from './store';

const summarySchema = z.object({
  place: placeSchema,
  dataSnapshot: z.iso.date(),
  counts: z.record(z.enum(ESTIMATES), z.record(z.enum(RATINGS), z.int())),
  hasSurvey: z.boolean(),
  /** A scan or marks have a part in the counts. */
  hasFindings: z.boolean(),
  hasPlan: z.boolean(),
});
/** The little that lists need, stored apart so that they never load whole advisories. */
export type Summary = z.infer<typeof summarySchema>;

export interface SavedEntry {
  id: string;
  name: string;
  createdAt: string;
  /** Undefined when it is damaged. */
  summary: Summary | undefined;
}

export function summarise({ advisory, survey, plan }: Job): Summary {
  const [worstCase, terrain, indoors] = ESTIMATES.map((each) =>
    countRatings(rowsOf(advisory, survey, each, 'km')),
  );
  return {
    place: advisory.place,
    dataSnapshot: advisory.dataSnapshot,
    counts: { worstCase, terrain, indoors },
    hasSurvey: !isEmptySurvey(survey),
    hasFindings: hasFindings(survey),
    hasPlan: plan !== null,
  };
}

export function parseSummary(column: string): Summary | undefined {
  return parseColumn(summarySchema, column);
}

/** Newest first. */
export async function listSaved(db: Database): Promise<SavedEntry[]> {
  const rows = await db.getAllAsync<Omit<SavedEntry, 'summary'> & { summary: string }>(
    'SELECT id, name, created_at AS createdAt, summary FROM advisories ORDER BY created_at DESC, rowid DESC',
  );
  return rows.map((row) => ({ ...row, summary: parseSummary(row.summary) }));
}
