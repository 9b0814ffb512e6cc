import { readFile, stat } from 'node:fs/promises';
import { basename } from 'node:path';
import { InputError } from '@/core/base/errors';
import { checkScanSize } from '@/core/scans/limits';
import { readScan } from '@/core/scans/readScan';
import type { PickedTrace } from '@/core/scans/toScanFiles';
import { finish } from '@/core/base/steps';

/** Reads scan files. Every size is checked first, so that one too large is refused at once. */
export async function readScanFiles(paths: string[]): Promise<PickedTrace[]> {
  const files: { path: string; modifiedAt: string }[] = [];
  for (const path of paths) {
    const file = await stat(path).catch(() => undefined);
    if (!file || file.isDirectory()) throw new InputError(`There is no file at ${path}.`);
    checkScanSize(file.size, basename(path));
    files.push({ path, modifiedAt: file.mtime.toISOString() });
  }
  const traces: PickedTrace[] = [];
  for (const { path, modifiedAt } of files) {
    traces.push({ ...finish(readScan(await readFile(path), basename(path))), modifiedAt });
  }
  return traces;
}
