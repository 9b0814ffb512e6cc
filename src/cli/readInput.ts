import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import { basename } from 'node:path';
import { getSystemErrorMap } from 'node:util';
import { InputError } from '@/core/base/errors';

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

function inPlainWords(error: NodeJS.ErrnoException, path: string): Error {
  if (error.errno === undefined) return error;
  if (error.code === 'ENOENT' || error.code === 'ENOTDIR')
    return new InputError(`There is no file at ${path}.`);
  if (error.code === 'EISDIR') return new InputError(`${path} is a folder, and not a file.`);
  return new InputError(`${path} can't be read: ${getSystemErrorMap().get(error.errno)?.[1] ?? error.code}.`);
}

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
  return read(path, checkSize).catch((error) => Promise.reject(inPlainWords(error, path)));
}
