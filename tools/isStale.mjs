import { readdirSync, statSync } from 'node:fs';
import { join } from 'node:path';

function changedAt(path) {
  const stats = statSync(path, { throwIfNoEntry: false });
  if (!stats?.isDirectory()) return stats?.mtimeMs ?? 0;
  return Math.max(0, ...readdirSync(path).map((name) => changedAt(join(path, name))));
}

/** Whether a file or folder is missing, or older than any of its sources. */
export const isStale = (product, sources) => changedAt(product) < Math.max(...sources.map(changedAt));
