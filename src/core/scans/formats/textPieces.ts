import { getBOMEncoding, TextDecoder } from '@exodus/bytes/encoding-lite.js';
import { notAScan } from './problems';

/** Small enough that a phone parses one piece well within a tenth of a second. */
const PIECE_LENGTH = 16_384;
const MAX_LINE_LENGTH = 1_000_000;

export interface TextPiece {
  text: string;
  /** The share of the file read so far. */
  progress: number;
}

/** The streaming form of `legacyHookDecode`, which would hold the screen while it decoded a whole file. */
export function* textPieces(input: Uint8Array | string): Generator<TextPiece, void> {
  const decoder = new TextDecoder(typeof input === 'string' ? 'utf-8' : (getBOMEncoding(input) ?? 'utf-8'));
  for (let start = 0; start < input.length; start += PIECE_LENGTH) {
    const end = Math.min(start + PIECE_LENGTH, input.length);
    const text =
      typeof input === 'string'
        ? input.slice(start, end)
        : decoder.decode(input.subarray(start, end), { stream: end < input.length });
    yield { text, progress: end / input.length };
  }
}

/** The same text in pieces of whole lines, with a line feed between each two. `ahead` starts the next line. */
export function* lineBatches(input: Uint8Array | string): Generator<TextPiece & { ahead: string }, void> {
  let rest = '';
  for (const piece of textPieces(input)) {
    const { progress } = piece;
    rest += piece.text;
    if (rest.length > MAX_LINE_LENGTH) throw notAScan('it has a line of over a million characters');
    if (progress < 1 && !/[\r\n]/.test(piece.text)) continue;
    // A carriage return at the end of a piece waits, in case its line feed starts the next.
    const held = progress < 1 && rest.endsWith('\r') ? '\r' : '';
    const text = rest.slice(0, rest.length - held.length).replace(/\r\n?/g, '\n');
    const end = progress < 1 ? text.lastIndexOf('\n') : text.length;
    rest = text.slice(end + 1) + held;
    if (end >= 0) yield { text: text.slice(0, end), ahead: rest, progress };
  }
}
