import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { DataSource } from '@/core/base/dataSource';

/** Serves the built data files from a folder. */
export function diskData(folder: string): DataSource {
  return async (name) => JSON.parse(await readFile(join(folder, `${name}.json`), 'utf8'));
}
