import * as z from 'zod';
import { RATINGS } from '@/core/advisory/advisory';
import { isUntouched, type Surroundings, type Venue } from '@/core/advisory/venue';
import { countRatings, outlookOf } from '@/core/outlook/outlook';
import { prospectsAt, prospectSchema } from '@/core/outlook/prospects';
import { MODELS } from '@/core/outlook/settings';
import { placeSchema } from '@/core/places/place';
import { isEmptySurvey } from '@/core/survey/survey';
import { parseColumn, type Database } from './store';

const summarySchema = z.object({
  place: placeSchema,
  dataSnapshot: z.iso.date(),
  prospects: z.array(prospectSchema),
  counts: z.record(z.enum(MODELS), z.record(z.enum(RATINGS), z.int())),
  hasSurvey: z.boolean(),
  untouched: z.boolean(),
});
/** An index, remade whenever its venue is written, so that lists never load whole advisories. */
export type Summary = z.infer<typeof summarySchema>;

export interface SavedEntry {
  id: string;
  name: string;
  surroundings: Surroundings;
  runAt: string;
  /** Undefined when it is damaged. */
  summary: Summary | undefined;
}

export function summarise(venue: Venue): Summary {
  const [worstCase, terrain] = MODELS.map((model) =>
    countRatings(outlookOf(venue, { model, licensed: false, units: 'km' }, []).rows),
  );
  return {
    place: venue.advisory.place,
    dataSnapshot: venue.advisory.dataSnapshot,
    prospects: prospectsAt(venue),
    counts: { worstCase, terrain },
    hasSurvey: !isEmptySurvey(venue.survey),
    untouched: isUntouched(venue),
  };
}

export const parseSummary = (column: string): Summary | undefined => parseColumn(summarySchema, column);

/** Newest first. */
export async function listSaved(db: Database): Promise<SavedEntry[]> {
  const rows = await db.getAllAsync<Omit<SavedEntry, 'summary'> & { summary: string }>(
    'SELECT id, name, surroundings, run_at AS runAt, summary FROM venues ORDER BY run_at DESC, id',
  );
  return rows.map((row) => ({ ...row, summary: parseSummary(row.summary) }));
}

/** A venue at this very place to which the user has added nothing, and which no show uses. */
export async function findUntouchedAt(
  db: Database,
  { lat, lon, label }: Summary['place'],
): Promise<string | undefined> {
  const row = await db.getFirstAsync<{ id: string }>(
    `SELECT id FROM venues
     WHERE name = ? AND json_valid(summary) AND summary ->> 'untouched'
       AND abs(summary ->> '$.place.lat' - ?) + abs(summary ->> '$.place.lon' - ?) < 0.0001
       AND NOT EXISTS (SELECT 1 FROM shows WHERE instr(shows.summary, venues.id))`,
    [label, lat, lon],
  );
  return row?.id;
}
