import { readFile, stat } from 'node:fs/promises';
import { basename } from 'node:path';
import { InputError } from '@/core/base/errors';
import { checkScanSize } from '@/core/scans/limits';
import { readScan, type Trace } from '@/core/scans/readScan';
import { finish } from '@/core/base/steps';

/** Reads scan files. Every size is checked first, so that one too large is refused at once. */
export async function readScanFiles(paths: string[]): Promise<Trace[]> {
  for (const path of paths) {
    const file = await stat(path).catch(() => undefined);
    if (!file || file.isDirectory()) throw new InputError(`There is no file at ${path}.`);
    checkScanSize(file.size, basename(path));
  }
  const traces: Trace[] = [];
  for (const path of paths) traces.push(finish(readScan(await readFile(path), basename(path))));
  return traces;
}
