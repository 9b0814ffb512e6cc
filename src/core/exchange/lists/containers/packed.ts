// Archives are unpacked a piece at a time and their output is counted, since the sizes that they state may be false.
import { Gunzip, Unzip, UnzipInflate, unzipSync } from 'fflate';
import { checkUnpackedSize, damaged, FileFault } from '../limits';

/** Deflate packs about 1,000 to 1 at most, so one piece can't overshoot the limit by much. */
const PIECE_BYTES = 8192;

function joined(pieces: Uint8Array[]): Uint8Array {
  const whole = new Uint8Array(pieces.reduce((sum, piece) => sum + piece.length, 0));
  let offset = 0;
  for (const piece of pieces) {
    whole.set(piece, offset);
    offset += piece.length;
  }
  return whole;
}

function feed(stream: Gunzip | Unzip, bytes: Uint8Array): void {
  for (let start = 0; start < bytes.length; start += PIECE_BYTES) {
    stream.push(bytes.subarray(start, start + PIECE_BYTES), start + PIECE_BYTES >= bytes.length);
  }
}

function unpacking(work: () => void): void {
  try {
    work();
  } catch (error) {
    throw error instanceof FileFault ? error : damaged('its compressed data is cut short or garbled');
  }
}

export function gunzip(bytes: Uint8Array): Uint8Array {
  const pieces: Uint8Array[] = [];
  let size = 0;
  const stream = new Gunzip((piece) => {
    checkUnpackedSize((size += piece.length));
    pieces.push(piece);
  });
  unpacking(() => feed(stream, bytes));
  return joined(pieces);
}

/** The files of a zip archive whose paths match `wanted`. */
export function unzip(bytes: Uint8Array, wanted: RegExp): Record<string, Uint8Array> {
  const files: Record<string, Uint8Array> = {};
  let size = 0;
  const stream = new Unzip((file) => {
    const pieces: Uint8Array[] = [];
    file.ondata = (error, piece, isLast) => {
      if (error) throw error;
      checkUnpackedSize((size += piece.length));
      pieces.push(piece);
      if (isLast) files[file.name] = joined(pieces);
    };
    if (wanted.test(file.name)) file.start();
  });
  stream.register(UnzipInflate);
  unpacking(() => {
    // This reads only the directory at the end, which an archive that is cut short lacks.
    unzipSync(bytes, { filter: () => false });
    feed(stream, bytes);
  });
  return files;
}
