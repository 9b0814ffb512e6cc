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

/** A note alone changes no rating. */
export function hasFindings({ scan, marks }: Survey): boolean {
  return scan !== null || marks.length > 0;
}

export function isEmptySurvey(survey: Survey): boolean {
  return !hasFindings(survey) && !survey.note;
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

/** The parts of `other` for which `own` has nothing. */
export function missingFrom(own: Survey, other: Survey): Survey {
  return {
    scan: own.scan ? null : other.scan,
    marks: other.marks.filter((mark) => own.marks.every(({ channel }) => channel !== mark.channel)),
    note: own.note ? null : other.note,
  };
}

/** Fills what `own` lacks from `other`. Nothing of `own` is replaced. */
export function mergeSurveys(own: Survey, other: Survey): Survey {
  const { scan, marks, note } = missingFrom(own, other);
  return {
    scan: scan ?? own.scan,
    marks: [...own.marks, ...marks].sort((a, b) => a.channel - b.channel),
    note: note ?? own.note,
  };
}
