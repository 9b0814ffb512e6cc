import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import { basename } from 'node:path';
import { inPlainWords } from './fileErrors';

const STANDARD_INPUT = '-';

export interface Input {
  bytes: Uint8Array;
  /** What to call it in a message. */
  name: string;
  /** ISO time. Standard input has none. */
  modifiedAt?: string;
}

/** Throws if that many bytes are too many. */
export type SizeCheck = (byteLength: number, name: string) => void;

async function read(path: string, checkSize: SizeCheck): Promise<Input> {
  const stats = path === STANDARD_INPUT ? undefined : await stat(path);
  const name = stats ? basename(path) : 'Standard input';
  checkSize(stats?.size ?? 0, name);
  // A pipe states no size, so its bytes are counted as they come.
  const chunks: Buffer[] = [];
  let size = 0;
  for await (const chunk of stats ? createReadStream(path, { highWaterMark: 2 ** 20 }) : process.stdin) {
    checkSize((size += chunk.length), name);
    chunks.push(chunk);
  }
  return { bytes: Buffer.concat(chunks), name, modifiedAt: stats?.mtime.toISOString() };
}

/** Reads a file, or standard input for `-`, and stops as soon as it is too large. */
export function readInput(path: string, checkSize: SizeCheck): Promise<Input> {
  return read(path, checkSize).catch((error) => Promise.reject(inPlainWords(error, path, 'read')));
}
