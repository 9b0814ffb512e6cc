import { dirname } from 'node:path';
import { getSystemErrorMap } from 'node:util';
import { InputError } from '@/core/base/errors';

/** Says what the system refused, without its code. */
export function inPlainWords(error: NodeJS.ErrnoException, path: string, use: 'read' | 'written'): Error {
  if (error.errno === undefined) return error;
  if (error.code === 'ENOENT' || error.code === 'ENOTDIR') {
    return new InputError(
      use === 'read' ? `There is no file at ${path}.` : `There is no folder at ${dirname(path)} to write to.`,
    );
  }
  if (error.code === 'EISDIR') return new InputError(`${path} is a folder, and not a file.`);
  return new InputError(
    `${path} can't be ${use}: ${getSystemErrorMap().get(error.errno)?.[1] ?? error.code}.`,
  );
}
