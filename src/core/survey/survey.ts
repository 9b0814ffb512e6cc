import * as z from 'zod';
import { InputError } from '../base/errors';
import { scanFileSchema, type ScanFile } from '../scans/scanFile';

export const MAX_NOTE_LENGTH = 4000;
/** Room for two sweeps that were saved a channel at a time. */
export const MAX_SCAN_FILES = 60;

/** What the user found on site. It is kept beside the advisory, whose estimates it never changes. */
export const surveySchema = z.object({
  scans: z.array(scanFileSchema).max(MAX_SCAN_FILES),
  marks: z.array(
    z.object({
      channel: z.int(),
      state: z.enum(['busy', 'clear']),
      markedAt: z.iso.datetime(),
      /** The name of the nearby venue where it was made, if not here. */
      takenFrom: z.string().optional(),
    }),
  ),
  note: z.object({ text: z.string().max(MAX_NOTE_LENGTH), writtenAt: z.iso.datetime() }).nullable(),
});
export type Survey = z.infer<typeof surveySchema>;
export type Mark = Survey['marks'][number];
export type Note = NonNullable<Survey['note']>;

export const EMPTY_SURVEY: Survey = { scans: [], marks: [], note: null };

/** A note alone changes no rating. */
export function hasFindings({ scans, marks }: Survey): boolean {
  return scans.length > 0 || marks.length > 0;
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

/** Blank text takes the note away, and the same text keeps its date. */
export function withNote(survey: Survey, { text: typed, writtenAt }: Note): Survey {
  const text = typed.trim();
  return text === survey.note?.text ? survey : { ...survey, note: text ? { text, writtenAt } : null };
}

/** Call this before reading files, so that too many are refused at once. */
export function checkScanCount(count: number): void {
  if (count <= MAX_SCAN_FILES) return;
  throw new InputError(`A venue keeps at most ${MAX_SCAN_FILES} scan files, and this would make ${count}.`);
}

/** Adds files, in order of date. One that is already here stays as it is. */
export function withScans(survey: Survey, added: readonly ScanFile[]): Survey {
  const scans = [...survey.scans, ...added].filter(
    (scan, index, all) => all.findIndex(({ id }) => id === scan.id) === index,
  );
  checkScanCount(scans.length);
  return { ...survey, scans: scans.sort((a, b) => Date.parse(a.scannedAt) - Date.parse(b.scannedAt)) };
}

export function withoutScan(survey: Survey, id: string): Survey {
  return { ...survey, scans: survey.scans.filter((scan) => scan.id !== id) };
}

export function withScanConfirmed(survey: Survey, id: string): Survey {
  return {
    ...survey,
    scans: survey.scans.map((scan) => (scan.id === id ? { ...scan, confirmed: true } : scan)),
  };
}
