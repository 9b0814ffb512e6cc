import * as z from 'zod';
import { storedScanSchema } from '../scans/storedScan';

export const MAX_NOTE_LENGTH = 4000;

/** What the user found on site. It is kept beside the advisory, whose estimates it never changes. */
export const surveySchema = z.object({
  scan: storedScanSchema
    .extend({
      importedAt: z.iso.datetime(),
      /** The user vouches for a scan that saw none of the strong stations. */
      confirmed: z.boolean(),
    })
    .nullable(),
  marks: z.array(
    z.object({ channel: z.int(), state: z.enum(['busy', 'clear']), markedAt: z.iso.datetime() }),
  ),
  note: z.object({ text: z.string().max(MAX_NOTE_LENGTH), writtenAt: z.iso.datetime() }).nullable(),
});
export type Survey = z.infer<typeof surveySchema>;
export type Mark = Survey['marks'][number];

export const EMPTY_SURVEY: Survey = { scan: null, marks: [], note: null };

export function isEmptySurvey({ scan, marks, note }: Survey): boolean {
  return !scan && !note && marks.length === 0;
}

/** Marks a channel, or with no state takes its mark off. */
export function withMark(
  survey: Survey,
  channel: number,
  state: Mark['state'] | null,
  markedAt: string,
): Survey {
  const others = survey.marks.filter((mark) => mark.channel !== channel);
  const marks = state ? [...others, { channel, state, markedAt }] : others;
  return { ...survey, marks: marks.sort((a, b) => a.channel - b.channel) };
}

/** Fills what `own` lacks from `other`. Nothing of `own` is replaced. */
export function mergeSurveys(own: Survey, other: Survey): Survey {
  const unmarked = other.marks.filter((mark) => own.marks.every(({ channel }) => channel !== mark.channel));
  return {
    scan: own.scan ?? other.scan,
    marks: [...own.marks, ...unmarked].sort((a, b) => a.channel - b.channel),
    note: own.note ?? other.note,
  };
}
