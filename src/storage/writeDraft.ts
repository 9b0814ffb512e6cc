import * as z from 'zod';
import { gearItemSchema } from '@/core/gear/gearItem';
import { showSchema } from '@/core/plan/show';
import { scanFileSchema } from '@/core/scans/scanFile';
import { withNote, withScans, type Survey } from '@/core/survey/survey';
import { putBack } from './deletion';
import { writeGear } from './gear';
import { writeShow } from './shows';
import type { Database } from './store';
import { readVenueRow, updateVenue, venueFromRow } from './venues';

const rowsOf = <Column extends string>(...columns: Column[]): z.ZodType<Record<Column, string>[]> =>
  z.array(z.record(z.literal(columns), z.string()));

const deletedSchema = z.object({
  venues: rowsOf('id', 'name', 'surroundings', 'run_at', 'edited_at', 'summary', 'survey', 'advisory'),
  shows: rowsOf('id', 'revised_at', 'summary', 'show'),
});

const draftSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('saved'), deletes: z.array(deletedSchema) }),
  z.object({ kind: z.literal('gear'), item: gearItemSchema }),
  z.object({ kind: z.literal('show'), show: showSchema }),
  z.object({ kind: z.literal('scan'), venueId: z.string(), scan: scanFileSchema }),
  z.object({ kind: z.literal('note'), venueId: z.string(), text: z.string(), writtenAt: z.iso.datetime() }),
]);
export type Draft = z.infer<typeof draftSchema>;

async function editSurvey(db: Database, venueId: string, edit: (survey: Survey) => Survey): Promise<void> {
  const row = await readVenueRow(db, venueId);
  const venue = row && venueFromRow(row);
  if (!venue) return;
  await updateVenue(db, venue, { ...venue, survey: edit(venue.survey), editedAt: new Date().toISOString() });
}

/** Writing one twice does no harm, as its first write may have finished after all. */
export async function writeDraft(db: Database, kept: unknown): Promise<void> {
  const draft = draftSchema.parse(kept);
  switch (draft.kind) {
    case 'saved':
      for (const deleted of draft.deletes) await putBack(db, deleted);
      return;
    case 'gear':
      return writeGear(db, draft.item);
    case 'show':
      return writeShow(db, draft.show);
    case 'scan':
      return editSurvey(db, draft.venueId, (survey) => withScans(survey, [draft.scan]));
    case 'note':
      return editSurvey(db, draft.venueId, (survey) =>
        survey.note && survey.note.writtenAt > draft.writtenAt ? survey : withNote(survey, draft),
      );
  }
}
