import * as z from 'zod';
import { RATINGS } from '@/core/advisory/advisory';
import { isUntouched, type Surroundings, type Venue } from '@/core/advisory/venue';
import { countRatings } from '@/core/outlook/outlook';
import { conditionsOf, findingsAt, prospectsAt, prospectSchema } from '@/core/outlook/prospects';
import { ratingsOf } from '@/core/outlook/rows';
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
  const conditions = conditionsOf(venue.advisory, findingsAt(venue));
  const [worstCase, terrain] = MODELS.map((model) => countRatings(ratingsOf(venue, model, conditions)));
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

/** The last listing's summaries by their text, since a write changes one of up to 200. */
const listed = new WeakMap<Database, Map<string, Summary | undefined>>();

/** Newest first. */
export async function listSaved(db: Database): Promise<SavedEntry[]> {
  const rows = await db.getAllAsync<Omit<SavedEntry, 'summary'> & { summary: string }>(
    'SELECT id, name, surroundings, run_at AS runAt, summary FROM venues ORDER BY run_at DESC, id',
  );
  const known = listed.get(db);
  const parsed = new Map(rows.map(({ summary }) => [summary, known?.get(summary) ?? parseSummary(summary)]));
  listed.set(db, parsed);
  return rows.map((row) => ({ ...row, summary: parsed.get(row.summary) }));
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
