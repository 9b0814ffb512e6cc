import * as z from 'zod';
import { readData, type DataSource } from '../base/dataSource';
import { NOTE_IDS } from './noteIds';

const WORDS_PER_MINUTE = 200;

const spansSchema = z.array(
  z.object({ text: z.string(), strong: z.boolean().optional(), noteId: z.enum(NOTE_IDS).optional() }),
);
/** A run of text, in which each span may be bold or link to another note. */
export type Spans = z.infer<typeof spansSchema>;

const noteBlockSchema = z.discriminatedUnion('type', [
  z.object({ type: z.enum(['heading', 'paragraph', 'callout']), spans: spansSchema }),
  z.object({ type: z.literal('list'), ordered: z.boolean(), items: z.array(spansSchema) }),
  z.object({ type: z.literal('table'), head: z.array(z.string()), rows: z.array(z.array(z.string())) }),
]);
export type NoteBlock = z.infer<typeof noteBlockSchema>;

export const fieldNoteSchema = z.object({
  id: z.enum(NOTE_IDS),
  order: z.int(),
  title: z.string(),
  summary: z.string(),
  /** The words of `blocks` as plain text, for the filter. */
  body: z.string(),
  blocks: z.array(noteBlockSchema),
});
export type FieldNote = z.infer<typeof fieldNoteSchema>;

export function loadNotes(data: DataSource): Promise<FieldNote[]> {
  return readData(data, 'notes/articles', z.array(fieldNoteSchema));
}

/** Folds what a keyboard types differently from the articles: dashes, apostrophes and US spellings. */
function fold(text: string): string {
  return text
    .toLowerCase()
    .replace(/[-–−]/g, ' ')
    .replace(/’/g, "'")
    .replace(/licence/g, 'license')
    .replace(/analogue/g, 'analog')
    .replace(/travell/g, 'travel');
}

/** The notes that hold every word: those with the words in the title first, then in the summary. */
export function filterNotes(notes: readonly FieldNote[], text: string): FieldNote[] {
  const words = fold(text).split(/\s+/);
  const ranked: FieldNote[][] = [[], [], []];
  for (const note of notes) {
    const lead = `${note.title} ${note.summary}`;
    const rank = [note.title, lead, `${lead} ${note.body}`].findIndex((part) => {
      const folded = fold(part);
      return words.every((word) => folded.includes(word));
    });
    if (rank >= 0) ranked[rank].push(note);
  }
  return ranked.flat();
}

export function readingMinutes({ body }: FieldNote): number {
  return Math.ceil(body.split(' ').length / WORDS_PER_MINUTE);
}
