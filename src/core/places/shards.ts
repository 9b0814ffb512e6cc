// Names are sharded by their first letter and ZIP codes by their first digit. A shard's lines run from the
// heaviest to the lightest, so the first matches found are the best, and a search can stop there.
import * as z from 'zod';
import { readData, type DataSource } from '../base/dataSource';
import { parseEntry, type Entry } from './entry';

const linesSchema = z.string().startsWith('\n').endsWith('\n');

export type RegionFilter = (code: string) => boolean;

export function nameShardOf(key: string): string {
  return key[0] < 'a' ? 'names-0' : `names-${key[0]}`;
}

export function zipShardOf(zip: string): string {
  return `zips-${zip[0]}`;
}

export function readLines(data: DataSource, file: string): Promise<string> {
  return readData(data, `places/${file}`, linesSchema);
}

/** The first entries whose line begins with `start`. End that with `|` to match a whole key. */
export function entriesStarting(
  lines: string,
  start: string,
  limit: number,
  accepts?: RegionFilter,
): Entry[] {
  const needle = `\n${start}`;
  const entries: Entry[] = [];
  let at = lines.indexOf(needle);
  while (at >= 0 && entries.length < limit) {
    const regionAt = lines.indexOf('|', at) + 1;
    if (!accepts || accepts(lines.slice(regionAt, lines.indexOf('|', regionAt)))) {
      entries.push(parseEntry(lines.slice(at + 1, lines.indexOf('\n', regionAt))));
    }
    at = lines.indexOf(needle, regionAt);
  }
  return entries;
}

/** The ZIP codes that begin with these digits. */
export async function zipsStarting(data: DataSource, digits: string, limit: number): Promise<Entry[]> {
  return entriesStarting(await readLines(data, zipShardOf(digits)), digits, limit);
}
