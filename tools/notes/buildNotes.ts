// Markdown is lexed here, so the app ships no parser. An article is a title, a one-paragraph summary and a body.
import { readFileSync } from 'node:fs';
import { marked, type MarkedToken, type Token } from 'marked';
import { fieldNoteSchema, type FieldNote, type NoteBlock, type Spans } from '@/core/notes/fieldNotes';
import { NOTE_IDS, type NoteId } from '@/core/notes/noteIds';
import type { DataFiles } from '../dataFiles';

function unsupported(token: Token): never {
  throw new Error(`Field Notes cannot show Markdown of type ${token.type}: ${token.raw}`);
}

function linkedNoteId(href: string): NoteId {
  const id = NOTE_IDS.find((candidate) => href === `${candidate}.md`);
  if (!id) throw new Error(`A Field Note links to ${href}, which is not a note`);
  return id;
}

/** Joins wrapped lines, and keeps a figure on one line with its unit. */
function typeset(text: string): string {
  return text.replace(/\s+/g, ' ').replace(/(\d) ([kMG]Hz|mW|dB[mu]?|[kc]?m)\b/g, '$1\u00a0$2');
}

function spansOf(tokens: Token[]): Spans {
  return (tokens as MarkedToken[]).flatMap((token): Spans => {
    switch (token.type) {
      case 'text':
        return token.tokens ? spansOf(token.tokens) : [{ text: typeset(token.text) }];
      case 'paragraph':
        return spansOf(token.tokens);
      case 'strong':
        return spansOf(token.tokens).map((span) => ({ ...span, strong: true }));
      case 'link':
        return spansOf(token.tokens).map((span) => ({ ...span, noteId: linkedNoteId(token.href) }));
      default:
        return unsupported(token);
    }
  });
}

function blockOf(token: MarkedToken): NoteBlock {
  switch (token.type) {
    case 'heading':
    case 'paragraph':
      return { type: token.type, spans: spansOf(token.tokens) };
    case 'blockquote':
      return { type: 'callout', spans: spansOf(token.tokens) };
    case 'list':
      return { type: 'list', ordered: token.ordered, items: token.items.map((item) => spansOf(item.tokens)) };
    case 'table': {
      const [head, ...rows] = [token.header, ...token.rows].map((row) => row.map((cell) => cell.text));
      return { type: 'table', head, rows };
    }
    default:
      return unsupported(token);
  }
}

function plainTextOf(block: NoteBlock): string {
  if (block.type === 'table') return [block.head, ...block.rows].flat().join(' ');
  const lines = block.type === 'list' ? block.items : [block.spans];
  return lines.map((spans) => spans.map((span) => span.text).join('')).join(' ');
}

export function parseNote(id: NoteId, markdown: string): FieldNote {
  const tokens = marked.lexer(markdown).filter((token) => token.type !== 'space') as MarkedToken[];
  const [title, summary, ...blocks] = tokens.map(blockOf);
  if (title?.type !== 'heading' || summary?.type !== 'paragraph') {
    throw new Error(`The Field Note ${id} must start with a title and a summary`);
  }
  return fieldNoteSchema.parse({
    id,
    order: NOTE_IDS.indexOf(id),
    title: plainTextOf(title),
    summary: plainTextOf(summary),
    body: blocks.map(plainTextOf).join(' '),
    blocks,
  });
}

export function buildNotes(): DataFiles {
  return { articles: NOTE_IDS.map((id) => parseNote(id, readFileSync(`data/notes/${id}.md`, 'utf8'))) };
}
