import { getBOMEncoding, TextDecoder } from '@exodus/bytes/encoding-lite.js';

/** Small enough that a phone parses one piece well within a tenth of a second. */
const PIECE_LENGTH = 16_384;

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
