import * as z from 'zod';
import { readData, type DataSource } from '../base/dataSource';
import { withDistancesIn } from '../base/distancesInText';
import type { Units } from '../base/format';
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

/** The note with every distance in the user's units. */
export function noteInUnits(note: FieldNote, units: Units): FieldNote {
  // Every text of a note, however deep in its blocks, is a JSON string.
  return JSON.parse(withDistancesIn(JSON.stringify(note), units)) as FieldNote;
}

/** Folds what people type differently from the articles: spaces, dashes, abbreviations and US spellings. */
function fold(text: string): string {
  return text
    .toLowerCase()
    .replace(/\b(tv|ch|chan|channels)[.\s-]*(?=\d)|\bch(an)?\./g, 'channel')
    .replace(/\bpt(?![a-z])\.?/g, 'part')
    .replace(/[-–−\s]/g, '')
    .replace(/’/g, "'")
    .replace(/licence/g, 'license')
    .replace(/analogue/g, 'analog')
    .replace(/travell/g, 'travel');
}

const foldedNotes = new WeakMap<FieldNote, string[]>();

/** The title, then with the summary, then with the body. */
function foldedPartsOf(note: FieldNote): string[] {
  const lead = `${note.title}.${note.summary}`;
  const parts = foldedNotes.get(note) ?? [note.title, lead, `${lead}.${note.body}`].map(fold);
  foldedNotes.set(note, parts);
  return parts;
}

function notesHolding(notes: readonly FieldNote[], words: string[]): FieldNote[] {
  const ranked: FieldNote[][] = [[], [], []];
  for (const note of notes) {
    const rank = foldedPartsOf(note).findIndex((part) => words.every((word) => part.includes(word)));
    if (rank >= 0) ranked[rank].push(note);
  }
  return ranked.flat();
}

/**
 * The notes that hold every word: those with the words in the title first, then in the summary.
 * After them come those where a word and its number stand apart, as `ch20` does in "channels 14 to 20".
 */
export function filterNotes(notes: readonly FieldNote[], text: string): FieldNote[] {
  const words = text.split(/\s+/).map(fold);
  const pieces = words.flatMap((word) => word.split(/(\d{2,})/));
  return [...new Set([...notesHolding(notes, words), ...notesHolding(notes, pieces)])];
}

export function readingMinutes({ body }: FieldNote): number {
  return Math.ceil(body.split(' ').length / WORDS_PER_MINUTE);
}
